import { searchWords, type Client, type ClientQuery, type Feed } from '@fleet/domain';
import { readFeed } from '../db/paging';
import type { Scope } from '../db/scope';
import { holdsWord } from '../db/text-search';
import { presentClient } from './rows';
import type { ClientRow } from './tables';

/** The client that an id stands for: a merged one answers as its survivor. */
export async function resolveClient(scope: Scope, id: string): Promise<ClientRow> {
  const row = await scope.get('clients', id);
  return row.mergedIntoId ? resolveClient(scope, row.mergedIntoId) : row;
}

export const readClient = async (scope: Scope, id: string): Promise<Client> =>
  presentClient(await resolveClient(scope, id));

export const listClients = (scope: Scope, query: ClientQuery): Promise<Feed<Client>> =>
  readFeed(scope, query, {
    feed: 'clients',
    all: () => scope.from('clients').selectAll().where('mergedIntoId', 'is', null),
    filter: (all) =>
      searchWords(query.q ?? '').reduce(
        (found, word) => found.where(holdsWord('searchText', word)),
        query.archived ? all : all.where('archived', '=', 0),
      ),
    order: { by: ['sortName', 'id'] },
    present: presentClient,
  });
