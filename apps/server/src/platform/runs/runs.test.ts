import { connectionSchema, DAY_MS, MINUTE_MS, syncRunSchema, type Page, type SyncRun } from '@fleet/domain';
import { Caller } from '@fleet/stand-ins/api';
import { expect, test } from 'vitest';
import { loadConnection, saveConnection } from '../connection-queries';
import { during, eventually, usePlatform } from '../testing/agency';
import { openDueSync } from './sync';

const { server, getaround, newAgency } = usePlatform({ SYNC_EVERY_MIN: '15' });

/** Holds the next matching request at the stand-in until it is let go. */
function holdAt(path: RegExp, after = 0) {
  let release = () => {};
  const reached = new Promise<void>((arrive) => {
    const meanwhile = () => new Promise<void>((resolve) => ((release = resolve), arrive()));
    getaround.inject({ path, after, times: 1, meanwhile });
  });
  return { reached, release: () => release() };
}

test('a pasted token works, is stored sealed and is never given back', async () => {
  const agency = await newAgency({}, null);
  expect((await agency.owner.send('POST', '/platform/sync')).status).toBe(409);
  expect((await agency.owner.send('PATCH', '/platform/connection', { token: 'two words' })).status).toBe(400);
  const connection = connectionSchema.parse(await agency.connect({ token: `Bearer ${getaround.token}\n` }));
  expect(connection).toMatchObject({
    connected: true,
    autoSync: true,
    webhookSet: true,
    lastSuccessAt: null,
  });
  const stored = await server.services.database.reader
    .selectFrom('platformConnections')
    .selectAll()
    .execute();
  expect(JSON.stringify([connection, stored])).not.toContain('stand-in');

  getaround.addSampleRentals();
  expect(syncRunSchema.parse(await agency.sync())).toMatchObject({ imported: 2 });
  expect(await agency.connect({ token: null })).toMatchObject({ connected: false });
  expect(await agency.bookings()).toHaveLength(2);
});

test('everyone is warned of a refused token, and of a day without a sync', async () => {
  const agency = await newAgency({}, { token: 'expired', autoSync: false });
  const staff = await agency.owner.addStaff();
  expect(await agency.sync()).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('refused the token'),
  });
  expect(getaround.count()).toBe(1);
  expect(await agency.connection()).toMatchObject({ history: null });
  expect(await staff.get('/platform/status')).toMatchObject({ warning: { kind: 'token_refused' } });

  await agency.connect();
  await agency.sync();
  expect(await staff.get('/platform/status')).toMatchObject({ warning: null });
  server.frozenAt = Date.now() + DAY_MS + MINUTE_MS;
  expect(await staff.get('/platform/status')).toMatchObject({ warning: { kind: 'no_recent_sync' } });
});

test('a failed run changes nothing, and the next does not pay again', async () => {
  const agency = await newAgency();
  for (const day of [-20, -40, -60]) getaround.addFinishedRental(during(day, day + 1));
  getaround.inject({ path: /checkout\.json/, after: 2, reply: { status: 503 } });
  expect(await agency.sync()).toMatchObject({
    status: 'failed',
    imported: 0,
    error: expect.stringContaining('503'),
  });
  expect(await agency.everything()).toEqual([[], [], []]);

  getaround.heal();
  expect(await agency.sync()).toMatchObject({ status: 'done', imported: 3 });
  expect(getaround.count(/^\/(rentals\/\d+(\/checkin)?|users\/\d+|cars\/\d+|invoices\/\d+)\.json/)).toBe(
    5 * 3,
  );
  expect(await agency.connection()).toMatchObject({ lastError: null, history: null });
});

test('a passing error, a dropped connection and a 429 are ridden out', async () => {
  const agency = await newAgency();
  getaround.addSampleRentals();
  getaround.inject({ path: /users/, times: 1, reply: { status: 500 } });
  getaround.inject({ path: /cars/, times: 1, reply: 'drop' });
  getaround.inject({ path: /9001\.json/, times: 1, reply: { status: 429, headers: { 'retry-after': '1' } } });
  expect(await agency.sync()).toMatchObject({ status: 'done', imported: 2 });
  const [refused, repeated] = getaround.requests.filter(({ path }) => path === '/rentals/9001.json');
  expect(repeated!.at - refused!.at).toBeGreaterThanOrEqual(1000);
});

test('a malformed rental is skipped with its reason, and arrives once it is mended', async () => {
  const agency = await newAgency();
  getaround.addSampleRentals();
  getaround.inject({
    path: /9001\.json/,
    times: 1,
    reply: { status: 200, body: { ...getaround.rental(9001), price: 'free' } },
  });
  const run = await agency.sync();
  expect(run).toMatchObject({ status: 'done', imported: 1, skipped: 1 });
  expect(run.outcomes[0]).toMatchObject({
    externalId: '9001',
    outcome: 'skipped',
    reason: expect.stringContaining('price'),
  });
  expect(await agency.sync()).toMatchObject({ imported: 1 });
});

