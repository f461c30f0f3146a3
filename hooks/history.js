import { useRouter } from 'expo-router';

import { getPeriodRange, isDateInRange } from '../utils/period';
import { useRuntime, useSession, useToday } from './runtime';

/** Returns `openHistory(date)`, which shows the week of `date`, by default the current one. */
export function useOpenHistory() {
  const router = useRouter();
  const { filters } = useRuntime();
  const today = useToday();
  const weekStart = useSession((session) => session.me?.settings.weekStart);

  return (date = today) => {
    const isCurrent = isDateInRange(
      date,
      getPeriodRange({ unit: 'week', anchorDate: today }, weekStart),
    );
    filters.setPeriod('history', { unit: 'week', anchorDate: isCurrent ? null : date });
    router.navigate('/history');
  };
}
