import { expect, test } from 'vitest';
import { between, during, usePlatform } from './testing/agency';

const { server, getaround, newAgency } = usePlatform();

const HELENE = {
  first_name: 'Hélène',
  last_name: 'Lefèvre',
  phone_number: '+33612345678',
  license_number: '12AB34567',
};
const rentalBy = (user: object, days: [number, number] = [3, 5]) =>
  getaround.addRental({ ...during(...days), user_id: getaround.addUser(user).id });

test('a vehicle is found by external id before plate, however spelt, archived or not', async () => {
  const agency = await newAgency();
  const byPlate = await agency.owner.addVehicle({ plate: 'ab 123 cd', make: 'Fiat', archived: true });
  const byId = await agency.owner.addVehicle({ plate: 'OLD-PLATE', externalId: '77' });
  await agency.owner.addVehicle({ plate: 'EF-456-GH' });
  const first = getaround.addRental({
    ...during(1, 2),
    car_id: getaround.addCar({ id: 76, plate_number: 'AB-123-CD' }).id,
  });
  const second = getaround.addRental({
    ...during(1, 2),
    car_id: getaround.addCar({ id: 77, plate_number: 'EF-456-GH' }).id,
  });

  expect(await agency.sync()).toMatchObject({ newVehicles: 0 });
  expect([(await agency.bookingOf(first)).vehicleId, (await agency.bookingOf(second)).vehicleId]).toEqual([
    byPlate.id,
    byId.id,
  ]);
  expect(await agency.owner.get(`/vehicles/${byPlate.id}`)).toMatchObject({
    externalId: '76',
    make: 'Fiat',
    needsReview: false,
  });
  expect((await agency.detailsOf(first)).vehicleMatch.by).toBe('plate');
  expect((await agency.detailsOf(second)).vehicleMatch.by).toBe('externalId');
});

test.each([
  ['licence', { firstName: 'helene', lastName: 'LEFEVRE', licenceNumber: '12 ab 34567', archived: true }],
  ['phone', { firstName: 'Hélène', lastName: 'Lefèvre', phone: '06 12 34 56 78' }],
  ['externalId', { firstName: 'H', lastName: 'L', externalId: '501' }],
])('a client is matched by %s, and only their blanks are filled', async (by, typed) => {
  const agency = await newAgency();
  const client = await agency.owner.addClient({ ...typed, address: 'Our address' });
  const rental = rentalBy({ id: 501, ...HELENE });
  await agency.sync();
  expect(await agency.clients()).toMatchObject([
    {
      id: client.id,
      firstName: typed.firstName,
      address: 'Our address',
      birthDate: '1988-04-12',
      externalId: '501',
    },
  ]);
  expect((await agency.detailsOf(rental)).clientMatch.by).toBe(by);
});

test.each([
  ['a phone under another name', { firstName: 'Marc', lastName: 'Lefèvre', phone: '0612345678' }],
  ['a name alone', { firstName: 'Hélène', lastName: 'Lefèvre' }],
])('%s makes a new client and suggests the pair', async (_, typed) => {
  const agency = await newAgency();
  const client = await agency.owner.addClient(typed);
  const rental = rentalBy(HELENE);
  await agency.sync();
  const { clientId } = await agency.bookingOf(rental);
  expect(await agency.reviews('possible_duplicate')).toMatchObject([
    { clientId: client.id, otherId: clientId },
  ]);
  await agency.decide('possible_duplicate', 'merge');
  expect(await agency.bookingOf(rental)).toMatchObject({ clientId: client.id });
});

test('a change to a driver is followed except where we have edited them', async () => {
  const agency = await newAgency();
  const rental = rentalBy(HELENE);
  await agency.sync();
  await agency.owner.patch(`/clients/${(await agency.bookingOf(rental)).clientId}`, {
    address: 'Our address',
  });
  getaround.addUser({ ...HELENE, id: rental.user_id, phone_number: '+33699999999', city: 'Nice' });
  await agency.event('user.updated', { user_id: rental.user_id });
  expect(await agency.clients()).toMatchObject([{ phone: '+33699999999', address: 'Our address' }]);
});

