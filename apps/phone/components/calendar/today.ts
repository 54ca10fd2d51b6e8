import { isUpcoming, overlaps, periodOf, type Booking, type Vehicle } from '@fleet/domain';

export interface Today {
  /** By when they are due, so the overdue come first. */
  out: Booking[];
  dueBack: Booking[];
  /** Available, and not booked for what is left of the day. */
  free: Vehicle[];
}

export function todayOf(
  vehicles: readonly Vehicle[],
  byVehicle: ReadonlyMap<string, readonly Booking[]>,
  restOfDay: { start: number; end: number },
): Today {
  const out = [...byVehicle.values()]
    .flatMap((bookings) => bookings.filter(({ status }) => status === 'active'))
    .sort((a, b) => (a.end < b.end ? -1 : 1));
  const holds = (booking: Booking) =>
    booking.status === 'active' || (isUpcoming(booking.status) && overlaps(periodOf(booking), restOfDay));
  return {
    out,
    dueBack: out.filter(({ end }) => Date.parse(end) < restOfDay.end),
    free: vehicles.filter(
      ({ id, status, archived }) => !archived && status === 'available' && !byVehicle.get(id)?.some(holds),
    ),
  };
}
