import {
  CANCELLED_EARNINGS,
  clientFields,
  field,
  fullName,
  normalisePhone,
  toCents,
  vehicleFields,
  type Period,
} from '@fleet/domain';
import type * as z from 'zod';
import { CellProblem, nameInRow, PERSON_FIELDS, type TableRow } from '../../tables';
import {
  doubtAbout,
  UNKNOWN_MAKE,
  UNNAMED_PERSON,
  type PlatformCar,
  type PlatformPerson,
  type PlatformRental,
} from '../rental';
import { statusMeantBy, type RentalKey } from './columns';

type Row = TableRow<RentalKey>;

export interface FileContext {
  isTuro: boolean;
  includesVat: boolean;
  timeZone: string;
  country: string;
  now: number;
  headingOf: (key: RentalKey) => string | null;
  /** The same cars and people come up row after row, so each is read once. */
  cars: Map<string, PlatformCar>;
  people: Map<string, PlatformPerson>;
}

const TURO_PLATE = /\([^()#]*#\s*([^()]+)\)$/;
const TIME = /(?:^|[\sT])(\d\d?)\s?[:h]\s?(\d\d)?(?::\d\d(?:\.\d+)?Z?)?\s?([ap])?\.?m?\.?$/i;
const NAME = field.requiredText();
/** A client needs both names. */
const NO_NAME = '–';

const orNull = <Value>(schema: z.ZodType<Value>, given: unknown) => schema.safeParse(given).data ?? null;

function required<Value>(value: Value | null, key: RentalKey, { headingOf }: FileContext): Value {
  if (value === null) throw new CellProblem(`${headingOf(key)} is empty.`);
  return value;
}

function checked<Value>(row: Row, key: RentalKey, schema: z.ZodType<Value>, given: unknown): Value {
  const { data, error } = schema.safeParse(given);
  if (error) throw row.problem(key, `cannot be used. ${error.issues[0]?.message}`);
  return data;
}

/** Spreadsheets rewrite ids as numbers: `1001.0` is still 1001, but `1.2E+11` has lost its digits. */
function idIn(row: Row, key: 'id' | 'vehicleId'): string | null {
  const text = row.text(key);
  if (text === null) return null;
  const id = checked(row, key, NAME, text.normalize('NFKC'));
  if (/^\d[.,]\d+e\+?\d+$/i.test(id))
    throw row.problem(key, 'was shortened by a spreadsheet. Export the file again.');
  return id.replace(/^(\d+)[.,]0+$/, '$1');
}

function timeIn(row: Row, key: 'startTime' | 'endTime'): string | undefined {
  const text = row.text(key);
  if (text === null) return undefined;
  const [, hours, minutes = '00', half] = TIME.exec(text.slice(0, 40)) ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  if (!(hour < 24 && Number(minutes) < 60)) throw row.problem(key, 'is not a time.');
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

function periodIn(row: Row, context: FileContext): Period {
  const { timeZone } = context;
  const endTime = timeIn(row, 'endTime');
  const start = required(row.instant('start', timeZone, timeIn(row, 'startTime')), 'start', context);
  let end = required(row.instant('end', timeZone, endTime), 'end', context);
  // With dates alone, a rental that ends on the day it starts lasts that day.
  if (end <= start) end = row.instant('end', timeZone, endTime ?? '23:59') ?? end;
  if (end <= start) throw row.problem('end', 'is not after the start.');
  return { start, end };
}

function carIn(row: Row, context: FileContext): PlatformCar {
  const externalId = idIn(row, 'vehicleId');
  const cell = row.text('plate');
  const plate = context.isTuro ? (TURO_PLATE.exec(cell?.slice(-60) ?? '')?.[1] ?? null) : cell;
  if (plate === null && externalId === null && cell !== null) throw row.problem('plate', 'holds no plate.');
  const [, name = '', year] =
    /^(.*?)(?: ((?:19|20)\d\d))?$/s.exec(row.text('vehicleName')?.slice(0, 120) ?? '') ?? [];
  const [make, ...model] = name.split(' ');
  // In `Peugeot 2008` the number is the model.
  const hasYear = year !== undefined && model.length > 0;
  return {
    externalId,
    plate:
      plate === null && externalId
        ? ''
        : checked(row, 'plate', vehicleFields.shape.plate, required(plate, 'plate', context)),
    make: orNull(NAME, row.text('make') ?? make) ?? UNKNOWN_MAKE,
    model: orNull(NAME, row.text('model') ?? (model.join(' ') || year)) ?? UNKNOWN_MAKE,
    year: hasYear ? Number(year) : null,
  };
}

/** A detail that cannot be used is left out: it must not cost the rental. */
function personIn(row: Row, { headingOf, country }: FileContext): PlatformPerson {
  const given = nameInRow(row, headingOf('fullName'));
  const [firstName, lastName] = [orNull(NAME, given.firstName), orNull(NAME, given.lastName)];
  const phone = orNull(clientFields.shape.phone, row.text('phone'));
  return {
    ...UNNAMED_PERSON,
    ...(fullName(given) && { firstName: firstName ?? NO_NAME, lastName: lastName ?? NO_NAME }),
    email: orNull(clientFields.shape.email, row.text('email')),
    phone: phone && normalisePhone(phone, country),
    licenceNumber: orNull(clientFields.shape.licenceNumber, row.text('licenceNumber')),
  };
}

function readingsIn(row: Row): Pick<PlatformRental, 'startMileage' | 'endMileage' | 'note'> {
  const readings: ReturnType<typeof readingsIn> = { startMileage: null, endMileage: null };
  for (const key of ['startMileage', 'endMileage'] as const) {
    try {
      const reading = row.wholeNumber(key);
      if (reading !== null) readings[key] = checked(row, key, field.mileage, reading);
    } catch (error) {
      if (!(error instanceof CellProblem)) throw error;
      readings.note = `${error.message} It is left out.`;
    }
  }
  return readings;
}

const CAR_KEYS = ['plate', 'vehicleId', 'vehicleName', 'make', 'model'] as const;
const PERSON_KEYS = PERSON_FIELDS.map(({ key }) => key);

function readOnce<Value>(
  known: Map<string, Value>,
  row: Row,
  keys: readonly RentalKey[],
  read: () => Value,
): Value {
  const cells = JSON.stringify(keys.map((key) => row.text(key)));
  const value = known.get(cells) ?? read();
  known.set(cells, value);
  return value;
}

/** Throws `CellProblem` for a row that cannot be a booking. */
export function rowToRental(row: Row, context: FileContext): PlatformRental {
  const externalId = required(idIn(row, 'id'), 'id', context);
  const word = row.text('status');
  const status = word === null ? 'confirmed' : statusMeantBy(word.slice(0, 60));
  if (!status)
    throw row.problem('status', 'is not a known status. Use Booked, In progress, Completed or Cancelled.');
  const cancelled = status === 'cancelled';
  const progress = cancelled ? 'confirmed' : status;
  const period = periodIn(row, context);

  // A cancelled row may have no price, or a penalty.
  const price = cancelled ? (row.amount('price') ?? 0) : required(row.amount('price'), 'price', context);
  checked(row, 'price', field.amount, cancelled ? Math.abs(price) : price);
  const earnedAnyway = cancelled && context.isTuro && price !== 0;
  return {
    externalId,
    car: readOnce(context.cars, row, CAR_KEYS, () => carIn(row, context)),
    person: readOnce(context.people, row, PERSON_KEYS, () => personIn(row, context)),
    ...period,
    progress,
    cancelled,
    doubt: cancelled ? null : doubtAbout(progress, period.end, context.now),
    amountCents: Math.max(0, toCents(price)),
    includesVat: context.includesVat,
    charges: earnedAnyway ? [{ type: CANCELLED_EARNINGS, cents: toCents(price) }] : [],
    payoutCents: null,
    ...readingsIn(row),
  };
}
