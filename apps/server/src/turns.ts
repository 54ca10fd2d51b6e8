/** Gives a function that runs work one piece at a time, for work of which two at once would not fit in memory. */
export function takingTurns(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = lastTurn.then(work);
    lastTurn = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
