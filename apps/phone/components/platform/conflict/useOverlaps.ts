import type { Booking } from '@fleet/domain';
import { bookingsInTheWay } from '@/components/bookings/availability';
import { useCached } from '@/hooks/useCached';

/** The ids of what a booking overlaps, less what a change still waiting on this device has cleared. */
export function useOverlaps(booking: Booking | undefined): string[] {
  const held = useCached('bookings');
  if (!booking || booking.status === 'cancelled') return [];
  return booking.conflictsWith.filter((id) => {
    const other = held.get(id);
    return !other || bookingsInTheWay([other], booking).length > 0;
  });
}
