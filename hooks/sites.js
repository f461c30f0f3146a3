import { useMutation, useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../utils/duration';
import { usePagedQuery } from './pagedQuery';
import { useRuntime } from './runtime';

export function useSiteList() {
  return usePagedQuery({ queryKey: ['sites', 'list'], operation: 'listSites' });
}

export function useSite(id) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['sites', 'detail', id],
    queryFn: ({ signal }) => api.call('getSite', { params: { id }, signal }),
  });
}

export function useDeleteSite(options) {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (id) => api.call('deleteSite', { params: { id } }),
    ...options,
  });
}

export function useDisplays(siteId) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['displays', siteId],
    queryFn: ({ signal }) => api.listAll('listDisplays', { params: { id: siteId }, signal }),
    // A display's contact raises no live event.
    refetchInterval: MINUTE_MS,
  });
}

export function useRevokeDisplay(options) {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (id) => api.call('revokeDisplay', { params: { id } }),
    ...options,
  });
}
