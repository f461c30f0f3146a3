const COORDINATE_DECIMALS = 6;

/** Rounds to the precision that is signed. Adding 0 turns -0 into 0, which Go would print signed. */
export function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS)) + 0;
}

/** Returns the string that the device signs and the server rebuilds from the uploaded record. */
export function buildSignedMessage(record) {
  return [
    record.id,
    record.userId,
    record.siteId,
    record.type,
    Date.parse(record.scannedAt),
    record.qrWindow,
    record.qrMac,
    record.lat.toFixed(COORDINATE_DECIMALS),
    record.lng.toFixed(COORDINATE_DECIMALS),
  ].join('|');
}
