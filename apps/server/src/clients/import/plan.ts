import { randomUUID } from 'node:crypto';
import {
  fold,
  MERGE_FIELDS,
  PersonIndex,
  personKeys,
  type ClientRowOutcome,
  type Identifier,
} from '@fleet/domain';
import type { Person } from './read-people';

export interface KnownPerson extends Person {
  id: string;
  mergedIntoId: string | null;
  erased: number;
  /** The line of this file that creates them. */
  line?: number;
}

export const FILLABLE = [...MERGE_FIELDS, 'notes'] as const;
export type FillableField = (typeof FILLABLE)[number];

/** What becomes of a row. It holds no personal detail, so it can be stored for a repeated request. */
export interface Decision {
  outcome: ClientRowOutcome;
  clientId: string | null;
  matchedBy?: Identifier | 'row';
  /** The earlier line of the same file that it matched. */
  sameAsLine?: number;
  filled?: FillableField[];
}

/** Decides row by row, each against the known clients and the rows before it. */
export class ImportPlan {
  readonly created: KnownPerson[] = [];
  readonly updated = new Set<KnownPerson>();
  /** To remember, so that these rows are known again even after their client is edited, merged or erased. */
  readonly newRows: { rowHash: string; clientId: string }[] = [];
  private readonly byId = new Map<string, KnownPerson>();
  private readonly byIdentifier = new PersonIndex<KnownPerson>();
  private readonly byDetails = new Map<string, string>();
  private readonly byEarlierImport = new Map<string, string>();

  constructor(private readonly fingerprint: (text: string) => string) {}

  know(person: KnownPerson): void {
    this.byId.set(person.id, person);
    if (person.erased) return;
    this.byIdentifier.add(person);
    this.byDetails.set(this.hashOf(person), person.id);
  }

  knowRow({ rowHash, clientId }: { rowHash: string; clientId: string }): void {
    this.byEarlierImport.set(rowHash, clientId);
  }

  decide(person: Person, line: number): Decision {
    const rowHash = this.hashOf(person);
    const match = this.match(person, rowHash);
    const decision = match ? this.fillBlanks(match.known, person, match.by) : this.create(person, line);
    if (decision.clientId && !this.byEarlierImport.has(rowHash)) {
      const row = { rowHash, clientId: match?.record.id ?? decision.clientId };
      this.newRows.push(row);
      this.knowRow(row);
    }
    return decision;
  }

  private hashOf(person: Person): string {
    const { name, licence, phone, email } = personKeys(person);
    const places = [person.company, person.address].map((text) => fold(text ?? ''));
    return this.fingerprint(JSON.stringify([name, licence, phone, email, person.birthDate, ...places]));
  }

  private survivorOf(record: KnownPerson): KnownPerson {
    const survivor = record.mergedIntoId && this.byId.get(record.mergedIntoId);
    return survivor ? this.survivorOf(survivor) : record;
  }

  private match(person: Person, rowHash: string) {
    const found = (record: KnownPerson, by: Decision['matchedBy']) => ({
      record,
      known: this.survivorOf(record),
      by,
    });
    const same = this.byId.get(this.byEarlierImport.get(rowHash) ?? this.byDetails.get(rowHash) ?? '');
    if (same) return found(same, 'row');
    const similar = this.byIdentifier.match(person);
    // A father and son can share a name and a phone, but not a date of birth.
    const born = similar?.person.birthDate;
    const isAnother = born && person.birthDate && born !== person.birthDate && similar.by !== 'licence';
    return similar && !isAnother ? found(similar.person, similar.by) : null;
  }

  private create(person: Person, line: number): Decision {
    const created = Object.assign(person, { id: randomUUID(), mergedIntoId: null, erased: 0, line });
    this.created.push(created);
    this.byId.set(created.id, created);
    this.byIdentifier.add(created);
    return { outcome: 'created', clientId: created.id };
  }

  private fillBlanks(known: KnownPerson, person: Person, matchedBy: Decision['matchedBy']): Decision {
    if (known.erased) return { outcome: 'skipped', clientId: null };
    const filled = FILLABLE.filter((key) => !known[key] && person[key]);
    const decision = { clientId: known.id, matchedBy, sameAsLine: known.line };
    if (filled.length === 0) return { ...decision, outcome: 'unchanged' };
    Object.assign(known, Object.fromEntries(filled.map((key) => [key, person[key]])));
    this.byIdentifier.add(known);
    if (known.line === undefined) this.updated.add(known);
    return { ...decision, outcome: 'updated', filled };
  }
}
