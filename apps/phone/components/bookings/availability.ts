import {
  dayAt,
  HOUR_MS,
  addDays,
  instantAt,
  isOverdue,
  overlaps,
  periodOf,
  toIso,
  wallTimeAt,
  type Booking,
} from '@fleet/domain';

type Slot = Pick<Booking, 'vehicleId' | 'start' | 'end'>;

const USUAL_START = '09:00';

const clash = (slot: Slot, other: Booking) =>
  other.vehicleId === slot.vehicleId &&
  other.status !== 'cancelled' &&
  overlaps(periodOf(slot), periodOf(other));

/** The bookings that forbid a slot. One that the edited booking already overlaps does not. */
export function bookingsInTheWay(bookings: Iterable<Booking>, slot: Slot, edited?: Booking): Booking[] {
  if (edited?.status === 'cancelled') return [];
  return [...bookings]
    .filter((other) => other.id !== edited?.id && clash(slot, other) && !(edited && clash(edited, other)))
    .sort((a, b) => (a.start < b.start ? -1 : 1));
}

/** The vehicles that some booking holds during a period. */
export function bookedVehicleIds(
  bookings: Iterable<Booking>,
  period: Omit<Slot, 'vehicleId'>,
  exceptId?: string,
) {
  const holding = [...bookings].filter(
    (other) => other.id !== exceptId && clash({ ...period, vehicleId: other.vehicleId }, other),
  );
  return new Set(holding.map(({ vehicleId }) => vehicleId));
}

/** Another booking that still has the vehicle out. */
export const stillOut = (
  bookings: Iterable<Booking>,
  vehicleId: string,
  exceptId?: string,
): Booking | undefined =>
  [...bookings].find(
    ({ id, status, vehicleId: own }) => own === vehicleId && status === 'active' && id !== exceptId,
  );

export function overdueWith(bookings: Iterable<Booking>, vehicleId: string, now: number, exceptId?: string) {
  const booking = stillOut(bookings, vehicleId, exceptId);
  return booking && isOverdue(booking, now) ? booking : undefined;
}

/** The same time on the wall, a day later. */
export function dayAfter(instant: number, timeZone: string): number {
  const wallTime = wallTimeAt(instant, timeZone);
  return instantAt(addDays(wallTime.slice(0, 10), 1) + wallTime.slice(10), timeZone);
}

/** One day from 9:00, or from the next hour if that has passed today, or from when the vehicle is back. */
export function suggestSlot(
  bookings: Iterable<Booking>,
  { vehicleId = '', day }: { vehicleId?: string; day: string },
  now: number,
  timeZone: string,
): Slot {
  const morning = instantAt(`${day}T${USUAL_START}`, timeZone);
  const earliest =
    day === dayAt(now, timeZone) ? Math.max(morning, Math.ceil(now / HOUR_MS) * HOUR_MS) : morning;
  const slotFrom = (start: number) => ({
    vehicleId,
    start: toIso(start),
    end: toIso(dayAfter(start, timeZone)),
  });
  const returns = bookingsInTheWay(bookings, slotFrom(earliest))
    .map((booking) => Date.parse(booking.end))
    .filter((end) => dayAt(end, timeZone) === day);
  return slotFrom(Math.max(earliest, ...returns));
}
