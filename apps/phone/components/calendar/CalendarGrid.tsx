import type { Booking, Vehicle } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/kit/Text';
import { usePullToRefresh } from '@/components/kit/usePullToRefresh';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { palette } from '@/theme/palette';
import { DayColumns } from './DayColumns';
import { DayHeader } from './DayHeader';
import type { GridContext } from './grid-context';
import type { Span } from './span';
import { useSwipe } from './useSwipe';
import { VehicleRow } from './VehicleRow';

interface Props {
  span: Span;
  vehicles: readonly Vehicle[];
  byVehicle: ReadonlyMap<string, readonly Booking[]>;
  loading: boolean;
  onStep: (steps: 1 | -1) => void;
  onRefresh: () => unknown;
}

const CLEAR_OF_ADD_BUTTON = { paddingBottom: 88 };
const START_AT_TOP = { disabled: true };

/** A row for each vehicle. The period always fits the width, so only the rows scroll. */
const Grid = memo(function Grid({ span, vehicles, byVehicle, loading, onStep, onRefresh }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const refreshControl = usePullToRefresh(onRefresh);
  const { gesture, slide, unlessSwiping } = useSwipe(onStep);
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const width = measured || window.width;
  const plateWidth = width >= 700 ? 160 : 88;

  const context = useMemo<GridContext>(
    () => ({
      span,
      now,
      today,
      format,
      slide,
      plateWidth,
      trackWidth: width - plateWidth,
      openBooking: (id) => unlessSwiping(() => navigation.navigate('Booking', { id })),
      openVehicle: (id) => unlessSwiping(() => navigation.navigate('Vehicle', { id })),
      book: (vehicleId, day) => unlessSwiping(() => navigation.navigate('BookingForm', { vehicleId, day })),
    }),
    [span, now, today, format, slide, plateWidth, width, navigation, unlessSwiping],
  );

  const corner = loading ? (
    <ActivityIndicator aria-label="Loading bookings" color={palette.primary} />
  ) : (
    <Text variant="label">{span.last.slice(0, 4)}</Text>
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        className="flex-1 border-y border-line bg-card"
        // A screen behind another measures 0 in a browser.
        onLayout={({ nativeEvent }) => nativeEvent.layout.width && setMeasured(nativeEvent.layout.width)}
      >
        <DayHeader context={context} corner={corner} />
        <View className="flex-1">
          <DayColumns context={context} />
          <FlashList
            data={vehicles}
            keyExtractor={(vehicle) => vehicle.id}
            renderItem={({ item }) => (
              <VehicleRow vehicle={item} bookings={byVehicle.get(item.id)} context={context} />
            )}
            drawDistance={120}
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
            maintainVisibleContentPosition={START_AT_TOP}
            contentContainerStyle={CLEAR_OF_ADD_BUTTON}
          />
        </View>
      </View>
    </GestureDetector>
  );
});

/** A new period is drawn after the title has changed, so that a tap is answered at once. */
export function CalendarGrid(props: Props) {
  return <Grid {...useDeferredValue(props)} />;
}
