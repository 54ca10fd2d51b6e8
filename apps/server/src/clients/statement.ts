import {
  clientTotals,
  dayAt,
  formatDay,
  formatMoney,
  formatPeriod,
  fullName,
  isEarning,
  isUpcoming,
  periodOf,
  periodOfDays,
  rentalDays,
  sumAmounts,
  type Booking,
  type Client,
  type Invoice,
  type StatementQuery,
} from '@fleet/domain';
import { readBookings } from '../bookings/queries';
import type { Scope } from '../db/scope';
import { Download } from '../http/transfers';
import { presentInvoice } from '../invoices/queries';
import { buyerBlock } from '../pdf/buyer';
import { sellerBlock } from '../pdf/seller';
import { makePdf, type Column, type Sheet } from '../pdf/sheet';
import { bookingsOf, invoicesOf } from './history-queries';
import { readClient } from './queries';
import { buyerOf } from './rows';

interface Statement {
  client: Client;
  bookings: Booking[];
  invoices: Invoice[];
  vehicleNames: Map<string, string>;
}

async function readStatement(
  scope: Scope,
  id: string,
  { from = '1900-01-01', to = '2199-12-31' }: StatementQuery,
): Promise<Statement> {
  const client = await readClient(scope, id);
  const { start, end } = periodOfDays(from, to, scope.business.timeZone);
  const rows = await bookingsOf(scope, client.id)
    .select(['id', 'vehicleId'])
    .where('startAt', '>=', start)
    .where('startAt', '<', end)
    .execute();
  const invoices = invoicesOf(scope, client.id).where('issueDate', '>=', from).where('issueDate', '<=', to);
  const vehicles = await scope.findAll('vehicles', [...new Set(rows.map((row) => row.vehicleId))]);
  return {
    client,
    bookings: await readBookings(
      scope,
      rows.map((row) => row.id),
    ),
    invoices: (await invoices.execute()).map(presentInvoice),
    vehicleNames: new Map(vehicles.map(({ id, plate, make, model }) => [id, `${plate}\n${make} ${model}`])),
  };
}

const AMOUNTS = ['Excl. VAT', 'VAT', 'Incl. VAT'].map((title): Column => ({
  title,
  share: 16,
  align: 'right',
}));
const BOOKING_COLUMNS: Column[] = [
  { title: 'Dates', share: 24 },
  { title: 'Vehicle', share: 22 },
  { title: 'Days', share: 7, align: 'right' },
  ...AMOUNTS,
];
const INVOICE_COLUMNS: Column[] = [
  { title: 'Number', share: 24 },
  { title: 'Issued', share: 17 },
  { title: 'Status', share: 12 },
  ...AMOUNTS,
];
const INVOICE_STATUS = { issued: 'To pay', paid: 'Paid', void: 'Void' };

async function writeRows(sheet: Sheet, { business }: Scope, { bookings, invoices, vehicleNames }: Statement) {
  const { timeZone, currency } = business;
  const money = (amount: number) => formatMoney(amount, currency);
  const figures = (rows: Booking[]) => [
    String(rows.reduce((days, row) => days + rentalDays(periodOf(row), timeZone), 0)),
    ...(['priceExVat', 'vat', 'totalIncVat'] as const).map((key) =>
      money(sumAmounts(rows.map((row) => row[key]))),
    ),
  ];
  async function bookingTable(heading: string, rows: Booking[]) {
    if (rows.length === 0) return;
    sheet.heading(heading);
    const lines = rows.map((row) => [
      formatPeriod(periodOf(row), timeZone).replace('– ', '–\n'),
      vehicleNames.get(row.vehicleId) ?? '',
      ...figures([row]),
    ]);
    await sheet.table(BOOKING_COLUMNS, lines, [`Total (${rows.length})`, '', ...figures(rows)]);
  }

  const rentals = bookings.filter(({ status }) => isEarning(status));
  if (rentals.length === 0) sheet.paragraph('No rental started in this period.');
  await bookingTable('Rentals', rentals);
  await bookingTable(
    'Upcoming bookings',
    bookings.filter(({ status }) => isUpcoming(status)),
  );

  if (invoices.length > 0) {
    sheet.heading('Invoices');
    const lines = invoices.map(({ number, issueDate, status, totalExVat, totalVat, totalIncVat }) => [
      number,
      formatDay(issueDate),
      INVOICE_STATUS[status],
      ...(status === 'void' ? [] : [totalExVat, totalVat, totalIncVat].map(money)),
    ]);
    await sheet.table(INVOICE_COLUMNS, lines);
  }
}

/** It comes first, since it is what the client looks for and the rows can run to many pages. */
function writeBalance(sheet: Sheet, { business }: Scope, { client, bookings, invoices }: Statement): void {
  const totals = clientTotals(bookings, invoices);
  const owedElsewhere = sumAmounts([client.totals.owed, -totals.owed]);
  const lines: [string, number][] = [
    ['Rentals in this period, incl. VAT', totals.spent],
    ['Invoiced in this period', totals.invoiced],
    ['Of which paid', totals.paid],
  ];
  if (owedElsewhere !== 0) lines.push(['To pay on invoices of other periods', owedElsewhere]);
  lines.push(['To pay', client.totals.owed]);
  sheet.totals(lines.map(([label, amount]) => [label, formatMoney(amount, business.currency)]));
}

function periodText({ from, to }: StatementQuery): string {
  if (from && to) return `${formatDay(from)} – ${formatDay(to)}`;
  if (from) return `From ${formatDay(from)}`;
  return to ? `Up to ${formatDay(to)}` : 'All rentals';
}

/** For the client to read, so it shows no note or mark. */
export async function clientStatement(scope: Scope, id: string, period: StatementQuery): Promise<Download> {
  const statement = await readStatement(scope, id, period);
  const { client } = statement;
  const today = dayAt(scope.now, scope.business.timeZone);
  const pdf = await makePdf(
    { title: `Statement for ${fullName(client)}`, date: scope.now },
    async (sheet) => {
      sheet.title('Statement', [periodText(period), `Made ${formatDay(today)}`]);
      sheet.parties([sellerBlock(scope.business), buyerBlock(buyerOf(client), 'Client')]);
      writeBalance(sheet, scope, statement);
      await writeRows(sheet, scope, statement);
    },
  );
  return new Download(pdf, `statement-${today}.pdf`);
}
