import type { InspectionKind } from '@fleet/domain';
import type { Scoped } from '../db/columns';

export interface StoredDamage {
  zone: string;
  description: string;
  /** How many photos the device said would follow. */
  photoCount: number;
  /** Each is the hash of the upload, so a repeat stores no second copy. */
  photos: string[];
}

export interface InspectionRow extends Scoped {
  id: string;
  bookingId: string;
  vehicleId: string;
  kind: InspectionKind;
  mileage: number;
  fuelPct: number;
  /** JSON. */
  checklist: string;
  /** JSON of `StoredDamage[]`. */
  damages: string;
  byUid: string;
  at: number;
}

export interface InspectionTables {
  inspections: InspectionRow;
}
