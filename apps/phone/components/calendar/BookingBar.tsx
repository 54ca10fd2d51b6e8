import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { CONFLICT_ICON, PLATFORM_ICON, shownStatus, STATUS_LOOKS } from '@/components/bookings/status-looks';
import { Icon } from '@/components/kit/Icon';
import { palette } from '@/theme/palette';
import type { Bar } from './bars';
import type { GridContext } from './grid-context';
import { BAR_LOOKS, grid, LANE_HEIGHT, ROW_PADDING } from './grid-styles';

const LEAST_WIDTH = 8;
const ROOM_FOR = { icon: 20, name: 58, source: 96 };
/** Wider would leave no way to tap the free days beside a short booking. */
const LEAST_TARGET = 28;

function ConflictMark() {
  return (
    <View style={grid.conflictMark}>
      <Icon name={CONFLICT_ICON} size={11} color={palette.onPrimary} />
    </View>
  );
}

export function BookingBar({ bar, plate, context }: { bar: Bar; plate: string; context: GridContext }) {
  const { booking, lane, from, to } = bar;
  const { trackWidth, now, format, openBooking } = context;
  const [pressed, setPressed] = useState(false);

  const status = shownStatus(booking, now);
  const { label, icon } = STATUS_LOOKS[status];
  const { box, ink } = BAR_LOOKS[status];
  const width = Math.max(LEAST_WIDTH, (to - from) * trackWidth - 1);
  const left = Math.min(from * trackWidth, trackWidth - width);
  const growth = Math.max(0, LEAST_TARGET - width) / 2;
  const paddingLeft = Math.max(0, Math.min(growth, left - bar.roomFrom * trackWidth));
  const paddingRight = Math.max(
    0,
    Math.min(2 * growth - paddingLeft, bar.roomTo * trackWidth - left - width),
  );
  const target = {
    left: left - paddingLeft,
    width: paddingLeft + width + paddingRight,
    paddingLeft,
    paddingRight,
  };
  const isImported = booking.source === 'platform';
  const inConflict = booking.conflictsWith.length > 0;
  const hasName = width >= ROOM_FOR.name;
  const spoken = [
    booking.clientName,
    plate,
    format.period(booking),
    label,
    isImported ? 'imported' : 'manual',
  ];

  return (
    <Pressable
      role="button"
      aria-label={[...spoken, ...(inConflict ? ['conflict'] : [])].join(', ')}
      onPress={() => openBooking(booking.id)}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        grid.barTarget,
        { ...target, top: ROW_PADDING + lane * LANE_HEIGHT, opacity: pressed ? 0.6 : 1 },
      ]}
    >
      <View style={grid.backing}>
        <View
          style={[
            grid.bar,
            box,
            hasName ? { paddingHorizontal: 5 } : { justifyContent: 'center', borderRadius: 5 },
            bar.cutAtStart && grid.cutAtStart,
            bar.cutAtEnd && grid.cutAtEnd,
          ]}
        >
          {width >= ROOM_FOR.icon && <Icon name={icon} size={12} color={ink} />}
          {hasName && (
            <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={[grid.barText, { color: ink }]}>
              {booking.clientName}
            </Text>
          )}
          {isImported && width >= ROOM_FOR.source && <Icon name={PLATFORM_ICON} size={12} color={ink} />}
        </View>
        {isImported && <View style={grid.platformMark} />}
        {inConflict && <ConflictMark />}
      </View>
    </Pressable>
  );
}
