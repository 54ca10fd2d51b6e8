import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { isMember, pagesFor, tabs, type Access } from './registry';
import type { RootParams } from './routes';

const pathsOf = (entries: { name: string; path: string }[]) =>
  Object.fromEntries(entries.map(({ name, path }) => [name, path]));

const FIRST_SCREEN = {
  signedOut: 'SignIn',
  noBusiness: 'BusinessSetup',
  staff: 'Tabs',
  owner: 'Tabs',
} as const;

/** Addresses under `/app/` in a browser, and the app's own scheme on a phone. */
export const linksFor = (access: Access): LinkingOptions<RootParams> => ({
  prefixes: Platform.OS === 'web' ? [] : [createURL('/')],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // Goes under a linked page, so that Back has somewhere to go.
    initialRouteName: FIRST_SCREEN[access],
    screens: { ...(isMember(access) && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(pagesFor[access]) },
  },
});
