import { Caller, PASSWORD } from '@fleet/stand-ins/api';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expectAccessible } from './support/accessibility';
import { answer, button, field, fill, text } from './support/controls';
import { expect, test } from './support/fixtures';
import { addPhotos, asFile, photos, picture, type PickedFile } from './support/photos';

const HOUR = 3_600_000;
const inHours = (hours: number) => new Date(Date.now() + hours * HOUR).toISOString();

async function aBooking(owner: Caller, given = {}) {
  const vehicle = await owner.addVehicle({ plate: 'AB-123-CD', mileage: 1000 });
  const client = await owner.addClient({ licenceNumber: '12AB34567' });
  return owner.addBooking({ vehicleId: vehicle.id, clientId: client.id, status: 'confirmed', ...given });
}

async function addDamage(page: Page, files: PickedFile[]) {
  await button(page, 'Add damage').click();
  const damage = page.getByRole('group', { name: /^Damage \d+$/ }).last();
  await field(damage, 'Zone').selectOption({ label: 'Rear' });
  await fill(damage, { Description: 'Dent in the bumper' });
  await addPhotos(page, damage, files);
  await expect(button(damage, /^Remove photo/)).toHaveCount(Math.min(files.length, 6));
  await expect(button(damage, 'Library')).toBeEnabled();
  return damage;
}

const inspectionsOf = async (owner: Caller) => (await owner.get('/inspections')).items;
const photoPaths = async (owner: Caller) =>
  (await inspectionsOf(owner)).flatMap(({ damages }) => damages.flatMap((damage) => damage.photoPaths));
const storedPhotos = (server) => [...server.files.keys()].filter((path) => path.endsWith('.jpg'));
const banner = (page: Page) => button(page, /\d+ changes? pending/);

async function expectDrawn(page: Page, label: string) {
  const image = button(page, label).locator('img').last();
  await expect.poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth)).toBeGreaterThan(0);
}

test('Check 5, inspection photos: Start with a damage and 2 photos makes the booking active and the vehicle rented', async ({
  page,
  open,
  owner,
  server,
}) => {
  const booking = await aBooking(owner);
  await open(`bookings/${booking.id}`);
  await button(page, 'Start').click();
  await expect(field(page, 'Mileage')).toHaveValue('1000');
  await fill(page, { Mileage: '1040' });
  await button(page, 'Less fuel').click();
  await page.getByRole('radiogroup', { name: 'Tyres' }).getByRole('radio', { name: 'Issue' }).click();
  const damage = await addDamage(page, await photos(1));
  const onItsSide = picture(5, 4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 42/1 0/1' } });
  await addPhotos(page, damage, [asFile(await onItsSide.jpeg().toBuffer())], 'Camera');
  await expect(button(damage, 'Remove photo 2')).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);
  const sentSize = await button(damage, 'Damage 1, photo 2')
    .locator('img')
    .evaluate(async (img: HTMLImageElement) =>
      img.decode().then(() => [img.naturalWidth, img.naturalHeight]),
    );
  expect(sentSize).toEqual([1200, 1600]);
  await button(page, 'Save and start').click();

  await expect(button(page, 'Return')).toBeVisible();
  await expect.poll(() => photoPaths(owner)).toHaveLength(2);
  expect(storedPhotos(server)).toHaveLength(2);
  expect(await owner.get(`/bookings/${booking.id}`)).toMatchObject({ status: 'active', startMileage: 1040 });
  expect(await owner.get(`/vehicles/${booking.vehicleId}`)).toMatchObject({
    status: 'rented',
    mileage: 1040,
  });
  expect(await inspectionsOf(owner)).toMatchObject([
    {
      fuelPct: 95,
      checklist: { tyres: 'issue', exterior: 'ok' },
      damages: [{ zone: 'Rear', uploadState: 'done' }],
    },
  ]);
  const stored = await sharp(await owner.get((await photoPaths(owner))[1])).metadata();
  expect([stored.format, stored.width, stored.height, stored.exif]).toEqual(['jpeg', 1200, 1600, undefined]);

  await expect(banner(page)).toBeHidden();
  await expectDrawn(page, 'Rear, photo 2');
  await expectAccessible(page);
  await button(page, 'Rear, photo 1').click();
  await button(page, 'Next photo').click();
  await expect(text(page, '2 of 2')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`./vehicles/${booking.vehicleId}`);
  await expect(text(page, 'Dent in the bumper')).toBeVisible();
  await expectDrawn(page, 'Rear, photo 1');
});

