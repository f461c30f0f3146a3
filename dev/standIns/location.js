import { createPermission } from './permission.js';

const FIX_INTERVAL_MS = 1000;

export function createLocation(clock) {
  const permission = createPermission();
  const watches = new Set();
  let position = null;
  let isPrecise = true;
  let areServicesEnabled = true;
  let fixCount = 0;

  function sendFix(watch) {
    if (!position || !areServicesEnabled || !watches.has(watch)) return;
    const { lat, lng, accuracyM = 10, mocked = false, ageMs = 0 } = position;
    fixCount += 1;
    watch.onFix({ lat, lng, accuracyM, mocked, timestamp: clock.now() - ageMs });
  }

  function scheduleFix(watch) {
    watch.timerId = clock.setTimeout(() => {
      scheduleFix(watch);
      sendFix(watch);
    }, FIX_INTERVAL_MS);
  }

  return {
    ...permission,
    getPermission: async () => ({ status: await permission.getPermission(), isPrecise }),
    requestPermission: async () => ({ status: await permission.requestPermission(), isPrecise }),
    hasServicesEnabled: async () => areServicesEnabled,
    watchPosition(onFix, onError) {
      const watch = { onFix, onError };
      watches.add(watch);
      scheduleFix(watch);
      Promise.resolve().then(() => sendFix(watch));
      return () => {
        watches.delete(watch);
        clock.clearTimeout(watch.timerId);
      };
    },

    /** `null` is a phone that gets no fix. `ageMs` makes each fix a cached one of that age. */
    setPosition(newPosition) {
      position = newPosition;
      [...watches].forEach(sendFix);
    },
    setPrecise(value) {
      isPrecise = value;
    },
    setServicesEnabled(value) {
      areServicesEnabled = value;
    },
    failWatches: (error) => [...watches].forEach((watch) => watch.onError(error)),
    getWatchCount: () => watches.size,
    getFixCount: () => fixCount,
  };
}
