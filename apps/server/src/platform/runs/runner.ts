// Starts this process's syncs: on request, on the schedule, after an event, and to carry on unfinished work.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@fleet/domain';
import type { Write } from '../../db/scope';
import { forbiddenByRule, Refusal } from '../../errors';
import type { Services } from '../../services';
import { loadConnection, saveConnection } from '../connection-queries';
import type { RunRow } from '../tables';
import { askRunToStop, leaseHolder } from './log';
import { INTERRUPTED, isAlive } from './queries';
import { carryOutSync, openDueSync, searchesFresh } from './sync';

const FETCH_FOR_MS = 2 * MINUTE_MS;
const ANSWER_WITHIN_MS = 15_000;
const LOOK_EVERY_MS = 1000;
const POLL_MS = 100;
const AFTER_ERROR_MS = 10_000;

export class SyncRunner {
  private readonly ours = new Map<string, { until: AbortController; ended: Promise<void> }>();
  private readonly closing = new AbortController();
  private watching: Promise<void> = Promise.resolve();

  constructor(private readonly services: Services) {}

  start(): void {
    this.watching = this.watch();
  }

  /** Runs stop fetching and apply what they have. */
  async stop(): Promise<void> {
    this.closing.abort();
    await this.watching;
    const runs = [...this.ours.values()];
    for (const { until } of runs) until.abort();
    await Promise.all(runs.map(({ ended }) => ended));
  }

  /** Gives a search for fresh rentals once it has ended, or the run under way after 15 s. */
  async syncNow(businessId: string): Promise<RunRow> {
    const deadline = Date.now() + ANSWER_WITHIN_MS;
    for (;;) {
      const started = await this.advance(businessId, true);
      if (!started) throw forbiddenByRule('not_connected', 'Enter your Getaround token first.');
      const run = await this.awaitEnd(started, deadline);
      const answers = searchesFresh(run) && run.status !== 'running' && run.error !== INTERRUPTED;
      if (answers || Date.now() >= deadline) return run;
    }
  }

  /** Does the work in one transaction while no sync is running, asking one that is to give way. */
  async whenIdle<Result>(businessId: string, work: (tx: Write) => Promise<Result>): Promise<Result> {
    const deadline = Date.now() + ANSWER_WITHIN_MS;
    do {
      const done = await this.services.database.write(businessId, async (tx) => {
        if (!(await this.holder(tx))) return { result: await work(tx) };

        await askRunToStop(tx);
        return null;
      });
      if (done) return done.result;
      await sleep(POLL_MS);
    } while (Date.now() < deadline);
    throw forbiddenByRule('sync_busy', 'A sync is still running. Try again in a moment.');
  }

  /** Starts the run that is due, if any, without waiting for it. */
  async wake(businessId: string): Promise<void> {
    await this.advance(businessId, false).catch((error: unknown) => this.report(error));
  }

  private holder = (tx: Write) => leaseHolder(tx, (runId) => this.ours.has(runId));

  private report(error: unknown): void {
    // The business may have been deleted meanwhile.
    if (!(error instanceof Refusal)) this.services.logError('sync', error);
  }

  /** Gives the run that now holds the lease, whoever started it. */
  private async advance(businessId: string, wanted: boolean): Promise<RunRow | null> {
    const { database, settings } = this.services;
    const { run, isNew } = await database.write(businessId, async (tx) => {
      const [holder, connection] = [await this.holder(tx), await loadConnection(tx)];
      if (!connection.token) return { run: null };
      if (!holder) {
        if (this.closing.signal.aborted)
          throw new Refusal(503, 'unavailable', 'The server is restarting. Try again in a moment.');
        const due = { ...connection, ...(wanted && { syncWanted: 1 as const }) };
        return { run: await openDueSync(tx, due, settings.SYNC_EVERY_MIN), isNew: true };
      }
      if (wanted && !searchesFresh(holder)) {
        await saveConnection(tx, { syncWanted: 1 });
        await askRunToStop(tx);
      }
      return { run: holder };
    });
    if (run && isNew) this.launch(run);
    return run;
  }

  private launch(run: RunRow): void {
    const until = new AbortController();
    const timer = setTimeout(() => until.abort(), this.closing.signal.aborted ? 0 : FETCH_FOR_MS);
    const ended = carryOutSync(this.services, run, until)
      .catch((error: unknown) => this.report(error))
      .finally(() => {
        clearTimeout(timer);
        this.ours.delete(run.id);
      });
    this.ours.set(run.id, { until, ended });
  }

  private async awaitEnd(started: RunRow, deadline: number): Promise<RunRow> {
    const scope = await this.services.database.read(started.businessId);
    let run = started;
    do {
      const pause = sleep(POLL_MS);
      await Promise.race([pause, this.ours.get(run.id)?.ended ?? pause]);
      run = await scope.get('syncRuns', run.id);
    } while (run.status === 'running' && (isAlive(run) || this.ours.has(run.id)) && Date.now() < deadline);
    return run;
  }

  private async dueBusinesses(): Promise<string[]> {
    const { database, settings } = this.services;
    const now = database.now();
    const searchedBefore =
      settings.SYNC_EVERY_MIN > 0 ? Math.floor(now - settings.SYNC_EVERY_MIN * MINUTE_MS) : -1;
    const due = await database.reader
      .selectFrom('platformConnections as connection')
      .select('businessId')
      .where('token', 'is not', null)
      .where((row) =>
        row.or([row('wakeAt', '<=', now), row('autoSync', '=', 1).and('lastSearchAt', '<=', searchedBefore)]),
      )
      .where((row) =>
        row.not(
          row.exists(
            row
              .selectFrom('syncRuns')
              .select('id')
              .whereRef('syncRuns.businessId', '=', 'connection.businessId')
              .where('status', '=', 'running')
              .where('aliveUntil', '>', Date.now()),
          ),
        ),
      )
      .execute();
    return due.map(({ businessId }) => businessId);
  }

  private async watch(): Promise<void> {
    let waitMs = LOOK_EVERY_MS;
    while (await sleep(waitMs, true, { signal: this.closing.signal }).catch(() => false)) {
      try {
        for (const businessId of await this.dueBusinesses()) await this.wake(businessId);
        waitMs = LOOK_EVERY_MS;
      } catch (error) {
        this.report(error);
        waitMs = AFTER_ERROR_MS;
      }
    }
  }
}
