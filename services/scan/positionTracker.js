import { SECOND_MS } from '../../utils/duration.js';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;
const MAXIMUM_FIX_AGE_MS = 30 * SECOND_MS;
export const SETTLED_ACCURACY_M = 50;

const isSettled = (fix) => fix.accuracyM <= SETTLED_ACCURACY_M;

/** Owns the location watch. `onStatusChange` gets 'idle', 'searching' or 'ready'. */
export function createPositionTracker({ location, clock, onStatusChange }) {
  let fixes = [];
  let stopWatch = null;
  let endWait = null;

  // A platform stamps a fix with the phone's clock or with satellite time, and those can differ.
  function isFresh({ timestamp }) {
    const references = [clock.getPhoneTime(), clock.now()];
    return references.some((now) => Math.abs(now - timestamp) <= MAXIMUM_FIX_AGE_MS);
  }

  /** Returns the newest settled fix, else the most accurate one. `fixes` is newest first. */
  function findBestFix() {
    const freshFixes = fixes.filter(isFresh);
    return (
      freshFixes.find(isSettled) ??
      freshFixes.sort((first, second) => first.accuracyM - second.accuracyM)[0]
    );
  }

  function handleFix(fix) {
    if (!(fix.accuracyM > 0) || !isFresh(fix)) return;
    fixes = [fix, ...fixes.filter(isFresh)];
    if (!isSettled(fix)) return;
    onStatusChange('ready');
    endWait?.();
  }

  function stop() {
    endWait?.();
    stopWatch?.();
    stopWatch = null;
    fixes = [];
    onStatusChange('idle');
  }

  function start() {
    if (stopWatch) return;
    onStatusChange('searching');
    stopWatch = location.watchPosition(handleFix, stop);
  }

  /** Resolves to a settled fix, or after the timeout to the best usable one, or to undefined. */
  function waitForFix() {
    start();
    const bestFix = findBestFix();
    if (bestFix && isSettled(bestFix)) return Promise.resolve(bestFix);
    return new Promise((resolve) => {
      const timerId = clock.setTimeout(() => endWait(), FIX_TIMEOUT_MS);
      endWait = () => {
        endWait = null;
        clock.clearTimeout(timerId);
        resolve(findBestFix());
      };
    });
  }

  return { start, stop, waitForFix };
}
