import { formatOffsetTimestamp, getOffsetMinutes } from '../../utils/timestamp';

const INSTANT = Date.parse('2027-01-11T23:30:00.120Z');

describe.each([
  [0, '2027-01-11T23:30:00.120+00:00'],
  [345, '2027-01-12T05:15:00.120+05:45'],
  [-210, '2027-01-11T20:00:00.120-03:30'],
])('an offset of %i minutes', (offsetMinutes, timestamp) => {
  test('is formatted', () => {
    expect(formatOffsetTimestamp(INSTANT, offsetMinutes)).toBe(timestamp);
  });

  test('is read back', () => {
    expect(getOffsetMinutes(timestamp)).toBe(offsetMinutes);
  });
});

test('Z is an offset of zero', () => {
  expect(getOffsetMinutes('2027-01-11T23:30:00Z')).toBe(0);
});

test("the phone's own offset keeps the instant", () => {
  expect(Date.parse(formatOffsetTimestamp(INSTANT))).toBe(INSTANT);
});
