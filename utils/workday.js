import { HOUR_MS, roundToMinutes } from './duration.js';
import { getScanTime, PAIRING_WINDOW_MS, sumDurationMs } from './timesheet.js';
import {
  getDateAtOffset,
  getLocalDate,
  getLocalTime,
  getPhoneDate,
  padTwoDigits,
  toMinutesOfDay,
} from './timestamp.js';

const DAYTIME_START_HOUR = 6;
const MINIMUM_SPAN_HOURS = 12;

/**
 * Returns the date at the site of a record that can still be paired, else the phone's date. Work
 * dates are the site's, and the phone may be set to another time zone. An older `lastScannedAt` is
 * not used, since its offset may predate a daylight-saving change.
 */
export function getCurrentDate(now, lastScannedAt) {
  const isRecent = now - Date.parse(lastScannedAt) <= PAIRING_WINDOW_MS;
  return isRecent ? getDateAtOffset(now, lastScannedAt) : getPhoneDate(now);
}

/**
 * Returns the latest of the ascending `shifts` if it is running or ended `today`. For a night shift,
 * which belongs to the date of its entry, that keeps its hours in view after midnight.
 */
export function findCurrentShift(shifts, today) {
  const shift = shifts[shifts.length - 1];
  const hasEndedToday = shift?.exit && getLocalDate(shift.exit.scannedAt) >= today;
  return shift?.state === 'open' || hasEndedToday ? shift : undefined;
}

/** Returns `shifts` with the open one counted as if its exit were scanned at `now`. */
export function includeRunningTime(shifts, { now, maxShiftHours }) {
  return shifts.map((shift) => {
    if (shift.state !== 'open') return shift;
    const durationMs = Math.max(0, now - getScanTime(shift.entry));
    const isPending =
      shift.entry.serverStatus === 'flagged' || durationMs > maxShiftHours * HOUR_MS;
    return { ...shift, durationMs, state: isPending ? 'pending' : 'worked' };
  });
}

export function sumMinutes(shifts, state) {
  return roundToMinutes(sumDurationMs(shifts, state));
}

const getEntryHour = ({ entry }) => toMinutesOfDay(getLocalTime(entry.scannedAt)) / 60;

/**
 * Lays one day's shifts on an axis of at least 12 hours: 06:00 to 18:00 when they fit in it.
 * `labels` are the 'HH:mm' of its start, middle and end; `start` and `length` are fractions of it.
 */
export function buildTimeline(shifts) {
  const timedShifts = shifts.filter(({ state }) => state === 'worked' || state === 'pending');
  const entryHours = timedShifts.map(getEntryHour);
  const firstHour = Math.min(...entryHours);
  const lastHour = Math.max(
    ...timedShifts.map((shift, index) => entryHours[index] + shift.durationMs / HOUR_MS),
  );
  const isDaytime =
    firstHour >= DAYTIME_START_HOUR && lastHour <= DAYTIME_START_HOUR + MINIMUM_SPAN_HOURS;
  const startHour = isDaytime ? DAYTIME_START_HOUR : Math.floor(firstHour);
  // An even span puts the middle label on a whole hour.
  const spanHours = Math.max(MINIMUM_SPAN_HOURS, 2 * Math.ceil((lastHour - startHour) / 2));

  return {
    labels: [0, 0.5, 1].map(
      (fraction) => `${padTwoDigits((startHour + fraction * spanHours) % 24)}:00`,
    ),
    segments: timedShifts.map((shift, index) => ({
      id: shift.entry.id,
      start: (entryHours[index] - startHour) / spanHours,
      length: shift.durationMs / HOUR_MS / spanHours,
      isPending: shift.state === 'pending',
    })),
  };
}
