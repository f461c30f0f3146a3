import { useState } from 'react';

import { getReportRange, toReportPeriod } from '../utils/reportPeriod';
import { useSession, useToday } from './runtime';

/** Holds a week, a month or a date range. It starts at `initialRange`, or else at this month. */
export function useReportPeriod(initialRange = {}) {
  const today = useToday();
  const weekStart = useSession((session) => session.me?.settings.weekStart);
  const [period, setPeriod] = useState(() => toReportPeriod(initialRange, weekStart));
  return { period, setPeriod, range: getReportRange(period, { today, weekStart }) };
}
