import { BusinessProfileScreen } from '@/screens/pages/business/BusinessProfileScreen';
import { SettingsScreen } from '@/screens/tabs/SettingsScreen';
import type { Pages, Tab } from '../subject';

export type SettingsParams = {
  BusinessProfile: { unsavedId?: string } | undefined;
};

export const settingsPages: Pages<SettingsParams> = {
  BusinessProfile: { path: 'business', screen: () => BusinessProfileScreen },
};

export const settingsTab: Tab = {
  path: 'settings',
  screen: () => SettingsScreen,
  icon: 'settings-outline',
  activeIcon: 'settings',
};
