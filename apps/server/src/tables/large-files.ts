import { takingTurns } from '../turns';

const LARGE_BYTES = 256 * 1024;
const inTurn = takingTurns();

export const inTurnIfLarge = <Result>(file: Buffer, work: () => Promise<Result>): Promise<Result> =>
  file.length < LARGE_BYTES ? work() : inTurn(work);
