import { randomUUID } from 'node:crypto';
import { VEHICLE_DEFAULTS, type NewVehicle, type VehicleFields, type VehiclePatch } from '@fleet/domain';
import { refreshClientTotals } from '../clients/totals-queries';
import { retypeExternalId } from '../db/external-ids';
import type { Write } from '../db/scope';
import { forbiddenByRule } from '../errors';
import { presentVehicle, vehicleRow } from './rows';
import type { VehicleRow } from './tables';

async function checkedRow(tx: Write, id: string, fields: VehicleFields, before?: VehicleRow) {
  if (fields.status === 'rented' && !before?.isOut) {
    throw forbiddenByRule(
      'status_follows_bookings',
      'A vehicle becomes rented when one of its bookings starts.',
      'status',
    );
  }
  const row = vehicleRow(id, fields, before);
  const twin = await tx
    .from('vehicles')
    .selectAll()
    .where('plateKey', '=', row.plateKey)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (twin) {
    const where = twin.archived ? 'among your archived vehicles' : 'in your fleet';
    throw forbiddenByRule(
      'plate_taken',
      `${twin.plate} (${twin.make} ${twin.model}) is already ${where}.`,
      'plate',
    );
  }
  return row;
}

export async function addVehicle(tx: Write, { id = randomUUID(), ...given }: NewVehicle): Promise<string> {
  const row = await checkedRow(tx, id, { ...VEHICLE_DEFAULTS, ...given });
  await tx.insert('vehicles', [row]);
  await retypeExternalId(tx, 'vehicleExternalIds', id, { before: null, after: row.externalId });
  return id;
}

export async function editVehicle(tx: Write, id: string, patch: VehiclePatch): Promise<void> {
  const before = await tx.get('vehicles', id);
  const row = await checkedRow(tx, id, { ...presentVehicle(before), ...patch }, before);
  await tx.patch('vehicles', id, row);
  await retypeExternalId(tx, 'vehicleExternalIds', id, { before: before.externalId, after: row.externalId });

  if (row.plateKey === before.plateKey) return;
  // Clients are found by the plates they rented.
  const renters = await tx
    .from('bookings')
    .select('clientId')
    .distinct()
    .where('vehicleId', '=', id)
    .execute();
  await refreshClientTotals(
    tx,
    renters.map(({ clientId }) => clientId),
  );
}

export async function deleteVehicle(tx: Write, id: string): Promise<void> {
  await tx.get('vehicles', id);
  for (const table of ['bookings', 'inspections'] as const) {
    if (await tx.from(table).select('id').where('vehicleId', '=', id).limit(1).executeTakeFirst()) {
      throw forbiddenByRule('has_bookings', `This vehicle has ${table}, so it can only be archived.`);
    }
  }
  await tx.remove('vehicles', [id]);
}
