import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sharedKeys, type PersonKeys } from './duplicates';
import { suspectedPairs } from './pairs';

const NO_KEYS = { licence: null, phone: null, email: null, name: null };
const suspects = (keys: Partial<PersonKeys>[]) =>
  keys.map((own, index) => ({ id: String(index), keys: { ...NO_KEYS, ...own }, birthDate: null }));
const idsOf = (pairs: { people: { id: string }[] }[]) =>
  pairs.map(({ people }) => people.map(({ id }) => id).join());

test('among a few people, every two who share something are paired once', () => {
  const key = fc.constantFrom(null, 'a', 'b', 'c');
  const keys = fc.record({ licence: key, phone: key, email: key, name: key });
  fc.assert(
    fc.property(fc.array(keys, { maxLength: 6 }).map(suspects), (people) => {
      const everyPair = people.flatMap((a, index) =>
        people.slice(index + 1).map((b) => ({ people: [a, b] })),
      );
      const sharing = everyPair.filter(({ people: [a, b] }) => sharedKeys(a!.keys, b!.keys).length > 0);
      expect(idsOf(suspectedPairs(people)).sort()).toEqual(idsOf(sharing).sort());
    }),
  );
});

test('an office’s phone pairs only those who share something else too', () => {
  const staff = Array.from({ length: 5000 }, (_, index) => ({ phone: '1', name: `name ${index}` }));
  expect(idsOf(suspectedPairs(suspects([...staff, { phone: '1', name: 'name 7' }])))).toEqual(['7,5000']);
});

test('thousands of copies of one person give a chain, not every pair', () => {
  expect(suspectedPairs(suspects(Array(5000).fill({ phone: '1', name: 'a' })))).toHaveLength(4999);
});

test('namesakes born on different days are not paired', () => {
  const [a, b] = suspects([{ name: 'a' }, { name: 'a' }]);
  expect(
    suspectedPairs([
      { ...a!, birthDate: '1970-01-01' },
      { ...b!, birthDate: '1999-01-01' },
    ]),
  ).toEqual([]);
});
