import type { EmptyStateProps } from '../kit/EmptyState';

export const SEARCH_PLACEHOLDER = 'Name, phone, licence, plate…';

export const noMatch = (deviceOnly: boolean): EmptyStateProps => ({
  icon: 'search-outline',
  title: 'No client matches',
  message: deviceOnly
    ? 'You are offline, so only the clients saved on this device were searched.'
    : 'Try a name, company, e-mail, phone, licence number, or the plate of a vehicle they rented.',
});
