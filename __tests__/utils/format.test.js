import { createI18n } from '../../locales/i18n';
import { createFormatters } from '../../utils/format';

// Local time, so that "today" is 14 January in any time zone that the tests run in.
const NOW = new Date(2027, 0, 14, 12, 0).getTime();

function createFormat({ language = 'en', uses24HourClock = true, now = NOW } = {}) {
  const t = createI18n().getFixedT(language);
  return createFormatters({ t, language, uses24HourClock, getNow: () => now });
}

const format = createFormat();

test('a timestamp is read in its own offset', () => {
  expect(format.formatDateTime('2027-01-14T23:30:00-11:00')).toBe('14 Jan 2027, 23:30');
  expect(format.formatDateTime('2027-01-14T00:30:00+14:00')).toBe('14 Jan 2027, 00:30');
});

test("epoch milliseconds are read in the phone's zone", () => {
  expect(format.formatDateTime(NOW)).toBe('14 Jan 2027, 12:00');
});

test.each([
  ['00:05', '12:05 AM'],
  ['17:04', '5:04 PM'],
])('%s is %s on a 12-hour clock', (time, expected) => {
  expect(createFormat({ uses24HourClock: false }).formatTime(time)).toBe(expected);
});

test.each([
  [0, '0 h 00 min'],
  [2, '0 h 02 min'],
  [2480, '41 h 20 min'],
])('%d minutes are %s', (minutes, expected) => {
  expect(format.formatDuration(minutes)).toBe(expected);
});

test.each([
  ['2027-01-11', '2027-01-17', '11 – 17 January'],
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ['2026-11-02', '2026-11-08', '2 – 8 Nov 2026'],
  ['2027-01-11', '2027-01-11', '11 Jan 2027'],
])('the range from %s to %s is %s', (from, to, expected) => {
  expect(format.formatDateRange({ from, to })).toBe(expected);
});

test.each([
  ['2027-01-14T08:03:00Z', 'today 08:03'],
  ['2027-01-13T17:12:00Z', 'yesterday 17:12'],
  ['2027-01-15T00:30:00+14:00', 'today 00:30'],
  ['2027-01-14T08:00:00+14:00', 'yesterday 08:00'],
  ['2027-01-11T08:00:00Z', '11 Jan, 08:00'],
  ['2026-12-30T08:00:00Z', '30 Dec 2026, 08:00'],
])('the recent time %s is %s', (timestamp, expected) => {
  const { formatRecentDateTime } = createFormat({ now: Date.parse('2027-01-14T12:00:00Z') });

  expect(formatRecentDateTime(timestamp)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [0.9, 'just now'],
  [59, '59 min ago'],
  [150, '2 h ago'],
  [3 * 24 * 60, '3 days ago'],
])('%d minutes before now is %s', (minutes, expected) => {
  expect(format.formatRelativeTime(NOW - minutes * 60_000)).toBe(expected);
});

test.each([
  [210.4, '210\u00a0m'],
  [999.6, '1\u00a0km'],
  [2140, '2.1\u00a0km'],
])('%d metres are %s', (metres, expected) => {
  expect(format.formatDistance(metres)).toBe(expected);
});

test('a duration groups the thousands of its hours', () => {
  expect(format.formatDuration(1362 * 60 + 49)).toBe('1,362 h 49 min');
});

test('a countdown pads its seconds', () => {
  expect(format.formatCountdown(845)).toBe('14:05');
});

test('names and decimal separators follow the language', () => {
  const germanFormat = createFormat({ language: 'de' });
  expect(germanFormat.formatWeekday(1)).toBe('Montag');
  expect(germanFormat.formatNumber(2.5)).toBe('2,5');
});
