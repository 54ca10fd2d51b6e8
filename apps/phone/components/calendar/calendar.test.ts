import { findOverlaps, HOUR_MS, periodOf, toIso } from '@fleet/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aBooking, aVehicle } from '../../testing/records';
import { bookingsByVehicle, layOutBars } from './bars';
import { spanAround, stepFrom } from './span';
import { todayOf } from './today';

const PARIS = 'Europe/Paris';
const week = spanAround('2025-03-12', 'week', PARIS);
const hours = (from: number, to: number) => ({
  start: toIso(week.start + from * HOUR_MS),
  end: toIso(week.start + to * HOUR_MS),
});

it('spans Monday to Sunday, or the month, between the business’s midnights', () => {
  expect(week).toMatchObject({
    first: '2025-03-10',
    title: '10 – 16 Mar',
    start: Date.parse('2025-03-09T23:00Z'),
  });
  expect(spanAround('2026-01-04', 'week', PARIS).title).toBe('29 Dec – 4 Jan');
  expect(spanAround('2025-03-31', 'month', PARIS).end).toBe(Date.parse('2025-03-31T22:00Z'));
  expect(spanAround(stepFrom('2024-01-31', 'month', 1), 'month', PARIS).days).toHaveLength(29);
});

it('gives overlapping bookings different lanes, and no two touch targets of a lane overlap', () => {
  const periods = fc.array(fc.tuple(fc.nat(167), fc.integer({ min: 1, max: 72 })), { maxLength: 12 });
  fc.assert(
    fc.property(periods, (given) => {
      const bookings = given.map(([from, length]) => aBooking(hours(from, from + length)));
      const { bars, lanes } = layOutBars(bookings, week, 0);
      const clashes = findOverlaps(bookings.map((booking) => ({ id: booking.id, ...periodOf(booking) })));
      expect(bars).toHaveLength(bookings.length);
      expect(lanes > 1).toBe(clashes.size > 0);
      bars.forEach((bar, n) => {
        for (const later of bars.slice(n + 1).filter(({ lane }) => lane === bar.lane)) {
          expect(bar.to <= bar.roomTo && bar.roomTo <= later.roomFrom && later.roomFrom <= later.from).toBe(
            true,
          );
        }
      });
    }),
  );
});

it('draws an overdue booking up to now, even in a later week', () => {
  const late = aBooking({ status: 'active', ...hours(-100, -50) });
  expect(layOutBars([late], week, week.start + 84 * HOUR_MS).bars).toMatchObject([
    { to: 0.5, cutAtStart: true },
  ]);
});

it('tells what is out, due back with the overdue first, and free', () => {
  const vehicles = Array.from({ length: 6 }, (_, n) =>
    aVehicle({ status: n === 5 ? 'maintenance' : 'available' }),
  );
  const [tonight, overdue, nextWeek, leaving, cancelled] = [
    { status: 'active', ...hours(0, 20) },
    { status: 'active', ...hours(-48, -24) },
    { status: 'active', ...hours(0, 200) },
    { status: 'confirmed', ...hours(18, 40) },
    { status: 'cancelled', ...hours(0, 40) },
  ].map((fields, n) => aBooking({ ...fields, vehicleId: vehicles[n].id }));
  const byVehicle = bookingsByVehicle([tonight, overdue, nextWeek, leaving, cancelled]);
  expect(todayOf(vehicles, byVehicle, periodOf(hours(12, 24)))).toEqual({
    out: [overdue, tonight, nextWeek],
    dueBack: [overdue, tonight],
    free: [vehicles[4]],
  });
});
