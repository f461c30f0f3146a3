import { resolveLanguage } from '../locales/languages.js';
import { createConnectivityStore } from '../stores/connectivity.js';
import { createFilters } from '../stores/filters.js';
import { createPreferences } from '../stores/preferences.js';
import { createApiClient } from './apiClient.js';
import { createDeviceKeys } from './deviceKeys.js';
import { createDisplayCodes } from './displayCodes.js';
import { createHistoryCache } from './historyCache.js';
import { startLifecycle } from './lifecycle.js';
import { createLiveEvents } from './liveEvents.js';
import { createPresenceCache } from './presenceCache.js';
import { createQueryClient } from './queryClient.js';
import { createRecordQueue } from './recordQueue.js';
import { createServerClock } from './serverClock.js';
import { createSessionActions } from './sessionActions.js';
import { createSessionState } from './sessionState.js';
import { createSiteCache } from './siteCache.js';
import { createSync } from './sync.js';

const ACCOUNT_REJECTION_REASONS = ['device_revoked', 'account_inactive'];

/**
 * Builds the stores and services of one phone from its adapters. Nothing runs before `start()`.
 * `getText` is i18next's `t`.
 */
export function createRuntime(adapters, { getText = (key) => key } = {}) {
  const { storage, secureStorage } = adapters;
  let activeRun = null;

  const clock = createServerClock(adapters);
  const deviceKeys = createDeviceKeys(adapters);
  const preferences = createPreferences(storage);
  const filters = createFilters();
  const connectivityStore = createConnectivityStore();
  const queryClient = createQueryClient({ onMutationSuccess: () => sync.handleMutationSuccess() });
  const sessionState = createSessionState({ storage, secureStorage, deviceKeys, onUserChange });
  const { getToken, store: sessionStore } = sessionState;

  // i18next's current language changes only after React renders, too late for a store subscriber.
  function translate(key, options) {
    const { language } = preferences.store.getState();
    return getText(key, {
      ...options,
      lng: resolveLanguage(language, adapters.locale.getLanguageTags()),
    });
  }

  const api = createApiClient({
    baseUrl: adapters.config.apiUrl,
    httpAdapter: adapters.httpAdapter,
    clock,
    getToken,
    onUnreachable: () => connectivityStore.setState({ isServerReachable: false }),
    onResponse(response) {
      connectivityStore.setState({ isServerReachable: true });
      sessionState.handleResponse(response);
      // The account's status, role or device has changed since `/me` was last read.
      if (response.error?.status === 403) sync.refreshProfile();
    },
  });
  const history = createHistoryCache({ api, storage, clock });
  const sites = createSiteCache({ api, storage });
  const presence = createPresenceCache({ api, storage, clock });
  const queue = createRecordQueue({
    api,
    storage,
    clock,
    canUpload: () => !sessionStore.getState().isExpired,
    onDrained: () => sync.refreshQueries(),
    onVerdict(record) {
      if (ACCOUNT_REJECTION_REASONS.includes(record.reason)) sync.refreshProfile();
      return history.addRecord(record);
    },
  });
  const displayCodes = createDisplayCodes({ api, clock, storage });
  const session = createSessionActions({ api, sessionState, deviceKeys, queue, displayCodes });
  const isRunning = () => activeRun !== null;
  const sync = createSync({ sessionStore, session, sites, queue, queryClient, isRunning });
  const liveEvents = createLiveEvents({
    adapters,
    api,
    getToken,
    connectivityStore,
    sync,
    translate,
  });

  const stores = {
    session: sessionStore,
    preferences: preferences.store,
    filters: filters.store,
    connectivity: connectivityStore,
    queue: queue.store,
    history: history.store,
    sites: sites.store,
  };

  // Exports and rosters hold other people's data. A failure to delete them must not prevent signing out.
  const deleteFileCopies = () => adapters.files.deleteCopies().catch(() => {});

  async function onUserChange(me) {
    queue.close();
    queryClient.getQueryCache().clear();
    filters.reset();
    await Promise.all(
      me
        ? [queue.open(me.id), history.open(me.id), sites.open(me.orgId), presence.open(me.id)]
        : [history.clear(), sites.clear(), presence.clear(), deleteFileCopies()],
    );
  }

  return {
    adapters,
    api,
    clock,
    queryClient,
    stores,
    session,
    preferences,
    filters,
    queue,
    history,
    sites,
    presence,
    deviceKeys,
    displayCodes,

    /** Restores what is stored, with no request, and then starts uploading and refreshing. */
    async start() {
      const run = {};
      activeRun = run;
      await Promise.all([clock.load(), preferences.load()]);
      if (activeRun === run) await sessionState.load();
      if (activeRun !== run) return;
      run.stop = startLifecycle({
        adapters,
        stores,
        clock,
        sessionState,
        deviceKeys,
        liveEvents,
        sync,
        translate,
      });
    },

    stop() {
      activeRun?.stop?.();
      activeRun = null;
      queue.close();
      sessionStore.setState(sessionStore.getInitialState());
    },
  };
}
