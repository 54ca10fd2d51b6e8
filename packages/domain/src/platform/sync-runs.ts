import * as z from 'zod';
import { id, instant, oneOf, queryFlag, recordFields } from '../schemas/fields';
import { pageQuery } from '../schemas/lists';
import { syncProgressSchema } from './connection';

const SYNC_TRIGGERS = ['manual', 'schedule', 'webhook', 'history', 'file'] as const;
export type SyncTrigger = (typeof SYNC_TRIGGERS)[number];

/** In the order that a run lists them. */
export const RENTAL_OUTCOMES = ['skipped', 'updated', 'imported', 'unchanged'] as const;

/** One field of a booking, with its values ready to show. */
const fieldChangeSchema = z.object({
  field: z.enum(['period', 'vehicle', 'client', 'price', 'status', 'startMileage', 'endMileage', 'payout']),
  label: z.string(),
  before: z.string().nullable(),
  after: z.string(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const rentalOutcomeSchema = z.object({
  externalId: z.string(),
  outcome: z.enum(RENTAL_OUTCOMES),
  reason: z.string().nullable(),
  /** Null in a preview, and for a rental with no booking. */
  bookingId: id.nullable(),
  /** The plate and the dates; empty when they could not be read. */
  summary: z.string(),
  changes: z.array(fieldChangeSchema),
});
export type RentalOutcome = z.infer<typeof rentalOutcomeSchema>;

export const syncRunSummarySchema = z.object({
  ...recordFields,
  at: instant,
  finishedAt: instant.nullable(),
  status: z.enum(['running', 'done', 'failed']),
  trigger: z.enum(SYNC_TRIGGERS),
  platform: z.string(),
  imported: z.int(),
  /** Real changes only. */
  updated: z.int(),
  /** Read but neither imported nor updated; `unchanged` of them simply had nothing new. */
  skipped: z.int(),
  unchanged: z.int(),
  newVehicles: z.int(),
  newClients: z.int(),
  /** Bookings of this run that overlap another. */
  conflicts: z.int(),
  error: z.string().nullable(),
  progress: syncProgressSchema,
  /** Whether another run carries on from this one, by itself. */
  continues: z.boolean(),
});
export type SyncRunSummary = z.infer<typeof syncRunSummarySchema>;

export const OUTCOMES_IN_A_RUN = 200;

/** With its first outcomes; `/sync-runs/:id/outcomes` pages through all of them. */
export const syncRunSchema = syncRunSummarySchema.extend({ outcomes: z.array(rentalOutcomeSchema) });
export type SyncRun = z.infer<typeof syncRunSchema>;

export const syncRunQuery = pageQuery.extend({
  /** Leaves out successful runs that changed nothing and had no problem. */
  eventful: queryFlag.optional(),
});
export type SyncRunQuery = z.infer<typeof syncRunQuery>;

export const outcomeQuery = pageQuery.extend({ outcome: oneOf(RENTAL_OUTCOMES).optional() });
export type OutcomeQuery = z.infer<typeof outcomeQuery>;
