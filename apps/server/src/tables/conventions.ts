// What holds for a whole file: its order of day and month, its decimal mark and its currency.
import { formatDay, readAmount, type DateOrder, type DecimalMark } from '@fleet/domain';
import { cellText, describeCell, quoted, type PlacedCell } from './cells';
import { readDate } from './dates';
import { ambiguous, unreadableFile, wrongCurrency } from './refusals';

const ORDERED_DATE = /(^|\s)\d\d?[-/. ]+\d\d?[-/. ]+\d\d/;
// Any year will do to tell the order.
const SOME_YEAR = 2099;

/** One date that fits a single order settles it. If none does, and it matters, the user is asked. */
export function dateOrderOf(cells: Iterable<PlacedCell>): DateOrder {
  const only: Partial<Record<DateOrder, PlacedCell>> = {};
  let eitherWay: { at: PlacedCell; dmy: string; mdy: string } | undefined;
  for (const at of cells) {
    if (typeof at.cell !== 'string' || !ORDERED_DATE.test(at.cell.normalize('NFKC'))) continue;
    const { dmy, mdy } = readDate(at.cell, SOME_YEAR);
    if (dmy && mdy && dmy.day !== mdy.day) eitherWay ??= { at, dmy: dmy.day, mdy: mdy.day };
    if (dmy && !mdy) only.dmy ??= at;
    if (mdy && !dmy) only.mdy ??= at;
  }
  if (only.dmy && only.mdy) {
    throw unreadableFile(
      `${describeCell(only.dmy)} has the day first, but ${quoted(only.mdy.cell)} on line ${only.mdy.line} has the month first. Write all dates the same way.`,
    );
  }
  if (only.mdy) return 'mdy';
  if (only.dmy || !eitherWay) return 'dmy';
  const [dayFirst, monthFirst] = [eitherWay.dmy, eitherWay.mdy].map((day) => formatDay(day).slice(0, -5));
  throw ambiguous(eitherWay.at, `can be ${dayFirst} or ${monthFirst}. Say which comes first.`, 'dateOrder', [
    { value: 'dmy', label: `Day first (${dayFirst})` },
    { value: 'mdy', label: `Month first (${monthFirst})` },
  ]);
}

// A mark is decimal when another kind precedes it, or when it is not followed by exactly three digits.
const DECIMAL_MARK = /\.\d{3}(,)\d|,\d{3}(\.)\d|([.,])(?:\d{1,2}|\d{4,})\D*$/;
const MOST_AMOUNT_LENGTH = 60;

export function decimalMarkOf(cells: Iterable<PlacedCell>): DecimalMark {
  const marks = new Set<string>();
  let eitherWay: PlacedCell | undefined;
  for (const at of cells) {
    if (typeof at.cell !== 'string' || at.cell.length > MOST_AMOUNT_LENGTH) continue;
    const mark = DECIMAL_MARK.exec(at.cell)?.slice(1).find(Boolean);
    if (mark) marks.add(mark);
    else if (!eitherWay) {
      const reading = readAmount(cellText(at.cell));
      if ('problem' in reading && reading.problem === 'ambiguous') eitherWay = at;
    }
  }
  if (!eitherWay || marks.size === 1) return marks.has(',') ? ',' : '.';
  throw ambiguous(eitherWay, 'can be read two ways. Say which mark comes before the cents.', 'decimalMark', [
    { value: '.', label: 'A point (1,234.50)' },
    { value: ',', label: 'A comma (1.234,50)' },
  ]);
}

const CURRENCY_SIGN = /[A-Z]{0,2}[€$£¥]|(?<![A-Za-z])(?:[A-Z]{3}|[Ee]uros?|eur|usd|gbp|chf)(?![A-Za-z])/;
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

function signsOf(currency: string): string[] {
  const symbols = (['symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
      .format(0)
      .replace(/[\d.\s]/g, ''),
  );
  return [currency, ...symbols, `${currency.slice(0, 2)}${symbols[1]}`];
}

/** Refuses an amount, or the heading of one, that names another currency than the business's. */
export function checkCurrency(cells: Iterable<PlacedCell>, currency: string): void {
  const ours = signsOf(currency);
  const checkedHeadings = new Set<string>();
  for (const at of cells) {
    const texts = checkedHeadings.has(at.heading) ? [at.cell] : [at.cell, at.heading];
    checkedHeadings.add(at.heading);
    for (const text of texts) {
      const found = typeof text === 'string' ? CURRENCY_SIGN.exec(text)?.[0] : undefined;
      const sign = found?.toUpperCase().replace(/^EUROS?$/, 'EUR');
      if (!sign || ours.includes(sign)) continue;
      if (CURRENCY_CODES.has(sign) || /[€$£¥]/.test(sign)) throw wrongCurrency(at, sign, currency);
    }
  }
}
