import { formatDecimalHours, parseDecimalHours } from '../../utils/decimalHours';

test.each([
  ['40', 2400],
  ['37.5', 2250],
  [' 7,75 ', 465],
  ['', null],
  ['7:30', null],
  ['-8', null],
  ['1,000', null],
])('parses %j as %p', (text, expectedMinutes) => {
  expect(parseDecimalHours(text)).toBe(expectedMinutes);
});

test('parses every formatted duration of up to a week back to its minutes', () => {
  const durations = Array.from({ length: 7 * 24 * 60 + 1 }, (_, minutes) => minutes);

  expect(durations.map(formatDecimalHours).map(parseDecimalHours)).toEqual(durations);
});
