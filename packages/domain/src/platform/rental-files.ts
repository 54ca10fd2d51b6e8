import * as z from 'zod';
import { queryFlag, text } from '../schemas/fields';
import { tableLayoutSchema, tableOptionsSchema } from '../tables';
import { syncRunSchema } from './sync-runs';

/** The multipart fields beside `file`. */
export const rentalImportOptionsSchema = tableOptionsSchema.extend({
  /** The platform that the file is from. Rentals are told apart by it and their id. */
  source: text(40)
    .toLowerCase()
    .regex(/^[\p{L}\p{N}][\p{L}\p{N} ._-]*$/u, 'Name the platform, such as getaround or turo.')
    .optional(),
  pricesIncludeVat: queryFlag.optional(),
});
export type RentalImportOptions = z.infer<typeof rentalImportOptionsSchema>;

/** A file's run, with how the file was read. A dry run is not stored. */
export const rentalImportSchema = syncRunSchema.extend({
  dryRun: z.boolean(),
  /** The platform that the file is taken to be from. */
  source: z.string(),
  /** False when neither the request nor the columns say, so that a person should be asked. */
  sourceKnown: z.boolean(),
  pricesIncludeVat: z.boolean(),
  /** What settled `pricesIncludeVat`. */
  vatBasisFrom: z.enum(['request', 'heading', 'connection']),
  layout: tableLayoutSchema,
});
export type RentalImport = z.infer<typeof rentalImportSchema>;
