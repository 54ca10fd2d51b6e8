import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { isHuge } from './large-files';
import { readSheets } from './sheet-thread';
import { xlsxFile } from './testing/files';

test('a huge workbook comes back from its thread whole and in order', async () => {
  const rows = Array.from({ length: 2500 }, (_, row) => [row, randomBytes(900).toString('base64')]);
  const dates = [[new Date('2031-03-25T10:00:00Z')]];
  const file = await xlsxFile(rows, dates);
  expect(isHuge(file)).toBe(true);
  expect((await readSheets(file)).map(({ grid }) => grid)).toEqual([rows, dates]);
});
