import { EARNING_STATUSES, type Period } from '@fleet/domain';
import { sql } from 'kysely';
import { overlapping } from '../bookings/queries';
import type { Scope } from '../db/scope';

export interface RevenueCents {
  rentals: number;
  exVatCents: number;
  vatCents: number;
}

const SUMS = [
  sql<number>`count(*)`.as('rentals'),
  sql<number>`coalesce(sum("priceCents"), 0)`.as('exVatCents'),
  sql<number>`coalesce(sum("vatCents"), 0)`.as('vatCents'),
] as const;

const earning = (scope: Scope) => scope.from('bookings').where('status', 'in', EARNING_STATUSES);

/** A booking counts in the period that its end falls in. */
const countedIn = (scope: Scope, { start, end }: Period) =>
  earning(scope).where('endAt', '>=', start).where('endAt', '<', end);

export const revenueIn = (scope: Scope, period: Period): Promise<RevenueCents> =>
  countedIn(scope, period).select(SUMS).executeTakeFirstOrThrow();

export const revenueByVehicle = (scope: Scope, period: Period) =>
  countedIn(scope, period)
    .select(['vehicleId', ...SUMS])
    .groupBy('vehicleId')
    .execute();

export const revenueByVatRate = (scope: Scope, period: Period) =>
  countedIn(scope, period)
    .select(['vatBp', ...SUMS])
    .groupBy('vatBp')
    .orderBy('vatBp', 'desc')
    .execute();

export const conflictsCountedIn = (scope: Scope, period: Period) =>
  countedIn(scope, period).select('id').where('conflictsWith', 'is not', null).orderBy('endAt').execute();

export const rentedDuring = (scope: Scope, period: Period) =>
  earning(scope)
    .select(['vehicleId', 'startAt as start', 'endAt as end'])
    .where(overlapping(scope, period))
    .where('endAt', '<', period.end + scope.business.longestBookingMs)
    .execute();
