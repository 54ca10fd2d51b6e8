import { bookingFields, bookingProblems, periodOf } from '@fleet/domain';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

const chosen = (what: string) => z.string().min(1, `Choose a ${what}.`);

export const bookingFormSchema = bookingFields
  .extend({ vehicleId: chosen('vehicle'), clientId: chosen('client') })
  .superRefine((booking, { addIssue }) => {
    for (const [name, message] of Object.entries(bookingProblems({ ...booking, ...periodOf(booking) }))) {
      addIssue({ code: 'custom', path: [name], message });
    }
  });

export type BookingValues = z.infer<typeof bookingFormSchema>;
export type BookingFormState = UseFormReturn<BookingValues, unknown, BookingValues>;
