import { reviewPageSchema, type PlatformStatus, type ReviewPage } from '@fleet/domain';
import { expect, test } from 'vitest';
import { between, during, inDays, usePlatform } from '../testing/agency';

const { getaround, newAgency } = usePlatform();

async function withRental() {
  const agency = await newAgency();
  const rental = getaround.addRental(during(3, 5));
  await agency.sync();
  return { agency, rental };
}

test('a field changed only here is kept, and the others still follow', async () => {
  const { agency, rental } = await withRental();
  await agency.edit(rental, { priceExVat: 90 });
  getaround.changeRental(rental.id, during(3, 6));
  await agency.sync();
  expect(await agency.bookingOf(rental)).toMatchObject({ priceExVat: 90, ...between(3, 6) });
  expect(await agency.reviews('disputed_field')).toEqual([]);
});

test.each([
  ['keep_ours', between(2, 5)],
  ['take_theirs', between(3, 7)],
])('dates changed on both sides wait for %s, and are not raised again', async (choice, decided) => {
  const { agency, rental } = await withRental();
  await agency.edit(rental, { start: between(2, 5).start });
  getaround.changeRental(rental.id, during(3, 7));
  expect(await agency.sync()).toMatchObject({ updated: 0, skipped: 1, unchanged: 0 });
  expect(await agency.bookingOf(rental)).toMatchObject(between(2, 5));

  await agency.decide('disputed_field', choice);
  await agency.sync();
  expect(await agency.bookingOf(rental)).toMatchObject(decided);
  expect(await agency.reviews('disputed_field')).toEqual([]);
});

test('any change to an invoiced booking asks, and its price stays locked until the invoice is void', async () => {
  const { agency, rental } = await withRental();
  const invoice = await agency.owner.post<{ id: string }>(
    `/bookings/${(await agency.bookingOf(rental)).id}/invoice`,
  );
  getaround.changeRental(rental.id, { price: 24_000 });
  await agency.sync();
  expect(await agency.reviews('disputed_field')).toMatchObject([
    { dispute: { ours: '€100.00', theirs: '€200.00' }, choices: ['keep_ours'] },
  ]);
  await agency.owner.patch(`/invoices/${invoice.id}`, { status: 'void' });
  await agency.decide('disputed_field', 'take_theirs');

  await agency.owner.post(`/bookings/${(await agency.bookingOf(rental)).id}/invoice`);
  await agency.event('rental.canceled', { rental_id: rental.id });
  expect(await agency.bookingOf(rental)).toMatchObject({ priceExVat: 200, status: 'confirmed' });
  expect(await agency.reviews('disputed_field')).toMatchObject([
    { title: 'Getaround cancelled this rental' },
  ]);
});

test('a rental that answers 404 asks a person, until it answers again', async () => {
  const { agency, rental } = await withRental();
  getaround.cancelledRentals = 'gone';
  getaround.cancel(rental.id);
  await agency.sync();
  expect(await agency.bookingOf(rental)).toMatchObject({ status: 'confirmed' });
  expect(await agency.reviews('missing_rental')).toHaveLength(1);
  getaround.cancelledRentals = 'kept';
  await agency.sync();
  expect(await agency.reviews('missing_rental')).toEqual([]);
});

test.each(['here', 'there'])('a rental cancelled %s that is picked up asks a person', async (where) => {
  const { agency, rental } = await withRental();
  if (where === 'here') await agency.edit(rental, { status: 'cancelled' });
  else await agency.event('rental.canceled', { rental_id: rental.id });
  getaround.pickUp(rental.id);
  await agency.sync();
  expect(await agency.bookingOf(rental)).toMatchObject({ status: 'cancelled' });

  await agency.decide('cancelled_but_driven', 'took_place');
  getaround.giveBack(rental.id);
  await agency.sync();
  expect(await agency.bookingOf(rental)).toMatchObject({ status: 'completed' });
});

test('staff see the count and decide, and a decision is taken once', async () => {
  const agency = await newAgency();
  const staff = await agency.owner.addStaff();
  await agency.owner.addClient({ externalId: '501', doNotRent: { reason: 'Unpaid damage' } });
  getaround.addSampleRentals();
  await agency.sync();
  const count = async () => (await staff.get<PlatformStatus>('/platform/status')).reviewCount;
  expect(await count()).toBe(3);

  const first = reviewPageSchema.parse(await staff.get('/reviews?limit=1'));
  expect(first).toMatchObject({ total: 3, items: [{ kind: 'do_not_rent' }] });
  const resolve = (choice: string) =>
    staff.send('POST', `/reviews/${first.items[0]?.id}/resolve`, { choice });
  expect((await resolve('shrug')).status).toBe(400);
  expect((await resolve('cancel')).status).toBe(200);
  expect((await resolve('cancel')).status).toBe(404);
  expect((await staff.get<ReviewPage>(`/reviews?cursor=${first.next}`)).items).toHaveLength(2);
  expect(await count()).toBe(2);
  expect(await agency.bookingOf('9001')).toMatchObject({ status: 'cancelled' });
});

test('similar items from old history are one decision', async () => {
  const agency = await newAgency();
  for (const days of [-100, -200, -300, -400]) getaround.addRental(during(days, days + 2));
  await agency.sync();
  expect(await agency.reviews('unconfirmed_rental')).toMatchObject([
    { count: 4, title: 'Did 4 old rentals take place?' },
  ]);
  await agency.decide('unconfirmed_rental', 'cancel');
  getaround.requests = [];
  await agency.sync();
  expect((await agency.bookings()).map(({ status }) => status)).toEqual(Array(4).fill('cancelled'));
  expect(getaround.count(/\d/)).toBe(0);
});

test('a new driver is taken, unless the client was changed here too', async () => {
  const { agency, rental } = await withRental();
  const changeDriver = async (last_name: string) => {
    getaround.changeRental(rental.id, { user_id: getaround.addUser({ last_name }).id });
    await agency.sync();
  };
  await changeDriver('Second');
  expect(await agency.bookingOf(rental)).toMatchObject({ clientName: 'Camille Second' });
  await agency.edit(rental, { clientId: (await agency.owner.addClient()).id });
  await changeDriver('Third');
  expect(await agency.reviews('disputed_field')).toMatchObject([
    { dispute: { ours: 'Jean Dupont', theirs: 'Camille Third' } },
  ]);
});

test('tomorrow’s double booking is listed before later and long past ones', async () => {
  const agency = await newAgency();
  const { id: car_id } = getaround.addCar();
  for (const day of [20, 1, -9, 1, 20, -9]) getaround.addRental({ ...during(day, day + 1), car_id });
  await agency.sync();
  const startOf = new Map((await agency.bookings()).map(({ id, start }) => [id, start]));
  const listed = (await agency.reviews('conflict')).map(({ bookingId }) => startOf.get(bookingId!));
  expect(listed).toEqual([1, -9, 20].map(inDays));
});
