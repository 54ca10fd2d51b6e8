import {
  DAY_MS,
  formatPeriod,
  fullName,
  type Review,
  type ReviewOption,
  type ReviewResolved,
} from '@fleet/domain';
import { periodOfRow } from '../../bookings/queries';
import { saveBookings } from '../../bookings/save';
import type { BookingValues } from '../../bookings/tables';
import type { Scope, Write } from '../../db/scope';
import type { NamedBooking } from '../joins/queries';
import type { Wording } from '../reconcile/wording';

export interface Choice extends ReviewOption {
  carryOut: (tx: Write) => Promise<Partial<ReviewResolved> | undefined>;
}

type Words = Pick<Review, 'title' | 'explanation' | 'dispute'>;

/** Something that waits for a person. Each is worked out from current data, so it leaves when its cause does. */
export interface Matter extends Pick<
  Review,
  'id' | 'kind' | 'bookingId' | 'clientId' | 'vehicleId' | 'otherId'
> {
  /** Those nearest to today are listed first. */
  at: number;
  count?: number;
  bookingIds?: string[];
  choices: Choice[];
  /** Put off, because the bell only counts. */
  words: () => Words | Promise<Words>;
  /** Matters of one group are one decision when there are several. */
  group?: { id: string; words: (count: number) => Words; labels: Record<string, string> };
}

export const choice = (
  [name, label, tone]: [string, string, ReviewOption['tone']],
  carryOut: (tx: Write) => Promise<unknown>,
): Choice => ({ choice: name, label, tone, carryOut: async (tx) => void (await carryOut(tx)) });

/** Nothing can be done about a rental this old but to say what it was. */
export const isOldHistory = ({ endAt }: BookingValues, { now }: Scope): boolean => endAt < now - 30 * DAY_MS;

export async function changeBooking(tx: Write, id: string, changes: Partial<BookingValues>): Promise<void> {
  const before = await tx.get('bookings', id);
  await saveBookings(tx, [{ before, after: { ...before, ...changes } }]);
}

export async function wordingOf(scope: Scope): Promise<Wording> {
  const vehicles = await scope.from('vehicles').select(['id', 'plate']).execute();
  const plates = new Map(vehicles.map(({ id, plate }) => [id, plate]));
  return { ...scope.business, plateOf: (id) => plates.get(id) ?? '' };
}

export const whoAndWhen = (booking: NamedBooking, { timeZone }: Wording): string =>
  `${fullName(booking)}, ${formatPeriod(periodOfRow(booking), timeZone)}`;
