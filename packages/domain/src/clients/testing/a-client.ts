import { CLIENT_DEFAULTS, type Client } from '../schemas';
import { clientTotals } from '../totals';

let made = 0;

export function aClient(name: string, values: Partial<Client> = {}): Client {
  const [firstName = '', ...lastName] = name.split(' ');
  return {
    ...CLIENT_DEFAULTS,
    id: `client-${++made}`,
    businessId: 'business',
    firstName,
    lastName: lastName.join(' '),
    totals: clientTotals([], []),
    bookingCount: 0,
    rentingNow: false,
    lastRentalAt: null,
    plateKeys: [],
    fromPlatform: false,
    doNotRent: null,
    erased: false,
    createdAt: '2025-01-01T00:00:00.000Z',
    updatedAt: '2025-01-01T00:00:00.000Z',
    ...values,
  };
}
