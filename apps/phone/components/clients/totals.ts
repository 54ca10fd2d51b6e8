import {
  EARNING_STATUSES,
  formatCount,
  UPCOMING_STATUSES,
  type BookingStatus,
  type Client,
  type InvoiceStatus,
} from '@fleet/domain';
import type { Format } from '@/hooks/useFormat';

interface Total {
  label: string;
  /** What it adds up, in the user's words. */
  definition: string;
  /** What stands in place of the rows when there are none. */
  empty: string;
  rows: { statuses: readonly BookingStatus[] } | { invoices: InvoiceStatus };
}

const rentals = { rows: { statuses: EARNING_STATUSES }, empty: 'No rentals yet' };

export const TOTALS = {
  spent: { label: 'Total spent', definition: 'Active and completed bookings, VAT included.', ...rentals },
  rentals: { label: 'Rentals', definition: 'Active and completed bookings.', ...rentals },
  days: { label: 'Days', definition: 'Each started day of a rental counts as one.', ...rentals },
  upcoming: {
    label: 'Upcoming',
    definition: 'Pending and confirmed bookings, VAT included.',
    rows: { statuses: UPCOMING_STATUSES },
    empty: 'Nothing booked ahead',
  },
  paid: {
    label: 'Paid',
    definition: 'Invoices marked paid.',
    rows: { invoices: 'paid' },
    empty: 'No paid invoices',
  },
  owed: {
    label: 'Owed',
    definition: 'Invoices issued and not yet paid.',
    rows: { invoices: 'issued' },
    empty: 'No unpaid invoices',
  },
} satisfies Record<string, Total>;
export type TotalName = keyof typeof TOTALS;

export const isTotalName = (name: string): name is TotalName => Object.keys(TOTALS).includes(name);

/** A total as a tile shows it. `days` is unknown until the history has been summed. */
export function tileOf(name: TotalName, { totals }: Client, days: number | undefined, { money }: Format) {
  const { label } = TOTALS[name];
  if (name === 'days') return { label, value: days === undefined ? '—' : formatCount(days) };
  if (name === 'rentals') return { label, value: formatCount(totals.rentals) };
  const value = money(totals[name]);
  if (name === 'spent') return { label, value, caption: `${money(totals.spentExVat)} excl. VAT` };
  if (name !== 'owed') return { label, value };
  const tone = totals.owed > 0 ? ('warning' as const) : undefined;
  return { label, value, tone, caption: `${money(totals.invoiced)} invoiced` };
}
