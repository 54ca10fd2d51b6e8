import { formatPeriod } from './date-text';
import { periodOf, type Period } from './time';

export const overlaps = (a: Period, b: Period): boolean => a.start < b.end && b.start < a.end;

/** Names the booking in the way, in the same words on the server and on a phone that is offline. */
export const overlapMessage = (
  inTheWay: { clientName: string; start: string; end: string },
  timeZone: string,
  plate = 'this vehicle',
): string =>
  `Booking conflict: ${plate} is already booked by ${inTheWay.clientName}, ${formatPeriod(periodOf(inTheWay), timeZone)}.`;

/** For one vehicle's uncancelled bookings: the sorted ids that each overlaps. Those with none are left out. */
export function findOverlaps(bookings: readonly (Period & { id: string })[]): Map<string, string[]> {
  const found = new Map<string, string[]>();
  const note = (id: string, otherId: string) => {
    const known = found.get(id);
    if (known) known.push(otherId);
    else found.set(id, [otherId]);
  };
  let open: (Period & { id: string })[] = [];
  for (const booking of [...bookings].sort((a, b) => a.start - b.start)) {
    open = open.filter((earlier) => overlaps(earlier, booking));
    for (const earlier of open) {
      note(earlier.id, booking.id);
      note(booking.id, earlier.id);
    }
    open.push(booking);
  }
  for (const ids of found.values()) ids.sort();
  return found;
}

/** How much of a window the periods cover, with overlaps counted once. */
export function timeCovered(periods: readonly Period[], window: Period): number {
  let covered = 0;
  let reached = window.start;
  for (const period of [...periods].sort((a, b) => a.start - b.start)) {
    const end = Math.min(period.end, window.end);
    covered += Math.max(0, end - Math.max(period.start, reached));
    reached = Math.max(reached, end);
  }
  return covered;
}

/** The most periods that cover any one moment. */
export function mostAtOnce(periods: readonly Period[]): number {
  const edges = periods.flatMap(({ start, end }) => [
    { at: start, step: 1 },
    { at: end, step: -1 },
  ]);
  let open = 0;
  return edges
    .sort((a, b) => a.at - b.at || a.step - b.step)
    .reduce((most, { step }) => Math.max(most, (open += step)), 0);
}
