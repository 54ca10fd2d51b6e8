const LARGE_BYTES = 256 * 1024;

let lastTurn: Promise<unknown> = Promise.resolve();

/** Works on one large file at a time in this process, because two at the limits would not fit its memory. */
export function inTurnIfLarge<Result>(file: Buffer, work: () => Promise<Result>): Promise<Result> {
  if (file.length < LARGE_BYTES) return work();
  const result = lastTurn.then(work);
  lastTurn = result.then(
    () => undefined,
    () => undefined,
  );
  return result;
}
