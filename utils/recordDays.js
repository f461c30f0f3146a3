import { addDaysToDate } from './period.js';
import {
  buildTimesheet,
  groupByDate,
  isCountedRecord,
  sortByScanTime,
  summariseDay,
} from './timesheet.js';
import { getLocalDate } from './timestamp.js';

// An entry can pair with an exit 24 hours later, and a site's date can differ from the phone's.
const PAIRING_MARGIN_DAYS = 2;

/** Returns `range` with the dates on both sides whose records can pair with those inside it. */
export function addPairingMargin({ from, to }) {
  return {
    from: addDaysToDate(from, -PAIRING_MARGIN_DAYS),
    to: addDaysToDate(to, PAIRING_MARGIN_DAYS),
  };
}

/** Returns the server's work date, or the local date of a record that the server has not stored. */
export function getWorkDate(record) {
  return record.workDate ?? getLocalDate(record.scannedAt);
}

/**
 * Returns the local records and the server records needed to pair everything from the date `from`.
 * Server records are cut by work date, so the cut never splits a shift.
 */
export function mergeRecords({ serverRecords, localRecords, from }) {
  const earliestDate = localRecords
    .filter(isCountedRecord)
    .map(getWorkDate)
    .reduce((earliest, date) => (date < earliest ? date : earliest), from);
  const cutDate = addDaysToDate(earliestDate, -PAIRING_MARGIN_DAYS);
  const recentRecords = serverRecords.filter((record) => record.workDate >= cutDate);
  const storedIds = new Set(recentRecords.map((record) => record.id));
  return [...recentRecords, ...localRecords.filter((record) => !storedIds.has(record.id))];
}

/**
 * Returns ascending days, each with its totals, its shifts and all of its records, rejected and
 * voided ones included. The `type` and `workDate` of each record are derived again.
 */
export function buildRecordDays(sourceRecords, options) {
  const records = sortByScanTime(sourceRecords).map((record) => ({
    ...record,
    workDate: getWorkDate(record),
  }));
  const { shifts } = buildTimesheet(records, options);
  for (const { date, entry, exit } of shifts) {
    if (entry) Object.assign(entry, { type: 'entry', workDate: date });
    if (exit) Object.assign(exit, { type: 'exit', workDate: date });
  }
  const shiftsByDate = new Map(groupByDate(shifts, (shift) => shift.date));
  return groupByDate(records, getWorkDate).map(([date, dayRecords]) => {
    const dayShifts = shiftsByDate.get(date) ?? [];
    return { ...summariseDay(date, dayShifts), shifts: dayShifts, records: dayRecords };
  });
}

/** Returns the ascending `days` with an empty day for each of `dates` that they lack. */
export function addEmptyDays(days, dates) {
  const emptyDays = dates.map((date) => ({ ...summariseDay(date, []), shifts: [], records: [] }));
  return groupByDate([...days, ...emptyDays], (day) => day.date).map(([, [day]]) => day);
}

export function findOpenShift(days) {
  return days.flatMap((day) => day.shifts).find((shift) => shift.state === 'open');
}

/** Returns the shift that the record with `recordId` belongs to, if it is counted. */
export function findShift(days, recordId) {
  return days
    .flatMap((day) => day.shifts)
    .find(({ entry, exit }) => entry?.id === recordId || exit?.id === recordId);
}
