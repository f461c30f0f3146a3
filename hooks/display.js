import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from './runtime';

// These effects follow focus, not mounting: a link can stack a second Display screen, whose
// removal must not leave the first one stopped.

/** Returns `{ isLoading, codes, isRevoked, isConnected }`, and tops the codes up while focused. */
export function useDisplayCodes() {
  const { displayCodes } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      displayCodes.start();
      return displayCodes.stop;
    }, [displayCodes]),
  );
  return useStore(displayCodes.store);
}

/** Keeps the screen awake, allows rotation and ignores Android's back button while focused. */
export function useKioskMode() {
  const { keepAwake, orientation } = useRuntime().adapters;
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      orientation.allowRotation();
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => {
        backSubscription.remove();
        orientation.lockPortrait();
        keepAwake.deactivate();
      };
    }, [keepAwake, orientation]),
  );
}
