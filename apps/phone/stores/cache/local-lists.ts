import { bookingQuery, overlaps, periodOf, type Booking, type Inspection, type Invoice } from '@fleet/domain';
import type { Query } from '../../services/api';
import type { Kind, Records, Table } from '../records';
import type { Listing } from './questions';

/** A list's query, restated for the records on the device. */
export interface LocalRules<Row> {
  filter(row: Row): boolean;
  compare(a: Row, b: Row): number;
}

const ascending = (a: string, b: string) => (a < b ? -1 : Number(a > b));

const hasFields = <Row>(row: Row, query: Query, names: (keyof Row & string)[]) =>
  names.every((name) => !query[name] || query[name] === row[name]);

function bookingRules(query: Query): LocalRules<Booking> {
  const statuses = bookingQuery.shape.status.safeParse(query.status || undefined).data;
  const bound = (name: string, open: number) => (query[name] ? Date.parse(String(query[name])) : open);
  const window = { start: bound('from', -Infinity), end: bound('to', Infinity) };
  return {
    filter: (booking) =>
      hasFields(booking, query, ['clientId', 'vehicleId', 'source']) &&
      (statuses?.includes(booking.status) ?? true) &&
      (!query.inConflict || booking.conflictsWith.length > 0) &&
      overlaps(periodOf(booking), window),
    compare: (a, b) => ascending(a.start + a.id, b.start + b.id) * (query.order === 'oldest' ? 1 : -1),
  };
}

const invoiceRules = (query: Query): LocalRules<Invoice> => ({
  filter: (invoice) => hasFields(invoice, query, ['status', 'clientId', 'bookingId']),
  compare: (a, b) => ascending(b.issueDate + b.number, a.issueDate + a.number),
});

const inspectionRules = (query: Query): LocalRules<Inspection> => ({
  filter: (inspection) => hasFields(inspection, query, ['bookingId', 'vehicleId']),
  compare: (a, b) => ascending(b.at, a.at),
});

export const BUILT_IN_RULES: { [K in Kind]?: (query: Query) => LocalRules<Records[K]> } = {
  bookings: bookingRules,
  invoices: invoiceRules,
  inspections: inspectionRules,
};

export const localRows = <K extends Kind>(table: Table<K>, rules: LocalRules<Records[K]>): Records[K][] =>
  [...table.values()].filter(rules.filter).sort(rules.compare);

/** The server's rows in the server's order, corrected for what was queued or changed since it answered. */
export function listedRows<K extends Kind>(
  listing: Listing,
  table: Table<K>,
  queuedIds: ReadonlySet<string>,
  rules?: LocalRules<Records[K]>,
): Records[K][] {
  const listed = (listing.ids ?? []).flatMap((id) => table.get(id) ?? []) as Records[K][];
  if (!rules) return listed;

  const isNewer = (row: Records[K]) => row.updatedAt > (listing.asOf ?? '') || queuedIds.has(row.id);
  const rows = listed.filter((row) => !isNewer(row) || rules.filter(row));
  const listedIds = new Set(listing.ids);
  const added = [...table.values()]
    .filter((row) => isNewer(row) && !listedIds.has(row.id) && rules.filter(row))
    .sort(rules.compare);

  const merged: Records[K][] = [];
  let taken = 0;
  for (const row of rows) {
    for (let next = added[taken]; next && rules.compare(next, row) < 0; next = added[++taken])
      merged.push(next);
    merged.push(row);
  }
  return listing.next ? merged : merged.concat(added.slice(taken));
}
