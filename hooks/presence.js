import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { MINUTE_MS } from '../utils/duration';
import { PAIRING_WINDOW_MS } from '../utils/timesheet';
import { useNow, useRuntime, useSites } from './runtime';

/** Renews the stored presence list each minute and on resume, rather than at every scan's event. */
export function usePresenceSnapshotRefresh() {
  const { presence } = useRuntime();
  const now = useNow();
  useEffect(() => {
    presence.refresh();
  }, [presence, now]);
}

/** Returns the stored list for `siteId`, unless every entry in it has passed the pairing limit. */
function usePresenceSnapshot(siteId) {
  const snapshot = useStore(useRuntime().presence.store, (state) => state.snapshot);
  const site = useSites().find(({ id }) => id === siteId);
  const now = useNow();
  if (!snapshot || now - snapshot.loadedAt > PAIRING_WINDOW_MS) return undefined;
  if (!siteId) return snapshot;
  return (
    site && { ...snapshot, items: snapshot.items.filter(({ siteName }) => siteName === site.name) }
  );
}

/** `data` is `{ items, loadedAt }`: the server's list, or the stored one when no newer one loads. */
export function usePresence(siteId) {
  const { presence } = useRuntime();
  const snapshot = usePresenceSnapshot(siteId);
  const { data, error, refetch } = useQuery({
    queryKey: ['presence', siteId],
    queryFn: ({ signal }) => presence.fetchList({ siteId, signal }),
    // An open entry that passes the pairing limit raises no live event.
    refetchInterval: MINUTE_MS,
  });
  const usesSnapshot = !data || (error && snapshot?.loadedAt > data.loadedAt);
  return { data: usesSnapshot ? snapshot : data, error, refetch };
}
