import type { ComponentType } from 'react';
import type { Pages } from '../subject';

export type PlatformParams = {
  Platform: undefined;
  Conflict: { bookingId: string };
  Inbox: undefined;
};

export const platformPages: Pages<PlatformParams> = {
  Platform: { path: 'platform', ownerOnly: true },
  Conflict: { path: 'bookings/:bookingId/conflict' },
  Inbox: { path: 'inbox' },
};

/** Shown in the header of every tab. */
export const HeaderBell: ComponentType | null = null;
