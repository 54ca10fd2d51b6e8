import type { SyncRun } from '@fleet/domain';
import type { Database } from '../../db/database';
import type { Write } from '../../db/scope';
import { applyRentals } from '../reconcile/apply';
import type { RentalBatch } from '../rental';
import { completeRun, openRun } from '../runs/log';
import { readRun } from '../runs/queries';

/** Plans, applies and logs rentals that are already at hand, as one run. Gives the run's id. */
export async function importRentals(tx: Write, batch: RentalBatch): Promise<string> {
  const run = await openRun(tx, 'file', batch.platform);
  await completeRun(tx, run, await applyRentals(tx, batch));
  return run.id;
}

class Rehearsal extends Error {
  constructor(readonly run: SyncRun) {
    super('Rolled back on purpose.');
  }
}

/** The real import, rolled back, so that a preview cannot differ from what follows it. */
export async function previewRentals(
  database: Database,
  businessId: string,
  batch: RentalBatch,
): Promise<SyncRun> {
  try {
    return await database.write(businessId, async (tx) => {
      // A sync may hold the lease. It gets its row back with everything else.
      await tx.deleteFrom('syncRuns').where('status', '=', 'running').execute();
      throw new Rehearsal(await readRun(tx, await importRentals(tx, batch)));
    });
  } catch (error) {
    if (!(error instanceof Rehearsal)) throw error;
    return { ...error.run, outcomes: error.run.outcomes.map((outcome) => ({ ...outcome, bookingId: null })) };
  }
}
