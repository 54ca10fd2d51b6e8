import { ConflictScreen } from '@/screens/pages/platform/ConflictScreen';
import { InboxScreen } from '@/screens/pages/platform/InboxScreen';
import { LikelyTwinsScreen } from '@/screens/pages/platform/LikelyTwinsScreen';
import { PlatformHistoryScreen } from '@/screens/pages/platform/PlatformHistoryScreen';
import { PlatformScreen } from '@/screens/pages/platform/PlatformScreen';
import { PlatformTokenScreen } from '@/screens/pages/platform/PlatformTokenScreen';
import { PlatformWebhookScreen } from '@/screens/pages/platform/PlatformWebhookScreen';
import { RentalImportScreen } from '@/screens/pages/platform/RentalImportScreen';
import { SyncRunScreen } from '@/screens/pages/platform/SyncRunScreen';
import { SyncRunsScreen } from '@/screens/pages/platform/SyncRunsScreen';
import { VehicleJoinScreen } from '@/screens/pages/platform/VehicleJoinScreen';
import type { Pages } from '../subject';

export type PlatformParams = {
  Platform: undefined;
  PlatformToken: undefined;
  PlatformHistory: undefined;
  PlatformWebhook: undefined;
  SyncRuns: undefined;
  SyncRun: { id: string };
  RentalImport: undefined;
  Inbox: undefined;
  LikelyTwins: undefined;
  VehicleJoin: { id: string };
  Conflict: { bookingId: string };
};

export const platformPages: Pages<PlatformParams> = {
  Platform: { path: 'platform', ownerOnly: true, screen: () => PlatformScreen },
  PlatformToken: { path: 'platform/token', ownerOnly: true, screen: () => PlatformTokenScreen },
  PlatformHistory: { path: 'platform/history', ownerOnly: true, screen: () => PlatformHistoryScreen },
  PlatformWebhook: { path: 'platform/webhook', ownerOnly: true, screen: () => PlatformWebhookScreen },
  SyncRuns: { path: 'platform/log', ownerOnly: true, screen: () => SyncRunsScreen },
  SyncRun: { path: 'platform/log/:id', ownerOnly: true, screen: () => SyncRunScreen },
  RentalImport: { path: 'platform/file', ownerOnly: true, screen: () => RentalImportScreen },
  Inbox: { path: 'inbox', screen: () => InboxScreen },
  LikelyTwins: { path: 'inbox/twins', screen: () => LikelyTwinsScreen },
  VehicleJoin: { path: 'vehicles/:id/join', screen: () => VehicleJoinScreen },
  Conflict: { path: 'bookings/:bookingId/conflict', screen: () => ConflictScreen },
};
