import { addWallClockMinutes, findTimeBefore, toWallClockTime } from './correctionDraft.js';
import { HOUR_MS, MINUTE_MS } from './duration.js';
import { getShiftProblem } from './recordStatus.js';
import { FIXED_EXIT_WINDOW_MS, getScanTime, PAIRING_WINDOW_MS } from './timesheet.js';
import {
  formatOffsetTimestamp,
  getLocalTime,
  getOffsetMinutes,
  toMinutesOfDay,
} from './timestamp.js';

// An option is one answer to "What happened?": `{ key, drafts }`, prefilled so that the user only
// has to check it. Options are ordered by likelihood.

const DEFAULT_START_TIME = '09:00';
const DEFAULT_SHIFT_MINUTES = 480;
const USUAL_START_TOLERANCE_MINUTES = 180;
const MINUTES_PER_DAY = 1440;
const SUGGESTION_STEP_MINUTES = 5;

const roundToStep = (minutes) =>
  Math.round(minutes / SUGGESTION_STEP_MINUTES) * SUGGESTION_STEP_MINUTES;

const getWallClockTime = (record) => toWallClockTime(record.scannedAt);

/** The latest worked shift of an hour or more is the best guess at a forgotten one. */
function getUsualShift(shifts) {
  const shift = shifts.findLast(
    ({ state, durationMs }) => state === 'worked' && durationMs >= HOUR_MS,
  );
  if (!shift) return { startTime: DEFAULT_START_TIME, minutes: DEFAULT_SHIFT_MINUTES };
  return {
    startTime: getLocalTime(shift.entry.scannedAt),
    minutes: roundToStep(shift.durationMs / MINUTE_MS),
  };
}

const createAddDraft = (type, siteId, localTime, anchor) => ({
  kind: 'add',
  type,
  siteId,
  localTime,
  ...anchor,
});

/** Returns `wallClockTime`, or the present at `offsetMinutes` if that is earlier. */
function limitToNow(wallClockTime, now, offsetMinutes) {
  const wallClockNow = toWallClockTime(formatOffsetTimestamp(now, offsetMinutes));
  return wallClockTime < wallClockNow ? wallClockTime : wallClockNow;
}

function createExitOption(entry, { usualShift, now, getSiteId }) {
  const after = getWallClockTime(entry);
  const usualEnd = addWallClockMinutes(after, usualShift.minutes);
  const localTime = limitToNow(usualEnd, now, getOffsetMinutes(entry.scannedAt));
  return {
    key: 'forgottenExit',
    drafts: [createAddDraft('exit', getSiteId(entry), localTime, { after })],
  };
}

function createEntryOption(record, { usualShift, getSiteId }, clockTime) {
  const before = getWallClockTime(record);
  const localTime = clockTime
    ? findTimeBefore(before, clockTime)
    : addWallClockMinutes(before, -usualShift.minutes);
  return {
    key: 'forgottenEntry',
    drafts: [createAddDraft('entry', getSiteId(record), localTime, { before })],
  };
}

/** A long shift that starts far from the person's usual time probably starts with an exit. */
function isMispaired(shift, { usualShift }) {
  if (!shift?.isLong) return false;
  const startMinutes = toMinutesOfDay(getLocalTime(shift.entry.scannedAt));
  const difference = Math.abs(startMinutes - toMinutesOfDay(usualShift.startTime));
  return Math.min(difference, MINUTES_PER_DAY - difference) > USUAL_START_TOLERANCE_MINUTES;
}

/**
 * One forgotten entry pairs each evening with the next morning until a day off. Returns the first
 * mispaired shift of the run that ends in `shift`, or null: the missing entry lies before that one.
 */
function findRunStart(shift, context) {
  const previous = context.shifts[context.shifts.indexOf(shift) - 1];
  const continuesRun =
    isMispaired(previous, context) &&
    getScanTime(shift.entry) - getScanTime(previous.exit) <= PAIRING_WINDOW_MS;
  if (continuesRun) return findRunStart(previous, context);
  return isMispaired(shift, context) ? shift : null;
}

/** The "exit" of a mispaired night is the next morning's arrival, so it suggests the entry's time. */
function createRunRepairOption(longShift, context) {
  return createEntryOption(longShift.entry, context, getLocalTime(longShift.exit.scannedAt));
}

/** A scan more than 16 hours after an entry starts a new shift, even when it ended a double one. */
function canEndShift(nextShift, shift) {
  if (!nextShift?.entry || nextShift.state === 'worked') return false;
  return getScanTime(nextShift.entry) - getScanTime(shift.entry) <= FIXED_EXIT_WINDOW_MS;
}

