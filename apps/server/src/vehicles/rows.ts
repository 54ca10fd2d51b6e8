import {
  compactKey,
  fromCents,
  toCents,
  toIso,
  vehicleSearchText,
  type Vehicle,
  type VehicleFields,
} from '@fleet/domain';
import { toFlag, type Unscoped } from '../db/columns';
import type { VehicleRow } from './tables';

export function presentVehicle(row: VehicleRow): Vehicle {
  const { plateKey, searchText, isOut, dailyRateCents, ...same } = row;
  return {
    ...same,
    status: isOut ? 'rented' : row.status,
    dailyRate: fromCents(dailyRateCents),
    needsReview: row.needsReview === 1,
    archived: row.archived === 1,
    updatedAt: toIso(row.updatedAt),
  };
}

/** The row for a vehicle's fields, with its keys worked out. `before` is its present row, if it has one. */
export function vehicleRow(id: string, fields: VehicleFields, before?: VehicleRow): Unscoped<VehicleRow> {
  const { dailyRate, status, ...same } = fields;
  return {
    ...same,
    id,
    plateKey: compactKey(fields.plate),
    searchText: vehicleSearchText(fields),
    status: status === 'rented' ? (before?.status ?? 'available') : status,
    isOut: before?.isOut ?? 0,
    dailyRateCents: toCents(dailyRate),
    needsReview: toFlag(fields.needsReview),
    archived: toFlag(fields.archived),
  };
}
