import * as z from 'zod';
import { day, id } from '../schemas/fields';
import { tableLayoutSchema } from '../tables';

/** Days of the business, both included. A booking is on the statement if it starts in the period. */
export const statementQuery = z
  .object({ from: day.optional(), to: day.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first.',
  });
export type StatementQuery = z.infer<typeof statementQuery>;

/** `updated` and `unchanged` rows matched a known client; a `skipped` one could not be used. */
export const CLIENT_ROW_OUTCOMES = ['created', 'updated', 'unchanged', 'skipped'] as const;
export type ClientRowOutcome = (typeof CLIENT_ROW_OUTCOMES)[number];

export const MOST_ROWS_LISTED = 1000;

const clientImportRowSchema = z.object({
  line: z.int(),
  name: z.string(),
  outcome: z.enum(CLIENT_ROW_OUTCOMES),
  reason: z.string().nullable(),
  /** Null for a skipped row, and in a preview for a client who does not exist yet. */
  clientId: id.nullable(),
});
export type ClientImportRow = z.infer<typeof clientImportRowSchema>;

export const clientImportSchema = z.object({
  imported: z.int(),
  updated: z.int(),
  /** Rows that changed nothing: the `unchanged` and the `skipped`. */
  skipped: z.int(),
  outcomes: z.record(z.enum(CLIENT_ROW_OUTCOMES), z.int()),
  /** In the file's order, and at most `MOST_ROWS_LISTED` of each outcome. */
  rows: z.array(clientImportRowSchema),
  dryRun: z.boolean(),
  layout: tableLayoutSchema,
});
export type ClientImport = z.infer<typeof clientImportSchema>;
