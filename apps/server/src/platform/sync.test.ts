import { describe, expect, test } from 'vitest';
import { between, during, inDays, usePlatform } from './testing/agency';

const { getaround, newAgency } = usePlatform();

describe.each([
  ['booked', 'kept'],
  ['booked', 'gone'],
  ['period', 'kept'],
  ['period', 'gone'],
] as const)('when the list goes by %s dates and cancelled rentals are %s', (dateFilter, cancelledRentals) => {
  const connect = () => {
    Object.assign(getaround, { dateFilter, cancelledRentals });
    return newAgency();
  };

  test('two rentals are imported once', async () => {
    const agency = await connect();
    getaround.addSampleRentals();
    expect(getaround.count()).toBe(0);
    expect(await agency.sync()).toMatchObject({ status: 'done', imported: 2, updated: 0, error: null });
    const before = await agency.everything();
    expect(before[0]).toMatchObject([
      {
        source: 'platform',
        externalId: '9001',
        status: 'confirmed',
        priceExVat: 100,
        clientName: 'Camille Moreau',
      },
      { source: 'platform', externalId: '9002', status: 'confirmed', priceExVat: 150 },
    ]);
    expect(await agency.sync()).toMatchObject({ imported: 0, updated: 0, unchanged: 2 });
    expect(await agency.everything()).toEqual(before);
    // Both syncs fit in one minute of the real limit.
    expect(getaround.count()).toBeLessThan(90);
  });

  test('past, present and far-off rentals all arrive, back to the history date', async () => {
    const agency = await connect();
    const tooOld = getaround.addFinishedRental(during(-900, -898));
    const old = getaround.addFinishedRental(during(-600, -598), { start: 1000, end: 1400 });
    const out = getaround.addRental(during(-1, 2));
    getaround.pickUp(out.id, { mileage: 52_000 });
    const farOff = getaround.addRental({ ...during(340, 350), booked_at: inDays(-200) });

    expect(await agency.sync()).toMatchObject({ imported: 3, continues: false });
    expect(await agency.bookingOf(old)).toMatchObject({
      status: 'completed',
      startMileage: 1000,
      endMileage: 1400,
    });
    expect(await agency.bookingOf(farOff)).toMatchObject({ status: 'confirmed' });
    const { vehicleId, status } = await agency.bookingOf(out);
    expect(status).toBe('active');
    expect(await agency.owner.get(`/vehicles/${vehicleId}`)).toMatchObject({
      status: 'rented',
      mileage: 52_000,
    });

    await agency.connect({ historyFrom: inDays(-1000).slice(0, 10) });
    expect(await agency.sync()).toMatchObject({ imported: 1, updated: 0 });
    expect(await agency.bookingOf(tooOld)).toMatchObject({ status: 'completed' });
  });

  test('a cancellation stays, whatever arrives after it', async () => {
    const agency = await connect();
    const rental = getaround.addRental(during(5, 7));
    await agency.sync();
    getaround.cancel(rental.id);
    await agency.event('rental.canceled', { rental_id: rental.id });
    await agency.event('rental.booked', { rental_id: rental.id });
    await agency.sync();
    expect(await agency.bookingOf(rental)).toMatchObject({ status: 'cancelled' });
  });

  test('a first import pays three requests a finished rental, and later syncs read none of them', async () => {
    const agency = await connect();
    getaround.mostPerPage = 10;
    const [car, user] = [getaround.addCar(), getaround.addUser()];
    for (let n = 1; n <= 25; n++) {
      getaround.addFinishedRental({
        ...during(-3 - n / 8, -3 - n / 8 + 0.1),
        car_id: car.id,
        user_id: user.id,
      });
    }
    expect(await agency.sync()).toMatchObject({ imported: 25 });
    expect(getaround.count(/^\/rentals\/\d/)).toBe(3 * 25);
    expect(getaround.count(/^\/invoices\/\d/)).toBe(25);
    expect(getaround.count(/^\/(cars|users)/)).toBe(2);

    getaround.requests = [];
    expect(await agency.sync()).toMatchObject({ imported: 0, updated: 0 });
    expect(getaround.count(/\d/)).toBe(0);
    expect(getaround.count()).toBeLessThan(35);
  });
});

