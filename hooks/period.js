import { getPeriodRange } from '../utils/period';
import { useSession, useToday } from './runtime';

/** Returns the `{ from, to }` dates of a week or month; a null `anchorDate` stands for today. */
export function usePeriodRange({ unit, anchorDate }) {
  const today = useToday();
  const weekStart = useSession((session) => session.me?.settings.weekStart);
  return getPeriodRange({ unit, anchorDate: anchorDate ?? today }, weekStart);
}
