import {
  getCodesEndMs,
  getCurrentCode,
  getFirstMissingWindow,
  getUtcOffsetMinutes,
  mergeCodes,
} from '../../utils/displayCodes';

const createCodes = (firstWindow, macs, rotationSec = 10) => ({
  orgId: 'org',
  siteId: 'site',
  rotationSec,
  firstWindow,
  macs,
});
const stored = createCodes(100, ['a', 'b', 'c']);

describe('getCurrentCode', () => {
  test('returns the code of the current window with its expiry', () => {
    expect(getCurrentCode(stored, 1_019_999)).toEqual({
      payload: 'v1|org|site|101|b',
      expiresAtMs: 1_020_000,
    });
  });

  test.each([999_999, getCodesEndMs(stored)])('returns null at %d, outside the codes', (nowMs) => {
    expect(getCurrentCode(stored, nowMs)).toBeNull();
  });
});

describe('getFirstMissingWindow', () => {
  test('returns the window after the last stored code', () => {
    expect(getFirstMissingWindow(stored, 1_000_000)).toBe(103);
  });

  test('returns undefined when the current code is missing', () => {
    expect(getFirstMissingWindow(stored, 990_000)).toBeUndefined();
  });
});

describe('mergeCodes', () => {
  test('appends the received codes and drops the expired ones', () => {
    expect(mergeCodes(stored, createCodes(103, ['d']), 1_010_000)).toEqual(
      createCodes(101, ['b', 'c', 'd']),
    );
  });

  test('keeps each window once when the codes overlap', () => {
    expect(mergeCodes(stored, createCodes(102, ['c', 'd']), 1_010_000)).toEqual(
      createCodes(101, ['b', 'c', 'd']),
    );
  });

  test('discards the stored codes after a gap', () => {
    const received = createCodes(200, ['x']);
    expect(mergeCodes(stored, received, 2_000_000)).toEqual(received);
  });

  test('discards the stored codes when the rotation period changed', () => {
    const received = createCodes(50, ['x'], 20);
    expect(mergeCodes(stored, received, 1_010_000)).toEqual(received);
  });
});

test.each([
  ['2027-03-27T11:59:59Z', 60],
  ['2027-03-28T00:59:59Z', 60],
  ['2027-03-28T01:00:00Z', 120],
])('getUtcOffsetMinutes at %s is %d', (timestamp, expectedMinutes) => {
  const utcOffsets = [
    { from: '2027-03-27T12:00:00Z', minutes: 60 },
    { from: '2027-03-28T01:00:00Z', minutes: 120 },
  ];
  expect(getUtcOffsetMinutes({ utcOffsets }, Date.parse(timestamp))).toBe(expectedMinutes);
});
