import { conflictSchema, type Booking, type BookingJoin, type Page, type Twin } from '@fleet/domain';
import { expect, test } from 'vitest';
import { MOST_BOOKINGS_AT_ONCE } from '../../bookings/conflicts';
import { between, during, inDays, usePlatform } from '../testing/agency';

const { getaround, newAgency } = usePlatform();

async function inConflict(typedAs: Partial<Booking> = {}) {
  const agency = await newAgency();
  const { owner } = agency;
  const vehicle = await owner.addVehicle({ plate: 'AB-123-CD', category: 'Van' });
  const typed = await owner.addBooking({
    vehicleId: vehicle.id,
    ...between(3, 5),
    priceExVat: 80,
    notes: 'Roof bars',
    ...typedAs,
  });
  const rental = getaround.addRental({
    ...during(3.1, 5.1),
    car_id: getaround.addCar({ plate_number: 'AB123CD' }).id,
  });
  expect(await agency.sync()).toMatchObject({ imported: 1, conflicts: 1 });
  const imported = await agency.bookingOf(rental);
  const join = () => owner.post<BookingJoin>(`/bookings/${imported.id}/join`, { otherId: typed.id });
  return { agency, owner, typed, rental, imported, join };
}

test('an overlapping rental is imported, both carry the badge, and it clears when the platform moves', async () => {
  const { agency, typed, rental, imported } = await inConflict();
  expect(await agency.bookings()).toMatchObject([
    { conflictsWith: [imported.id] },
    { conflictsWith: [typed.id] },
  ]);
  expect(await agency.reviews('conflict')).toMatchObject([{ bookingId: imported.id, otherId: typed.id }]);
  getaround.changeRental(rental.id, during(6, 7));
  await agency.sync();
  expect(await agency.bookings()).toMatchObject([{ conflictsWith: [] }, { conflictsWith: [] }]);
  expect(await agency.reviews('conflict')).toEqual([]);
});

test('the ways out list the vehicles that are free then, the same category first', async () => {
  const { owner, typed } = await inConflict();
  await owner.addVehicle({ plate: 'AA-1', category: 'City' });
  await owner.addVehicle({ plate: 'ZZ-1', category: 'van' });
  await owner.addVehicle({ plate: 'BB-1', category: 'Van', status: 'maintenance' });
  await owner.addBooking(between(4, 9));
  const conflict = conflictSchema.parse(await owner.get(`/bookings/${typed.id}/conflict`));
  expect(conflict.freeVehicles.map(({ plate, sameCategory }) => [plate, sameCategory])).toEqual([
    ['ZZ-1', true],
    ['AA-1', false],
  ]);
  // Another person on the same dates is a double booking, not a twin.
  expect(conflict.others).toMatchObject([{ likelyTwin: false, cannotJoin: null }]);
});

test('“same rental” keeps our record with the platform’s dates and amount, and goes on following', async () => {
  const { agency, typed, rental, join } = await inConflict({ status: 'active' });
  const { booking } = await join();
  expect(booking).toMatchObject({
    id: typed.id,
    clientId: typed.clientId,
    notes: 'Roof bars',
    status: 'active',
  });
  expect(booking).toMatchObject({
    ...between(3.1, 5.1),
    priceExVat: 100,
    source: 'platform',
    conflictsWith: [],
  });

  expect(await agency.sync()).toMatchObject({ imported: 0, updated: 0 });
  getaround.changeRental(rental.id, during(3.1, 6));
  await agency.sync();
  expect(await agency.bookings()).toMatchObject([{ id: typed.id, ...between(3.1, 6) }]);
});

test('our invoice keeps our dates and amount', async () => {
  const { agency, owner, typed, join } = await inConflict({ status: 'confirmed' });
  await owner.post(`/bookings/${typed.id}/invoice`);
  await join();
  await agency.sync();
  expect(await agency.bookings()).toMatchObject([
    { ...between(3, 5), priceExVat: 80, invoice: { status: 'issued' } },
  ]);
});

test('undoing a join restores both records, with the invoice and inspection that the imported one had', async () => {
  const { agency, owner, imported, join } = await inConflict();
  await owner.post(`/bookings/${imported.id}/invoice`);
  await owner.inspect(imported.id, 'checkout', { damages: [{ zone: 'Front', description: 'Dent' }] });
  const state = async () =>
    JSON.parse(
      JSON.stringify(await agency.everything(), (key, value) => (key === 'updatedAt' ? undefined : value)),
    );
  const before = await state();

  const { joinId, booking } = await join();
  expect(booking).toMatchObject({ status: 'active', damageCount: 1, clientId: imported.clientId });
  expect((await agency.detailsOf(imported.externalId!)).joins).toMatchObject([{ id: joinId }]);
  await owner.post(`/booking-joins/${joinId}/undo`);
  await agency.sync();
  expect(await state()).toEqual(before);
  expect(await owner.get(`/inspections?bookingId=${imported.id}`)).toMatchObject({
    items: [{ kind: 'checkout' }],
  });
});

