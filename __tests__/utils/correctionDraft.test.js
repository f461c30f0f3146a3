import { getFailedChangeIndex, setDraftTime } from '../../utils/correctionDraft';

const DAY_SHIFT = [
  { kind: 'add', type: 'entry', localTime: '2026-12-31T09:00' },
  { kind: 'add', type: 'exit', localTime: '2026-12-31T17:00', followsPrevious: true },
];

const getLocalTimes = (drafts) => drafts.map(({ localTime }) => localTime);

test('an exit earlier in the day than its entry falls on the next day', () => {
  expect(getLocalTimes(setDraftTime(DAY_SHIFT, 1, { time: '06:00' }))).toEqual([
    '2026-12-31T09:00',
    '2027-01-01T06:00',
  ]);
});

test('the exit follows the date of its entry', () => {
  expect(getLocalTimes(setDraftTime(DAY_SHIFT, 0, { date: '2026-12-01' }))).toEqual([
    '2026-12-01T09:00',
    '2026-12-01T17:00',
  ]);
});

test('an entry later in the day than its exit falls on the previous day', () => {
  const drafts = [{ kind: 'add', localTime: '2027-01-12T05:00', before: '2027-01-12T06:00' }];

  expect(getLocalTimes(setDraftTime(drafts, 0, { time: '22:00' }))).toEqual(['2027-01-11T22:00']);
});

test('only a draft whose time changes loses its occurrence', () => {
  const drafts = DAY_SHIFT.map((draft) => ({ ...draft, occurrence: 'second' }));

  const occurrences = setDraftTime(drafts, 1, { time: '18:00' }).map((draft) => draft.occurrence);

  expect(occurrences).toEqual(['second', undefined]);
});

test.each([
  ['changes.1.localTime', 1],
  ['reason', null],
  [undefined, null],
])('the error field %s names the change %s', (field, expected) => {
  expect(getFailedChangeIndex({ field })).toBe(expected);
});
