import type { Vehicle, VehicleRevenue } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { stillOut } from '@/components/bookings/availability';
import { BookingRow } from '@/components/bookings/BookingRow';
import { VehicleInspections } from '@/components/inspections/VehicleInspections';
import { Button } from '@/components/kit/Button';
import { Columns } from '@/components/kit/Columns';
import { IconButton } from '@/components/kit/IconButton';
import { List } from '@/components/kit/List';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { Section } from '@/components/kit/Section';
import { useVehicleActions } from '@/components/vehicles/useVehicleActions';
import { VehicleDetails } from '@/components/vehicles/VehicleDetails';
import { VehicleRevenueTiles } from '@/components/vehicles/VehicleRevenueTiles';
import { vehicleName } from '@/components/vehicles/wording';
import { useCached } from '@/hooks/useCached';
import { useFormat } from '@/hooks/useFormat';
import { usePagedList } from '@/hooks/usePagedList';
import { useRecord } from '@/hooks/useRecord';
import { useResource } from '@/hooks/useResource';
import type { PageProps } from '@/navigation/routes';

function VehiclePage({ vehicle, refresh }: { vehicle: Vehicle; refresh: () => Promise<void> }) {
  const revenue = useResource<VehicleRevenue>(`/vehicles/${vehicle.id}/revenue`);
  const history = usePagedList('bookings', { vehicleId: vehicle.id });
  const { edit, book, restore, archive, remove } = useVehicleActions(vehicle);
  const { instant } = useFormat();
  const navigation = useNavigation();
  const rental = stillOut(useCached('bookings').values(), vehicle.id);
  const neverBooked = revenue.data?.bookings === 0 && history.items.length === 0;

  return (
    <Page
      title={vehicle.plate}
      caption={vehicleName(vehicle)}
      scroll={false}
      actions={
        <>
          {neverBooked && <IconButton icon="trash-outline" tone="danger" label="Delete" onPress={remove} />}
          {!vehicle.archived && <IconButton icon="archive-outline" label="Archive" onPress={archive} />}
        </>
      }
      footer={
        <Columns>
          {vehicle.archived ? (
            <Button variant="secondary" label="Restore" onPress={restore} />
          ) : (
            <Button variant="secondary" label="New booking" onPress={book} />
          )}
          <Button icon="create-outline" label="Edit" onPress={edit} />
        </Columns>
      }
    >
      <List
        header={
          <>
            {vehicle.needsReview && (
              <Notice
                kind="warning"
                title="Needs review"
                message="An import created this vehicle. Check its details and daily rate; saving them clears this mark."
                action={{ label: 'Check details', onPress: edit }}
              />
            )}
            {rental && (
              <Notice
                icon="key"
                title={`Out with ${rental.clientName}`}
                message={`Due back on ${instant(rental.end)}.`}
                action={{
                  label: 'Open the booking',
                  onPress: () => navigation.navigate('Booking', { id: rental.id }),
                }}
              />
            )}
            <VehicleRevenueTiles revenue={revenue.data} />
            <VehicleDetails vehicle={vehicle} />
            <VehicleInspections vehicleId={vehicle.id} />
            <Section icon="calendar-outline" title="Booking history" />
          </>
        }
        items={history.items}
        keyOf={(booking) => booking.id}
        renderItem={(booking) => <BookingRow booking={booking} show="client" />}
        empty={{
          icon: 'calendar-outline',
          title: 'No bookings yet',
          message: 'Its rentals will be listed here, newest first.',
        }}
        loading={history.loading}
        error={history.error}
        loadingMore={history.loadingMore}
        onEndReached={history.loadMore}
        onRefresh={() => Promise.all([refresh(), revenue.refresh(), history.refresh()])}
      />
    </Page>
  );
}

export function VehicleScreen({ route }: PageProps<'Vehicle'>) {
  const { record, error, refresh } = useRecord('vehicles', route.params.id);
  return record ? (
    <VehiclePage vehicle={record} refresh={refresh} />
  ) : (
    <PendingPage title="Vehicle" error={error} onRetry={refresh} />
  );
}
