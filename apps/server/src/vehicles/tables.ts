import type { VehicleStatus } from '@fleet/domain';
import type { ExternalIdRow, Flag, Scoped } from '../db/columns';

export interface VehicleRow extends Scoped {
  id: string;
  plate: string;
  plateKey: string;
  make: string;
  model: string;
  year: number | null;
  category: string;
  mileage: number;
  /** What a person set. It shows as `rented` while `isOut`. */
  status: Exclude<VehicleStatus, 'rented'>;
  isOut: Flag;
  nextServiceDate: string | null;
  insuranceExpiry: string | null;
  dailyRateCents: number;
  externalId: string | null;
  needsReview: Flag;
  archived: Flag;
  searchText: string;
}

export interface VehicleTables {
  vehicles: VehicleRow;
  vehicleExternalIds: ExternalIdRow;
}
