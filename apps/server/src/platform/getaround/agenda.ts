// What a run sets out to read.
import { DAY_MS, GETAROUND, isUnfinished, startOfDay } from '@fleet/domain';
import type { Scope, Write } from '../../db/scope';
import { saveConnection, type Connection } from '../connection-queries';
import { linksByExternalId } from '../links';
import { holdersOf } from '../reconcile/queries';
import { hear } from './heard';
import { listTasks, queueTasks, recordTask, STAGE, windowStart } from './tasks';

const AHEAD_MS = 366 * DAY_MS;
/** Lists are read again from this long before the last time, in case a record appeared late. */
const LOOK_BACK_MS = { rentals: 56 * DAY_MS, invoices: 28 * DAY_MS, handovers: 7 * DAY_MS };
/** A rental still to come may have been booked this long ago, whatever history is wanted. */
export const SEARCH_BACK_MS = 180 * DAY_MS;
/** A rental that ended before this is history. */
export const RECENT_MS = 7 * DAY_MS;

export const historyStart = ({ business }: Scope, { historyFrom }: Connection): number =>
  startOfDay(historyFrom, business.timeZone);

/** Says whether there were any. Only a cancellation is believed; any other event just names what to read. */
export async function queueEvents(tx: Write): Promise<boolean> {
  const events = await tx.deleteFrom('platformEvents').returning(['type', 'subject']).execute();
  const place = { stage: STAGE.event, at: tx.now };
  for (const { type, subject } of events) {
    if (type === 'user.updated') {
      const isClient = (await holdersOf(tx, GETAROUND, [subject])).has(subject);
      if (isClient) await queueTasks(tx, [recordTask('user', subject, place)]);
    } else {
      await hear(tx, subject, () => (type === 'rental.canceled' ? { cancelled: true } : {}));
      await queueTasks(tx, [recordTask('rental', subject, place)]);
    }
  }
  return events.length > 0;
}

async function unfinishedRentals(scope: Scope): Promise<string[]> {
  const watched = await scope
    .from('getaroundRentals')
    .select(['id', 'endAt', 'pending'])
    .where('standing', '=', 'watched')
    .where('endAt', 'is not', null)
    // History that is still being read has its own place in the queue.
    .where((row) => row.or([row('pending', '=', 0), row('endAt', '>', scope.now - RECENT_MS)]))
    .execute();
  const ended = watched.filter(({ endAt }) => (endAt ?? 0) < scope.now).map(({ id }) => id);
  const links = await linksByExternalId(scope, GETAROUND, ended);
  const bookings = await scope.findAll(
    'bookings',
    links.map((link) => link.bookingId),
  );
  const open = new Set(bookings.filter(({ status }) => isUnfinished(status)).map(({ id }) => id));
  const closedHere = new Set(
    links.filter((link) => !open.has(link.bookingId)).map((link) => link.externalId),
  );
  return watched.map(({ id }) => id).filter((id) => !closedHere.has(id));
}

/** Queues the lists around today, every unfinished rental, and any history that has not been listed yet. */
export async function queueSearch(tx: Write, connection: Connection): Promise<void> {
  const { now } = tx;
  const since = Math.min(now, connection.listedAt ?? connection.connectedAt);
  const freshFrom = windowStart(since - LOOK_BACK_MS.rentals);
  const invoicesFrom = windowStart(since - LOOK_BACK_MS.invoices);
  const wantedFrom = historyStart(tx, connection);
  const listedFrom = connection.rentalsListedFrom ?? freshFrom;
  const listFrom = Math.min(listedFrom, windowStart(Math.min(wantedFrom, now - SEARCH_BACK_MS)));
  const handoverLists = connection.listedAt === null ? [] : (['pickUpList', 'dropOffList'] as const);
  const nowWanted = await tx
    .update('getaroundRentals')
    .set({ standing: 'watched', pending: 1 })
    .where('standing', '=', 'beforeHistory')
    .where('endAt', '>=', wantedFrom)
    .returning(['id', 'endAt'])
    .execute();

  // Records that were set aside get another try.
  await tx.update('getaroundTasks').set({ notBefore: 0 }).where('notBefore', '>', 0).execute();
  await queueTasks(tx, [
    ...listTasks('rentalList', freshFrom, now + AHEAD_MS, STAGE.freshList),
    ...listTasks('invoiceList', invoicesFrom, now + DAY_MS, STAGE.freshList),
    ...handoverLists.flatMap((kind) =>
      listTasks(kind, since - LOOK_BACK_MS.handovers, now + DAY_MS, STAGE.freshList),
    ),
    ...(await unfinishedRentals(tx)).map((id) => recordTask('rental', id, { stage: STAGE.fresh, at: now })),
    ...listTasks('rentalList', listFrom, listedFrom, STAGE.historyList),
    ...nowWanted.map(({ id, endAt }) => recordTask('rental', id, { stage: STAGE.history, at: endAt ?? 0 })),
  ]);
  await saveConnection(tx, {
    listedAt: now,
    lastSearchAt: now,
    rentalsListedFrom: listFrom,
    invoicesListedFrom: connection.invoicesListedFrom ?? invoicesFrom,
  });
}

/** Invoices are listed only as far back as a rental was booked, so a young account costs few requests. */
export async function queueInvoicesSince(tx: Write, connection: Connection, bookedAt: number): Promise<void> {
  const listedFrom = connection.invoicesListedFrom;
  const from = windowStart(Math.max(bookedAt, historyStart(tx, connection) - SEARCH_BACK_MS));
  if (listedFrom !== null && from >= listedFrom) return;
  await queueTasks(tx, listTasks('invoiceList', from, listedFrom ?? tx.now + DAY_MS, STAGE.history));
  await saveConnection(tx, { invoicesListedFrom: from });
}
