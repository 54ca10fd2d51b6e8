import {
  clientListing,
  countListings,
  DUPLICATE_REASONS,
  personKeys,
  toIso,
  type Client,
  type ClientListing,
  type ListCounts,
  type Suspect,
} from '@fleet/domain';
import { LRUCache } from 'lru-cache';
import { letOthersRun } from '../db/batches';
import type { Scope } from '../db/scope';
import { ListingIndex } from './listing-index';
import { clientChanges } from './queries';

interface Entry extends ClientListing, Suspect {
  createdAt: number;
}

const LIKE_NOBODY = { licence: null, phone: null, email: null, name: null };

const entryOf = (client: Client, timeZone: string): Entry =>
  Object.assign(clientListing(client, timeZone), {
    keys: client.erased ? LIKE_NOBODY : personKeys(client),
    birthDate: client.birthDate,
    createdAt: Date.parse(client.createdAt),
  });

const samePerson = (a: Entry, b: Entry) =>
  a.birthDate === b.birthDate &&
  a.archived === b.archived &&
  DUPLICATE_REASONS.every((reason) => a.keys[reason] === b.keys[reason]);

const PAGE = 500;

/**
 * A business's clients in memory, for searching, sorting and pairing them by the domain's rules on either database.
 * It follows the change feed as a device does, and catches up before every use, so other processes' writes show.
 */
export class Directory extends ListingIndex<Entry> {
  private asOf = 0;
  private catchingUp: Promise<void> | null = null;
  /** Grows whenever anything changes that duplicates depend on. */
  identities = 0;
  private counted: { today: string; counts: ListCounts } | null = null;

  counts(today: string): ListCounts {
    if (this.counted?.today !== today) this.counted = { today, counts: countListings(this.entries(), today) };
    return this.counted.counts;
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
      const entries = items.map((client) => entryOf(client, scope.business.timeZone));
      if (deleted.length > 0 || entries.some((entry) => this.isNewIdentity(entry))) this.identities += 1;
      if (deleted.length + entries.length > 0) this.counted = null;
      this.update(entries, deleted);
      cursor = next ?? undefined;
    } while (cursor);
    this.asOf = scope.business.clock;
  }

  private isNewIdentity(entry: Entry): boolean {
    const known = this.get(entry.id);
    return !known || !samePerson(known, entry);
  }
}

/** Past this many clients in all, the businesses that were searched longest ago are read again when next needed. */
const MOST_HELD = 150_000;
const LEAST_WEIGHT = 100;

const directoriesByConnection = new WeakMap<object, LRUCache<string, Directory>>();

const MOST_BESIDE_A_HUGE_FILE = 50_000;

/** Very many clients and a huge file do not fit in memory together. The next search reads them again. */
export function makeRoomForHugeFile(scope: Scope): void {
  const directories = directoriesByConnection.get(scope.unscoped);
  if (directories && directories.calculatedSize > MOST_BESIDE_A_HUGE_FILE) directories.clear();
}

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
