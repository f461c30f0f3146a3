import { roundCoordinate } from './signedMessage.js';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE_PATTERN = new RegExp(
  String.raw`^([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})['′’](?:\s*(${NUMBER})["″”])?)?)?\s*([NSEW]?)$`,
);
const DECIMAL_COMMA_NUMBER_PATTERN = /^[-+]?\d+,\d+$/;
const SEPARATOR_PATTERN = /[\s,;]+/g;

const parseNumber = (text = '0') => Number(text.replace(',', '.'));

/** Returns signed degrees, or null. `hemispheres` holds the positive letter, then the negative. */
function parseAngle(text, hemispheres) {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, sign, degreesText, minutesText, secondsText, hemisphere] = match;
  const [degrees, minutes, seconds] = [degreesText, minutesText, secondsText].map(parseNumber);
  if (hemisphere && (sign || !hemispheres.includes(hemisphere))) return null;
  if (minutes >= 60 || seconds >= 60) return null;
  const magnitude = roundCoordinate(degrees + minutes / 60 + seconds / 3600);
  return sign === '-' || hemisphere === hemispheres[1] ? -magnitude : magnitude;
}

/** Returns one candidate for each separator that splits `text` into two angles. */
function listCandidates(text) {
  return Array.from(text.matchAll(SEPARATOR_PATTERN), ({ 0: separator, index }) => ({
    lat: parseAngle(text.slice(0, index), 'NS'),
    lng: parseAngle(text.slice(index + separator.length), 'EW'),
  })).filter(({ lat, lng }) => lat !== null && lng !== null);
}

/**
 * Parses a latitude and a longitude as map apps copy them.
 * Returns `{ lat, lng }`, or `{ problem }` with `malformed`, `ambiguous` or `outOfRange`.
 */
export function parseCoordinates(input) {
  const text = input.replace(/[()]/g, '').replace(/−/g, '-').trim().toUpperCase();
  const candidates = listCandidates(text);
  if (candidates.length === 0) return { problem: 'malformed' };
  // `41,0082` is either one number with a decimal comma or two integers.
  if (candidates.length > 1 || DECIMAL_COMMA_NUMBER_PATTERN.test(text)) {
    return { problem: 'ambiguous' };
  }
  const [{ lat, lng }] = candidates;
  return Math.abs(lat) > 90 || Math.abs(lng) > 180 ? { problem: 'outOfRange' } : { lat, lng };
}

export function formatCoordinates({ lat, lng }) {
  return `${roundCoordinate(lat)}, ${roundCoordinate(lng)}`;
}
