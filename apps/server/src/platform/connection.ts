import {
  DAY_MS,
  toIso,
  type ConnectionPatch,
  type PlatformConnection,
  type PlatformStatus,
} from '@fleet/domain';
import { toFlag } from '../db/columns';
import type { Scope, Write } from '../db/scope';
import type { Services } from '../services';
import type { Secrets } from '../storage/secrets';
import { loadConnection, saveConnection, type Connection } from './connection-queries';
import { countHeardRentals, updateUsers } from './getaround/heard';
import { backlogOf, progressOf, STAGE } from './getaround/tasks';
import { failRun } from './runs/log';
import { liveRun, runningRun } from './runs/queries';

const isoOrNull = (instant: number | null) => (instant === null ? null : toIso(instant));

export const whyUnavailable = ({ business }: Scope): string | null =>
  business.currency === 'EUR'
    ? null
    : `Getaround’s amounts are in euros (EUR) and this business’s currency is ${business.currency}, so nothing is imported.`;

export async function readConnection(scope: Scope, { settings }: Services): Promise<PlatformConnection> {
  const connection = await loadConnection(scope);
  // After a refused token, requests stay queued but nothing carries on with them.
  const carriesOn = connection.token !== null && connection.wakeAt !== null;
  const backlog = carriesOn && (await backlogOf(scope, settings.GETAROUND_RATE_PER_MIN, STAGE.historyList));
  return {
    connected: connection.token !== null,
    autoSync: connection.autoSync === 1,
    pricesIncludeVat: connection.pricesIncludeVat === 1,
    historyFrom: connection.historyFrom,
    lastSuccessAt: isoOrNull(connection.lastSuccessAt),
    lastError: connection.lastError,
    tokenRefused: connection.tokenRefused === 1,
    webhookPath: `/platform/webhooks/${scope.business.id}`,
    webhookSet: connection.webhookSecret !== null,
    lastWebhookAt: isoOrNull(connection.lastWebhookAt),
    runningSyncId: (await liveRun(scope))?.id ?? null,
    history: backlog ? progressOf(await countHeardRentals(scope, 'all'), backlog) : null,
    unavailable: whyUnavailable(scope),
  };
}

function warningAbout(connection: Connection, now: number): PlatformStatus['warning'] {
  if (!connection.token) return null;
  const risk = 'Its latest rentals may be missing here.';
  if (connection.tokenRefused) {
    return {
      kind: 'token_refused',
      message: `Getaround refused the token. ${risk} The owner can enter a new one in Settings.`,
    };
  }
  const isStale = (connection.lastSuccessAt ?? connection.connectedAt) < now - DAY_MS;
  return isStale
    ? { kind: 'no_recent_sync', message: `Getaround has not been synced for over a day. ${risk}` }
    : null;
}

export async function readStatus(scope: Scope): Promise<Omit<PlatformStatus, 'reviewCount'>> {
  const connection = await loadConnection(scope);
  return {
    connected: connection.token !== null,
    autoSync: connection.autoSync === 1,
    lastSuccessAt: isoOrNull(connection.lastSuccessAt),
    syncing: (await liveRun(scope)) !== undefined,
    warning: warningAbout(connection, scope.now),
  };
}

/** A new token may be another account's, so its lists are read afresh. Rentals already read are not. */
async function changeToken(tx: Write, sealed: string | null): Promise<void> {
  const run = await runningRun(tx);
  if (run) await failRun(tx, run.id, 'The token was changed during this run, so nothing was applied.');
  if (!sealed) await updateUsers(tx).set({ body: null }).where('body', 'is not', null).execute();
  await saveConnection(tx, {
    token: sealed,
    connectedAt: tx.now,
    lastSearchAt: tx.now,
    lastError: null,
    tokenRefused: 0,
    wakeAt: null,
    syncWanted: 0,
    rentalsListedFrom: null,
    invoicesListedFrom: null,
  });
}

export async function editConnection(tx: Write, secrets: Secrets, patch: ConnectionPatch): Promise<void> {
  const { token, webhookSecret, autoSync, pricesIncludeVat, historyFrom } = patch;
  const before = await loadConnection(tx);
  if (token !== undefined) {
    const isSame = token !== null && before.token !== null && secrets.unseal(before.token) === token;
    if (!isSame) await changeToken(tx, token && secrets.seal(token));
  }
  await saveConnection(tx, {
    historyFrom: historyFrom ?? before.historyFrom,
    ...(webhookSecret !== undefined && { webhookSecret: webhookSecret && secrets.seal(webhookSecret) }),
    ...(autoSync !== undefined && { autoSync: toFlag(autoSync) }),
    ...(pricesIncludeVat !== undefined && { pricesIncludeVat: toFlag(pricesIncludeVat) }),
  });
  // The next sync works every price out again from what it already knows.
  if (pricesIncludeVat !== undefined && toFlag(pricesIncludeVat) !== before.pricesIncludeVat) {
    await tx.update('getaroundRentals').set({ pending: 1 }).execute();
  }
}
