import type { Booking, Vehicle } from '@fleet/domain';
import { memo, useRef, useState } from 'react';
import { Animated, Pressable, StyleSheet, Text, View, type GestureResponderEvent } from 'react-native';
import { shallow } from 'zustand/shallow';
import { palette } from '@/theme/palette';
import { layOutBars } from './bars';
import { BookingBar } from './BookingBar';
import type { GridContext } from './grid-context';
import { grid, LANE_HEIGHT, ROW_PADDING } from './grid-styles';

const OFF_THE_ROAD: Partial<Record<Vehicle['status'], string>> = {
  maintenance: 'Maintenance',
  inactive: 'Inactive',
};

/** One target for all the days of a row: a month of cells for each vehicle would be slow to draw. */
function EmptyDays({ vehicle, context }: { vehicle: Vehicle; context: GridContext }) {
  const { span, today, trackWidth, book } = context;
  const dayWidth = trackWidth / span.days.length;
  const touched = useRef<string | undefined>(undefined);
  const [pressedColumn, setPressedColumn] = useState<number | null>(null);

  const onPressIn = ({ nativeEvent }: GestureResponderEvent) => {
    const column = Math.floor(nativeEvent.locationX / dayWidth);
    touched.current = span.days[column];
    if (touched.current) setPressedColumn(column);
  };
  const onPress = () => {
    // A keyboard or a screen reader points at no day.
    const day =
      span.days.find((shown) => shown === touched.current) ?? span.days.find((shown) => shown === today);
    book(vehicle.id, day ?? span.first);
  };

  return (
    <>
      {pressedColumn !== null && (
        <View style={[grid.pressedDay, { left: pressedColumn * dayWidth, width: dayWidth }]} />
      )}
      <Pressable
        role="button"
        aria-label={`Book ${vehicle.plate}`}
        onPressIn={onPressIn}
        onPressOut={() => setPressedColumn(null)}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

interface Props {
  vehicle: Vehicle;
  bookings: readonly Booking[] | undefined;
  context: GridContext;
}

function Row({ vehicle, bookings = [], context }: Props) {
  const { span, now, plateWidth, slide, openVehicle } = context;
  const { bars, lanes } = layOutBars(bookings, span, now);
  const offTheRoad = vehicle.archived ? 'Archived' : OFF_THE_ROAD[vehicle.status];
  return (
    <View style={[grid.row, { height: lanes * LANE_HEIGHT + 2 * ROW_PADDING + 1 }]}>
      <Pressable
        role="button"
        onPress={() => openVehicle(vehicle.id)}
        className="active:bg-raised"
        style={[grid.plateCell, { width: plateWidth }]}
      >
        <Text numberOfLines={1} maxFontSizeMultiplier={1.1} style={grid.plate}>
          {vehicle.plate}
        </Text>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={[grid.model, offTheRoad ? { color: palette.warning } : null]}
        >
          {offTheRoad ?? `${vehicle.make} ${vehicle.model}`}
        </Text>
      </Pressable>
      <View style={grid.track}>
        <Animated.View style={[StyleSheet.absoluteFill, slide]}>
          {!vehicle.archived && <EmptyDays vehicle={vehicle} context={context} />}
          {bars.map((bar, place) => (
            // By place, so that a new period or a recycled row reuses the views.
            <BookingBar key={place} bar={bar} plate={vehicle.plate} context={context} />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

// Any change to any booking gives every vehicle a new array, mostly of the same bookings.
export const VehicleRow = memo(
  Row,
  (a, b) => a.vehicle === b.vehicle && a.context === b.context && shallow(a.bookings, b.bookings),
);
