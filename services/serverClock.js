import { MINUTE_MS } from '../utils/duration.js';
import { createStoredValue } from './storedValue.js';

const ROLLBACK_TOLERANCE_MS = 5 * MINUTE_MS;

/** The phone's clock, corrected by its last known offset from the server's. */
export function createServerClock({ clock: phoneClock, storage }) {
  const storedState = createStoredValue(storage, 'clock', {
    isValid: (data) => Number.isFinite(data.offsetMs) && Number.isFinite(data.latestSeenMs),
  });
  let offsetMs = 0;
  let latestSeenMs = 0;

  function now() {
    const correctedMs = phoneClock.now() + offsetMs;
    latestSeenMs = Math.max(latestSeenMs, correctedMs);
    return correctedMs;
  }

  function save() {
    now();
    return storedState.tryWrite({ offsetMs, latestSeenMs });
  }

  return {
    now,
    save,
    getPhoneTime: () => phoneClock.now(),
    setTimeout: (callback, delayMs) => phoneClock.setTimeout(callback, delayMs),
    clearTimeout: (timerId) => phoneClock.clearTimeout(timerId),
    hasRolledBack: () => now() < latestSeenMs - ROLLBACK_TOLERANCE_MS,

    async load() {
      const state = await storedState.read();
      if (state) ({ offsetMs, latestSeenMs } = state);
    },

    /**
     * The server read its clock between `sentAtMs` and `receivedAtMs` (phone time), which bounds
     * the offset. Moving it only as far as those bounds means that a slow response, or one that
     * the app receives after a suspension, cannot spoil a good offset.
     */
    synchronise({ serverTimeMs, sentAtMs, receivedAtMs }) {
      const minimumOffsetMs = serverTimeMs - receivedAtMs;
      const maximumOffsetMs = serverTimeMs - sentAtMs;
      offsetMs = Math.round(Math.max(minimumOffsetMs, Math.min(offsetMs, maximumOffsetMs)));
      latestSeenMs = serverTimeMs;
      save();
    },
  };
}
