import { createStore } from 'zustand/vanilla';

import { createStoredValue } from '../services/storedValue.js';

const DEFAULT_PREFERENCES = { theme: 'system', language: 'system', reminderHours: null };
const THEMES = ['system', 'light', 'dark'];

/** Choices that belong to the phone, not to an account, and so outlive a sign-out. */
export function createPreferences(storage) {
  const store = createStore(() => DEFAULT_PREFERENCES);
  const storedPreferences = createStoredValue(storage, 'preferences', {
    isValid: (data) => THEMES.includes(data.theme) && typeof data.language === 'string',
  });

  return {
    store,
    async load() {
      store.setState({ ...(await storedPreferences.read()) });
    },
    update(changes) {
      store.setState(changes);
      return storedPreferences.tryWrite(store.getState());
    },
  };
}
