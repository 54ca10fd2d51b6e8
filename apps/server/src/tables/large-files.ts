import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { takingTurns } from '../turns';

const LARGE_BYTES = 256 * 1024;
const HUGE_BYTES = 2 * 1024 * 1024;
const inTurn = takingTurns();

export const inTurnIfLarge = <Result>(file: Buffer, work: () => Promise<Result>): Promise<Result> =>
  file.length < LARGE_BYTES ? work() : inTurn(work);

/** As a workbook, it can take over 200 MB to read. */
export const isHuge = (file: Buffer): boolean => file.length >= HUGE_BYTES;

/**
 * V8 collects only when this thread needs room, and knows nothing of what another is about to take.
 * Threads started afterwards have `gc` as a global.
 */
export function collectGarbage(): void {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}
