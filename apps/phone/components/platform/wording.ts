import { formatCount, type SyncProgress, type SyncRunSummary } from '@fleet/domain';

/** Rentals that could not be imported, as opposed to those with nothing new. */
export const problemsOf = (run: SyncRunSummary) => run.skipped - run.unchanged;

/** `2 imported · 1 updated` */
export function resultOf(run: SyncRunSummary): string {
  if (run.status !== 'done') return run.status === 'failed' ? 'Failed' : 'Under way';
  const counts = { imported: run.imported, updated: run.updated, skipped: problemsOf(run) };
  const parts = Object.entries(counts).filter(([, count]) => count > 0);
  return parts.map(([what, count]) => `${formatCount(count)}\u00a0${what}`).join(' · ') || 'Nothing new';
}

export function timeLeft({ secondsLeft }: SyncProgress): string {
  const minutes = Math.round(secondsLeft / 60);
  if (secondsLeft < 60) return 'Under a minute left';
  return minutes < 60
    ? `About ${minutes} min left`
    : `About ${Math.floor(minutes / 60)} h ${minutes % 60} min left`;
}

export const JOIN_RULE =
  'The platform’s dates and amount are kept, unless yours is invoiced. Your client, notes, inspections and invoice stay. You can undo this.';
