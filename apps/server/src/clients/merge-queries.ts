import { readInBatches } from '../db/batches';
import type { Scope } from '../db/scope';

/** The merges that made this client and still stand, newest first: its own, and those of the records it took in. */
export async function standingMerges(scope: Scope, clientId: string) {
  const into = (ids: string[]) =>
    readInBatches(ids, (batch) =>
      scope
        .from('clientMerges')
        .select(['id', 'clientId', 'otherId', 'clock', 'at', 'by'])
        .where('clientId', 'in', batch)
        .where('undo', 'is not', null)
        .execute(),
    );
  const merges = [];
  for (
    let found = await into([clientId]);
    found.length > 0;
    found = await into(found.map(({ otherId }) => otherId))
  ) {
    merges.push(...found);
  }
  return merges.sort((a, b) => b.clock - a.clock);
}

/** The ids of a client and of every record that answers as it. */
export async function familyOf(scope: Scope, clientId: string): Promise<string[]> {
  const family = [clientId];
  for (const id of family) {
    const merged = await scope.from('clients').select('id').where('mergedIntoId', '=', id).execute();
    family.push(...merged.map((row) => row.id));
  }
  return family;
}
