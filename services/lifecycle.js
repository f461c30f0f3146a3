import { startReminder } from './reminder.js';

// Late enough for the first screen to have been drawn, early enough to precede a scan.
const WARM_UP_DELAY_MS = 1000;
const LIVE_PHASES = ['pending', 'needsTransfer', 'active'];

function followSession({ stores, clock, deviceKeys, liveEvents, sync }) {
  let warmUpTimerId;

  function handleChange(state, previous) {
    const hasChanged = (name) => state[name] !== previous[name];
    if (LIVE_PHASES.includes(state.phase) && !state.isExpired) liveEvents.open();
    else liveEvents.close();
    if (hasChanged('phase') || hasChanged('isExpired')) sync.refreshAll();
    if (hasChanged('canScan') && state.canScan) {
      clock.clearTimeout(warmUpTimerId);
      warmUpTimerId = clock.setTimeout(deviceKeys.warmUp, WARM_UP_DELAY_MS);
    }
  }

  const unsubscribe = stores.session.subscribe(handleChange);
  handleChange(stores.session.getState(), {});
  return () => {
    unsubscribe();
    clock.clearTimeout(warmUpTimerId);
    liveEvents.close();
  };
}

function followConnectivity({ adapters, stores, liveEvents, sync }) {
  return adapters.connectivity.subscribe((hasNetwork) => {
    const hasReconnected = hasNetwork && !stores.connectivity.getState().hasNetwork;
    stores.connectivity.setState({ hasNetwork });
    if (!hasReconnected) return;
    stores.connectivity.setState({ isServerReachable: true });
    liveEvents.reconnect();
    sync.refreshAll();
  });
}

function followAppState({ adapters, clock, sessionState, liveEvents, sync }) {
  let wasInBackground = adapters.appState.getState() === 'background';
  return adapters.appState.subscribe((appState) => {
    clock.save();
    if (appState === 'background') wasInBackground = true;
    if (appState === 'active') sessionState.retryFailedLoad();
    if (appState !== 'active' || !wasInBackground) return;
    wasInBackground = false;
    liveEvents.reconnect();
    sync.refreshAll();
  });
}

/** Starts everything that reacts to the session, the network and the app's state. Returns its stop. */
export function startLifecycle(dependencies) {
  const { adapters, stores, clock, translate } = dependencies;
  const stopFunctions = [
    followConnectivity(dependencies),
    followAppState(dependencies),
    followSession(dependencies),
    startReminder({
      stores,
      clock,
      translate,
      notifications: adapters.notifications,
      appState: adapters.appState,
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
