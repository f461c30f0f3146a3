import { createStore } from 'zustand/vanilla';

import { getFirstMissingWindow, mergeCodes } from '../utils/displayCodes.js';
import { MINUTE_MS } from '../utils/duration.js';
import { createStoredValue } from './storedValue.js';

const TOP_UP_INTERVAL_MS = MINUTE_MS;
const INITIAL_STATE = { isLoading: true, codes: null, isRevoked: false, isConnected: true };

const isValidStoredState = ({ codes, isRevoked }) =>
  isRevoked === true ||
  (Array.isArray(codes.macs) &&
    codes.utcOffsets.length > 0 &&
    Number.isInteger(codes.firstWindow) &&
    codes.rotationSec > 0);

/** Keeps a display's next 24 hours of codes in `store` and on disk. */
export function createDisplayCodes({ api, clock, storage }) {
  const store = createStore(() => INITIAL_STATE);
  const storedState = createStoredValue(storage, 'displayCodes', { isValid: isValidStoredState });
  let timerId = null;
  let abortController = null;

  function save({ codes = null, isRevoked = false }) {
    store.setState({ codes, isRevoked, isLoading: false, isConnected: true });
    return storedState.tryWrite({ codes, isRevoked });
  }

  async function fetchMissingCodes(signal) {
    const { codes } = store.getState();
    const query = { fromWindow: getFirstMissingWindow(codes, clock.now()) };
    try {
      const received = await api.call('getDisplayCodes', { query, signal });
      if (!signal.aborted) await save({ codes: mergeCodes(codes, received, clock.now()) });
    } catch (error) {
      if (signal.aborted) return;
      // Revocation erases the codes, so that an offline restart cannot show them again.
      if (error.status === 401) await save({ isRevoked: true });
      else store.setState({ isLoading: false, isConnected: false });
    }
  }

  async function topUp(signal) {
    if (signal.aborted || store.getState().isRevoked) return;
    timerId = clock.setTimeout(() => topUp(signal), TOP_UP_INTERVAL_MS);
    await fetchMissingCodes(signal);
  }

  function stop() {
    abortController?.abort();
    clock.clearTimeout(timerId);
  }

  /** Loads the stored codes, tops them up at once and then once a minute. */
  async function start() {
    stop();
    abortController = new AbortController();
    const { signal } = abortController;
    if (store.getState().isLoading) {
      const state = await storedState.read();
      if (state && !signal.aborted) store.setState({ ...state, isLoading: false });
    }
    await topUp(signal);
  }

  return {
    store,
    start,
    stop,
    replace: (codes) => save({ codes }),

    async clear() {
      stop();
      store.setState(INITIAL_STATE);
      await storedState.remove();
    },
  };
}
