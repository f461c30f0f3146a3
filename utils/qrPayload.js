// 15 digits keep the window a safe integer; no leading zero keeps one spelling per payload.
const PAYLOAD_PATTERN = /^v1\|([a-z0-9]{12})\|([a-z0-9]{12})\|(0|[1-9]\d{0,14})\|([0-9a-f]{16})$/;

/** Returns the fields of `v1|orgId|siteId|window|mac`, or null when `text` has any other form. */
export function parseQrPayload(text) {
  const match = PAYLOAD_PATTERN.exec(text);
  if (!match) return null;
  const [, orgId, siteId, qrWindow, qrMac] = match;
  return { orgId, siteId, qrWindow: Number(qrWindow), qrMac };
}

export function formatQrPayload({ orgId, siteId, qrWindow, qrMac }) {
  return ['v1', orgId, siteId, qrWindow, qrMac].join('|');
}

/** Returns the number of whole rotation periods between the epoch and `epochMs`. */
export function getQrWindow(epochMs, rotationSec) {
  return Math.floor(epochMs / (rotationSec * 1000));
}
