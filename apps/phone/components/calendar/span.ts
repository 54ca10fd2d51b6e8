import {
  addDays,
  addMonths,
  daysBetween,
  formatDayAndMonth,
  formatMonth,
  formatShortMonth,
  periodOfDays,
  type Period,
} from '@fleet/domain';

export type Zoom = 'week' | 'month';

/** The days on show, and the instants that they run between in the business's zone. */
export interface Span extends Period {
  days: string[];
  first: string;
  last: string;
  title: string;
}

/** 0 is Monday. */
export const weekdayOf = (day: string): number => (new Date(day).getUTCDay() + 6) % 7;
export const monthOf = (day: string): string => day.slice(0, 7);

function weekTitle(first: string, last: string): string {
  const from = monthOf(first) === monthOf(last) ? Number(first.slice(8)) : formatDayAndMonth(first);
  return `${from} – ${Number(last.slice(8))} ${formatShortMonth(last)}`;
}

/** A day of the week or month that is `steps` away from this day's. */
export const stepFrom = (day: string, zoom: Zoom, steps: number): string =>
  zoom === 'week' ? addDays(day, 7 * steps) : `${addMonths(monthOf(day), steps)}-01`;

export function spanAround(day: string, zoom: Zoom, timeZone: string): Span {
  const first = zoom === 'week' ? addDays(day, -weekdayOf(day)) : stepFrom(day, zoom, 0);
  const days = Array.from({ length: daysBetween(first, stepFrom(first, zoom, 1)) }, (_, n) =>
    addDays(first, n),
  );
  const last = addDays(first, days.length - 1);
  const title = zoom === 'week' ? weekTitle(first, last) : formatMonth(monthOf(first)).replace(/ \d+$/, '');
  return { days, first, last, title, ...periodOfDays(first, last, timeZone) };
}

/** How far across the span an instant is, from 0 to 1. */
export const shareOf = ({ start, end }: Period, instant: number): number =>
  Math.min(1, Math.max(0, (instant - start) / (end - start)));
