import { useRouter } from 'expo-router';

import { CURRENT_WEEK } from '../stores/filters';
import { isDateInRange } from '../utils/period';
import { usePeriodRange } from './period';
import { useRuntime } from './runtime';

/** Returns `openHistory(date)`, which shows the week of `date`, by default the current one. */
export function useOpenHistory() {
  const router = useRouter();
  const { filters } = useRuntime();
  const currentRange = usePeriodRange(CURRENT_WEEK);

  return (date) => {
    const isCurrent = !date || isDateInRange(date, currentRange);
    filters.setPeriod('history', isCurrent ? CURRENT_WEEK : { unit: 'week', anchorDate: date });
    router.navigate('/history');
  };
}
