import { DAY_MS } from '@fleet/domain';
import { expect, test } from 'vitest';
import { removeExpired } from '../accounts/expiry';
import { useServer } from '../testing/server';

const server = useServer();
const KEY = { 'idempotency-key': 'one' };
const HELENE = { firstName: 'Hélène', lastName: 'Lefèvre' };

test('a write repeated with its key, even at the same moment, is made once', async () => {
  const owner = await server.newOwner();
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => owner.send('POST', '/clients', HELENE, KEY)),
  );
  const { items } = await owner.get('/clients');
  expect(items).toHaveLength(1);
  expect(answers.map(({ status, body }) => [status, body])).toEqual(Array(5).fill([201, items[0]]));
});

test('a repeated edit does not undo a later one, and a repeated deletion succeeds', async () => {
  const owner = await server.newOwner();
  const path = `/vehicles/${(await owner.addVehicle()).id}`;
  await owner.send('PATCH', path, { mileage: 1 }, KEY);
  await owner.patch(path, { mileage: 2 });
  expect((await owner.send('PATCH', path, { mileage: 1 }, KEY)).body.mileage).toBe(2);
  const remove = async () =>
    (await owner.send('DELETE', path, undefined, { 'idempotency-key': 'two' })).status;
  expect([await remove(), await remove()]).toEqual([204, 204]);
});

test('a key belongs to one user and one request, and a failure is not remembered', async () => {
  const owner = await server.newOwner();
  const staff = await owner.addStaff();
  expect((await owner.send('POST', '/clients', {}, KEY)).status).toBe(400);
  await owner.send('POST', '/clients', HELENE, KEY);
  await staff.send('POST', '/clients', HELENE, KEY);
  expect((await owner.get('/clients')).items).toHaveLength(2);
  expect((await owner.send('POST', '/clients', { ...HELENE, notes: 'x' }, KEY)).body.error.code).toBe(
    'key_reused',
  );
});

test('a key is stored with no personal detail, for thirty days', async () => {
  const owner = await server.newOwner();
  await owner.send('POST', '/clients', HELENE, KEY);
  const { database } = server.services;
  const stored = () =>
    database.reader.selectFrom('idempotencyKeys').selectAll().where('uid', '=', owner.uid).execute();
  expect(JSON.stringify(await stored())).not.toContain('Hélène');
  for (const [days, left] of [
    [29, 1],
    [31, 0],
  ]) {
    server.frozenAt = Date.now() + days * DAY_MS;
    await removeExpired(database);
    expect(await stored()).toHaveLength(left);
  }
});