test('Check 6, offline inspection: the pending banner shows, and reconnecting uploads the photos and clears it', async ({
  page,
  context,
  open,
  owner,
}) => {
  const booking = await aBooking(owner);
  await open(`bookings/${booking.id}`);
  await expect(text(page, 'AB-123-CD')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Start').click();
  await addDamage(page, await photos(2));
  await button(page, 'Save and start').click();

  await expect(banner(page)).toBeVisible();
  await expect(button(page, 'Return')).toBeVisible();
  await expect(text(page, '2 photos waiting to upload')).toBeVisible();
  await expectDrawn(page, 'Rear, photo 2');
  expect(await inspectionsOf(owner)).toEqual([]);

  await context.setOffline(false);
  await expect(banner(page)).toBeHidden();
  expect(await photoPaths(owner)).toHaveLength(2);
  await expectDrawn(page, 'Rear, photo 2');
});

test('an offline inspection outlives a restart and an expired session, and is stored once', async ({
  page,
  open,
  server,
}) => {
  const owner = await Caller.newOwner(server.url);
  const booking = await aBooking(owner);
  await open(`bookings/${booking.id}`, owner);
  await button(page, 'Start').click();
  await addDamage(page, await photos(2));
  server.faults = { offline: true };
  await button(page, 'Save and start').click();
  await expect(text(page, '2 photos waiting to upload')).toBeVisible();

  // Leaving the page ends the app, and with it every picture that was only in memory.
  await page.goto('about:blank');
  server.faults = { offline: true, only: /POST \/inspections/ };
  await owner.post('/auth/logout');
  await page.goto('./');
  await fill(page, { 'E-mail': owner.email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(banner(page)).toBeVisible();
  server.faults = {};

  await expect(banner(page)).toBeHidden({ timeout: 45_000 });
  owner.token = (
    await new Caller(server.url).post('/auth/login', { email: owner.email, password: PASSWORD })
  ).token;
  expect(await inspectionsOf(owner)).toHaveLength(1);
  expect(await photoPaths(owner)).toHaveLength(2);
  expect(storedPhotos(server)).toHaveLength(2);
});

test('backwards mileage, a seventh photo and a file that is no image are explained, and nothing is lost', async ({
  page,
  open,
  owner,
}) => {
  const booking = await aBooking(owner, { status: 'active', start: inHours(-24), end: inHours(48) });
  await open(`bookings/${booking.id}`);
  await button(page, 'Return').click();
  await expect(text(page, 'Noted at checkout')).toBeVisible();
  await fill(page, { Mileage: '900' });
  await page.getByRole('switch', { name: 'End the rental now' }).click();

  const damage = await addDamage(page, await photos(7));
  await expect(text(damage, 'A damage holds at most 6 photos. 1 photo could not be added.')).toBeVisible();
  await button(damage, 'Camera').click();
  await expect(text(damage, /Remove one to add another/)).toBeVisible();
  const notes = Buffer.from('Not a picture');
  await button(damage, 'Remove photo 6').click();
  await addPhotos(page, damage, [{ name: 'notes.txt', mimeType: 'text/plain', buffer: notes }]);
  await expect(text(damage, /not a photo/)).toBeVisible();
  await button(damage, 'Remove photo 5').click();
  await addPhotos(page, damage, [asFile(notes)]);
  await expect(text(damage, /not a photo/)).toBeVisible();

  await button(page, 'Save and complete').click();
  await expect(text(page, 'This is below the 1,000 km at the start of the rental.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { Mileage: '1250' });
  await button(page, 'Save and complete').click();

  await expect.poll(() => photoPaths(owner)).toHaveLength(4);
  const returned = await owner.get(`/bookings/${booking.id}`);
  expect(returned).toMatchObject({ status: 'completed', endMileage: 1250 });
  expect(Date.parse(returned.end)).toBeLessThanOrEqual(Date.now());
  await expect(text(page, 'Dent in the bumper')).toBeVisible();
});

test('a refused inspection is corrected from Not saved with its photos, and a failed photo is retried', async ({
  page,
  context,
  open,
  owner,
  server,
}) => {
  const booking = await aBooking(owner, { status: 'active' });
  await open(`bookings/${booking.id}`);
  await button(page, 'Return').click();
  await fill(page, { Mileage: '1100' });
  await addDamage(page, await photos(2));
  await context.setOffline(true);
  await button(page, 'Save and complete').click();
  await expect(banner(page)).toBeVisible();
  const [checkout] = await inspectionsOf(owner);
  await owner.patch(`/inspections/${checkout.id}`, { mileage: 1200 });
  await context.setOffline(false);

  await button(page, /not saved/).click();
  await button(page, 'Correct').click();
  await expect(field(page, 'Description')).toHaveValue('Dent in the bumper');
  await expectDrawn(page, 'Damage 1, photo 2');
  await fill(page, { Mileage: '1300' });
  server.faults = { refuseWith: 413, only: /POST .*\/photos/ };
  await button(page, 'Save and complete').click();
  await expect(button(page, 'Send again')).toHaveCount(2);

  await button(page, 'Back').click();
  await expect(text(page, '2 photos failed to upload')).toBeVisible();
  await expectAccessible(page);
  server.faults = {};
  await button(page, 'Retry upload').click();
  await expect.poll(() => photoPaths(owner)).toHaveLength(2);
  expect(await owner.get(`/bookings/${booking.id}`)).toMatchObject({ status: 'completed', endMileage: 1300 });
});

test('a checkout warns of the client and of a vehicle still out, and asks about a low mileage', async ({
  page,
  open,
  owner,
}) => {
  const { vehicleId } = await aBooking(owner, { status: 'active', start: inHours(-48), end: inHours(-2) });
  const client = await owner.addClient({ firstName: 'Léa', lastName: 'Martin' });
  await owner.patch(`/clients/${client.id}`, { doNotRent: { reason: 'Unpaid fines' } });
  const period = { start: inHours(1), end: inHours(24) };
  const booking = await owner.addBooking({ vehicleId, clientId: client.id, status: 'confirmed', ...period });
  await open(`bookings/${booking.id}/inspection/checkout`);
  for (const warning of ['Do not rent', 'No licence', 'Not returned yet'])
    await expect(text(page, warning)).toBeVisible();
  await expectAccessible(page);

  await fill(page, { Mileage: '100' });
  await button(page, 'Save and start').click();
  await expect(text(page, '100 km is below the 1,000 km on record for this vehicle.')).toBeVisible();
  await answer(page, 'Correct it');
  await expect(field(page, 'Mileage')).toHaveValue('100');
  await button(page, 'Save and start').click();
  await answer(page, 'Save anyway');
  await expect(button(page, 'Return')).toBeVisible();
});
