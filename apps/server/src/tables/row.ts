import { instantAt, readAmount, type DateOrder, type DecimalMark } from '@fleet/domain';
import { cellText, quoted, type Cell } from './cells';
import { readDate, type Moment } from './dates';
import type { TableField } from './headings';

/** One cell cannot be read. The message names its column, its value and the cause. */
export class CellProblem extends Error {}

export interface Column {
  index: number;
  heading: string;
  field: TableField;
}

export interface Reading {
  columns: ReadonlyMap<string, Column>;
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  thisYear: number;
}

// With the errors that a spreadsheet shows in place of a value, in English and French.
const NOTHING = /^(#?n\/a|#(ref!|value!|valeur!|name\?|nom\?|div\/0!)|null|[-–—?])$/i;
const YEARS_AHEAD = 50;
const GROUPED_DIGITS = /^\d{1,3}([.,]\d{3})+$/;

/** Each reader gives null for an empty cell or a field with no column, and throws `CellProblem` for a bad one. */
export class TableRow<Key extends string> {
  constructor(
    /** As a spreadsheet numbers it. */
    readonly line: number,
    private readonly cells: readonly Cell[],
    private readonly reading: Reading,
  ) {}

  text(key: Key): string | null {
    const column = this.reading.columns.get(key);
    const text = column ? cellText(this.cells[column.index]) : '';
    // Null is also a surname.
    const meansNothing = NOTHING.test(text) && !(column?.field.required && /^null$/i.test(text));
    return text === '' || meansNothing ? null : text;
  }

  problem(key: Key, cause: string): CellProblem {
    const column = this.reading.columns.get(key);
    return new CellProblem(`${column?.heading ?? key}: ${quoted(this.text(key) ?? '')} ${cause}`);
  }

  /** `YYYY-MM-DD`, as written, whatever time follows it. */
  day(key: Key): string | null {
    return this.moment(key)?.day ?? null;
  }

  /** A time with no zone is read in `timeZone`, and a date with no time at `defaultTime`. */
  instant(key: Key, timeZone: string, defaultTime = '00:00'): number | null {
    const moment = this.moment(key);
    if (!moment) return null;
    const wallTime = `${moment.day}T${moment.time ?? defaultTime}`;
    return moment.offset ? Date.parse(wallTime + moment.offset) : instantAt(wallTime, timeZone);
  }

  /** With two decimals at most; it may be negative. */
  amount(key: Key): number | null {
    const text = this.text(key);
    if (text === null) return null;
    const cell = this.cells[this.reading.columns.get(key)?.index ?? -1];
    const reading =
      typeof cell === 'number'
        ? readAmount(cell.toFixed(6), '.')
        : readAmount(text, this.reading.decimalMark);
    if ('problem' in reading) throw this.problem(key, 'is not an amount.');
    return reading.amount;
  }

  /** For an odometer: `41,200`, `41 200 km` and `41200.0` are all 41200. */
  wholeNumber(key: Key): number | null {
    const digits = this.text(key)?.replace(/[\s'’]|(km|mi|miles)$/gi, '');
    if (digits === undefined) return null;
    if (GROUPED_DIGITS.test(digits)) return Number(digits.replace(/\D/g, ''));
    const reading = readAmount(digits, this.reading.decimalMark);
    if ('problem' in reading || reading.amount < 0) throw this.problem(key, 'is not a whole number.');
    return Math.round(reading.amount);
  }

  private moment(key: Key): Moment | null {
    const text = this.text(key);
    if (text === null) return null;
    const { columns, dateOrder, thisYear } = this.reading;
    const isBirth = columns.get(key)?.field.kind === 'birthDate';
    const readings = readDate(text, isBirth ? thisYear : thisYear + YEARS_AHEAD);
    const moment = readings[dateOrder];
    if (moment) return moment;
    const first = dateOrder === 'dmy' ? 'day' : 'month';
    const fitsOtherOrder = readings.dmy ?? readings.mdy;
    throw this.problem(key, fitsOtherOrder ? `is not a date with the ${first} first.` : 'is not a date.');
  }
}
