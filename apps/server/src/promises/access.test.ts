import { randomUUID } from 'node:crypto';
import { Caller } from '@fleet/stand-ins/api';
import { beforeAll, expect, test } from 'vitest';
import { allRows, fillAgency, PRIVATE } from '../testing/agency';
import { useGetaround } from '../testing/getaround';
import { callOperation, namesAnId, operationsOf, sampleOf } from '../testing/openapi';
import { photoOf } from '../testing/photo';
import { useServer } from '../testing/server';

const getaround = await useGetaround();
const server = useServer(() => ({ GETAROUND_URL: getaround.url }));

// Stated here and not read from the routes, so that opening one by mistake fails.
const PUBLIC =
  /^(GET \/health|POST \/auth\/(signup|login|reset|reset\/confirm)|POST \/platform\/webhooks?\/\{\w+\})$/;
const OWNER_ONLY =
  /\/members|\/sync-runs|\/platform\/(connection|sync|import)$|\/erase$|(PATCH|DELETE) \/businesses/;

let owner, agency, operations, photo;
beforeAll(async () => {
  owner = await server.newOwner();
  agency = await fillAgency(owner, getaround);
  operations = (await operationsOf(owner)).filter(({ name }) => !PUBLIC.test(name));
  photo = await photoOf(2).toBuffer();
});

const call = (caller, operation, pathId = randomUUID(), idFor = () => randomUUID()) =>
  callOperation(caller, operation, {
    param: (name) => (name === 'name' ? agency.photoPath.split('/').at(-1) : pathId),
    query: sampleOf(operation.query, idFor),
    body: operation.body && sampleOf(operation.body, idFor),
    file: photo,
  });

async function answeringOtherThan(status, caller, among) {
  const answers = await Promise.all(among.map((operation) => call(caller, operation)));
  return among.filter((_operation, at) => answers[at].status !== status).map(({ name }) => name);
}

test('nobody, a made-up token and a removed member get 401 from every route that is not public', async () => {
  const removed = await owner.addStaff();
  const { id } = (await owner.get('/members')).items.find(({ uid }) => uid === removed.uid);
  await owner.patch(`/members/${id}`, { status: 'removed' });
  expect(operations.length).toBeGreaterThan(60);
  for (const caller of [new Caller(server.url), new Caller(server.url, 'made-up'), removed]) {
    expect(await answeringOtherThan(401, caller, operations)).toEqual([]);
  }
});

test('an account with no business gets 403 from every route of one', async () => {
  const ofABusiness = operations.filter(({ name }) => !/\/auth\/|^POST \/businesses$/.test(name));
  expect(await answeringOtherThan(403, await Caller.signUp(server.url), ofABusiness)).toEqual([]);
});

test('staff get 403 from exactly the owner’s routes', async () => {
  const staff = await (await server.newOwner()).addStaff();
  const routes = operations.filter(({ path }) => path !== '/auth/logout');
  const open = routes.filter(({ name }) => !OWNER_ONLY.test(name)).map(({ name }) => name);
  expect(await answeringOtherThan(403, staff, routes)).toEqual(open);
});

test('another business gets 404 for any of our ids, in a path, a query or a body, and sees and changes nothing', async () => {
  const stranger = await server.newOwner();
  const own = await stranger.addBooking({ status: 'confirmed' });
  const ownFor = (name) =>
    /vehicle/.test(name) ? own.vehicleId : /client/.test(name) ? own.clientId : own.id;
  const before = await allRows(server.services.database.reader, owner.businessId);
  const faults = [];
  const check = (operation, { status, body }, expected) => {
    if (!expected.includes(status)) faults.push(`${operation.name} answered ${status}`);
    if (JSON.stringify(body).includes(PRIVATE.lastName) || JSON.stringify(body).includes(owner.businessId))
      faults.push(`${operation.name} leaked`);
  };

  for (const operation of operations.filter(
    ({ path, name }) => !path.startsWith('/auth/') && name !== 'POST /businesses',
  )) {
    const fields = Object.entries({ ...operation.query.properties, ...operation.body?.properties });
    const references = fields
      .filter(([name, field]) => namesAnId(name) && JSON.stringify(field).includes('uuid'))
      .map(([name]) => name);
    const hasPathId = operation.path.includes('{');
    if (!hasPathId && operation.method === 'GET')
      check(operation, await call(stranger, operation, '', ownFor), [200]);

    for (const ours of Object.values(agency.ids)) {
      if (hasPathId) check(operation, await call(stranger, operation, ours, ownFor), [404]);
      // A review's id is not a UUID, and `exceptId` only leaves a record out of the caller's own list.
      if (ours === agency.ids.review) continue;
      for (const reference of references.filter((name) => name !== 'exceptId')) {
        const idFor = (name) => (name === reference ? ours : ownFor(name));
        check(operation, await call(stranger, operation, ownFor(operation.path), idFor), [404]);
      }
    }
  }
  expect([...new Set(faults)]).toEqual([]);
  expect(await allRows(server.services.database.reader, owner.businessId)).toEqual(before);
});

test('security headers are set, and no other origin may read an answer', async () => {
  const origin = { origin: 'https://other.example.test', 'access-control-request-method': 'GET' };
  for (const method of ['GET', 'OPTIONS']) {
    const { headers } = await owner.send(method, '/clients', undefined, origin);
    expect(headers.get('access-control-allow-origin')).toBeNull();
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  }
  expect((await owner.send('GET', agency.photoPath)).headers.get('cache-control')).toBe('no-store');
});
