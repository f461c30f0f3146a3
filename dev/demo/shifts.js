import { TZDate } from '@date-fns/tz';
import { addDays, format, getDay, set, startOfWeek, subWeeks } from 'date-fns';

import { TIME_ZONE } from './staff.js';

const HISTORY_WEEK_COUNT = 4;
const MINUTE_MS = 60_000;

export function getHistoryStart(now) {
  const thisWeek = startOfWeek(new TZDate(now, TIME_ZONE), { weekStartsOn: 1 });
  return subWeeks(thisWeek, HISTORY_WEEK_COUNT);
}

/** Formats an instant as the sites' wall clock. */
export function formatLocal(time, pattern) {
  return format(new TZDate(time, TIME_ZONE), pattern);
}

/** Returns a value from 0 to 1 that looks random and is the same for the same `seed`. */
export function computeNoise(seed) {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** Lists the shifts of `schedule` that began by `now`, oldest first. The last may end after `now`. */
export function listShifts(schedule, { now, seed }) {
  const [hours, minutes] = schedule.start.split(':').map(Number);
  const shifts = [];
  for (let date = getHistoryStart(now); date.getTime() <= now; date = addDays(date, 1)) {
    if (!schedule.weekdays.includes(getDay(date))) continue;
    const startAt = set(date, { hours, minutes }).getTime();
    const shiftSeed = seed * 100 + shifts.length;
    const entryAt = Math.round(startAt + (computeNoise(shiftSeed) * 12 - 8) * MINUTE_MS);
    const durationMinutes = schedule.hours * 60 + computeNoise(shiftSeed + 0.5) * 16 - 10;
    shifts.push({ entryAt, exitAt: Math.round(entryAt + durationMinutes * MINUTE_MS) });
  }
  return shifts.filter(({ entryAt }) => entryAt <= now);
}
