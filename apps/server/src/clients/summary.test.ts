import { clientSummarySchema } from '@fleet/domain';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';
import { itemsAt, readClient } from './testing/requests';

const server = useServer();

test('a client’s page sums up every booking, by year in the business’s zone', async () => {
  const owner = await server.newOwner();
  const clientId = (await owner.addClient({ licenceNumber: 'A1' })).id;
  const clio = await owner.addVehicle({ plate: 'AB-123-CD' });
  const book = (start, end, more) =>
    owner.addBooking({ clientId, vehicleId: clio.id, start, end, status: 'completed', ...more });
  await book('2024-03-30T09:00:00Z', '2024-04-01T08:00:00Z', { priceExVat: 42.5, vatRate: 19 });
  await book('2024-12-31T23:30:00Z', '2025-01-02T09:00:00Z', { startMileage: 2000, endMileage: 2350 });
  await book('2025-06-01T09:00:00Z', '2025-06-02T09:00:00Z', {
    status: 'active',
    vehicleId: (await owner.addVehicle()).id,
  });
  await book('2025-07-01T09:00:00Z', '2025-07-02T09:00:00Z', { status: 'cancelled' });
  await book('2025-08-01T09:00:00Z', '2025-08-02T09:00:00Z', { status: 'confirmed', priceExVat: 50 });

  expect(clientSummarySchema.parse(await owner.get(`/clients/${clientId}/summary`))).toEqual({
    days: 5,
    firstRentalAt: '2024-03-30T09:00:00.000Z',
    lastRentalAt: '2025-06-01T09:00:00.000Z',
    averageSpent: 96.86,
    averageDays: 1.7,
    distance: 550,
    cancellations: 1,
    upcomingBookings: 1,
    usualVehicle: { id: clio.id, plate: 'AB-123-CD', make: 'Renault', model: 'Clio', rentals: 2 },
    years: [
      { year: 2025, bookings: 4, rentals: 2, spent: 240, spentExVat: 200, upcoming: 60 },
      { year: 2024, bookings: 1, rentals: 1, spent: 50.58, spentExVat: 42.5, upcoming: 0 },
    ],
    warnings: [],
    merges: 0,
  });
  expect((await readClient(owner, clientId)).totals).toMatchObject({
    rentals: 3,
    spent: 290.58,
    upcoming: 60,
  });
  expect(await owner.get(`/clients/${clientId}/summary?status=cancelled,confirmed`)).toMatchObject({
    days: 5,
    years: [{ year: 2025, bookings: 2, spent: 0 }],
  });
  expect((await owner.send('DELETE', `/clients/${clientId}`)).status).toBe(409);
});

test('a licence that a booking comes to outlast warns, and joins the chip', async () => {
  const owner = await server.newOwner();
  const { id } = await owner.addClient({ licenceNumber: 'A1', licenceExpiry: '2190-03-31' });
  const booking = await owner.addBooking({
    clientId: id,
    start: '2190-03-29T09:00:00Z',
    end: '2190-03-31T09:00:00Z',
  });
  expect(await itemsAt(owner, `/clients/${id}/warnings`)).toEqual([]);
  expect(await itemsAt(owner, `/clients/${id}/warnings?end=2190-04-01T09:00:00Z`)).toMatchObject([
    { kind: 'licenceEndsEarly' },
  ]);

  await owner.patch(`/bookings/${booking.id}`, { end: '2190-04-02T09:00:00Z' });
  expect(await itemsAt(owner, `/clients/${id}/warnings`)).toMatchObject([{ kind: 'licenceEndsEarly' }]);
  expect(await itemsAt(owner, '/clients?filter=licence')).toMatchObject([{ id }]);
});

test('a mark has its author, warns on a record with the same phone, and can be lifted', async () => {
  const owner = await server.newOwner();
  const staff = await owner.addStaff();
  const marked = await owner.addClient({ phone: '06 12 34 56 78' });
  const alias = await owner.addClient({
    lastName: 'Durand',
    phone: '+33 6 12 34 56 78',
    licenceNumber: 'B2',
  });
  await staff.patch(`/clients/${marked.id}`, { doNotRent: { reason: 'Unpaid damage' }, archived: true });
  await owner.patch(`/clients/${marked.id}`, { doNotRent: { reason: 'Unpaid damage' }, notes: 'Called' });

  expect(await itemsAt(owner, `/clients/${alias.id}/warnings`)).toMatchObject([
    { kind: 'linkedDoNotRent', clientId: marked.id, mark: { reason: 'Unpaid damage', by: staff.email } },
  ]);
  await owner.patch(`/clients/${marked.id}`, { doNotRent: null });
  expect(await itemsAt(owner, `/clients/${alias.id}/warnings`)).toEqual([]);
});
