import { toIso, type Feed, type FeedName, type FeedQuery, type Page, type PageQuery } from '@fleet/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { invalid } from '../errors';
import type { Scope } from './scope';

/** Columns that are selected, never null, and unique together. `table.column` is read from the row as `column`. */
export interface Order {
  by: readonly string[];
  descending?: boolean;
}

type Key = (string | number)[];
interface Cursor {
  asOf: number;
  after: Key;
}

export const badCursor = () =>
  invalid({ cursor: 'Pass back the `next` of the previous page, with the same filters.' });

const isKeyPart = (part: unknown) =>
  Number.isSafeInteger(part) || (typeof part === 'string' && !part.includes('\0'));

export const writeCursor = ({ asOf, after }: Cursor): string =>
  Buffer.from(JSON.stringify([asOf, ...after])).toString('base64url');

export function readCursor(cursor: string, keyLength: number): Cursor {
  try {
    const [asOf, ...after] = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as [number, ...Key];
    if (Number.isSafeInteger(asOf) && toIso(asOf) && after.length === keyLength && after.every(isKeyPart)) {
      return { asOf, after };
    }
  } catch {
    // Refused below, like any other cursor that we did not write.
  }
  throw badCursor();
}

interface Listing<Db, From extends keyof Db, Row, Item> {
  rows: SelectQueryBuilder<Db, From, Row>;
  order: Order;
  present: (row: Row) => Item;
}

async function readRows<Db, From extends keyof Db, Row, Item>(
  scope: Scope,
  { limit, cursor }: PageQuery,
  { rows, order, present }: Listing<Db, From, Row, Item>,
): Promise<Feed<Item>> {
  const position = cursor ? readCursor(cursor, order.by.length) : null;
  // The clock was read before the rows, so a change may be sent twice but never missed.
  const asOf = position?.asOf ?? scope.business.clock;
  const columns = order.by.map((column) => sql.ref(column));

  let query = columns.reduce(
    (sorted, column) => sorted.orderBy(column, order.descending ? 'desc' : 'asc'),
    rows,
  );
  if (position) {
    const beyond = sql.raw(order.descending ? '<' : '>');
    query = query.where(sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(position.after)})`);
  }
  const found = (await query.limit(limit + 1).execute()) as Row[];

  const last = found.length > limit ? (found[limit - 1] as Record<string, string | number>) : null;
  const after = last && order.by.map((column) => last[column.slice(column.indexOf('.') + 1)] ?? '');
  return {
    items: found.slice(0, limit).map(present),
    next: after && writeCursor({ asOf, after }),
    asOf: toIso(asOf),
  };
}

export async function readPage<Db, From extends keyof Db, Row, Item>(
  scope: Scope,
  query: PageQuery,
  listing: Listing<Db, From, Row, Item>,
): Promise<Page<Item>> {
  const { items, next } = await readRows(scope, query, listing);
  return { items, next };
}

interface FeedListing<Db, From extends keyof Db, Row, Item> extends Omit<
  Listing<Db, From, Row, Item>,
  'rows'
> {
  feed: FeedName;
  /** Every record of the feed, archived ones included. */
  all: () => SelectQueryBuilder<Db, From, Row>;
  /** Applies the caller's filters; not used with `updatedSince`. */
  filter: (all: SelectQueryBuilder<Db, From, Row>) => SelectQueryBuilder<Db, From, Row>;
}

/** A list that can also be followed with `updatedSince`. */
export async function readFeed<Db, From extends keyof Db, Row, Item>(
  scope: Scope,
  query: FeedQuery,
  { feed, all, filter, order, present }: FeedListing<Db, From, Row, Item>,
): Promise<Feed<Item>> {
  const { updatedSince, limit, cursor, ...filters } = query;
  if (updatedSince === undefined) return readRows(scope, query, { rows: filter(all()), order, present });

  const [extraFilter] = Object.keys(filters);
  if (extraFilter) throw invalid({ [extraFilter]: 'This cannot be combined with updatedSince.' });
  const since = Date.parse(updatedSince);
  if (since >= scope.business.clock && !cursor) {
    return { items: [], next: null, asOf: toIso(scope.business.clock), deleted: [] };
  }

  const [updatedAt, id] = [`${feed}.updatedAt`, `${feed}.id`];
  const changed = all().where(sql.ref(updatedAt), '>', since);
  const page = await readRows(scope, query, { rows: changed, order: { by: [updatedAt, id] }, present });
  if (cursor) return { ...page, deleted: [] };

  const stillThere = all()
    .clearSelect()
    .select(sql.lit(1).as('one'))
    .where(sql.ref(id), '=', sql.ref('deletions.id'));
  const deleted = await scope
    .from('deletions')
    .select('id')
    .where('feed', '=', feed)
    .where('updatedAt', '>', since)
    .where(sql<SqlBool>`not exists ${stillThere}`)
    .execute();
  return { ...page, deleted: deleted.map((row) => row.id) };
}