test('one record that always fails is set aside after a few runs', async () => {
  const agency = await newAgency();
  getaround.addSampleRentals();
  getaround.inject({ path: /9001\.json/, reply: { status: 403 } });
  for (let run = 0; run < 3; run++) expect(await agency.sync()).toMatchObject({ status: 'failed' });
  expect(await agency.sync()).toMatchObject({ status: 'done', imported: 1, skipped: 1, continues: false });
  getaround.heal();
  expect(await agency.sync()).toMatchObject({ imported: 1 });
});

test('a next page on another origin is not followed', async () => {
  const agency = await newAgency();
  const link = `<${server.url}/health>; rel="next"`;
  getaround.inject({ path: /rentals\.json/, reply: { status: 200, body: [{ id: 1 }], headers: { link } } });
  expect(await agency.sync()).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('another server'),
  });
});

test('a second call joins the running sync, and an edit made meanwhile is kept', async () => {
  const agency = await newAgency();
  const rental = getaround.addRental(during(3, 5));
  await agency.sync();
  getaround.changeRental(rental.id, { price: 24_000 });
  const hold = holdAt(/checkin\.json/);
  const calls = Promise.all([agency.sync(), agency.sync()]);
  await hold.reached;
  await agency.edit(rental, { priceExVat: 77 });
  hold.release();
  const [first, second] = await calls;
  expect(second.id).toBe(first.id);
  expect(await agency.bookingOf(rental)).toMatchObject({ priceExVat: 77 });
});

test('a run that must give way applies what it has, upcoming rentals first, and the rest follow by themselves', async () => {
  const agency = await newAgency();
  const upcoming = getaround.addRental(during(3, 5));
  for (let n = 1; n <= 12; n++) getaround.addFinishedRental(during(-30 * n, -30 * n + 1));
  getaround.inject({
    path: /checkout\.json/,
    meanwhile: () => new Promise((resolve) => setTimeout(resolve, 700)),
  });
  const first = agency.sync();
  await eventually(async () => expect((await agency.connection()).history?.total).toBe(13));
  await getaround.sendEvent(server.url + (await agency.connection()).webhookPath, 'rental.booked', {
    rental_id: upcoming.id,
  });

  expect(await first).toMatchObject({ status: 'done', continues: true, progress: { total: 13 } });
  getaround.heal();
  await eventually(async () => expect(await agency.bookings()).toHaveLength(13));
  expect(getaround.count(/checkout\.json/)).toBe(12);
});

test('the server syncs by itself every 15 minutes, unless the toggle is off', async () => {
  const [on, off] = [await newAgency(), await newAgency({}, { autoSync: false })];
  getaround.addSampleRentals();
  server.frozenAt = Date.now() + 16 * MINUTE_MS;
  await eventually(async () => expect(await on.bookings()).toHaveLength(2));
  expect(await on.owner.get('/sync-runs')).toMatchObject({ items: [{ trigger: 'schedule' }] });
  expect(await off.owner.get('/sync-runs')).toMatchObject({ items: [] });
});

test('a webhook needs its signature, and with the toggle off waits for the next sync', async () => {
  const agency = await newAgency({}, { autoSync: false });
  getaround.addSampleRentals();
  const { webhookPath } = await agency.connection();
  const { headers } = getaround.event('ping', {});
  const unsigned = await new Caller(server.url).send(
    'POST',
    webhookPath,
    { type: 'rental.canceled', data: { rental_id: 9002 } },
    headers,
  );
  expect(unsigned.status).toBe(401);

  await agency.event('ping', { ping: 'pong' });
  await agency.event('rental.canceled', { rental_id: 9001 });
  expect(getaround.count()).toBe(0);
  await agency.sync();
  expect((await agency.bookings()).map(({ status }) => status)).toEqual(['cancelled', 'confirmed']);
});

test('runs that changed nothing neither pile up nor bury the others', async () => {
  const agency = await newAgency();
  getaround.addSampleRentals();
  const first = await agency.sync();
  getaround.token = 'withdrawn';
  for (let run = 0; run < 14; run++) await agency.sync();
  const runs = (query = '') => agency.owner.get<Page<SyncRun>>(`/sync-runs${query}`);
  expect((await runs()).items).toHaveLength(12);
  expect((await runs('?eventful=true')).items).toMatchObject([{ status: 'failed' }, { id: first.id }]);
});

test('a repeat with the same Idempotency-Key gives the same run', async () => {
  const { owner } = await newAgency();
  const sync = () => owner.send<SyncRun>('POST', '/platform/sync', undefined, { 'Idempotency-Key': 'tap-1' });
  expect((await sync()).body.id).toBe((await sync()).body.id);
});

test('a run whose process died is closed, and its work taken up', async () => {
  const agency = await newAgency();
  getaround.addSampleRentals();
  const { database } = server.services;
  const dead = await database.write(agency.owner.businessId, async (tx) => {
    await saveConnection(tx, { syncWanted: 1 });
    const run = await openDueSync(tx, await loadConnection(tx), 0);
    await tx.patch('syncRuns', run!.id, { aliveUntil: Date.now() - 1 });
    return run!;
  });
  await eventually(async () => expect(await agency.bookings()).toHaveLength(2));
  expect(await agency.owner.get(`/sync-runs/${dead.id}`)).toMatchObject({ status: 'failed' });
});