test('after an undo, later platform changes go to the imported record and our edits stay with ours', async () => {
  const { agency, owner, typed, rental, imported, join } = await inConflict();
  const { joinId } = await join();
  getaround.changeRental(rental.id, during(8, 9));
  await agency.sync();
  await owner.patch(`/bookings/${typed.id}`, { notes: 'Edited since' });
  await owner.delete(`/clients/${imported.clientId}`);
  await owner.post(`/booking-joins/${joinId}/undo`);
  await agency.sync();
  expect(await agency.bookings()).toMatchObject([
    { id: typed.id, ...between(3, 5), priceExVat: 80, source: 'manual', notes: 'Edited since' },
    { id: imported.id, ...between(8, 9), source: 'platform' },
  ]);
});

test('two rentals of the platform on one car ask a person, and cannot be joined', async () => {
  const agency = await newAgency();
  getaround.addRental({ ...during(4, 6), car_id: getaround.addRental(during(3, 5)).car_id });
  await agency.sync();
  const [review] = await agency.reviews('conflict');
  const refused = await agency.owner.send('POST', `/bookings/${review?.bookingId}/join`, {
    otherId: review?.otherId,
  });
  expect(refused).toMatchObject({ status: 409, body: { error: { code: 'cannot_join' } } });
  await agency.decide('conflict', 'keep_both');
  await agency.sync();
  expect(await agency.reviews('conflict')).toEqual([]);
});

test('likely twins are one decision, and a pair that was parted again is not suggested', async () => {
  const agency = await newAgency();
  const { owner } = agency;
  const { id: vehicleId } = await owner.addVehicle({ externalId: '7' });
  const { id: clientId } = await owner.addClient({ firstName: 'Camille', lastName: 'Moreau' });
  const parties = {
    car_id: getaround.addCar({ id: 7 }).id,
    user_id: getaround.addUser({ last_name: 'MOREAU' }).id,
  };
  for (const day of [3, 6, 9]) {
    await owner.addBooking({ vehicleId, clientId, ...between(day, day + 2) });
    getaround.addRental({ ...during(day + 0.05, day + 2), ...parties });
  }
  await agency.sync();
  expect((await owner.get<Page<Twin>>('/platform/twins')).items).toHaveLength(3);
  const { joinIds } = await agency.decide('conflict', 'same_rental');
  expect(await agency.bookings()).toMatchObject(
    Array(3).fill({ clientId, source: 'platform', conflictsWith: [] }),
  );

  await owner.post(`/booking-joins/${joinIds[0]}/undo`);
  expect(await owner.post('/platform/twins/confirm')).toEqual({ joined: 0, joinIds: [] });
  expect(await agency.reviews('conflict')).toMatchObject([{ count: 1 }]);
});

test('two bookings that both have a checkout inspection are not joined', async () => {
  const { owner, typed, imported, join } = await inConflict({ status: 'active' });
  await owner.inspect(imported.id, 'checkout');
  const { others } = conflictSchema.parse(await owner.get(`/bookings/${typed.id}/conflict`));
  expect(others).toMatchObject([{ cannotJoin: expect.stringContaining('Both were inspected') }]);
  await expect(join()).rejects.toThrow(/Both were inspected/);
});

test('a nameless file row under no platform is the likely twin of the rental with its id', async () => {
  const agency = await newAgency();
  const car = getaround.addCar();
  const { id, starts_at, ends_at } = getaround.addRental({ ...during(3, 5), car_id: car.id });
  const file = `Id,Plate,Start,End,Price\n${[id, car.plate_number, starts_at, ends_at, 120].join()}`;
  expect((await agency.upload(file)).body).toMatchObject({ source: 'other', sourceKnown: false });
  await agency.sync();
  expect(await agency.owner.post('/platform/twins/confirm')).toMatchObject({ joined: 1 });
  expect(await agency.bookings()).toMatchObject([{ clientName: expect.stringContaining('Camille') }]);
});

test('rentals past the most that one vehicle can hold wait for room, and do not fail the sync', async () => {
  const agency = await newAgency();
  const car = getaround.addCar();
  const row = (_: unknown, id: number) => [id, car.plate_number, inDays(3), inDays(5), 120].join();
  await agency.upload(
    ['Id,Plate,Start,End,Price', ...Array.from({ length: MOST_BOOKINGS_AT_ONCE }, row)].join('\n'),
  );
  const excess = getaround.addRental({ ...during(2, 4), car_id: car.id });
  getaround.addRental({ ...during(6, 7), car_id: car.id });
  expect(await agency.sync()).toMatchObject({
    imported: 1,
    newClients: 1,
    outcomes: [{ externalId: String(excess.id), reason: expect.stringContaining('same time') }, {}],
  });

  await agency.edit('0', { status: 'cancelled' });
  await agency.sync();
  expect((await agency.bookingOf(excess)).clientName).toContain('Camille');
});
