import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen up until `hide` is called, so the first frame is the right screen. */
export function createSplash() {
  preventAutoHideAsync();
  return { hide: () => hideAsync() };
}
