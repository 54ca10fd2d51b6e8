import {
  feedOf,
  invoicePatchSchema,
  invoiceQuery,
  invoiceSchema,
  invoiceSummarySchema,
  newInvoiceSchema,
} from '@fleet/domain';
import type { Api } from '../http/api';
import { issueInvoice, setInvoiceStatus } from './invoices';
import { invoicePdf } from './pdf';
import { listInvoices, readInvoice, summariseInvoices } from './queries';

export function invoiceRoutes(api: Api): void {
  api.write({
    method: 'POST',
    url: '/bookings/:id/invoice',
    summary: 'Issue the next invoice number for a booking',
    body: newInvoiceSchema,
    response: invoiceSchema,
    status: 201,
    write: (tx, { params, body }) => issueInvoice(tx, params.id, body ?? {}),
    answer: readInvoice,
  });
  api.read({
    url: '/invoices',
    summary: 'List invoices, newest first, or follow their changes with updatedSince',
    query: invoiceQuery,
    response: feedOf(invoiceSchema),
    run: (scope, { query }) => listInvoices(scope, query),
  });
  api.read({
    url: '/invoices/summary',
    summary: 'The number and total of invoices in each status',
    response: invoiceSummarySchema,
    run: summariseInvoices,
  });
  api.read({
    url: '/invoices/:id',
    summary: 'Read an invoice',
    response: invoiceSchema,
    run: (scope, { params }) => readInvoice(scope, params.id),
  });
  api.write({
    method: 'PATCH',
    url: '/invoices/:id',
    summary: 'Mark an invoice paid, or void it',
    body: invoicePatchSchema,
    response: invoiceSchema,
    write: (tx, { params, body }) => setInvoiceStatus(tx, params.id, body.status),
    answer: readInvoice,
  });
  api.read({
    url: '/invoices/:id/pdf',
    summary: 'The invoice as a PDF',
    response: 'application/pdf',
    run: (scope, { params }) => invoicePdf(scope, api.services.files, params.id),
  });
}
