import {
  CLIENT_ORDER,
  clientListing,
  DUPLICATE_REASONS,
  personKeys,
  toIso,
  type Client,
  type ClientListing,
  type ClientSort,
  type Suspect,
} from '@fleet/domain';
import { LRUCache } from 'lru-cache';
import { letOthersRun } from '../db/batches';
import type { Scope } from '../db/scope';
import { clientChanges } from './queries';

export interface DirectoryEntry extends ClientListing, Suspect {
  createdAt: number;
  erased: boolean;
}

const entryOf = (client: Client, timeZone: string): DirectoryEntry =>
  Object.assign(clientListing(client, timeZone), {
    keys: personKeys(client),
    birthDate: client.birthDate,
    createdAt: Date.parse(client.createdAt),
    erased: client.erased,
  });

const samePerson = (a: DirectoryEntry, b: DirectoryEntry) =>
  a.birthDate === b.birthDate &&
  a.erased === b.erased &&
  a.archived === b.archived &&
  DUPLICATE_REASONS.every((reason) => a.keys[reason] === b.keys[reason]);

const PAGE = 500;

/**
 * A business's clients in memory, for searching, sorting and pairing them by the domain's rules on either database.
 * It follows the change feed as a device does, and catches up before every use, so other processes' writes show.
 */
export class Directory {
  private readonly byId = new Map<string, DirectoryEntry>();
  private readonly orders = new Map<ClientSort, { entries: DirectoryEntry[]; sorted: boolean }>();
  private asOf = 0;
  private catchingUp: Promise<void> | null = null;
  /** Grows whenever anything changes that duplicates depend on. */
  identities = 0;

  get size(): number {
    return this.byId.size;
  }

  entries(sort: ClientSort = 'name'): readonly DirectoryEntry[] {
    const order = this.orders.get(sort) ?? { entries: [...this.byId.values()], sorted: false };
    this.orders.set(sort, order);
    // After a few changes the list is nearly in order, and sorting it is one pass.
    if (!order.sorted) order.entries.sort(CLIENT_ORDER[sort]);
    order.sorted = true;
    return order.entries;
  }

  async catchUp(scope: Scope): Promise<void> {
    while (this.asOf < scope.business.clock) {
      await (this.catchingUp ??= this.readChanges(scope).finally(() => (this.catchingUp = null)));
    }
  }

  private async readChanges(scope: Scope): Promise<void> {
    const updatedSince = toIso(this.asOf);
    let cursor: string | undefined;
    do {
      if (cursor) await letOthersRun();
      const { items, deleted = [], next } = await clientChanges(scope, { updatedSince, limit: PAGE, cursor });
      for (const client of items) this.put(entryOf(client, scope.business.timeZone));
      this.drop(deleted);
      cursor = next ?? undefined;
    } while (cursor);
    this.asOf = scope.business.clock;
  }

  private put(entry: DirectoryEntry): void {
    const known = this.byId.get(entry.id);
    if (!known || !samePerson(known, entry)) this.identities += 1;
    for (const [sort, order] of this.orders) {
      if (!known) order.entries.push(entry);
      if (!known || CLIENT_ORDER[sort](known, entry) !== 0) order.sorted = false;
    }
    this.byId.set(entry.id, known ? Object.assign(known, entry) : entry);
  }

  private drop(ids: readonly string[]): void {
    const gone = new Set(ids.flatMap((id) => this.byId.get(id) ?? []));
    if (gone.size === 0) return;
    this.identities += 1;
    for (const { id } of gone) this.byId.delete(id);
    for (const order of this.orders.values())
      order.entries = order.entries.filter((entry) => !gone.has(entry));
  }
}

/** Past this many clients in all, the businesses that were searched longest ago are read again when next needed. */
const MOST_HELD = 150_000;
const LEAST_WEIGHT = 50;

const directoriesByConnection = new WeakMap<object, LRUCache<string, Directory>>();

export async function directoryOf(scope: Scope): Promise<Directory> {
  const directories =
    directoriesByConnection.get(scope.unscoped) ??
    new LRUCache<string, Directory>({
      maxSize: MOST_HELD,
      sizeCalculation: ({ size }) => Math.min(size + LEAST_WEIGHT, MOST_HELD),
    });
  directoriesByConnection.set(scope.unscoped, directories);

  // The id of a deleted business can be used again, and the time zone is worked into the entries.
  const { id, ownerUid, createdAt, timeZone } = scope.business;
  const key = [id, ownerUid, createdAt, timeZone].join();
  const directory = directories.get(key) ?? new Directory();
  directories.set(key, directory);

  const sizeBefore = directory.size;
  await directory.catchUp(scope);
  if (directory.size !== sizeBefore) {
    // The cache weighs a value only when it is added.
    directories.delete(key);
    directories.set(key, directory);
  }
  return directory;
}
