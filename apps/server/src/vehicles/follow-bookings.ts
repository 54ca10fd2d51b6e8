import { isEarning } from '@fleet/domain';
import type { BookingValues } from '../bookings/tables';
import { toFlag } from '../db/columns';
import type { Write } from '../db/scope';

interface Change {
  before: BookingValues | null;
  after: BookingValues | null;
}

/** A vehicle is rented while any booking of it is active, and its mileage is the highest reading. */
export async function followBookings(tx: Write, changes: readonly Change[]): Promise<void> {
  const highestReading = new Map<string, number>();
  const note = (vehicleId: string, ...readings: (number | null)[]) =>
    highestReading.set(
      vehicleId,
      Math.max(highestReading.get(vehicleId) ?? 0, ...readings.map((reading) => reading ?? 0)),
    );

  for (const { before, after } of changes) {
    if (before?.status === 'active') note(before.vehicleId);
    if (!after || !isEarning(after.status)) continue;
    // Readings that were taken on another vehicle do not move with the booking.
    const taken = before && isEarning(before.status) ? [before.startMileage, before.endMileage] : [];
    note(
      after.vehicleId,
      ...[after.startMileage, after.endMileage].filter((reading) => !taken.includes(reading)),
    );
  }
  if (highestReading.size === 0) return;

  const active = await tx.from('bookings').select('vehicleId').where('status', '=', 'active').execute();
  const out = new Set(active.map(({ vehicleId }) => vehicleId));
  for (const vehicle of await tx.findAll('vehicles', [...highestReading.keys()])) {
    const isOut = toFlag(out.has(vehicle.id));
    const mileage = Math.max(vehicle.mileage, highestReading.get(vehicle.id) ?? 0);
    if (isOut === vehicle.isOut && mileage === vehicle.mileage) continue;
    // One that leaves is evidently in service, and so comes back available.
    await tx.patch('vehicles', vehicle.id, {
      isOut,
      mileage,
      status: isOut > vehicle.isOut ? 'available' : vehicle.status,
    });
  }
}
