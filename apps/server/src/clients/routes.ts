import {
  clientCountsSchema,
  clientListSchema,
  clientPatchSchema,
  clientQuery,
  clientSchema,
  clientSummaryQuery,
  clientSummarySchema,
  clientWarningsQuery,
  clientWarningsSchema,
  newClientSchema,
} from '@fleet/domain';
import type { Api } from '../http/api';
import { recordRoutes } from '../http/record-routes';
import { addClient, deleteClient, editClient } from './clients';
import { eraseClient } from './erase';
import { clientFileRoutes } from './file-routes';
import { clientCounts, listClients } from './list';
import { mergeRoutes } from './merge-routes';
import { readClient } from './queries';
import { readSummary, readWarnings } from './summary';
import { warmUpSearch } from './warm-up';

export function clientRoutes(api: Api): void {
  recordRoutes(api, {
    feed: 'clients',
    noun: 'client',
    schemas: {
      record: clientSchema,
      list: clientListSchema,
      query: clientQuery,
      create: newClientSchema,
      patch: clientPatchSchema,
    },
    list: listClients,
    read: readClient,
    create: addClient,
    edit: editClient,
    remove: deleteClient,
  });
  api.read({
    url: '/clients/counts',
    summary: 'Count the clients under each filter, and the suspected duplicates',
    response: clientCountsSchema,
    run: clientCounts,
  });
  api.read({
    url: '/clients/:id/summary',
    summary: 'Sum up a client’s rental history',
    query: clientSummaryQuery,
    response: clientSummarySchema,
    run: (scope, { params, query }) => readSummary(scope, params.id, query),
  });
  api.read({
    url: '/clients/:id/warnings',
    summary: 'List what to know before handing a client the keys',
    query: clientWarningsQuery,
    response: clientWarningsSchema,
    run: async (scope, { params, query }) => ({ items: await readWarnings(scope, params.id, query.end) }),
  });
  api.write({
    method: 'POST',
    url: '/clients/:id/erase',
    summary: 'Erase a client’s personal details, keeping amounts and invoices',
    ownerOnly: true,
    response: clientSchema,
    write: (tx, { params }) => eraseClient(tx, params.id),
    answer: async (scope, _receipt, { params }) => {
      await api.services.database.emptyLog();
      return readClient(scope, params.id);
    },
  });
  mergeRoutes(api);
  clientFileRoutes(api);
  warmUpSearch(api);
}
