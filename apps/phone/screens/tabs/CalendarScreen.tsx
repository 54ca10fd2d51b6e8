import { isUnfinished } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CalendarGrid } from '@/components/calendar/CalendarGrid';
import { Legend } from '@/components/calendar/Legend';
import { PeriodBar } from '@/components/calendar/PeriodBar';
import { TodayStrip } from '@/components/calendar/TodayStrip';
import { useCalendar } from '@/components/calendar/useCalendar';
import { AddButton } from '@/components/kit/AddButton';
import { EmptyState } from '@/components/kit/EmptyState';
import { ErrorState } from '@/components/kit/ErrorState';
import { LoadingState } from '@/components/kit/LoadingState';
import { Screen } from '@/components/kit/Screen';
import { Text } from '@/components/kit/Text';
import { PlatformWarning } from '@/components/platform/PlatformWarning';
import type { ReadState } from '@/hooks/useRead';
import { useVehicles } from '@/hooks/useVehicles';

const ROOM_FOR_A_MONTH = 1000;

function NoVehicles({ loading, error, refresh }: ReadState) {
  const navigation = useNavigation();
  if (loading) return <LoadingState />;
  if (error) return <ErrorState error={error} onRetry={refresh} />;
  return (
    <EmptyState
      icon="calendar-outline"
      title="Your calendar is empty"
      message="Each vehicle gets a row here. Add one, then tap a day to book it."
      action={{
        label: 'Add your first vehicle',
        icon: 'add',
        onPress: () => navigation.navigate('VehicleForm'),
      }}
    />
  );
}

export function CalendarScreen() {
  const navigation = useNavigation();
  const { vehicles: all, ...fleet } = useVehicles({ archived: true });
  const calendar = useCalendar(useWindowDimensions().width >= ROOM_FOR_A_MONTH ? 'month' : 'week');
  const { span, zoom, byVehicle, step } = calendar;
  // An archived vehicle keeps its row while it has a rental to hand over or take back.
  const vehicles = useMemo(
    () =>
      all.filter(
        ({ id, archived }) => !archived || byVehicle.get(id)?.some(({ status }) => isUnfinished(status)),
      ),
    [all, byVehicle],
  );

  if (vehicles.length === 0) {
    return (
      <Screen onRefresh={fleet.refresh}>
        <PlatformWarning />
        <NoVehicles {...fleet} />
      </Screen>
    );
  }

  return (
    <Screen wide scroll={false}>
      <PlatformWarning className="px-gutter pb-2" />
      <TodayStrip vehicles={vehicles} byVehicle={byVehicle} />
      <PeriodBar
        span={span}
        zoom={zoom}
        showsToday={calendar.showsToday}
        onStep={step}
        onToday={calendar.goToToday}
        onZoom={calendar.setZoom}
      />
      {calendar.incomplete && (
        <Text variant="caption" tone="warning" role="alert" className="px-gutter pb-2">
          {`This ${zoom} could not be loaded, so bookings may be missing.`}
        </Text>
      )}
      <View className="flex-1">
        <CalendarGrid
          span={span}
          vehicles={vehicles}
          byVehicle={byVehicle}
          loading={calendar.loading}
          onStep={step}
          onRefresh={calendar.refresh}
        />
        <AddButton label="New booking" onPress={() => navigation.navigate('BookingForm')} />
      </View>
      <Legend />
    </Screen>
  );
}
