// Amounts cross the API as numbers with two decimals; every calculation is done in whole cents.

export const toCents = (amount: number): number => Math.round(amount * 100);
export const fromCents = (cents: number): number => cents / 100;

/** A VAT rate in hundredths of a percent: 5.5% is 550. */
export const toBasisPoints = toCents;
export const fromBasisPoints = fromCents;

/** Integer division in which a half rounds away from zero. */
export function divideRounded(dividend: number, divisor: number): number {
  const magnitude = Math.floor((2 * Math.abs(dividend) + divisor) / (2 * divisor));
  return dividend < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export const vatOnCents = (exVatCents: number, basisPoints: number): number =>
  divideRounded(exVatCents * basisPoints, 10_000);

export const centsWithoutVat = (incVatCents: number, basisPoints: number): number =>
  divideRounded(incVatCents * 10_000, 10_000 + basisPoints);

export function withVat(priceExVat: number, vatRate: number): { vat: number; totalIncVat: number } {
  const exVat = toCents(priceExVat);
  const vat = vatOnCents(exVat, toBasisPoints(vatRate));
  return { vat: fromCents(vat), totalIncVat: fromCents(exVat + vat) };
}

export const sumAmounts = (amounts: readonly number[]): number =>
  fromCents(amounts.reduce((cents, amount) => cents + toCents(amount), 0));

const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: number, currency: string): string {
  let formatter = formatters.get(currency);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en', { style: 'currency', currency, minimumFractionDigits: 2 });
    formatters.set(currency, formatter);
  }
  return formatter.format(amount);
}
