import { CLIENT_SORTS, clientListing, searchClients, type Client } from '@fleet/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aClient } from '../../../../packages/domain/src/clients/testing/a-client';
import { ListingIndex, type Place } from './listing-index';

const word = fc.string({ unit: fc.constantFrom(...'abé1 2-ж@'), maxLength: 5 });
const person = fc.record({
  id: fc.nat(400).map(String),
  firstName: word,
  lastName: word,
  company: word,
  licenceNumber: word,
  lastRentalAt: fc.constantFrom(null, '2025-01-01T00:00:00Z', '2025-02-01T00:00:00Z'),
});
const round = fc.record({
  changed: fc.array(person, { maxLength: 250, size: 'max' }),
  removed: fc.array(fc.nat(400).map(String)),
  searches: fc.array(fc.record({ q: word, sort: fc.constantFrom(...CLIENT_SORTS) }), { minLength: 3 }),
});

test('through any changes, its pages hold what a plain search of every client finds', () => {
  fc.assert(
    fc.property(fc.array(round, { maxLength: 5 }), (rounds) => {
      const index = new ListingIndex();
      const clients = new Map<string, Client>();
      for (const { changed, removed, searches } of rounds) {
        const written = changed.map((values) => aClient('', values));
        for (const client of written) clients.set(client.id, client);
        for (const id of removed) clients.delete(id);
        index.update(
          written.map((client) => clientListing(client, 'UTC')),
          removed,
        );

        for (const search of searches) {
          const expected = searchClients([...clients.values()], search, 'UTC').map(({ id }) => id);
          const found: Place[] = [];
          for (let isFull = true; isFull;) {
            const { matches, total } = index.find(search, '2026-01-01', { after: found.at(-1), most: 40 });
            expect([expected.length, undefined]).toContain(total);
            found.push(...matches);
            isFull = matches.length === 40;
          }
          expect(found.map(({ entry }) => entry.id)).toEqual(expected);
        }
      }
    }),
    { numRuns: 25 },
  );
});
