// The platform's money that revenue does not show, so that the two together come to what it paid.
import {
  BOOKING_STATUSES,
  chargeLabel,
  fromCents,
  isEarning,
  isRevenueCharge,
  TRIP_PRICE,
  UNITEMISED,
  type Finance,
  type Period,
} from '@fleet/domain';
import { sql } from 'kysely';
import type { BookingRow } from '../bookings/tables';
import { inBatches } from '../db/batches';
import type { Scope, Write } from '../db/scope';
import { LINK_DRIVES_BOOKING, linkRowsOf, toLink, type LastValues } from './links';
import { totalOf, type Charge, type PlatformRental, type UnbookedRental } from './rental';

interface Line extends Charge {
  label: string;
}

type Booked = Pick<BookingRow, 'status' | 'priceCents' | 'vatCents'>;

export const withoutBooking = ({
  externalId,
  end,
  charges,
}: Pick<PlatformRental, 'externalId' | 'end' | 'charges'>): UnbookedRental => ({
  externalId,
  payments: charges.length > 0 ? [{ at: end, cents: totalOf(charges) }] : [],
});

/** Replaces what was kept for these rentals. */
export async function keepUnbooked(tx: Write, platform: string, rentals: readonly UnbookedRental[]) {
  await inBatches(rentals, async (batch) => {
    const ids = batch.map(({ externalId }) => externalId);
    await tx
      .deleteFrom('unbookedPayments')
      .where('platform', '=', platform)
      .where('externalId', 'in', ids)
      .execute();
    await tx.insert(
      'unbookedPayments',
      batch.flatMap(({ externalId, payments }) =>
        payments.map((paid) => ({ platform, externalId, ...paid })),
      ),
    );
  });
}

/** For a booking that is being deleted. */
export async function keepPaymentsOn(tx: Write, bookingId: string): Promise<void> {
  for (const { platform, externalId, last } of (await linkRowsOf(tx, [bookingId])).map(toLink)) {
    await keepUnbooked(tx, platform, [withoutBooking({ externalId, ...last })]);
  }
}

/** What stands between a booking's revenue and what the platform paid for the trip. */
function differencesOf(booking: Booked, { charges, amountCents, includesVat }: LastValues): Line[] {
  const has = (wanted: string) => charges.some(({ type }) => type === wanted);
  const itemised = totalOf(charges.filter(({ type }) => isRevenueCharge(type)));
  const theirs = has(TRIP_PRICE) ? itemised : amountCents;
  const cents = theirs - booking.priceCents - (includesVat ? booking.vatCents : 0);
  return [
    Math.abs(cents) <= 1
      ? { type: 'vat_rounding', label: 'VAT rounding', cents }
      : { type: 'price_difference', label: 'Difference from the prices kept here', cents },
    // An invoice that lists no charges is taken to hold the trip price, which must not show twice.
    ...(has(UNITEMISED)
      ? [{ type: UNITEMISED, label: chargeLabel(UNITEMISED), cents: itemised - theirs }]
      : []),
  ];
}

function linesOf(booking: Booked, last: LastValues): Line[] {
  const lines = last.charges.map((charge) => ({ ...charge, label: chargeLabel(charge.type) }));
  const others = lines.filter(({ type }) => !isRevenueCharge(type));
  if (isEarning(booking.status)) return [...others, ...differencesOf(booking, last)];

  const which = booking.status === 'cancelled' ? 'cancelled' : 'unstarted';
  const uncounted = lines
    .filter(({ type }) => isRevenueCharge(type))
    .map(({ type, label, cents }) => ({
      type: `${type}_${which}`,
      label: `${label} (${which} rentals)`,
      cents,
    }));
  return [...others, ...uncounted];
}

const importedEndingIn = (scope: Scope, { start, end }: Period) =>
  scope
    .from('bookings')
    .innerJoin('platformRentals as link', (join) => join.on(LINK_DRIVES_BOOKING))
    .select(['status', 'priceCents', 'vatCents', 'last'])
    // Naming every status lets the revenue index find the period.
    .where('status', 'in', BOOKING_STATUSES)
    .where('endAt', '>=', start)
    .where('endAt', '<', end)
    .execute();

async function unbookedIn(scope: Scope, { start, end }: Period): Promise<Line> {
  const { cents } = await scope
    .from('unbookedPayments')
    .select(sql<number>`coalesce(sum(cents), 0)`.as('cents'))
    .where('at', '>=', start)
    .where('at', '<', end)
    .executeTakeFirstOrThrow();
  return { type: 'unbooked', label: 'Rentals with no booking here', cents };
}

export async function platformAmountsIn(scope: Scope, period: Period): Promise<Finance['platformAmounts']> {
  const lines = (await importedEndingIn(scope, period)).flatMap((booking) =>
    linesOf(booking, JSON.parse(booking.last) as LastValues),
  );
  const sums = new Map<string, Line>();
  for (const line of [...lines, await unbookedIn(scope, period)]) {
    sums.set(line.type, { ...line, cents: line.cents + (sums.get(line.type)?.cents ?? 0) });
  }
  return [...sums.values()]
    .filter(({ cents }) => cents !== 0)
    .sort((a, b) => Math.abs(b.cents) - Math.abs(a.cents))
    .map(({ cents, ...line }) => ({ ...line, amount: fromCents(cents) }));
}
