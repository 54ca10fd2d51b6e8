import type { Pages, Tab } from '../subject';

export type FinanceParams = {
  Invoices: undefined;
  Invoice: { id: string };
};

export const financePages: Pages<FinanceParams> = {
  Invoices: { path: 'invoices' },
  Invoice: { path: 'invoices/:id' },
};

export const financeTab: Tab = {
  path: 'finance',
  icon: 'stats-chart-outline',
  activeIcon: 'stats-chart',
};
