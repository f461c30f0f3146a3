import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { toDaySummary } from '../utils/daySummary';
import { addDaysToDate } from '../utils/period';
import { buildRecordDays } from '../utils/recordDays';
import { useApiQuery } from './api';
import { usePagedQuery } from './pagedQuery';
import { useRecords } from './records';
import { useRuntime, useSession } from './runtime';

export function useTimesheet(userId, { from, to, siteId }) {
  const query = { from, to, siteId };
  return useApiQuery({
    queryKey: ['timesheets', userId, query],
    operation: 'getTimesheet',
    params: { id: userId },
    query,
    enabled: Boolean(userId),
  });
}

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
  return useApiQuery({
    queryKey: ['timesheets', 'totals', query],
    operation: 'getTimesheetTotals',
    query,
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

/** Returns the API's TimesheetDay for a day of `buildRecordDays`. */
function toTimesheetDay(day, serverDays) {
  const overtimeMinutes = serverDays?.find(({ date }) => date === day.date)?.overtimeMinutes ?? 0;
  return { date: day.date, summary: toDaySummary(day), overtimeMinutes };
}

/**
 * The user's own timesheet. Worked and pending time come from the same records as History, so they
 * include unsent scans and show offline. Only the server computes overtime.
 */
export function useOwnTimesheet(range) {
  const userId = useSession((session) => session.me?.id);
  const { days, workedMinutes, pendingMinutes, isComplete, error, refresh } = useRecords(range);
  const serverQuery = useTimesheet(userId, range);
  const serverTimesheet = serverQuery.data;

  return {
    days: days
      .filter((day) => day.shifts.length > 0)
      .map((day) => toTimesheetDay(day, serverTimesheet?.days)),
    totals: {
      workedMinutes,
      pendingMinutes,
      overtimeMinutes: serverTimesheet?.totals.overtimeMinutes,
    },
    isComplete,
    isOvertimeUnavailable: !serverTimesheet && serverQuery.isError,
    error: error ?? serverQuery.error,
    refresh: () => Promise.all([refresh(), serverQuery.refetch()]),
  };
}
