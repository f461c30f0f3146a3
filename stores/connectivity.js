import { createStore } from 'zustand/vanilla';

export function createConnectivityStore() {
  return createStore(() => ({ hasNetwork: true, isServerReachable: true, isLive: false }));
}

export function selectIsOnline(state) {
  return state.hasNetwork && state.isServerReachable;
}
