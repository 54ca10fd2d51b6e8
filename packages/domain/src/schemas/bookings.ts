import * as z from 'zod';
import { BOOKING_STATUSES } from '../booking-status';
import {
  amount,
  id,
  instant,
  mileage,
  oneOf,
  queryFlag,
  recordFields,
  text,
  TEXT_LIMITS,
  vatRate,
} from './fields';
import { INVOICE_STATUSES } from './invoices';
import { feedQuery } from './lists';

export const BOOKING_SOURCES = ['manual', 'platform'] as const;
export type BookingSource = (typeof BOOKING_SOURCES)[number];

export const bookingFields = z.object({
  vehicleId: id,
  clientId: id,
  start: instant,
  end: instant,
  priceExVat: amount,
  vatRate,
  deposit: amount,
  startMileage: mileage.nullable(),
  endMileage: mileage.nullable(),
  notes: text(TEXT_LIMITS.notes),
});
export type BookingFields = z.infer<typeof bookingFields>;

/** `vatRate` defaults to the business's. */
export const BOOKING_DEFAULTS = {
  deposit: 0,
  startMileage: null,
  endMileage: null,
  notes: '',
} satisfies Partial<BookingFields>;

export const bookingPatchSchema = bookingFields.extend({ status: oneOf(BOOKING_STATUSES) }).partial();
export type BookingPatch = z.infer<typeof bookingPatchSchema>;

export const newBookingSchema = bookingFields.partial().extend({
  id: id.optional(),
  ...bookingFields.pick({ vehicleId: true, clientId: true, start: true, end: true, priceExVat: true }).shape,
});
export type NewBooking = z.infer<typeof newBookingSchema>;

/** The rules between a booking's fields, as a message for each field at fault. Times are epoch milliseconds. */
export function bookingProblems(booking: {
  start: number;
  end: number;
  startMileage?: number | null;
  endMileage?: number | null;
}): Partial<Record<keyof BookingFields, string>> {
  const { start, end, startMileage, endMileage } = booking;
  const runsBackwards = (endMileage ?? Infinity) < (startMileage ?? 0);
  return {
    ...(end <= start && { end: 'The end must be after the start.' }),
    ...(runsBackwards && {
      endMileage: `The end mileage cannot be below the start mileage, ${startMileage}.`,
    }),
  };
}

export const bookingSchema = bookingFields.extend({
  ...recordFields,
  status: oneOf(BOOKING_STATUSES),
  source: oneOf(BOOKING_SOURCES),
  /** Which platform it came from, such as `getaround`; null when typed. */
  platform: z.string().nullable(),
  externalId: z.string().nullable(),
  vat: z.number(),
  totalIncVat: z.number(),
  conflictsWith: z.array(id),
  clientName: z.string(),
  /** The one invoice that is not void. */
  invoice: z.object({ id, number: z.string(), status: oneOf(INVOICE_STATUSES) }).nullable(),
  damageCount: z.int(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingQuery = feedQuery.extend({
  from: instant.optional(),
  to: instant.optional(),
  clientId: id.optional(),
  vehicleId: id.optional(),
  /** One status, or several with commas between. */
  status: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(oneOf(BOOKING_STATUSES)))
    .optional(),
  source: oneOf(BOOKING_SOURCES).optional(),
  inConflict: queryFlag.optional(),
  /** By start; newest first unless `oldest`. */
  order: oneOf(['newest', 'oldest']).optional(),
});
export type BookingQuery = z.infer<typeof bookingQuery>;
