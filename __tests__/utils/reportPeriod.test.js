import {
  findRangeViolation,
  getLockState,
  suggestLockDate,
  toReportPeriod,
} from '../../utils/reportPeriod';

test.each([
  ['2027-01-01', '2027-01-01', null],
  ['2027-01-02', '2027-01-01', 'reversed'],
  ['2028-01-01', '2028-12-31', null],
  ['2028-01-01', '2029-01-01', 'tooLong'],
])('the range %s to %s has the violation %s', (from, to, expected) => {
  expect(findRangeViolation({ from, to })).toBe(expected);
});

test.each([
  ['2026-12-01', '2026-12-31', 'month'],
  ['2026-12-28', '2027-01-03', 'week'],
  ['2026-12-27', '2027-01-02', 'range'],
  [undefined, undefined, 'month'],
])('the range %s to %s has the unit %s', (from, to, expected) => {
  expect(toReportPeriod({ from, to }, 'monday').unit).toBe(expected);
});

test.each([
  [undefined, 'open'],
  ['2026-11-30', 'open'],
  ['2026-12-01', 'partial'],
  ['2026-12-31', 'locked'],
])('with a lock through %s, December is %s', (lockedThrough, expected) => {
  expect(getLockState({ from: '2026-12-01', to: '2026-12-31' }, lockedThrough)).toBe(expected);
});

test.each([
  [{ requestedDate: '2027-01-10' }, '2027-01-10'],
  [{ requestedDate: '2027-01-31' }, '2026-12-31'],
  [{ lockedThrough: '2026-12-31' }, '2027-01-12'],
])('for %j the suggested lock date is %s', (options, expected) => {
  expect(suggestLockDate({ ...options, today: '2027-01-13' })).toBe(expected);
});
