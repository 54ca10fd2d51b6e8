import * as z from 'zod';
import { bookingSchema } from '../schemas/bookings';
import { id, instant } from '../schemas/fields';
import { vehicleSchema } from '../schemas/vehicles';

const VEHICLE_MATCHES = ['externalId', 'plate', 'created'] as const;
export type VehicleMatch = (typeof VEHICLE_MATCHES)[number];

const CLIENT_MATCHES = ['externalId', 'licence', 'phone', 'email', 'name', 'created'] as const;
export type ClientMatch = (typeof CLIENT_MATCHES)[number];

/** What the platform says about a booking. */
export const platformDetailsSchema = z.object({
  platform: z.string(),
  externalId: z.string(),
  via: z.enum(['api', 'file']),
  /** When an import last brought news of it. */
  importedAt: instant,
  vehicleMatch: z.object({ by: z.enum(VEHICLE_MATCHES), text: z.string() }),
  clientMatch: z.object({ by: z.enum(CLIENT_MATCHES), text: z.string() }),
  start: instant,
  end: instant,
  /** The platform's own figure, which the booking's total can miss by a cent. */
  amount: z.number(),
  amountIncludesVat: z.boolean(),
  charges: z.array(
    z.object({ type: z.string(), label: z.string(), amount: z.number(), inRevenue: z.boolean() }),
  ),
  /** Negative. Null, like `payout`, until the platform has issued an invoice. */
  commission: z.number().nullable(),
  payout: z.number().nullable(),
  /** "Same rental" joins that can be undone, newest first. */
  joins: z.array(z.object({ id, at: instant, text: z.string() })),
});
export type PlatformDetails = z.infer<typeof platformDetailsSchema>;

const sideSchema = z.object({
  booking: bookingSchema,
  /** Free for its whole period, the same category first. Empty once it has started. */
  freeVehicles: z.array(vehicleSchema.extend({ sameCategory: z.boolean() })),
});

/** A booking, what it overlaps, and the ways out. */
export const conflictSchema = sideSchema.extend({
  others: z.array(
    sideSchema.extend({
      likelyTwin: z.boolean(),
      /** Why the two cannot be joined as one rental; null when they can. */
      cannotJoin: z.string().nullable(),
    }),
  ),
});
export type BookingConflict = z.infer<typeof conflictSchema>;

export const joinRequestSchema = z.object({ otherId: id });

/** `booking` is the record that remains, and `removedId` the one folded into it. */
export const bookingJoinSchema = z.object({ joinId: id, booking: bookingSchema, removedId: id });
export type BookingJoin = z.infer<typeof bookingJoinSchema>;

export const joinUndoneSchema = z.object({ bookings: z.array(bookingSchema) });

export const twinSchema = z.object({ ours: bookingSchema, theirs: bookingSchema });
export type Twin = z.infer<typeof twinSchema>;

/** Without `bookingIds`, every likely twin; with them, the pairs that hold one of them. */
export const twinConfirmationSchema = z.object({ bookingIds: z.array(id).max(5000).optional() });
export const twinsJoinedSchema = z.object({ joined: z.int(), joinIds: z.array(id) });
export type TwinsJoined = z.infer<typeof twinsJoinedSchema>;
