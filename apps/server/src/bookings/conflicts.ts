import { findOverlaps, mostAtOnce, overlapMessage, overlaps, type Period } from '@fleet/domain';
import { inBatches, letOthersRun } from '../db/batches';
import type { Write } from '../db/scope';
import { forbiddenByRule, Refusal } from '../errors';
import { bookingsHolding, periodOfRow, readBookings } from './queries';
import type { BookingValues } from './tables';

/** Conflicts grow with the square of this number, and only a wrong file comes near it. */
export const MOST_BOOKINGS_AT_ONCE = 200;

export const span = (a: Period, b: Period): Period => ({
  start: Math.min(a.start, b.start),
  end: Math.max(a.end, b.end),
});

async function refreshVehicle(tx: Write, vehicleId: string, changed: Period): Promise<void> {
  const inPeriod = await bookingsHolding(tx, vehicleId, changed);
  // One that sticks out of the period may also overlap others outside it.
  const whole = inPeriod.map(periodOfRow).reduce(span, changed);
  const sticksOut = whole.start < changed.start || whole.end > changed.end;
  const around = sticksOut ? await bookingsHolding(tx, vehicleId, whole) : inPeriod;
  const periods = around.map((row) => ({ id: row.id, ...periodOfRow(row) }));

  if (mostAtOnce(periods) > MOST_BOOKINGS_AT_ONCE) {
    const { plate } = await tx.get('vehicles', vehicleId);
    const message = `Over ${MOST_BOOKINGS_AT_ONCE} rentals would hold ${plate} at the same time. Check their plates and dates.`;
    throw forbiddenByRule('too_many_overlaps', message);
  }
  const found = findOverlaps(periods);
  await inBatches(inPeriod, async (batch) => {
    for (const row of batch) {
      const conflictsWith = found.get(row.id)?.join(' ') ?? null;
      if (conflictsWith !== row.conflictsWith) await tx.patch('bookings', row.id, { conflictsWith });
    }
  });
}

/** Works out the conflicts again wherever these bookings are or were. */
export async function refreshConflicts(tx: Write, places: readonly BookingValues[]): Promise<void> {
  const changedByVehicle = new Map<string, Period>();
  for (const place of places) {
    const period = periodOfRow(place);
    changedByVehicle.set(place.vehicleId, span(period, changedByVehicle.get(place.vehicleId) ?? period));
  }
  for (const [vehicleId, changed] of changedByVehicle) {
    await refreshVehicle(tx, vehicleId, changed);
    if (changedByVehicle.size > 2) await letOthersRun();
  }
}

/** A booking that is already in conflict may be edited, so long as it overlaps no booking that it did not before. */
export async function refuseNewOverlap(
  tx: Write,
  after: BookingValues,
  before: BookingValues | null,
): Promise<void> {
  if (after.status === 'cancelled') return;
  const held =
    before && before.status !== 'cancelled' && before.vehicleId === after.vehicleId
      ? periodOfRow(before)
      : null;
  const inTheWay = (await bookingsHolding(tx, after.vehicleId, periodOfRow(after))).filter(
    (other) => other.id !== after.id && !(held && overlaps(held, periodOfRow(other))),
  );
  const conflicts = await readBookings(
    tx,
    inTheWay.slice(0, MOST_BOOKINGS_AT_ONCE).map(({ id }) => id),
  );
  const [first] = conflicts;
  if (!first) return;

  const { plate } = await tx.get('vehicles', after.vehicleId);
  throw new Refusal(409, 'booking_conflict', overlapMessage(first, tx.business.timeZone, plate), {
    conflicts,
  });
}
