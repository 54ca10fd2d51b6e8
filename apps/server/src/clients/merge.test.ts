import { duplicatesSchema, mergePreviewSchema, type Client, type Feed, type Invoice } from '@fleet/domain';
import { describe, expect, test } from 'vitest';
import { useServer } from '../testing/server';
import { itemsAt, merge, readClient, undo, unstamped } from './testing/requests';

const server = useServer();

async function twoRecords() {
  const owner = await server.newOwner();
  const a = (await owner.addClient({ email: 'jean@example.test', notes: 'Prefers diesel' })).id;
  const details = { email: 'jd@example.test', phone: '0612345678', notes: 'Call first', externalId: '77' };
  const b = (await owner.addClient({ ...details, firstName: 'J.', doNotRent: { reason: 'Late twice' } })).id;
  await owner.addBooking({ clientId: a, status: 'completed' });
  await owner.addBooking({ clientId: a, status: 'completed' });
  const booking = await owner.addBooking({ clientId: b, status: 'completed', priceExVat: 50 });
  const invoice = await owner.post<Invoice>(`/bookings/${booking.id}/invoice`);
  return { owner, a, b, booking, invoice };
}

describe('suspected duplicates', () => {
  test('two people with one e-mail address stay two, are suggested, and "not the same" is remembered', async () => {
    const owner = await server.newOwner();
    const jean = await owner.addClient({ email: 'home@example.test' });
    const marie = await owner.addClient({ firstName: 'Marie', email: 'HOME@example.test' });
    expect(await itemsAt(owner, '/clients')).toEqual([jean, marie]);
    expect(duplicatesSchema.parse(await owner.get('/clients/duplicates'))).toMatchObject({
      items: [{ ids: [jean.id, marie.id], reasons: ['email'] }],
      total: 1,
    });

    await owner.post('/clients/duplicates/dismiss', { ids: [marie.id, jean.id] });
    await owner.post('/clients/duplicates/dismiss', { ids: [jean.id, marie.id] });
    expect(await owner.get('/clients/counts')).toMatchObject({ duplicates: 0 });
    await owner.patch(`/clients/${jean.id}`, { phone: '0612345678' });
    expect(await itemsAt(owner, '/clients/duplicates')).toEqual([]);
  });

  test('deciding a page of pairs skips none of the next', async () => {
    const owner = await server.newOwner();
    for (const lastName of 'AABBCC') await owner.addClient({ lastName });
    const first = duplicatesSchema.parse(await owner.get('/clients/duplicates?limit=1'));
    await merge(owner, ...first.items[0]!.ids);
    expect(await itemsAt(owner, `/clients/duplicates?cursor=${first.next}`)).toHaveLength(2);
  });

  test('a half-typed form finds its likely duplicates, strongest first', async () => {
    const owner = await server.newOwner();
    const namesake = await owner.addClient();
    const licensed = await owner.addClient({ lastName: 'Durand', licenceNumber: '12AB34567' });
    const typed =
      '/clients/similar?firstName=DUPONT&lastName=jean&licenceNumber=12+ab-34567&email=je&phone=06';
    expect(await itemsAt(owner, typed)).toMatchObject([
      { client: { id: licensed.id }, reasons: ['licence'] },
      { client: { id: namesake.id }, reasons: ['name'] },
    ]);
    expect(await itemsAt(owner, `${typed}&exceptId=${licensed.id}`)).toHaveLength(1);
  });
});

