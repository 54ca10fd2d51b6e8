import { expect, test } from 'vitest';
import { dueDates } from './vehicle-dates';

test('a date is due from 14 days before it, and stays due once passed', () => {
  const vehicle = { nextServiceDate: '2025-04-05', insuranceExpiry: null };
  expect(dueDates(vehicle, '2025-03-21')).toEqual([]);
  expect(dueDates(vehicle, '2025-03-22')).toEqual([{ kind: 'service', day: '2025-04-05', daysLeft: 14 }]);
  expect(dueDates(vehicle, '2025-04-06')).toEqual([{ kind: 'service', day: '2025-04-05', daysLeft: -1 }]);
});
