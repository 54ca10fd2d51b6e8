import { readFileSync } from 'node:fs';
import { rentalImportSchema, type Page, type RentalOutcome } from '@fleet/domain';
import { expect, test } from 'vitest';
import { xlsxFile } from '../../tables/testing/files';
import { between, during, inDays, usePlatform } from '../testing/agency';

const { getaround, newAgency } = usePlatform();

const sample = (name: string) => readFileSync(new URL(`../testing/samples/${name}.csv`, import.meta.url));
const csv = (...lines: string[]) => lines.join('\n');
const unconnected = (business: object = {}) => newAgency(business, null);
const NEW_YORK = { timeZone: 'America/New_York', country: 'US', currency: 'USD', defaultVatRate: 0 };
const MARCH = '2026-03-14 09:00,2026-03-16 09:00';

test('a French export is previewed, imported, and changes nothing the second time', async () => {
  const agency = await unconnected();
  const preview = rentalImportSchema.parse(
    (await agency.upload(sample('rentals-fr'), { dryRun: 'true' })).body,
  );
  expect(preview).toMatchObject({
    imported: 3,
    newVehicles: 2,
    newClients: 2,
    source: 'other',
    vatBasisFrom: 'heading',
  });
  expect(await agency.everything()).toEqual([[], [], []]);
  expect(await agency.owner.get('/sync-runs')).toMatchObject({ items: [] });

  expect(await agency.upload(sample('rentals-fr'))).toMatchObject({
    status: 200,
    body: { status: 'done', imported: 3 },
  });
  const after = await agency.everything();
  expect(after.map((records) => records.length)).toEqual([3, 2, 2]);
  expect(after[0]).toMatchObject([
    {
      externalId: 'L-1',
      start: '2026-03-14T08:00:00.000Z',
      end: '2026-03-16T17:30:00.000Z',
      status: 'completed',
      priceExVat: 100,
    },
    { externalId: 'L-2', priceExVat: 1025, clientName: 'Zoé Müller' },
    { externalId: 'L-3', status: 'cancelled' },
  ]);
  expect((await agency.upload(sample('rentals-fr'))).body).toMatchObject({ imported: 0, updated: 0 });
  expect(await agency.everything()).toEqual(after);
});

test('Turo’s export is read as it comes, and a newer one updates', async () => {
  const agency = await unconnected(NEW_YORK);
  expect((await agency.upload(sample('rentals-turo'))).body).toMatchObject({
    imported: 3,
    source: 'turo',
    newClients: 3,
  });
  expect(await agency.vehicles()).toMatchObject([
    { plate: '7ABC123', make: 'Toyota', model: 'Corolla', year: 2022, mileage: 42_010 },
    { plate: '8XYZ456' },
  ]);
  expect(await agency.bookings()).toMatchObject([
    { externalId: '1001', start: '2026-02-27T20:00:00.000Z', status: 'completed', priceExVat: 1080.3 },
    { externalId: '1002', status: 'cancelled' },
    { externalId: '1003', status: 'confirmed' },
  ]);
  expect(await agency.owner.get('/finance?month=2026-03')).toMatchObject({
    revenueExVat: 1080.3,
    platformAmounts: [{ amount: 41 }],
  });

  const newer = sample('rentals-turo')
    .toString()
    .replace('"41200","42010"', '"",""')
    .replace('Booked', 'Completed')
    .replace('Blue Corolla', 'Renamed');
  expect((await agency.upload(newer)).body).toMatchObject({ imported: 0, updated: 1, newClients: 0 });
  expect(await agency.bookingOf('1001')).toMatchObject({ startMileage: 41_200, endMileage: 42_010 });
  expect((await agency.upload(sample('rentals-turo'))).body).toMatchObject({ updated: 0 });
  expect(await agency.bookingOf('1003')).toMatchObject({ status: 'completed' });
});

test('another currency is refused by name', async () => {
  const agency = await unconnected();
  for (const file of [
    sample('rentals-turo'),
    csv('Id,Plate,Start,End,Price,Currency', `1,AA-1,${MARCH},10,USD`),
  ]) {
    expect(await agency.upload(file)).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining('USD') } },
    });
  }
});

