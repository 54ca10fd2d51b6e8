import {
  OUTCOMES_IN_A_RUN,
  RENTAL_OUTCOMES,
  toIso,
  type OutcomeQuery,
  type Page,
  type RentalOutcome,
  type SyncProgress,
  type SyncRun,
  type SyncRunQuery,
  type SyncRunSummary,
} from '@fleet/domain';
import { badCursor, readCursor, readPage, writeCursor } from '../../db/paging';
import type { Scope } from '../../db/scope';
import type { RunRow } from '../tables';

export type RunCounts = Pick<
  SyncRunSummary,
  'imported' | 'updated' | 'skipped' | 'unchanged' | 'newVehicles' | 'newClients' | 'conflicts'
>;

export const INTERRUPTED =
  'The server stopped during this run. Nothing was changed, and what it had read is kept.';

export const countsOf = (row: RunRow): RunCounts => JSON.parse(row.counts) as RunCounts;

/** Leases go by the real clock, as they measure whether a process is alive. */
export const isAlive = (row: RunRow): boolean => row.status === 'running' && row.aliveUntil > Date.now();

export const runningRun = (scope: Scope): Promise<RunRow | undefined> =>
  scope.from('syncRuns').selectAll().where('status', '=', 'running').executeTakeFirst();

export async function liveRun(scope: Scope): Promise<RunRow | undefined> {
  const run = await runningRun(scope);
  return run && isAlive(run) ? run : undefined;
}

const presentRun = (row: RunRow): SyncRunSummary => ({
  id: row.id,
  businessId: row.businessId,
  at: toIso(row.at),
  finishedAt: row.finishedAt === null ? null : toIso(row.finishedAt),
  status: row.status,
  trigger: row.cause,
  platform: row.platform,
  ...countsOf(row),
  error: row.error,
  progress: JSON.parse(row.progress) as SyncProgress,
  continues: row.continues === 1,
  updatedAt: toIso(row.updatedAt),
});

export function listRuns(scope: Scope, query: SyncRunQuery): Promise<Page<SyncRunSummary>> {
  const all = scope.from('syncRuns').selectAll();
  return readPage(scope, query, {
    rows: query.eventful ? all.where('eventful', '=', 1) : all,
    order: { by: ['at'], descending: true },
    present: presentRun,
  });
}

export const OUTCOMES_PER_ROW = 250;

/** Outcomes are stored in the order of their kinds, so the counts say where each kind begins and ends. */
function positionsOf(counts: RunCounts, only: OutcomeQuery['outcome']): [number, number] {
  const sizes = RENTAL_OUTCOMES.map((kind) => counts[kind] - (kind === 'skipped' ? counts.unchanged : 0));
  const before = (index: number) => sizes.slice(0, index).reduce((sum, size) => sum + size, 0);
  if (!only) return [0, before(sizes.length)];
  return [before(RENTAL_OUTCOMES.indexOf(only)), before(RENTAL_OUTCOMES.indexOf(only) + 1)];
}

export async function listOutcomes(
  scope: Scope,
  id: string,
  query: OutcomeQuery,
): Promise<Page<RentalOutcome>> {
  const [first, end] = positionsOf(countsOf(await scope.get('syncRuns', id)), query.outcome);
  const [from] = query.cursor ? readCursor(query.cursor, 1).after : [first];
  if (typeof from !== 'number' || from < first || from > end) throw badCursor();
  const until = Math.min(end, from + query.limit);
  const rows = await scope
    .from('syncOutcomes')
    .select(['position', 'items'])
    .where('runId', '=', id)
    .where('position', '>', from - OUTCOMES_PER_ROW)
    .where('position', '<', until)
    .orderBy('position')
    .execute();
  const offset = rows[0]?.position ?? 0;
  return {
    items: rows
      .flatMap(({ items }) => JSON.parse(items) as RentalOutcome[])
      .slice(from - offset, until - offset),
    next: until < end ? writeCursor({ asOf: 0, after: [until] }) : null,
  };
}

export async function readRun(scope: Scope, id: string): Promise<SyncRun> {
  const run = presentRun(await scope.get('syncRuns', id));
  return { ...run, outcomes: (await listOutcomes(scope, id, { limit: OUTCOMES_IN_A_RUN })).items };
}
