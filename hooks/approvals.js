import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useErrorSnackbar, useSnackbar } from './feedback';
import { usePagedQuery } from './pagedQuery';
import { useRuntime } from './runtime';

const QUERY_KEY = ['approvals'];
// The `maxItems` of `ApprovalDecision.userIds`.
const BATCH_SIZE = 500;

export function useApprovals() {
  return usePagedQuery({
    queryKey: QUERY_KEY,
    operation: 'listApprovals',
    // One page then holds what "Select all" can approve in one request.
    query: { limit: BATCH_SIZE },
  });
}

/** Returns a mutation of `{ people, decision }` that reports its result in a snackbar. */
export function useDecideApprovals() {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const showSnackbar = useSnackbar();

  // Until the refetch ends, a decided registration would still offer its buttons.
  function removeFromList(userIds) {
    queryClient.setQueryData(QUERY_KEY, (data) => ({
      ...data,
      pages: data.pages.map((page) => ({
        ...page,
        items: page.items.filter(({ person }) => !userIds.includes(person.id)),
      })),
    }));
  }

  async function sendDecision({ people, decision }) {
    let decidedCount = 0;
    for (let index = 0; index < people.length; index += BATCH_SIZE) {
      const userIds = people.slice(index, index + BATCH_SIZE).map(({ id }) => id);
      const { decidedIds } = await api.call('decideApprovals', { body: { userIds, decision } });
      decidedCount += decidedIds.length;
      removeFromList(userIds);
    }
    return decidedCount;
  }

  function describeResult(decidedCount, { people, decision }) {
    if (decidedCount === 0) return t('approvals:result.alreadyDecided');
    if (people.length > 1) return t('approvals:result.approvedMany', { count: decidedCount });
    return t(`approvals:result.single.${decision}`, { name: people[0].fullName });
  }

  return useMutation({
    mutationFn: sendDecision,
    onSuccess: (decidedCount, variables) => showSnackbar(describeResult(decidedCount, variables)),
    onError: useErrorSnackbar(),
  });
}
