import { Animated, StyleSheet, View } from 'react-native';
import { palette } from '@/theme/palette';
import type { GridContext } from './grid-context';
import { shareOf, weekdayOf } from './span';

const ROOM_FOR_LINES = 20;

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, bottom: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  days: { flex: 1, flexDirection: 'row' },
  day: { flex: 1 },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.raised },
  weekend: { backgroundColor: `${palette.page}B3` },
  today: { backgroundColor: `${palette.primary}1A` },
});

/** The days' shading and the line of the present moment, drawn once behind all the rows. */
export function DayColumns({ context }: { context: GridContext }) {
  const { span, now, today, plateWidth, trackWidth, slide } = context;
  const hasLines = trackWidth / span.days.length >= ROOM_FOR_LINES;
  return (
    <View style={[styles.behind, { left: plateWidth }]}>
      <Animated.View style={[styles.days, slide]}>
        {span.days.map((day, column) => (
          <View
            key={column}
            style={[styles.day, weekdayOf(day) > 4 && styles.weekend, day === today && styles.today]}
          >
            {(hasLines || column === 0) && <View style={styles.line} />}
          </View>
        ))}
        {span.days.includes(today) && (
          <View
            style={[styles.line, { left: shareOf(span, now) * trackWidth, backgroundColor: palette.primary }]}
          />
        )}
      </Animated.View>
    </View>
  );
}
