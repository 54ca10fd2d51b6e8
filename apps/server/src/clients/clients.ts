import { randomUUID } from 'node:crypto';
import {
  CLIENT_DEFAULTS,
  fullName,
  toIso,
  type ClientPatch,
  type DoNotRent,
  type NewClient,
} from '@fleet/domain';
import { retypeExternalId } from '../db/external-ids';
import type { Write } from '../db/scope';
import { forbiddenByRule } from '../errors';
import { familyOf } from './merge-queries';
import { resolveClient } from './queries';
import { clientColumns, clientFieldsOf, newClientRow, presentClient } from './rows';
import type { ClientRow } from './tables';

/** An edit that was queued before an erasure must not bring the details back. */
export function refuseErased(client: ClientRow): void {
  if (client.erased)
    throw forbiddenByRule('client_erased', 'This client was erased, and can no longer be changed.');
}

export function markColumn(tx: Write, mark: ClientPatch['doNotRent']): { doNotRent?: string | null } {
  if (!mark) return mark === null ? { doNotRent: null } : {};
  return {
    doNotRent: JSON.stringify({ ...mark, by: tx.actor?.email ?? '', at: toIso(tx.now) } satisfies DoNotRent),
  };
}

export async function addClient(
  tx: Write,
  { id = randomUUID(), doNotRent, ...given }: NewClient,
): Promise<string> {
  const row = newClientRow(tx, id, { ...CLIENT_DEFAULTS, ...given });
  await tx.insert('clients', [{ ...row, ...markColumn(tx, doNotRent) }]);
  await retypeExternalId(tx, 'clientExternalIds', id, { before: null, after: row.externalId });
  return id;
}

export async function editClient(tx: Write, id: string, { doNotRent, ...patch }: ClientPatch): Promise<void> {
  const before = await resolveClient(tx, id);
  refuseErased(before);
  const columns = clientColumns(tx, { ...clientFieldsOf(before), ...patch });
  // A form may send the mark back as it was, which keeps its author and date.
  const sameMark = doNotRent?.reason === presentClient(before).doNotRent?.reason;
  await tx.patch('clients', before.id, { ...columns, ...(!sameMark && markColumn(tx, doNotRent)) });
  await retypeExternalId(tx, 'clientExternalIds', before.id, {
    before: before.externalId,
    after: columns.externalId,
  });
  // A booking shows its client's name.
  if (fullName(columns) !== fullName(before))
    await tx.update('bookings').where('clientId', '=', before.id).execute();
}

export async function deleteClient(tx: Write, id: string): Promise<void> {
  const client = await resolveClient(tx, id);
  const invoice = await tx
    .from('invoices')
    .select('id')
    .where('clientId', '=', client.id)
    .limit(1)
    .executeTakeFirst();
  if (client.bookingCount > 0 || invoice) {
    throw forbiddenByRule(
      'has_bookings',
      `This client has ${invoice ? 'invoices' : 'bookings'}, so they can only be archived.`,
    );
  }
  await tx.remove('clients', await familyOf(tx, client.id));
}
