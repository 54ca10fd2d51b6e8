import type { BookingValues } from '../../bookings/tables';
import type { Scope } from '../../db/scope';
import type { NamedBooking } from '../joins/queries';
import type { Link } from '../links';
import type { Wording } from '../reconcile/wording';
import type { Choice, choice, Matter } from './matter';

/** What a question about one rental is put with. */
export interface Asked {
  scope: Scope;
  link: Link;
  booking: NamedBooking;
  wording: Wording;
  /** The platform's name, and the rental in a few words. */
  source: string;
  rental: string;
  /** A choice that ends the question, after changing the booking if told to. */
  answer: (option: Parameters<typeof choice>[0], changes?: Partial<BookingValues>) => Choice;
}

export type Body = Pick<Matter, 'kind' | 'choices' | 'words' | 'group'>;
