/** Tells whether an API `Approval` needs an individual check before it is approved. */
export function hasWarning({ sharesPhoneWith, sharesEmployeeNoWith, rosterMatch }) {
  const isRosterMismatch = rosterMatch === 'partial' || rosterMatch === 'none';
  return Boolean(sharesPhoneWith || sharesEmployeeNoWith) || isRosterMismatch;
}
