/** Maps an Expo permission response to `granted`, `undetermined`, `denied` or `blocked`. */
export function toPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
