import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthParams, SetupParams } from './pages/auth';
import type { BookingParams } from './pages/bookings';
import type { ClientParams } from './pages/clients';
import type { FinanceParams } from './pages/finance';
import type { InspectionParams } from './pages/inspections';
import type { PlatformParams } from './pages/platform';
import type { SettingsParams } from './pages/settings';
import type { SyncParams } from './pages/sync';
import type { TeamParams } from './pages/team';
import type { VehicleParams } from './pages/vehicles';

export type TabParams = Record<'Calendar' | 'Vehicles' | 'Clients' | 'Finance' | 'Settings', undefined>;

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthParams &
  SetupParams &
  BookingParams &
  ClientParams &
  FinanceParams &
  InspectionParams &
  PlatformParams &
  SettingsParams &
  SyncParams &
  TeamParams &
  VehicleParams;

export type PageProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

// Types `useNavigation()` everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
