import {
  OUTCOMES_IN_A_RUN,
  toIso,
  type FieldChange,
  type OutcomeQuery,
  type Page,
  type RentalOutcome,
  type SyncProgress,
  type SyncRun,
  type SyncRunQuery,
  type SyncRunSummary,
} from '@fleet/domain';
import { readPage } from '../../db/paging';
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

export const presentRun = (row: RunRow): SyncRunSummary => ({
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

export async function listOutcomes(
  scope: Scope,
  id: string,
  query: OutcomeQuery,
): Promise<Page<RentalOutcome>> {
  await scope.get('syncRuns', id);
  const all = scope.from('syncOutcomes').selectAll().where('runId', '=', id);
  return readPage(scope, query, {
    rows: query.outcome ? all.where('outcome', '=', query.outcome) : all,
    order: { by: ['position'] },
    present: ({ businessId, updatedAt, runId, position, changes, ...same }) => ({
      ...same,
      changes: JSON.parse(changes) as FieldChange[],
    }),
  });
}

export async function readRun(scope: Scope, id: string): Promise<SyncRun> {
  const run = presentRun(await scope.get('syncRuns', id));
  return { ...run, outcomes: (await listOutcomes(scope, id, { limit: OUTCOMES_IN_A_RUN })).items };
}
