import * as z from 'zod';
import { isEarning, isUpcoming, type BookingStatus } from '../booking-status';
import { divideRounded, fromCents, toCents } from '../money';
import { bookingQuery, type Booking, type BookingSource } from '../schemas/bookings';
import { id, instant } from '../schemas/fields';
import { periodOf, rentalDays, startOfDay, toIso, yearAt, type Period } from '../time';
import { clientWarningSchema } from './warnings';

/** A booking belongs to the year in which it starts, as in the list that these subtotals head. */
const yearSchema = z.object({
  year: z.int(),
  /** Of any status. */
  bookings: z.int(),
  rentals: z.int(),
  spent: z.number(),
  spentExVat: z.number(),
  upcoming: z.number(),
});
export type ClientYear = z.infer<typeof yearSchema>;

export const clientSummarySchema = z.object({
  days: z.int(),
  firstRentalAt: instant.nullable(),
  lastRentalAt: instant.nullable(),
  /** For one rental, VAT included; null with no rental. */
  averageSpent: z.number().nullable(),
  averageDays: z.number().nullable(),
  /** Over the rentals that have both mileages. */
  distance: z.int(),
  cancellations: z.int(),
  upcomingBookings: z.int(),
  usualVehicle: z
    .object({ id, plate: z.string(), make: z.string(), model: z.string(), rentals: z.int() })
    .nullable(),
  /** Newest first. */
  years: z.array(yearSchema),
  warnings: z.array(clientWarningSchema),
  /** Merges into this client that still stand. */
  merges: z.int(),
});
export type ClientSummary = z.infer<typeof clientSummarySchema>;

/** The history's filters. They narrow `years` and nothing else. */
export const clientSummaryQuery = bookingQuery.pick({ status: true, source: true });
export type ClientSummaryQuery = z.infer<typeof clientSummaryQuery>;

export interface HistoryRow extends Period {
  status: BookingStatus;
  source: BookingSource;
  vehicleId: string;
  exVatCents: number;
  vatCents: number;
  startMileage: number | null;
  endMileage: number | null;
}

export const historyRowOf = (booking: Booking): HistoryRow => ({
  ...booking,
  ...periodOf(booking),
  exVatCents: toCents(booking.priceExVat),
  vatCents: toCents(booking.vat),
});

function yearsOf(newestFirst: readonly HistoryRow[], timeZone: string): ClientYear[] {
  const inCents: ClientYear[] = [];
  let yearStart = Infinity;
  for (const row of newestFirst) {
    let sums = inCents.at(-1);
    if (!sums || row.start < yearStart) {
      const year = yearAt(row.start, timeZone);
      yearStart = startOfDay(`${year}-01-01`, timeZone);
      sums = { year, bookings: 0, rentals: 0, spent: 0, spentExVat: 0, upcoming: 0 };
      inCents.push(sums);
    }
    sums.bookings += 1;
    if (isUpcoming(row.status)) sums.upcoming += row.exVatCents + row.vatCents;
    if (!isEarning(row.status)) continue;
    sums.rentals += 1;
    sums.spent += row.exVatCents + row.vatCents;
    sums.spentExVat += row.exVatCents;
  }
  return inCents.map((sums) => ({
    ...sums,
    spent: fromCents(sums.spent),
    spentExVat: fromCents(sums.spentExVat),
    upcoming: fromCents(sums.upcoming),
  }));
}

/** The vehicle rented most often; of several, the one rented last. */
function mostRented(newestFirst: readonly HistoryRow[]): { id: string; rentals: number } | null {
  const counts = new Map<string, number>();
  for (const { vehicleId } of newestFirst) counts.set(vehicleId, (counts.get(vehicleId) ?? 0) + 1);
  let usual = null;
  for (const [id, rentals] of counts) if (!usual || rentals > usual.rentals) usual = { id, rentals };
  return usual;
}

const distanceOf = ({ startMileage, endMileage }: HistoryRow) =>
  startMileage === null || endMileage === null ? 0 : Math.max(0, endMileage - startMileage);

/** The figures of a client's page, from all their bookings. */
export function summariseHistory(
  rows: readonly HistoryRow[],
  timeZone: string,
  { status, source }: ClientSummaryQuery = {},
) {
  const newestFirst = [...rows].sort((a, b) => b.start - a.start);
  const rentals = newestFirst.filter((row) => isEarning(row.status));
  const sum = (figure: (row: HistoryRow) => number) => rentals.reduce((total, row) => total + figure(row), 0);
  const days = sum((row) => rentalDays(row, timeZone));
  const spentCents = sum((row) => row.exVatCents + row.vatCents);
  const [last, first] = [rentals[0], rentals.at(-1)];
  const shown = newestFirst.filter(
    (row) => (!status || status.includes(row.status)) && (!source || row.source === source),
  );
  return {
    days,
    firstRentalAt: first ? toIso(first.start) : null,
    lastRentalAt: last ? toIso(last.start) : null,
    averageSpent: last ? fromCents(divideRounded(spentCents, rentals.length)) : null,
    averageDays: last ? divideRounded(days * 10, rentals.length) / 10 : null,
    distance: sum(distanceOf),
    cancellations: rows.filter((row) => row.status === 'cancelled').length,
    upcomingBookings: rows.filter((row) => isUpcoming(row.status)).length,
    usualVehicle: mostRented(rentals),
    years: yearsOf(shown, timeZone),
  };
}
