import {
  fromCents,
  toIso,
  yearAt,
  type Feed,
  type Invoice,
  type InvoiceQuery,
  type InvoiceSummary,
} from '@fleet/domain';
import { sql } from 'kysely';
import { resolveClient } from '../clients/queries';
import { readFeed } from '../db/paging';
import type { Scope } from '../db/scope';
import type { InvoiceContent, InvoiceRow } from './tables';

export function presentInvoice({
  content,
  year,
  sequence,
  exVatCents,
  vatCents,
  ...same
}: InvoiceRow): Invoice {
  return {
    ...same,
    ...(JSON.parse(content) as InvoiceContent),
    totalExVat: fromCents(exVatCents),
    totalVat: fromCents(vatCents),
    totalIncVat: fromCents(exVatCents + vatCents),
    wasPaid: same.wasPaid === 1,
    pdfPath: `/invoices/${same.id}/pdf`,
    updatedAt: toIso(same.updatedAt),
  };
}

export const readInvoice = async (scope: Scope, id: string): Promise<Invoice> =>
  presentInvoice(await scope.get('invoices', id));

export async function listInvoices(scope: Scope, query: InvoiceQuery): Promise<Feed<Invoice>> {
  const { status, bookingId } = query;
  const client = query.clientId ? await resolveClient(scope, query.clientId) : null;
  if (bookingId) await scope.get('bookings', bookingId);
  return readFeed(scope, query, {
    feed: 'invoices',
    all: () => scope.from('invoices').selectAll(),
    filter: (all) => all.where((where) => where.and({ status, bookingId, clientId: client?.id })),
    order: { by: ['year', 'sequence'], descending: true },
    present: presentInvoice,
  });
}

export async function summariseInvoices(scope: Scope): Promise<InvoiceSummary> {
  const rows = await scope
    .from('invoices')
    .select([
      'status',
      sql<number>`count(*)`.as('count'),
      sql<number>`sum("exVatCents" + "vatCents")`.as('cents'),
    ])
    .groupBy('status')
    .execute();
  const totalOf = (status: Invoice['status']) => {
    const { count = 0, cents = 0 } = rows.find((row) => row.status === status) ?? {};
    return { count, totalIncVat: fromCents(cents) };
  };
  return { issued: totalOf('issued'), paid: totalOf('paid'), void: totalOf('void') };
}

/** Invoices are never deleted, so the last of the year gives the next, with no counter to fall out of step. */
export async function nextInvoiceSequence(scope: Scope): Promise<number> {
  const { last } = await scope
    .from('invoices')
    .select(sql<number | null>`max(sequence)`.as('last'))
    .where('year', '=', yearAt(scope.now, scope.business.timeZone))
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}
