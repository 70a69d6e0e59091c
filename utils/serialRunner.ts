export type SerialRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once the one before it has resolved or rejected. */
export function createSerialRunner(): SerialRunner {
  let lastRun: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = lastRun.then(task);
    lastRun = run.catch(() => undefined);
    return run;
  };
}
