import {
  bookingSchema,
  CLIENT_FIELD_LABELS,
  clientFields,
  clientSchema,
  dayAt,
  formatPhone,
  inspectionSchema,
  invoiceSchema,
  MERGE_FIELDS,
  toIso,
  type Client,
  type ClientSearch,
} from '@fleet/domain';
import Papa from 'papaparse';
import * as z from 'zod';
import { readBookings } from '../bookings/queries';
import type { BusinessRow } from '../business/tables';
import { readInBatches } from '../db/batches';
import type { Scope } from '../db/scope';
import { presentInspection } from '../inspections/queries';
import { presentInvoice } from '../invoices/queries';
import { directoryOf } from './directory';
import { bookingsOf, invoicesOf } from './history-queries';
import { familyOf } from './merge-queries';
import { readClient, readClients } from './queries';
import { clientFieldsOf } from './rows';

export const clientExportSchema = z.object({
  exportedAt: z.string(),
  client: clientSchema,
  platformIds: z.array(z.object({ source: z.string(), externalId: z.string() })),
  /** As they were when merged into this client. */
  mergedRecords: z.array(clientFields),
  bookings: z.array(bookingSchema),
  inspections: z.array(inspectionSchema),
  invoices: z.array(invoiceSchema),
});

/** All that the business holds about one person. */
export async function exportClient(scope: Scope, id: string): Promise<z.infer<typeof clientExportSchema>> {
  const client = await readClient(scope, id);
  const bookingIds = bookingsOf(scope, client.id).select('id');
  const inspections = scope
    .from('inspections')
    .selectAll()
    .where('bookingId', 'in', bookingIds)
    .orderBy('at');
  const platformIds = scope
    .from('clientExternalIds')
    .select(['source', 'externalId'])
    .where('recordId', '=', client.id);
  const merged = await scope.findAll('clients', (await familyOf(scope, client.id)).slice(1));
  return {
    exportedAt: toIso(scope.now),
    client,
    platformIds: await platformIds.execute(),
    mergedRecords: merged.map(clientFieldsOf),
    bookings: await readBookings(
      scope,
      (await bookingIds.execute()).map((row) => row.id),
    ),
    inspections: (await inspections.execute()).map(presentInspection),
    invoices: (await invoicesOf(scope, client.id).execute()).map(presentInvoice),
  };
}

type Column = [heading: string, cell: (client: Client) => string | number | null];

function columnsFor({ country, currency, timeZone }: BusinessRow, decimalMark: string): Column[] {
  const money = (amount: number) => amount.toFixed(2).replace('.', decimalMark);
  const shown = (client: Client) => client.phone && formatPhone(client.phone, country);
  return [
    ...MERGE_FIELDS.map((key): Column => [
      CLIENT_FIELD_LABELS[key],
      key === 'phone' ? shown : (client) => client[key],
    ]),
    ['Notes', (client) => client.notes],
    ['Do not rent', (client) => client.doNotRent?.reason ?? null],
    ['Archived', (client) => (client.archived ? 'Yes' : 'No')],
    ['Rentals', (client) => client.totals.rentals],
    ['Last rental', ({ lastRentalAt }) => lastRentalAt && dayAt(Date.parse(lastRentalAt), timeZone)],
    [`Total spent (${currency})`, (client) => money(client.totals.spent)],
    [`Spent before VAT (${currency})`, (client) => money(client.totals.spentExVat)],
    [`Owed (${currency})`, (client) => money(client.totals.owed)],
  ];
}

// What a spreadsheet would run as a formula, and digits that it would shorten or strip of a leading zero.
const NEEDS_APOSTROPHE = /^[=+\-@\t\r＝＋－＠]|^(0\d+|\d{12,}|\d+E\d+)$/i;
const BYTE_ORDER_MARK = '\ufeff';

/** Excel splits by semicolons where the decimal mark is a comma, so both follow the business's country. */
export async function exportClientList(scope: Scope, search: ClientSearch): Promise<string> {
  const locale = new Intl.Locale('und', { region: scope.business.country }).maximize();
  const decimalMark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  const format = { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: NEEDS_APOSTROPHE };
  const columns = columnsFor(scope.business, decimalMark);

  const ids = (await directoryOf(scope))
    .find(search, dayAt(scope.now, scope.business.timeZone))
    .matches.map(({ entry }) => entry.id);
  const lines = await readInBatches(ids, async (batch) => {
    const rows = (await readClients(scope, batch)).map((client) => columns.map(([, cell]) => cell(client)));
    return [Papa.unparse(rows, format)];
  });
  const headings = Papa.unparse([columns.map(([heading]) => heading)], format);
  return `${BYTE_ORDER_MARK}${[headings, ...lines].join('\r\n')}\r\n`;
}
