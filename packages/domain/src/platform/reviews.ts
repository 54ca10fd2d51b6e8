import * as z from 'zod';
import { id, requiredText } from '../schemas/fields';
import { pageOf } from '../schemas/lists';

/** In the order that they are listed. */
export const REVIEW_KINDS = [
  'do_not_rent',
  'conflict',
  'disputed_field',
  'cancelled_but_driven',
  'missing_rental',
  'not_returned',
  'unconfirmed_rental',
  'new_vehicle',
  'possible_duplicate',
] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

const reviewOptionSchema = z.object({
  choice: z.string(),
  label: z.string(),
  tone: z.enum(['primary', 'neutral', 'danger']),
});
export type ReviewOption = z.infer<typeof reviewOptionSchema>;

const reviewSchema = z.object({
  id: z.string(),
  kind: z.enum(REVIEW_KINDS),
  title: z.string(),
  explanation: z.string(),
  bookingId: id.optional(),
  clientId: id.optional(),
  vehicleId: id.optional(),
  /** The other booking of a conflict, or the other client of a possible duplicate. */
  otherId: id.optional(),
  /** For a disputed field: the two values, ready to show. */
  dispute: z
    .object({ field: z.string(), label: z.string(), ours: z.string(), theirs: z.string() })
    .optional(),
  /** Above 1 when similar items are one decision; `bookingIds` then names their bookings. */
  count: z.int(),
  bookingIds: z.array(id),
  /** What `resolve` accepts; `options` gives each its label. */
  choices: z.array(z.string()),
  options: z.array(reviewOptionSchema),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewPageSchema = pageOf(reviewSchema).extend({ total: z.int() });
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export const reviewDecisionSchema = z.object({ choice: requiredText() });

/** `joinIds` and `mergeId` are what an Undo needs. */
export const reviewResolvedSchema = z.object({ joinIds: z.array(id), mergeId: id.nullable() });
export type ReviewResolved = z.infer<typeof reviewResolvedSchema>;
