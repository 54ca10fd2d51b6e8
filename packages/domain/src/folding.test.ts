import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compactKey, fold } from './folding';

test.each([
  ['Hélène', 'helene'],
  ['ŁUKASZ Żółć', 'lukasz zolc'],
  ['D’Aubigné', "d'aubigne"],
  ['Straße', 'strasse'],
  ['Jean–Paul', 'jean  paul'],
  ['Γιώργος', 'ΓΙΩΡΓΟΣ'],
])('%s folds like %s', (written, typed) => expect(fold(written)).toBe(fold(typed)));

test('a plate has one key however it is spaced or cased', () => {
  const separated = fc.array(
    fc.tuple(fc.constantFrom(...'ABCabc123'), fc.constantFrom('', ' ', '-', '–', '\u00a0', '.')),
  );
  fc.assert(
    fc.property(separated, (pairs) => {
      expect(compactKey(pairs.flat().join(''))).toBe(pairs.map(([letter]) => letter.toLowerCase()).join(''));
    }),
  );
});
