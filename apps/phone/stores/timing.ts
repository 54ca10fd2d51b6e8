export const TIMING = {
  pollMs: 3000,
  /** How long a form waits for its answer before it closes with the write still queued. */
  formWaitMs: 8000,
  firstRetryMs: 1000,
  longestRetryMs: 30_000,
  /** Changes to the cache within this time are stored together. */
  storeAfterMs: 400,
};
export type Timing = typeof TIMING;

export const retryDelay = (timing: Timing, failures: number): number =>
  Math.min(timing.longestRetryMs, timing.firstRetryMs * 2 ** (failures - 1));

/**
 * Runs a job one at a time. Callers who come during a run share the next one,
 * so each is answered by a run that began after it asked.
 */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let next: Promise<void> | null = null;
  const start = () => {
    next = null;
    running = job().finally(() => (running = null));
    return running;
  };
  return () => next ?? (running ? (next = running.then(start, start)) : start());
}
