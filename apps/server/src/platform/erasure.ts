import { GETAROUND } from '@fleet/domain';
import type { Write } from '../db/scope';
import { forgetDrivers } from './getaround/parties';
import { forgetNotesInJoins } from './joins/snapshot';

/** Removes every personal detail that the import holds of these clients, and keeps a sync from bringing it back. */
export async function forgetClientsInImports(tx: Write, clientIds: readonly string[]): Promise<void> {
  const drivers = await tx
    .from('clientExternalIds')
    .select(['externalId', 'recordId'])
    .where('source', '=', GETAROUND)
    .where('recordId', 'in', clientIds)
    .execute();
  await forgetDrivers(tx, drivers);
  await forgetNotesInJoins(tx, clientIds);
  await tx
    .update('platformRentals')
    .set({ nameHash: null })
    .where('matchedClientId', 'in', clientIds)
    .execute();
}
