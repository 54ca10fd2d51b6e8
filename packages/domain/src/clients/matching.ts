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

const shortNameKey = ({ firstName, lastName }: PersonName) =>
  nameKey({ firstName: firstName.trim().split(/\s+/)[0] ?? '', lastName });

/** Two names agree when they have the same words, or one only adds further first names: `Jean Paul Dupont`. */
export function namesAgree(a: PersonName, b: PersonName): boolean {
  if (nameKey(a) === nameKey(b)) return true;
  const isWithin = (short: PersonName, long: PersonName) =>
    nameWords(short).every((word) => nameWords(long).includes(word));
  return shortNameKey(a) === shortNameKey(b) && (isWithin(a, b) || isWithin(b, a));
}

/** From strongest to weakest. */
export const IDENTIFIERS = ['licence', 'phone', 'email'] as const;
export type Identifier = (typeof IDENTIFIERS)[number];

export const identifierKeys = (person: Identity): Record<Identifier, string | null> => ({
  licence: compactKey(person.licenceNumber ?? '') || null,
  phone: person.phone?.replace(/\D/g, '') || null,
  email: person.email?.trim().toLowerCase() || null,
});

/** Names that differ only in further first names share a key, and no real file has more of them than this. */
const MOST_UNDER_A_KEY = 20;

/** Finds the one known person that an imported one must be: a shared identifier and an agreeing name. */
export class PersonIndex<Person extends Identity> {
  // A lone person is held bare, since a list for each would double the memory of a large import.
  private readonly byKey = new Map<string, Person | Person[]>();

  constructor(people: Iterable<Person> = []) {
    for (const person of people) this.add(person);
  }

  /** The name is part of each key, so that thousands who share a phone are not compared with each other. */
  private keysOf(person: Identity): [Identifier, string][] {
    const keys = identifierKeys(person);
    const names = [nameKey(person)];
    if (/\s/.test(person.firstName)) names.push(shortNameKey(person));
    return IDENTIFIERS.filter((by) => keys[by]).flatMap((by) =>
      names.map((name): [Identifier, string] => [by, [by.charAt(0), keys[by], name].join('\n')]),
    );
  }

  private under(key: string): Person[] {
    const held = this.byKey.get(key) ?? [];
    return Array.isArray(held) ? held : [held];
  }

  /** Add a person again after filling in their blanks. */
  add(person: Person): void {
    for (const [, key] of this.keysOf(person)) {
      const known = this.under(key);
      if (known.length === 0) this.byKey.set(key, person);
      else if (known.length < MOST_UNDER_A_KEY && !known.includes(person))
        this.byKey.set(key, [...known, person]);
    }
  }

  match(incoming: Identity): { person: Person; by: Identifier } | null {
    for (const [by, key] of this.keysOf(incoming)) {
      const person = this.under(key).find((known) => namesAgree(known, incoming));
      if (person) return { person, by };
    }
    return null;
  }
}
