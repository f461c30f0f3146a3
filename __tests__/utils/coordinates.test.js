import * as fc from 'fast-check';

import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';

test.each([
  '41.0082, 28.9784',
  '41.0082,28.9784',
  '41.0082 28.9784',
  ' (41.0082, 28.9784)\n',
  '41,0082, 28,9784',
  '41,0082 28,9784',
  '41,0082; 28,9784',
  '41,0082,28,9784',
  '41.0082° N, 28.9784° E',
  '41,00820° n, 28,97840° e',
  `41°00'29.52"N 28°58'42.24"E`,
])('parses %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 41.0082, lng: 28.9784 });
});

test.each(['-33.45, -70.66', '−33,45 −70,66', '33.45° S, 70.66° W'])(
  'parses the southern and western position %j',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -33.45, lng: -70.66 });
  },
);

test.each([
  ['41,0082', 'ambiguous'],
  ['41,28,97', 'ambiguous'],
  ['91.5, 28.9', 'outOfRange'],
  ['41.5, -180.1', 'outOfRange'],
  ['', 'malformed'],
  ['41.0082', 'malformed'],
  ['41.0082, 28.9784, 12.5', 'malformed'],
  ['28.9784° E, 41.0082° N', 'malformed'],
  ['-33.45° S, 70.66° W', 'malformed'],
  [`41°61'N 28°58'E`, 'malformed'],
  ['1e1, 2e1', 'malformed'],
  ['Istanbul', 'malformed'],
])('reports %j as %s', (text, problem) => {
  expect(parseCoordinates(text)).toEqual({ problem });
});

test('parses every position that it formats', () => {
  const createAngleArbitrary = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);
  const positions = fc.record({ lat: createAngleArbitrary(90), lng: createAngleArbitrary(180) });

  fc.assert(
    fc.property(positions, (position) => {
      expect(parseCoordinates(formatCoordinates(position))).toEqual(position);
    }),
    { seed: 1 },
  );
});
