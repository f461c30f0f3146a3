import { usePagedQuery } from './pagedQuery';

/** `query` is `{ userId, recordId }`; both are optional. */
export function useAuditEntries(query) {
  return usePagedQuery({ queryKey: ['audit', query], operation: 'listAuditEntries', query });
}
