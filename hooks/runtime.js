import { useCallback, useContext, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { RuntimeContext } from '../contexts/RuntimeContext';
import { selectIsOnline } from '../stores/connectivity';
import { selectUnsentCount } from '../stores/queue';
import { MINUTE_MS } from '../utils/duration';
import { sortByScanTime } from '../utils/timesheet';
import { getCurrentDate } from '../utils/workday';

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useSession(selector) {
  return useStore(useRuntime().stores.session, selector);
}

export function usePreferences(selector) {
  return useStore(useRuntime().stores.preferences, selector);
}

export function useFilters(selector) {
  return useStore(useRuntime().stores.filters, selector);
}

export function useIsOnline() {
  return useStore(useRuntime().stores.connectivity, selectIsOnline);
}

export function useIsLive() {
  return useStore(useRuntime().stores.connectivity, (state) => state.isLive);
}

export function useUnsentCount() {
  return useStore(useRuntime().stores.queue, selectUnsentCount);
}

export function useSites() {
  return useStore(useRuntime().stores.sites, (state) => state.sites);
}

/**
 * Returns `selectValue(now)`, and re-renders only when that changes. The time is read at each
 * multiple of `intervalMs`, and on resume, since timers do not run in the background.
 * `selectValue` must be a stable function that returns a primitive.
 */
export function useClockValue(selectValue, intervalMs = MINUTE_MS) {
  const { clock, adapters } = useRuntime();
  const [value, setValue] = useState(() => selectValue(clock.now()));

  // A layout effect, so that no frame shows the value of the previous `selectValue`.
  useLayoutEffect(() => {
    let timerId;
    function updateValue() {
      const now = clock.now();
      setValue(selectValue(now));
      clock.clearTimeout(timerId);
      timerId = clock.setTimeout(updateValue, intervalMs - (now % intervalMs));
    }
    updateValue();
    const unsubscribe = adapters.appState.subscribe(updateValue);
    return () => {
      unsubscribe();
      clock.clearTimeout(timerId);
    };
  }, [adapters, clock, intervalMs, selectValue]);

  return value;
}

export function useNow(intervalMs = MINUTE_MS) {
  return useClockValue(Number, intervalMs);
}

const selectLastScannedAt = ({ records }) => sortByScanTime(records).at(-1)?.scannedAt;

/** Returns the current date as 'yyyy-MM-dd': the site's around a shift, otherwise the phone's. */
export function useToday() {
  const lastScannedAt = useStore(useRuntime().stores.history, selectLastScannedAt);
  return useClockValue(useCallback((now) => getCurrentDate(now, lastScannedAt), [lastScannedAt]));
}

/** Returns 'active', 'inactive' or 'background'. */
export function useAppState() {
  const { appState } = useRuntime().adapters;
  return useSyncExternalStore(appState.subscribe, appState.getState);
}
