// What a booking's page shows of the platform, and the ways out of a conflict.
import {
  chargeLabel,
  COMMISSION,
  formatPeriod,
  fromCents,
  isRevenueCharge,
  isUpcoming,
  periodOf,
  platformName,
  toIso,
} from '@fleet/domain';
import type {
  Booking,
  BookingConflict,
  ClientMatch,
  Page,
  PageQuery,
  PlatformDetails,
  Twin,
  VehicleMatch,
} from '@fleet/domain';
import { overlapping, periodOfRow, readBooking, readBookings } from '../bookings/queries';
import type { Scope } from '../db/scope';
import { notFound } from '../errors';
import { presentVehicle } from '../vehicles/rows';
import { latestFirst, pageBy } from './in-memory-page';
import { joinsInto, namedBooking, overlapsOf, pairKey } from './joins/queries';
import { whyNotJoinable } from './joins/rules';
import { snapshotOf } from './joins/snapshot';
import { drives, linkRowsOf, toLink } from './links';

const VEHICLE_MATCH_TEXT: Record<VehicleMatch, string> = {
  externalId: 'Matched by its id on the platform',
  plate: 'Matched by its plate',
  created: 'Added by the import',
};

const CLIENT_MATCH_TEXT: Record<ClientMatch, string> = {
  externalId: 'Matched by their id on the platform',
  licence: 'Matched by licence number and name',
  phone: 'Matched by phone number and name',
  email: 'Matched by e-mail and name',
  name: 'Same full name as on another imported rental',
  created: 'Added by the import',
};

export async function readPlatformDetails(scope: Scope, bookingId: string): Promise<PlatformDetails> {
  const booking = await scope.get('bookings', bookingId);
  const row = (await linkRowsOf(scope, [bookingId])).find((link) => drives(link, booking));
  if (!row) throw notFound('platform rental');
  const { platform, externalId, via, vehicleMatch, clientMatch, last } = toLink(row);
  const commission = last.charges.find(({ type }) => type === COMMISSION)?.cents ?? 0;
  return {
    platform,
    externalId,
    via,
    importedAt: toIso(row.updatedAt),
    vehicleMatch: { by: vehicleMatch, text: VEHICLE_MATCH_TEXT[vehicleMatch] },
    clientMatch: { by: clientMatch, text: CLIENT_MATCH_TEXT[clientMatch] },
    start: toIso(last.start),
    end: toIso(last.end),
    amount: fromCents(last.amountCents),
    amountIncludesVat: last.includesVat,
    charges: last.charges.map(({ type, cents }) => ({
      type,
      label: chargeLabel(type),
      amount: fromCents(cents),
      inRevenue: isRevenueCharge(type),
    })),
    commission: last.payoutCents === null ? null : fromCents(commission),
    payout: last.payoutCents === null ? null : fromCents(last.payoutCents),
    joins: (await joinsInto(scope, bookingId)).map((join) => {
      const { kept, removed } = snapshotOf(join);
      const ours = kept.platform ? `rental ${kept.externalId} from a file` : 'a booking typed here';
      const when = formatPeriod(periodOfRow(kept), scope.business.timeZone);
      const text = `${platformName(removed.platform ?? '')} rental ${removed.externalId} was joined with ${ours} (${when}).`;
      return { id: join.id, at: toIso(join.at), text };
    }),
  };
}

async function withFreeVehicles(scope: Scope, booking: Booking) {
  if (!isUpcoming(booking.status)) return { booking, freeVehicles: [] };
  const holding = await scope
    .from('bookings')
    .select(['vehicleId', 'status'])
    .where(overlapping(scope, periodOf(booking)))
    .execute();
  const taken = new Set(
    holding.filter(({ status }) => status !== 'cancelled').map(({ vehicleId }) => vehicleId),
  );
  const fleet = await scope.from('vehicles').selectAll().orderBy('plateKey').execute();
  const category = fleet.find(({ id }) => id === booking.vehicleId)?.category.toLowerCase();
  const freeVehicles = fleet
    .filter(({ id, archived, status }) => !taken.has(id) && !archived && status === 'available')
    .map((row) => ({
      ...presentVehicle(row),
      sameCategory: row.category !== '' && row.category.toLowerCase() === category,
    }))
    .sort((a, b) => Number(b.sameCategory) - Number(a.sameCategory));
  return { booking, freeVehicles };
}

export async function readConflict(scope: Scope, bookingId: string): Promise<BookingConflict> {
  const [booking, named] = [await readBooking(scope, bookingId), await namedBooking(scope, bookingId)];
  const twins = new Set((await overlapsOf(scope)).filter((one) => one.likelyTwins).map(({ pair }) => pair));
  const others = [];
  for (const other of await readBookings(scope, booking.conflictsWith)) {
    others.push({
      ...(await withFreeVehicles(scope, other)),
      likelyTwin: twins.has(pairKey(bookingId, other.id)),
      cannotJoin: whyNotJoinable(named, await namedBooking(scope, other.id)),
    });
  }
  return { ...(await withFreeVehicles(scope, booking)), others };
}

export async function listTwins(scope: Scope, query: PageQuery): Promise<Page<Twin>> {
  const twins = (await overlapsOf(scope)).filter((overlap) => overlap.likelyTwins);
  const { items, next } = pageBy(twins, ({ theirs, pair }) => latestFirst(theirs.startAt) + pair, query);
  const bookings = await readBookings(
    scope,
    items.flatMap(({ ours, theirs }) => [ours.id, theirs.id]),
  );
  const byId = new Map(bookings.map((booking) => [booking.id, booking]));
  return {
    items: items.flatMap((twin) => {
      const [ours, theirs] = [byId.get(twin.ours.id), byId.get(twin.theirs.id)];
      return ours && theirs ? [{ ours, theirs }] : [];
    }),
    next,
  };
}
