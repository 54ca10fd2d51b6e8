import { sql, type Kysely } from 'kysely';
import { notFound } from '../errors';
import { migrate, type Engine } from './migrate';
import { kyselyOnPostgres } from './postgres';
import { prepared } from './prepared';
import type { Tables } from './schema';
import { Scope, Write, type Actor } from './scope';
import { copySqlite, fixQueryPlans, IN_MEMORY, kyselyOnSqlite, openSqlite } from './sqlite';

export type Connection = Kysely<Tables>;

const setClock = prepared(
  (db, { businessId, least, step }: { businessId: string; least: number; step: number }) =>
    db
      .updateTable('businesses')
      .set({ clock: sql`case when clock < ${least} then ${least} else clock + ${step} end` })
      .where('id', '=', businessId)
      .returningAll(),
);

/** Advancing the business's clock locks it against every other writer, and gives the `updatedAt` of all that changes. */
export async function lockBusiness(
  transaction: Connection,
  businessId: string,
  now: number,
  { actor = null, isUnseen = false }: { actor?: Actor | null; isUnseen?: boolean } = {},
): Promise<Write> {
  const [business] = await setClock(transaction, {
    businessId,
    least: isUnseen ? 0 : now,
    step: isUnseen ? 0 : 1,
  });
  if (!business) throw notFound('business');
  return new Write(transaction, business, now, actor);
}

export class Database {
  constructor(
    readonly engine: Engine,
    /** For tables that belong to no business. Never use either inside a `write`. */
    readonly reader: Connection,
    readonly writer: Connection,
    readonly now: () => number,
  ) {}

  async read(businessId: string): Promise<Scope> {
    const business = await this.reader
      .selectFrom('businesses')
      .selectAll()
      .where('id', '=', businessId)
      .executeTakeFirst();
    if (!business) throw notFound('business');
    return new Scope(this.reader, business, this.now(), null);
  }

  /** The one write transaction. Never wait on the network inside it. */
  write<Result>(
    businessId: string,
    work: (tx: Write) => Promise<Result>,
    actor: Actor | null = null,
  ): Promise<Result> {
    return this.writer
      .transaction()
      .execute(async (open) => work(await lockBusiness(open, businessId, this.now(), { actor })));
  }

  /** The same lock with the clock left alone, for bookkeeping that no device follows. */
  writeUnseen<Result>(businessId: string, work: (tx: Write) => Promise<Result>): Promise<Result> {
    return this.writer
      .transaction()
      .execute(async (open) => work(await lockBusiness(open, businessId, this.now(), { isUnseen: true })));
  }

  /** After an erasure: SQLite's log keeps the earlier versions of rows until it is emptied. */
  async emptyLog(): Promise<void> {
    if (this.engine === 'sqlite') await sql`pragma wal_checkpoint(truncate)`.execute(this.writer);
  }

  async close(): Promise<void> {
    await this.reader.destroy();
    await this.writer.destroy();
  }
}

async function migrateOrClose(writer: Connection, engine: Engine, beforeUpgrade?: () => Promise<void>) {
  try {
    await migrate(writer, engine, { beforeUpgrade });
  } catch (error) {
    await writer.destroy();
    throw error;
  }
}

export async function openPostgresDatabase(url: string, now: () => number): Promise<Database> {
  const writer = await kyselyOnPostgres(url);
  await migrateOrClose(writer, 'postgres');
  return new Database('postgres', await kyselyOnPostgres(url), writer, now);
}

export async function openSqliteDatabase(path: string, now: () => number): Promise<Database> {
  const connection = openSqlite(path);
  const writer = kyselyOnSqlite(connection);
  await migrateOrClose(writer, 'sqlite', () => copySqlite(connection, `${path}.before-upgrade-${now()}`));
  fixQueryPlans(connection);
  const reader = path === IN_MEMORY ? writer : kyselyOnSqlite(openSqlite(path));
  // Kysely closes only a connection that it has used, and the log is folded into the file when the last one closes.
  await sql`select 1`.execute(reader);
  return new Database('sqlite', reader, writer, now);
}
