import { expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer();

test('a device that polls gets two writes and a deletion made in one millisecond', async () => {
  const owner = await server.newOwner();
  const ids = { vehicleId: (await owner.addVehicle()).id, clientId: (await owner.addClient()).id };
  server.frozenAt = Date.now();
  let { asOf } = await owner.get('/bookings');
  const poll = async () => {
    const feed = await owner.get(`/bookings?updatedSince=${asOf}`);
    asOf = feed.asOf;
    return [feed.items.map(({ id }) => id), feed.deleted];
  };

  const first = await owner.addBooking(ids);
  expect(await poll()).toEqual([[first.id], []]);
  const second = await owner.addBooking({ ...ids, start: first.end, end: '2025-03-20T09:00:00Z' });
  await owner.delete(`/bookings/${first.id}`);
  expect(await poll()).toEqual([[second.id], [first.id]]);
  expect(await poll()).toEqual([[], []]);
});

test('a record changes when what is derived for it does', async () => {
  const owner = await server.newOwner();
  const booking = await owner.addBooking({ status: 'confirmed' });
  const changedBy = async (write) => {
    const { asOf } = await owner.get('/vehicles');
    await write();
    const feeds = ['vehicles', 'clients', 'bookings', 'invoices'];
    const pages = await Promise.all(feeds.map((feed) => owner.get(`/${feed}?updatedSince=${asOf}`)));
    return feeds.filter((_feed, at) => pages[at].items.length > 0);
  };
  expect(await changedBy(() => owner.patch(`/bookings/${booking.id}`, { notes: 'Child seat' }))).toEqual([
    'bookings',
  ]);
  expect(await changedBy(() => owner.inspect(booking.id, 'checkout'))).toEqual([
    'vehicles',
    'clients',
    'bookings',
  ]);
  expect(await changedBy(() => owner.patch(`/clients/${booking.clientId}`, { lastName: 'Durand' }))).toEqual([
    'clients',
    'bookings',
  ]);
  expect(await changedBy(() => owner.post(`/bookings/${booking.id}/invoice`))).toEqual([
    'clients',
    'bookings',
    'invoices',
  ]);
});

test('every page gives the first page’s asOf, and archived records are included', async () => {
  const owner = await server.newOwner();
  const { asOf } = await owner.get('/vehicles');
  const vehicles = [await owner.addVehicle(), await owner.addVehicle({ archived: true })];
  const first = await owner.get(`/vehicles?updatedSince=${asOf}&limit=1`);
  await owner.addClient();
  const second = await owner.get(`/vehicles?updatedSince=${asOf}&limit=1&cursor=${first.next}`);
  expect([...first.items, ...second.items]).toEqual(vehicles);
  expect([second.asOf, second.next]).toEqual([first.asOf, null]);
});

test('a record that is deleted and made again is not reported as deleted', async () => {
  const owner = await server.newOwner();
  const { id, updatedAt } = await owner.addVehicle();
  await owner.delete(`/vehicles/${id}`);
  await owner.addVehicle({ id });
  expect(await owner.get(`/vehicles?updatedSince=${updatedAt}`)).toMatchObject({
    items: [{ id }],
    deleted: [],
  });
});

test.each([
  ['updatedSince=2025-01-01T00:00:00Z&status=active', 'status'],
  ['cursor=nonsense', 'cursor'],
  ['limit=5001', 'limit'],
])('?%s is refused at %s', async (query, field) => {
  const { status, body } = await (await server.newOwner()).send('GET', `/bookings?${query}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});
