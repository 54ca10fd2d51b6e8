// Days and months are the business's, whatever zone the device or server is in.
// A day is `YYYY-MM-DD`, a month `YYYY-MM`, a wall time `YYYY-MM-DDTHH:mm`, an instant epoch milliseconds.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Period {
  start: number;
  end: number;
}

export const toIso = (instant: number): string => new Date(instant).toISOString();

export const periodOf = ({ start, end }: { start: string; end: string }): Period => ({
  start: Date.parse(start),
  end: Date.parse(end),
});

interface Zone {
  clock: Intl.DateTimeFormat;
  offsetByUtcDay: Map<number, number>;
}
const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  const key = timeZone.toLowerCase();
  let zone = zones.get(key);
  if (!zone) {
    const n = 'numeric';
    const parts = { year: n, month: n, day: n, hour: n, minute: n, second: n } as const;
    const clock = new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...parts });
    zone = { clock, offsetByUtcDay: new Map() };
    zones.set(key, zone);
  }
  return zone;
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(zoneNamed(name));
  } catch {
    return false;
  }
}

// Reads the digits of format(), because formatToParts is unreliable in Hermes on iOS.
function measureOffset({ clock }: Zone, instant: number): number {
  const digits = clock.format(instant).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = digits.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(instant / 1000) * 1000;
}

function offsetAtUtcMidnight(zone: Zone, utcDay: number): number {
  let offset = zone.offsetByUtcDay.get(utcDay);
  if (offset === undefined) {
    offset = measureOffset(zone, utcDay * DAY_MS);
    zone.offsetByUtcDay.set(utcDay, offset);
  }
  return offset;
}

// Intl is slow on phones, so it is asked twice a day, and exactly only when the clocks change.
function offsetAt(instant: number, timeZone: string): number {
  const zone = zoneNamed(timeZone);
  const utcDay = Math.floor(instant / DAY_MS);
  const offset = offsetAtUtcMidnight(zone, utcDay);
  return offset === offsetAtUtcMidnight(zone, utcDay + 1) ? offset : measureOffset(zone, instant);
}

export const wallTimeAt = (instant: number, timeZone: string): string =>
  toIso(instant + offsetAt(instant, timeZone)).slice(0, 16);

export const dayAt = (instant: number, timeZone: string): string =>
  wallTimeAt(instant, timeZone).slice(0, 10);
export const monthAt = (instant: number, timeZone: string): string =>
  wallTimeAt(instant, timeZone).slice(0, 7);
export const yearAt = (instant: number, timeZone: string): number =>
  Number(dayAt(instant, timeZone).slice(0, 4));

/** A wall time that happens twice is the first; one that the clocks skip moves forward. */
export function instantAt(wallTime: string, timeZone: string): number {
  const asUtc = Date.parse(`${wallTime}Z`);
  if (Number.isNaN(asUtc)) return NaN;
  const byEarlierOffset = asUtc - offsetAt(asUtc - DAY_MS, timeZone);
  const byLaterOffset = asUtc - offsetAt(asUtc + DAY_MS, timeZone);
  const showsWallTime = (instant: number) => instant + offsetAt(instant, timeZone) === asUtc;
  return showsWallTime(byEarlierOffset) || !showsWallTime(byLaterOffset) ? byEarlierOffset : byLaterOffset;
}

export const startOfDay = (day: string, timeZone: string): number => instantAt(`${day}T00:00`, timeZone);

export const addDays = (day: string, days: number): string =>
  toIso(Date.parse(day) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addMonths = (month: string, months: number): string =>
  toIso(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)) - 1 + months)).slice(0, 7);

/** From the start of the first day to the end of the last. */
export const periodOfDays = (first: string, last: string, timeZone: string): Period => ({
  start: startOfDay(first, timeZone),
  end: startOfDay(addDays(last, 1), timeZone),
});

export const periodOfMonth = (month: string, timeZone: string): Period => ({
  start: startOfDay(`${month}-01`, timeZone),
  end: startOfDay(`${addMonths(month, 1)}-01`, timeZone),
});

/** Days as an agency bills them: each started 24 hours of the wall clock, so a clock change adds none. */
export function rentalDays({ start, end }: Period, timeZone: string): number {
  const onTheWall = end + offsetAt(end, timeZone) - (start + offsetAt(start, timeZone));
  return Math.max(1, Math.ceil(onTheWall / DAY_MS));
}
