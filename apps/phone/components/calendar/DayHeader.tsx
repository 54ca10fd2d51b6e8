import { formatDay } from '@fleet/domain';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, Text, View } from 'react-native';
import { palette } from '@/theme/palette';
import type { GridContext } from './grid-context';
import { grid } from './grid-styles';
import { weekdayOf } from './span';

const WEEKDAYS = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'];
const LABEL_WIDTH = 32;
/** Narrower than this, only Mondays and today are named. */
const ROOM_FOR_EVERY_DAY = 20;

const styles = StyleSheet.create({
  header: { height: 46, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.line },
  day: { position: 'absolute', top: 4, width: LABEL_WIDTH, alignItems: 'center' },
  weekday: { color: palette.muted, fontSize: 11, fontWeight: '700' },
  disc: { minWidth: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  date: { color: palette.ink, fontSize: 13, fontWeight: '800' },
});

export function DayHeader({ context, corner }: { context: GridContext; corner: ReactNode }) {
  const { span, today, plateWidth, trackWidth, slide } = context;
  const dayWidth = trackWidth / span.days.length;
  const todayAt = span.days.indexOf(today);
  const isClearOfToday = (column: number) =>
    todayAt < 0 || Math.abs(column - todayAt) * dayWidth >= LABEL_WIDTH;
  const isNamed = (day: string, column: number) =>
    dayWidth >= ROOM_FOR_EVERY_DAY || day === today || (weekdayOf(day) === 0 && isClearOfToday(column));
  const letters = dayWidth >= ROOM_FOR_EVERY_DAY && dayWidth < LABEL_WIDTH ? 1 : 3;
  const leftOf = (column: number) =>
    Math.max(-5, Math.min((column + 0.5) * dayWidth - LABEL_WIDTH / 2, trackWidth - LABEL_WIDTH + 5));

  return (
    <View style={styles.header}>
      <View style={[grid.plateCell, { width: plateWidth }]}>{corner}</View>
      <View style={grid.track}>
        <Animated.View style={[StyleSheet.absoluteFill, slide]}>
          {span.days.map(
            (day, column) =>
              isNamed(day, column) && (
                <View
                  key={column}
                  accessible
                  role="group"
                  aria-label={day === today ? `Today, ${formatDay(day)}` : formatDay(day)}
                  style={[styles.day, { left: leftOf(column) }]}
                >
                  <Text
                    allowFontScaling={false}
                    style={[styles.weekday, day === today && { color: palette.primary }]}
                  >
                    {WEEKDAYS[weekdayOf(day)]?.slice(0, letters)}
                  </Text>
                  <View style={[styles.disc, day === today && { backgroundColor: palette.primary }]}>
                    <Text
                      allowFontScaling={false}
                      style={[styles.date, day === today && { color: palette.onPrimary }]}
                    >
                      {Number(day.slice(8))}
                    </Text>
                  </View>
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </View>
  );
}
