import { randomUUID } from 'node:crypto';
import {
  fullName,
  joinNotes,
  mergeChoices,
  mergedValues,
  sumAmounts,
  toIso,
  type ClientMerge,
  type ClientTotals,
  type MergePreview,
  type MergeRequest,
  field,
} from '@fleet/domain';
import type { Scope, Write } from '../db/scope';
import { forbiddenByRule } from '../errors';
import { refuseErased } from './clients';
import { invoicesOf } from './history-queries';
import { standingMerges } from './merge-queries';
import { resolveClient } from './queries';
import { clientColumns, clientFieldsOf, presentClient } from './rows';
import type { ClientRow, MergeUndo, MergedState } from './tables';
import { refreshClientTotals } from './totals-queries';

async function bothRecords(scope: Scope, id: string, otherId: string): Promise<[ClientRow, ClientRow]> {
  const [kept, other] = [await resolveClient(scope, id), await resolveClient(scope, otherId)];
  if (kept.id === other.id) throw forbiddenByRule('same_client', 'These are one client already.');
  [kept, other].forEach(refuseErased);
  return [kept, other];
}

export const mergedStateOf = (row: ClientRow): MergedState => ({
  ...clientFieldsOf(row),
  doNotRent: row.doNotRent,
});

/** Writes what a merge or its undoing decided about a client, and all that follows from it. */
export async function settleClient(
  tx: Write,
  id: string,
  { doNotRent, ...fields }: MergedState,
): Promise<void> {
  await tx.patch('clients', id, { ...clientColumns(tx, fields), doNotRent, mergedIntoId: null });
  // A booking shows its client's name.
  await tx.update('bookings').where('clientId', '=', id).execute();
  await refreshClientTotals(tx, [id]);
}

function addTotals(a: ClientTotals, b: ClientTotals): ClientTotals {
  const totals = { ...a };
  for (const key of Object.keys(a) as (keyof ClientTotals)[]) totals[key] = sumAmounts([a[key], b[key]]);
  return totals;
}

export async function previewMerge(scope: Scope, id: string, otherId: string): Promise<MergePreview> {
  const [keptRow, otherRow] = await bothRecords(scope, id, otherId);
  const [client, other] = [presentClient(keptRow), presentClient(otherRow)];
  return {
    client,
    other,
    values: mergedValues(client, other),
    choices: mergeChoices(client, other),
    notes: joinNotes(client.notes, other.notes),
    totals: addTotals(client.totals, other.totals),
    moves: { bookings: other.bookingCount, invoices: (await invoicesOf(scope, other.id).execute()).length },
  };
}

async function moveHistory(tx: Write, fromId: string, clientId: string): Promise<MergeUndo['moved']> {
  const move = async (table: 'bookings' | 'invoices') => {
    const rows = await tx
      .update(table)
      .set({ clientId })
      .where('clientId', '=', fromId)
      .returning('id')
      .execute();
    return rows.map((row) => row.id);
  };
  return {
    bookingIds: await move('bookings'),
    invoiceIds: await move('invoices'),
    externalIds: await tx
      .update('clientExternalIds')
      .set({ recordId: clientId })
      .where('recordId', '=', fromId)
      .returning(['source', 'externalId'])
      .execute(),
  };
}

/** `id` survives. The other record keeps its own details, for an undo, and answers as the survivor. */
export async function mergeClients(tx: Write, id: string, { otherId, values }: MergeRequest) {
  const [kept, other] = await bothRecords(tx, id, otherId);
  const before = mergedStateOf(kept);
  const after: MergedState = {
    notes: joinNotes(kept.notes, other.notes),
    ...mergedValues(kept, other, values),
    externalId: kept.externalId ?? other.externalId,
    archived: kept.archived === 1 && other.archived === 1,
    doNotRent: kept.doNotRent ?? other.doNotRent,
  };
  if (after.notes.length > field.TEXT_LIMITS.notes) {
    throw forbiddenByRule(
      'notes_too_long',
      'The two notes are too long to keep together. Shorten one first.',
    );
  }

  const moved = await moveHistory(tx, other.id, kept.id);
  await settleClient(tx, kept.id, after);
  await tx.patch('clients', other.id, { mergedIntoId: kept.id });
  await refreshClientTotals(tx, [other.id]);
  await tx.recordDeletion('clients', [other.id]);

  const mergeId = randomUUID();
  const undo: MergeUndo = { before, after: mergedStateOf(await tx.get('clients', kept.id)), moved };
  const stamp = { clock: tx.business.clock, at: tx.now, by: tx.actor?.email ?? '' };
  await tx.insert('clientMerges', [
    { id: mergeId, clientId: kept.id, otherId: other.id, ...stamp, undo: JSON.stringify(undo) },
  ]);
  return { mergeId, clientId: kept.id };
}

export async function listMerges(scope: Scope, id: string): Promise<ClientMerge[]> {
  const merges = await standingMerges(scope, (await resolveClient(scope, id)).id);
  const others = await scope.findAll(
    'clients',
    merges.map(({ otherId }) => otherId),
  );
  const names = new Map(others.map((other) => [other.id, fullName(other)]));
  return merges.map(({ clock, ...merge }, index) => ({
    ...merge,
    otherName: names.get(merge.otherId) ?? '',
    at: toIso(merge.at),
    canUndo: index === 0,
  }));
}
