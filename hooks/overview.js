import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../utils/duration';
import { useRuntime } from './runtime';

export function useOverview() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['overview'],
    queryFn: ({ signal }) => api.call('getOverview', { signal }),
    // A display's contact raises no live event.
    refetchInterval: MINUTE_MS,
  });
}

/** Loads every page, because a roll call must be complete. `loadedAt` is epoch milliseconds. */
export function usePresence(siteId) {
  const { api, clock } = useRuntime();
  return useQuery({
    queryKey: ['presence', siteId],
    queryFn: async ({ signal }) => ({
      items: await api.listAll('listPresence', { query: { siteId }, signal }),
      loadedAt: clock.now(),
    }),
    // An open entry that passes the pairing limit raises no live event.
    refetchInterval: MINUTE_MS,
  });
}
