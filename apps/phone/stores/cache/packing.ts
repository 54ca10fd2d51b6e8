import { DAY_MS, periodOf, type Booking, type Client } from '@fleet/domain';
import type { Shelf } from './cache';

/** Entries are spread over this many values, so one change rewrites a sixteenth of the cache. */
export const BUCKETS = 16;
export const BUCKET_BYTES = 240_000;
const NEAR_TODAY_MS = 35 * DAY_MS;

export type Entry = [shelf: Shelf, id: string, usedAt: number, value: unknown];

export function bucketOf(key: string): number {
  let hash = 0;
  for (let i = 0; i < key.length; i++) hash = (hash * 31 + key.charCodeAt(i)) % 65_521;
  return hash % BUCKETS;
}

/** The higher, the longer it is kept: the fleet, who may not rent, bookings around today, then what was used last. */
function worthOf([shelf, , usedAt, value]: Entry, now: number): number {
  if (shelf === 'businesses' || shelf === 'vehicles') return Number.MAX_SAFE_INTEGER;
  if (shelf === 'clients' && (value as Client).doNotRent) return Number.MAX_SAFE_INTEGER - 1;
  if (shelf !== 'bookings') return usedAt;
  const booking = value as Booking;
  const { start, end } = periodOf(booking);
  const distance = booking.status === 'active' ? 0 : Math.max(0, start - now, now - end);
  return distance < NEAR_TODAY_MS ? now + NEAR_TODAY_MS - distance : usedAt - distance / DAY_MS;
}

export const mostWorthFirst = (entries: readonly Entry[], now: number): Entry[] =>
  entries
    .map((entry) => ({ entry, worth: worthOf(entry, now) }))
    .sort((a, b) => b.worth - a.worth)
    .map(({ entry }) => entry);

/** UTF-8 takes at most three bytes for each UTF-16 unit. */
const mostBytes = (text: string) => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);

/** The entries most worth keeping that fit, as JSON. */
export function pack(entries: readonly Entry[], bytes: number, now: number): { json: string; kept: Entry[] } {
  const texts: string[] = [];
  const kept: Entry[] = [];
  let room = bytes;
  for (const entry of mostWorthFirst(entries, now)) {
    const text = JSON.stringify(entry);
    const size = mostBytes(text) + 1;
    if (size > bytes / 2) continue;
    if (size > room) break;
    room -= size;
    texts.push(text);
    kept.push(entry);
  }
  return { json: `[${texts.join()}]`, kept };
}
