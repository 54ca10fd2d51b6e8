import { VehicleFormScreen } from '@/screens/pages/vehicles/VehicleFormScreen';
import { VehicleScreen } from '@/screens/pages/vehicles/VehicleScreen';
import { VehiclesScreen } from '@/screens/tabs/VehiclesScreen';
import type { Pages, Tab } from '../subject';

export type VehicleParams = {
  Vehicle: { id: string };
  VehicleForm: { id?: string; unsavedId?: string } | undefined;
};

export const vehiclePages: Pages<VehicleParams> = {
  Vehicle: { path: 'vehicles/:id', screen: () => VehicleScreen },
  VehicleForm: { path: 'vehicle-form', screen: () => VehicleFormScreen },
};

export const vehiclesTab: Tab = {
  path: 'vehicles',
  screen: () => VehiclesScreen,
  icon: 'car-sport-outline',
  activeIcon: 'car-sport',
};
