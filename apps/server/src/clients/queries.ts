import type { Client, Feed, FeedQuery } from '@fleet/domain';
import { readFeed } from '../db/paging';
import type { Scope } from '../db/scope';
import { presentClient } from './rows';
import type { ClientRow } from './tables';

/** The client that an id stands for: a merged one answers as its survivor. */
export async function resolveClient(scope: Scope, id: string): Promise<ClientRow> {
  const row = await scope.get('clients', id);
  return row.mergedIntoId ? resolveClient(scope, row.mergedIntoId) : row;
}

export const readClient = async (scope: Scope, id: string): Promise<Client> =>
  presentClient(await resolveClient(scope, id));

/** In the order given. One that has just been deleted or merged is left out. */
export async function readClients(scope: Scope, ids: readonly string[]): Promise<Client[]> {
  const rows = new Map((await scope.findAll('clients', ids)).map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = rows.get(id);
    return row && !row.mergedIntoId ? [presentClient(row)] : [];
  });
}

export const clientChanges = (scope: Scope, query: FeedQuery): Promise<Feed<Client>> =>
  readFeed(scope, query, {
    feed: 'clients',
    all: () => scope.from('clients').selectAll().where('mergedIntoId', 'is', null),
    filter: (all) => all,
    order: { by: ['id'] },
    present: presentClient,
  });
