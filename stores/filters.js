import { createStore } from 'zustand/vanilla';

// A null anchorDate follows today, so an app that is resumed next week shows that week.
export const CURRENT_WEEK = { unit: 'week', anchorDate: null };

/** The period that each of History and Hours shows. */
export function createFilters() {
  const store = createStore(() => ({ history: CURRENT_WEEK, hours: CURRENT_WEEK }));
  return {
    store,
    setPeriod: (screenName, period) => store.setState({ [screenName]: period }),
    reset: () => store.setState(store.getInitialState()),
  };
}
