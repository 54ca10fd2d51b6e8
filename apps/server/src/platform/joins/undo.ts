import { saveBookings } from '../../bookings/save';
import type { BookingValues } from '../../bookings/tables';
import { resolveClient } from '../../clients/queries';
import type { Write } from '../../db/scope';
import { forbiddenByRule } from '../../errors';
import { DISPUTES, drives, linkRowsOf, toLink } from '../links';
import { agreeOn, columnsOf, valuesOf } from '../reconcile/three-way';
import { attach, attachedTo } from './join';
import { decideOverlap, joinsInto, pairKey } from './queries';
import { snapshotOf, valuesOfRow, type JoinSnapshot } from './snapshot';

/** Takes back what the join and the platform brought, and keeps what a person has changed since. */
async function keptWithoutJoin(
  tx: Write,
  now: BookingValues,
  snapshot: JoinSnapshot,
): Promise<BookingValues> {
  const { kept, joined, inspectionIds, invoiceIds } = snapshot;
  const link = (await linkRowsOf(tx, [now.id])).map(toLink).find((one) => drives(one, now));
  const platforms = link ? valuesOf({ ...link, clientId: joined.clientId }) : joined;
  const inspections = await attachedTo(tx, 'inspections', now.id);
  const invoiceId = now.invoiceId !== null && !invoiceIds.includes(now.invoiceId) ? now.invoiceId : null;

  const restored = { ...now, invoiceId, platform: kept.platform, externalId: kept.externalId };
  restored.damageCount = Math.max(0, now.damageCount - snapshot.removed.damageCount);
  const inspected = inspections.length > inspectionIds.length + snapshot.keptInspections;
  const locked = [...(invoiceId ? ['price', 'client'] : []), ...(inspected ? ['status'] : [])];
  for (const field of DISPUTES) {
    const untouched = agreeOn(field, now, joined) || agreeOn(field, now, platforms);
    if (untouched && !locked.includes(field)) Object.assign(restored, columnsOf(field, kept));
  }
  for (const column of ['depositCents', 'notes', 'startMileage', 'endMileage', 'vatBp'] as const) {
    const untouched = now[column] === joined[column] && !(column === 'vatBp' && invoiceId);
    if (untouched) Object.assign(restored, { [column]: kept[column] });
  }
  return restored;
}

/** Its client or vehicle may have been merged or deleted since. */
async function withLivingParties(
  tx: Write,
  booking: BookingValues,
  fallback: BookingValues,
): Promise<BookingValues> {
  const hasClient = await tx.find('clients', booking.clientId);
  return {
    ...booking,
    clientId: hasClient ? (await resolveClient(tx, booking.clientId)).id : fallback.clientId,
    vehicleId: (await tx.find('vehicles', booking.vehicleId))?.id ?? fallback.vehicleId,
  };
}

export async function undoJoin(tx: Write, joinId: string): Promise<string[]> {
  const join = await tx.get('bookingJoins', joinId);
  const [newest] = await joinsInto(tx, join.bookingId);
  if (newest?.id !== joinId) throw forbiddenByRule('not_newest', 'Undo this booking’s later join first.');
  const snapshot = snapshotOf(join);
  const row = await tx.get('bookings', join.bookingId);
  const now = valuesOfRow(row);

  const kept = await withLivingParties(tx, await keptWithoutJoin(tx, now, snapshot), now);
  const removed = await withLivingParties(tx, snapshot.removed, now);
  if (removed.invoiceId !== now.invoiceId) removed.invoiceId = null;
  // It gets its invoice only once the invoice has moved back, so that its client's totals follow.
  await saveBookings(tx, [{ before: null, after: { ...removed, invoiceId: null } }]);
  await attach(tx, removed.id, snapshot);
  await saveBookings(tx, [
    { before: await tx.get('bookings', removed.id), after: removed },
    { before: row, after: kept },
  ]);

  // Its link is back to how it was, so the next sync brings it whatever has changed since.
  await tx.update('getaroundRentals').set({ pending: 1 }).where('id', '=', removed.externalId).execute();
  await tx.deleteFrom('bookingJoins').where('id', '=', joinId).execute();
  await decideOverlap(tx, pairKey(kept.id, removed.id), 'not_twins');
  return [kept.id, removed.id];
}
