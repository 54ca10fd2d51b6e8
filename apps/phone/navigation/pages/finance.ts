import { FinanceConflictsScreen } from '@/screens/pages/finance/FinanceConflictsScreen';
import { FinanceScreen } from '@/screens/tabs/FinanceScreen';
import { InvoiceScreen } from '@/screens/pages/invoices/InvoiceScreen';
import { InvoicesScreen } from '@/screens/pages/invoices/InvoicesScreen';
import type { Pages, Tab } from '../subject';

export type FinanceParams = {
  FinanceConflicts: { month: string };
  Invoices: undefined;
  Invoice: { id: string };
};

export const financePages: Pages<FinanceParams> = {
  FinanceConflicts: { path: 'finance/:month/conflicts', screen: () => FinanceConflictsScreen },
  Invoices: { path: 'invoices', screen: () => InvoicesScreen },
  Invoice: { path: 'invoices/:id', screen: () => InvoiceScreen },
};

export const financeTab: Tab = {
  path: 'finance',
  screen: () => FinanceScreen,
  icon: 'stats-chart-outline',
  activeIcon: 'stats-chart',
};
