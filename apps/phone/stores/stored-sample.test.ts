import { Caller } from '@fleet/stand-ins/api';
import { expect, it } from 'vitest';
import { Device, OFFLINE, standInForFile } from './testing/device';
import sample from './testing/storage-0.1.json';

const server = standInForFile();

// The sample is what version 0.1 left on a phone. Never regenerate it: add another beside it.
it('opens what version 0.1 stored, and its queue is still fit to send', async () => {
  const phone = new Device('');
  for (const [key, value] of Object.entries(sample)) phone.storage.values.set(key, JSON.stringify(value));
  phone.secrets.values.set('fleet.token', 'sample');
  phone.network = OFFLINE;
  await phone.restart();

  expect(phone.view).toMatchObject({ pending: 6, notSaved: 2, business: { name: 'Azur Location' } });
  expect([...phone.tables.bookings.values()]).toMatchObject([
    { clientName: 'Hélène Lefèvre', status: 'active' },
  ]);
  expect([...phone.tables.clients.values()].map(({ lastName }) => lastName)).toEqual(['Dupont', 'Lefèvre']);
  const [vehicle] = phone.tables.vehicles.values();
  expect(vehicle).toMatchObject({ plate: 'AB-123-CD', status: 'rented' });

  const owner = await Caller.newOwner(server().url);
  await owner.addVehicle({ id: vehicle.id });
  const online = await Device.of(owner);
  const waiting = phone.writes.filter(({ refusal }) => !refusal);
  await online.photos.keep(
    waiting.find(({ action }) => action === 'photo')!.id,
    (await online.takePhoto('red')).uri,
  );
  await online.workspace.queue.add(waiting);
  await online.sync();
  expect(online.writes).toEqual([]);
  expect((await owner.get('/inspections')).items[0].damages[0].photoPaths).toHaveLength(1);
});