test('a file has one date order, and asks when both fit', async () => {
  const agency = await unconnected();
  await agency.upload(csv('Id,Plate,Start,End,Price', '1,AA-1,12/01/2026,12/31/2026,10'));
  expect(await agency.bookingOf('1')).toMatchObject({
    start: '2026-11-30T23:00:00.000Z',
    end: '2026-12-30T23:00:00.000Z',
  });

  const either = csv('Id,Plate,Start,End,Price', '2,AA-1,01/02/2026 10:00,03/02/2026 10:00,10');
  expect(await agency.upload(either)).toMatchObject({ status: 400, body: { error: { code: 'ambiguous' } } });
  await agency.upload(either, { dateOrder: 'dmy' });
  expect(await agency.bookingOf('2')).toMatchObject({ start: '2026-02-01T09:00:00.000Z' });
});

test.each([
  ['Prix HT', {}, 100],
  ['Prix (H.T.)', {}, 100],
  ['Price excl. VAT', {}, 100],
  ['Prix TTC', {}, 83.33],
  ['Price', {}, 83.33],
  ['Price', { pricesIncludeVat: 'false' }, 100],
])('100 under “%s” with %o is %d before VAT', async (heading, fields, priceExVat) => {
  const agency = await unconnected();
  await agency.upload(csv(`Id,Plate,Start,End,${heading}`, `1,AA-1,${MARCH},100`), fields);
  expect(await agency.bookings()).toMatchObject([{ priceExVat }]);
});

test('unknown headings ask for a mapping, and a vehicle’s name is not taken for its plate', async () => {
  const agency = await unconnected();
  const file = csv('Id,Vehicle,Kennzeichen,Start,End,Price', `1,VW Polo,B-XY 12,${MARCH},60`);
  expect(await agency.upload(file)).toMatchObject({
    status: 400,
    body: { error: { code: 'needs_mapping' } },
  });
  await agency.upload(file, { mapping: { plate: 'Kennzeichen', vehicleName: 'Vehicle' } });
  expect(await agency.vehicles()).toMatchObject([{ plate: 'B-XY 12', make: 'VW', model: 'Polo' }]);
});

test('a bad row is skipped with its line and reason, and the rest arrive', async () => {
  const agency = await unconnected();
  const { body } = await agency.upload(
    csv(
      'Id,Plate,Start,End,Price,Status',
      `1,AA-1,${MARCH},60,Completed`,
      `1,AA-2,${MARCH},60,Completed`,
      `3,,${MARCH},60,Completed`,
      `4,AA-4,${MARCH},,Completed`,
      `5,AA-5,${MARCH},-5,Completed`,
      `6,AA-6,${MARCH},60,Perhaps`,
      '7,AA-7,2026-03-14 09:00,2026-03-13 09:00,60,Completed',
    ),
  );
  expect(body).toMatchObject({ imported: 1, skipped: 6, newVehicles: 1 });
  expect(body.outcomes.slice(0, 6).map(({ reason }) => reason)).toEqual(
    [
      /3.*already on line 2/,
      /Plate is empty/,
      /Price is empty/,
      /negative/,
      /not a known status/,
      /not after the start/,
    ].map((cause) => expect.stringMatching(cause)),
  );
});

test('a workbook with dates and times in separate columns', async () => {
  const agency = await unconnected();
  const day = new Date('2026-07-14T00:00Z');
  const file = await xlsxFile([
    ['Id', 'Plate', 'Start date', 'Start time', 'End date', 'End time', 'Price'],
    [1, 'AA-1', day, '9h30', day, '6:00 PM', 120],
  ]);
  await agency.upload(file);
  expect(await agency.bookingOf('1')).toMatchObject({
    start: '2026-07-14T07:30:00.000Z',
    end: '2026-07-14T16:00:00.000Z',
  });
});

test('rows with one full name and nothing else are one client, in later files too', async () => {
  const agency = await unconnected();
  const headings = 'Id,Plate,First name,Last name,Start,End,Price';
  await agency.upload(csv(headings, `1,AA-1,Zoé,Müller,${MARCH},1`, `2,AA-2,ZOE,MULLER,${MARCH},1`));
  await agency.upload(csv(headings, `3,AA-3,Zoé,Müller,${MARCH},1`));
  expect(await agency.clients()).toMatchObject([{ bookingCount: 3 }]);

  const { clientId } = await agency.bookingOf('1');
  const typed = await agency.owner.addClient({ firstName: 'Zoé', lastName: 'Müller-Roy' });
  await agency.owner.post(`/clients/${typed.id}/merge`, { otherId: clientId });
  await agency.upload(
    csv(headings, `4,AA-4,Zoé,Müller,${MARCH},1`, `5,AA-5,,,${MARCH},1`, `6,AA-6,,,${MARCH},1`),
  );
  expect(await agency.clients()).toMatchObject([
    { firstName: 'Unnamed', bookingCount: 2 },
    { id: typed.id, bookingCount: 4 },
  ]);
});

