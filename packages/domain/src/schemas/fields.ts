import * as z from 'zod';
import { toCents } from '../money';

export const TEXT_LIMITS = { name: 120, line: 500, notes: 10_000 } as const;
export const MOST_AMOUNT = 9_999_999.99;
export const MOST_MILEAGE = 9_999_999;

const REQUIRED = 'This is required.';
const orRequired = (message: string) => ({
  error: (issue: { input?: unknown }) => (issue.input === undefined ? REQUIRED : message),
});

// Neither database stores NUL or half of a surrogate pair faithfully.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = (most: number = TEXT_LIMITS.name) =>
  z
    .string(orRequired('This must be text.'))
    .trim()
    .max(most, `Use at most ${most} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be stored.');

export const requiredText = (most?: number) => text(most).min(1, REQUIRED);

/** A field that may be left empty. Blank text is stored as null. */
export const orBlank = <Field extends z.ZodType<unknown, string>>(field: Field) =>
  z
    .string('This must be text.')
    .trim()
    .nullable()
    .transform((value) => value || null)
    .pipe(field.nullable());

export const id = z.guid(orRequired('This is not a valid id.')).toLowerCase();

export const email = requiredText(254)
  .toLowerCase()
  .pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter an e-mail address such as name@example.com.' }),
  );

const inKnownYears = (date: string) => date >= '1900' && date < '2200';
const KNOWN_YEARS = 'Use a year from 1900 to 2199.';

export const day = z.iso.date(orRequired('Enter a date as YYYY-MM-DD.')).refine(inKnownYears, KNOWN_YEARS);

export const month = z
  .string(REQUIRED)
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Enter a month as YYYY-MM.')
  .refine(inKnownYears, KNOWN_YEARS);

const INSTANT = 'Enter a date and time with an offset, such as 2025-03-10T09:00:00Z.';
export const instant = z
  .string(orRequired(INSTANT))
  .regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/, {
    error: INSTANT,
    abort: true,
  })
  .refine((value) => day.safeParse(value.slice(0, 10)).success, 'Enter a real date, from 1900 to 2199.')
  .meta({ format: 'date-time' });

const twoDecimals = (most: number, tooMuch: string) =>
  z
    .number(orRequired('Enter a number.'))
    .min(0, 'This cannot be negative.')
    .max(most, tooMuch)
    .refine((value) => Math.abs(value * 100 - toCents(value)) < 1e-4, 'Use at most two decimals.');

export const amount = twoDecimals(MOST_AMOUNT, 'This amount is too large.');
export const vatRate = twoDecimals(100, 'Enter a rate from 0 to 100.');

export const wholeNumber = (least: number, most: number) => {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.int(orRequired(message)).min(least, message).max(most, message);
};
export const mileage = wholeNumber(0, MOST_MILEAGE);

export const oneOf = <const Values extends readonly [string, ...string[]]>(values: Values) =>
  z.enum(values, orRequired(`Use one of: ${values.join(', ')}.`));

export const flag = z.boolean('Use true or false.');
export const queryFlag = z.stringbool('Use true or false.');

/** What every record of a business carries. */
export const recordFields = { id, businessId: id, updatedAt: instant };
