import { compactKey, searchWords } from '../folding';

export interface PersonName {
  firstName: string;
  lastName: string;
}

export interface Identity extends PersonName {
  email: string | null;
  /** Already in international form. */
  phone: string | null;
  licenceNumber: string | null;
}

export const fullName = ({ firstName, lastName }: PersonName): string => `${firstName} ${lastName}`.trim();

const nameWords = (name: PersonName) => searchWords(fullName(name).replace(/[.,]/g, ' '));

/** The same for `Jean Dupont` and `DUPONT jean`. */
export const nameKey = (name: PersonName): string => nameWords(name).sort().join(' ');

/** `Alex B.` identifies nobody. */
export const isFullName = (name: PersonName): boolean =>
  nameWords(name).filter((word) => word.length > 1).length > 1;

/** Two names agree when they have the same words, or one only adds further first names: `Jean Paul Dupont`. */
export function namesAgree(a: PersonName, b: PersonName): boolean {
  if (nameKey(a) === nameKey(b)) return true;
  const leading = ({ firstName }: PersonName) => firstName.trim().split(/\s+/)[0] ?? '';
  const isWithin = (short: PersonName, long: PersonName) =>
    nameWords(short).every((word) => nameWords(long).includes(word));
  return (
    nameKey({ ...a, firstName: leading(a) }) === nameKey({ ...b, firstName: leading(b) }) &&
    (isWithin(a, b) || isWithin(b, a))
  );
}

/** From strongest to weakest. */
export const IDENTIFIERS = ['licence', 'phone', 'email'] as const;
export type Identifier = (typeof IDENTIFIERS)[number];

export const identifierKeys = (person: Identity): Record<Identifier, string | null> => ({
  licence: compactKey(person.licenceNumber ?? '') || null,
  phone: person.phone?.replace(/\D/g, '') || null,
  email: person.email?.trim().toLowerCase() || null,
});

/** Finds the one known person that an imported one must be: a shared identifier and an agreeing name. */
export class PersonIndex<Person extends Identity> {
  private readonly byKey = new Map<string, Set<Person>>();

  constructor(people: Iterable<Person> = []) {
    for (const person of people) this.add(person);
  }

  private keysOf(person: Identity): [Identifier, string][] {
    const keys = identifierKeys(person);
    return IDENTIFIERS.flatMap((by): [Identifier, string][] => (keys[by] ? [[by, `${by}:${keys[by]}`]] : []));
  }

  /** Add a person again after filling in their blanks. */
  add(person: Person): void {
    for (const [, key] of this.keysOf(person)) {
      this.byKey.set(key, (this.byKey.get(key) ?? new Set<Person>()).add(person));
    }
  }

  match(incoming: Identity): { person: Person; by: Identifier } | null {
    for (const [by, key] of this.keysOf(incoming)) {
      for (const person of this.byKey.get(key) ?? []) {
        if (namesAgree(person, incoming)) return { person, by };
      }
    }
    return null;
  }
}
