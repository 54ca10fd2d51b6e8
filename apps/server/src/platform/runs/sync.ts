// One sync, from taking the lease to the single transaction that applies it.
import { setTimeout as sleep } from 'node:timers/promises';
import { GETAROUND, MINUTE_MS, type SyncTrigger } from '@fleet/domain';
import { toFlag } from '../../db/columns';
import type { Scope, Write } from '../../db/scope';
import { Refusal } from '../../errors';
import type { Services } from '../../services';
import { whyUnavailable } from '../connection';
import { loadConnection, saveConnection, type Connection } from '../connection-queries';
import { queueEvents, queueSearch } from '../getaround/agenda';
import { applyHeard } from '../getaround/apply-heard';
import { PlatformFailure } from '../getaround/client';
import { fetchQueued, type Fetched } from '../getaround/fetch';
import { countHeardRentals } from '../getaround/heard';
import { backlogOf, progressOf, STAGE } from '../getaround/tasks';
import type { RunRow } from '../tables';
import { completeRun, failRun, LEASE_MS, openRun } from './log';

const HEARTBEAT_MS = 1000;
/** A short search is allowed to finish before it gives way, so that its caller sees the whole result. */
const GRACE_MS = 3000;
const RETRY_MS = { soonest: MINUTE_MS, latest: 15 * MINUTE_MS };

export const searchesFresh = ({ cause }: Pick<RunRow, 'cause'>): boolean =>
  cause === 'manual' || cause === 'schedule';

const isScheduleDue = (connection: Connection, everyMin: number, now: number): boolean =>
  everyMin > 0 && connection.autoSync === 1 && connection.lastSearchAt + everyMin * MINUTE_MS <= now;

/** Opens the run that is called for, if any: "Sync now" first, then events, the schedule, and history. */
export async function openDueSync(
  tx: Write,
  connection: Connection,
  everyMin: number,
): Promise<RunRow | null> {
  const woken = connection.wakeAt !== null && connection.wakeAt <= tx.now;
  const scheduled = isScheduleDue(connection, everyMin, tx.now);
  if (!connection.syncWanted && !woken && !scheduled) return null;

  const hadEvents = (connection.syncWanted || connection.autoSync) && (await queueEvents(tx));
  let cause: SyncTrigger = scheduled ? 'schedule' : 'history';
  if (hadEvents) cause = 'webhook';
  if (connection.syncWanted) cause = 'manual';
  if (searchesFresh({ cause })) await queueSearch(tx, connection);
  // Left set until the run ends, so that a killed one is taken up again.
  await saveConnection(tx, { syncWanted: 0, wakeAt: tx.now });
  return openRun(tx, cause, GETAROUND);
}

/** Renews the lease and the progress until `over`, and ends the fetch when asked to or when the lease is lost. */
async function keepAlive(
  services: Services,
  run: RunRow,
  stop: () => void,
  over: AbortSignal,
): Promise<void> {
  const { database, settings } = services;
  const mayStopAt = Date.now() + (searchesFresh(run) ? GRACE_MS : 0);
  while (await sleep(HEARTBEAT_MS, true, { signal: over }).catch(() => false)) {
    try {
      const scope = await database.read(run.businessId);
      const backlog = await backlogOf(scope, settings.GETAROUND_RATE_PER_MIN);
      const progress = progressOf(await countHeardRentals(scope, 'pending'), backlog);
      // Outside the business's lock, which the run itself may be holding.
      const renewed = await database.writer
        .updateTable('syncRuns')
        .set({ aliveUntil: Date.now() + LEASE_MS, progress: JSON.stringify(progress) })
        .where('businessId', '=', run.businessId)
        .where('id', '=', run.id)
        .where('status', '=', 'running')
        .returning('stopRequested')
        .executeTakeFirst();
      if (!renewed || (renewed.stopRequested && Date.now() >= mayStopAt)) stop();
    } catch {
      stop();
    }
  }
}

function fetchFor(
  services: Services,
  scope: Scope,
  connection: Connection,
  run: RunRow,
  signal: AbortSignal,
) {
  const unavailable = whyUnavailable(scope);
  if (unavailable) throw new PlatformFailure(unavailable);
  const token = services.secrets.unseal(connection.token ?? '');
  if (!token)
    throw new PlatformFailure(
      'The server’s key has changed, so the saved token cannot be read. Enter it again.',
      true,
    );
  const lastStage = run.cause === 'webhook' ? STAGE.event : STAGE.history;
  return fetchQueued(services, scope, { token, signal, lastStage, thorough: run.cause === 'manual' });
}

async function isCalledFor(tx: Write, connection: Connection): Promise<boolean> {
  const event = await tx.from('platformEvents').select('type').limit(1).executeTakeFirst();
  return connection.syncWanted === 1 || (connection.autoSync === 1 && event !== undefined);
}

async function succeed(tx: Write, services: Services, run: RunRow, fetched: Fetched): Promise<void> {
  const applied = await applyHeard(tx, services.secrets, fetched.setAside);
  const left = await backlogOf(tx, services.settings.GETAROUND_RATE_PER_MIN);
  await completeRun(tx, run, applied, left && { ...left, rentals: await countHeardRentals(tx, 'pending') });
  await saveConnection(tx, {
    wakeAt: left || (await isCalledFor(tx, await loadConnection(tx))) ? tx.now : null,
    ...(fetched.answered && { lastSuccessAt: tx.now, lastError: null, tokenRefused: 0 }),
  });
}

async function fail(tx: Write, run: RunRow, { message, tokenRefused }: PlatformFailure): Promise<void> {
  const connection = await loadConnection(tx);
  // The longer it has been failing, the longer the wait.
  const failingForMs = tx.now - Math.max(connection.lastSuccessAt ?? 0, connection.connectedAt);
  const retryAt = tx.now + Math.min(RETRY_MS.latest, Math.max(RETRY_MS.soonest, failingForMs / 2));
  const retries = connection.autoSync && !tokenRefused && !whyUnavailable(tx);
  await failRun(tx, run.id, message);
  await saveConnection(tx, {
    lastError: message,
    tokenRefused: toFlag(tokenRefused || connection.tokenRefused === 1),
    wakeAt: connection.syncWanted ? tx.now : retries ? Math.round(retryAt) : null,
  });
}

function asFailure(services: Services, error: unknown): PlatformFailure {
  if (error instanceof PlatformFailure) return error;
  if (error instanceof Refusal) return new PlatformFailure(`${error.message} Nothing was changed.`);
  services.logError('sync', error);
  return new PlatformFailure(
    'The server could not finish this sync. Nothing was changed. Try again in a moment.',
  );
}

/** Fetches until the queue is empty or `until` fires, then applies all that was read in full. */
export async function carryOutSync(services: Services, run: RunRow, until: AbortController): Promise<void> {
  const { database } = services;
  const over = new AbortController();
  const heartbeat = keepAlive(services, run, () => until.abort(), over.signal);
  // A run that has lost its lease must not write.
  const whileLeased = (work: (tx: Write) => Promise<void>) =>
    database.write(run.businessId, async (tx) => {
      if ((await tx.find('syncRuns', run.id))?.status === 'running') await work(tx);
    });
  try {
    const scope = await database.read(run.businessId);
    const fetched = await fetchFor(services, scope, await loadConnection(scope), run, until.signal);
    await whileLeased((tx) => succeed(tx, services, run, fetched));
  } catch (error) {
    await whileLeased((tx) => fail(tx, run, asFailure(services, error)));
  } finally {
    over.abort();
    await heartbeat;
  }
}
