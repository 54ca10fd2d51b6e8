import {
  CLIENT_FILTERS,
  CLIENT_SORTS,
  clientCountsSchema,
  clientListSchema,
  countClients,
  fullName,
  searchClients,
  type Client,
} from '@fleet/domain';
import type { Caller } from '@fleet/stand-ins/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer();

const list = async (owner: Caller, query: object) =>
  clientListSchema.parse(await owner.get(`/clients?${new URLSearchParams({ ...query })}`));
const names = async (owner: Caller, query: object) => (await list(owner, query)).items.map(fullName);

test('accents, word order and the spelling of a phone number do not matter, and % is only a character', async () => {
  const owner = await server.newOwner();
  await owner.addClient({ firstName: 'Hélène', lastName: 'Lefèvre', phone: '+33612345678' });
  await owner.addClient({ firstName: 'Łukasz', lastName: 'Żółć' });
  await owner.addClient({ firstName: 'Jean', lastName: 'Dupont', company: '1000 Pattes' });
  await owner.addClient({ firstName: 'Ann', lastName: 'Lee', company: '100% Auto' });
  const queries = ['helene', 'lukasz', 'dupont jean', '06 12 34 56 78', '100%', '_'];
  expect(await Promise.all(queries.map((q) => names(owner, { q })))).toEqual([
    ['Hélène Lefèvre'],
    ['Łukasz Żółć'],
    ['Jean Dupont'],
    ['Hélène Lefèvre'],
    ['Ann Lee'],
    [],
  ]);
});

test('the list follows renames, plates, archiving and deletion at once, and keeps to its business', async () => {
  const [owner, neighbour] = [await server.newOwner(), await server.newOwner()];
  const [jean, ann] = [await owner.addClient(), await owner.addClient({ firstName: 'Ann', lastName: 'Lee' })];
  expect(await names(owner, {})).toEqual(['Jean Dupont', 'Ann Lee']);
  expect(await names(neighbour, {})).toEqual([]);

  await owner.patch(`/clients/${jean.id}`, { lastName: 'Zola' });
  expect(await names(owner, {})).toEqual(['Ann Lee', 'Jean Zola']);

  const { vehicleId } = await owner.addBooking({ clientId: jean.id });
  await owner.patch(`/vehicles/${vehicleId}`, { plate: 'AB-123-CD' });
  expect(await names(owner, { q: 'ab 123 cd' })).toEqual(['Jean Zola']);

  await owner.patch(`/clients/${jean.id}`, { archived: true });
  await owner.delete(`/clients/${ann.id}`);
  expect(await list(owner, {})).toMatchObject({ items: [], total: 0 });
  expect(await names(owner, { archived: true })).toEqual(['Jean Zola']);
});

test('each chip holds its clients, and each sort its order', async () => {
  const owner = await server.newOwner();
  const add = async (lastName: string, more = {}) =>
    (await owner.addClient({ firstName: 'X', lastName, licenceNumber: lastName, ...more })).id;
  await owner.addBooking({
    clientId: await add('Renting'),
    status: 'active',
    priceExVat: 10,
    end: '2025-04-02T09:00:00Z',
    start: '2025-04-01T09:00:00Z',
  });
  const owed = await owner.addBooking({ clientId: await add('Owes'), status: 'completed' });
  await owner.post(`/bookings/${owed.id}/invoice`);
  await add('Expired', { licenceExpiry: '2020-01-01' });
  await add('Barred', { doNotRent: { reason: 'Unpaid damage' } });
  await add('Platform', { externalId: '42' });
  await add('Archived', { archived: true });

  const chips = await Promise.all(CLIENT_FILTERS.map((filter) => names(owner, { filter })));
  expect(chips).toEqual([
    ['X Renting'],
    ['X Owes'],
    ['X Expired'],
    ['X Barred'],
    ['X Platform'],
    ['X Archived'],
  ]);
  expect(await names(owner, { sort: 'spent', limit: 2 })).toEqual(['X Owes', 'X Renting']);
  expect(await names(owner, { sort: 'lastRental', limit: 2 })).toEqual(['X Renting', 'X Owes']);
  expect(await owner.get('/clients/counts')).toMatchObject({
    all: 5,
    owed: 120,
    filters: { owes: 1, archived: 1 },
  });
});

test('a cursor that is not ours is refused', async () => {
  const owner = await server.newOwner();
  expect((await owner.send('GET', '/clients?cursor=abc')).status).toBe(400);
});

test('page by page, the server gives what a phone finds among the same clients', async () => {
  const owner = await server.newOwner();
  const word = fc.constantFrom('Léa', 'lea', 'Le', 'D’Aubigné', 'Müller', 'Jean-Paul', 'Иван', 'a_b', '12');
  const person = fc.record({
    firstName: word,
    lastName: word,
    company: fc.option(word),
    phone: fc.constantFrom(null, '06 12 34 56 78', '+41 78 123 45 67'),
    licenceNumber: fc.constantFrom(null, '12 AB-34'),
    archived: fc.constantFrom(false, false, true),
  });
  const typed = fc.oneof(word, fc.constantFrom('e', 'aub', '0612', 'mueller', 'zz 1', '%'));
  const search = fc.record(
    {
      q: fc.array(typed, { maxLength: 2 }).map((words) => words.join(' ')),
      filter: fc.constantFrom(...CLIENT_FILTERS),
      sort: fc.constantFrom(...CLIENT_SORTS),
      archived: fc.boolean(),
    },
    { requiredKeys: ['q'] },
  );
  await fc.assert(
    fc.asyncProperty(person, fc.nat(3), search, async (given, price, query) => {
      const { id } = await owner.addClient(given);
      if (price === 1 || price === 2)
        await owner.addBooking({ clientId: id, status: 'active', priceExVat: price });
      const cache = (await list(owner, { updatedSince: '2000-01-01T00:00:00Z', limit: 5000 })).items;

      const paged: Client[] = [];
      for (let cursor: string | null = ''; cursor !== null;) {
        const page = await list(owner, { ...query, limit: 7, ...(cursor && { cursor }) });
        paged.push(...page.items);
        cursor = page.next;
      }
      expect(paged).toEqual(searchClients(cache, query, 'Europe/Paris'));
      expect(clientCountsSchema.parse(await owner.get('/clients/counts'))).toMatchObject(
        countClients(cache, 'Europe/Paris'),
      );
    }),
    { numRuns: 50, endOnFailure: true },
  );
});
