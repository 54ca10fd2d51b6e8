import { DAY_MS, field, toIso, type DateOrder } from '@fleet/domain';
import { cellText, type Cell } from './cells';

export interface Moment {
  day: string;
  /** `HH:mm:ss`, or null for a date alone. */
  time: string | null;
  /** `Z` or `+02:00`, or null for the business's own clock. */
  offset: string | null;
}

/** How a cell reads in each order; null where it is no date. */
type DateReadings = Record<DateOrder, Moment | null>;

const NO_DATE: DateReadings = { dmy: null, mdy: null };
const MOST_CHARACTERS = 60;

// prettier-ignore
const MONTH_NAMES = [
  /^jan(v|uary|vier)?$/, /^(feb(ruary)?|fev(r|rier)?)$/, /^mar(s|ch)?$/, /^a[pv]r(il)?$/, /^ma[iy]$/, /^(june?|juin)$/,
  /^(july?|juil(l|let)?)$/, /^(aug(ust)?|aout?)$/, /^sep(t|tember|tembre)?$/, /^oct(ober|obre)?$/,
  /^nov(ember|embre)?$/, /^dec(ember|embre)?$/,
];
const WEEKDAY =
  /^((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|lun(di)?|mardi|mar(?=\.? \d+ [a-z])|mer(credi)?|jeu(di)?|ven(dredi)?|sam(edi)?|dim(anche)?)\b\.?,? /;
const TIME =
  /(?:t|,? (?:(?:at|a|-) )?)(\d{1,2})(?:(?::| ?h ?)(\d\d)(?::(\d\d)(?:[.,]\d+)?)?| ?h|(?= ?[ap]\.?m))(?: ?([ap])\.?m\.?)? ?(z|utc|gmt)? ?(?:([+-]\d\d?)(?::?(\d\d))?)?$/;

const twoDigits = (number: number | string) => String(number).padStart(2, '0');

function clockOf(match: RegExpExecArray): Omit<Moment, 'day'> | null {
  const [, hours, minutes = '00', seconds = '00', half, utc, offsetHours, offsetMinutes = '00'] = match;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return null;
  if (Math.abs(Number(offsetHours)) > 14 || Number(offsetMinutes) > 59) return null;
  const offset = offsetHours && `${offsetHours.charAt(0)}${twoDigits(offsetHours.slice(1))}:${offsetMinutes}`;
  return { time: `${twoDigits(hour)}:${minutes}:${seconds}`, offset: offset ?? (utc ? 'Z' : null) };
}

function dayOf(year: string, month: number | string, date: string, latestYear: number): string | null {
  if (!/^(\d\d){1,2}$/.test(year)) return null;
  const fullYear = year.length === 4 ? year : latestYear - ((latestYear - Number(year)) % 100);
  const day = `${fullYear}-${twoDigits(month)}-${twoDigits(date)}`;
  return field.day.safeParse(day).success ? day : null;
}

function daysOf(text: string, latestYear: number): Record<DateOrder, string | null> {
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th|er)\b/, '$1')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return { dmy: null, mdy: null };
  const [first = '', second = '', third = ''] = parts;
  const named = (word: string) => MONTH_NAMES.findIndex((name) => name.test(word)) + 1;
  const certain = (day: string | null) => ({ dmy: day, mdy: day });
  if (/^\d{4}$/.test(first)) return certain(dayOf(first, named(second) || second, third, latestYear));
  if (named(first)) return certain(dayOf(third, named(first), second, latestYear));
  if (named(second)) return certain(dayOf(third, named(second), first, latestYear));
  return { dmy: dayOf(third, second, first, latestYear), mdy: dayOf(third, first, second, latestYear) };
}

// A date whose cell lost its format shows as Excel's count of days: five digits from 1927 to 2173.
const SERIAL = /^[1-9]\d{4}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

function isoOfSerial(serial: string): string {
  const seconds = Math.round(((Number(serial.replace(',', '.')) - SERIAL_OF_1970) * DAY_MS) / 1000);
  return toIso(seconds * 1000).replace(/(T00:00:00)?\.000Z/, '');
}

/** A two-digit year is the latest that is not after `latestYear`. */
export function readDate(cell: Cell, latestYear: number): DateReadings {
  const typed = cellText(cell);
  if (typed.length > MOST_CHARACTERS) return NO_DATE;
  const text = (SERIAL.test(typed) ? isoOfSerial(typed) : typed)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY, '');
  const time = TIME.exec(text);
  const clock = time ? clockOf(time) : { time: null, offset: null };
  if (!clock) return NO_DATE;
  const { dmy, mdy } = daysOf(text.slice(0, time?.index), latestYear);
  return { dmy: dmy ? { day: dmy, ...clock } : null, mdy: mdy ? { day: mdy, ...clock } : null };
}
