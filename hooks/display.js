import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from './runtime';

/** Returns `{ isLoading, codes, isRevoked, isConnected }`, and tops the codes up while mounted. */
export function useDisplayCodes() {
  const { displayCodes } = useRuntime();
  useEffect(() => {
    displayCodes.start();
    return displayCodes.stop;
  }, [displayCodes]);
  return useStore(displayCodes.store);
}

/** Keeps the screen awake, allows rotation and ignores Android's back button while mounted. */
export function useKioskMode() {
  const { keepAwake, orientation } = useRuntime().adapters;
  useEffect(() => {
    keepAwake.activate();
    orientation.allowRotation();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => {
      backSubscription.remove();
      orientation.lockPortrait();
      keepAwake.deactivate();
    };
  }, [keepAwake, orientation]);
}
