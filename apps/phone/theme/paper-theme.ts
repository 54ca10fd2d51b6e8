import type { MD3Theme } from 'react-native-paper';
// From Paper's index, this one name would bring every component into the bundle.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes';
import { palette } from './palette';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.raised,
    onPrimaryContainer: palette.ink,
    secondaryContainer: palette.raised,
    onSecondaryContainer: palette.ink,
    background: palette.page,
    onBackground: palette.ink,
    surface: palette.card,
    onSurface: palette.ink,
    surfaceVariant: palette.raised,
    onSurfaceVariant: palette.muted,
    onSurfaceDisabled: palette.muted,
    outline: palette.line,
    outlineVariant: palette.line,
    error: palette.dangerInk,
    backdrop: palette.scrim,
    inverseSurface: palette.line,
    inverseOnSurface: palette.ink,
    inversePrimary: palette.ink,
    elevation: {
      level0: 'transparent',
      level1: palette.sheet,
      level2: palette.raised,
      level3: palette.sheet,
      level4: palette.raised,
      level5: palette.raised,
    },
  },
};
