import {
  CLIENT_ORDER,
  countListings,
  dayAt,
  matchListings,
  toIso,
  type ClientCounts,
  type ClientList,
  type ClientQuery,
  type ClientSearch,
  type ListingPlace,
} from '@fleet/domain';
import { badCursor, readCursor, writeCursor } from '../db/paging';
import type { Scope } from '../db/scope';
import { directoryOf, type DirectoryEntry } from './directory';
import { countDuplicates } from './duplicates';
import { clientChanges, readClients } from './queries';

const todayOf = (scope: Scope) => dayAt(scope.now, scope.business.timeZone);

/** The matches of each rank, best first. */
export async function findClients(scope: Scope, search: ClientSearch): Promise<DirectoryEntry[][]> {
  return matchListings((await directoryOf(scope)).entries(search.sort), search, todayOf(scope));
}

interface Place extends ListingPlace {
  rank: number;
}

const keyOf = ({ rank, spentCents, lastRentalAt, sortName, id }: Place) => [
  rank,
  spentCents,
  lastRentalAt,
  sortName,
  id,
];

function readPlace(cursor: string): { asOf: number; place: Place } {
  const { asOf, after } = readCursor(cursor, 5);
  const [rank, spentCents, lastRentalAt, sortName, id] = after;
  if (typeof rank !== 'number' || typeof spentCents !== 'number' || typeof lastRentalAt !== 'number')
    throw badCursor();
  return { asOf, place: { rank, spentCents, lastRentalAt, sortName: String(sortName), id: String(id) } };
}

export async function listClients(scope: Scope, query: ClientQuery): Promise<ClientList> {
  if (query.updatedSince !== undefined) return clientChanges(scope, query);
  const { limit, cursor, sort = 'name' } = query;
  const { asOf, place } = cursor ? readPlace(cursor) : { asOf: scope.business.clock, place: null };
  const ranks = await findClients(scope, query);

  const page: Place[] = [];
  for (const [rank, entries] of ranks.entries()) {
    if (place && rank < place.rank) continue;
    const from =
      rank === place?.rank ? entries.findIndex((entry) => CLIENT_ORDER[sort](entry, place) > 0) : 0;
    if (from < 0) continue;
    for (const { id, sortName, spentCents, lastRentalAt } of entries.slice(
      from,
      from + limit + 1 - page.length,
    )) {
      page.push({ rank, id, sortName, spentCents, lastRentalAt });
    }
  }
  const last = page.length > limit ? page[limit - 1] : undefined;
  return {
    items: await readClients(
      scope,
      page.slice(0, limit).map(({ id }) => id),
    ),
    next: last ? writeCursor({ asOf, after: keyOf(last) }) : null,
    asOf: toIso(asOf),
    total: ranks.reduce((total, entries) => total + entries.length, 0),
  };
}

export async function clientCounts(scope: Scope): Promise<ClientCounts> {
  const counts = countListings((await directoryOf(scope)).entries(), todayOf(scope));
  return { ...counts, duplicates: await countDuplicates(scope) };
}
