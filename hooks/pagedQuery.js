import { useInfiniteQuery } from '@tanstack/react-query';

import { useRuntime } from './runtime';

/** Queries a keyset-paged API `operation`. Other options pass through to `useInfiniteQuery`. */
export function usePagedQuery({ operation, params, query, ...options }) {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      api.call(operation, { params, query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
}
