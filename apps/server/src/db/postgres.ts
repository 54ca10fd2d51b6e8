import { Kysely, PostgresDialect } from 'kysely';
import type { Tables } from './schema';

/** Each call has its own pool, so that writers waiting for a business's lock cannot starve readers. */
export async function kyselyOnPostgres(connectionString: string): Promise<Kysely<Tables>> {
  const { default: pg } = await import('pg');
  // Times, cents and their sums all fit a double; SQLite gives them as numbers too.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, max: 8, connectionTimeoutMillis: 20_000, keepAlive: true });
  // A lost connection fails the query that uses it; left unheard, the event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
