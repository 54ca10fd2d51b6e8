import { TABLE_LIMITS } from '@fleet/domain';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../errors';
import { CellProblem, readTable, splitName, type ReadOptions, type TableField } from '.';
import { csvFile, xlsxFile } from './testing/files';

const FIELDS = [
  { key: 'name', label: 'Name', required: true, headings: ['Prénom'] },
  { key: 'start', label: 'Start', kind: 'date', headings: ['Début'] },
  { key: 'price', label: 'Price', kind: 'amount', headings: ['Prix'] },
] as const satisfies readonly TableField[];

async function read(file: Buffer | string, options?: ReadOptions) {
  const { rows } = await readTable(Buffer.from(file), FIELDS, options);
  return rows.map((row) => [row.text('name'), row.day('start'), row.amount('price')]);
}

const column = (heading: string, ...cells: string[]) =>
  csvFile([['Name', heading], ...cells.map((cell) => ['A', cell])]);

const refusal = (file: Buffer | string, options?: ReadOptions) =>
  read(file, options).then(
    () => expect.unreachable('The file was read.'),
    (error) => error,
  );

describe('forms of one file', () => {
  const rows = [
    ['Prénom', 'Début', 'Prix (EUR)'],
    ['Zoé D’Aubigné, "Zo"', '25/03/2026', '1 230,50 €'],
    ['Œdipe', '01/12/2026', '48'],
  ];
  const expected = [
    ['Zoé D’Aubigné, "Zo"', '2026-03-25', 1230.5],
    ['Œdipe', '2026-12-01', 48],
  ];
  const encodings = ['utf8', 'utf16le', 'utf16be', 'windows-1252'];

  test.each(encodings.flatMap((encoding) => [',', ';', '\t'].map((delimiter) => ({ encoding, delimiter }))))(
    '$encoding split by $delimiter, under a title',
    async ({ encoding, delimiter }) => {
      const text = `List, March; 2026\r\n\r\n${csvFile(rows, delimiter).toString()}\r\n${delimiter}\r\n`;
      expect(await read(iconv.encode(text, encoding, { addBOM: encoding.includes('16') }))).toEqual(expected);
    },
  );

  test('a first accent far down the file is read, across chunks', async () => {
    const text = `Name,Note\n${'Ann,"a long, plain ""note"""\n'.repeat(30_000)}Zoé,x`;
    for (const encoding of ['utf8', 'windows-1252']) {
      const found = await read(iconv.encode(text, encoding));
      expect([found.length, found.at(-1)![0]]).toEqual([30_001, 'Zoé']);
    }
  });

  test('a workbook’s own dates and numbers need no question, on whichever sheet', async () => {
    const list = [['Title'], [], rows[0]!, ['Zoé', new Date('2026-02-01T09:10:00Z'), 1.234]];
    const table = await readTable(await xlsxFile([['Read me'], ['first']], list), FIELDS);
    const [row] = table.rows;
    expect([row!.line, row!.amount('price')]).toEqual([4, 1.23]);
    expect(row!.instant('start', 'Europe/Paris')).toBe(Date.parse('2026-02-01T08:10:00Z'));
  });
});

describe('dates', () => {
  test.each([
    ['2026-02-27 03:00 PM', '2026-02-27T14:00:00Z'],
    ['2026-02-27 12:30 AM', '2026-02-26T23:30:00Z'],
    ['2026-02-27T15:00:05.250-05:00', '2026-02-27T20:00:05Z'],
    ['2026-02-27 15:00:00 UTC', '2026-02-27T15:00:00Z'],
    ['27.02.26 9h30', '2026-02-27T08:30:00Z'],
    ['2/27/2026 3pm', '2026-02-27T14:00:00Z'],
    ['Friday, February 27th, 2026 at 3:00 p.m.', '2026-02-27T14:00:00Z'],
    ['samedi 1er août 2026 à 18 h', '2026-08-01T16:00:00Z'],
    ['27-Feb-26', '2026-02-26T23:00:00Z'],
    ['Mar 3, 2026', '2026-03-02T23:00:00Z'],
    ['20260227', '2026-02-26T23:00:00Z'],
    ['46080,5', '2026-02-27T11:00:00Z'],
  ])('%s', async (typed, instant) => {
    const { rows } = await readTable(column('Start', typed), FIELDS);
    expect(rows[0]!.instant('start', 'Europe/Paris')).toBe(Date.parse(instant));
  });

  test('one date settles the order for the file', async () => {
    const found = await read(column('Start', '12/01/2026', '12/31/2026'));
    expect(found.map((row) => row[1])).toEqual(['2026-12-01', '2026-12-31']);
  });

  test('when every date fits both orders, it asks, and takes the answer', async () => {
    const file = column('Start', '03/03/2026', '12/01/2026');
    expect(await refusal(file)).toMatchObject({
      code: 'ambiguous',
      message: expect.stringContaining('Line 3, Start: “12/01/2026”'),
    });
    expect((await read(file, { dateOrder: 'dmy' }))[1]![1]).toBe('2026-01-12');
  });

  test('two orders in one file are refused, naming both lines', async () => {
    expect((await refusal(column('Start', '31/12/2026', '12/31/2026'))).message).toMatch(/Line 2.*line 3/);
  });

  test.each(['31/02/2026', '2026-02-27 25:00', 'soon', '2026-02-27 15:00 EST'])(
    '%s is no date',
    async (typed) => {
      expect((await refusal(column('Start', typed))).message).toBe(`Start: “${typed}” is not a date.`);
    },
  );
});

