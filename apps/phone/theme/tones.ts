import { palette } from './palette';

/** A meaning's colour, with the classes for its text and for its tinted fill and border. */
export const tones = {
  neutral: { color: palette.muted, text: 'text-muted', tint: 'border-muted/20 bg-muted/10' },
  primary: { color: palette.primary, text: 'text-primary', tint: 'border-primary/20 bg-primary/10' },
  success: { color: palette.success, text: 'text-success', tint: 'border-success/20 bg-success/10' },
  warning: { color: palette.warning, text: 'text-warning', tint: 'border-warning/20 bg-warning/10' },
  danger: { color: palette.dangerInk, text: 'text-dangerInk', tint: 'border-danger/20 bg-danger/10' },
  platform: { color: palette.platform, text: 'text-platform', tint: 'border-platform/20 bg-platform/10' },
} as const;

export type Tone = keyof typeof tones;
