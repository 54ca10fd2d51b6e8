import * as z from 'zod';
import { id, month } from './fields';

const revenueSchema = z.object({
  revenueExVat: z.number(),
  vat: z.number(),
  revenueIncVat: z.number(),
  rentals: z.int(),
});
export type Revenue = z.infer<typeof revenueSchema>;

export const financeSchema = revenueSchema.extend({
  month,
  currency: z.string(),
  utilisationPct: z.number(),
  /** The twelve months that end with this one, oldest first. */
  months: z.array(revenueSchema.extend({ month })),
  /** Highest revenue first. */
  vehicles: z.array(
    revenueSchema.extend({ vehicleId: id, plate: z.string(), name: z.string(), utilisationPct: z.number() }),
  ),
  /** What the platform paid or kept besides the revenue, by kind of charge. */
  platformAmounts: z.array(z.object({ type: z.string(), label: z.string(), amount: z.number() })),
  /** Bookings counted in this month that overlap another, and so may be counted twice. */
  conflictBookingIds: z.array(id),
});
export type Finance = z.infer<typeof financeSchema>;

export const financeQuery = z.object({ month: month.optional() });
