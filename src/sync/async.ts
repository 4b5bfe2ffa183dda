/** Returns a function that shares one run of `task`, and runs it again only after a failure. */
export function memoiseTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let run: Promise<Result> | undefined;
  return () =>
    (run ??= task().catch((error: unknown) => {
      run = undefined;
      throw error;
    }));
}

/**
 * Returns a function that runs `task` one call at a time. Calls made during a run share a single
 * further run, so each call resolves after a run that started later than the call.
 */
export function coalesceTask(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  let nextRun: Promise<void> | undefined;

  function startRun(): Promise<void> {
    nextRun = undefined;
    currentRun = task().finally(() => (currentRun = undefined));
    return currentRun;
  }

  return () =>
    nextRun ?? (currentRun ? (nextRun = currentRun.then(startRun, startRun)) : startRun());
}
