import { addMonths, DEFAULT_HISTORY_MONTHS, monthAt } from '@fleet/domain';
import type { Unscoped } from '../db/columns';
import type { Scope, Write } from '../db/scope';
import type { ConnectionRow } from './tables';

export type Connection = Unscoped<ConnectionRow>;

const storedConnection = (scope: Scope) => scope.from('platformConnections').selectAll().executeTakeFirst();

const unusedConnection = ({ now, business }: Scope): Connection => ({
  token: null,
  webhookSecret: null,
  autoSync: 1,
  pricesIncludeVat: 1,
  historyFrom: `${addMonths(monthAt(now, business.timeZone), -DEFAULT_HISTORY_MONTHS)}-01`,
  connectedAt: now,
  lastSuccessAt: null,
  lastError: null,
  tokenRefused: 0,
  lastWebhookAt: null,
  lastSearchAt: now,
  wakeAt: null,
  syncWanted: 0,
  rentalsListedFrom: null,
  invoicesListedFrom: null,
  listedAt: null,
});

export const loadConnection = async (scope: Scope): Promise<Connection> =>
  (await storedConnection(scope)) ?? unusedConnection(scope);

export async function saveConnection(tx: Write, values: Partial<Connection>): Promise<void> {
  const { numUpdatedRows } = await tx.update('platformConnections').set(values).executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return;
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  await tx.insert('platformConnections', [{ ...unusedConnection(tx), ...Object.fromEntries(given) }]);
}
