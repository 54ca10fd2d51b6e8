import type { ComponentType } from 'react';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { NotSavedScreen } from '@/screens/pages/sync/NotSavedScreen';
import type { Pages } from '../subject';

export type SyncParams = {
  NotSaved: undefined;
};

export const syncPages: Pages<SyncParams> = {
  NotSaved: { path: 'not-saved', screen: () => NotSavedScreen },
};

/** Shown under the header of whichever screen is in front. */
export const Banner: ComponentType | null = SyncBanner;
