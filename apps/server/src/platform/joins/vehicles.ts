import { saveBookings } from '../../bookings/save';
import type { Write } from '../../db/scope';
import { forbiddenByRule } from '../../errors';
import { FORMER_PLATE } from '../reconcile/vehicle-matcher';

/** Folds a vehicle that an import created into the one it really is, which takes its bookings and its names. */
export async function joinVehicle(tx: Write, flaggedId: string, keptId: string): Promise<void> {
  const [flagged, kept] = [await tx.get('vehicles', flaggedId), await tx.get('vehicles', keptId)];
  if (flaggedId === keptId) throw forbiddenByRule('cannot_join', 'Choose another vehicle.', 'otherId');
  if (!flagged.needsReview) {
    throw forbiddenByRule('cannot_join', 'Only a vehicle that waits for review can be joined to another.');
  }
  await tx.patch('vehicles', keptId, {
    externalId: kept.externalId ?? flagged.externalId,
    mileage: Math.max(kept.mileage, flagged.mileage),
  });
  const bookings = await tx.from('bookings').selectAll().where('vehicleId', '=', flaggedId).execute();
  await saveBookings(
    tx,
    bookings.map((before) => ({ before, after: { ...before, vehicleId: keptId } })),
  );
  for (const table of ['inspections', 'platformRentals'] as const) {
    await tx.update(table).set({ vehicleId: keptId }).where('vehicleId', '=', flaggedId).execute();
  }

  const formerPlate = { source: FORMER_PLATE, externalId: flagged.plateKey };
  await tx
    .deleteFrom('vehicleExternalIds')
    .where((where) => where.and(formerPlate))
    .execute();
  await tx.insert('vehicleExternalIds', [{ ...formerPlate, recordId: keptId }]);
  await tx.update('vehicleExternalIds').set({ recordId: keptId }).where('recordId', '=', flaggedId).execute();
  await tx.remove('vehicles', [flaggedId]);
}
