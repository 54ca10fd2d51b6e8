import { expect, test } from 'vitest';
import { searchClients } from './listing';
import { fullName } from './matching';
import type { Client } from './schemas';
import { aClient } from './testing/a-client';

const found = (clients: Client[], q: string) => searchClients(clients, { q }, 'Europe/Paris').map(fullName);

const clients = [
  aClient('Hélène Lefèvre', { phone: '+33612345678', email: 'h.lefevre-pro@example.test' }),
  aClient('Łukasz Żółć', { licenceNumber: '12-AB 34567', phone: '+33678563412' }),
  aClient('Jean Dupont', { plateKeys: ['ef456gh'], company: '100% Auto' }),
  aClient('François D’Aubigné', { phone: '+41781230067' }),
  aClient('Zoé Müller-Weiß'),
];

test.each([
  ['Hélène Lefèvre', ['helene', 'LEFEVRE hel', '06 12 34 56 78', '06.12.34', '+33 (0)6 12 34 56 78']],
  ['Hélène Lefèvre', ['0033612345678', 'H.Lefevre-pro@example.test', 'lefevre 06 12']],
  ['Łukasz Żółć', ['lukasz', 'zolc', '12ab34567', '12 AB-345 67']],
  ['Jean Dupont', ['dupont jean', 'Dupont, Jean', 'EF-456-GH', 'ef456', '100%', '%']],
  ['François D’Aubigné', ["d'aubigne", 'd aubigne', 'aubigne', '078 123 00 67']],
  ['Zoé Müller-Weiß', ['muller weiss', 'mueller', 'Müller']],
])('%s alone is found by %j', (name, queries) => {
  for (const query of queries) expect(found(clients, query), query).toEqual([name]);
});

test('wildcards are only characters', () => {
  expect(['_', 'j%n', '*', '\\'].flatMap((query) => found(clients, query))).toEqual([]);
});

test('the whole name ranks first, then whole words, starts of names, other fields and the inside of words', () => {
  const ranked = [
    aClient('Paul Martin'),
    aClient('Paul Martin Adam'),
    aClient('Pauline Martinez'),
    aClient('Paul Abel', { company: 'Martin Frères' }),
    aClient('Paul Lamartine'),
  ];
  expect(found(ranked.toReversed(), 'martin paul')).toEqual(ranked.map(fullName));
});
