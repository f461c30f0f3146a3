import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createScanFlow } from '../services/scan/scanFlow';
import { MINUTE_MS } from '../utils/duration';
import { getScanTime } from '../utils/timesheet';
import { useAppState, useClockValue, useRuntime } from './runtime';

// Long enough to read the result twice, and far shorter than the time to the next scan.
const RESULT_TIMEOUT_MS = 15 * MINUTE_MS;

/**
 * Vibrates once for each change of `feedback`. iOS does not vibrate while the camera runs, nor while
 * the fading Face ID prompt keeps the app inactive, so this waits for the render and for the app.
 */
function useVibration(feedback) {
  const { haptics } = useRuntime().adapters;
  const isActive = useAppState() === 'active';
  const playedFeedback = useRef(null);

  useEffect(() => {
    if (feedback === playedFeedback.current || (feedback && !isActive)) return;
    playedFeedback.current = feedback;
    if (feedback === 'success') haptics.notifySuccess();
    if (feedback === 'error') haptics.notifyError();
  }, [haptics, feedback, isActive]);
}

/**
 * Calls `onTimeout` when the result of `record` is old. Otherwise an app that is resumed at the end
 * of the shift would show the morning's result as if it were new. A rejection stays until it is read.
 */
export function useResultTimeout(record, onTimeout) {
  const endTime =
    record.serverStatus === 'rejected' ? Infinity : getScanTime(record) + RESULT_TIMEOUT_MS;
  const hasTimedOut = useClockValue(useCallback((now) => now >= endTime, [endTime]));
  useEffect(() => {
    if (hasTimedOut) onTimeout();
  }, [hasTimedOut, onTimeout]);
}

/** Runs a scan flow for as long as the screen has focus. Returns the flow and its state. */
export function useScanFlow() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [flow] = useState(() =>
    createScanFlow(runtime, {
      getPromptOptions: () => ({
        promptMessage: t('scan:lockPrompt'),
        cancelLabel: t('common:action.cancel'),
      }),
    }),
  );
  const state = useStore(flow.store);

  useFocusEffect(
    useCallback(() => {
      flow.open();
      return flow.close;
    }, [flow]),
  );

  useVibration(state.feedback);

  return { flow, state };
}

/** Returns a function that replaces Scan with the correction form, so that Back leads to Home. */
export function useOpenCorrection() {
  const router = useRouter();
  return (params) => router.replace({ pathname: '/corrections/new', params });
}
