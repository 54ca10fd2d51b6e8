import type { Pages, Tab } from '../subject';

export type VehicleParams = {
  Vehicle: { id: string };
  VehicleForm: { id?: string; unsavedId?: string } | undefined;
};

export const vehiclePages: Pages<VehicleParams> = {
  Vehicle: { path: 'vehicles/:id' },
  VehicleForm: { path: 'vehicle-form' },
};

export const vehiclesTab: Tab = {
  path: 'vehicles',
  icon: 'car-sport-outline',
  activeIcon: 'car-sport',
};