test('a merged client does not come back, and does when the merge is undone', async () => {
  const agency = await newAgency();
  const { owner } = agency;
  const a = await owner.addClient();
  for (const days of [-20, -10])
    await owner.addBooking({ clientId: a.id, ...between(days, days + 1), status: 'completed' });
  const rental = getaround.addFinishedRental({ ...during(-5, -4), price: 6000 });
  await agency.sync();
  const { id: bookingId, clientId: b } = await agency.bookingOf(rental);
  await owner.post(`/bookings/${bookingId}/invoice`);
  await owner.patch(`/clients/${b}`, { notes: 'Prefers mornings' });
  const { mergeId } = await owner.post<{ mergeId: string }>(`/clients/${a.id}/merge`, { otherId: b });

  const next = getaround.addRental({ ...during(5, 6), user_id: rental.user_id });
  await agency.event('rental.times_changed', { rental_id: rental.id });
  await agency.sync();
  expect(await agency.clients()).toMatchObject([
    { id: a.id, notes: 'Prefers mornings', totals: { rentals: 3, spent: 300, invoiced: 60 } },
  ]);
  expect(await agency.bookingOf(next)).toMatchObject({ clientId: a.id });

  await owner.post(`/client-merges/${mergeId}/undo`);
  const later = getaround.addRental({ ...during(8, 9), user_id: rental.user_id });
  await agency.sync();
  expect([await agency.bookingOf(rental), await agency.bookingOf(later)]).toMatchObject([
    { clientId: b },
    { clientId: b },
  ]);
});

test('erasing a client reaches all that the import stores, and only a new rental starts a fresh record', async () => {
  const agency = await newAgency({}, { historyFrom: during(-100, 0).starts_at.slice(0, 10) });
  const { id: user_id } = getaround.addUser({
    first_name: 'Ottoline',
    last_name: 'Quarrybank',
    license_number: 'QQ99ZZ',
  });
  const rental = getaround.addFinishedRental({ ...during(-5, -4), user_id });
  const older = getaround.addFinishedRental({ ...during(-300, -299), user_id });
  await agency.sync();
  const { id, clientId, vehicleId } = await agency.edit(rental, { notes: 'Call Ottoline first' });
  await agency.upload(
    `Id,Plate,Start,End,Price,Status\nF1,GA-${rental.car_id}-FR,${rental.starts_at},${rental.ends_at},1,Completed`,
  );
  const twin = await agency.edit('F1', { clientId });
  await agency.owner.post(`/bookings/${id}/join`, { otherId: twin.id });
  // A failed run leaves her details fetched but not applied.
  getaround.inject({ path: /rentals/, reply: { status: 400 } });
  await agency.connect({ autoSync: false });
  await agency.event('user.updated', { user_id });
  await agency.sync();
  getaround.heal();

  await agency.owner.post(`/clients/${clientId}/erase`);
  await agency.connect({ autoSync: true, historyFrom: during(-400, 0).starts_at.slice(0, 10) });
  await agency.event('user.updated', { user_id });
  await agency.event('rental.times_changed', { rental_id: rental.id });
  await agency.sync();
  expect(await agency.bookingOf(older)).toMatchObject({ clientId, clientName: 'Erased client' });

  const { reader } = server.services.database;
  for (const { name } of await reader.introspection.getTables()) {
    const rows = await reader
      .selectFrom(name as 'clients')
      .selectAll()
      .execute();
    expect(JSON.stringify(rows), name).not.toMatch(/Ottoline|Quarrybank|QQ99ZZ/i);
  }

  const fresh = getaround.addRental({ ...during(3, 4), user_id, car_id: rental.car_id });
  await agency.sync();
  expect(await agency.bookingOf(fresh)).toMatchObject({ clientName: 'Ottoline Quarrybank', vehicleId });
  expect(await agency.bookingOf(rental)).toMatchObject({ clientName: 'Erased client' });
});

test('a flagged vehicle joined to one of ours hands over its bookings and its platform id', async () => {
  const agency = await newAgency();
  const typed = await agency.owner.addBooking(between(3, 5));
  const rental = getaround.addRental(during(4, 6));
  await agency.sync();
  const [review] = await agency.reviews('new_vehicle');
  await agency.owner.post(`/vehicles/${review?.vehicleId}/join`, { otherId: typed.vehicleId });

  const next = getaround.addRental({ ...during(10, 11), car_id: rental.car_id });
  expect(await agency.sync()).toMatchObject({ imported: 1, updated: 0, newVehicles: 0 });
  expect(await agency.vehicles()).toMatchObject([{ id: typed.vehicleId, externalId: String(rental.car_id) }]);
  expect(await agency.bookingOf(rental)).toMatchObject({ conflictsWith: [typed.id] });
  expect(await agency.bookingOf(next)).toMatchObject({ vehicleId: typed.vehicleId });
});
