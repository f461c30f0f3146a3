import * as fc from 'fast-check';

import vectors from '../../server/api/vectors/qr.json';
import { formatQrPayload, getQrWindow, parseQrPayload } from '../../utils/qrPayload';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 2000 };
const VALID_TEXT = vectors[0].expected.payload;

const payloadArbitrary = fc.record({
  orgId: fc.stringMatching(/^[a-z0-9]{12}$/),
  siteId: fc.stringMatching(/^[a-z0-9]{12}$/),
  qrWindow: fc.integer({ min: 0, max: 10 ** 15 - 1 }),
  qrMac: fc.stringMatching(/^[0-9a-f]{16}$/),
});

const editedTextArbitrary = fc
  .tuple(payloadArbitrary.map(formatQrPayload), fc.nat(60), fc.nat(2), fc.string({ maxLength: 2 }))
  .map(([text, index, removedCount, inserted]) => {
    return text.slice(0, index) + inserted + text.slice(index + removedCount);
  });

describe.each(vectors)('vector: $name', ({ orgId, siteId, rotationSec, time, expected }) => {
  const payload = { orgId, siteId, qrWindow: expected.window, qrMac: expected.mac };

  test('computes the window', () => {
    expect(getQrWindow(Date.parse(time), rotationSec)).toBe(expected.window);
  });

  test('formats the payload', () => {
    expect(formatQrPayload(payload)).toBe(expected.payload);
  });

  test('parses the payload', () => {
    expect(parseQrPayload(expected.payload)).toEqual(payload);
  });
});

describe('parseQrPayload', () => {
  test.each([
    ['a URL', 'https://example.com'],
    ['another version', VALID_TEXT.replace('v1', 'v2')],
    ['an extra field', `${VALID_TEXT}|0`],
    ['a trailing line break', `${VALID_TEXT}\n`],
    ['a negative window', VALID_TEXT.replace('|1799', '|-1799')],
    ['a window beyond the safe integers', VALID_TEXT.replace('|1799', '|99999999991799')],
    ['no text', undefined],
  ])('refuses %s', (_, text) => {
    expect(parseQrPayload(text)).toBeNull();
  });

  test('returns the fields of any formatted payload', () => {
    const property = fc.property(payloadArbitrary, (payload) => {
      expect(parseQrPayload(formatQrPayload(payload))).toEqual(payload);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('accepts no text other than the exact form of a payload', () => {
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), editedTextArbitrary);
    const property = fc.property(textArbitrary, (text) => {
      const payload = parseQrPayload(text);
      expect([null, text]).toContain(payload && formatQrPayload(payload));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
