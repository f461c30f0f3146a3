import { getDistanceM, isInsideSite } from '../../utils/distance.js';
import { MINUTE_MS } from '../../utils/duration.js';
import { parseQrPayload } from '../../utils/qrPayload.js';
import { buildSignedMessage, roundCoordinate } from '../../utils/signedMessage.js';
import { buildTimesheet, getScanTime, isCountedRecord } from '../../utils/timesheet.js';
import { formatOffsetTimestamp } from '../../utils/timestamp.js';
import { getRecentRecords } from '../ownRecords.js';

const DUPLICATE_WINDOW_MS = MINUTE_MS;

/** Ends an attempt. `failure` is `{ code, ...what its explanation needs }`. */
export class ScanError extends Error {
  constructor(failure) {
    super(`scan failed: ${failure.code}`);
    this.name = 'ScanError';
    this.failure = failure;
  }
}

/** Checks the decoded `text` and fixes the scan's time. The server checks the MAC and the window. */
export function readCode({ stores, clock }, text) {
  const scanTime = clock.now();
  const payload = parseQrPayload(text);
  if (!payload) throw new ScanError({ code: 'malformedCode' });
  if (payload.orgId !== stores.session.getState().me.orgId) {
    throw new ScanError({ code: 'foreignCode' });
  }
  const previousRecord = getRecentRecords(stores, scanTime).find(
    (record) =>
      isCountedRecord(record) && Math.abs(getScanTime(record) - scanTime) <= DUPLICATE_WINDOW_MS,
  );
  if (previousRecord) throw new ScanError({ code: 'duplicate', previousRecord });
  return { payload, scanTime, clockRollback: clock.hasRolledBack() };
}

/** Returns the fix as it is signed. Without a `site`, the server checks the distance. */
export function checkPosition(fix, site) {
  const position = {
    lat: roundCoordinate(fix.lat),
    lng: roundCoordinate(fix.lng),
    accuracyM: fix.accuracyM,
    mocked: Boolean(fix.mocked),
  };
  if (site && !isInsideSite(position, site)) {
    const excessM = getDistanceM(site, position) - site.radiusM;
    throw new ScanError({ code: 'outsideArea', siteName: site.name, excessM });
  }
  return position;
}

function deriveType(stores, scannedAt) {
  const now = Date.parse(scannedAt);
  const { maxShiftHours } = stores.session.getState().me.settings;
  const records = [...getRecentRecords(stores, now), { scannedAt, serverStatus: null }];
  return buildTimesheet(records, { now, maxShiftHours }).types.pop();
}

/** Signs the scan and resolves to its id once it is on disk. */
export async function saveRecord(runtime, { payload, scanTime, clockRollback, position, site }) {
  const { stores, adapters, deviceKeys, queue } = runtime;
  const { me } = stores.session.getState();
  const scannedAt = formatOffsetTimestamp(scanTime);
  const fields = {
    id: adapters.random.createUuid(),
    userId: me.id,
    deviceId: me.activeDeviceId,
    siteId: payload.siteId,
    type: deriveType(stores, scannedAt),
    scannedAt,
    qrWindow: payload.qrWindow,
    qrMac: payload.qrMac,
    clockRollback,
    ...position,
  };
  const signature = await deviceKeys.sign(buildSignedMessage(fields), me.activePublicKey);
  if (!signature) throw new ScanError({ code: 'phoneReplaced' });

  const details = site ? { siteName: site.name, distanceM: getDistanceM(site, position) } : {};
  await queue.add({ ...fields, signature }, details).catch(() => {
    throw new ScanError({ code: 'storageFull' });
  });
  runtime.clock.save();
  return fields.id;
}
