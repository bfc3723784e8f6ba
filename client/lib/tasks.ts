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
export function createSharedTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let activeRun: Promise<Result> | null = null;
  return () => {
    activeRun ??= task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  };
}

/** Rejects if promise has not settled after timeoutMs. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`No result after timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
