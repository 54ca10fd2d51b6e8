import type { InspectionKind, PersonName } from '@fleet/domain';
import { sql } from 'kysely';
import type { BookingRow } from '../../bookings/tables';
import type { Scope, Write } from '../../db/scope';
import { notFound } from '../../errors';
import { LINK_DRIVES_BOOKING } from '../links';
import type { PlatformTables } from '../tables';
import { looksLikeTwins, oursAndTheirs, type Sourced } from './rules';

export type NamedBooking = BookingRow & Sourced & PersonName;
type Decision = PlatformTables['overlapDecisions']['decision'];

const ofClient = (column: keyof PersonName) =>
  sql<string>`(select ${sql.ref(column)} from clients
    where clients."businessId" = bookings."businessId" and clients.id = bookings."clientId")`.as(column);

const inspectionsOf = (kind: InspectionKind) =>
  sql<number>`(select count(*) from inspections
    where inspections."businessId" = bookings."businessId" and inspections."bookingId" = bookings.id and kind = ${kind})`;

/** Bookings with their client's name and the way they came in. */
export const namedBookings = (scope: Scope) =>
  scope
    .from('bookings')
    .leftJoin('platformRentals as link', (join) => join.on(LINK_DRIVES_BOOKING))
    .selectAll('bookings')
    .select(['link.via', ofClient('firstName'), ofClient('lastName')])
    .select([inspectionsOf('checkout').as('checkouts'), inspectionsOf('return').as('returns')]);

export async function namedBooking(scope: Scope, id: string): Promise<NamedBooking> {
  const booking = await namedBookings(scope).where('bookings.id', '=', id).executeTakeFirst();
  if (!booking) throw notFound('booking');
  return booking;
}

export const pairKey = (a: string, b: string): string => [a, b].sort().join('_');

export async function decideOverlap(tx: Write, pair: string, decision: Decision): Promise<void> {
  await tx.deleteFrom('overlapDecisions').where('pair', '=', pair).execute();
  await tx.insert('overlapDecisions', [{ pair, decision }]);
}

export interface Overlap {
  pair: string;
  ours: NamedBooking;
  theirs: NamedBooking;
  /** A person chose to keep both. */
  accepted: boolean;
  likelyTwins: boolean;
}

/** Every pair of bookings in conflict, worked out from current data. */
export async function overlapsOf(scope: Scope): Promise<Overlap[]> {
  const bookings = await namedBookings(scope).where('conflictsWith', 'is not', null).execute();
  if (bookings.length === 0) return [];
  const byId = new Map(bookings.map((booking) => [booking.id, booking]));
  const decided = await scope.from('overlapDecisions').select(['pair', 'decision']).execute();
  const decisions = new Map(decided.map(({ pair, decision }) => [pair, decision]));

  const overlaps: Overlap[] = [];
  const twinCounts = new Map<string, number>();
  for (const booking of bookings) {
    for (const otherId of booking.conflictsWith?.split(' ') ?? []) {
      const other = byId.get(otherId);
      if (!other || otherId < booking.id) continue;
      const pair = pairKey(booking.id, otherId);
      const likelyTwins = !decisions.has(pair) && looksLikeTwins(booking, other);
      if (likelyTwins)
        for (const id of [booking.id, otherId]) twinCounts.set(id, (twinCounts.get(id) ?? 0) + 1);
      overlaps.push({
        pair,
        ...oursAndTheirs(booking, other),
        accepted: decisions.get(pair) === 'keep_both',
        likelyTwins,
      });
    }
  }
  // A booking that could be the twin of two others is left to a person.
  for (const overlap of overlaps) {
    overlap.likelyTwins &&= twinCounts.get(overlap.ours.id) === 1 && twinCounts.get(overlap.theirs.id) === 1;
  }
  return overlaps;
}

export const joinsInto = (scope: Scope, bookingId: string) =>
  scope.from('bookingJoins').selectAll().where('bookingId', '=', bookingId).orderBy('at', 'desc').execute();
