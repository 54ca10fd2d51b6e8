import { expect, it } from 'vitest';
import { aBooking } from '../../testing/records';
import { bookingsInTheWay, suggestSlot } from './availability';

const PARIS = 'Europe/Paris';
const booked = aBooking();
const { vehicleId } = booked;
const days = (first: number, last: number) => ({
  vehicleId,
  start: `2025-03-${first}T09:00:00.000Z`,
  end: `2025-03-${last}T09:00:00.000Z`,
});

it('is in the way only of an overlapping slot on its vehicle, unless cancelled', () => {
  expect(bookingsInTheWay([booked], days(11, 13))).toEqual([booked]);
  expect(bookingsInTheWay([booked], days(12, 13))).toEqual([]);
  expect(bookingsInTheWay([booked], { ...days(11, 13), vehicleId: 'another' })).toEqual([]);
  expect(bookingsInTheWay([{ ...booked, status: 'cancelled' }], days(11, 13))).toEqual([]);
});

it('lets a booking in conflict be edited, but not into a new overlap', () => {
  const [edited, later] = [aBooking(days(11, 13)), aBooking(days(15, 17))];
  expect(bookingsInTheWay([booked, edited, later], days(11, 14), edited)).toEqual([]);
  expect(bookingsInTheWay([booked, edited, later], days(11, 16), edited)).toEqual([later]);
});

it.each([
  ['the morning, and the same hour after a clock change', '2025-03-29', '03-29T08', '03-30T07'],
  ['the next hour, today', '2025-03-01', '03-01T14', '03-02T14'],
  ['the moment the vehicle is back', '2025-03-12', '03-12T09', '03-13T09'],
])('suggests %s', (_, day, start, end) => {
  expect(suggestSlot([booked], { vehicleId, day }, Date.parse('2025-03-01T13:20Z'), PARIS)).toEqual({
    vehicleId,
    start: `2025-${start}:00:00.000Z`,
    end: `2025-${end}:00:00.000Z`,
  });
});
