import { MINUTE_MS } from './duration.js';

// An offset timestamp is RFC 3339 with the site's UTC offset. Its date and clock time are read
// from the text itself, so the app needs no time zone database.

export const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Returns 'yyyy-MM-dd' at the timestamp's own offset. */
export function getLocalDate(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns 'HH:mm' at the timestamp's own offset. */
export function getLocalTime(timestamp) {
  return timestamp.slice(11, 16);
}

/** Returns the minutes since midnight of the clock time 'HH:mm'. */
export function toMinutesOfDay(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the offset in minutes east of UTC. */
export function getOffsetMinutes(timestamp) {
  const match = /([+-])(\d\d):(\d\d)$/.exec(timestamp);
  if (!match) return 0;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** `offsetMinutes` is east of UTC and defaults to the phone's offset at `epochMs`. */
export function formatOffsetTimestamp(
  epochMs,
  offsetMinutes = -new Date(epochMs).getTimezoneOffset(),
) {
  const wallClock = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
  const magnitude = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `${wallClock}${sign}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}

/** Returns 'yyyy-MM-dd' in the phone's time zone. */
export function getPhoneDate(epochMs) {
  return getLocalDate(formatOffsetTimestamp(epochMs));
}

/** Returns 'yyyy-MM-dd' of the instant `epochMs` at the offset of `timestamp`. */
export function getDateAtOffset(epochMs, timestamp) {
  return getLocalDate(formatOffsetTimestamp(epochMs, getOffsetMinutes(timestamp)));
}
