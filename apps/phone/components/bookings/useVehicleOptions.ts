import { field, monthAt, type Booking } from '@fleet/domain';
import { useWatch } from 'react-hook-form';
import { vehicleName } from '@/components/vehicles/wording';
import { useBookingsOf } from '@/hooks/useBookingsOf';
import { useBusiness } from '@/hooks/useBusiness';
import { useCached } from '@/hooks/useCached';
import { useVehicles } from '@/hooks/useVehicles';
import { bookedVehicleIds } from './availability';
import type { BookingFormState } from './booking-form-schema';

/** The vehicles to choose from. Those that cannot go out on the typed dates say why. */
export function useVehicleOptions({ control }: BookingFormState, edited?: Booking) {
  const { timeZone } = useBusiness();
  const { vehicles } = useVehicles({ archived: true });
  const [chosenId, start, end] = useWatch({ control, name: ['vehicleId', 'start', 'end'] });
  const monthOf = (typed: string) =>
    field.instant.safeParse(typed).success ? monthAt(Date.parse(typed), timeZone) : null;
  useBookingsOf(monthOf(start));
  useBookingsOf(monthOf(end));
  const booked = bookedVehicleIds(useCached('bookings').values(), { start, end }, edited?.id);

  return vehicles
    .filter(({ id, archived }) => !archived || id === edited?.vehicleId)
    .map((vehicle) => {
      const { id, plate, status } = vehicle;
      const offTheRoad = status === 'maintenance' || status === 'inactive' ? status : null;
      // The chosen vehicle has notices of its own.
      const reason = id === chosenId ? null : booked.has(id) ? 'booked' : offTheRoad;
      return { value: id, label: `${plate}${reason ? ` (${reason})` : ''} · ${vehicleName(vehicle)}` };
    });
}
