import { readFileSync } from 'node:fs';
import {
  mergedValues,
  MOST_ROWS_LISTED,
  TABLE_LIMITS,
  tableLayoutSchema,
  type ApiErrorBody,
  type Client,
} from '@fleet/domain';
import { formWith, type Caller } from '@fleet/stand-ins/api';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { xlsxFile } from '../../tables/testing/files';
import { useServer } from '../../testing/server';
import { importFile, itemsAt, merge, readClient } from '../testing/requests';

const server = useServer();
const FRENCH_EXCEL = readFileSync(new URL('../testing/clients-excel-fr.csv', import.meta.url));

async function refusal(owner: Caller, file: Buffer | string, fields = {}) {
  const { status, body } = await owner.send<{ error: ApiErrorBody }>(
    'POST',
    '/clients/import',
    formWith(file, fields),
  );
  return { status, ...body.error };
}

describe('importing', () => {
  test('a French Excel file gives its three clients, after a preview that changes nothing, and only once', async () => {
    const owner = await server.newOwner();
    expect(await importFile(owner, FRENCH_EXCEL, { dryRun: true })).toMatchObject({
      imported: 3,
      rows: [4, 5, 7].map((line) => ({ line, outcome: 'created', clientId: null })),
    });
    expect(await itemsAt(owner, '/clients')).toEqual([]);

    expect(await importFile(owner, FRENCH_EXCEL)).toMatchObject({ imported: 3, updated: 0, skipped: 0 });
    expect(await importFile(owner, FRENCH_EXCEL)).toMatchObject({ imported: 0, updated: 0, skipped: 3 });
    expect(await itemsAt(owner, '/clients')).toMatchObject([
      { firstName: 'François', lastName: 'D’Aubigné', phone: '+33698765432', email: null },
      { firstName: 'Hélène', lastName: 'Lefèvre', phone: '+33612345678', licenceExpiry: '2031-03-25' },
      { firstName: 'Zoé', phone: '+41781234567', email: 'zoe@example.test', licenceExpiry: '2029-12-01' },
    ]);
  });

  test('a match needs an agreeing name, fills blanks and overwrites nothing; a bad row is skipped with its cause', async () => {
    const owner = await server.newOwner();
    const jean = await owner.addClient({ phone: '0612345678', email: 'jean@example.test', archived: true });
    const file = [
      'Name,Phone,Email,Licence,Expiry',
      'DUPONT Jean,+33612345678,other@example.test,12AB,',
      'Marie Dupont,0612345678,,,',
      'Marie Dupont,0612345678,marie@example.test,,',
      'Cher,,,,',
      'Ann Lee,,ann-at-example,,',
      'Bob Ray,3.36E+10,,,',
      'Cy Twombly,,,,31/02/2030',
    ].join('\n');
    expect((await importFile(owner, file)).rows.map(({ outcome, reason }) => [outcome, reason])).toEqual([
      ['updated', 'Same name and phone as a client you have. Adds: licence number.'],
      ['created', null],
      ['updated', 'Same name and phone as line 3. Adds: e-mail.'],
      ['skipped', 'The last name is missing.'],
      ['skipped', expect.stringContaining('Email: “ann-at-example”')],
      ['skipped', expect.stringContaining('Phone: “3.36E+10” was shortened')],
      ['skipped', 'Expiry: “31/02/2030” is not a date.'],
    ]);
    expect(await readClient(owner, jean.id)).toMatchObject({
      email: 'jean@example.test',
      licenceNumber: '12AB',
      archived: true,
    });
    expect(await itemsAt(owner, '/clients')).toMatchObject([
      { firstName: 'Marie', email: 'marie@example.test' },
    ]);
  });

  test('a row with only a name is no match, and is known again after its client is edited and merged', async () => {
    const owner = await server.newOwner();
    const namesake = await owner.addClient({ phone: '0612345678' });
    const file = 'First name,Last name\nJean,Dupont';
    const created = (await importFile(owner, file)).rows[0]!.clientId!;
    expect(created).not.toBe(namesake.id);
    await owner.patch(`/clients/${created}`, { lastName: 'Dupond' });
    await merge(owner, namesake.id, created);
    expect(await importFile(owner, file)).toMatchObject({ imported: 0, rows: [{ clientId: namesake.id }] });
  });

  test('a workbook’s numbers and dates are read, and an address is put together', async () => {
    const owner = await server.newOwner();
    const rows = [
      ['Nom', 'Prénom', 'Portable', 'Né(e) le', 'Adresse', 'CP', 'Ville'],
      ['Lee', 'Ann', 612345678, new Date('1980-02-01'), '4 rue du Port', '06300', 'Nice'],
    ];
    await importFile(owner, await xlsxFile(rows));
    expect(await itemsAt(owner, '/clients')).toMatchObject([
      {
        firstName: 'Ann',
        phone: '+33612345678',
        birthDate: '1980-02-01',
        address: '4 rue du Port, 06300 Nice',
      },
    ]);
  });

  test('it asks for columns and for the date order, and changes nothing until it knows', async () => {
    const owner = await server.newOwner();
    const file = 'Vorname;Nachname;Geboren\nAnn;Lee;01.02.80';
    const { code, details } = await refusal(owner, file);
    expect(code).toBe('needs_mapping');
    expect(tableLayoutSchema.parse(details).columns[1]).toEqual({
      index: 1,
      heading: 'Nachname',
      samples: ['Lee'],
    });
    const mapping = { firstName: 0, lastName: 1, birthDate: 2 };
    expect(await refusal(owner, file, { mapping })).toMatchObject({
      code: 'ambiguous',
      details: { option: 'dateOrder' },
    });
    expect(await refusal(owner, file, { mapping: '{' })).toMatchObject({ status: 400, code: 'invalid' });
    expect(await itemsAt(owner, '/clients')).toEqual([]);

    await importFile(owner, file, { mapping, dateOrder: 'dmy' });
    expect(await itemsAt(owner, '/clients')).toMatchObject([{ birthDate: '1980-02-01' }]);
  });

  test('a repeated request gives the same answer, and two at once add each client once', async () => {
    const owner = await server.newOwner();
    const send = (key: string) =>
      owner.send('POST', '/clients/import', formWith(FRENCH_EXCEL), { 'idempotency-key': key });
    const [first] = await Promise.all([send('one'), send('two')]);
    expect((await send('one')).body).toEqual(first.body);
    expect(await itemsAt(owner, '/clients')).toHaveLength(3);
  });

  test('a known client takes no expiry of another licence, nor the SIRET of another company', async () => {
    const owner = await server.newOwner();
    const { id } = await owner.addClient({ phone: '0612345678', licenceNumber: 'OLD-1', company: 'Acme' });
    const fileWith = (licence, company) =>
      `Nom;Prénom;Tél;Permis;Validité;Société;SIRET\nDupont;Jean;0612345678;${licence};31/01/2035;${company};303 265 045 00014`;
    expect(await importFile(owner, fileWith('NEW-2', 'Mistral'))).toMatchObject({ imported: 0, updated: 0 });
    await importFile(owner, fileWith('old 1', 'ACME'));
    expect(await owner.get(`/clients/${id}`)).toMatchObject({
      licenceExpiry: '2035-01-31',
      legalId: '303 265 045 00014',
    });
  });

  test('a do-not-rent mark and the archive are not lost on the way in', async () => {
    const owner = await server.newOwner();
    await owner.addClient({ phone: '0612345678' });
    const rows = ['M. Jean Dupont;0612345678;OUI;', 'Mme LEE Ann;;non;oui', '#REF!;0611111111;;'];
    const file = ['Client;Tél;Liste noire;Archivé', ...rows].join('\n');
    expect(await importFile(owner, file)).toMatchObject({ imported: 1, updated: 1, skipped: 1 });
    expect(await importFile(owner, file)).toMatchObject({ imported: 0, updated: 0 });
    expect(await itemsAt(owner, '/clients?archived=true')).toMatchObject([
      { lastName: 'Dupont', archived: false, doNotRent: { by: owner.email } },
      { firstName: 'Ann', archived: true, doNotRent: null },
    ]);
  });

  test.each(['cp850', 'macroman'])(
    'a CSV in %s is refused rather than saved with wrong letters',
    async (encoding) => {
      const file = iconv.encode('First name;Last name\nZoé;Guérin\nAndré;Roux', encoding);
      expect(JSON.stringify(await refusal(await server.newOwner(), file))).toMatch(/accents on line 2/);
    },
  );

  test('a long file is counted whole and listed in part; one past a limit is refused', async () => {
    const owner = await server.newOwner();
    const fileOf = (rows: number) =>
      `Name,Licence\n${Array.from({ length: rows }, (_, row) => `Ann Lee,L${row}`).join('\n')}`;
    expect(await importFile(owner, fileOf(1200))).toMatchObject({
      imported: 1200,
      rows: { length: MOST_ROWS_LISTED },
    });
    expect(await refusal(owner, fileOf(TABLE_LIMITS.rows + 1))).toMatchObject({ status: 413 });
    expect(await refusal(owner, Buffer.alloc(TABLE_LIMITS.bytes + 1, 'a'))).toMatchObject({ status: 413 });
    expect(await owner.get('/clients/counts')).toMatchObject({ all: 1200 });
  });
});