function listUnclosedShiftOptions(shift, context) {
  const { shifts } = context;
  const runStart = findRunStart(shift, context);
  const exitOption = createExitOption(shift.entry, context);
  if (runStart) return [createRunRepairOption(runStart, context), exitOption];

  const options = [exitOption, createEntryOption(shift.entry, context)];
  const nextShift = shifts[shifts.indexOf(shift) + 1];
  if (!canEndShift(nextShift, shift)) return options;
  const drafts = [{ kind: 'change_type', record: nextShift.entry, type: 'exit' }];
  return [...options, { key: 'doubleShift', drafts }];
}

function listShiftOptions(shift, context) {
  if (shift.state === 'missingEntry') return [createEntryOption(shift.exit, context)];
  if (!shift.exit) return listUnclosedShiftOptions(shift, context);
  if (!shift.isLong) return [];

  const runStart = findRunStart(shift, context);
  const options = [
    { key: 'realLongShift', drafts: [{ kind: 'accept', record: shift.exit }] },
    createExitOption(shift.entry, context),
  ];
  return runStart
    ? [createRunRepairOption(runStart, context), ...options]
    : [...options, createEntryOption(shift.entry, context)];
}

function listEditOptions(record) {
  const oppositeType = record.type === 'entry' ? 'exit' : 'entry';
  return [
    {
      key: 'wrongTime',
      drafts: [{ kind: 'change_time', record, localTime: getWallClockTime(record) }],
    },
    { key: 'wrongType', drafts: [{ kind: 'change_type', record, type: oppositeType }] },
    { key: 'mistakenScan', drafts: [{ kind: 'void', record }] },
  ];
}

function listRejectedOptions(record, { getSiteId }) {
  const replacement = {
    key: 'replacement',
    drafts: [createAddDraft(record.type, getSiteId(record), getWallClockTime(record))],
  };
  if (record.reason === 'invalid_signature' || record.isLocalOnly) return [replacement];
  return [{ key: 'validScan', drafts: [{ kind: 'accept', record }] }, replacement];
}

function listAddOptions(date, { usualShift, shifts, now, getSiteId }) {
  const lastShift = shifts.at(-1);
  const siteId = getSiteId(lastShift?.entry ?? lastShift?.exit);
  const start = limitToNow(`${date}T${usualShift.startTime}`, now);
  const usualEnd = addWallClockMinutes(start, usualShift.minutes);
  const end = limitToNow(usualEnd, now);
  const entryDraft = createAddDraft('entry', siteId, start);
  const shiftOption = {
    key: 'missingShift',
    drafts: [entryDraft, createAddDraft('exit', siteId, usualEnd, { followsPrevious: true })],
  };
  const singleOptions = [
    { key: 'missingEntry', drafts: [entryDraft] },
    { key: 'missingExit', drafts: [createAddDraft('exit', siteId, end)] },
  ];
  return end === usualEnd ? [shiftOption, ...singleOptions] : [...singleOptions, shiftOption];
}

function listDayOptions(date, context) {
  const addOptions = listAddOptions(date, context);
  const shift = context.shifts.find(
    (candidate) => candidate.date === date && (getShiftProblem(candidate) || !candidate.exit),
  );
  if (!shift) return addOptions;
  return [
    ...listShiftOptions(shift, context),
    addOptions.find(({ key }) => key === 'missingShift'),
  ];
}

/**
 * Returns the corrections that fit `record`, or the work date `date` when there is no record.
 * `shifts` come from `buildTimesheet` over the surrounding days; `sites` are those that exist now.
 */
export function listCorrectionOptions({ record, date, shifts, sites, now }) {
  const context = {
    shifts,
    now,
    usualShift: getUsualShift(shifts),
    getSiteId: (source) => (sites.find(({ id }) => id === source?.siteId) ?? sites[0])?.id,
  };
  if (!record || record.isVoided) return listDayOptions(date, context);
  if (record.serverStatus === 'rejected') return listRejectedOptions(record, context);

  const shift = shifts.find(({ entry, exit }) => [entry?.id, exit?.id].includes(record.id));
  return [...(shift ? listShiftOptions(shift, context) : []), ...listEditOptions(record)];
}

/** Returns the first option that starts with a change of `kind` and `type`, or else the first. */
export function findInitialOption(options, { kind, type }) {
  const isMatch = ({ drafts: [draft] }) =>
    (!kind || draft.kind === kind) && (!type || draft.type === type);
  return options.find(isMatch) ?? options[0];
}
