import {
  fromBasisPoints,
  fromCents,
  fullName,
  isUnfinished,
  toIso,
  UNFINISHED_STATUSES,
  type Booking,
  type BookingQuery,
  type Feed,
  type InvoiceStatus,
  type Period,
} from '@fleet/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { resolveClient } from '../clients/queries';
import { readInBatches } from '../db/batches';
import { readFeed } from '../db/paging';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/schema';
import type { Scope } from '../db/scope';
import { notFound } from '../errors';
import type { BookingRow } from './tables';

export const periodOfRow = ({ startAt, endAt }: Pick<BookingRow, 'startAt' | 'endAt'>): Period => ({
  start: startAt,
  end: endAt,
});

// The bound on the start lets an index find them without reading all that came before.
const earliestStart = (scope: Scope, endsAfter: number) => endsAfter - scope.business.longestBookingMs;

const endingAfter = (instant: number, earliest: number) =>
  sql<SqlBool>`bookings."startAt" > ${earliest} and bookings."endAt" > ${instant}`;

/** The condition that a booking overlaps a period. */
export const overlapping = (scope: Scope, { start, end }: Period) =>
  sql<SqlBool>`${endingAfter(start, earliestStart(scope, start))} and bookings."startAt" < ${end}`;

const holding = prepared(
  (db, given: { businessId: string; vehicleId: string; earliestStart: number; start: number; end: number }) =>
    db
      .selectFrom('bookings')
      .select(['id', 'startAt', 'endAt', 'conflictsWith'])
      .where('businessId', '=', given.businessId)
      .where('vehicleId', '=', given.vehicleId)
      .where(endingAfter(given.start, given.earliestStart))
      .where('startAt', '<', given.end)
      .where('status', '!=', 'cancelled'),
);

/** A vehicle's uncancelled bookings that overlap a period. */
export const bookingsHolding = (scope: Scope, vehicleId: string, { start, end }: Period) =>
  holding(scope.unscoped, {
    businessId: scope.business.id,
    vehicleId,
    earliestStart: earliestStart(scope, start),
    start,
    end,
  });

// Spelt out as in the partial index that holds these few bookings, or SQLite would not use it.
const IS_UNFINISHED = sql<SqlBool>`bookings.status in (${sql.join(UNFINISHED_STATUSES.map((status) => sql.lit(status)))})`;

interface ShownRow extends BookingRow {
  firstName: string | null;
  lastName: string | null;
  invoiceNumber: string | null;
  invoiceStatus: InvoiceStatus | null;
}

// Left joins keep the bookings as the table that drives the query.
const shown = (bookings: SelectQueryBuilder<Tables, 'bookings', object>) =>
  bookings
    .leftJoin('clients', (join) =>
      join.on(
        sql<SqlBool>`clients."businessId" = bookings."businessId" and clients.id = bookings."clientId"`,
      ),
    )
    .leftJoin('invoices', (join) =>
      join.on(sql<SqlBool>`invoices."businessId" = bookings."businessId" and invoices.id = "invoiceId"`),
    )
    .selectAll('bookings')
    .select([
      'clients.firstName',
      'clients.lastName',
      'invoices.number as invoiceNumber',
      'invoices.status as invoiceStatus',
    ]);

const presentBooking = (row: ShownRow): Booking => ({
  id: row.id,
  businessId: row.businessId,
  vehicleId: row.vehicleId,
  clientId: row.clientId,
  clientName: fullName({ firstName: row.firstName ?? '', lastName: row.lastName ?? '' }),
  start: toIso(row.startAt),
  end: toIso(row.endAt),
  status: row.status,
  source: row.platform ? 'platform' : 'manual',
  platform: row.platform,
  externalId: row.externalId,
  priceExVat: fromCents(row.priceCents),
  vatRate: fromBasisPoints(row.vatBp),
  vat: fromCents(row.vatCents),
  totalIncVat: fromCents(row.priceCents + row.vatCents),
  deposit: fromCents(row.depositCents),
  startMileage: row.startMileage,
  endMileage: row.endMileage,
  notes: row.notes,
  conflictsWith: row.conflictsWith?.split(' ') ?? [],
  invoice:
    row.invoiceId && row.invoiceNumber && row.invoiceStatus
      ? { id: row.invoiceId, number: row.invoiceNumber, status: row.invoiceStatus }
      : null,
  damageCount: row.damageCount,
  updatedAt: toIso(row.updatedAt),
});

export async function readBookings(scope: Scope, ids: readonly string[]): Promise<Booking[]> {
  const rows = await readInBatches(ids, (batch) =>
    shown(scope.from('bookings')).where('bookings.id', 'in', batch).execute(),
  );
  return rows.sort((a, b) => a.startAt - b.startAt).map(presentBooking);
}

const findShown = prepared((db, { businessId, id }: { businessId: string; id: string }) =>
  shown(db.selectFrom('bookings'))
    .where('bookings.businessId', '=', businessId)
    .where('bookings.id', '=', id),
);

export async function readBooking(scope: Scope, id: string): Promise<Booking> {
  const [row] = await findShown(scope.unscoped, { businessId: scope.business.id, id });
  if (!row) throw notFound('booking');
  return presentBooking(row);
}

export async function listBookings(scope: Scope, query: BookingQuery): Promise<Feed<Booking>> {
  const { from, to, vehicleId, status, source, inConflict } = query;
  const client = query.clientId ? await resolveClient(scope, query.clientId) : null;
  if (vehicleId) await scope.get('vehicles', vehicleId);

  return readFeed(scope, query, {
    feed: 'bookings',
    all: () => shown(scope.from('bookings')),
    filter: (all) => {
      let found = all;
      if (from) found = found.where(endingAfter(Date.parse(from), earliestStart(scope, Date.parse(from))));
      if (to) found = found.where('startAt', '<', Date.parse(to));
      if (client) found = found.where('bookings.clientId', '=', client.id);
      if (vehicleId) found = found.where('vehicleId', '=', vehicleId);
      if (status) found = found.where('bookings.status', 'in', [...new Set(status)]);
      if (status?.every(isUnfinished)) found = found.where(IS_UNFINISHED);
      if (source) found = found.where('platform', source === 'manual' ? 'is' : 'is not', null);
      if (inConflict !== undefined) found = found.where('conflictsWith', inConflict ? 'is not' : 'is', null);
      return found;
    },
    order: { by: ['startAt', 'bookings.id'], descending: query.order !== 'oldest' },
    present: presentBooking,
  });
}
