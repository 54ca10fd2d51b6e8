import * as z from 'zod';
import { bookingSchema } from './bookings';

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each field at fault, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    /** With `booking_conflict`: the bookings in the way. */
    conflicts: z.array(bookingSchema).optional(),
    /** What a code needs to be acted on, such as the columns of a file to map. */
    details: z.unknown().optional(),
  }),
});
export type ApiErrorBody = z.infer<typeof errorSchema>['error'];
