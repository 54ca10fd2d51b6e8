import { randomUUID } from 'node:crypto';
import {
  describesAnother,
  fold,
  MERGE_FIELDS,
  PersonIndex,
  personKeys,
  type ClientRowOutcome,
  type Identifier,
  type Identity,
} from '@fleet/domain';
import type { ClientRow } from '../tables';
import type { Person } from './read-people';

export const FILLABLE = [...MERGE_FIELDS, 'notes', 'doNotRent'] as const;
type FillableField = (typeof FILLABLE)[number];

export type RecordState = Pick<ClientRow, 'id' | 'mergedIntoId' | 'erased'>;

/** Only what matching needs, since every client of the business is held at once. */
interface Known extends Identity, RecordState {
  birthDate: string | null;
  company: string | null;
  /** A bit for each `FILLABLE` field that is empty. */
  blanks: number;
  /** The line of this file that creates them. */
  line: number | undefined;
}

const bitOf = (key: FillableField) => 1 << FILLABLE.indexOf(key);

function knownOf(person: Person, { id, mergedIntoId, erased }: RecordState, line?: number): Known {
  const { firstName, lastName, email, phone, licenceNumber, birthDate, company } = person;
  const blanks = FILLABLE.reduce((bits, key) => (person[key] ? bits : bits | bitOf(key)), 0);
  return {
    id,
    mergedIntoId,
    erased,
    firstName,
    lastName,
    email,
    phone,
    licenceNumber,
    birthDate,
    company,
    blanks,
    line,
  };
}

/** What becomes of a row. It holds no personal detail, so it can be stored for a repeated request. */
export interface Decision {
  outcome: ClientRowOutcome;
  clientId: string | null;
  matchedBy?: Identifier | 'row';
  /** The earlier line of the same file that it matched. */
  sameAsLine?: number;
  filled?: FillableField[];
}

interface TakenRow {
  rowHash: string;
  clientId: string;
}

/** To be saved in this order. */
export interface Changes {
  created: { id: string; person: Person }[];
  filled: { id: string; values: Partial<Person> }[];
  /** Remembered, so that a row is known again even after its client is edited, merged or erased. */
  rows: TakenRow[];
}

const noChanges = (): Changes => ({ created: [], filled: [], rows: [] });

/** Decides row by row, each against the known clients and the rows before it. */
export class ImportPlan {
  private changes = noChanges();
  private readonly byId = new Map<string, Known>();
  private readonly byIdentifier = new PersonIndex<Known>();
  /** Those with no identifier, who can only be matched by having all the same details. */
  private readonly byDetails = new Map<string, Known>();
  private readonly byEarlierRow = new Map<string, Known | undefined>();

  constructor(private readonly fingerprint: (text: string) => string) {}

  know(client: Person & RecordState): void {
    const known = knownOf(client, client);
    this.byId.set(known.id, known);
    if (known.erased) return;
    if (known.email || known.phone || known.licenceNumber) this.byIdentifier.add(known);
    else this.byDetails.set(this.hashOf(client), known);
  }

  knowRow({ rowHash, clientId }: TakenRow): void {
    this.byEarlierRow.set(rowHash, this.byId.get(clientId));
  }

  decide(person: Person, line: number): Decision {
    const rowHash = this.hashOf(person);
    const match = this.match(person, rowHash);
    const record = match?.person ?? this.create(person, line);
    if (!this.byEarlierRow.has(rowHash)) {
      this.changes.rows.push({ rowHash, clientId: record.id });
      this.byEarlierRow.set(rowHash, record);
    }
    return match
      ? this.fillBlanks(this.survivorOf(record), person, match.by)
      : { outcome: 'created', clientId: record.id };
  }

  /** What the rows decided since the last call ask for. */
  takeChanges(): Changes {
    const { changes } = this;
    this.changes = noChanges();
    return changes;
  }

  private hashOf(person: Person): string {
    const { name, licence, phone, email } = personKeys(person);
    const places = [person.company, person.address].map((text) => fold(text ?? ''));
    return this.fingerprint(JSON.stringify([name, licence, phone, email, person.birthDate, ...places]));
  }

  private survivorOf(record: Known): Known {
    const survivor = record.mergedIntoId && this.byId.get(record.mergedIntoId);
    return survivor ? this.survivorOf(survivor) : record;
  }

  private match(person: Person, rowHash: string): { person: Known; by: Decision['matchedBy'] } | null {
    const same = this.byEarlierRow.get(rowHash) ?? this.byDetails.get(rowHash);
    if (same) return { person: same, by: 'row' };
    const similar = this.byIdentifier.match(person);
    // A father and son can share a name and a phone, but not a date of birth.
    const born = similar?.person.birthDate;
    const isAnother = born && person.birthDate && born !== person.birthDate && similar.by !== 'licence';
    return isAnother ? null : similar;
  }

  private create(person: Person, line: number): Known {
    // Lower-casing gives one flat string; randomUUID's own is a tree of pieces ten times the size.
    const known = knownOf(person, { id: randomUUID().toLowerCase(), mergedIntoId: null, erased: 0 }, line);
    this.changes.created.push({ id: known.id, person });
    this.byIdentifier.add(known);
    return known;
  }

  private fillBlanks(known: Known, person: Person, matchedBy: Decision['matchedBy']): Decision {
    if (known.erased) return { outcome: 'skipped', clientId: null };
    const filled = FILLABLE.filter(
      (key) => known.blanks & bitOf(key) && person[key] && !describesAnother(key, known, person),
    );
    const decision = { clientId: known.id, matchedBy, sameAsLine: known.line };
    if (filled.length === 0) return { ...decision, outcome: 'unchanged' };

    this.changes.filled.push({
      id: known.id,
      values: Object.fromEntries(filled.map((key) => [key, person[key]])),
    });
    for (const key of filled) known.blanks &= ~bitOf(key);
    for (const key of ['email', 'phone', 'licenceNumber', 'birthDate', 'company'] as const)
      known[key] ??= person[key];
    this.byIdentifier.add(known);
    return { ...decision, outcome: 'updated', filled };
  }
}
