import type { Vehicle } from '@fleet/domain';
import { Badge } from '../kit/Badge';
import { VEHICLE_STATUS_LOOK } from './wording';

export function VehicleStatusBadge({ vehicle }: { vehicle: Vehicle }) {
  return vehicle.archived ? (
    <Badge label="Archived" icon="archive" />
  ) : (
    <Badge {...VEHICLE_STATUS_LOOK[vehicle.status]} />
  );
}