test('a moved rental takes its new dates and keeps our note', async () => {
  const agency = await newAgency();
  const rental = getaround.addRental(during(24, 28));
  await agency.sync();
  await agency.edit(rental, { notes: 'Child seat' });
  getaround.changeRental(rental.id, during(23, 27));

  const run = await agency.sync();
  expect(run).toMatchObject({ imported: 0, updated: 1 });
  expect(run.outcomes[0]?.changes).toMatchObject([{ field: 'period', label: 'Dates' }]);
  expect(await agency.bookings()).toMatchObject([{ ...between(23, 27), notes: 'Child seat' }]);
  expect(await agency.sync()).toMatchObject({ updated: 0 });
});

test('a rental that switches to an unknown car creates and flags it, and frees the old one', async () => {
  const agency = await newAgency();
  const rental = getaround.addRental(during(3, 5));
  await agency.sync();
  const { vehicleId } = await agency.bookingOf(rental);
  getaround.changeRental(rental.id, { car_id: getaround.addCar({ plate_number: 'NE-001-WW' }).id });
  await agency.sync();

  const moved = await agency.bookingOf(rental);
  expect(await agency.owner.get(`/vehicles/${moved.vehicleId}`)).toMatchObject({
    plate: 'NE-001-WW',
    needsReview: true,
  });
  expect(await agency.owner.addBooking({ vehicleId, ...between(3, 5) })).toMatchObject({ conflictsWith: [] });
});

test('likeness joins neither rentals nor cars', async () => {
  const agency = await newAgency();
  const { car_id, user_id } = getaround.addRental(during(3, 3.5));
  getaround.addRental({ ...during(4, 4.5), car_id, user_id });
  getaround.addRental({ ...during(3, 3.5), user_id });
  await agency.sync();
  expect((await agency.everything()).map((records) => records.length)).toEqual([3, 2, 1]);
});

test('a blank odometer leaves the known reading, and one that runs backwards is dropped', async () => {
  const agency = await newAgency();
  const rental = getaround.addRental(during(-1, 1));
  getaround.pickUp(rental.id, { mileage: 8000 });
  await agency.sync();
  getaround.pickUp(rental.id, { mileage: null });
  getaround.giveBack(rental.id, { mileage: 800 });
  await agency.sync();
  expect(await agency.bookingOf(rental)).toMatchObject({
    status: 'completed',
    startMileage: 8000,
    endMileage: null,
  });
  expect(await agency.vehicles()).toMatchObject([{ status: 'available', mileage: 8000 }]);
});

test('a return inspection that arrives after the platform completed the rental is saved', async () => {
  const agency = await newAgency();
  const rental = getaround.addFinishedRental(during(-3, -1));
  await agency.sync();
  const { id } = await agency.bookingOf(rental);
  await agency.owner.inspect(id, 'return', {
    mileage: 4321,
    damages: [{ zone: 'Front', description: 'Scratch' }],
  });
  await agency.event('rental.car_checked_out', { rental_id: rental.id });
  expect(await agency.bookingOf(rental)).toMatchObject({
    status: 'completed',
    endMileage: 4321,
    damageCount: 1,
  });
});

test('what was cancelled or deleted here stays so', async () => {
  const agency = await newAgency();
  const [cancelled, deleted] = [getaround.addRental(during(3, 5)), getaround.addRental(during(6, 8))];
  await agency.sync();
  await agency.edit(cancelled, { status: 'cancelled' });
  const { id, clientId, vehicleId } = await agency.bookingOf(deleted);
  for (const path of [`/bookings/${id}`, `/clients/${clientId}`, `/vehicles/${vehicleId}`])
    await agency.owner.delete(path);
  getaround.changeRental(deleted.id, during(7, 9));

  const before = await agency.everything();
  expect(await agency.sync()).toMatchObject({ imported: 0, updated: 0 });
  expect(await agency.everything()).toEqual(before);

  const again = getaround.addRental({ ...during(20, 22), user_id: deleted.user_id, car_id: deleted.car_id });
  await agency.sync();
  expect(await agency.bookingOf(again)).toMatchObject({ clientName: `Camille Driver${deleted.user_id}` });
});
