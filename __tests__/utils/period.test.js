import { addDaysToDate, getPeriodRange, listDates, shiftPeriod } from '../../utils/period';

test.each([
  ['week', '2027-01-10', 'monday', { from: '2027-01-04', to: '2027-01-10' }],
  ['week', '2027-01-10', 'sunday', { from: '2027-01-10', to: '2027-01-16' }],
  ['week', '2027-01-01', 'saturday', { from: '2026-12-26', to: '2027-01-01' }],
  ['month', '2028-02-10', 'monday', { from: '2028-02-01', to: '2028-02-29' }],
])('getPeriodRange: the %s of %s, with weeks from %s', (unit, anchorDate, weekStart, expected) => {
  expect(getPeriodRange({ unit, anchorDate }, weekStart)).toEqual(expected);
});

test.each([
  ['week', '2027-01-03', -1, '2026-12-27'],
  ['month', '2027-01-31', 1, '2027-02-28'],
])('shiftPeriod: the %s of %s by %i', (unit, anchorDate, step, expected) => {
  expect(shiftPeriod({ unit, anchorDate }, step)).toEqual({ unit, anchorDate: expected });
});

test('listDates includes both ends', () => {
  const dates = listDates({ from: '2027-03-27', to: '2027-03-29' });

  expect(dates).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
});

test('addDaysToDate crosses a year end', () => {
  expect(addDaysToDate('2027-01-01', -1)).toBe('2026-12-31');
});
