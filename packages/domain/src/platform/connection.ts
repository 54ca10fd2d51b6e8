import * as z from 'zod';
import { day, flag, id, instant, orBlank, text } from '../schemas/fields';

export const DEFAULT_HISTORY_MONTHS = 24;
const EARLIEST_HISTORY = '2010-01-01';

/** A token is often pasted with its header's name or scheme before it, or in quotes. */
const pastedToken = text(2000)
  .transform((pasted) => pasted.replace(/^["']?(authorization:\s*)?(bearer(\s+|$))?["']?|["']$/gi, ''))
  .pipe(z.string().regex(/^[\x21-\x7e]+$/, 'Paste the token alone: it has no spaces or accents.'));

/** A null or blank `token` disconnects, and keeps what was imported. */
export const connectionPatchSchema = z
  .object({
    token: orBlank(pastedToken),
    webhookSecret: orBlank(text(2000)),
    autoSync: flag,
    pricesIncludeVat: flag,
    historyFrom: day.refine((from) => from >= EARLIEST_HISTORY, 'Choose a date from 2010 on.'),
  })
  .partial();
export type ConnectionPatch = z.infer<typeof connectionPatchSchema>;

/** How far an import has come. `total` grows while the platform's lists are being read. */
export const syncProgressSchema = z.object({
  done: z.int(),
  total: z.int(),
  /** At the platform's rate limit. */
  secondsLeft: z.int(),
});
export type SyncProgress = z.infer<typeof syncProgressSchema>;

const PLATFORM_WARNINGS = ['token_refused', 'no_recent_sync'] as const;

/** What every member may know about the connection. */
export const platformStatusSchema = z.object({
  connected: z.boolean(),
  autoSync: z.boolean(),
  lastSuccessAt: instant.nullable(),
  syncing: z.boolean(),
  warning: z.object({ kind: z.enum(PLATFORM_WARNINGS), message: z.string() }).nullable(),
  /** How many decisions wait. */
  reviewCount: z.int(),
});
export type PlatformStatus = z.infer<typeof platformStatusSchema>;

export const connectionSchema = z.object({
  connected: z.boolean(),
  autoSync: z.boolean(),
  pricesIncludeVat: z.boolean(),
  historyFrom: day,
  lastSuccessAt: instant.nullable(),
  /** Why the latest sync failed; null after a success. */
  lastError: z.string().nullable(),
  tokenRefused: z.boolean(),
  webhookPath: z.string(),
  /** Whether a webhook secret is saved. */
  webhookSet: z.boolean(),
  lastWebhookAt: instant.nullable(),
  /** The sync under way. */
  runningSyncId: id.nullable(),
  /** Rentals read so far, while an unfinished import carries on by itself. */
  history: syncProgressSchema.nullable(),
  /** Why nothing can be imported, such as a currency other than the euro. */
  unavailable: z.string().nullable(),
});
export type PlatformConnection = z.infer<typeof connectionSchema>;
