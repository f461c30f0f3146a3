/** Returns how far `record` has got, from the queue to the server's verdict. */
export function getSyncStatus(record) {
  if (record.isVoided) return 'voided';
  if (record.serverStatus === 'rejected') return 'rejected';
  if (record.serverStatus === 'flagged') return 'underReview';
  if (record.isManual) return 'manual';
  if (record.serverStatus === 'accepted') return 'sent';
  return record.localState === 'sending' ? 'sending' : 'savedOffline';
}

/** Returns 'missingExit', 'missingEntry' or 'longShift' when `shift` needs a correction, else null. */
export function getShiftProblem(shift) {
  if (shift.state === 'missingExit' || shift.state === 'missingEntry') return shift.state;
  return shift.isLong ? 'longShift' : null;
}

/** A rejected scan beside a shift was repeated successfully, so only a day without shifts has one. */
export function findUnreplacedRejection({ shifts, records }) {
  if (shifts.length > 0) return undefined;
  return records.findLast((record) => record.serverStatus === 'rejected' && !record.isVoided);
}

/** Returns the problem of the day's last faulty shift, or 'rejected' for an unreviewed rejection. */
export function getDayProblem(day) {
  const rejectedRecord = findUnreplacedRejection(day);
  if (rejectedRecord && !rejectedRecord.reviewedAt) return 'rejected';
  return day.shifts.map(getShiftProblem).findLast(Boolean) ?? null;
}
