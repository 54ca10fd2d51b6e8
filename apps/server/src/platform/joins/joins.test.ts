import { conflictSchema, type Booking, type BookingJoin, type Page, type Twin } from '@fleet/domain';
import { expect, test } from 'vitest';
import { between, during, usePlatform } from '../testing/agency';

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
