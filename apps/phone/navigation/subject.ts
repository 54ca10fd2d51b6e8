import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/kit/Icon';
import type { RootParams } from './routes';

export interface PageEntry {
  /** The link, without `/app/`. Params that it does not name go in the query, and all arrive as text. */
  path: string;
  ownerOnly?: boolean;
  /** A function, so that a screen's code does not run until it is opened. */
  screen?: unknown;
}

/** The pages of one subject. A page is in the app once it has a `screen`. */
export type Pages<Params extends ParamListBase> = {
  [Name in keyof Params]: PageEntry & {
    screen?: () => ComponentType<{
      route: RouteProp<Params, Name>;
      navigation: NativeStackNavigationProp<RootParams, Name & keyof RootParams>;
    }>;
  };
};

export interface Tab {
  path: string;
  icon: IconName;
  activeIcon: IconName;
  /** Whether its header spans a wide screen. */
  wide?: boolean;
  screen?: () => ComponentType;
}
