// The platform counts requests by address, so the limit is kept in the database that every process shares.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@fleet/domain';
import type { Connection } from '../../db/database';
import type { Pace } from './client';

/** A request arrives a little after it is counted. */
const WINDOW_MS = MINUTE_MS + 1000;
/** History leaves the rest for webhooks and fresh rentals. */
const BACKGROUND_SHARE = 0.9;
const TIDY_EVERY = 200;

/** Counts one request if fewer than `limit` left in the last minute; otherwise says how long to wait. */
export function tryTurn(writer: Connection, limit: number, clock: () => number = Date.now): Promise<number> {
  return writer.transaction().execute(async (db) => {
    const { sent, pausedUntil } = await db
      .updateTable('getaroundPace')
      .set({ id: 1 })
      .returningAll()
      .executeTakeFirstOrThrow();
    const oldest = await db
      .selectFrom('getaroundRequests')
      .select('at')
      .where('number', '=', sent + 1 - limit)
      .executeTakeFirst();
    const now = clock();
    const waitMs = Math.max(pausedUntil, oldest ? oldest.at + WINDOW_MS : 0) - now;
    if (waitMs > 0) return waitMs;

    await db
      .updateTable('getaroundPace')
      .set({ sent: sent + 1 })
      .execute();
    await db
      .insertInto('getaroundRequests')
      .values({ number: sent + 1, at: now })
      .execute();
    if (sent % TIDY_EVERY === 0)
      await db
        .deleteFrom('getaroundRequests')
        .where('at', '<', now - WINDOW_MS)
        .execute();
    return 0;
  });
}

export const backgroundRate = (ratePerMin: number): number => Math.ceil(ratePerMin * BACKGROUND_SHARE);

export const sharedPace = (writer: Connection, ratePerMin: number): Pace => ({
  async takeTurn(background, signal) {
    for (;;) {
      signal.throwIfAborted();
      const waitMs = await tryTurn(writer, background ? backgroundRate(ratePerMin) : ratePerMin);
      if (waitMs === 0) return;
      await sleep(waitMs, undefined, { signal });
    }
  },
  async pause(milliseconds) {
    const pausedUntil = Date.now() + milliseconds;
    await writer
      .updateTable('getaroundPace')
      .set({ pausedUntil })
      .where('pausedUntil', '<', pausedUntil)
      .execute();
  },
});
