import { clientPatchSchema, clientQuery, clientSchema, newClientSchema } from '@fleet/domain';
import type { Api } from '../http/api';
import { recordRoutes } from '../http/record-routes';
import { addClient, deleteClient, editClient } from './clients';
import { listClients, readClient } from './queries';

export function clientRoutes(api: Api): void {
  recordRoutes(api, {
    feed: 'clients',
    noun: 'client',
    schemas: { record: clientSchema, query: clientQuery, create: newClientSchema, patch: clientPatchSchema },
    list: listClients,
    read: readClient,
    create: addClient,
    edit: editClient,
    remove: deleteClient,
  });
}
