import fc from 'fast-check';
import { expect, test } from 'vitest';
import { identifierKeys, IDENTIFIERS, namesAgree, PersonIndex } from './matching';

const person = fc.record({
  firstName: fc.constantFrom('Jean', 'jean paul', 'Jean-Paul', 'Jean Luc', 'Paul Jean', 'Dupont', ''),
  lastName: fc.constantFrom('Dupont', 'DUPONT', 'Jean', 'Paul Dupont'),
  email: fc.constantFrom(null, 'a@example.test'),
  phone: fc.constantFrom(null, '+33612345678'),
  licenceNumber: fc.constantFrom(null, '12 AB', '12-ab'),
});

test('the index matches by the strongest identifier that someone of an agreeing name shares', () => {
  fc.assert(
    fc.property(fc.array(person, { maxLength: 8 }), person, (known, incoming) => {
      const keys = identifierKeys(incoming);
      const strongest = IDENTIFIERS.find((by) =>
        known.some((one) => keys[by] && identifierKeys(one)[by] === keys[by] && namesAgree(one, incoming)),
      );
      expect(new PersonIndex(known).match(incoming)?.by).toBe(strongest);
    }),
    { numRuns: 500 },
  );
});
