import type { Booking, ClientCounts, Page, Review } from '@fleet/domain';
import { expect, onTestFinished, test } from 'vitest';
import { startDemo } from '.';

test('the demo agency has a history, and one of each thing to deal with', { timeout: 120_000 }, async () => {
  const { staff, close } = await startDemo();
  onTestFinished(close);

  const { items: bookings } = await staff.get<Page<Booking>>('/bookings?limit=5000');
  expect(bookings.filter(({ source }) => source === 'platform').length).toBeGreaterThan(100);
  expect(new Set(bookings.map(({ status }) => status)).size).toBe(5);
  expect(await staff.get<ClientCounts>('/clients/counts')).toMatchObject({ filters: { doNotRent: 1 } });
  const { items: reviews } = await staff.get<Page<Review>>('/reviews');
  expect(reviews.map(({ kind }) => kind)).toEqual([
    'conflict',
    'conflict',
    'new_vehicle',
    'possible_duplicate',
    'possible_duplicate',
  ]);
});
