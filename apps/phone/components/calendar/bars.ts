import { isOverdue, overlaps, periodOf, type Booking, type Period } from '@fleet/domain';
import { shareOf } from './span';

export interface Bar {
  booking: Booking;
  lane: number;
  /** Shares of the span's width. */
  from: number;
  to: number;
  /** How far its touch target may grow without covering a neighbour. */
  roomFrom: number;
  roomTo: number;
  /** Whether it runs past that edge of the span. */
  cutAtStart: boolean;
  cutAtEnd: boolean;
}

/** Cancelled bookings hold no vehicle, and are left out. */
export function bookingsByVehicle(bookings: Iterable<Booking>): ReadonlyMap<string, Booking[]> {
  const byVehicle = new Map<string, Booking[]>();
  for (const booking of bookings) {
    if (booking.status === 'cancelled') continue;
    const own = byVehicle.get(booking.vehicleId);
    if (own) own.push(booking);
    else byVehicle.set(booking.vehicleId, [booking]);
  }
  return byVehicle;
}

/** An overdue booking holds its vehicle until now. */
const heldPeriod = (booking: Booking, now: number): Period => ({
  ...periodOf(booking),
  ...(isOverdue(booking, now) && { end: now }),
});

/** One vehicle's bars, in as few lanes as keep overlapping ones apart. */
export function layOutBars(bookings: readonly Booking[], span: Period, now: number) {
  const lastInLane: { bar: Bar; end: number }[] = [];
  const bars = bookings
    .map((booking) => ({ booking, ...heldPeriod(booking, now) }))
    .filter((held) => overlaps(held, span))
    .sort((a, b) => a.start - b.start || (a.booking.id < b.booking.id ? -1 : 1))
    .map(({ booking, start, end }) => {
      const free = lastInLane.findIndex((last) => last.end <= start);
      const lane = free < 0 ? lastInLane.length : free;
      const [from, to] = [shareOf(span, start), shareOf(span, end)];
      const cuts = { cutAtStart: start < span.start, cutAtEnd: end > span.end };
      const bar: Bar = { booking, lane, from, to, roomFrom: 0, roomTo: 1, ...cuts };
      const before = lastInLane[lane]?.bar;
      if (before) before.roomTo = bar.roomFrom = (before.to + from) / 2;
      lastInLane[lane] = { bar, end };
      return bar;
    });
  return { bars, lanes: Math.max(1, lastInLane.length) };
}