describe('merging', () => {
  test('an expiry stays with its licence, and a legal ID with its company', async () => {
    const owner = await server.newOwner();
    const theirs = { licenceExpiry: '2035-01-31', legalId: 'FR40303265045' };
    const a = await owner.addClient({ licenceNumber: 'OLD-1', company: 'Acme' });
    const b = await owner.addClient({ licenceNumber: 'NEW-2', company: 'Mistral', ...theirs });
    expect(await owner.get(`/clients/${a.id}/merge-preview?otherId=${b.id}`)).toMatchObject({
      choices: ['company', 'legalId', 'licenceNumber', 'licenceExpiry'],
      values: { licenceExpiry: null, legalId: null },
    });
    const { client, mergeId } = await merge(owner, a.id, b.id, { licenceNumber: 'NEW-2' });
    expect(client).toMatchObject({ licenceExpiry: '2035-01-31', company: 'Acme', legalId: null });

    await undo(owner, mergeId);
    await owner.patch(`/clients/${a.id}`, { licenceNumber: 'new 2', company: null });
    expect((await merge(owner, a.id, b.id)).client).toMatchObject(theirs);
  });

  test('gives what its preview shows: all history, both notes, the mark and the platform id', async () => {
    const { owner, a, b, invoice } = await twoRecords();
    const preview = mergePreviewSchema.parse(await owner.get(`/clients/${a}/merge-preview?otherId=${b}`));
    expect(preview).toMatchObject({ choices: ['firstName', 'email'], moves: { bookings: 1, invoices: 1 } });

    const { client } = await merge(owner, a, b, { email: 'jd@example.test' });
    expect(client).toMatchObject({ ...preview.values, email: 'jd@example.test', totals: preview.totals });
    expect(client).toMatchObject({
      phone: '+33612345678',
      notes: 'Prefers diesel\n\nCall first',
      externalId: '77',
      doNotRent: { reason: 'Late twice' },
      totals: { rentals: 3, spent: 300, owed: 60 },
    });
    expect(await itemsAt(owner, `/invoices?clientId=${a}`)).toMatchObject([
      { id: invoice.id, buyer: invoice.buyer },
    ]);
    expect(await itemsAt(owner, '/clients?archived=true')).toEqual([client]);
  });

  test('the old id keeps working, and other devices hear of the merge and of its undoing', async () => {
    const { owner, a, b } = await twoRecords();
    const { asOf } = await owner.get<Feed<Client>>('/clients');
    const { mergeId } = await merge(owner, a, b);
    expect(await owner.patch(`/clients/${b}`, { company: 'Acme' })).toMatchObject({ id: a, company: 'Acme' });
    expect((await owner.addBooking({ clientId: b })).clientId).toBe(a);
    expect(await owner.get(`/clients?updatedSince=${asOf}`)).toMatchObject({
      items: [{ id: a }],
      deleted: [b],
    });

    await undo(owner, mergeId);
    expect(await owner.get(`/clients?updatedSince=${asOf}`)).toMatchObject({
      items: { length: 2 },
      deleted: [],
    });
    expect(await itemsAt(owner, '/clients')).toHaveLength(2);
  });

  test('an undo keeps the work done since', async () => {
    const { owner, a, b, booking, invoice } = await twoRecords();
    const otherBefore = await readClient(owner, b);
    const { mergeId, client } = await merge(owner, a, b, { firstName: 'J.' });
    await owner.patch(`/clients/${a}`, { phone: '0700000001', notes: `${client.notes}\nMoved house` });
    await owner.addBooking({ clientId: a, status: 'completed' });
    await owner.patch(`/invoices/${invoice.id}`, { status: 'void' });
    await owner.post(`/bookings/${booking.id}/invoice`);

    expect((await undo(owner, mergeId)).status).toBe(200);
    expect(await readClient(owner, a)).toMatchObject({
      firstName: 'Jean',
      phone: '+33700000001',
      notes: 'Prefers diesel\nMoved house',
      doNotRent: null,
      externalId: null,
      totals: { rentals: 3, invoiced: 0 },
    });
    expect(unstamped(await readClient(owner, b))).toEqual(unstamped(otherBefore));
    expect(await itemsAt(owner, `/invoices?clientId=${b}`)).toHaveLength(2);
  });

  test('merges are undone newest first, and once', async () => {
    const { owner, a, b } = await twoRecords();
    const c = (await owner.addClient()).id;
    const [first, second] = [await merge(owner, a, b), await merge(owner, c, a)];
    expect((await readClient(owner, b)).id).toBe(c);
    expect(await itemsAt(owner, `/clients/${c}/merges`)).toMatchObject([
      { id: second.mergeId, canUndo: true, by: owner.email },
      { id: first.mergeId, canUndo: false, otherName: 'J. Dupont' },
    ]);
    const statuses: number[] = [];
    for (const { mergeId } of [first, second, second, first])
      statuses.push((await undo(owner, mergeId)).status);
    expect(statuses).toEqual([409, 200, 409, 200]);
  });

  test('two opposite merges at once leave one client', async () => {
    const { owner, a, b } = await twoRecords();
    const answers = await Promise.all([
      owner.send('POST', `/clients/${a}/merge`, { otherId: b }),
      owner.send('POST', `/clients/${b}/merge`, { otherId: a }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await itemsAt(owner, '/clients')).toMatchObject([{ totals: { rentals: 3 } }]);
  });

  test('another business can neither merge nor undo', async () => {
    const { owner, a, b } = await twoRecords();
    const stranger = await server.newOwner();
    const own = (await stranger.addClient()).id;
    expect((await stranger.send('POST', `/clients/${own}/merge`, { otherId: a })).status).toBe(404);
    expect((await undo(stranger, (await merge(owner, a, b)).mergeId)).status).toBe(404);
  });

  test('deleting a client takes the records merged into it', async () => {
    const owner = await server.newOwner();
    const [a, b] = [await owner.addClient(), await owner.addClient()];
    await merge(owner, a.id, b.id);
    await owner.delete(`/clients/${a.id}`);
    const scope = await server.services.database.read(owner.businessId);
    expect(await scope.from('clients').select('id').execute()).toEqual([]);
  });
});
