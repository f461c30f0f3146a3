import { coalesceCalls } from '../utils/coalesce.js';

/**
 * Brings what the phone holds up to date in the background. Nothing here rejects: the screens keep
 * their cached data, and the next event, reconnection or resume tries again.
 */
export function createSync({ sessionStore, session, sites, queue, queryClient, isRunning }) {
  function isActive() {
    const { phase, isExpired } = sessionStore.getState();
    return isRunning() && phase === 'active' && !isExpired;
  }

  const refreshProfile = coalesceCalls(async () => {
    if (isRunning() && !sessionStore.getState().isExpired) await session.refresh().catch(() => {});
  });

  // Coalesced, because an administrator gets one event for each scan of a shift change.
  const refreshQueries = coalesceCalls(async () => {
    if (isActive()) await queryClient.invalidateQueries();
  });

  function refreshAccount() {
    refreshProfile();
    if (isActive()) sites.refresh();
  }

  return {
    refreshProfile,
    refreshAccount,
    refreshQueries,

    /** Not coalesced: a screen that opens right after a save must already find its query stale. */
    handleMutationSuccess() {
      if (!isActive()) return;
      queryClient.invalidateQueries();
      refreshAccount();
    },

    refreshAll() {
      queue.flush();
      refreshAccount();
      refreshQueries();
    },
  };
}
