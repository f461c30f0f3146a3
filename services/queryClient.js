import { MutationCache, QueryClient } from '@tanstack/query-core';

const STALE_TIME_MS = 30_000;

export function createQueryClient({ onMutationSuccess }) {
  return new QueryClient({
    mutationCache: new MutationCache({ onSuccess: onMutationSuccess }),
    defaultOptions: {
      queries: {
        // A request made offline fails at once, so that screens can say so instead of waiting.
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        // Data that was seen stays available offline. The cache is cleared at sign-out.
        gcTime: Infinity,
        // The runtime invalidates all queries on resume and on reconnection.
        refetchOnWindowFocus: false,
      },
      // A finished mutation is dropped with its screen, since its variables may hold a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
