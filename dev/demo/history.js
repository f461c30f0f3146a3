import { HOUR_MS } from '../../utils/duration.js';
import { computeNoise, listShifts } from './shifts.js';

const DEGREES_PER_METRE = 1 / 111_000;

/**
 * What went wrong for whom. Each function receives the person's finished shifts, newest first, and
 * changes them. `entry` and `exit` hold options of that scan; a time of null is a forgotten scan.
 */
const INCIDENTS = {
  missingExit([, shift]) {
    shift.exitAt = null;
  },
  longShift([, shift]) {
    shift.exitAt = shift.entryAt + 14.5 * HOUR_MS;
  },
  flagged([latest, , earlier]) {
    latest.entry = { accuracyM: 240 };
    earlier.exit = { mocked: true };
  },
  rejected([latest, , earlier], site) {
    latest.failedScan = { isStale: true };
    earlier.failedScan = { lat: site.lat + 640 * DEGREES_PER_METRE };
  },
  corrections([, unanswered, , , approved]) {
    unanswered.exitAt = null;
    approved.exitAt = null;
  },
  employee([, shift]) {
    shift.exit = { receivedAt: shift.exitAt + 2 * HOUR_MS };
  },
};

function describeFix(site, time) {
  const offsetM = 5 + computeNoise(time) * 40;
  return { lat: site.lat + offsetM * DEGREES_PER_METRE, accuracyM: Math.round(6 + offsetM / 3) };
}

/** Uploads a person's scans up to `now`. Resolves to their finished shifts, newest first. */
export async function loadHistory({ key, person, site, schedule, now, seed }) {
  const shifts = listShifts(schedule, { now, seed });
  const finishedShifts = shifts.filter(({ exitAt }) => exitAt <= now).reverse();
  INCIDENTS[key]?.(finishedShifts, site);

  const scan = (time, options) =>
    person.scan(site, time, { ...describeFix(site, time), ...options });
  for (const shift of shifts) {
    if (shift.failedScan) await scan(shift.entryAt - 2 * 60_000, shift.failedScan);
    shift.entryRecord = await scan(shift.entryAt, shift.entry);
    if (shift.exitAt !== null && shift.exitAt <= now) {
      await scan(shift.exitAt, { type: 'exit', ...shift.exit });
    }
  }
  return finishedShifts;
}
