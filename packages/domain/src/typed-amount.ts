import { divideRounded, fromCents } from './money';

export type DecimalMark = '.' | ',';
export type AmountReading = { amount: number } | { problem: 'unreadable' | 'ambiguous' };

const CURRENCY_AT_AN_END = /^(-?)(?:[A-Z]{0,2}[€$£¥]|[A-Z]{3}(?=[-\d]))|(?:[€$£¥]|euros?|eur|usd|gbp|chf)$/gi;
const NUMBER_WITH = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};
const MOST_CHARACTERS = 40;

function centsWith(mark: DecimalMark, digits: string): number | null {
  const match = NUMBER_WITH[mark].exec(digits);
  if (!match) return null;
  const units = Number((match[1] ?? '').replace(/\D/g, ''));
  const thousandths = Number((match[2] ?? '').padEnd(3, '0').slice(0, 3));
  const cents = units * 100 + divideRounded(thousandths, 10);
  return Number.isSafeInteger(cents) ? cents : null;
}

/**
 * Reads an amount as people type it: `110,7`, `1 107,00 €`, `- $154.26`, `(12.00)`.
 * `1,234` can mean two things, so it is ambiguous unless the decimal mark is known.
 */
export function readAmount(typed: string, decimalMark?: DecimalMark): AmountReading {
  if (typed.trim().length > MOST_CHARACTERS) return { problem: 'unreadable' };
  const signed = typed
    .replace(/[\s'’]/g, '')
    .replace(/[−–]/, '-')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/(\d)€(\d\d)$/, '$1,$2')
    .replace(CURRENCY_AT_AN_END, '$1');
  const digits = signed.replace(/^[-+]/, '');
  if (!/\d/.test(digits)) return { problem: 'unreadable' };

  const byMark = { '.': centsWith('.', digits), ',': centsWith(',', digits) };
  const eitherWay = byMark['.'] !== null && byMark[','] !== null && byMark['.'] !== byMark[','];
  if (eitherWay && !decimalMark) return { problem: 'ambiguous' };
  const cents = (decimalMark ? byMark[decimalMark] : null) ?? byMark['.'] ?? byMark[','];
  if (cents === null) return { problem: 'unreadable' };
  return { amount: fromCents(signed.startsWith('-') && cents > 0 ? -cents : cents) };
}
