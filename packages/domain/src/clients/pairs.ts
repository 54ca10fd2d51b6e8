import {
  DUPLICATE_REASONS,
  sharedKeys,
  strongestFirst,
  type DuplicateReason,
  type PersonKeys,
} from './duplicates';

export interface Suspect {
  id: string;
  keys: PersonKeys;
  birthDate: string | null;
}

interface SuspectedPair<Person extends Suspect> {
  /** In the order in which they were given. */
  people: [Person, Person];
  reasons: DuplicateReason[];
}

/** More people than this with one name or number are a crowd: a common name, or an office's phone. */
const LARGEST_GROUP = 6;

/** The groups of two or more. */
function groupsBy<Person extends Suspect>(people: readonly Person[], reason: DuplicateReason): Person[][] {
  const firsts = new Map<string, Person>();
  const groups = new Map<string, Person[]>();
  for (const person of people) {
    const key = person.keys[reason];
    if (key === null) continue;
    const first = firsts.get(key);
    if (!first) firsts.set(key, person);
    else if (!groups.get(key)?.push(person)) groups.set(key, [first, person]);
  }
  return [...groups.values()];
}

const areNamesakes = (a: Suspect, b: Suspect, reasons: DuplicateReason[]) =>
  reasons.join() === 'name' && a.birthDate !== null && b.birthDate !== null && a.birthDate !== b.birthDate;

/**
 * Pairs who share a licence, phone, e-mail or name, strongest first. In a crowd a pair must share a second
 * thing, and if that is still a crowd each is paired with the next, so the work grows with the number of people.
 */
export function suspectedPairs<Person extends Suspect>(people: readonly Person[]): SuspectedPair<Person>[] {
  const pairs: SuspectedPair<Person>[] = [];
  const partners = new Map<Person, Person[]>();

  function pairUp(group: Person[]) {
    const reach = group.length > LARGEST_GROUP ? 1 : group.length;
    group.forEach((a, index) => {
      const known = partners.get(a) ?? [];
      partners.set(a, known);
      for (const b of group.slice(index + 1, index + 1 + reach)) {
        if (known.includes(b)) continue;
        known.push(b);
        const reasons = sharedKeys(a.keys, b.keys);
        if (!areNamesakes(a, b, reasons)) pairs.push({ people: [a, b], reasons });
      }
    });
  }

  for (const reason of DUPLICATE_REASONS) {
    const seconds = DUPLICATE_REASONS.filter((second) => second !== reason);
    for (const group of groupsBy(people, reason)) {
      if (group.length <= LARGEST_GROUP) pairUp(group);
      else for (const second of seconds) groupsBy(group, second).forEach(pairUp);
    }
  }
  return pairs.sort(strongestFirst);
}
