import type { FeedName, Role } from '@fleet/domain';
import type {
  DeleteQueryBuilder,
  DeleteResult,
  Insertable,
  Kysely,
  Selectable,
  SelectQueryBuilder,
  Updateable,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import type { BusinessRow } from '../business/tables';
import { notFound } from '../errors';
import { inBatches, readInBatches } from './batches';
import type { Scoped, Unscoped } from './columns';
import { prepared } from './prepared';
import type { RecordTable, ScopedTable, Tables } from './schema';

export interface Actor {
  uid: string;
  email: string;
  role: Role;
}

export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
export type NewRow<Name extends ScopedTable> = Unscoped<Insertable<Tables[Name]>>;

// Kysely cannot type a query over "any scoped table", so these methods build on this view and say what they return.
type AnyScoped = Record<string, Scoped & Record<string, unknown>>;

const singular = (table: string) =>
  table.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).replace(/s$/, '');

const finderFor = (table: RecordTable) =>
  prepared((db, { businessId, id }: { businessId: string; id: string }) =>
    db.selectFrom(table).selectAll().where('businessId', '=', businessId).where('id', '=', id),
  );
const finders = new Map<RecordTable, ReturnType<typeof finderFor>>();

/** Reads one business's rows. Queries start here, so that none can forget whose rows it reads. */
export class Scope {
  constructor(
    /** Sees every business. Only for tables that belong to none. */
    readonly unscoped: Kysely<Tables>,
    readonly business: BusinessRow,
    readonly now: number,
    /** Null when the server acts by itself. */
    readonly actor: Actor | null,
  ) {}

  protected get anyTable(): Kysely<AnyScoped> {
    return this.unscoped as unknown as Kysely<AnyScoped>;
  }

  /** A join must match on `businessId` as well as on the id. */
  from<Name extends ScopedTable>(table: Name): SelectQueryBuilder<Tables, Name, object> {
    return this.selectFrom(table) as never;
  }

  private selectFrom(table: string) {
    return this.anyTable.selectFrom(table).where(`${table}.businessId`, '=', this.business.id);
  }

  async find<Name extends RecordTable>(table: Name, id: string): Promise<Row<Name> | undefined> {
    const finder = finders.get(table) ?? finderFor(table);
    finders.set(table, finder);
    return (await finder(this.unscoped, { businessId: this.business.id, id }))[0] as never;
  }

  async get<Name extends RecordTable>(table: Name, id: string): Promise<Row<Name>> {
    const row = await this.find(table, id);
    if (!row) throw notFound(singular(table));
    return row;
  }

  async findAll<Name extends RecordTable>(table: Name, ids: readonly string[]): Promise<Row<Name>[]> {
    return (await readInBatches(ids, (batch) =>
      this.selectFrom(table).selectAll().where('id', 'in', batch).execute(),
    )) as never;
  }
}

/** A scope inside the write transaction. It stamps every row it writes with the business and its clock. */
export class Write extends Scope {
  async insert<Name extends ScopedTable>(table: Name, rows: readonly NewRow<Name>[]): Promise<void> {
    const stamp = { businessId: this.business.id, updatedAt: this.business.clock };
    await inBatches(rows, async (batch) => {
      const values = batch.map((row) => ({ ...row, ...stamp }));
      await this.anyTable.insertInto<string>(table).values(values).execute();
    });
  }

  private updateTable(table: string) {
    return this.anyTable
      .updateTable(table)
      .set({ updatedAt: this.business.clock })
      .where('businessId', '=', this.business.id);
  }

  /** With no `set`, it only marks the rows as changed. */
  update<Name extends ScopedTable>(table: Name): UpdateQueryBuilder<Tables, Name, Name, UpdateResult> {
    return this.updateTable(table) as never;
  }

  async patch<Name extends RecordTable>(table: Name, id: string, values: Unscoped<Updateable<Tables[Name]>>) {
    // A whole row may be passed back in, with its old stamp.
    const { businessId, updatedAt, id: sameId, ...changes } = values as Record<string, unknown>;
    await this.updateTable(table).set(changes).where('id', '=', id).execute();
  }

  /** For a table that has a feed, use `remove`. */
  deleteFrom<Name extends ScopedTable>(table: Name): DeleteQueryBuilder<Tables, Name, DeleteResult> {
    return this.anyTable.deleteFrom<string>(table).where('businessId', '=', this.business.id) as never;
  }

  async remove(feed: FeedName, ids: readonly string[]): Promise<void> {
    await inBatches(ids, (batch) => this.deleteFrom(feed).where('id', 'in', batch).execute());
    await this.recordDeletion(feed, ids);
  }

  /** Tells other devices that these records have left their feed. One that comes back is no longer reported. */
  async recordDeletion(feed: FeedName, ids: readonly string[]): Promise<void> {
    await inBatches(ids, async (batch) => {
      await this.deleteFrom('deletions').where('feed', '=', feed).where('id', 'in', batch).execute();
      await this.insert(
        'deletions',
        batch.map((id) => ({ feed, id })),
      );
    });
  }

  async patchBusiness(values: Partial<BusinessRow>): Promise<void> {
    await this.unscoped.updateTable('businesses').set(values).where('id', '=', this.business.id).execute();
    Object.assign(this.business, values);
  }
}
