import { CLIENT_DEFAULTS, UNFINISHED_STATUSES } from '@fleet/domain';
import type { Write } from '../db/scope';
import { forbiddenByRule } from '../errors';
import { forgetClientsInImports } from '../platform/erasure';
import { bookingsOf } from './history-queries';
import { familyOf } from './merge-queries';
import { resolveClient } from './queries';
import { clientColumns } from './rows';

const NOBODY = { ...CLIENT_DEFAULTS, firstName: 'Erased', lastName: 'client', archived: true };

/** Removes who the client is, from every record merged into them too. Amounts and issued invoices stay. */
export async function eraseClient(tx: Write, id: string): Promise<void> {
  const client = await resolveClient(tx, id);
  const unfinished = await bookingsOf(tx, client.id)
    .select('id')
    .where('status', 'in', UNFINISHED_STATUSES)
    .limit(1)
    .executeTakeFirst();
  if (unfinished) {
    throw forbiddenByRule(
      'unfinished_rental',
      'This client has a booking that is not finished. Complete or cancel it first.',
    );
  }

  const family = await familyOf(tx, client.id);
  await forgetClientsInImports(tx, family);
  for (const member of family) {
    await tx.patch('clients', member, { ...clientColumns(tx, NOBODY), doNotRent: null, erased: 1 });
    await tx.update('clientMerges').set({ undo: null }).where('clientId', '=', member).execute();
    await tx.deleteFrom('clientExternalIds').where('recordId', '=', member).execute();
  }
  // A booking's notes are where a delivery address or a second phone number gets typed.
  await tx.update('bookings').set({ notes: '' }).where('clientId', '=', client.id).execute();
}
