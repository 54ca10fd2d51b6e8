import { keysUnder, readJson, type Storage } from '../../services/ports';
import { emptyTables, TablesDraft, type AnyRecord } from '../records';
import { oneAtATime } from '../timing';
import { entryKey, type Cache, type Shelf } from './cache';
import { BUCKET_BYTES, bucketOf, BUCKETS, pack, type Entry } from './packing';

const ANY_CACHE = 'fleet.cache.';
const FORMAT = 1;
const SMALLEST_BUCKET_BYTES = 10_000;
const EVERY_BUCKET = Array.from({ length: BUCKETS }, (_, bucket) => bucket);

interface Options {
  cache: Cache;
  storage: Storage;
  owner: string;
  delayMs: number;
  onFull(): void;
}

/** Keeps a bounded copy of the cache on the device, writing only the buckets that changed. */
export class CacheStorage {
  private readonly prefix: string;
  private readonly keysByBucket = EVERY_BUCKET.map(() => new Set<string>());
  private readonly storedByBucket = EVERY_BUCKET.map(() => new Set<string>());
  private readonly dirty = new Set<number>();
  private storedAsOf: string | null = null;
  private bucketBytes = BUCKET_BYTES;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(private readonly options: Options) {
    this.prefix = `${ANY_CACHE}${FORMAT}.${options.owner}.`;
  }

  /** Reads this account's copy, removes any other's, and from then on follows the cache. */
  async open(): Promise<void> {
    const { cache, storage } = this.options;
    await this.removeWhere((key) => !key.startsWith(this.prefix));
    this.storedAsOf = await readJson<string>(storage, `${this.prefix}asOf`);
    // Without the clock nothing says what they have missed, so the buckets are then left unread.
    const buckets = this.storedAsOf ? EVERY_BUCKET : [];
    const stored = await Promise.all(buckets.map((n) => readJson<Entry[]>(storage, this.prefix + n)));
    if (!this.storedAsOf) await this.removeWhere(() => true);

    const draft = new TablesDraft(emptyTables());
    const answers = new Map<string, unknown>();
    stored.forEach((entries, bucket) => {
      for (const [shelf, id, usedAt, value] of entries ?? []) {
        if (shelf === 'answers') answers.set(id, value);
        else draft.set(shelf, value as AnyRecord);
        const key = entryKey(shelf, id);
        cache.usedAt.set(key, usedAt);
        this.keysByBucket[bucket]?.add(key);
        this.storedByBucket[bucket]?.add(key);
      }
    });
    cache.store.setState({ tables: draft.tables, answers, asOf: this.storedAsOf });
    cache.onEntry = (key, changed) => this.note(key, changed);
    cache.store.subscribe(() => this.schedule());
  }

  readonly flush = oneAtATime(async () => {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.stopped) return;
    try {
      await this.write();
    } catch {
      await this.makeRoom();
    }
  });

  /** For when the device is full: gives up the stored copy, and tries one of half the size. */
  async makeRoom(): Promise<void> {
    this.options.onFull();
    await this.removeWhere(() => true);
    this.storedAsOf = null;
    this.bucketBytes /= 2;
    for (const bucket of EVERY_BUCKET) this.dirty.add(bucket);
    if (this.bucketBytes < SMALLEST_BUCKET_BYTES) this.stopped = true;
    this.schedule();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.flush();
  }

  async erase(): Promise<void> {
    await this.stop();
    await this.removeWhere(() => true);
  }

  private note(key: string, changed: boolean): void {
    const bucket = bucketOf(key);
    if (!changed && this.storedByBucket[bucket]?.has(key)) return;
    this.keysByBucket[bucket]?.add(key);
    this.dirty.add(bucket);
    this.schedule();
  }

  private schedule(): void {
    if (!this.stopped) this.timer ??= setTimeout(this.flush, this.options.delayMs);
  }

  // The clock goes last: if the app dies in between, the feeds bring again what the buckets lack.
  private async write(): Promise<void> {
    const { cache, storage } = this.options;
    const { asOf } = cache.state;
    for (const bucket of [...this.dirty]) {
      if (this.stopped) return;
      this.dirty.delete(bucket);
      const { json, kept } = pack(this.entriesOf(bucket), this.bucketBytes, Date.now());
      await storage.setItem(this.prefix + bucket, json);
      this.storedByBucket[bucket] = new Set(kept.map(([shelf, id]) => entryKey(shelf, id)));
      // Storage in a browser answers at once, so without this a keystroke would wait for every bucket.
      await new Promise((resolve) => setTimeout(resolve));
    }
    if (asOf === this.storedAsOf || this.stopped) return;
    await storage.setItem(`${this.prefix}asOf`, JSON.stringify(asOf));
    this.storedAsOf = asOf;
  }

  private entriesOf(bucket: number): Entry[] {
    const { state, usedAt } = this.options.cache;
    return [...(this.keysByBucket[bucket] ?? [])].flatMap((key): Entry[] => {
      const shelf = key.slice(0, key.indexOf(' ')) as Shelf;
      const id = key.slice(shelf.length + 1);
      const value = shelf === 'answers' ? state.answers.get(id) : state.tables[shelf].get(id);
      if (value === undefined) this.keysByBucket[bucket]?.delete(key);
      return value === undefined ? [] : [[shelf, id, usedAt.get(key) ?? 0, value]];
    });
  }

  private async removeWhere(test: (key: string) => boolean): Promise<void> {
    const { storage } = this.options;
    const keys = await keysUnder(storage, ANY_CACHE);
    await Promise.allSettled(keys.filter(test).map((key) => storage.removeItem(key)));
  }
}
