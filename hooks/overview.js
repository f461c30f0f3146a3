import { MINUTE_MS } from '../utils/duration';
import { useApiQuery } from './api';

export function useOverview() {
  return useApiQuery({
    queryKey: ['overview'],
    operation: 'getOverview',
    // A display's contact raises no live event.
    refetchInterval: MINUTE_MS,
  });
}
