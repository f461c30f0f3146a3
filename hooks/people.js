import { keepPreviousData, useMutation } from '@tanstack/react-query';

import { useApiQuery, useApiRequest } from './api';
import { usePagedQuery } from './pagedQuery';
import { useRuntime } from './runtime';

export function usePeople({ search, filter }) {
  return usePagedQuery({
    queryKey: ['people', 'list', filter, search],
    operation: 'listPeople',
    query: { search, filter },
    placeholderData: keepPreviousData,
  });
}

export function usePerson(id) {
  return useApiQuery({
    queryKey: ['people', 'detail', id],
    operation: 'getPerson',
    params: { id },
  });
}

/** `operation` is `issueTransferCode` or `issueResetCode`. */
export function useIssueCode(operation, options) {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (id) => api.call(operation, { params: { id } }), ...options });
}

export function useUpdatePerson(id) {
  return useApiRequest('updatePerson', { id });
}

export function useDecideDeletion(id) {
  return useApiRequest('decideDeletion', { id });
}
