import { createStore } from 'zustand/vanilla';

import { coalesceCalls } from '../utils/coalesce.js';
import { createStoredValue } from './storedValue.js';

// Someone is standing at the door. After this long the record is saved and the server checks it.
const SITE_FETCH_TIMEOUT_MS = 3000;

const isSite = (site) => [site.lat, site.lng, site.radiusM].every(Number.isFinite);

/** The organisation's sites, kept on the phone so that the distance check works offline. */
export function createSiteCache({ api, storage }) {
  const store = createStore(() => ({ sites: [] }));
  const storedSites = createStoredValue(storage, 'sites', {
    isValid: ({ sites }) => sites.every(isSite),
  });
  let orgId = null;

  return {
    store,

    async open(newOrgId) {
      orgId = newOrgId;
      const cache = await storedSites.read();
      store.setState({ sites: cache?.orgId === orgId ? cache.sites : [] });
    },

    async clear() {
      orgId = null;
      store.setState({ sites: [] });
      await storedSites.tryRemove();
    },

    /** Never rejects: when the request fails, the cached sites stay. */
    refresh: coalesceCalls(async () => {
      const requestOrgId = orgId;
      const sites = await api.listAll('listSites').catch(() => null);
      if (!sites || orgId !== requestOrgId) return;
      store.setState({ sites });
      await storedSites.tryWrite({ orgId, sites });
    }),

    /** Resolves to the cached site, else to the server's, else to null. */
    async findSite(id) {
      return (
        store.getState().sites.find((site) => site.id === id) ??
        api.call('getSite', { params: { id }, timeoutMs: SITE_FETCH_TIMEOUT_MS }).catch(() => null)
      );
    },
  };
}
