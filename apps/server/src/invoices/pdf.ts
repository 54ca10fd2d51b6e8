import { formatDay, formatMoney, sumAmounts, withVat, type Invoice } from '@fleet/domain';
import type { Scope } from '../db/scope';
import { Download } from '../http/transfers';
import { buyerBlock } from '../pdf/buyer';
import { sellerBlock } from '../pdf/seller';
import { makePdf, type Column, type Sheet } from '../pdf/sheet';
import { businessFolder, type FileStore } from '../storage/files';
import { readInvoice } from './queries';

const COLUMNS: Column[] = [
  { title: 'Description', share: 48 },
  { title: 'Qty', share: 5, align: 'right' },
  { title: 'Unit excl. VAT', share: 18, align: 'right' },
  { title: 'VAT', share: 9, align: 'right' },
  { title: 'Total excl. VAT', share: 18, align: 'right' },
];

async function writeInvoice(sheet: Sheet, invoice: Invoice): Promise<void> {
  const { buyer, number } = invoice;
  const money = (amount: number) => formatMoney(amount, invoice.currency);
  const lines = invoice.lines.map((line) => ({ ...line, exVat: line.qty * line.unitExVat }));

  sheet.title('Invoice', [`No. ${number}`, `Date: ${formatDay(invoice.issueDate)}`]);
  if (invoice.status === 'void') {
    sheet.paragraph('VOID: this invoice is cancelled, and nothing is due on it.', {
      size: 13,
      bold: true,
      ink: 'warning',
    });
    sheet.space();
  }
  sheet.parties([sellerBlock(invoice.seller), buyerBlock(buyer)]);
  await sheet.table(
    COLUMNS,
    lines.map(({ label, qty, unitExVat, vatRate, exVat }) => [
      label,
      String(qty),
      money(unitExVat),
      `${vatRate}%`,
      money(exVat),
    ]),
  );

  const vatByRate = [...new Set(lines.map(({ vatRate }) => vatRate))].map((rate): [string, string] => {
    const amounts = lines.filter(({ vatRate }) => vatRate === rate).map(({ exVat }) => exVat);
    const vat = sumAmounts(amounts.map((exVat) => withVat(exVat, rate).vat));
    return [`VAT at ${rate}% on ${money(sumAmounts(amounts))}`, money(vat)];
  });
  sheet.totals([
    ['Total excl. VAT', money(invoice.totalExVat)],
    ...vatByRate,
    ['Total incl. VAT', money(invoice.totalIncVat)],
  ]);
  sheet.space(32);
  sheet.paragraph(invoice.footer, { size: 8.5, ink: 'muted' });
}

/** Made once and kept, so that no later version of the program changes an issued invoice. A void one has its own. */
export async function invoicePdf(scope: Scope, files: FileStore, id: string): Promise<Download> {
  const invoice = await readInvoice(scope, id);
  const mark = invoice.status === 'void' ? '-void' : '';
  const path = `${businessFolder(scope.business.id)}/invoices/${id}${mark}.pdf`;
  let pdf = await files.read(path);
  if (!pdf) {
    const about = {
      title: `Invoice ${invoice.number}${mark && ' (void)'}`,
      date: Date.parse(invoice.issueDate),
    };
    pdf = await makePdf(about, (sheet) => writeInvoice(sheet, invoice));
    await files.write(path, pdf);
  }
  return new Download(pdf, `${invoice.number}${mark}.pdf`);
}
