import { ALL_OK, formWith } from '@fleet/stand-ins/api';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { photoOf } from '../testing/photo';
import { useServer } from '../testing/server';

const server = useServer();
const inspect = (owner, bookingId, kind, mileage = 1000) =>
  owner.send('POST', '/inspections', { bookingId, kind, mileage, fuelPct: 50, checklist: ALL_OK });

test('checkout and return move the booking, the vehicle and its mileage', async () => {
  const owner = await server.newOwner();
  const { id, vehicleId } = await owner.addBooking({ status: 'confirmed' });
  const state = async () => ({
    ...(await owner.get(`/bookings/${id}`)),
    vehicle: await owner.get(`/vehicles/${vehicleId}`),
  });
  await inspect(owner, id, 'checkout', 1000);
  expect(await state()).toMatchObject({
    status: 'active',
    startMileage: 1000,
    vehicle: { status: 'rented', mileage: 1000 },
  });
  expect((await inspect(owner, id, 'return', 999)).body.error.fields.mileage).toContain('1000');
  await inspect(owner, id, 'return', 1350);
  expect(await state()).toMatchObject({
    status: 'completed',
    endMileage: 1350,
    vehicle: { status: 'available', mileage: 1350 },
  });
});

test.each([
  ['pending', 'checkout'],
  ['cancelled', 'checkout'],
  ['confirmed', 'return'],
  ['active', 'checkout'],
  ['completed', 'return'],
])('a %s booking refuses a further %s inspection', async (status, kind) => {
  const owner = await server.newOwner();
  expect((await inspect(owner, (await owner.addBooking({ status })).id, kind, 5000)).status).toBe(409);
});

test('a vehicle stays rented while any booking of it is active', async () => {
  const owner = await server.newOwner();
  const late = await owner.addBooking({ status: 'active' });
  await owner.addBooking({
    status: 'completed',
    vehicleId: late.vehicleId,
    start: late.end,
    end: '2025-03-14T09:00:00Z',
  });
  expect((await owner.get(`/vehicles/${late.vehicleId}`)).status).toBe('rented');
});

test('an early return can end the booking, which frees the vehicle', async () => {
  const owner = await server.newOwner();
  const { id, vehicleId } = await owner.addBooking({ status: 'active' });
  await owner.inspect(id, 'return', { at: '2025-03-11T09:00:00Z', endBookingNow: true });
  expect((await owner.addBooking({ vehicleId, start: '2025-03-11T09:00:00Z' })).conflictsWith).toEqual([]);
});

test('correcting a mistyped mileage corrects the booking and the vehicle', async () => {
  const owner = await server.newOwner();
  const { id, vehicleId } = await owner.addBooking({ status: 'active' });
  await owner.patch(`/inspections/${(await owner.inspect(id, 'return', { mileage: 12_000 })).id}`, {
    mileage: 1200,
  });
  expect([
    (await owner.get(`/bookings/${id}`)).endMileage,
    (await owner.get(`/vehicles/${vehicleId}`)).mileage,
  ]).toEqual([1200, 1200]);
});

describe('photos', () => {
  async function damaged() {
    const owner = await server.newOwner();
    const booking = await owner.addBooking({ status: 'confirmed' });
    const { id } = await owner.inspect(booking.id, 'checkout', {
      damages: [{ zone: 'Front', description: 'Scratch', photoCount: 2 }],
    });
    const upload = (file, damageIndex = 0) =>
      owner.send('POST', `/inspections/${id}/photos`, formWith(file, { damageIndex }));
    return { owner, booking, upload, damage: async () => (await owner.get(`/inspections/${id}`)).damages[0] };
  }

  test('a 4032×3024 JPEG with orientation 6 and a GPS tag is stored upright at 1200×1600, with no tag', async () => {
    const { owner, upload } = await damaged();
    const original = await photoOf(1, 4032, 3024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 42/1 0/1' } })
      .toBuffer();
    expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });
    const { width, height, exif, orientation } = await sharp(
      await owner.get((await upload(original)).body.path),
    ).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 1200, height: 1600 });
  });

  test('a repeat stores no second copy, and a seventh is refused', async () => {
    const { upload, damage } = await damaged();
    const photos = await Promise.all([1, 2, 3, 4, 5, 6, 7].map((shade) => photoOf(shade).toBuffer()));
    const { body } = await upload(photos[0]);
    await upload(photos[0]);
    expect(await damage()).toMatchObject({ photoPaths: [body.path], uploadState: 'pending' });
    for (const photo of photos.slice(1, 6)) await upload(photo);
    expect((await upload(photos[6])).body.error.code).toBe('too_many_photos');
    expect(await damage()).toMatchObject({ photoPaths: { length: 6 }, uploadState: 'done' });
  });

  test('what is not a photo of a known damage is refused, naming the field', async () => {
    const { upload, damage } = await damaged();
    const photo = await photoOf(1).toBuffer();
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const file of ['plain text', '', drawing, photo.subarray(0, 200)])
      expect((await upload(file)).body.error.fields).toHaveProperty('file');
    expect((await upload(photo, 1)).body.error.fields).toHaveProperty('damageIndex');
    expect((await damage()).photoPaths).toEqual([]);
  });

  test('they go with a deleted booking', async () => {
    const { owner, booking, upload } = await damaged();
    const { path } = (await upload(await photoOf(1).toBuffer())).body;
    const stored = () =>
      server.services.files.read(
        `files/${owner.businessId}/photos/${path.split('/')[2]}/${path.split('/')[4]}`,
      );
    expect(await stored()).not.toBeNull();
    await owner.delete(`/bookings/${booking.id}`);
    expect(await stored()).toBeNull();
  });
});
