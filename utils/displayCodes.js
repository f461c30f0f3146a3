import { formatQrPayload, getQrWindow } from './qrPayload.js';

// `codes` is the API's `DisplayCodes`: `macs[0]` belongs to `firstWindow`.

const getEndWindow = (codes) => codes.firstWindow + codes.macs.length;

/** Returns the code to show at `nowMs` and when it is replaced, or null when `codes` has none. */
export function getCurrentCode(codes, nowMs) {
  const qrWindow = getQrWindow(nowMs, codes.rotationSec);
  const qrMac = codes.macs[qrWindow - codes.firstWindow];
  if (!qrMac) return null;
  return {
    payload: formatQrPayload({ orgId: codes.orgId, siteId: codes.siteId, qrWindow, qrMac }),
    expiresAtMs: (qrWindow + 1) * codes.rotationSec * 1000,
  };
}

/** Returns the time at which the last of `codes` expires. */
export function getCodesEndMs(codes) {
  return getEndWindow(codes) * codes.rotationSec * 1000;
}

/** Returns the `fromWindow` of the next request: undefined when every code is needed. */
export function getFirstMissingWindow(codes, nowMs) {
  return codes && getCurrentCode(codes, nowMs) ? getEndWindow(codes) : undefined;
}

/** Appends `received` to the unexpired part of `stored`, if the two form one sequence. */
export function mergeCodes(stored, received, nowMs) {
  if (stored?.rotationSec !== received.rotationSec) return received;
  if (received.firstWindow > getEndWindow(stored)) return received;
  const firstWindow = Math.max(stored.firstWindow, getQrWindow(nowMs, stored.rotationSec));
  if (firstWindow >= received.firstWindow) return received;
  const retainedMacs = stored.macs.slice(
    firstWindow - stored.firstWindow,
    received.firstWindow - stored.firstWindow,
  );
  return { ...received, firstWindow, macs: retainedMacs.concat(received.macs) };
}

/** Returns the site's UTC offset in minutes at `nowMs`. */
export function getUtcOffsetMinutes({ utcOffsets }, nowMs) {
  const startedOffsets = utcOffsets.filter(({ from }) => Date.parse(from) <= nowMs);
  return (startedOffsets.pop() ?? utcOffsets[0]).minutes;
}
