import type { Vehicle, VehicleStatus } from '@fleet/domain';
import type { Tone } from '@/theme/tones';
import type { IconName } from '../kit/Icon';

export const VEHICLE_STATUS_LOOK: Record<VehicleStatus, { label: string; tone: Tone; icon: IconName }> = {
  available: { label: 'Available', tone: 'success', icon: 'checkmark-circle' },
  rented: { label: 'Rented', tone: 'primary', icon: 'key' },
  maintenance: { label: 'Maintenance', tone: 'warning', icon: 'construct' },
  inactive: { label: 'Inactive', tone: 'neutral', icon: 'pause-circle' },
};

export const vehicleName = ({ make, model }: Pick<Vehicle, 'make' | 'model'>) => `${make} ${model}`;

const wholeNumbers = new Intl.NumberFormat('en');
export const formatMileage = (mileage: number) => `${wholeNumbers.format(mileage)} km`;
