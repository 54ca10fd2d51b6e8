import { setImmediate } from 'node:timers/promises';

/** Small enough for either database's limit on parameters, and to keep other requests moving. */
const BATCH_SIZE = 250;

/** SQLite answers without ever waiting, so long work must give way or no other request is served. */
export const letOthersRun = (): Promise<void> => setImmediate();

export async function inBatches<Item>(
  items: readonly Item[],
  work: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let at = 0; at < items.length; at += BATCH_SIZE) {
    if (at > 0) await letOthersRun();
    await work(items.slice(at, at + BATCH_SIZE));
  }
}

export async function readInBatches<Item, Found>(
  items: readonly Item[],
  read: (batch: Item[]) => Promise<Found[]>,
): Promise<Found[]> {
  const found: Found[][] = [];
  await inBatches(items, async (batch) => found.push(await read(batch)));
  return found.flat();
}
