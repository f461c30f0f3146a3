import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

// Dates are 'yyyy-MM-dd' strings, which sort and compare as text. Ranges include both ends.

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

const formatDate = (date) => lightFormat(date, 'yyyy-MM-dd');

export function addDaysToDate(date, dayCount) {
  return formatDate(addDays(parseISO(date), dayCount));
}

export function isDateInRange(date, { from, to }) {
  return from <= date && date <= to;
}

export function listDates({ from, to }) {
  return eachDayOfInterval({ start: parseISO(from), end: parseISO(to) }).map(formatDate);
}

/** Returns the week or month that contains `anchorDate`. `weekStart` is an API Weekday. */
export function getPeriodRange({ unit, anchorDate }, weekStart) {
  const anchor = parseISO(anchorDate);
  const options = { weekStartsOn: WEEKDAYS.indexOf(weekStart) };
  return unit === 'week'
    ? { from: formatDate(startOfWeek(anchor, options)), to: formatDate(endOfWeek(anchor, options)) }
    : { from: formatDate(startOfMonth(anchor)), to: formatDate(endOfMonth(anchor)) };
}

/** Returns the period `step` weeks or months later; a negative `step` goes back. */
export function shiftPeriod({ unit, anchorDate }, step) {
  const addUnits = unit === 'week' ? addWeeks : addMonths;
  return { unit, anchorDate: formatDate(addUnits(parseISO(anchorDate), step)) };
}
