import { isEarning, isUpcoming } from '../booking-status';
import { sumAmounts } from '../money';
import type { Booking } from '../schemas/bookings';
import type { ClientTotals } from './schemas';
import type { Invoice } from '../schemas/invoices';

type PricedBooking = Pick<Booking, 'status' | 'priceExVat' | 'totalIncVat'>;
type BilledInvoice = Pick<Invoice, 'status' | 'totalIncVat'>;

const sumIncVat = (rows: readonly { totalIncVat: number }[]) =>
  sumAmounts(rows.map((row) => row.totalIncVat));

/** The definition of a client's totals. The server restates it in SQL, and a property test holds the two together. */
export function clientTotals(
  bookings: readonly PricedBooking[],
  invoices: readonly BilledInvoice[],
): ClientTotals {
  const earning = bookings.filter((booking) => isEarning(booking.status));
  return {
    rentals: earning.length,
    spent: sumIncVat(earning),
    spentExVat: sumAmounts(earning.map((booking) => booking.priceExVat)),
    upcoming: sumIncVat(bookings.filter((booking) => isUpcoming(booking.status))),
    invoiced: sumIncVat(invoices.filter((invoice) => invoice.status !== 'void')),
    paid: sumIncVat(invoices.filter((invoice) => invoice.status === 'paid')),
    owed: sumIncVat(invoices.filter((invoice) => invoice.status === 'issued')),
  };
}

/** What the server works out for a client who has only just been added. */
export const NO_CLIENT_HISTORY = {
  totals: clientTotals([], []),
  bookingCount: 0,
  rentingNow: false,
  lastRentalAt: null,
  plateKeys: [],
  fromPlatform: false,
  doNotRent: null,
  erased: false,
};
