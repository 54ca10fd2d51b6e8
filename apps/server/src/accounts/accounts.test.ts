import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@fleet/domain';
import { Caller, PASSWORD } from '@fleet/stand-ins/api';
import { describe, expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer(() => ({ PUBLIC_URL: 'https://fleet.example.test/' }));
const nobody = () => new Caller(server.url);
const signIn = (email, password = PASSWORD) => nobody().send('POST', '/auth/login', { email, password });
const statusOfSession = async (caller) => (await caller.send('GET', '/auth/me')).status;

async function mailTo(email) {
  const outbox = join(server.services.settings.DATA_DIR, 'outbox');
  const find = async () => {
    const names = (await readdir(outbox)).filter((name) => name.endsWith('.txt'));
    const letters = await Promise.all(names.map((name) => readFile(join(outbox, name), 'utf8')));
    return letters.find((letter) => letter.startsWith(`To: ${email}`));
  };
  await expect.poll(find, { timeout: 20_000 }).toBeDefined();
  return find();
}

async function resetCodeFor(email) {
  expect((await nobody().send('POST', '/auth/reset', { email })).status).toBe(204);
  return /code=(\S+)/.exec(await mailTo(email))[1];
}

test('a new account has no business until it sets one up, and then owns it', async () => {
  const user = await Caller.signUp(server.url);
  expect(await user.get('/auth/me')).toEqual({
    uid: user.uid,
    email: user.email,
    role: null,
    businessId: null,
  });
  expect((await user.send('GET', '/vehicles')).status).toBe(403);

  const profile = { name: 'Azur', legalId: '1', address: 'Nice', invoicePrefix: 'AZ' };
  const business = await user.post('/businesses', profile);
  expect(business).toMatchObject({
    defaultVatRate: 20,
    currency: 'EUR',
    nextInvoiceNumber: 1,
    ownerUid: user.uid,
  });
  expect((await signIn(` ${user.email.toUpperCase()} `)).body).toMatchObject({
    role: 'owner',
    businessId: business.id,
  });
  expect((await user.send('POST', '/businesses', profile)).status).toBe(409);
});

test('neither a password nor a token is stored as given', async () => {
  const user = await Caller.signUp(server.url);
  const { reader } = server.services.database;
  const stored = await reader
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.uid', 'users.uid')
    .selectAll()
    .where('email', '=', user.email)
    .execute();
  expect(stored[0].passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(stored)).not.toContain(user.token);
});

test('a session ends on signing out, or after thirty days without use', async () => {
  const [leaver, idler] = [await Caller.signUp(server.url), await Caller.signUp(server.url)];
  await leaver.post('/auth/logout');
  expect([await statusOfSession(leaver), await statusOfSession(idler)]).toEqual([401, 200]);
  server.frozenAt = Date.now() + 31 * DAY_MS;
  expect(await statusOfSession(idler)).toBe(401);
});

test('sign-in and reset answer alike for known and unknown addresses', async () => {
  const { email } = await Caller.signUp(server.url);
  const answersFor = async (address) =>
    [await signIn(address, 'wrong'), await nobody().send('POST', '/auth/reset', { email: address })].map(
      ({ status, body }) => ({ status, body }),
    );
  expect(await answersFor('unknown@example.test')).toEqual(await answersFor(email));
});

test('ten wrong passwords stop further tries for fifteen minutes', async () => {
  const { email } = await Caller.signUp(server.url);
  const tries = await Promise.all(Array.from({ length: 12 }, () => signIn(email, 'wrong')));
  expect(tries.filter(({ status }) => status === 401)).toHaveLength(10);
  const locked = await signIn(email);
  expect([locked.status, Number(locked.headers.get('retry-after')) > 0]).toEqual([429, true]);
  server.frozenAt = Date.now() + HOUR_MS / 4;
  expect((await signIn(email)).status).toBe(200);
});

describe('a reset link', () => {
  const confirm = (code) =>
    nobody().send('POST', '/auth/reset/confirm', { code, password: 'a new password' });

  test('works once, and ends the other sessions', async () => {
    const user = await Caller.signUp(server.url);
    const code = await resetCodeFor(user.email);
    expect([(await confirm(code)).status, (await confirm(code)).status]).toEqual([204, 400]);
    expect(await statusOfSession(user)).toBe(401);
    expect([(await signIn(user.email)).status, (await signIn(user.email, 'a new password')).status]).toEqual([
      401, 200,
    ]);
  });

  test('expires after an hour', async () => {
    const code = await resetCodeFor((await Caller.signUp(server.url)).email);
    server.frozenAt = Date.now() + HOUR_MS;
    expect((await confirm(code)).body.error.fields).toHaveProperty('code');
  });

  test('does not trust the Host header', async () => {
    const { email } = await Caller.signUp(server.url);
    const headers = {
      host: 'other.example.test',
      'x-forwarded-host': 'other.example.test',
      'content-type': 'application/json',
    };
    await new Promise((done) =>
      request(`${server.url}/auth/reset`, { method: 'POST', headers }, (answer) => done(answer.resume())).end(
        JSON.stringify({ email }),
      ),
    );
    expect(await mailTo(email)).toContain('\nhttps://fleet.example.test/app/reset?code=');
  });
});
