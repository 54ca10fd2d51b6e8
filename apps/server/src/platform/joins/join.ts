// "Same rental": two records of one rental become one booking.
import { randomUUID } from 'node:crypto';
import { saveBookings } from '../../bookings/save';
import { letOthersRun } from '../../db/batches';
import type { Write } from '../../db/scope';
import { forbiddenByRule } from '../../errors';
import { linkRowsOf, saveLink, toLink } from '../links';
import { namedBooking, overlapsOf } from './queries';
import { joinedValues, oursAndTheirs, whyNotJoinable } from './rules';
import { valuesOfRow, type JoinSnapshot } from './snapshot';

export interface Joined {
  joinId: string;
  keptId: string;
  removedId: string;
}

export const attachedTo = (tx: Write, table: 'inspections' | 'invoices', bookingId: string) =>
  tx.from(table).select('id').where('bookingId', '=', bookingId).execute();

export async function attach(
  tx: Write,
  bookingId: string,
  moving: Pick<JoinSnapshot, 'links' | 'inspectionIds' | 'invoiceIds'>,
) {
  for (const link of moving.links) await saveLink(tx, { ...link, bookingId });
  for (const id of moving.inspectionIds) await tx.patch('inspections', id, { bookingId });
  for (const id of moving.invoiceIds) await tx.patch('invoices', id, { bookingId });
}

export async function joinBookings(tx: Write, id: string, otherId: string): Promise<Joined> {
  const { ours, theirs } = oursAndTheirs(await namedBooking(tx, id), await namedBooking(tx, otherId));
  const obstacle = whyNotJoinable(ours, theirs);
  if (obstacle) throw forbiddenByRule('cannot_join', obstacle);
  const [keptRow, removedRow] = [await tx.get('bookings', ours.id), await tx.get('bookings', theirs.id)];
  const [kept, removed] = [valuesOfRow(keptRow), valuesOfRow(removedRow)];
  const snapshot: JoinSnapshot = {
    kept,
    removed,
    joined: joinedValues(kept, removed, ours),
    links: (await linkRowsOf(tx, [removed.id])).map(toLink),
    inspectionIds: (await attachedTo(tx, 'inspections', removed.id)).map((row) => row.id),
    invoiceIds: (await attachedTo(tx, 'invoices', removed.id)).map((row) => row.id),
    keptInspections: (await attachedTo(tx, 'inspections', kept.id)).length,
  };

  await attach(tx, kept.id, snapshot);
  await saveBookings(tx, [
    { before: removedRow, after: null },
    { before: keptRow, after: snapshot.joined },
  ]);
  const joinId = randomUUID();
  await tx.insert('bookingJoins', [
    { id: joinId, bookingId: kept.id, at: tx.business.clock, snapshot: JSON.stringify(snapshot) },
  ]);
  return { joinId, keptId: kept.id, removedId: removed.id };
}

export async function joinTwins(tx: Write, bookingIds?: readonly string[]): Promise<string[]> {
  const only = bookingIds && new Set(bookingIds);
  const twins = (await overlapsOf(tx)).filter(
    ({ likelyTwins, ours, theirs }) => likelyTwins && (!only || only.has(ours.id) || only.has(theirs.id)),
  );
  const joinIds = [];
  for (const { ours, theirs } of twins) {
    joinIds.push((await joinBookings(tx, ours.id, theirs.id)).joinId);
    await letOthersRun();
  }
  return joinIds;
}
