import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../utils/duration';
import { useApiQuery, useApiRequest, useDestructiveRequest } from './api';
import { usePagedQuery } from './pagedQuery';
import { useRuntime } from './runtime';

export function useSiteList() {
  return usePagedQuery({ queryKey: ['sites', 'list'], operation: 'listSites' });
}

export function useSite(id) {
  return useApiQuery({
    queryKey: ['sites', 'detail', id],
    operation: 'getSite',
    params: { id },
  });
}

export function useDeleteSite({ id, name }) {
  const { t } = useTranslation();
  return useDestructiveRequest({
    operation: 'deleteSite',
    params: { id },
    confirmation: {
      title: t('sites:delete.title', { name }),
      message: t('sites:delete.message'),
      confirmLabel: t('sites:delete.confirm'),
    },
    successMessage: t('sites:delete.done'),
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

export function useRevokeDisplay({ id, name }) {
  const { t } = useTranslation();
  return useDestructiveRequest({
    operation: 'revokeDisplay',
    params: { id },
    confirmation: {
      title: t('sites:revoke.title', { name }),
      message: t('sites:revoke.message'),
      confirmLabel: t('sites:revoke.confirm'),
    },
    successMessage: t('sites:revoke.done'),
  });
}

export function useCreateSite() {
  return useApiRequest('createSite');
}

export function useUpdateSite(id) {
  return useApiRequest('updateSite', { id });
}
