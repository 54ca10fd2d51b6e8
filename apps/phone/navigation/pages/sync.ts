import type { ComponentType } from 'react';
import type { Pages } from '../subject';

export type SyncParams = {
  NotSaved: undefined;
};

export const syncPages: Pages<SyncParams> = {
  NotSaved: { path: 'not-saved' },
};

/** Shown under the header of whichever screen is in front. */
export const Banner: ComponentType | null = null;
