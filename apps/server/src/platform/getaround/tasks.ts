// The stored queue of requests. It is why a failed or killed run resumes without paying again.
import { DAY_MS, HOUR_MS, toIso, type SyncProgress } from '@fleet/domain';
import { sql } from 'kysely';
import { inBatches } from '../../db/batches';
import type { Scope, Write } from '../../db/scope';
import type { TaskKind, TaskRow } from '../tables';
import { backgroundRate } from './pace';

/** `search` reads recent history for rentals that were booked long ago and are still to come. */
export const STAGE = { event: 0, freshList: 1, fresh: 2, historyList: 3, search: 4, history: 5 } as const;

export type Task = Pick<TaskRow, 'address' | 'kind' | 'subject' | 'rentalId' | 'stage' | 'at'>;
export type Place = Pick<Task, 'stage' | 'at'>;

const WINDOW_MS = 28 * DAY_MS;
const LISTS = {
  rentalList: 'rentals',
  invoiceList: 'invoices',
  pickUpList: 'checkins',
  dropOffList: 'checkouts',
};
export type ListKind = keyof typeof LISTS;

const ADDRESSES: Record<Exclude<TaskKind, ListKind>, (id: string) => string> = {
  rental: (id) => `rentals/${id}.json`,
  pickUp: (id) => `rentals/${id}/checkin.json`,
  dropOff: (id) => `rentals/${id}/checkout.json`,
  invoice: (id) => `invoices/${id}.json`,
  car: (id) => `cars/${id}.json`,
  user: (id) => `users/${id}.json`,
};

export const isList = (kind: TaskKind): kind is ListKind => kind in LISTS;

export const recordTask = (kind: keyof typeof ADDRESSES, id: string, { stage, at }: Place): Task => ({
  address: ADDRESSES[kind](id),
  kind,
  subject: id,
  rentalId: ['rental', 'pickUp', 'dropOff'].includes(kind) ? id : null,
  stage,
  at,
});

/** Windows lie on a fixed grid of UTC midnights, so two runs never queue the same days twice. */
export const windowStart = (instant: number): number => Math.floor(instant / WINDOW_MS) * WINDOW_MS;

/** One task for each window that holds part of the time from `from` up to `until`; `at` is the window's end. */
export function listTasks(kind: ListKind, from: number, until: number, stage: number): Task[] {
  const spell = (midnight: number) => toIso(midnight).replace('.000', '');
  const tasks: Task[] = [];
  for (let start = windowStart(from); start < until; start += WINDOW_MS) {
    const at = start + WINDOW_MS;
    const query = new URLSearchParams({ start_date: spell(start), end_date: spell(at), per_page: '100' });
    tasks.push({ address: `${LISTS[kind]}.json?${query}`, kind, subject: '0', rentalId: null, stage, at });
  }
  return tasks;
}

/** A task that is already queued keeps the more urgent of its two stages. */
export async function queueTasks(tx: Write, tasks: readonly Task[]): Promise<void> {
  const stamp = { businessId: tx.business.id, updatedAt: tx.business.clock, failures: 0, notBefore: 0 };
  const lastIsMostUrgent = tasks.toSorted((a, b) => b.stage - a.stage);
  const rows = [...new Map(lastIsMostUrgent.map((task) => [task.address, { ...task, ...stamp }])).values()];
  await inBatches(rows, async (batch) => {
    await tx.unscoped
      .insertInto('getaroundTasks')
      .values(batch)
      .onConflict((taken) =>
        taken
          .columns(['businessId', 'address'])
          .doUpdateSet({ stage: sql`excluded.stage`, notBefore: 0 })
          .where(sql<boolean>`excluded.stage < "getaroundTasks".stage`),
      )
      .execute();
  });
}

export const nextTask = (scope: Scope, lastStage: number = STAGE.history): Promise<TaskRow | undefined> =>
  scope
    .from('getaroundTasks')
    .selectAll()
    .where('stage', '<=', lastStage)
    .where('notBefore', '<=', scope.now)
    .orderBy('stage')
    .orderBy('at', 'desc')
    .orderBy('address')
    .limit(1)
    .executeTakeFirst();

/** False if it was withdrawn meanwhile. */
export async function finishTask(tx: Write, { address }: Task): Promise<boolean> {
  const { numDeletedRows } = await tx
    .deleteFrom('getaroundTasks')
    .where('address', '=', address)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

const FAILED_RUNS_ALLOWED = 3;

/** One record that keeps failing must not hold up the rest for ever. Says whether it was set aside for now. */
export async function noteFailure(tx: Write, task: TaskRow): Promise<boolean> {
  const setAside = !isList(task.kind) && task.failures >= FAILED_RUNS_ALLOWED;
  await tx
    .update('getaroundTasks')
    .set({ failures: task.failures + 1, notBefore: setAside ? tx.now + HOUR_MS : 0 })
    .where('address', '=', task.address)
    .execute();
  return setAside;
}

/** With its handovers, its invoice and its driver. */
const REQUESTS_PER_RENTAL = 5;

/** Null when no request is waiting at `firstStage` or later. Progress counts rentals. */
export async function backlogOf(scope: Scope, ratePerMin: number, firstStage = 0) {
  const { requests, unread, rentals, lastStage } = await scope
    .from('getaroundTasks')
    .select([
      sql<number>`count(*)`.as('requests'),
      sql<number>`count(*) filter (where kind = 'rental')`.as('unread'),
      sql<number>`count(distinct "rentalId")`.as('rentals'),
      sql<number>`coalesce(max(stage), -1)`.as('lastStage'),
    ])
    .where('notBefore', '<=', scope.now)
    .executeTakeFirstOrThrow();
  if (lastStage < firstStage) return null;
  const expected = requests + unread * (REQUESTS_PER_RENTAL - 2) + rentals;
  return { rentals, secondsLeft: Math.ceil((expected * 60) / backgroundRate(ratePerMin)) };
}

export const progressOf = (total: number, backlog: Awaited<ReturnType<typeof backlogOf>>): SyncProgress => ({
  done: Math.max(0, total - (backlog?.rentals ?? 0)),
  total,
  secondsLeft: backlog?.secondsLeft ?? 0,
});
