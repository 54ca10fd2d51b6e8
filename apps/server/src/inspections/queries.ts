import { toIso, type Damage, type Inspection, type Page, type PageQuery } from '@fleet/domain';
import { readPage } from '../db/paging';
import type { Scope } from '../db/scope';
import type { InspectionRow, StoredDamage } from './tables';

export const damagesOf = (row: InspectionRow): StoredDamage[] => JSON.parse(row.damages) as StoredDamage[];

export const photoPath = (inspectionId: string, photo: string): string =>
  `/inspections/${inspectionId}/photos/${photo}`;

export function presentInspection(row: InspectionRow): Inspection {
  const presentDamage = ({ zone, description, photoCount, photos }: StoredDamage): Damage => ({
    zone,
    description,
    photoPaths: photos.map((photo) => photoPath(row.id, photo)),
    uploadState: photos.length >= photoCount ? 'done' : 'pending',
  });
  return {
    ...row,
    checklist: JSON.parse(row.checklist) as Inspection['checklist'],
    damages: damagesOf(row).map(presentDamage),
    at: toIso(row.at),
    updatedAt: toIso(row.updatedAt),
  };
}

export const readInspection = async (scope: Scope, id: string): Promise<Inspection> =>
  presentInspection(await scope.get('inspections', id));

export async function listInspections(
  scope: Scope,
  { bookingId, vehicleId, ...page }: PageQuery & { bookingId?: string; vehicleId?: string },
): Promise<Page<Inspection>> {
  if (bookingId) await scope.get('bookings', bookingId);
  if (vehicleId) await scope.get('vehicles', vehicleId);
  return readPage(scope, page, {
    rows: scope
      .from('inspections')
      .selectAll()
      .where((where) => where.and({ bookingId, vehicleId })),
    order: { by: ['at', 'id'], descending: true },
    present: presentInspection,
  });
}
