import { dayAt, toIso, type ClientCounts, type ClientList, type ClientQuery } from '@fleet/domain';
import { badCursor, readCursor, writeCursor } from '../db/paging';
import type { Scope } from '../db/scope';
import { directoryOf } from './directory';
import { countDuplicates } from './duplicates';
import type { Place } from './listing-index';
import { clientChanges, readClients } from './queries';

const todayOf = (scope: Scope) => dayAt(scope.now, scope.business.timeZone);

const keyOf = ({ rank, entry }: Place) => [
  rank,
  entry.spentCents,
  entry.lastRentalAt,
  entry.sortName,
  entry.id,
];

function readPlace(cursor: string): { asOf: number; after: Place } {
  const { asOf, after } = readCursor(cursor, 5);
  const [rank, spentCents, lastRentalAt, sortName, id] = after;
  if (typeof rank !== 'number' || typeof spentCents !== 'number' || typeof lastRentalAt !== 'number')
    throw badCursor();
  return {
    asOf,
    after: { rank, entry: { spentCents, lastRentalAt, sortName: String(sortName), id: String(id) } },
  };
}

export async function listClients(scope: Scope, query: ClientQuery): Promise<ClientList> {
  if (query.updatedSince !== undefined) return clientChanges(scope, query);
  const { limit, cursor } = query;
  const { asOf, after } = cursor ? readPlace(cursor) : { asOf: scope.business.clock, after: undefined };
  const { matches, total } = (await directoryOf(scope)).find(query, todayOf(scope), {
    after,
    most: limit + 1,
  });
  const last = matches.length > limit ? matches[limit - 1] : undefined;
  return {
    items: await readClients(
      scope,
      matches.slice(0, limit).map(({ entry }) => entry.id),
    ),
    next: last ? writeCursor({ asOf, after: keyOf(last) }) : null,
    asOf: toIso(asOf),
    total,
  };
}

export async function clientCounts(scope: Scope): Promise<ClientCounts> {
  const counts = (await directoryOf(scope)).counts(todayOf(scope));
  return { ...counts, duplicates: await countDuplicates(scope) };
}
