/**
 * Wraps an async `task` so that only one run is in progress. Any number of calls during a run cause
 * one more run after it, and every call resolves when a run that started after it has ended.
 */
export function coalesceCalls(task) {
  let activeRun = null;
  let isRunRequested = false;

  async function runWhileRequested() {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRun = null;
    }
  }

  return function requestRun() {
    isRunRequested = true;
    // Starting in a microtask merges calls of the same tick, and lets `task` itself request a run.
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  };
}
