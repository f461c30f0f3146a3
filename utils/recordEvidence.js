import { roundToMinutes } from './duration.js';

export const ACCURACY_LIMIT_M = 150;

/** A flag outranks the shift's length, because the flag is decided first. */
export function getReviewReason(record) {
  return record.serverStatus === 'accepted' && record.isLongShift ? 'long_shift' : record.reason;
}

/** Negative when the phone's clock was ahead of the server's. */
export function getUploadDelayMinutes(record) {
  return roundToMinutes(Date.parse(record.receivedAt) - Date.parse(record.scannedAt));
}

export function canAcceptRecord(record) {
  if (record.isVoided || record.reason === 'invalid_signature') return false;
  return record.serverStatus !== 'accepted' || record.isLongShift;
}

export function canRejectRecord(record) {
  if (record.isVoided) return false;
  if (record.serverStatus === 'rejected') return !record.reviewedAt;
  return record.serverStatus === 'flagged' || record.isLongShift;
}

export function isRejectedByReview(record) {
  return record.serverStatus === 'rejected' && Boolean(record.reviewedAt);
}
