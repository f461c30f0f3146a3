import { HOUR_MS, roundToMinutes } from './duration.js';
import { getLocalDate } from './timestamp.js';

// The server implements the same function; server/api/vectors/timesheet.json holds both equal.

export const PAIRING_WINDOW_MS = 16 * HOUR_MS;
export const FIXED_EXIT_WINDOW_MS = 24 * HOUR_MS;

export function isCountedRecord(record) {
  return record.serverStatus !== 'rejected' && !record.isVoided;
}

export function getScanTime(record) {
  return Date.parse(record.scannedAt);
}

export function sortByScanTime(records) {
  return records
    .map((record) => ({ record, time: getScanTime(record) }))
    .sort((first, second) => first.time - second.time)
    .map(({ record }) => record);
}

function closesEntry(record, entry) {
  if (record.fixedType === 'entry') return false;
  const windowMs = record.fixedType === 'exit' ? FIXED_EXIT_WINDOW_MS : PAIRING_WINDOW_MS;
  return getScanTime(record) - getScanTime(entry) <= windowMs;
}

function pairRecords(records) {
  const pairs = [];
  for (const record of sortByScanTime(records.filter(isCountedRecord))) {
    const lastPair = pairs[pairs.length - 1];
    if (lastPair && !lastPair.exit && closesEntry(record, lastPair.entry)) {
      lastPair.exit = record;
    } else if (record.fixedType === 'exit') {
      pairs.push({ entry: null, exit: record });
    } else {
      pairs.push({ entry: record, exit: null });
    }
  }
  return pairs;
}

function createShift({ entry, exit }, { isLast, now, maxShiftHours }) {
  const date = getLocalDate((entry ?? exit).scannedAt);
  const shift = { date, entry, exit, durationMs: 0, isLong: false };
  if (!entry) return { ...shift, state: 'missingEntry' };
  if (!exit) {
    const isOpen = isLast && now - getScanTime(entry) <= PAIRING_WINDOW_MS;
    return { ...shift, state: isOpen ? 'open' : 'missingExit' };
  }
  const durationMs = getScanTime(exit) - getScanTime(entry);
  const isLong = durationMs > maxShiftHours * HOUR_MS && !exit.longShiftApproved;
  const isFlagged = entry.serverStatus === 'flagged' || exit.serverStatus === 'flagged';
  return { ...shift, durationMs, isLong, state: isLong || isFlagged ? 'pending' : 'worked' };
}

export function sumDurationMs(shifts, state) {
  return shifts.reduce((sum, shift) => (shift.state === state ? sum + shift.durationMs : sum), 0);
}

export function summariseDay(date, shifts) {
  const hasState = (state) => shifts.some((shift) => shift.state === state);
  return {
    date,
    workedMinutes: roundToMinutes(sumDurationMs(shifts, 'worked')),
    pendingMinutes: roundToMinutes(sumDurationMs(shifts, 'pending')),
    openEntry: hasState('open'),
    missingExit: hasState('missingExit'),
    missingEntry: hasState('missingEntry'),
  };
}

/** Returns `[date, items]` pairs in ascending date order. */
export function groupByDate(items, getDate) {
  const groups = new Map();
  for (const item of items) {
    const date = getDate(item);
    if (!groups.has(date)) groups.set(date, []);
    groups.get(date).push(item);
  }
  return [...groups].sort(([first], [second]) => (first < second ? -1 : 1));
}

/**
 * Pairs one user's records, given in any order, into shifts and days.
 * `types` follows the order of `records`, with null for a rejected or voided record.
 */
export function buildTimesheet(records, { now, maxShiftHours }) {
  const pairs = pairRecords(records);
  const shifts = pairs.map((pair, index) =>
    createShift(pair, { isLast: index === pairs.length - 1, now, maxShiftHours }),
  );
  const exits = new Set(shifts.map((shift) => shift.exit));
  const types = records.map((record) => {
    if (!isCountedRecord(record)) return null;
    return exits.has(record) ? 'exit' : 'entry';
  });
  const days = groupByDate(shifts, (shift) => shift.date).map(([date, dayShifts]) =>
    summariseDay(date, dayShifts),
  );
  return { types, shifts, days };
}
