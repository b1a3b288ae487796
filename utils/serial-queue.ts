export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after all earlier ones have settled. */
export function createSerialQueue(): SerialQueue {
  let lastRun: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = lastRun.then(task);
    lastRun = run.catch(() => undefined);
    return run;
  };
}
