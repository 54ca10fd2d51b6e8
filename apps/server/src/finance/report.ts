import {
  formatInstant,
  formatMoney,
  formatMonth,
  fromBasisPoints,
  periodOfMonth,
  sumAmounts,
  type Finance,
  type Revenue,
} from '@fleet/domain';
import type { Scope } from '../db/scope';
import { Download } from '../http/transfers';
import { sellerBlock } from '../pdf/seller';
import { makePdf, type Column, type Sheet } from '../pdf/sheet';
import { presentRevenue, readFinance } from './finance';
import { revenueByVatRate } from './queries';

const columnsFor = (subject: string): Column[] => [
  { title: subject, share: 30 },
  { title: 'Rentals', share: 10, align: 'right' },
  ...['Excl. VAT', 'VAT', 'Incl. VAT'].map((title): Column => ({ title, share: 20, align: 'right' })),
];

async function writeReport(sheet: Sheet, scope: Scope, finance: Finance): Promise<void> {
  const { business } = scope;
  const money = (amount: number) => formatMoney(amount, finance.currency);
  const row = (label: string, { rentals, revenueExVat, vat, revenueIncVat }: Revenue) => [
    label,
    String(rentals),
    ...[revenueExVat, vat, revenueIncVat].map(money),
  ];

  sheet.title('Monthly report', [
    formatMonth(finance.month),
    `Made ${formatInstant(scope.now, business.timeZone)}`,
  ]);
  sheet.parties([sellerBlock(business, 'Business')]);
  sheet.paragraph(
    `Active and completed rentals count in the month that they end. Fleet utilisation: ${finance.utilisationPct}%.`,
  );
  const inConflict = finance.conflictBookingIds.length;
  if (inConflict > 0) {
    sheet.paragraph(`Rentals that overlap another, and so may be counted twice: ${inConflict}.`, {
      bold: true,
      ink: 'warning',
    });
  }

  sheet.heading('Revenue and VAT');
  const rates = await revenueByVatRate(scope, periodOfMonth(finance.month, business.timeZone));
  const byRate = rates.map((rate) => row(`${fromBasisPoints(rate.vatBp)}%`, presentRevenue(rate)));
  await sheet.table(columnsFor('VAT rate'), byRate, row('Total', finance));

  if (finance.platformAmounts.length > 0) {
    sheet.heading('Other platform amounts, not counted in revenue');
    await sheet.table(
      [
        { title: 'Kind', share: 4 },
        { title: 'Amount', share: 1, align: 'right' },
      ],
      finance.platformAmounts.map(({ label, amount }) => [label, money(amount)]),
      ['Total', money(sumAmounts(finance.platformAmounts.map(({ amount }) => amount)))],
    );
  }

  sheet.heading('By vehicle');
  await sheet.table(
    [...columnsFor('Vehicle'), { title: 'In use', share: 10, align: 'right' }],
    finance.vehicles.map((vehicle) => [
      ...row(`${vehicle.plate}\n${vehicle.name}`, vehicle),
      `${vehicle.utilisationPct}%`,
    ]),
    [...row('Total', finance), `${finance.utilisationPct}%`],
  );

  sheet.heading('Last twelve months');
  await sheet.table(
    columnsFor('Month'),
    finance.months.map((month) => row(formatMonth(month.month), month)),
  );
}

export async function monthlyReport(scope: Scope, month?: string): Promise<Download> {
  const finance = await readFinance(scope, month);
  const about = { title: `Monthly report, ${formatMonth(finance.month)}`, date: scope.now };
  return new Download(
    await makePdf(about, (sheet) => writeReport(sheet, scope, finance)),
    `report-${finance.month}.pdf`,
  );
}
