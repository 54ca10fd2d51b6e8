import { FinanceConflictsScreen } from '@/screens/pages/finance/FinanceConflictsScreen';
import { FinanceScreen } from '@/screens/tabs/FinanceScreen';
import type { Pages, Tab } from '../subject';

export type FinanceParams = {
  FinanceConflicts: { month: string };
  Invoices: undefined;
  Invoice: { id: string };
};

export const financePages: Pages<FinanceParams> = {
  FinanceConflicts: { path: 'finance/:month/conflicts', screen: FinanceConflictsScreen },
  Invoices: { path: 'invoices' },
  Invoice: { path: 'invoices/:id' },
};

export const financeTab: Tab = {
  path: 'finance',
  screen: FinanceScreen,
  icon: 'stats-chart-outline',
  activeIcon: 'stats-chart',
};
