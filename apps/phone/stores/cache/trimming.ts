import { entryKey, type Cache, type CacheState, type Shelf } from './cache';
import { mostWorthFirst, type Entry } from './packing';

/** More than the stored copy holds, so trimming drops little that a restart would have kept. */
export const KEPT_ENTRIES = 10_000;
const ROOM_TO_GROW = 1.5;

const shelvesOf = ({ tables, answers }: CacheState) =>
  Object.entries({ ...tables, answers }) as [Shelf, ReadonlyMap<string, unknown>][];

const sizeOf = (cache: Cache) => shelvesOf(cache.state).reduce((sum, [, values]) => sum + values.size, 0);

const entriesOf = ({ state, usedAt }: Cache): Entry[] =>
  shelvesOf(state).flatMap(([shelf, values]) =>
    [...values].map(([id, value]): Entry => [shelf, id, usedAt.get(entryKey(shelf, id)) ?? 0, value]),
  );

/** Bounds the cache in memory. Reloading marks what is on show as just used, and that is never dropped. */
export function createTrimming(cache: Cache, reloadShown: () => Promise<void>): () => Promise<void> {
  let kept = KEPT_ENTRIES;
  return async () => {
    if (sizeOf(cache) <= kept * ROOM_TO_GROW) return;
    const startedAt = Date.now();
    await reloadShown();
    const spare = mostWorthFirst(entriesOf(cache), Date.now())
      .slice(KEPT_ENTRIES)
      .filter(([, , usedAt]) => usedAt < startedAt);
    for (const [shelf] of shelvesOf(cache.state)) {
      const ids = spare.filter(([own]) => own === shelf).map(([, id]) => id);
      if (shelf === 'answers') cache.forgetAll(ids);
      else cache.evict(shelf, ids);
    }
    // A very large fleet can have more than that on show, and must not be trimmed at every poll.
    kept = Math.max(KEPT_ENTRIES, sizeOf(cache));
  };
}
