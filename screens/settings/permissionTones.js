const REQUIRED_PERMISSIONS = ['camera', 'location', 'screenLock'];

export function getPermissionTone(name, status) {
  if (status === 'granted' || status === 'configured') return 'success';
  // Scan explains and requests an undetermined permission itself.
  if (status === 'undetermined' || !REQUIRED_PERMISSIONS.includes(name)) return 'neutral';
  return 'warning';
}

/** Returns whether any of `statuses` stops the user from scanning. */
export function hasPermissionProblem(statuses) {
  return REQUIRED_PERMISSIONS.some((name) => getPermissionTone(name, statuses[name]) === 'warning');
}
