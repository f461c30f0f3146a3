import { createStore } from 'zustand/vanilla';

import { coalesceCalls } from '../utils/coalesce.js';
import { createStoredValue } from './storedValue.js';

// About 500 KB. Android gives the app 6 MB in all, and the queue must always fit.
const MAXIMUM_STORED_COUNT = 3000;

const isSnapshot = ({ items, loadedAt }) =>
  Number.isFinite(loadedAt) && items.every(({ person, enteredAt }) => person.id && enteredAt);

/**
 * An administrator's last list of who is at work at all sites, kept on the phone for a roll call
 * without a connection. `snapshot` is `{ items, loadedAt }`, or null.
 */
export function createPresenceCache({ api, storage, clock }) {
  const store = createStore(() => ({ snapshot: null }));
  const storedSnapshot = createStoredValue(storage, 'presence', { isValid: isSnapshot });
  let userId = null;

  /** Loads every page, because a roll call must be complete. */
  async function fetchList({ siteId, signal } = {}) {
    const items = await api.listAll('listPresence', { query: { siteId }, signal });
    return { items, loadedAt: clock.now() };
  }

  return {
    store,
    fetchList,

    async open(newUserId) {
      userId = newUserId;
      const snapshot = await storedSnapshot.read();
      store.setState({ snapshot: snapshot?.userId === userId ? snapshot : null });
    },

    async clear() {
      userId = null;
      store.setState({ snapshot: null });
      await storedSnapshot.tryRemove();
    },

    /** Never rejects: when the request fails, the last snapshot stays. */
    refresh: coalesceCalls(async () => {
      const requestUserId = userId;
      const snapshot = await fetchList().catch(() => null);
      if (!snapshot || userId !== requestUserId) return;
      store.setState({ snapshot });
      if (snapshot.items.length > MAXIMUM_STORED_COUNT) await storedSnapshot.tryRemove();
      else await storedSnapshot.tryWrite({ userId, ...snapshot });
    }),
  };
}
