import { isOverdue, type Booking, type BookingConflict, type Vehicle } from '@fleet/domain';
import { SettingsGroup } from '@/components/kit/SettingsGroup';
import { SettingsRow } from '@/components/kit/SettingsRow';
import { useDialogs } from '@/components/kit/useDialogs';
import { useShowMore } from '@/components/kit/useShowMore';
import { vehicleName } from '@/components/vehicles/wording';
import { useNow } from '@/hooks/useNow';
import { useReminderSources } from '@/hooks/useReminders';
import { useWrites } from '@/hooks/useWrites';

interface Props {
  booking: Booking;
  vehicles: BookingConflict['freeVehicles'];
}

const SHOWN_AT_FIRST = 3;

export function FreeVehicles({ booking, vehicles }: Props) {
  const { attempt, confirm } = useDialogs();
  const { update } = useWrites();
  const now = useNow();
  const rentalsOut = useReminderSources().sources.bookings;
  // Free on paper, but nobody knows when it will be back.
  const isLate = ({ id }: Vehicle) => rentalsOut.some((out) => out.vehicleId === id && isOverdue(out, now));
  const inOrder = [...vehicles].sort((one, other) => Number(isLate(one)) - Number(isLate(other)));
  const { shown, moreButton } = useShowMore(inOrder, SHOWN_AT_FIRST);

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
          tone={isLate(vehicle) ? 'warning' : 'primary'}
          title={vehicleName(vehicle)}
          caption={[
            vehicle.plate,
            vehicle.sameCategory ? 'Same category' : vehicle.category,
            isLate(vehicle) && 'Overdue, not back yet',
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => moveTo(vehicle)}
        />
      ))}
      {moreButton}
    </SettingsGroup>
  );
}
