import { wallTimeAt } from './time';

// prettier-ignore
const MONTHS = ['January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October', 'November', 'December'];

const monthName = (dayOrMonth: string) => MONTHS[Number(dayOrMonth.slice(5, 7)) - 1] ?? '';

/** `2025-03` → `March 2025` */
export const formatMonth = (month: string): string => `${monthName(month)} ${month.slice(0, 4)}`;

/** `2025-03` → `Mar` */
export const formatShortMonth = (dayOrMonth: string): string => monthName(dayOrMonth).slice(0, 3);

/** `2025-03-09` → `9 Mar` */
export const formatDayAndMonth = (day: string): string =>
  `${Number(day.slice(8, 10))} ${formatShortMonth(day)}`;

/** `2025-03-09` → `9 Mar 2025` */
export const formatDay = (day: string): string => `${formatDayAndMonth(day)} ${day.slice(0, 4)}`;

/** `9 Mar 2025, 10:00` */
export function formatInstant(instant: number, timeZone: string): string {
  const wallTime = wallTimeAt(instant, timeZone);
  return `${formatDay(wallTime)}, ${wallTime.slice(11)}`;
}

/** `9 Mar, 10:00 – 12 Mar 2025, 18:30`; the first year shows only when it differs. */
export function formatPeriod({ start, end }: { start: number; end: number }, timeZone: string): string {
  const from = wallTimeAt(start, timeZone);
  const sameYear = from.slice(0, 4) === wallTimeAt(end, timeZone).slice(0, 4);
  const firstDay = sameYear ? formatDayAndMonth(from) : formatDay(from);
  return `${firstDay}, ${from.slice(11)} – ${formatInstant(end, timeZone)}`;
}
