import { createOrganisation } from '../../dev/fixtures/organisation.js';
import { computeQrFields } from '../../dev/fixtures/qrCode.js';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration.js';
import { signMessage } from '../../utils/signature.js';
import { buildSignedMessage, roundCoordinate } from '../../utils/signedMessage.js';
import { createRandom } from './random.mjs';

export const SERVER_TIME = Date.parse('2027-01-13T08:00:00Z');
export const DATE_RANGE = { from: '2027-01-01', to: '2027-01-31' };

// The server rejects a record that arrives more than 72 hours after its scan.
const SCAN_PERIOD_MS = 70 * 60 * MINUTE_MS;
const DEFECT_PROBABILITIES = { weakFix: 0.04, staleCode: 0.02, outsideArea: 0.02, repeat: 0.03 };

function createUploads({ random, recordCount, me, secretKey, site, qrSecret }) {
  const intervalMs = Math.floor(SCAN_PERIOD_MS / recordCount);
  let time = SERVER_TIME - SCAN_PERIOD_MS;
  return Array.from({ length: recordCount }, (_, index) => {
    const defect = random.pickKey(DEFECT_PROBABILITIES);
    time += defect === 'repeat' ? SECOND_MS : intervalMs - random.getInteger(intervalMs / 2);
    const isStale = defect === 'staleCode';
    const { qrWindow, qrMac } = computeQrFields({ qrSecret, site, time, isStale });
    const fields = {
      id: random.getUuid(),
      userId: me.id,
      deviceId: me.activeDeviceId,
      siteId: site.id,
      type: index % 2 === 0 ? 'entry' : 'exit',
      scannedAt: new Date(time).toISOString(),
      qrWindow,
      qrMac,
      lat: roundCoordinate(site.lat + (defect === 'outsideArea' ? 0.02 : 0)),
      lng: site.lng,
      accuracyM: defect === 'weakFix' ? 200 : 10,
    };
    return { ...fields, signature: signMessage(buildSignedMessage(fields), secretKey) };
  });
}

/** Creates an organisation on `server` and signs each employee's scans, which it does not upload. */
export async function createWorkload(server, { seed, phoneCount, recordsPerPhone }) {
  const organisation = await createOrganisation(server);
  const site = await organisation.createSite({ timeZone: 'Europe/Berlin' });
  const employees = [];
  for (let index = 0; index < phoneCount; index += 1) {
    const { email, password, device, api } = await organisation.createEmployee();
    const uploads = createUploads({
      random: createRandom(seed, 'scans', index),
      recordCount: recordsPerPhone,
      me: await api.get('/me'),
      secretKey: device.secretKey,
      site,
      qrSecret: organisation.qrSecret,
    });
    const credentials = { email, password, installationId: device.installationId };
    employees.push({ credentials, uploads });
  }
  const { email, password } = organisation.admin;
  return { adminCredentials: { email, password }, employees };
}
