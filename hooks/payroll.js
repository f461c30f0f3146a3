import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { addDaysToDate } from '../utils/period';
import { buildRecordDays } from '../utils/recordDays';
import { usePagedQuery } from './pagedQuery';
import { useRuntime, useSession } from './runtime';

/** `query` is `{ from, to, siteId, search }`. */
export function useTimesheetList(query) {
  return usePagedQuery({
    queryKey: ['timesheets', 'list', query],
    operation: 'listTimesheets',
    query,
    placeholderData: keepPreviousData,
  });
}

/** `query` is `{ from, to, siteId }`. */
export function useTimesheetTotals(query) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['timesheets', 'totals', query],
    queryFn: ({ signal }) => api.call('getTimesheetTotals', { query, signal }),
    // The operation reads the whole organisation, so a covered screen does not repeat it per event.
    enabled: useIsFocused(),
  });
}

/** Loads the API's Timesheet of one `date`, and its `recordDay` of `buildRecordDays`, if any. */
export function useTimesheetDay(userId, date) {
  const { api, clock } = useRuntime();
  const maxShiftHours = useSession((session) => session.me?.settings.maxShiftHours);

  async function fetchDay({ signal }) {
    // The next day's first entry decides whether an entry of `date` is open or lacks its exit.
    const recordQuery = { userId, from: date, to: addDaysToDate(date, 1) };
    const [timesheet, records] = await Promise.all([
      api.call('getTimesheet', { params: { id: userId }, query: { from: date, to: date }, signal }),
      api.listAll('listRecords', { query: recordQuery, signal }),
    ]);
    const recordDays = buildRecordDays(records, { now: clock.now(), maxShiftHours });
    return { ...timesheet, recordDay: recordDays.find((day) => day.date === date) };
  }

  return useQuery({ queryKey: ['timesheets', 'day', userId, date], queryFn: fetchDay });
}

export function usePeriodLock() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['periodLock'],
    queryFn: ({ signal }) => api.call('getPeriodLock', { signal }),
  });
}

export function useLockBlockers(through) {
  return usePagedQuery({
    queryKey: ['periodLock', 'blockers', through],
    operation: 'listLockBlockers',
    query: { through },
  });
}
