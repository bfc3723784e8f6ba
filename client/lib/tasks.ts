/**
 * Returns a function that requests a run of task. Runs never overlap, and all requests made
 * before a run starts share it. The promise settles with the run that started after the request.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}

/** Returns a function that starts task, or returns the promise of the run that is in progress. */
export function createSharedTask(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  return () => {
    activeRun ??= task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  };
}