test('a Getaround file and a later token do not double a rental, and the file then gives way', async () => {
  const agency = await newAgency();
  const rental = getaround.addRental({
    ...during(3, 6),
    user_id: getaround.addUser({ last_name: 'Moreau' }).id,
  });
  const file = csv(
    'Id,Plate,Name,Start,End,Price',
    `${rental.id},GA ${rental.car_id} FR,Camille Moreau,${inDays(3)},${inDays(5)},120`,
  );
  await agency.upload(file, { source: 'Getaround' });
  expect(await agency.sync()).toMatchObject({ imported: 0, updated: 1, newClients: 0, newVehicles: 0 });
  expect((await agency.upload(file, { source: 'getaround' })).body).toMatchObject({
    imported: 0,
    updated: 0,
  });
  expect(await agency.everything()).toMatchObject([
    [between(3, 6)],
    [{}],
    [{ externalId: String(rental.user_id) }],
  ]);

  // Under another source the same id is another rental, until a person says otherwise.
  expect((await agency.upload(file)).body).toMatchObject({ imported: 1, conflicts: 1 });
  expect(await agency.owner.post('/platform/twins/confirm')).toMatchObject({ joined: 1 });
  await agency.upload(file);
  await agency.sync();
  expect(await agency.bookings()).toMatchObject([{ ...between(3, 6), platform: 'getaround' }]);
});

test('a long run’s outcomes can be paged through, all or by kind', async () => {
  const agency = await unconnected();
  const rows = Array.from(
    { length: 600 },
    (_, n) => `${n},AA-1,${inDays(n)},${inDays(n + 1)},${n % 200 ? 10 : ''}`,
  );
  const { body: run } = await agency.upload(csv('Id,Plate,Start,End,Price', ...rows));
  async function idsIn(filter: string) {
    const ids: number[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<RentalOutcome> = await agency.owner.get(
        `/sync-runs/${run.id}/outcomes?limit=170${filter}${cursor}`,
      );
      ids.push(...page.items.map(({ externalId }) => Number(externalId)));
      cursor = page.next && `&cursor=${page.next}`;
    }
    return ids;
  }
  const imported = [...rows.keys()].filter((n) => n % 200);
  expect(await idsIn('')).toEqual([0, 200, 400, ...imported]);
  expect(await idsIn('&outcome=imported')).toEqual(imported);
  expect(await idsIn('&outcome=updated')).toEqual([]);
});

test('an id that a spreadsheet rewrote doubles nothing, and an unreadable odometer is reported', async () => {
  const agency = await unconnected();
  const headings = 'Id,Plate,Start,End,Price,Start mileage';
  await agency.upload(csv(headings, `1001,AA-1,${MARCH},10,`));
  const { body } = await agency.upload(
    csv(headings, `1001.0,AA-1,${MARCH},10,about 500`, `1.23E+11,AA-2,${MARCH},10,`),
  );
  expect(body.outcomes).toMatchObject([
    { outcome: 'skipped', reason: expect.stringContaining('spreadsheet') },
    { outcome: 'unchanged', reason: expect.stringContaining('about 500') },
  ]);
});

test('a rental that a file left nameless gets its driver from the API', async () => {
  const agency = await newAgency();
  const rental = getaround.addRental({
    ...during(3, 5),
    user_id: getaround.addUser({ last_name: 'Moreau' }).id,
  });
  await agency.upload(csv('Id,Plate,Start,End,Price', `${rental.id},AA-1,${inDays(3)},${inDays(5)},120`), {
    source: 'getaround',
  });
  await agency.sync();
  expect(await agency.bookings()).toMatchObject([{ clientName: 'Camille Moreau' }]);
});

test('a file with too many rentals is refused whole', async () => {
  const agency = await unconnected();
  const refused = await agency.upload(`Id,Plate,Start,End,Price${'\n1,A,,,1'.repeat(50_001)}`);
  expect(refused).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining('50,000') } },
  });
});
