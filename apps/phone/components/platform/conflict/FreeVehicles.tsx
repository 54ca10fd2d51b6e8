import type { Booking, BookingConflict, Vehicle } from '@fleet/domain';
import { SettingsGroup } from '@/components/kit/SettingsGroup';
import { SettingsRow } from '@/components/kit/SettingsRow';
import { useDialogs } from '@/components/kit/useDialogs';
import { useShowMore } from '@/components/kit/useShowMore';
import { vehicleName } from '@/components/vehicles/wording';
import { useWrites } from '@/hooks/useWrites';

interface Props {
  booking: Booking;
  vehicles: BookingConflict['freeVehicles'];
}

const SHOWN_AT_FIRST = 3;

export function FreeVehicles({ booking, vehicles }: Props) {
  const { attempt, confirm } = useDialogs();
  const { update } = useWrites();
  const { shown, moreButton } = useShowMore(vehicles, SHOWN_AT_FIRST);

  async function moveTo(vehicle: Vehicle) {
    const elsewhere = booking.source === 'platform' ? ' The platform is not told.' : '';
    const isSure = await confirm({
      title: `Move to ${vehicle.plate}?`,
      message: `${booking.clientName} gets the ${vehicleName(vehicle)}, for the same dates and price.${elsewhere}`,
      confirmLabel: 'Move',
    });
    if (isSure)
      await attempt(
        () => update('bookings', booking, { vehicleId: vehicle.id }),
        `Moved to ${vehicle.plate}`,
      );
  }

  return (
    <SettingsGroup label={`Move ${booking.clientName} to a free vehicle`}>
      {vehicles.length === 0 && (
        <SettingsRow icon="car-sport-outline" tone="neutral" title="None is free for these dates" />
      )}
      {shown.map((vehicle) => (
        <SettingsRow
          key={vehicle.id}
          icon="car-sport-outline"
          tone={vehicle.sameCategory ? 'success' : 'primary'}
          title={vehicleName(vehicle)}
          caption={[vehicle.plate, vehicle.sameCategory ? 'Same category' : vehicle.category]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => moveTo(vehicle)}
        />
      ))}
      {moreButton}
    </SettingsGroup>
  );
}
