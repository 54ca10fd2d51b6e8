import { randomUUID } from 'node:crypto';
import {
  canInvoice,
  dayAt,
  formatPeriod,
  fromBasisPoints,
  fromCents,
  yearAt,
  type InvoiceStatus,
} from '@fleet/domain';
import { periodOfRow } from '../bookings/queries';
import { saveBookings } from '../bookings/save';
import type { BookingRow } from '../bookings/tables';
import { buyerOf } from '../clients/rows';
import { refreshClientTotals } from '../clients/totals-queries';
import { toFlag } from '../db/columns';
import type { Write } from '../db/scope';
import { forbiddenByRule } from '../errors';
import { nextInvoiceSequence } from './queries';
import type { InvoiceContent } from './tables';

async function contentFor(tx: Write, booking: BookingRow): Promise<InvoiceContent> {
  const { name, legalId, vatNumber, address, invoiceFooter, currency, timeZone } = tx.business;
  const client = await tx.get('clients', booking.clientId);
  if (client.erased)
    throw forbiddenByRule('client_erased', 'This client was erased, so an invoice cannot name them.');
  const { make, model, plate } = await tx.get('vehicles', booking.vehicleId);
  const label = `Rental of ${make} ${model} (${plate})\n${formatPeriod(periodOfRow(booking), timeZone)}`;
  return {
    seller: { name, legalId, vatNumber, address },
    buyer: buyerOf(client),
    footer: invoiceFooter,
    currency,
    lines: [
      { label, qty: 1, unitExVat: fromCents(booking.priceCents), vatRate: fromBasisPoints(booking.vatBp) },
    ],
  };
}

export async function issueInvoice(
  tx: Write,
  bookingId: string,
  given: { id?: string; paid?: boolean },
): Promise<string> {
  const booking = await tx.get('bookings', bookingId);
  if (!canInvoice(booking.status)) {
    throw forbiddenByRule(
      'status_order',
      `This booking is ${booking.status}. Confirm it before invoicing it.`,
    );
  }
  if (booking.invoiceId) {
    const { number } = await tx.get('invoices', booking.invoiceId);
    throw forbiddenByRule(
      'already_invoiced',
      `This booking already has invoice ${number}. Void it to issue another.`,
    );
  }
  const { id = randomUUID(), paid = false } = given;
  const { invoicePrefix, timeZone } = tx.business;
  const year = yearAt(tx.now, timeZone);
  const sequence = await nextInvoiceSequence(tx);
  await tx.insert('invoices', [
    {
      id,
      bookingId,
      clientId: booking.clientId,
      year,
      sequence,
      number: `${invoicePrefix}-${year}-${String(sequence).padStart(4, '0')}`,
      issueDate: dayAt(tx.now, timeZone),
      content: JSON.stringify(await contentFor(tx, booking)),
      exVatCents: booking.priceCents,
      vatCents: booking.vatCents,
      status: paid ? 'paid' : 'issued',
      wasPaid: toFlag(paid),
    },
  ]);
  await saveBookings(tx, [{ before: booking, after: { ...booking, invoiceId: id } }]);
  return id;
}

export async function setInvoiceStatus(
  tx: Write,
  id: string,
  status: Exclude<InvoiceStatus, 'issued'>,
): Promise<string> {
  const invoice = await tx.get('invoices', id);
  if (invoice.status === status) return id;
  if (invoice.status === 'void')
    throw forbiddenByRule('invoice_void', `Invoice ${invoice.number} is void and cannot change.`);

  await tx.patch('invoices', id, { status, wasPaid: status === 'paid' ? 1 : invoice.wasPaid });
  // The booking shows its invoice's status, so it changes either way.
  await tx.patch('bookings', invoice.bookingId, { invoiceId: status === 'void' ? null : id });
  await refreshClientTotals(tx, [invoice.clientId]);
  return id;
}
