import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { createScanFlow } from '../services/scan/scanFlow';
import { useRuntime } from './runtime';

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

  // In an effect, so that the camera is already unmounted: iOS does not vibrate while it runs.
  useEffect(() => {
    if (state.feedback === 'success') runtime.adapters.haptics.notifySuccess();
    if (state.feedback === 'error') runtime.adapters.haptics.notifyError();
  }, [runtime, state.feedback]);

  return { flow, state };
}

/** Has the screen reader speak `text` each time it changes. */
export function useAnnouncement(text) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Returns a function that replaces Scan with the correction form, so that Back leads to Home. */
export function useOpenCorrection() {
  const router = useRouter();
  return (params) => router.replace({ pathname: '/corrections/new', params });
}
