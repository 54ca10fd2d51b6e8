import { ClientDuplicatesScreen } from '@/screens/pages/clients/ClientDuplicatesScreen';
import { ClientFormScreen } from '@/screens/pages/clients/ClientFormScreen';
import { ClientImportScreen } from '@/screens/pages/clients/ClientImportScreen';
import { ClientMergeScreen } from '@/screens/pages/clients/ClientMergeScreen';
import { ClientMoreScreen } from '@/screens/pages/clients/ClientMoreScreen';
import { ClientScreen } from '@/screens/pages/clients/ClientScreen';
import { ClientStatementScreen } from '@/screens/pages/clients/ClientStatementScreen';
import { ClientTotalScreen } from '@/screens/pages/clients/ClientTotalScreen';
import { DoNotRentScreen } from '@/screens/pages/clients/DoNotRentScreen';
import { ClientsScreen } from '@/screens/tabs/ClientsScreen';
import type { Pages, Tab } from '../subject';

export type ClientParams = {
  Client: { id: string };
  ClientTotal: { id: string; total: string };
  ClientMore: { id: string };
  ClientStatement: { id: string };
  ClientMerge: { id: string; otherId?: string };
  DoNotRent: { id: string };
  ClientForm: { id?: string; unsavedId?: string; searched?: string } | undefined;
  ClientDuplicates: { clientId?: string } | undefined;
  ClientImport: undefined;
};

export const clientPages: Pages<ClientParams> = {
  Client: { path: 'clients/:id', screen: () => ClientScreen },
  ClientTotal: { path: 'clients/:id/totals/:total', screen: () => ClientTotalScreen },
  ClientMore: { path: 'clients/:id/more', screen: () => ClientMoreScreen },
  ClientStatement: { path: 'clients/:id/statement', screen: () => ClientStatementScreen },
  ClientMerge: { path: 'clients/:id/merge', screen: () => ClientMergeScreen },
  DoNotRent: { path: 'clients/:id/do-not-rent', screen: () => DoNotRentScreen },
  ClientForm: { path: 'client-form', screen: () => ClientFormScreen },
  ClientDuplicates: { path: 'client-duplicates', screen: () => ClientDuplicatesScreen },
  ClientImport: { path: 'client-import', screen: () => ClientImportScreen },
};

export const clientsTab: Tab = {
  path: 'clients',
  screen: () => ClientsScreen,
  icon: 'people-outline',
  activeIcon: 'people',
};
