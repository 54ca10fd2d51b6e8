import { DarkTheme, type Theme } from '@react-navigation/native';
import { palette } from './palette';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: palette.primary,
    background: palette.page,
    card: palette.sheet,
    text: palette.ink,
    border: palette.raised,
    notification: palette.danger,
  },
};
