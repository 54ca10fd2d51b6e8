import { vehicleSchema } from '@fleet/domain';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer();

test('a new vehicle is available, and its dates stay as given', async () => {
  const owner = await server.newOwner({ timeZone: 'Pacific/Auckland' });
  const vehicle = await owner.addVehicle({
    plate: 'ab-123-cd',
    insuranceExpiry: '2026-03-31',
    dailyRate: 42.5,
  });
  expect(vehicleSchema.strict().parse(vehicle)).toMatchObject({
    plate: 'AB-123-CD',
    status: 'available',
    dailyRate: 42.5,
  });
  expect((await owner.patch(`/vehicles/${vehicle.id}`, vehicle)).insuranceExpiry).toBe('2026-03-31');
});

test('a plate is unique in a business, ignoring case, spaces and dashes', async () => {
  const [owner, neighbour] = [await server.newOwner(), await server.newOwner()];
  await owner.addVehicle({ plate: 'AB-123-CD' });
  const twin = { plate: 'ab 123cd', make: 'Fiat', model: '500' };
  expect((await owner.send('POST', '/vehicles', twin)).body.error).toMatchObject({
    code: 'plate_taken',
    fields: { plate: expect.stringContaining('AB-123-CD') },
  });
  expect((await neighbour.send('POST', '/vehicles', twin)).status).toBe(201);
});

test('search ignores accents and the spelling of a plate, and takes % as a character', async () => {
  const owner = await server.newOwner();
  await owner.addVehicle({ plate: 'AB-123-CD', make: 'Citroën', model: 'C3' });
  await owner.addVehicle({ plate: 'EF-456-GH', model: 'Zoé 100%' });
  const plates = async (q) =>
    (await owner.get(`/vehicles?q=${encodeURIComponent(q)}`)).items.map(({ plate }) => plate);
  for (const q of ['citroen', 'ab 123', 'AB-123-CD', 'c3 CITROËN'])
    expect(await plates(q)).toEqual(['AB-123-CD']);
  expect(await plates('%')).toEqual(['EF-456-GH']);
});

test('a vehicle with bookings can only be archived', async () => {
  const owner = await server.newOwner();
  const path = `/vehicles/${(await owner.addBooking()).vehicleId}`;
  expect((await owner.send('DELETE', path)).status).toBe(409);
  await owner.patch(path, { archived: true });
  expect([
    (await owner.get('/vehicles')).items.length,
    (await owner.get('/vehicles?archived=true')).items.length,
  ]).toEqual([0, 1]);
});

test('an archived vehicle takes no new booking', async () => {
  const owner = await server.newOwner();
  const { id } = await owner.addVehicle({ archived: true });
  await expect(owner.addBooking({ vehicleId: id })).rejects.toThrow(/409.*vehicle_archived/);
});
