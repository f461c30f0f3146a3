import { findViolation } from '../../utils/fieldValidation';

test.each([
  ['', { required: true }, { rule: 'required' }],
  ['   ', { required: true }, { rule: 'required' }],
  [null, { required: true }, { rule: 'required' }],
  ['', { minLength: 8 }, null],
  ['short', { minLength: 8 }, { rule: 'minLength', count: 8 }],
  ['abc', { maxLength: 2 }, { rule: 'maxLength', count: 2 }],
  ['😀😀', { maxLength: 2 }, null],
  ['x', { pattern: '^\\d+$' }, { rule: 'pattern' }],
  ['x', { pattern: '@', format: 'email' }, { rule: 'email' }],
  [0, { required: true, minimum: 50 }, { rule: 'minimum', count: 50 }],
  [50, { minimum: 50, maximum: 50 }, null],
  [1001, { maximum: 1000 }, { rule: 'maximum', count: 1000 }],
])('%j under %j gives %j', (value, limits, expected) => {
  expect(findViolation(value, limits)).toEqual(expected);
});
