import { clientImportSchema, type Client, type MergeResult } from '@fleet/domain';
import { formWith, type Caller } from '@fleet/stand-ins/api';

export const readClient = (caller: Caller, id: string) => caller.get<Client>(`/clients/${id}`);

export const merge = (caller: Caller, id: string, otherId: string, values?: object) =>
  caller.post<MergeResult>(`/clients/${id}/merge`, { otherId, values });

export const undo = (caller: Caller, mergeId: string) =>
  caller.send('POST', `/client-merges/${mergeId}/undo`);

export const importFile = async (
  caller: Caller,
  file: Buffer | string,
  fields: Record<string, unknown> = {},
) => clientImportSchema.parse(await caller.post('/clients/import', formWith(file, fields)));

export const itemsAt = async <Item = Client>(caller: Caller, path: string) =>
  (await caller.get<{ items: Item[] }>(path)).items;

/** A record without the stamp that every change moves. */
export const unstamped = <Item extends { updatedAt: string }>({ updatedAt, ...rest }: Item) => rest;
