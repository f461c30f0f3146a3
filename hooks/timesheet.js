import { toDaySummary } from '../utils/daySummary';
import { useApiQuery } from './api';
import { useRecords } from './records';
import { useSession } from './runtime';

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