describe('exporting the list', () => {
  const awkward = [
    {
      firstName: '=1+1',
      lastName: '@SUM(A1)',
      company: '-2;"x"',
      notes: '+cmd\nsecond line',
      phone: '+41781234567',
    },
    {
      firstName: 'Łukasz',
      lastName: 'Żółć',
      phone: '0612345678',
      licenceNumber: '001234567890',
      birthDate: '1980-02-01',
      legalId: '81234567800019',
      doNotRent: { reason: 'Never paid' },
    },
  ];
  const details = (clients: Client[]) =>
    clients.map((client) => [mergedValues(client, client), client.notes, client.doNotRent?.reason]);

  test.each([
    ['FR', ';', '120,00'],
    ['US', ',', '120.00'],
  ])('in %s it suits Excel, runs no formula, and imports as it was', async (country, delimiter, spent) => {
    const [owner, successor] = [await server.newOwner({ country }), await server.newOwner({ country })];
    for (const person of awkward)
      await owner.addBooking({ clientId: (await owner.addClient(person)).id, status: 'active' });
    const file = await owner.get<Buffer>('/clients/export');
    expect(file.toString()).toMatch(/^\ufeffFirst name/);
    const rows = Papa.parse<string[]>(file.toString().trim(), { delimiter }).data;
    expect(rows.flat().filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    expect(rows[2]).toEqual(expect.arrayContaining(['Żółć', spent]));

    expect(await importFile(owner, file)).toMatchObject({ imported: 0, updated: 0 });
    await importFile(successor, file);
    expect(details(await itemsAt(successor, '/clients'))).toEqual(details(await itemsAt(owner, '/clients')));
    expect((await owner.get<Buffer>('/clients/export?q=lukasz')).toString()).not.toContain('SUM');
  });
});
