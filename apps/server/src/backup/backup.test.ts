import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Caller } from '@fleet/stand-ins/api';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrate } from '../db/migrate';
import { kyselyOnSqlite, openSqlite, SQLITE_FILE } from '../db/sqlite';
import { openStorage } from '../server';
import { readSettings } from '../settings';
import { allRows, fillAgency } from '../testing/agency';
import { useGetaround } from '../testing/getaround';
import { ownStorage } from '../testing/own-storage';
import { runProgram } from '../testing/start-program';
import { POSTGRES_URL } from '../testing/server';

const getaround = await useGetaround();

async function withDatabase(settings, work) {
  const { database } = await openStorage(readSettings(settings));
  return work(database.writer).finally(() => database.close());
}

test('a backup taken while the server writes restores whole: rows, photos, PDFs and key', async () => {
  const [live, restored] = [
    await ownStorage({ GETAROUND_URL: getaround.url }),
    await ownStorage({ GETAROUND_URL: getaround.url }),
  ];
  const { url } = await live.start();
  const [owner, busy] = [await Caller.newOwner(url), await Caller.newOwner(url)];
  const { photoPath, pdfPath } = await fillAgency(owner, getaround);
  const files = [await owner.get(photoPath), await owner.get(pdfPath)];
  const folder = join(live.settings.DATA_DIR, 'backup');

  let taken;
  void runProgram(['backup', folder], live.settings).then((result) => (taken = result));
  while (!taken) await busy.post(`/bookings/${(await busy.addBooking({ status: 'confirmed' })).id}/invoice`);
  expect(taken).toEqual({ exitCode: 0, output: `Backed up to ${folder}\n` });
  expect(await runProgram(['restore', folder], restored.settings)).toMatchObject({ exitCode: 0 });

  const rowsIn = ({ settings }) => withDatabase(settings, (db) => allRows(db, owner.businessId));
  expect(await rowsIn(restored)).toEqual(await rowsIn(live));
  owner.url = busy.url = (await restored.start()).url;
  expect((await owner.send('GET', '/auth/me')).status).toBe(401);
  for (const user of [owner, busy]) await user.signIn();
  expect([await owner.get(photoPath), await owner.get(pdfPath)]).toEqual(files);
  expect((await owner.post('/platform/sync')).status).toBe('done');
  const invoiced = (await busy.get('/bookings?limit=5000')).items.flatMap(({ invoice }) => invoice?.id ?? []);
  expect((await busy.get('/invoices?limit=5000')).items.map(({ id }) => id).sort()).toEqual(invoiced.sort());

  const refusal = (text) => ({ exitCode: 1, output: expect.stringContaining(text) });
  expect(await runProgram(['backup', folder], live.settings)).toEqual(refusal('not empty'));
  expect(await runProgram(['restore', folder], live.settings)).toEqual(refusal('already holds data'));
  await rm(join(folder, 'backup.json'));
  expect(await runProgram(['restore', folder], restored.settings)).toEqual(refusal('not a complete'));
});

test('a database from a newer version is refused, untouched', async () => {
  const { settings } = await ownStorage();
  await withDatabase(settings, (db) =>
    sql`insert into kysely_migration values ('999-future', '2099')`.execute(db),
  );
  const bytes = () => POSTGRES_URL ?? readFile(join(settings.DATA_DIR, SQLITE_FILE), 'base64');
  const before = await bytes();
  expect(await runProgram([], settings)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('newer version'),
  });
  expect((await bytes()) === before).toBe(true);
});

test.skipIf(POSTGRES_URL)('SQLite is copied before it is migrated', async () => {
  const { settings } = await ownStorage();
  const open = (name) => kyselyOnSqlite(openSqlite(join(settings.DATA_DIR, name)));
  const old = open(SQLITE_FILE);
  await migrate(old, 'sqlite', { upTo: '001-accounts' });
  await old.insertInto('users').values({ uid: 'u', email: 'e', passwordHash: 'h', createdAt: 1 }).execute();
  const before = await allRows(old);
  await old.destroy();

  expect(await withDatabase(settings, allRows)).toMatchObject({ users: before.users, bookings: [] });
  const copy = open((await readdir(settings.DATA_DIR)).find((name) => name.includes('before-upgrade')));
  expect(await allRows(copy)).toEqual(before);
  await copy.destroy();
});