describe('amounts', () => {
  const prices = async (file: Buffer, options?: ReadOptions) =>
    (await read(file, options)).map((row) => row[2]);

  test('one amount settles the decimal mark, and otherwise it asks', async () => {
    expect(await prices(column('Price', '1,234', '- $154.26'))).toEqual([1234, -154.26]);
    expect(await prices(column('Price', '1.234', '12,5'))).toEqual([1234, 12.5]);
    expect((await refusal(column('Price', '1,234', '48'))).code).toBe('ambiguous');
    expect(await prices(column('Price', '1,234'), { decimalMark: '.' })).toEqual([1234]);
  });

  test('another currency is refused by name, in a cell or a heading', async () => {
    expect((await refusal(column('Price', '$41.00'), { currency: 'EUR' })).message).toMatch(/dollars.*EUR/);
    expect((await refusal(column('Price (CHF)', '41'), { currency: 'EUR' })).message).toMatch(/CHF/);
    expect((await refusal(column('Price', 'CA$41'), { currency: 'USD' })).code).toBe('wrong_currency');
    expect(await prices(column('Price (TTC)', '$41', 'US$1', '2 USD'), { currency: 'USD' })).toEqual([
      41, 1, 2,
    ]);
  });
});

describe('mapping', () => {
  test('unknown headings are asked about, and mapped by position or heading', async () => {
    const file = 'Export\nWer;Wann\nAnn;2026-01-02';
    expect((await refusal(file)).code).toBe('needs_mapping');
    expect(await read(file, { mapping: { name: 0, start: 'wann' } })).toEqual([['Ann', '2026-01-02', null]]);
    expect((await refusal(file, { mapping: { name: 7 } })).message).toMatch(/no column “7”/);
  });

  test('a file with no headings keeps its first row', async () => {
    expect(await read('Ann,2026-01-02\nBob,2026-01-03', { mapping: { name: 0 } })).toHaveLength(2);
  });

  test('a heading used twice is asked about', async () => {
    expect((await refusal('Name,Price,Price\nA,1,2')).message).toMatch(/More than one column.*Price/);
  });
});

describe('refusals', () => {
  const withSheet = async (xml: string) =>
    Buffer.from(
      zipSync({ ...unzipSync(await xlsxFile([['Name']])), 'xl/worksheets/sheet1.xml': strToU8(xml) }),
    );
  const cellAt = (address: string) => `<c r="${address}"><v>1</v></c>`;

  test.each([
    ['', /empty/],
    ['Name,Price\n', /no rows/],
    ['Name,Price\nA,1\n"B,2\nC,3', /Line 3 has a quotation mark/],
    ['Name,Price\nA,1,50', /Line 2 has 3 cells under 2 headings/],
    ['PK\x03\x04 and nothing more', /damaged/],
    ['%PDF-1.4\n1 0 obj stream endstream endobj\0\x01', /not a spreadsheet/],
  ])('%j', async (file, message) => {
    expect((await refusal(file)).message).toMatch(message);
  });

  test('rows up to the limit are read, and one more is refused', async () => {
    const file = `Name,Price\n${'A,1\n'.repeat(TABLE_LIMITS.rows)}`;
    expect((await readTable(Buffer.from(file), FIELDS)).rows).toHaveLength(TABLE_LIMITS.rows);
    expect((await refusal(`${file}A,1`)).message).toMatch(/100,000 rows/);
  });

  test('size, width and unpacked size have limits', async () => {
    expect((await refusal(Buffer.alloc(TABLE_LIMITS.bytes + 1, 'a'))).message).toMatch(/20 MB/);
    expect((await refusal('a,'.repeat(300))).message).toMatch(/256 columns/);
    expect((await refusal(await withSheet(cellAt('XFD1')))).message).toMatch(/256 columns/);
    expect((await refusal(await withSheet(cellAt('Z1') + cellAt('A900000')))).message).toMatch(/cells/);
    const padding = ' '.repeat(TABLE_LIMITS.unpackedBytes + 1);
    expect((await refusal(await withSheet(padding))).message).toMatch(/unpacks to more than 64 MB/);
  });

  test('any cell or file gives a value or a message, never a crash', async () => {
    const cell = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d/.,:\- hTZ+€"]{0,24}$/));
    const table = fc.tuple(cell, cell).map((cells) =>
      csvFile([
        ['Name', 'Start', 'Price'],
        ['A', ...cells],
      ]),
    );
    await fc.assert(
      fc.asyncProperty(fc.oneof(table, fc.uint8Array().map(Buffer.from)), async (file) => {
        const outcome = await read(file, { currency: 'EUR' }).catch((error) => error);
        expect([Array, Refusal, CellProblem].some((kind) => outcome instanceof kind)).toBe(true);
      }),
    );
  });
});

test.each([
  ['Alex B.', 'Alex', 'B.'],
  ['Sam, Jr C.', 'Sam, Jr', 'C.'],
  ['Dupont, Jean Paul', 'Jean Paul', 'Dupont'],
  ['DE LA TOUR Anne', 'Anne', 'DE LA TOUR'],
  ['Anne de la Tour', 'Anne', 'de la Tour'],
])('the full name %s', (name, firstName, lastName) => {
  expect(splitName(name)).toEqual({ firstName, lastName });
});
