import type { BookingRow, BookingValues } from '../../bookings/tables';
import type { Write } from '../../db/scope';
import type { Link } from '../links';

/** All that undoing a join needs. */
export interface JoinSnapshot {
  kept: BookingValues;
  removed: BookingValues;
  joined: BookingValues;
  /** What moved from the removed booking to the kept one. */
  links: Link[];
  inspectionIds: string[];
  invoiceIds: string[];
  /** How many the kept booking had of its own. */
  keptInspections: number;
}

export const valuesOfRow = ({
  businessId,
  updatedAt,
  vatCents,
  conflictsWith,
  ...values
}: BookingRow): BookingValues => values;

export const snapshotOf = (join: { snapshot: string }): JoinSnapshot =>
  JSON.parse(join.snapshot) as JoinSnapshot;

export async function forgetNotesInJoins(tx: Write, clientIds: readonly string[]): Promise<void> {
  const joins = await tx.from('bookingJoins').select(['id', 'bookingId', 'snapshot']).execute();
  const bookings = await tx.from('bookings').select('id').where('clientId', 'in', clientIds).execute();
  const theirs = new Set(bookings.map(({ id }) => id));
  for (const join of joins) {
    const snapshot = snapshotOf(join);
    const sides = [snapshot.kept, snapshot.removed, snapshot.joined];
    if (!theirs.has(join.bookingId) && !sides.some(({ clientId }) => clientIds.includes(clientId))) continue;
    for (const side of sides) side.notes = '';
    for (const link of snapshot.links) link.nameHash = null;
    await tx.patch('bookingJoins', join.id, { snapshot: JSON.stringify(snapshot) });
  }
}
