import { createListeners } from '../../utils/listeners.js';

export function createConnectivity() {
  const listeners = createListeners();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return listeners.subscribe(listener);
    },

    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      listeners.notify(isOnline);
    },
  };
}

export function createAppState() {
  const listeners = createListeners();
  let state = 'active';
  return {
    getState: () => state,
    subscribe: listeners.subscribe,

    setState(newState) {
      state = newState;
      listeners.notify(state);
    },
  };
}

export function createLocale({ languageTags = ['en-GB'], timeZone = 'UTC', is24Hour = true } = {}) {
  const settings = { languageTags, timeZone, is24Hour };
  const createSetter = (name) => (value) => {
    settings[name] = value;
  };
  return {
    getLanguageTags: () => settings.languageTags,
    getTimeZone: () => settings.timeZone,
    uses24HourClock: () => settings.is24Hour,

    setLanguageTags: createSetter('languageTags'),
    setTimeZone: createSetter('timeZone'),
    set24HourClock: createSetter('is24Hour'),
  };
}
