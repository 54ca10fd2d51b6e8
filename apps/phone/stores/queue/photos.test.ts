import { Caller } from '@fleet/stand-ins/api';
import { expect, it, vi } from 'vitest';
import { anInspection, HELENE } from '../testing/bodies';
import { Device, OFFLINE, ONLINE, standInForFile } from '../testing/device';

const server = standInForFile();
const isUpload = (request: string) => request.endsWith('/photos');
const eventually = (check: () => void) => vi.waitFor(check, { timeout: 30_000 });

async function readyToStart(status: 'confirmed' | 'active' = 'confirmed') {
  const owner = await Caller.newOwner(server().url);
  const booking = await owner.addBooking({ status });
  const phone = await Device.of(owner, { firstRetryMs: 1 });
  await phone.open('bookings', booking.id);
  const photos = [await phone.takePhoto('red'), await phone.takePhoto('blue')];
  const damageOnServer = async () => (await owner.get('/inspections')).items[0].damages[0];
  return { owner, booking, phone, photos, damageOnServer };
}

it('keeps an inspection and its photos through a kill, an emptied cache folder and an expired session', async () => {
  const { owner, booking, phone, photos, damageOnServer } = await readyToStart();
  phone.network = OFFLINE;
  await phone.saving.saveInspection(anInspection(booking.id), photos);
  await phone.restart();
  phone.photos.sources.clear();
  await new Caller(owner.url, phone.workspace.token).post('/auth/logout');

  phone.network = ONLINE;
  await phone.sync();
  await eventually(() => expect(phone.session).toMatchObject({ phase: 'signedOut', expired: true }));
  await phone.signIn(owner);
  await phone.sync();

  expect((await owner.get('/inspections')).items).toHaveLength(1);
  expect(await damageOnServer()).toMatchObject({ uploadState: 'done', photoPaths: { length: 2 } });
  expect([phone.writes.length, phone.photos.kept.size]).toEqual([0, 0]);
});

it.each(['a 500', 'a dropped connection'])(
  'fails a photo after 3 retries of %s, until it is retried by hand',
  async (fault) => {
    const { booking, phone, photos, damageOnServer } = await readyToStart();
    server().faults = { only: /photos$/, ...(fault === 'a 500' ? { refuseWith: 500 } : { offline: true }) };
    await phone.saving.saveInspection(anInspection(booking.id), photos.slice(0, 1));
    await eventually(() => expect(phone.view.notSaved).toBe(1));
    expect(phone.requests.filter(isUpload)).toHaveLength(4);

    server().faults = {};
    await phone.saving.sendAgain(phone.writes[0].id);
    expect(await damageOnServer()).toMatchObject({ uploadState: 'done', photoPaths: { length: 1 } });
  },
);

it('uses no tries while offline', async () => {
  const { booking, phone, photos, damageOnServer } = await readyToStart();
  phone.network = (request, ...rest) =>
    (request === 'POST /inspections' ? ONLINE : OFFLINE)(request, ...rest);
  await phone.saving.saveInspection(anInspection(booking.id), photos);
  for (let round = 0; round < 5; round++) await phone.sync();
  expect(phone.view).toMatchObject({ pending: 2, notSaved: 0 });

  phone.network = ONLINE;
  await phone.sync();
  expect((await damageOnServer()).photoPaths).toHaveLength(2);
});

it('lets later writes past a photo that hangs', async () => {
  const { booking, phone, photos } = await readyToStart();
  phone.network = (request, send) => (isUpload(request) ? new Promise(() => {}) : send());
  await phone.saving.saveInspection(anInspection(booking.id), photos);
  await eventually(() => expect(phone.requests.some(isUpload)).toBe(true));
  expect(await phone.saving.create('clients', HELENE)).toMatchObject({ queued: false });
});

it('corrects a refused inspection with the photos that were kept', async () => {
  const { booking, phone, photos, damageOnServer } = await readyToStart('active');
  phone.network = OFFLINE;
  const at = new Date(Date.now() + 60_000).toISOString();
  await phone.saving.saveInspection({ ...anInspection(booking.id, 'return', 5), at }, photos);
  phone.network = ONLINE;
  await phone.sync();
  const [refused, kept] = phone.writes;
  expect(refused.refusal?.fields).toHaveProperty('mileage');

  const correction = [{ damageIndex: 0, uri: (await phone.workspace.photoUri(kept.id))! }];
  await phone.saving.saveInspection({ ...anInspection(booking.id, 'return'), at }, correction, {
    unsavedId: refused.id,
  });
  await phone.sync();
  expect(await damageOnServer()).toMatchObject({ uploadState: 'done', photoPaths: { length: 1 } });
  expect([phone.writes.length, phone.photos.kept.size]).toEqual([0, 0]);
});
