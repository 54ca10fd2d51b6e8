import { StyleSheet, type ViewStyle } from 'react-native';
import type { ShownStatus } from '@/components/bookings/status-looks';
import { palette } from '@/theme/palette';

// The grid draws hundreds of these at each change of period, so it uses plain styles rather than classes.

export const LANE_HEIGHT = 44;
export const ROW_PADDING = 4;
const BAR_HEIGHT = 34;

const solid = (color: string) => ({ backgroundColor: color, borderColor: color });

/** Each status has a shape as well as a colour, for bars too short to hold an icon. */
export const BAR_LOOKS: Record<ShownStatus, { box: ViewStyle; ink: string }> = {
  pending: {
    box: {
      backgroundColor: `${palette.warning}14`,
      borderColor: palette.warning,
      borderStyle: 'dashed',
    },
    ink: palette.warning,
  },
  confirmed: {
    box: { backgroundColor: `${palette.primary}40`, borderColor: palette.primary },
    ink: palette.ink,
  },
  active: { box: solid(palette.success), ink: palette.onPrimary },
  overdue: {
    box: { ...solid(palette.dangerInk), borderColor: palette.ink, borderWidth: 2 },
    ink: palette.onPrimary,
  },
  completed: { box: { ...solid(palette.line), height: BAR_HEIGHT - 10 }, ink: palette.ink },
  cancelled: { box: { borderColor: palette.line }, ink: palette.muted },
};

export const grid = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.raised },
  plateCell: { justifyContent: 'center', paddingLeft: 10, paddingRight: 4 },
  plate: { color: palette.ink, fontSize: 12, fontWeight: '800', letterSpacing: -0.2 },
  model: { color: palette.muted, fontSize: 11 },
  track: { flex: 1, overflow: 'hidden' },
  pressedDay: { position: 'absolute', top: 0, bottom: 0, backgroundColor: `${palette.primary}29` },
  barTarget: { position: 'absolute', height: LANE_HEIGHT, justifyContent: 'center' },
  /** Keeps the day lines from showing through a tinted bar. */
  backing: { backgroundColor: palette.card, borderRadius: 9 },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    borderWidth: 1,
    borderRadius: 9,
    overflow: 'hidden',
  },
  cutAtStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  cutAtEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  barText: { flex: 1, fontSize: 12, fontWeight: '700' },
  platformMark: {
    position: 'absolute',
    bottom: -4,
    left: 2,
    right: 2,
    height: 3,
    borderRadius: 2,
    backgroundColor: palette.platform,
  },
  conflictMark: {
    position: 'absolute',
    top: -6,
    right: -3,
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.dangerInk,
  },
});
