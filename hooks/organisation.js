import { useMutation, useQuery } from '@tanstack/react-query';

import { useRuntime } from './runtime';

export function useOrganisation() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['organisation'],
    queryFn: ({ signal }) => api.call('getOrganisation', { signal }),
  });
}

export function useReplaceOrganisationCode(options) {
  const { api } = useRuntime();
  return useMutation({ mutationFn: () => api.call('replaceOrganisationCode'), ...options });
}
