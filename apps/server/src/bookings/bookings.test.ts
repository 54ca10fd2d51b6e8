import { bookingSchema } from '@fleet/domain';
import { describe, expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer();
const march = (day, hour = 9) => new Date(Date.UTC(2025, 2, day, hour)).toISOString();

async function agency() {
  const owner = await server.newOwner();
  const vehicleId = (await owner.addVehicle({ plate: 'AB-123-CD' })).id;
  const clientId = (await owner.addClient()).id;
  const book = (from, to, more = {}) =>
    owner.send('POST', '/bookings', {
      vehicleId,
      clientId,
      start: march(from),
      end: march(to),
      priceExVat: 100,
      ...more,
    });
  return { owner, vehicleId, clientId, book };
}

describe('overlaps', () => {
  test('of ten simultaneous bookings one is saved, and one may start exactly at its end', async () => {
    const { book } = await agency();
    const answers = await Promise.all(Array.from({ length: 10 }, () => book(10, 12)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
    expect((await book(12, 13)).status).toBe(201);
  });

  test('the refusal names the booking in the way', async () => {
    const { book } = await agency();
    const first = await book(10, 12);
    expect((await book(11, 13)).body.error).toEqual({
      code: 'booking_conflict',
      message:
        'Booking conflict: AB-123-CD is already booked by Jean Dupont, 10 Mar, 10:00 – 12 Mar 2025, 10:00.',
      conflicts: [first.body],
    });
  });

  test('a short booking inside a much longer one is refused', async () => {
    const { book } = await agency();
    await book(1, 300);
    expect((await book(200, 201)).status).toBe(409);
  });

  test('cancelling frees the vehicle, and reinstating needs it free', async () => {
    const { owner, book } = await agency();
    const path = `/bookings/${(await book(10, 12)).body.id}`;
    await owner.patch(path, { status: 'cancelled' });
    const second = await book(11, 13);
    expect((await owner.send('PATCH', path, { status: 'confirmed' })).body.error.code).toBe(
      'booking_conflict',
    );
    await owner.delete(`/bookings/${second.body.id}`);
    expect((await owner.patch(path, { status: 'confirmed' })).status).toBe('confirmed');
  });

  test('an edit cannot move onto another booking', async () => {
    const { owner, book } = await agency();
    await book(10, 12);
    const { body } = await book(14, 15);
    expect((await owner.send('PATCH', `/bookings/${body.id}`, { start: march(11) })).status).toBe(409);
  });
});

test('a booking starts pending, with the business’s VAT, and fits its schema', async () => {
  const { body } = await (await agency()).book(10, 12);
  expect(bookingSchema.strict().parse(body)).toMatchObject({
    status: 'pending',
    source: 'manual',
    vatRate: 20,
    vat: 20,
    totalIncVat: 120,
    conflictsWith: [],
  });
});

test.each([
  [{ end: march(10) }, 'end'],
  [{ priceExVat: -1 }, 'priceExVat'],
  [{ priceExVat: 1.005 }, 'priceExVat'],
  [{ deposit: '5' }, 'deposit'],
  [{ start: '2025-02-30T09:00:00Z' }, 'start'],
  [{ start: '2025-03-10T09:00:00' }, 'start'],
  [{ startMileage: 10, endMileage: 9 }, 'endMileage'],
  [{ notes: 'a\0b' }, 'notes'],
])('%j is refused at %s', async (given, field) => {
  const { status, body } = await (await agency()).book(10, 12, given);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});

test('only an inspection starts a booking, and a started one cannot be cancelled', async () => {
  const owner = await server.newOwner();
  const confirmed = await owner.addBooking({ status: 'confirmed' });
  const active = await owner.addBooking({ status: 'active' });
  expect((await owner.send('PATCH', `/bookings/${confirmed.id}`, { status: 'active' })).status).toBe(409);
  expect((await owner.send('PATCH', `/bookings/${active.id}`, { status: 'cancelled' })).status).toBe(409);
});

test('filters and pages give each booking once', async () => {
  const { owner, book, clientId } = await agency();
  for (let day = 1; day <= 7; day++) await book(day, day + 1);
  await owner.addBooking({ status: 'confirmed' });
  const starts = async (query) => {
    const found = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.get(`/bookings?limit=2&${query}${cursor && `&cursor=${cursor}`}`);
      found.push(...page.items.map(({ start }) => Number(start.slice(8, 10))));
      cursor = page.next;
    }
    return found;
  };
  expect(await starts(`clientId=${clientId}`)).toEqual([7, 6, 5, 4, 3, 2, 1]);
  expect(await starts(`from=${march(3)}&to=${march(5, 10)}&order=oldest`)).toEqual([3, 4, 5]);
  expect(await starts('status=confirmed,active')).toEqual([10]);
  expect(await starts('source=platform')).toEqual([]);
});
