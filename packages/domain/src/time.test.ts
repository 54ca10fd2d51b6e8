import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPeriod } from './date-text';
import { addMonths, instantAt, MINUTE_MS, periodOfMonth, rentalDays, toIso, wallTimeAt } from './time';

const PARIS = 'Europe/Paris';

test('a rental across a clock change keeps 10:00 at both ends, and is two days', () => {
  const period = { start: instantAt('2025-03-29T10:00', PARIS), end: instantAt('2025-03-31T10:00', PARIS) };
  expect([toIso(period.start), toIso(period.end)]).toEqual([
    '2025-03-29T09:00:00.000Z',
    '2025-03-31T08:00:00.000Z',
  ]);
  expect(formatPeriod(period, PARIS)).toBe('29 Mar, 10:00 – 31 Mar 2025, 10:00');
  expect(
    rentalDays(
      { start: instantAt('2025-10-25T10:00', PARIS), end: instantAt('2025-10-27T10:00', PARIS) },
      PARIS,
    ),
  ).toBe(2);
});

test('a skipped wall time moves forward, and a repeated one is the first', () => {
  expect(wallTimeAt(instantAt('2025-03-30T02:30', PARIS), PARIS)).toBe('2025-03-30T03:30');
  expect(toIso(instantAt('2025-10-26T02:30', PARIS))).toBe('2025-10-26T00:30:00.000Z');
});

test('months roll over years and start at the business’s midnight', () => {
  expect([addMonths('2025-01', -1), addMonths('2025-12', 1)]).toEqual(['2024-12', '2026-01']);
  expect(toIso(periodOfMonth('2025-03', PARIS).end)).toBe('2025-03-31T22:00:00.000Z');
});

test('wall times agree with Intl in any zone, and read back', () => {
  const zone = fc.constantFrom(
    PARIS,
    'America/Los_Angeles',
    'Pacific/Auckland',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'America/Santiago',
  );
  const instant = fc
    .integer({ min: Date.UTC(2015, 0) / MINUTE_MS, max: Date.UTC(2035, 0) / MINUTE_MS })
    .map((minutes) => minutes * MINUTE_MS);
  fc.assert(
    fc.property(instant, zone, (at, timeZone) => {
      const wallTime = wallTimeAt(at, timeZone);
      expect(wallTime).toBe(
        new Date(at).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T').slice(0, 16),
      );
      expect(wallTimeAt(instantAt(wallTime, timeZone), timeZone)).toBe(wallTime);
    }),
    { numRuns: 1000 },
  );
});
