import { Caller } from '@fleet/stand-ins/api';
import { describe, expect, it, vi } from 'vitest';
import { anInspection, HELENE, inMarch } from '../testing/bodies';
import { Device, LOSES_REPLIES, OFFLINE, ONLINE, standInForFile } from '../testing/device';

const server = standInForFile();

async function agency(timing = {}) {
  const owner = await Caller.newOwner(server().url);
  const vehicle = await owner.addVehicle({ plate: 'AB-123-CD' });
  return { owner, vehicle, phone: await Device.of(owner, timing) };
}

async function rentOutOffline(phone: Device, vehicleId: string) {
  phone.network = OFFLINE;
  const client = await phone.saving.create('clients', HELENE);
  const { id } = await phone.saving.create('bookings', {
    vehicleId,
    clientId: client.id,
    ...inMarch(10, 12),
  });
  await phone.saving.update('bookings', phone.tables.bookings.get(id)!, { status: 'confirmed' });
  await phone.saving.saveInspection(anInspection(id), [
    await phone.takePhoto('red'),
    await phone.takePhoto('blue'),
  ]);
  return { id, clientId: client.id };
}

const sent = (phone: Device) =>
  phone.requests.filter((request) => !request.startsWith('GET')).map((r) => r.replace(/[\da-f-]{36}/, ':id'));

describe('offline', () => {
  it('shows a new client, their booking, Confirm and Start at once, and replays them in order', async () => {
    const { owner, vehicle, phone } = await agency();
    const { id } = await rentOutOffline(phone, vehicle.id);
    await phone.restart();
    const expected = { status: 'active', clientName: 'Hélène Lefèvre', totalIncVat: 120, startMileage: 1500 };
    expect(phone.tables.bookings.get(id)).toMatchObject(expected);
    expect(phone.tables.vehicles.get(vehicle.id)).toMatchObject({ status: 'rented', mileage: 1500 });
    expect(phone.view.pending).toBe(6);

    phone.network = ONLINE;
    phone.requests = [];
    await phone.sync();
    expect(sent(phone)).toEqual([
      'POST /clients',
      'POST /bookings',
      'PATCH /bookings/:id',
      'POST /inspections',
      'POST /inspections/:id/photos',
      'POST /inspections/:id/photos',
    ]);
    expect(await owner.get(`/bookings/${id}`)).toMatchObject(expected);
    expect(phone.tables.bookings.get(id)).toEqual(await owner.get(`/bookings/${id}`));
    expect(phone.view.pending).toBe(0);
  });

  it('doubles nothing when every reply is lost once', async () => {
    const { owner, vehicle, phone } = await agency();
    await rentOutOffline(phone, vehicle.id);
    let writes = 0;
    phone.network = (request, ...rest) =>
      (request.startsWith('GET') || writes++ % 2 ? ONLINE : LOSES_REPLIES)(request, ...rest);
    await vi.waitFor(
      async () => {
        await phone.restart();
        await phone.sync();
        expect(phone.writes).toEqual([]);
      },
      { timeout: 30_000 },
    );
    expect(writes).toBeGreaterThanOrEqual(12);
    expect((await owner.get('/clients')).items).toHaveLength(1);
    expect((await owner.get('/bookings')).items).toHaveLength(1);
    expect((await owner.get('/inspections')).items).toMatchObject([
      { damages: [{ photoPaths: { length: 2 } }] },
    ]);
  });

  it('keeps both changes when two people edit different fields', async () => {
    const { owner, vehicle, phone } = await agency();
    const other = await Device.of(await owner.addStaff());
    phone.network = other.network = OFFLINE;
    await phone.saving.update('vehicles', vehicle, { ...vehicle, dailyRate: 59 });
    await other.saving.update('vehicles', vehicle, { ...vehicle, category: 'City' });
    expect(phone.writes[0].body).toEqual({ dailyRate: 59 });

    phone.network = other.network = ONLINE;
    for (const device of [phone, other, phone]) await device.sync();
    for (const device of [phone, other]) {
      expect(device.tables.vehicles.get(vehicle.id)).toMatchObject({ dailyRate: 59, category: 'City' });
    }
  });

  it('keeps a booking started if the network goes right after its inspection is saved', async () => {
    const { owner, vehicle, phone } = await agency();
    const { id } = await owner.addBooking({ vehicleId: vehicle.id, status: 'confirmed' });
    await phone.sync();
    phone.network = (request, ...rest) =>
      (request === 'POST /inspections' ? ONLINE : OFFLINE)(request, ...rest);
    expect(await phone.saving.saveInspection(anInspection(id))).toMatchObject({ queued: false });
    expect(phone.tables.bookings.get(id)?.status).toBe('active');
  });

  it('does not take a Wi-Fi sign-in page for the server', async () => {
    const { phone } = await agency();
    phone.network = async () => ({ status: 200, data: '<html>Welcome</html>', headers: {} });
    expect(await phone.saving.create('clients', HELENE)).toMatchObject({ queued: true });
    expect(phone.view.pending).toBe(1);
  });
});

