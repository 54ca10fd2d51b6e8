// A link holds the platform's last values for a booking: the third side of every comparison.
import { centsWithoutVat } from '@fleet/domain';
import { sql, type SqlBool } from 'kysely';
import type { BookingRow } from '../bookings/tables';
import { readInBatches } from '../db/batches';
import type { Unscoped } from '../db/columns';
import type { Scope, Write } from '../db/scope';
import type { Doubt, PlatformRental } from './rental';
import type { LinkRow } from './tables';

export const DISPUTES = ['period', 'vehicle', 'client', 'price', 'status'] as const;
export type Dispute = (typeof DISPUTES)[number];
export type Question = Dispute | Doubt | 'cancelled_but_driven' | 'do_not_rent';

export interface LastValues extends Omit<
  PlatformRental,
  'externalId' | 'car' | 'person' | 'erasedClientId' | 'note'
> {
  carKey: string;
  personId: string | null;
  /** What `amountCents` came to before VAT when it was last taken. */
  priceCents: number;
}

export interface Link extends Omit<Unscoped<LinkRow>, 'last' | 'questions'> {
  last: LastValues;
  questions: Question[];
}

export const priceOf = (rental: Pick<LastValues, 'amountCents' | 'includesVat'>, vatBp: number): number =>
  rental.includesVat ? centsWithoutVat(rental.amountCents, vatBp) : rental.amountCents;

/** A joined booking has several links, and follows only the one whose id it bears. */
export const drives = (
  link: Pick<Link, 'platform' | 'externalId'>,
  booking: Pick<BookingRow, 'platform' | 'externalId'>,
): boolean => link.platform === booking.platform && link.externalId === booking.externalId;

/** The same in SQL, with `platformRentals as link`. */
export const LINK_DRIVES_BOOKING = sql<SqlBool>`link."businessId" = bookings."businessId"
  and link."externalId" = bookings."externalId" and link.platform = bookings.platform`;

export const toLink = ({ businessId, updatedAt, last, questions, ...same }: LinkRow): Link => ({
  ...same,
  last: JSON.parse(last) as LastValues,
  questions: (questions?.split(' ') ?? []) as Question[],
});

export const linkRow = ({ last, questions, ...same }: Link): Unscoped<LinkRow> => ({
  ...same,
  last: JSON.stringify(last),
  questions: questions.join(' ') || null,
});

export async function linksByExternalId(
  scope: Scope,
  platform: string,
  ids: readonly string[],
): Promise<Link[]> {
  const rows = await readInBatches(ids, (batch) =>
    scope
      .from('platformRentals')
      .selectAll()
      .where('platform', '=', platform)
      .where('externalId', 'in', batch)
      .execute(),
  );
  return rows.map(toLink);
}

export const linkRowsOf = (scope: Scope, bookingIds: readonly string[]): Promise<LinkRow[]> =>
  readInBatches(bookingIds, (batch) =>
    scope.from('platformRentals').selectAll().where('bookingId', 'in', batch).execute(),
  );

export async function saveLink(tx: Write, link: Link): Promise<void> {
  const { platform, externalId, ...values } = linkRow(link);
  await tx
    .update('platformRentals')
    .set(values)
    .where('platform', '=', platform)
    .where('externalId', '=', externalId)
    .execute();
}
