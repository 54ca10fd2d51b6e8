// A running row is the business's lease: there is one at most, and it is opened and closed under the write lock.
import { randomUUID } from 'node:crypto';
import { RENTAL_OUTCOMES, type SyncProgress, type SyncTrigger } from '@fleet/domain';
import { letOthersRun } from '../../db/batches';
import { toFlag } from '../../db/columns';
import type { Write } from '../../db/scope';
import type { Applied } from '../reconcile/apply';
import type { RunRow } from '../tables';
import { countsOf, INTERRUPTED, isAlive, OUTCOMES_PER_ROW, runningRun, type RunCounts } from './queries';

export const LEASE_MS = 8000;
const KEPT = { eventful: 200, quiet: 10 };

const NOTHING_APPLIED: Applied = { outcomes: [], newVehicles: 0, newClients: 0, conflicts: 0 };

function tally({ outcomes, ...others }: Applied): RunCounts {
  const counts = { imported: 0, updated: 0, skipped: 0, unchanged: 0 };
  for (const { outcome } of outcomes) counts[outcome]++;
  return { ...counts, skipped: counts.skipped + counts.unchanged, ...others };
}

/** The run under way, after closing one whose process has died. */
export async function leaseHolder(
  tx: Write,
  isOurs: (runId: string) => boolean,
): Promise<RunRow | undefined> {
  const run = await runningRun(tx);
  if (!run || isAlive(run) || isOurs(run.id)) return run;
  await failRun(tx, run.id, INTERRUPTED);
  return undefined;
}

export async function openRun(tx: Write, cause: SyncTrigger, platform: string): Promise<RunRow> {
  const id = randomUUID();
  const progress: SyncProgress = { done: 0, total: 0, secondsLeft: 0 };
  await tx.insert('syncRuns', [
    {
      id,
      at: tx.business.clock,
      finishedAt: null,
      status: 'running',
      cause,
      platform,
      aliveUntil: Date.now() + LEASE_MS,
      stopRequested: 0,
      eventful: 1,
      continues: 0,
      error: null,
      counts: JSON.stringify(tally(NOTHING_APPLIED)),
      progress: JSON.stringify(progress),
    },
  ]);
  return tx.get('syncRuns', id);
}

/** Asks the running sync to apply what it has, because something more urgent is waiting. */
export async function askRunToStop(tx: Write): Promise<void> {
  await tx.update('syncRuns').set({ stopRequested: 1 }).where('status', '=', 'running').execute();
}

const runBefore = (tx: Write, id: string) =>
  tx.from('syncRuns').selectAll().where('id', '!=', id).orderBy('at', 'desc').limit(1).executeTakeFirst();

async function closeRun(tx: Write, id: string, values: Partial<RunRow>): Promise<void> {
  await tx.patch('syncRuns', id, { ...values, finishedAt: tx.business.clock });
  const surplus = await tx
    .from('syncRuns')
    .select('at')
    .where('eventful', '=', values.eventful ?? 1)
    .orderBy('at', 'desc')
    .limit(1)
    .offset(values.eventful ? KEPT.eventful : KEPT.quiet)
    .executeTakeFirst();
  if (!surplus) return;
  await tx
    .deleteFrom('syncRuns')
    .where('eventful', '=', values.eventful ?? 1)
    .where('at', '<=', surplus.at)
    .execute();
}

/** A failure that only repeats the last one is quiet, so an outage does not bury the log. */
export async function failRun(tx: Write, id: string, error: string): Promise<void> {
  const eventful = toFlag((await runBefore(tx, id))?.error !== error);
  await closeRun(tx, id, { status: 'failed', error, eventful });
}

export async function completeRun(
  tx: Write,
  { id, cause }: RunRow,
  applied: Applied,
  left: { rentals: number; secondsLeft: number } | null = null,
): Promise<void> {
  const outcomes = RENTAL_OUTCOMES.flatMap((kind) =>
    applied.outcomes.filter(({ outcome }) => outcome === kind),
  );
  for (let position = 0; position < outcomes.length; position += OUTCOMES_PER_ROW) {
    const items = JSON.stringify(outcomes.slice(position, position + OUTCOMES_PER_ROW));
    await tx.insert('syncOutcomes', [{ runId: id, position, items }]);
    await letOthersRun();
  }
  const counts = tally(applied);
  const before = await runBefore(tx, id);
  const problems = ({ skipped, unchanged }: RunCounts) => skipped - unchanged;
  const newProblems = problems(counts) > (before ? problems(countsOf(before)) : 0);
  const progress: SyncProgress = {
    done: outcomes.length,
    total: outcomes.length + (left?.rentals ?? 0),
    secondsLeft: left?.secondsLeft ?? 0,
  };
  await closeRun(tx, id, {
    status: 'done',
    eventful: toFlag(cause === 'file' || counts.imported + counts.updated > 0 || newProblems),
    continues: toFlag(left !== null),
    counts: JSON.stringify(counts),
    progress: JSON.stringify(progress),
  });
}
