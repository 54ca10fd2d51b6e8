import * as z from 'zod';
import { oneOf, queryFlag, text, TEXT_LIMITS, wholeNumber } from '../schemas/fields';

const MEGABYTE = 1024 * 1024;

export const TABLE_LIMITS = {
  bytes: 20 * MEGABYTE,
  unpackedBytes: 64 * MEGABYTE,
  rows: 100_000,
  columns: 256,
  cells: 5_000_000,
} as const;

const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** For each field: its column, by position from 0 or by heading, or null to leave the field out. */
const tableMappingSchema = z.record(
  text(),
  z.union([wholeNumber(0, TABLE_LIMITS.columns - 1), text(TEXT_LIMITS.line), z.null()]),
  'Give an object with a column for each field.',
);
export type TableMapping = z.infer<typeof tableMappingSchema>;

const jsonText = z.string().transform((json, context): unknown => {
  try {
    return JSON.parse(json);
  } catch {
    context.addIssue({ code: 'custom', message: 'This is not valid JSON.' });
    return z.NEVER;
  }
});

/** The multipart fields that every file import takes beside `file`. They arrive as text. */
export const tableOptionsSchema = z.object({
  mapping: jsonText.pipe(tableMappingSchema).optional(),
  dateOrder: oneOf(DATE_ORDERS).optional(),
  decimalMark: oneOf(['.', ',']).optional(),
  dryRun: queryFlag.optional(),
});
export type TableOptions = z.infer<typeof tableOptionsSchema>;

/** All that a mapping screen shows. It is the `details` of a `needs_mapping` error, and part of a preview. */
export const tableLayoutSchema = z.object({
  columns: z.array(z.object({ index: z.int(), heading: z.string(), samples: z.array(z.string()) })),
  fields: z.array(z.object({ key: z.string(), label: z.string(), required: z.boolean() })),
  /** The fields that have a column so far. */
  mapping: z.record(z.string(), z.int()),
});
export type TableLayout = z.infer<typeof tableLayoutSchema>;

/** The `details` of an `ambiguous` error. Send the file again with `option` set to a choice's value. */
export const tableQuestionSchema = z.object({
  option: z.enum(['dateOrder', 'decimalMark']),
  line: z.int(),
  heading: z.string(),
  value: z.string(),
  choices: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type TableQuestion = z.infer<typeof tableQuestionSchema>;
