import type { Invoice, InvoiceStatus } from '@fleet/domain';
import type { Flag, Scoped } from '../db/columns';

/** The invoice's own copy of all that it says. It never changes. */
export type InvoiceContent = Pick<Invoice, 'seller' | 'buyer' | 'footer' | 'currency' | 'lines'>;

export interface InvoiceRow extends Scoped {
  id: string;
  bookingId: string;
  clientId: string;
  year: number;
  sequence: number;
  number: string;
  issueDate: string;
  /** JSON of an `InvoiceContent`. */
  content: string;
  exVatCents: number;
  vatCents: number;
  status: InvoiceStatus;
  wasPaid: Flag;
}

export interface InvoiceTables {
  invoices: InvoiceRow;
}
