import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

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
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['people', 'detail', id],
    queryFn: ({ signal }) => api.call('getPerson', { params: { id }, signal }),
  });
}

/** `operation` is `issueTransferCode` or `issueResetCode`. */
export function useIssueCode(operation, options) {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (id) => api.call(operation, { params: { id } }), ...options });
}
