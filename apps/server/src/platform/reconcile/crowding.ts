// Only so many bookings may hold a vehicle at once. A sync leaves out the excess, where a file is refused whole.
import type { Period } from '@fleet/domain';
import { MOST_BOOKINGS_AT_ONCE, span } from '../../bookings/conflicts';
import { bookingsHolding, periodOfRow } from '../../bookings/queries';
import { movesOrFrees } from '../../bookings/save';
import type { Scope } from '../../db/scope';
import type { RentalPlan } from './plan';

export const CROWDED_OUT = `Over ${MOST_BOOKINGS_AT_ONCE} rentals would hold its vehicle at the same time. It comes in once there is room.`;

interface Holding extends Period {
  /** Only on a rental that has yet to take this place. */
  externalId?: string;
}

function excessAmong(holdings: readonly Holding[]): string[] {
  const excess: string[] = [];
  let open: Holding[] = [];
  for (const next of holdings.toSorted((a, b) => a.start - b.start)) {
    open = [...open.filter(({ end }) => end > next.start), next];
    const last = open.length > MOST_BOOKINGS_AT_ONCE && open.findLast(({ externalId }) => externalId);
    if (!last || !last.externalId) continue;
    excess.push(last.externalId);
    open = open.filter((holding) => holding !== last);
  }
  return excess;
}

/** The external ids of the rentals that do not fit. */
export async function crowdedOut(scope: Scope, plans: readonly RentalPlan[]): Promise<Set<string>> {
  const arrivals = new Map<string, Holding[]>();
  for (const { change, outcome } of plans) {
    if (!change?.after || change.after.status === 'cancelled' || !movesOrFrees(change)) continue;
    const { vehicleId } = change.after;
    const arrival = { ...periodOfRow(change.after), externalId: outcome.externalId };
    if (!arrivals.get(vehicleId)?.push(arrival)) arrivals.set(vehicleId, [arrival]);
  }
  const excess: string[][] = [];
  for (const [vehicleId, arriving] of arrivals) {
    const present = await bookingsHolding(scope, vehicleId, arriving.reduce(span));
    excess.push(excessAmong([...present.map(periodOfRow), ...arriving]));
  }
  return new Set(excess.flat());
}
