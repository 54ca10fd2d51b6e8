import { invoiceSchema } from '@fleet/domain';
import { expect, test } from 'vitest';
import { pdfText } from '../testing/pdf-text';
import { useServer } from '../testing/server';

const server = useServer();
const invoiceNew = async (owner, booking = {}) =>
  owner.post(`/bookings/${(await owner.addBooking({ status: 'completed', ...booking })).id}/invoice`);

test('100.00 at 20% gives 20.00 VAT, 120.00 and the year’s first number', async () => {
  server.frozenAt = Date.parse('2025-03-12T10:00:00Z');
  const invoice = await invoiceNew(await server.newOwner());
  expect(invoiceSchema.strict().parse(invoice)).toMatchObject({
    number: 'AZ-2025-0001',
    issueDate: '2025-03-12',
    totalExVat: 100,
    totalVat: 20,
    totalIncVat: 120,
    status: 'issued',
  });
});

test('the counter restarts with the business’s year', async () => {
  server.frozenAt = Date.parse('2025-12-31T22:30:00Z');
  const owner = await server.newOwner();
  expect((await invoiceNew(owner)).number).toBe('AZ-2025-0001');
  server.frozenAt = Date.parse('2025-12-31T23:30:00Z');
  expect(await invoiceNew(owner)).toMatchObject({ number: 'AZ-2026-0001', issueDate: '2026-01-01' });
});

test('twenty at once, with one refused and one repeated request, take 0001 to 0020', async () => {
  const owner = await server.newOwner();
  const bookings = await Promise.all(
    Array.from({ length: 20 }, () => owner.addBooking({ status: 'confirmed' })),
  );
  const requests = bookings.toSpliced(7, 0, await owner.addBooking(), bookings[3]);
  const answers = await Promise.all(
    requests.map(({ id }) =>
      owner.send('POST', `/bookings/${id}/invoice`, undefined, { 'idempotency-key': id }),
    ),
  );
  expect(answers.filter(({ status }) => status !== 201).map(({ status }) => status)).toEqual([409]);
  const sequences = (await owner.get('/invoices')).items.map(({ number }) => Number(number.slice(-4)));
  expect(sequences).toEqual(Array.from({ length: 20 }, (_, at) => 20 - at));
});

test('paying twice counts once, and a void invoice counts nowhere', async () => {
  const owner = await server.newOwner();
  const clientId = (await owner.addClient()).id;
  const [first, second] = [
    await invoiceNew(owner, { clientId }),
    await invoiceNew(owner, { clientId, priceExVat: 50 }),
  ];
  for (const [{ id }, status] of [
    [first, 'paid'],
    [first, 'paid'],
    [second, 'void'],
  ])
    await owner.patch(`/invoices/${id}`, { status });
  expect((await owner.get(`/clients/${clientId}`)).totals).toMatchObject({
    invoiced: 120,
    paid: 120,
    owed: 0,
  });
  expect(await owner.get('/invoices/summary')).toMatchObject({
    issued: { count: 0 },
    paid: { totalIncVat: 120 },
    void: { totalIncVat: 60 },
  });
  expect((await owner.send('PATCH', `/invoices/${second.id}`, { status: 'paid' })).status).toBe(409);
});

test('an invoice locks its booking until it is void, and keeps its number', async () => {
  const owner = await server.newOwner();
  const invoice = await invoiceNew(owner);
  const path = `/bookings/${invoice.bookingId}`;
  const statusOf = async (...request) => (await owner.send(...request)).status;
  expect(await statusOf('POST', `${path}/invoice`)).toBe(409);
  expect(await statusOf('PATCH', path, { priceExVat: 1 })).toBe(409);
  expect(await statusOf('PATCH', path, { notes: 'Fine', priceExVat: 100 })).toBe(200);
  expect(await statusOf('PATCH', `/invoices/${invoice.id}`, { status: 'paid', totalExVat: 1 })).toBe(400);

  expect((await owner.patch(`/invoices/${invoice.id}`, { status: 'void' })).number).toBe(invoice.number);
  expect(await statusOf('DELETE', path)).toBe(409);
  await owner.patch(path, { priceExVat: 80 });
  expect(await owner.post(`${path}/invoice`, { paid: true })).toMatchObject({
    number: expect.stringMatching(/0002$/),
    totalIncVat: 96,
    status: 'paid',
  });
});

test('the PDF names both parties in any European alphabet, and says when it is void', async () => {
  const owner = await server.newOwner({ vatNumber: 'FR12812345678', invoiceFooter: 'Late fee 1 234,56 €' });
  const client = await owner.addClient({
    firstName: 'Łukasz Żółć',
    lastName: 'Иван Γιώργος',
    company: '<b>Acme</b>',
    legalId: 'FR40303265045',
  });
  const invoice = await invoiceNew(owner, { clientId: client.id });
  const text = await pdfText(await owner.get(invoice.pdfPath));
  const expected = [
    invoice.number,
    'Łukasz Żółć Иван Γιώργος',
    '<b>Acme</b>',
    'Legal ID: FR40303265045',
    '1 234,56 €',
    '812 345 678 00019',
    'FR12812345678',
    'Renault Clio',
    '12 Mar 2025',
    'VAT at 20% on €100.00 €20.00',
    '€120.00',
  ];
  for (const piece of expected) expect(text).toContain(piece);
  expect(text).not.toContain('VOID');
  await owner.patch(`/invoices/${invoice.id}`, { status: 'void' });
  expect(await pdfText(await owner.get(invoice.pdfPath))).toContain('VOID');
});

test('the PDF stays the same when its client is renamed, merged and erased', async () => {
  const owner = await server.newOwner();
  const { clientId, pdfPath } = await invoiceNew(owner);
  const issued = await owner.get(pdfPath);
  const survivor = await owner.addClient({ firstName: 'Zoé' });
  await owner.patch(`/clients/${clientId}`, { lastName: 'Durand', legalId: 'FR40303265045' });
  await owner.post(`/clients/${survivor.id}/merge`, { otherId: clientId });
  await owner.post(`/clients/${survivor.id}/erase`);
  expect((await owner.get(pdfPath)).equals(issued)).toBe(true);
  // Made again from the invoice's own copy, it is still the same.
  await server.services.files.remove(`files/${owner.businessId}`);
  expect((await owner.get(pdfPath)).equals(issued)).toBe(true);
});
