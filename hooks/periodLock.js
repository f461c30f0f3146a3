import { useApiQuery, useApiRequest } from './api';
import { usePagedQuery } from './pagedQuery';
import { useRuntime } from './runtime';

export function usePeriodLock() {
  return useApiQuery({ queryKey: ['periodLock'], operation: 'getPeriodLock' });
}

export function useLockBlockers(through) {
  return usePagedQuery({
    queryKey: ['periodLock', 'blockers', through],
    operation: 'listLockBlockers',
    query: { through },
  });
}

export function useLockPeriod() {
  const { queryClient } = useRuntime();
  const sendRequest = useApiRequest('lockPeriod');
  return (body) =>
    sendRequest(body).catch((error) => {
      // A refusal means that the lock date or the blockers on the screen are out of date.
      queryClient.invalidateQueries({ queryKey: ['periodLock'] });
      throw error;
    });
}

export function useReopenPeriod() {
  return useApiRequest('reopenPeriod');
}
