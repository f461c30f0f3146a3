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
