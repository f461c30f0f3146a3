import { MINUTE_MS } from './duration.js';
import { addDaysToDate } from './period.js';
import { getLocalDate, getLocalTime } from './timestamp.js';

// A draft is the API's Change plus what the form needs to edit it:
//   record           the record that the change refers to
//   after, before    a wall-clock time that the draft's time lies within 24 hours of
//   followsPrevious  the draft's time lies within the 24 hours after the previous draft's
// A draft with one of the last three takes its date from its clock time, so a night shift needs
// no second date. Wall-clock times are 'yyyy-MM-ddTHH:mm' at the site.

export function toWallClockTime(timestamp) {
  return timestamp.slice(0, 16);
}

export function addWallClockMinutes(wallClockTime, minutes) {
  const shifted = new Date(Date.parse(`${wallClockTime}Z`) + minutes * MINUTE_MS);
  return toWallClockTime(shifted.toISOString());
}

function findTimeAfter(wallClockTime, clockTime) {
  const dayCount = clockTime > getLocalTime(wallClockTime) ? 0 : 1;
  return `${addDaysToDate(getLocalDate(wallClockTime), dayCount)}T${clockTime}`;
}

export function findTimeBefore(wallClockTime, clockTime) {
  const dayCount = clockTime < getLocalTime(wallClockTime) ? 0 : -1;
  return `${addDaysToDate(getLocalDate(wallClockTime), dayCount)}T${clockTime}`;
}

export function hasDerivedDate(draft) {
  return Boolean(draft.after || draft.before || draft.followsPrevious);
}

/** Returns the date that the user picked for an added record, or null when none is picked. */
export function getChosenDate([draft]) {
  return draft.kind === 'add' && !hasDerivedDate(draft) ? getLocalDate(draft.localTime) : null;
}

/** A `change_time` draft starts at the record's own time. */
export function isUnchanged({ kind, record, localTime, occurrence }) {
  return kind === 'change_time' && !occurrence && toWallClockTime(record.scannedAt) === localTime;
}

function deriveLocalTime(draft, previousDraft) {
  const clockTime = getLocalTime(draft.localTime);
  if (draft.followsPrevious) return findTimeAfter(previousDraft.localTime, clockTime);
  if (draft.after) return findTimeAfter(draft.after, clockTime);
  if (draft.before) return findTimeBefore(draft.before, clockTime);
  return draft.localTime;
}

/** Sets the `date` or the `time` of `drafts[index]` and derives the dependent dates again. */
export function setDraftTime(drafts, index, { date, time }) {
  const { localTime } = drafts[index];
  const editedTime = `${date ?? getLocalDate(localTime)}T${time ?? getLocalTime(localTime)}`;
  const updatedDrafts = [];
  drafts.forEach((draft, draftIndex) => {
    const edited = draftIndex === index ? { ...draft, localTime: editedTime } : draft;
    const derivedTime = draft.localTime && deriveLocalTime(edited, updatedDrafts[draftIndex - 1]);
    updatedDrafts.push(
      derivedTime === draft.localTime
        ? draft
        : { ...draft, localTime: derivedTime, occurrence: undefined },
    );
  });
  return updatedDrafts;
}

export function setDraftOccurrence(drafts, index, occurrence) {
  return drafts.map((draft, draftIndex) =>
    draftIndex === index ? { ...draft, occurrence } : draft,
  );
}

export function setDraftSite(drafts, siteId) {
  return drafts.map((draft) => (draft.kind === 'add' ? { ...draft, siteId } : draft));
}

/** Returns the API's Change. */
export function toChange({ kind, record, siteId, type, localTime, occurrence }) {
  return { kind, recordId: record?.id, siteId, type, localTime, occurrence };
}

/** Returns the draft of the API's ChangeSummary. */
export function toDraft({ change, type, scannedAt, originalScannedAt }) {
  const { recordId, ...fields } = change;
  if (!recordId) return fields;
  return { ...fields, record: { id: recordId, type, scannedAt: originalScannedAt ?? scannedAt } };
}

/** Returns the index of the change that an ApiError names in `field`, or null. */
export function getFailedChangeIndex(error) {
  const match = /^changes\.(\d+)/.exec(error?.field ?? '');
  return match ? Number(match[1]) : null;
}
