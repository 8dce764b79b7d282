const FIRST_WAIT_MS = 1000;

/** Doubles with each failure. The jitter keeps devices that lost the server together from returning together. */
export function backoffMs(failures: number, longestMs: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), longestMs) * (0.5 + Math.random() / 2);
}

/** Makes a function that runs the work given to it one piece at a time, in order. */
export function takingTurns(): <T>(work: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => undefined);
    return turn;
  };
}
