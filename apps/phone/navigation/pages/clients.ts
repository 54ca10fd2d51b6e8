import type { Pages, Tab } from '../subject';

export type ClientParams = {
  Client: { id: string };
  ClientForm: { id?: string; unsavedId?: string } | undefined;
};

export const clientPages: Pages<ClientParams> = {
  Client: { path: 'clients/:id' },
  ClientForm: { path: 'client-form' },
};

export const clientsTab: Tab = {
  path: 'clients',
  icon: 'people-outline',
  activeIcon: 'people',
};
