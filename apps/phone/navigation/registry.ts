import type { Role } from '@fleet/domain';
import type { ComponentType } from 'react';
import { authPages, setupPages } from './pages/auth';
import { bookingPages, calendarTab } from './pages/bookings';
import { clientPages, clientsTab } from './pages/clients';
import { financePages, financeTab } from './pages/finance';
import { inspectionPages } from './pages/inspections';
import { platformPages } from './pages/platform';
import { settingsPages, settingsTab } from './pages/settings';
import { syncPages } from './pages/sync';
import { teamPages } from './pages/team';
import { vehiclePages, vehiclesTab } from './pages/vehicles';
import type { PageEntry } from './subject';

/** How far the user may go: a role once they belong to a business. */
export type Access = 'signedOut' | 'noBusiness' | Role;

const withScreens = <Entry extends PageEntry>(entries: Record<string, Entry>) =>
  Object.entries(entries).flatMap(([name, entry]) =>
    // Each subject's file has checked its screens against their own params.
    entry.screen ? [{ ...entry, name, screen: entry.screen as () => ComponentType }] : [],
  );

export const tabs = withScreens({
  Calendar: calendarTab,
  Vehicles: vehiclesTab,
  Clients: clientsTab,
  Finance: financeTab,
  Settings: settingsTab,
});

const businessPages = withScreens<PageEntry>({
  ...bookingPages,
  ...clientPages,
  ...financePages,
  ...inspectionPages,
  ...platformPages,
  ...settingsPages,
  ...syncPages,
  ...teamPages,
  ...vehiclePages,
});

/** The guard: a page that is not listed for an access cannot be opened, by a link or otherwise. */
export const pagesFor: Record<Access, typeof businessPages> = {
  signedOut: withScreens<PageEntry>(authPages),
  noBusiness: withScreens<PageEntry>(setupPages),
  staff: businessPages.filter((page) => !page.ownerOnly),
  owner: businessPages,
};

export const isMember = (access: Access): access is Role => access === 'owner' || access === 'staff';
