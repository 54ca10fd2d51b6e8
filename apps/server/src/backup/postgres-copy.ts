// A backup is always a SQLite file, so it needs no PostgreSQL tools and restores to either database.
import type Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { appliedMigrations, migrate } from '../db/migrate';
import { kyselyOnPostgres } from '../db/postgres';
import { kyselyOnSqlite, openSqlite } from '../db/sqlite';

const ROWS_AT_ONCE = 500;
type AnyRow = Record<string, unknown>;

/** In the order they were made, so each comes after the tables that it refers to. */
const tablesOf = (file: Sqlite.Database) =>
  file
    .prepare<[], string>(
      `select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*' and name not glob 'kysely_*' order by rowid`,
    )
    .pluck()
    .all();

async function withBoth(
  url: string,
  path: string,
  work: (postgres: Awaited<ReturnType<typeof kyselyOnPostgres>>, file: Sqlite.Database) => Promise<void>,
) {
  const postgres = await kyselyOnPostgres(url);
  const file = openSqlite(path);
  try {
    await work(postgres, file);
  } finally {
    file.close();
    await postgres.destroy();
  }
}

const insertRows = (table: string, rows: AnyRow[]) => {
  const columns = Object.keys(rows[0] ?? {});
  const values = rows.map((row) => sql`(${sql.join(columns.map((column) => row[column]))})`);
  return sql`insert into ${sql.table(table)} (${sql.join(columns.map(sql.ref))}) values ${sql.join(values)}`;
};

export const copyFromPostgres = (url: string, path: string): Promise<void> =>
  withBoth(url, path, async (postgres, file) => {
    const upTo = (await appliedMigrations(postgres)).at(-1);
    if (!upTo) throw new Error('DATABASE_URL names a database that holds no Fleet Manager data.');
    const copy = kyselyOnSqlite(file);
    await migrate(copy, 'sqlite', { upTo });
    await postgres
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (snapshot) => {
        for (const table of tablesOf(file)) {
          // A migration may have given the table its first rows.
          await sql`delete from ${sql.table(table)}`.execute(copy);
          await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(snapshot);
          for (;;) {
            const { rows } = await sql<AnyRow>`fetch ${sql.lit(ROWS_AT_ONCE)} from copied`.execute(snapshot);
            if (rows.length === 0) break;
            await insertRows(table, rows).execute(copy);
          }
          await sql`close copied`.execute(snapshot);
        }
      });
  });

/** Fills an empty database, all or nothing, from a SQLite file of the current version. */
export const copyToPostgres = (path: string, url: string): Promise<void> =>
  withBoth(url, path, async (postgres, file) => {
    await migrate(postgres, 'postgres');
    await postgres.transaction().execute(async (target) => {
      if (await target.selectFrom('users').select('uid').limit(1).executeTakeFirst()) {
        throw new Error('DATABASE_URL names a database that already holds data. Restore into an empty one.');
      }
      for (const table of tablesOf(file)) {
        await sql`delete from ${sql.table(table)}`.execute(target);
        const rows: AnyRow[] = [];
        for (const row of file.prepare<[], AnyRow>(`select * from "${table}"`).iterate()) {
          if (rows.push(row) === ROWS_AT_ONCE) await insertRows(table, rows.splice(0)).execute(target);
        }
        if (rows.length > 0) await insertRows(table, rows).execute(target);
      }
    });
  });
