// What other subjects ask of the import.
import { BOOKING_STATUSES, chargeLabel, fromCents, GETAROUND, isRevenueCharge } from '@fleet/domain';
import type { Finance, Period } from '@fleet/domain';
import type { Scope, Write } from '../db/scope';
import { forgetDrivers } from './getaround/parties';
import { forgetNotesInJoins } from './joins/snapshot';
import { linksWithBookings, type LastValues } from './links';

/** Removes every personal detail that the import holds of these clients, and keeps a sync from bringing it back. */
export async function forgetClientsInImports(tx: Write, clientIds: readonly string[]): Promise<void> {
  const drivers = await tx
    .from('clientExternalIds')
    .select(['externalId', 'recordId'])
    .where('source', '=', GETAROUND)
    .where('recordId', 'in', clientIds)
    .execute();
  await forgetDrivers(tx, drivers);
  await forgetNotesInJoins(tx, clientIds);
  await tx
    .update('platformRentals')
    .set({ nameHash: null })
    .where('matchedClientId', 'in', clientIds)
    .execute();
}

/** What the platform paid or kept besides the revenue, on the rentals that end in a period. */
export async function platformAmountsIn(scope: Scope, period: Period): Promise<Finance['platformAmounts']> {
  const rentals = await linksWithBookings(scope)
    .select(['status', 'last'])
    // Naming every status lets the revenue index find the period.
    .where('status', 'in', BOOKING_STATUSES)
    .where('endAt', '>=', period.start)
    .where('endAt', '<', period.end)
    .whereRef('bookings.platform', '=', 'platformRentals.platform')
    .whereRef('bookings.externalId', '=', 'platformRentals.externalId')
    .execute();

  const centsByType = new Map<string, number>();
  for (const { status, last } of rentals) {
    for (const { type, cents } of (JSON.parse(last) as LastValues).charges) {
      // A cancelled booking earns nothing, so all that was paid on it belongs here.
      if (isRevenueCharge(type) && status !== 'cancelled') continue;
      centsByType.set(type, (centsByType.get(type) ?? 0) + cents);
    }
  }
  return [...centsByType]
    .filter(([, cents]) => cents !== 0)
    .sort(([, a], [, b]) => Math.abs(b) - Math.abs(a))
    .map(([type, cents]) => ({
      type,
      label: chargeLabel(type) + (isRevenueCharge(type) ? ' (cancelled rentals)' : ''),
      amount: fromCents(cents),
    }));
}
