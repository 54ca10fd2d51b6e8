import { Migrator, sql, type Kysely } from 'kysely';
import { createAccounts } from './migrations/001-accounts';
import { createVehicles } from './migrations/002-vehicles';
import { createClients } from './migrations/003-clients';
import { createRentals } from './migrations/004-rentals';
import { createPlatform } from './migrations/005-platform';
import type { Tables } from './schema';

export type Engine = 'sqlite' | 'postgres';

/** SQL that both databases accept. */
export type Migration = readonly string[];

// A released migration is never edited: add another.
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': createAccounts,
  '002-vehicles': createVehicles,
  '003-clients': createClients,
  '004-rentals': createRentals,
  '005-platform': createPlatform,
};

// PostgreSQL then sorts and compares text by its bytes, as SQLite does, whatever the database's locale.
const inDialect = (statement: string, engine: Engine) =>
  engine === 'postgres' ? statement.replace(/\btext\b/g, 'text collate "C"') : statement;

/** The names of the migrations that a database has had, oldest first. One from a newer version is refused. */
export async function appliedMigrations(db: Kysely<Tables>): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  if (rows.some(({ name }) => !(name in MIGRATIONS))) {
    throw new Error('This database was written by a newer version of Fleet Manager. Upgrade to open it.');
  }
  return rows.map(({ name }) => name);
}

export async function migrate(
  db: Kysely<Tables>,
  engine: Engine,
  {
    upTo = Object.keys(MIGRATIONS).at(-1) ?? '',
    beforeUpgrade,
  }: { upTo?: string; beforeUpgrade?: () => Promise<void> } = {},
): Promise<void> {
  const applied = await appliedMigrations(db);
  if (applied.includes(upTo)) return;
  if (applied.length > 0) await beforeUpgrade?.();

  const run = (statements: Migration) => async (target: Kysely<unknown>) => {
    for (const statement of statements) await sql.raw(inDialect(statement, engine)).execute(target);
  };
  const migrations = Object.entries(MIGRATIONS).map(
    ([name, statements]) => [name, { up: run(statements) }] as const,
  );
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  // Kysely opens a transaction only on PostgreSQL, but SQLite can undo schema changes too.
  if (engine === 'sqlite') await sql`begin immediate`.execute(db);
  const { error } = await new Migrator({ db, provider }).migrateTo(upTo);
  if (engine === 'sqlite') await sql.raw(error ? 'rollback' : 'commit').execute(db);
  if (error) throw error;
}
