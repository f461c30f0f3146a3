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
