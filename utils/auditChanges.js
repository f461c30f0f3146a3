import { formatCoordinates } from './coordinates.js';

function mergeCoordinates({ lat, lng, ...values } = {}) {
  return lat === undefined ? values : { ...values, coordinates: formatCoordinates({ lat, lng }) };
}

/** Returns the name of the person, site or display that the API's AuditEntry concerns. */
export function getAuditSubjectName({ action, subject, before, after }) {
  const isNamedByValues = action.startsWith('site_') || action.startsWith('display_');
  return isNamedByValues ? (after ?? before)?.name : subject?.fullName;
}

/**
 * Returns `{ property, before, after }` for each of `properties` whose value differs. The name of a
 * created or deleted object is omitted, since it is the entry's subject.
 */
export function listAuditChanges(entry, properties) {
  const before = mergeCoordinates(entry.before);
  const after = mergeCoordinates(entry.after);
  const isUpdate = Boolean(entry.before && entry.after);
  return properties
    .filter((property) => before[property] !== after[property] && (isUpdate || property !== 'name'))
    .map((property) => ({ property, before: before[property], after: after[property] }));
}

/** Returns the status of the API's AuditedRecord that decides whether it counts. */
export function getAuditedStatus({ isVoided, serverStatus, isLongShift, isManual }) {
  if (isVoided) return 'voided';
  if (serverStatus !== 'accepted') return serverStatus;
  if (isLongShift) return 'longShift';
  return isManual ? 'manual' : 'accepted';
}
