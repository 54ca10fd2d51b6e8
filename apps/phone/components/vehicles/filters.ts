import {
  hasEveryWord,
  searchWords,
  VEHICLE_STATUSES,
  vehicleSearchText,
  type Vehicle,
  type VehicleStatus,
} from '@fleet/domain';
import { VEHICLE_STATUS_LOOK } from './wording';

export type VehicleFilter = 'all' | VehicleStatus | 'needsReview' | 'archived';

export const VEHICLE_FILTERS: { value: VehicleFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...VEHICLE_STATUSES.map((value) => ({ value, label: VEHICLE_STATUS_LOOK[value].label })),
  { value: 'needsReview', label: 'Needs review' },
  { value: 'archived', label: 'Archived' },
];

function passes(vehicle: Vehicle, filter: VehicleFilter): boolean {
  if (vehicle.archived) return filter === 'archived';
  return filter === 'all' || filter === vehicle.status || (filter === 'needsReview' && vehicle.needsReview);
}

export function filterVehicles(vehicles: readonly Vehicle[], filter: VehicleFilter, query = ''): Vehicle[] {
  const words = searchWords(query);
  return vehicles.filter(
    (vehicle) =>
      passes(vehicle, filter) && (words.length === 0 || hasEveryWord(vehicleSearchText(vehicle), words)),
  );
}
