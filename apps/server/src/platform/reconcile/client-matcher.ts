import { createHash, randomUUID } from 'node:crypto';
import { isFullName, nameKey, namesAgree, PersonIndex, type ClientMatch } from '@fleet/domain';
import { isUnnamed, type PersonUpdate, type PlatformPerson, type PlatformRental } from '../rental';

interface KnownClient extends PlatformPerson {
  id: string;
  erased: boolean;
  doNotRent: boolean;
}

export interface ClientChanges {
  created: KnownClient[];
  changed: KnownClient[];
  externalIds: { externalId: string; recordId: string }[];
}

export const PERSON_DETAILS = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'licenceNumber',
  'address',
  'birthDate',
] as const;

interface Match {
  client: KnownClient;
  by: ClientMatch;
}

/** Stands for a person known by a full name and nothing else; null for anyone else. */
export function nameHashOf(person: PlatformPerson): string | null {
  if (person.externalId ?? person.email ?? person.phone ?? person.licenceNumber) return null;
  if (!isFullName(person)) return null;
  return createHash('sha256').update(nameKey(person)).digest('base64url');
}

/** Finds a platform's people among the clients, from the strongest sign down, and notes what must be written. */
export class ClientMatcher {
  private readonly byId = new Map<string, KnownClient>();
  private readonly index = new PersonIndex<KnownClient>();
  private readonly matched = new Map<PlatformPerson, Match>();
  private readonly created = new Set<KnownClient>();
  private readonly changed = new Set<KnownClient>();
  private readonly externalIds: ClientChanges['externalIds'] = [];

  constructor(
    /** Client ids, by this platform's id for the person and by the `nameHash` of earlier rentals. */
    private readonly byExternalId: Map<string, string>,
    private readonly byNameHash: Map<string, string>,
  ) {}

  holderOf(externalId: string | null): KnownClient | undefined {
    return externalId === null ? undefined : this.byId.get(this.byExternalId.get(externalId) ?? '');
  }

  match({ person, erasedClientId = '' }: PlatformRental): Match {
    const erased = this.byId.get(erasedClientId);
    if (erased) return { client: erased, by: 'externalId' };
    const again = this.matched.get(person);
    if (again) return again;
    const nameHash = nameHashOf(person);
    const known = this.find(person, nameHash);
    if (known) this.matched.set(person, known);
    const found = known ?? { client: this.create(person), by: 'created' };
    if (nameHash) this.byNameHash.set(nameHash, found.client.id);
    this.complete(found.client, person);
    return found;
  }

  identifiesNobody(clientId: string): boolean {
    const client = this.byId.get(clientId);
    return client !== undefined && (isUnnamed(client) || !isFullName(client));
  }

  /** A rental first seen in a file already has its client, who may be the person that the API now names. */
  recognise(clientId: string, person: PlatformPerson): void {
    const client = this.byId.get(clientId);
    if (client && !this.holderOf(person.externalId) && namesAgree(client, person))
      this.complete(client, person);
  }

  /** Follows the platform in the fields that are blank or that nobody here has edited. */
  update({ person, cameFromPlatform }: PersonUpdate): void {
    const client = this.holderOf(person.externalId);
    if (client) this.take(client, person, (field, ours) => ours === null || cameFromPlatform(field, ours));
  }

  changes(): ClientChanges {
    return { created: [...this.created], changed: [...this.changed], externalIds: this.externalIds };
  }

  private find(person: PlatformPerson, nameHash: string | null): Match | null {
    const holder = this.holderOf(person.externalId);
    if (holder) return { client: holder, by: 'externalId' };
    const identified = this.index.match(person);
    if (identified) return { client: identified.person, by: identified.by };
    const namesake = this.byId.get((nameHash && this.byNameHash.get(nameHash)) ?? '');
    // Nameless rows share one client, until somebody gives that client a name.
    const wasNamed = namesake && isUnnamed(person) && !isUnnamed(namesake);
    return namesake && !wasNamed ? { client: namesake, by: 'name' } : null;
  }

  private create(person: PlatformPerson): KnownClient {
    const client = { ...person, id: randomUUID(), erased: false, doNotRent: false };
    this.created.add(client);
    this.remember(client);
    return client;
  }

  private complete(client: KnownClient, person: PlatformPerson): void {
    const { externalId } = person;
    if (externalId !== null && !this.holderOf(externalId)) {
      this.byExternalId.set(externalId, client.id);
      this.externalIds.push({ externalId, recordId: client.id });
      client.externalId ??= externalId;
      this.noteChange(client);
    }
    this.take(client, person, (_, ours) => ours === null);
  }

  private take(
    client: KnownClient,
    person: PlatformPerson,
    mayReplace: (field: keyof PlatformPerson, ours: string | null) => boolean,
  ): void {
    if (client.erased) return;
    for (const field of PERSON_DETAILS) {
      const theirs = person[field];
      if (theirs === null || theirs === client[field] || !mayReplace(field, client[field])) continue;
      client[field] = theirs;
      this.noteChange(client);
      this.index.add(client);
    }
  }

  private noteChange(client: KnownClient): void {
    if (!this.created.has(client)) this.changed.add(client);
  }

  remember(client: KnownClient): void {
    this.byId.set(client.id, client);
    if (!client.erased) this.index.add(client);
  }
}
