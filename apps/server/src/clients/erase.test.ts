import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Invoice } from '@fleet/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { SQLITE_FILE } from '../db/sqlite';
import { useServer } from '../testing/server';
import { clientExportSchema } from './export';
import { importFile, itemsAt, merge, readClient, undo } from './testing/requests';

const server = useServer();

const FILE = 'First name,Last name,Phone,Date of birth\nIsaure,Quenneville,0611223344,1971-05-17';
const ON_THE_INVOICE = /isaure|quenneville|FR40303265045/i;
const ELSEWHERE = /611223344|1971-05-17|zq77|xylo|wisteria|brokemirror/i;

async function clientWithAPast() {
  const owner = await server.newOwner();
  const id = (await importFile(owner, FILE)).rows[0]!.clientId!;
  const details = {
    firstName: 'Isaure',
    lastName: 'Quenneville',
    email: 'xylo@example.test',
    licenceNumber: 'ZQ-77',
    legalId: 'FR40303265045',
  };
  const more = { notes: 'Wisteria lane', externalId: 'plat-9001', doNotRent: { reason: 'Brokemirror' } };
  const twin = await owner.send<{ id: string }>(
    'POST',
    '/clients',
    { ...details, ...more },
    { 'idempotency-key': id },
  );
  const booking = await owner.addBooking({
    clientId: twin.body.id,
    status: 'completed',
    notes: 'Deliver to Wisteria lane',
  });
  const invoice = await owner.post<Invoice>(`/bookings/${booking.id}/invoice`);
  const { mergeId } = await merge(owner, id, twin.body.id);
  return { owner, id, twinId: twin.body.id, invoice, mergeId };
}

async function tablesHolding(pattern: RegExp) {
  const { reader } = server.services.database;
  const found: string[] = [];
  for (const { name } of await reader.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(reader);
    if (pattern.test(JSON.stringify(rows))) found.push(name);
  }
  return found.sort();
}

test('erasing leaves no personal detail but the name on an invoice, and nothing brings them back', async () => {
  const { owner, id, twinId, invoice, mergeId } = await clientWithAPast();
  expect(await tablesHolding(ELSEWHERE)).toEqual(['bookings', 'clientMerges', 'clients']);
  expect(await owner.post(`/clients/${id}/erase`)).toMatchObject({
    erased: true,
    totals: { spent: 120, owed: 120 },
  });

  expect((await undo(owner, mergeId)).status).toBe(409);
  expect((await owner.send('PATCH', `/clients/${twinId}`, { lastName: 'Quenneville' })).status).toBe(409);
  expect(await importFile(owner, FILE)).toMatchObject({ imported: 0, updated: 0, skipped: 1 });

  expect(await tablesHolding(ON_THE_INVOICE)).toEqual(['invoices']);
  expect(await tablesHolding(ELSEWHERE)).toEqual([]);
  // The import keeps the platform's bare id, to know whom not to bring back.
  expect(await tablesHolding(/plat-9001/)).toEqual(['getaroundRecords']);
  const { DATA_DIR } = server.services.settings;
  for (const file of (await readdir(DATA_DIR)).filter((name) => name.startsWith(SQLITE_FILE))) {
    expect(ELSEWHERE.test(await readFile(join(DATA_DIR, file), 'latin1')), file).toBe(false);
  }
  expect(await itemsAt(owner, '/clients?archived=true&q=isaure')).toEqual([]);
  expect(await readClient(owner, twinId)).toMatchObject({ id, firstName: 'Erased' });
  expect(await owner.get(`/invoices/${invoice.id}`)).toMatchObject({
    buyer: invoice.buyer,
    totalIncVat: 120,
  });
});

test('only the owner erases, and not during an unfinished rental', async () => {
  const owner = await server.newOwner();
  const { clientId } = await owner.addBooking({ status: 'confirmed' });
  expect((await (await owner.addStaff()).send('POST', `/clients/${clientId}/erase`)).status).toBe(403);
  expect((await owner.send('POST', `/clients/${clientId}/erase`)).status).toBe(409);
});

test('a client’s export holds their records, merged ones too, and nobody else’s', async () => {
  const { owner, id, invoice } = await clientWithAPast();
  await owner.addBooking({ status: 'completed' });
  expect(clientExportSchema.parse(await owner.get(`/clients/${id}/export`))).toMatchObject({
    client: { id, birthDate: '1971-05-17' },
    platformIds: [{ externalId: 'plat-9001' }],
    mergedRecords: [{ email: 'xylo@example.test' }],
    bookings: [{ id: invoice.bookingId }],
    inspections: { length: 2 },
    invoices: [{ id: invoice.id }],
  });
});
