import type { Pages, Tab } from '../subject';

export type SettingsParams = {
  BusinessProfile: { unsavedId?: string } | undefined;
};

export const settingsPages: Pages<SettingsParams> = {
  BusinessProfile: { path: 'business' },
};

export const settingsTab: Tab = {
  path: 'settings',
  icon: 'settings-outline',
  activeIcon: 'settings',
};
