// What we read of Getaround's replies. Strict about what a booking needs, forgiving about the rest.
import { field, toCents } from '@fleet/domain';
import * as z from 'zod';

const MOST_CENTS = toCents(field.MOST_AMOUNT);

export const platformId = z.union([z.int().nonnegative(), z.string().regex(/^\d{1,18}$/)]).transform(String);
const time = field.instant.transform(Date.parse);
const cents = z.int().min(-MOST_CENTS).max(MOST_CENTS);
const orNull = <Value>(schema: z.ZodType<Value>) => schema.nullable().catch(null);
const words = (most?: number) => orNull(field.requiredText(most));

/** An entry that cannot be read is dropped, and does not cost the rest of the page. */
const listOf = (entry: z.ZodType<string>) =>
  z.array(orNull(entry)).transform((ids) => [...new Set(ids.filter((id) => id !== null))]);

export const idList = listOf(z.object({ id: platformId }).transform(({ id }) => id));
export const handoverList = listOf(z.object({ rental_id: platformId }).transform((one) => one.rental_id));

export const rentalReply = z
  .object({
    car_id: platformId,
    user_id: platformId,
    starts_at: time,
    ends_at: time,
    booked_at: orNull(time),
    price: cents.nonnegative(),
  })
  .refine((rental) => rental.ends_at > rental.starts_at, { path: ['ends_at'] });
export type RentalReply = z.infer<typeof rentalReply>;

export const handoverReply = z.object({ mileage: orNull(field.mileage) });
export type HandoverReply = z.infer<typeof handoverReply>;

export const carReply = z.object({ plate_number: words(20), brand: words(), model: words() });
export type CarReply = z.infer<typeof carReply>;

export const userReply = z.object({
  first_name: words(),
  last_name: words(),
  phone_number: words(40),
  address_line1: words(),
  address_line2: words(),
  postal_code: words(20),
  city: words(),
  birth_date: orNull(field.day),
  license_number: words(40),
});
export type UserReply = z.infer<typeof userReply>;

export const invoiceSubject = z.object({ product_id: platformId });

export const invoiceReply = z.object({
  emitted_at: orNull(time),
  total_price: cents,
  currency: z.string().toUpperCase().pipe(z.literal('EUR')),
  charges: z.array(z.object({ type: field.requiredText(), amount: cents })).nullish(),
});
export type InvoiceReply = z.infer<typeof invoiceReply>;

const FIELD_NAMES: Record<string, string> = {
  car_id: 'car',
  user_id: 'driver',
  starts_at: 'start',
  ends_at: 'end',
  price: 'price',
};

export function whyUnreadable(error: z.ZodError): string {
  const names = new Set(error.issues.flatMap((issue) => FIELD_NAMES[String(issue.path[0])] ?? []));
  return names.size > 0
    ? `Getaround gave no valid ${[...names].join(' or ')} for this rental.`
    : 'Getaround’s record of this rental could not be read.';
}
