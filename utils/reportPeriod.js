import { addDaysToDate, getPeriodRange } from './period.js';

// A report period is `{ unit: 'week' | 'month', anchorDate }` or `{ unit: 'range', from, to }`.

export const MAXIMUM_RANGE_DAY_COUNT = 366;

/** Returns 'reversed' or 'tooLong' for a range that the API refuses, otherwise null. */
export function findRangeViolation({ from, to }) {
  if (to < from) return 'reversed';
  return to >= addDaysToDate(from, MAXIMUM_RANGE_DAY_COUNT) ? 'tooLong' : null;
}

/** Recognises a whole month or week. Without `from` and `to`, returns the current month. */
export function toReportPeriod({ from, to }, weekStart) {
  if (!from || !to) return { unit: 'month', anchorDate: null };
  const unit = ['month', 'week'].find((candidateUnit) => {
    const range = getPeriodRange({ unit: candidateUnit, anchorDate: from }, weekStart);
    return range.from === from && range.to === to;
  });
  return unit ? { unit, anchorDate: from } : { unit: 'range', from, to };
}

export function getReportRange({ unit, anchorDate, from, to }, { today, weekStart }) {
  if (unit === 'range') return { from, to };
  return getPeriodRange({ unit, anchorDate: anchorDate ?? today }, weekStart);
}

export function getMonthStart(date) {
  return getPeriodRange({ unit: 'month', anchorDate: date }).from;
}

/** Returns 'open', 'partial' or 'locked'. `lockedThrough` is undefined when nothing is locked. */
export function getLockState({ from, to }, lockedThrough) {
  if (!lockedThrough || lockedThrough < from) return 'open';
  return lockedThrough < to ? 'partial' : 'locked';
}

/** Returns `requestedDate` if it has ended, else the end of last month unless locked, else yesterday. */
export function suggestLockDate({ requestedDate, lockedThrough = '', today }) {
  if (requestedDate && requestedDate < today) return requestedDate;
  const lastMonthEnd = addDaysToDate(getMonthStart(today), -1);
  return lastMonthEnd > lockedThrough ? lastMonthEnd : addDaysToDate(today, -1);
}
