/** A clock that moves only when `advance` or `setTime` is called. */
export function createManualClock(startTime) {
  const timers = new Map();
  let elapsedMs = 0;
  let timeAtZero = startTime;
  let lastTimerId = 0;

  function findNextTimer(untilElapsedMs) {
    let next;
    for (const timer of timers.values()) {
      if (timer.dueMs <= untilElapsedMs && (!next || timer.dueMs < next.dueMs)) next = timer;
    }
    return next;
  }

  return {
    now: () => timeAtZero + elapsedMs,
    setTimeout(callback, delayMs = 0) {
      lastTimerId += 1;
      timers.set(lastTimerId, { id: lastTimerId, callback, dueMs: elapsedMs + delayMs });
      return lastTimerId;
    },
    clearTimeout(id) {
      timers.delete(id);
    },

    /** Runs the timers that fall due within `durationMs`, in order, each at its own time. */
    async advance(durationMs) {
      const endMs = elapsedMs + durationMs;
      await flushPromises();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer.id);
        elapsedMs = Math.max(elapsedMs, timer.dueMs);
        timer.callback();
        await flushPromises();
      }
      elapsedMs = endMs;
    },
    /** Changes the wall clock only: as on a phone, timers keep their remaining delay. */
    setTime(time) {
      timeAtZero = time - elapsedMs;
    },
    getTimerCount: () => timers.size,
  };
}

const PROMISE_CHAIN_DEPTH = 50;

// A timer's callback may await before it sets its next timer. A macrotask would flush those promises
// too, but costs a millisecond per timer, and an hour of one-second ticks is 3,600 timers.
async function flushPromises() {
  for (let depth = 0; depth < PROMISE_CHAIN_DEPTH; depth += 1) await null;
}
