import { inBatches } from '../db/batches';
import type { Write } from '../db/scope';
import { forbiddenByRule } from '../errors';
import { mergedStateOf, settleClient } from './merge';
import { standingMerges } from './merge-queries';
import { resolveClient } from './queries';
import type { ClientMergeRow, MergedState, MergeUndo } from './tables';

/** A field goes back unless someone has changed it since. Notes added since are kept. */
function stateAfterUndo(current: MergedState, { before, after }: MergeUndo): MergedState {
  const untouched = Object.entries(before).filter(
    ([key]) => current[key as keyof MergedState] === after[key as keyof MergedState],
  );
  const notes = after.notes ? current.notes.replace(after.notes, () => before.notes).trim() : current.notes;
  return { ...current, notes, ...Object.fromEntries(untouched) };
}

/** Only what is still with the survivor goes back: a booking given to someone else since then stays there. */
async function returnHistory(tx: Write, { clientId, otherId }: ClientMergeRow, moved: MergeUndo['moved']) {
  const giveBack = (table: 'bookings' | 'invoices') =>
    tx.update(table).set({ clientId: otherId }).where('clientId', '=', clientId);

  await inBatches(moved.bookingIds, (ids) => giveBack('bookings').where('id', 'in', ids).execute());
  await inBatches(moved.invoiceIds, (ids) =>
    giveBack('invoices').where('id', 'in', ids).where('status', '=', 'void').execute(),
  );
  // An invoice that counts is with its booking, even one issued after the merge.
  const live = tx.from('bookings').select('invoiceId').where('clientId', '=', otherId);
  await giveBack('invoices').where('id', 'in', live).execute();

  for (const externalId of moved.externalIds) {
    await tx
      .update('clientExternalIds')
      .set({ recordId: otherId })
      .where((where) => where.and({ ...externalId, recordId: clientId }))
      .execute();
  }
}

export async function undoMerge(tx: Write, mergeId: string): Promise<{ clientId: string; otherId: string }> {
  const merge = await tx.get('clientMerges', mergeId);
  const survivor = await resolveClient(tx, merge.clientId);
  if (merge.undo === null) {
    const why = survivor.erased ? 'The client has been erased, so this merge cannot be undone.' : null;
    throw forbiddenByRule('cannot_undo', why ?? 'This merge has been undone already.');
  }
  const [newest] = await standingMerges(tx, survivor.id);
  if (newest?.id !== merge.id) throw forbiddenByRule('cannot_undo', 'Undo this client’s later merge first.');

  const undo = JSON.parse(merge.undo) as MergeUndo;
  await returnHistory(tx, merge, undo.moved);
  await settleClient(tx, survivor.id, stateAfterUndo(mergedStateOf(survivor), undo));
  await settleClient(tx, merge.otherId, mergedStateOf(await tx.get('clients', merge.otherId)));
  await tx.patch('clientMerges', merge.id, { undo: null });
  return { clientId: merge.clientId, otherId: merge.otherId };
}
