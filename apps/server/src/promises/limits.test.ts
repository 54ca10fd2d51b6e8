import { readFile } from 'node:fs/promises';
import { Caller, formWith } from '@fleet/stand-ins/api';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { xlsxFile } from '../tables/testing/files';
import { ownStorage } from '../testing/own-storage';
import { useServer } from '../testing/server';

const MB = 1024 * 1024;
const server = useServer(() => ({ RATE_LIMIT_PER_MIN: '20' }));

const blankImage = (side) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'white' }, limitInputPixels: false })
    .png({ compressionLevel: 3 })
    .toBuffer();

async function workbookUnpackingTo(bytes) {
  const parts = unzipSync(
    await xlsxFile([
      ['First name', 'Last name'],
      ['Jean', 'Dupont'],
    ]),
  );
  return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(' '.repeat(bytes)) }, { level: 1 });
}

test(
  'input past each limit is refused by name, and the server stays under 512 MB',
  { timeout: 180_000 },
  async () => {
    const program = await (await ownStorage()).start();
    const owner = await Caller.newOwner(program.url);
    const { id } = await owner.inspect((await owner.addBooking({ status: 'confirmed' })).id, 'checkout', {
      damages: [{ zone: 'Rear' }],
    });
    const photos = `/inspections/${id}/photos`;
    const person = { firstName: 'Jean', lastName: 'Dupont' };

    for (const [path, body, status, message] of [
      ['/clients', { ...person, notes: 'x'.repeat(300_000) }, 413, '256 KB'],
      ['/clients', { ...person, notes: 'x'.repeat(10_001) }, 400, '10000 characters'],
      ['/clients', { ...person, extra: JSON.parse('['.repeat(1000) + ']'.repeat(1000)) }, 400, '16 levels'],
      ['/clients/import', formWith(new Uint8Array(20 * MB + 1)), 413, '20 MB'],
      [
        '/clients/import',
        formWith(`First name,Last name\n${'a,b\n'.repeat(4_000_000)}`),
        413,
        '100,000 rows',
      ],
      ['/clients/import', formWith(await workbookUnpackingTo(150 * MB)), 413, 'MB'],
      [photos, formWith(new Uint8Array(8 * MB + 1), { damageIndex: 0 }), 413, '8 MB'],
      [photos, formWith(await blankImage(7100), { damageIndex: 0 }), 413, '50 megapixels'],
    ]) {
      expect(await owner.send('POST', path, body)).toMatchObject({
        status,
        body: { error: { message: expect.stringContaining(message) } },
      });
    }
    expect(
      (await owner.send('POST', photos, formWith(await blankImage(7000), { damageIndex: 0 }))).status,
    ).toBe(201);

    if (process.platform !== 'linux') return;
    const [, peakKb] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${program.child.pid}/status`, 'utf8'));
    expect(peakKb * 1024).toBeLessThan(512 * MB);
  },
);

test('a session over its rate is told when to come back, and others are not held up', async () => {
  const [busy, calm] = [await Caller.signUp(server.url), await Caller.signUp(server.url)];
  const answers = await Promise.all(Array.from({ length: 25 }, () => busy.send('GET', '/auth/me')));
  const refused = answers.filter(({ status }) => status === 429);
  expect([refused.length, Number(refused[0].headers.get('retry-after')) > 0]).toEqual([5, true]);
  expect((await calm.send('GET', '/auth/me')).status).toBe(200);
});
