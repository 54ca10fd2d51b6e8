import { randomUUID } from 'node:crypto';
import {
  bookingProblems,
  statusAfterInspection,
  type InspectionKind,
  type InspectionPatch,
  type NewInspection,
} from '@fleet/domain';
import { periodOfRow } from '../bookings/queries';
import { saveBookings } from '../bookings/save';
import type { BookingValues } from '../bookings/tables';
import type { Write } from '../db/scope';
import { forbiddenByRule, invalid } from '../errors';
import type { StoredDamage } from './tables';

function withReading(booking: BookingValues, kind: InspectionKind, mileage: number): BookingValues {
  const read = { ...booking, [kind === 'checkout' ? 'startMileage' : 'endMileage']: mileage };
  const { endMileage: problem } = bookingProblems({ ...read, ...periodOfRow(read) });
  if (!problem) return read;
  throw invalid({
    mileage:
      kind === 'return' ? problem : `The start mileage cannot be above the end mileage, ${read.endMileage}.`,
  });
}

function notYetThatFar({ status }: BookingValues) {
  const firstStep = { pending: 'Confirm it first.', cancelled: 'Reinstate it first.' }[status as string];
  return forbiddenByRule(
    'status_order',
    `This booking is ${status}. ${firstStep ?? 'Start it before returning it.'}`,
  );
}

export async function addInspection(tx: Write, given: NewInspection): Promise<string> {
  const { id = randomUUID(), bookingId, kind, mileage, fuelPct } = given;
  const before = await tx.get('bookings', bookingId);
  const status = statusAfterInspection(before.status, kind);
  if (!status) throw notYetThatFar(before);
  if (
    await tx
      .from('inspections')
      .select('id')
      .where('bookingId', '=', bookingId)
      .where('kind', '=', kind)
      .executeTakeFirst()
  ) {
    throw forbiddenByRule('already_inspected', `This booking already has its ${kind} inspection.`);
  }

  const at = given.at ? Date.parse(given.at) : tx.now;
  const damages = given.damages.map(({ photoCount = 1, ...damage }): StoredDamage => ({
    ...damage,
    photoCount,
    photos: [],
  }));
  const endsEarly = kind === 'return' && given.endBookingNow && at > before.startAt && at < before.endAt;
  const after = {
    ...withReading(before, kind, mileage),
    status,
    endAt: endsEarly ? at : before.endAt,
    damageCount: before.damageCount + damages.length,
  };
  const findings = {
    mileage,
    fuelPct,
    checklist: JSON.stringify(given.checklist),
    damages: JSON.stringify(damages),
  };
  await tx.insert('inspections', [
    { id, bookingId, vehicleId: before.vehicleId, kind, at, byUid: tx.actor?.uid ?? '', ...findings },
  ]);
  await saveBookings(tx, [{ before, after }]);
  return id;
}

export async function correctInspection(
  tx: Write,
  id: string,
  { checklist, ...readings }: InspectionPatch,
): Promise<string> {
  const inspection = await tx.get('inspections', id);
  await tx.patch('inspections', id, { ...readings, checklist: checklist && JSON.stringify(checklist) });
  if (readings.mileage === undefined || readings.mileage === inspection.mileage) return id;

  // A mistyped reading must not stay on the vehicle as its highest.
  const { highest } = await tx
    .from('inspections')
    .select(({ fn }) => fn.max('mileage').as('highest'))
    .where('vehicleId', '=', inspection.vehicleId)
    .executeTakeFirstOrThrow();
  await tx
    .update('vehicles')
    .set({ mileage: highest })
    .where('id', '=', inspection.vehicleId)
    .where('mileage', '=', inspection.mileage)
    .execute();
  const before = await tx.get('bookings', inspection.bookingId);
  await saveBookings(tx, [{ before, after: withReading(before, inspection.kind, readings.mileage) }]);
  return id;
}