describe('online', () => {
  it('gives a refusal to the form, and keeps nothing', async () => {
    const { owner, vehicle, phone } = await agency();
    const first = await owner.addBooking({ vehicleId: vehicle.id });
    await expect(
      phone.saving.create('bookings', {
        vehicleId: vehicle.id,
        clientId: first.clientId,
        ...inMarch(11, 13),
      }),
    ).rejects.toMatchObject({ status: 409, code: 'booking_conflict', conflicts: [{ id: first.id }] });
    expect(phone.writes).toEqual([]);
  });

  it.each([408, 429, 500, 503])('queues after a %i, and retries by itself', async (status) => {
    const { owner, phone } = await agency({ firstRetryMs: 5, longestRetryMs: 20 });
    server().faults = { refuseWith: status };
    const { id, queued } = await phone.saving.create('clients', HELENE);
    expect(queued).toBe(true);
    server().faults = {};
    await vi.waitFor(() => expect(phone.writes).toEqual([]), { timeout: 30_000 });
    expect(await owner.get(`/clients/${id}`)).toMatchObject(HELENE);
  });

  it('lets the form close when the answer is slow; a late refusal lands under Not saved', async () => {
    const { phone } = await agency({ formWaitMs: 1 });
    let answer = () => {};
    const slow = new Promise<void>((resolve) => (answer = resolve));
    phone.network = (_, send) => slow.then(send);
    const twin = { plate: 'ab 123 cd', make: 'Fiat', model: '500' };
    expect(await phone.saving.create('vehicles', twin)).toMatchObject({ queued: true });
    answer();
    await phone.sync();
    expect(phone.writes).toMatchObject([{ body: twin, refusal: { fields: { plate: expect.any(String) } } }]);
  });

  it('does not keep a form waiting once what it needs has been refused', async () => {
    const { owner, vehicle, phone } = await agency();
    const { clientId } = await owner.addBooking({ vehicleId: vehicle.id });
    server().faults = { refuseWith: 503 };
    const { id } = await phone.saving.create('bookings', {
      vehicleId: vehicle.id,
      clientId,
      ...inMarch(11, 13),
    });
    server().faults = {};
    await phone.saving.update('bookings', phone.tables.bookings.get(id)!, { status: 'confirmed' });
    expect(phone.view.notSaved).toBe(2);
  });

  it('takes a record that is already gone as deleted', async () => {
    const { owner, vehicle, phone } = await agency();
    await owner.delete(`/vehicles/${vehicle.id}`);
    await phone.saving.remove('vehicles', vehicle.id);
    expect(phone.tables.vehicles.size).toBe(0);
  });
});

describe('Not saved', () => {
  async function refused() {
    const { owner, vehicle, phone } = await agency();
    const { id, clientId } = await rentOutOffline(phone, vehicle.id);
    await phone.saving.update('vehicles', vehicle, { dailyRate: 59 });
    const rival = await owner.addBooking({ vehicleId: vehicle.id });
    phone.network = ONLINE;
    await phone.sync();
    await phone.restart();
    return { owner, vehicle, phone, id, clientId, rival, unsavedId: phone.writes[0].id };
  }

  it('holds the refused write and those that depend on it, and sends the rest', async () => {
    const { owner, vehicle, phone, id } = await refused();
    expect(phone.view).toMatchObject({ notSaved: 3, pending: 0 });
    expect(phone.writes.slice(0, 3).map(({ label, refusal }) => [label, refusal?.code])).toEqual([
      ['New booking: Hélène Lefèvre, AB-123-CD', 'booking_conflict'],
      ['Confirm booking: Hélène Lefèvre, AB-123-CD', 'held'],
      ['Checkout inspection: Hélène Lefèvre, AB-123-CD', 'held'],
    ]);
    expect(phone.tables.bookings.has(id)).toBe(false);
    expect(phone.photos.kept.size).toBe(2);
    expect(await owner.get(`/vehicles/${vehicle.id}`)).toMatchObject({ dailyRate: 59 });
  });

  it('sends them all once it is corrected, after a correction that is refused too', async () => {
    const { owner, vehicle, phone, id, clientId, unsavedId } = await refused();
    const correct = (first: number, last: number) =>
      phone.saving.create(
        'bookings',
        { vehicleId: vehicle.id, clientId, ...inMarch(first, last) },
        { unsavedId },
      );
    await expect(correct(11, 13)).rejects.toMatchObject({ status: 409 });
    expect(phone.view.notSaved).toBe(3);

    expect(await correct(20, 22)).toEqual({ id, queued: false });
    await phone.sync();
    expect(phone.writes).toEqual([]);
    expect(await owner.get(`/bookings/${id}`)).toMatchObject({ status: 'active', ...inMarch(20, 22) });
    expect((await owner.get('/inspections')).items[0].damages[0].photoPaths).toHaveLength(2);
  });

  it('sends them again unchanged once the way is clear', async () => {
    const { owner, phone, id, rival, unsavedId } = await refused();
    await owner.delete(`/bookings/${rival.id}`);
    await phone.saving.sendAgain(unsavedId);
    expect(phone.writes).toEqual([]);
    expect(await owner.get(`/bookings/${id}`)).toMatchObject({ status: 'active' });
  });

  it('discards one write at a time, and photos with their inspection', async () => {
    const { phone, unsavedId } = await refused();
    await phone.saving.discard(unsavedId);
    expect(phone.view.notSaved).toBe(2);
    expect(phone.writes[0].refusal?.message).toContain('discarded');
    for (const { id } of phone.writes.slice(0, 2)) await phone.saving.discard(id);
    await phone.restart();
    expect([phone.writes.length, phone.photos.kept.size]).toEqual([0, 0]);
  });
});
