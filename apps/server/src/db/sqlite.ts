import { existsSync, writeFileSync } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Tables } from './schema';

export const SQLITE_FILE = 'fleet.sqlite';
export const IN_MEMORY = ':memory:';

export function openSqlite(path: string): Sqlite.Database {
  // SQLite gives its journal the database's permissions, so the file is made private first.
  if (path !== IN_MEMORY && !existsSync(path)) writeFileSync(path, '', { mode: 0o600 });
  const connection = new Sqlite(path);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // In KiB. The system caches the file too, so more buys little.
  connection.pragma('cache_size = -6000');
  // An erased client's details must not linger in free pages.
  connection.pragma('secure_delete = ON');
  return connection;
}

/** A consistent copy in one file, taken while others go on writing. */
export async function copySqlite(connection: Sqlite.Database, path: string): Promise<void> {
  await writeFile(path, '', { mode: 0o600, flag: 'wx' });
  connection.prepare('vacuum into ?').run(path);
  await appendFile(path, '', { flush: true });
}

/** Making each row's object in JavaScript takes a third less time than having the driver do it. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blankRow: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values: unknown) => {
    const row = { ...blankRow };
    names.forEach((name, at) => (row[name] = (values as unknown[])[at]));
    return row;
  };
  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(parameters).map(toRow),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    run: (parameters) => statement.run(parameters),
  };
}

export function kyselyOnSqlite(connection: Sqlite.Database): Kysely<Tables> {
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 400_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => withQuickRows(connection.prepare(text)),
  });
  const database: SqliteDatabase = {
    // On a full disk SQLite rolls back by itself, and a second rollback would hide the cause with its own error.
    prepare: (text) => statements.memo(text === 'rollback' && !connection.inTransaction ? 'select 1' : text),
    close: () => connection.close(),
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

const TYPICAL_ROWS = 200_000;
const ROWS_SHARING = new Map([
  ['businessId', TYPICAL_ROWS],
  ['status', TYPICAL_ROWS / 5],
  ['source', TYPICAL_ROWS / 2],
  ['archived', TYPICAL_ROWS / 2],
]);

/**
 * Without statistics SQLite takes `businessId` to be selective and scans a whole business to find a few ids.
 * Fixed ones give the same query plans at any size: https://sqlite.org/lang_analyze.html#fixed_results_of_analyze
 */
export function fixQueryPlans(connection: Sqlite.Database): void {
  const indexes = connection
    .prepare<[], { tableName: string; name: string; partial: number; isUnique: number; columns: string }>(
      `select t.name as tableName, i.name, i.partial, i."unique" as isUnique,
              (select json_group_array(name) from pragma_index_info(i.name)) as columns
       from sqlite_schema t, pragma_index_list(t.name) i where t.type = 'table'`,
    )
    .all();
  connection.transaction(() => {
    connection.exec('analyze sqlite_schema; delete from sqlite_stat1');
    const record = connection.prepare('insert into sqlite_stat1 values (?, ?, ?)');
    for (const index of indexes) {
      const columns = JSON.parse(index.columns) as string[];
      const counts = [index.partial ? 100 : TYPICAL_ROWS];
      for (const [at, column] of columns.entries()) {
        const isKey = column === 'id' || (index.isUnique && at === columns.length - 1);
        counts.push(isKey ? 1 : Math.min(...counts, ROWS_SHARING.get(column) ?? 10));
      }
      record.run(index.tableName, index.name, counts.join(' '));
    }
  })();
  connection.exec('analyze sqlite_schema');
}
