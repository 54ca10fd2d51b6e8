import { CLIENT_DEFAULTS, type Client } from '../schemas';
import { NO_CLIENT_HISTORY } from '../totals';

let made = 0;

export function aClient(name: string, values: Partial<Client> = {}): Client {
  const [firstName = '', ...lastName] = name.split(' ');
  return {
    ...CLIENT_DEFAULTS,
    id: `client-${++made}`,
    businessId: 'business',
    firstName,
    lastName: lastName.join(' '),
    ...NO_CLIENT_HISTORY,
    createdAt: '2025-01-01T00:00:00.000Z',
    updatedAt: '2025-01-01T00:00:00.000Z',
    ...values,
  };
}
