import * as z from 'zod';
import { day, flag, id, oneOf, recordFields } from './fields';
import { feedQuery } from './lists';

export const INVOICE_STATUSES = ['issued', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

const invoiceLineSchema = z.object({
  label: z.string(),
  qty: z.number(),
  unitExVat: z.number(),
  vatRate: z.number(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

export const invoiceSchema = z.object({
  ...recordFields,
  bookingId: id,
  clientId: id,
  number: z.string(),
  issueDate: day,
  /** Seller and buyer as they were on the day of issue. */
  seller: z.object({ name: z.string(), legalId: z.string(), vatNumber: z.string(), address: z.string() }),
  buyer: z.object({
    name: z.string(),
    company: z.string().nullable(),
    legalId: z.string().nullable(),
    address: z.string().nullable(),
  }),
  footer: z.string(),
  currency: z.string(),
  lines: z.array(invoiceLineSchema),
  totalExVat: z.number(),
  totalVat: z.number(),
  totalIncVat: z.number(),
  status: oneOf(INVOICE_STATUSES),
  /** Stays true after voiding, so that a reissue can ask whether it is already paid. */
  wasPaid: z.boolean(),
  pdfPath: z.string(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const newInvoiceSchema = z.object({ id: id.optional(), paid: flag.optional() }).nullish();
export const invoicePatchSchema = z.strictObject(
  { status: oneOf(['paid', 'void']) },
  'An issued invoice is never edited: only its status changes.',
);

export const invoiceQuery = feedQuery.extend({
  status: oneOf(INVOICE_STATUSES).optional(),
  clientId: id.optional(),
  bookingId: id.optional(),
});
export type InvoiceQuery = z.infer<typeof invoiceQuery>;

const statusTotal = z.object({ count: z.int(), totalIncVat: z.number() });
export const invoiceSummarySchema = z.object({ issued: statusTotal, paid: statusTotal, void: statusTotal });
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;
