/** Every colour of the app. Each key is also a Tailwind colour: `bg-card`, `text-muted`, `border-line`. */
export const palette = {
  page: '#0B1120',
  card: '#111827',
  sheet: '#0F172A',
  raised: '#1E293B',
  line: '#334155',
  ink: '#FFFFFF',
  muted: '#94A3B8',
  primary: '#0EA5E9',
  onPrimary: '#0B1120',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#EF4444',
  /** Red for text: `danger` itself falls under a contrast of 4.5 on its own tint. */
  dangerInk: '#F87171',
  platform: '#06B6D4',
  scrim: '#000000B3',
} as const;

/** From sky towards #2563EB, stopping where dark text still has a contrast of 4.5. */
export const mainGradient = [palette.primary, '#1C7DEA'] as const;
