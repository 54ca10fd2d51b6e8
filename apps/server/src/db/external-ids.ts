import { GETAROUND } from '@fleet/domain';
import { forbiddenByRule } from '../errors';
import type { Write } from './scope';

/** An `externalId` that a person types is the record's id on Getaround. */
export async function retypeExternalId(
  tx: Write,
  table: 'vehicleExternalIds' | 'clientExternalIds',
  recordId: string,
  { before, after }: { before: string | null; after: string | null },
): Promise<void> {
  if (before === after) return;
  const stale = [before, after].filter((externalId) => externalId !== null);
  await tx.deleteFrom(table).where('recordId', '=', recordId).where('externalId', 'in', stale).execute();
  if (after === null) return;

  const taken = await tx
    .from(table)
    .select('recordId')
    .where('source', '=', GETAROUND)
    .where('externalId', '=', after)
    .executeTakeFirst();
  if (taken)
    throw forbiddenByRule('external_id_taken', 'Another record already has this platform id.', 'externalId');
  await tx.insert(table, [{ source: GETAROUND, externalId: after, recordId }]);
}
