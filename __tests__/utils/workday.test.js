import { HOUR_MS } from '../../utils/duration';
import { buildTimeline, includeRunningTime } from '../../utils/workday';

function createShift(entryTime, hours, state = 'worked') {
  const entry = { id: entryTime, scannedAt: `2027-01-13T${entryTime}:00+01:00` };
  return { entry, state, durationMs: hours * HOUR_MS };
}

test.each([
  [13, 'worked'],
  [13.5, 'pending'],
])('a shift that has been running for %f of at most 13 hours is %s', (hours, state) => {
  const shift = createShift('06:00', 0, 'open');
  const now = Date.parse(shift.entry.scannedAt) + hours * HOUR_MS;

  const shifts = includeRunningTime([shift], { now, maxShiftHours: 13 });

  expect(shifts).toMatchObject([{ state, durationMs: hours * HOUR_MS }]);
});

test.each([
  ['no shift', [], ['06:00', '12:00', '18:00']],
  ['a day shift', [createShift('09:00', 8)], ['06:00', '12:00', '18:00']],
  ['a night shift', [createShift('22:15', 8)], ['22:00', '04:00', '10:00']],
  ['a long day', [createShift('05:30', 4), createShift('15:00', 5)], ['05:00', '13:00', '21:00']],
])('the timeline of %s', (_, shifts, labels) => {
  expect(buildTimeline(shifts).labels).toEqual(labels);
});

test('a segment is a fraction of the axis', () => {
  const { segments } = buildTimeline([createShift('09:00', 6)]);

  expect(segments).toMatchObject([{ start: 0.25, length: 0.5, isPending: false }]);
});
