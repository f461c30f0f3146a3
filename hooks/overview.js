import { useQuery } from '@tanstack/react-query';

import { useRuntime } from './runtime';

export function useOverview() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['overview'],
    queryFn: ({ signal }) => api.call('getOverview', { signal }),
  });
}
