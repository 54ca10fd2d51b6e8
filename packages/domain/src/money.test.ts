import fc from 'fast-check';
import { expect, test } from 'vitest';
import { centsWithoutVat, divideRounded, formatMoney, vatOnCents, withVat } from './money';
import { readAmount } from './typed-amount';

test('half a cent rounds away from zero', () => {
  expect(withVat(42.5, 19)).toEqual({ vat: 8.08, totalIncVat: 50.58 });
  expect([5, -5, 4, -4].map((tenths) => divideRounded(tenths, 10))).toEqual([1, -1, 0, 0]);
  expect(centsWithoutVat(5600, 2000)).toBe(4667);
});

test('VAT equals exact arithmetic at any price and rate', () => {
  fc.assert(
    fc.property(fc.nat(999_999_999), fc.nat(10_000), (cents, rate) => {
      expect(BigInt(vatOnCents(cents, rate))).toBe((BigInt(cents) * BigInt(rate) + 5000n) / 10_000n);
    }),
  );
});

test.each([
  ['110,7', 110.7],
  ['110.70 €', 110.7],
  ['1 107,00', 1107],
  ['1\u202f107,00\u00a0€', 1107],
  ['1.107,00', 1107],
  ['$1,234.56', 1234.56],
  ['- $154.26', -154.26],
  ['(12.00)', -12],
  ['12€50', 12.5],
  ['EUR 48', 48],
  ["1'234.50", 1234.5],
  [',5', 0.5],
  ['0.125', 0.13],
  ['1,234,567', 1_234_567],
])('%s is read as %d', (typed, amount) => expect(readAmount(typed)).toEqual({ amount }));

test.each(['', '€', 'abc', '1,2,3', '1e3', '12-', '9'.repeat(30)])('%j is unreadable', (typed) => {
  expect(readAmount(typed)).toEqual({ problem: 'unreadable' });
});

test('1,234 is ambiguous until the decimal mark is known', () => {
  expect([readAmount('1,234'), readAmount('1,234', '.'), readAmount('1,234', ',')]).toEqual([
    { problem: 'ambiguous' },
    { amount: 1234 },
    { amount: 1.23 },
  ]);
});

test('any amount that we print reads back the same', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -999_999_999, max: 999_999_999 }),
      fc.constantFrom('EUR', 'USD', 'CHF', 'GBP', 'CAD'),
      (cents, currency) => {
        expect(readAmount(formatMoney(cents / 100, currency))).toEqual({ amount: cents / 100 });
      },
    ),
  );
});

test('any text gives a finite amount or a named problem', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'0123456789.,-€$ ()') })),
      (typed) => {
        const reading = readAmount(typed);
        expect('problem' in reading || Number.isFinite(reading.amount)).toBe(true);
      },
    ),
    { numRuns: 2000 },
  );
});
