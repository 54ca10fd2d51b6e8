import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { Caller, formWith, PASSWORD } from '@fleet/stand-ins/api';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { fillAgency, PRIVATE } from '../testing/agency';
import { useGetaround } from '../testing/getaround';
import { photoOf } from '../testing/photo';
import { ownStorage } from '../testing/own-storage';
import { POSTGRES_URL, useServer } from '../testing/server';

const getaround = await useGetaround();
const server = useServer();
const CLIENT = { firstName: 'Anne', ...PRIVATE, notes: 'n'.repeat(10_000) };
const canLimitFiles = spawnSync('prlimit', ['--version']).status === 0;

test('SIGTERM finishes a request in flight, then ends cleanly', async () => {
  const program = await (await ownStorage()).start();
  const owner = await Caller.newOwner(program.url);
  const headers = {
    authorization: `Bearer ${owner.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const inFlight = request(`${program.url}/clients`, { method: 'POST', headers });
  await once(inFlight, 'continue');

  const exitCode = program.stop('SIGTERM');
  await expect
    .poll(
      () =>
        owner.get('/health').then(
          () => 'open',
          () => 'closed',
        ),
      { timeout: 20_000 },
    )
    .toBe('closed');
  const [answer] = await once(inFlight.end(JSON.stringify(CLIENT)), 'response');
  expect([answer.statusCode, (await json(answer)).firstName, await exitCode]).toEqual([201, 'Anne', 0]);
});

test.skipIf(POSTGRES_URL)('a full database gives a 503, is still read, and recovers', async () => {
  const owner = await server.newOwner();
  const limitPages = (pages) =>
    sql.raw(`pragma max_page_count = ${pages}`).execute(server.services.database.writer);
  await limitPages(1);
  expect(await owner.send('POST', '/clients', CLIENT)).toMatchObject({
    status: 503,
    body: { error: { code: 'disk_full' } },
  });
  expect((await owner.get('/clients')).items).toEqual([]);
  await limitPages(1e9);
  expect((await owner.send('POST', '/clients', CLIENT)).status).toBe(201);
});

test.skipIf(!canLimitFiles)(
  'when the system refuses to write, nothing is half saved or logged, and it recovers',
  async () => {
    const { start, settings } = await ownStorage({ GETAROUND_URL: getaround.url });
    const program = await start();
    const owner = await Caller.newOwner(program.url);
    const { ids } = await fillAgency(owner, getaround);
    const photo = await photoOf(9).toBuffer();
    const upload = () =>
      owner.send('POST', `/inspections/${ids.inspection}/photos`, formWith(photo, { damageIndex: 0 }));
    const limitFileSize = (bytes) =>
      execFileSync('prlimit', [`--pid=${program.child.pid}`, `--fsize=${bytes}:`]);

    limitFileSize(10);
    expect((await upload()).status).toBe(503);
    if (!POSTGRES_URL) expect((await owner.send('POST', '/clients', CLIENT)).status).toBe(503);
    expect((await owner.get(`/inspections/${ids.inspection}`)).damages[0].photoPaths).toHaveLength(1);
    limitFileSize('unlimited');
    expect((await upload()).status).toBe(201);

    await program.stop('SIGTERM');
    expect(program.output).toContain('POST /inspections/:id/photos');
    for (const secret of [
      owner.token,
      owner.email,
      PASSWORD,
      getaround.token,
      getaround.webhookSecret,
      ...Object.values(PRIVATE),
    ]) {
      expect(program.output).not.toContain(secret);
    }
    for (const name of await readdir(settings.DATA_DIR, { recursive: true })) {
      expect([name, (await stat(join(settings.DATA_DIR, name))).mode & 0o077]).toEqual([name, 0]);
    }
  },
);

test.skipIf(!POSTGRES_URL)(
  'a lost PostgreSQL gives a 503, and the server carries on when it is back',
  async () => {
    const { start, settings } = await ownStorage();
    const target = new URL(settings.DATABASE_URL);
    const sockets = new Set();
    const relay = createServer((near) => {
      const far = connect(Number(target.port || 5432), target.hostname);
      for (const socket of [near, far]) sockets.add(socket.on('error', () => undefined));
      near.pipe(far).pipe(near);
    });
    onTestFinished(() => void relay.close());
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const { port } = relay.address();
    const program = await start({
      DATABASE_URL: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    });
    const owner = await Caller.newOwner(program.url);

    const underWay = Array.from({ length: 20 }, () => owner.send('POST', '/clients', CLIENT));
    await Promise.race(underWay);
    relay.close();
    for (const socket of sockets) socket.destroy();
    const statuses = (await Promise.all(underWay)).map(({ status }) => status);
    expect(statuses.filter((status) => status !== 201 && status !== 503)).toEqual([]);
    expect(await owner.send('GET', '/health')).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });

    await once(relay.listen(port, '127.0.0.1'), 'listening');
    await owner.addVehicle();
    expect((await owner.get('/clients')).items.length).toBeGreaterThanOrEqual(
      statuses.filter((status) => status === 201).length,
    );
    expect(program.output).not.toContain(PRIVATE.lastName);
  },
);
