import vectors from '../../server/api/vectors/timesheet.json';
import { buildTimesheet } from '../../utils/timesheet';

const OPTIONS = { now: Date.parse('2027-01-20T00:00:00Z'), maxShiftHours: 13 };

const createRecord = (scannedAt, fields) => ({ scannedAt, serverStatus: 'accepted', ...fields });

describe('buildTimesheet', () => {
  test.each(vectors)('vector: $name', ({ records, now, maxShiftHours, expected }) => {
    const { types, days } = buildTimesheet(records, { now: Date.parse(now), maxShiftHours });

    expect({ types, days }).toEqual(expected);
  });

  test('ignores a voided record', () => {
    const records = [
      createRecord('2027-01-11T07:00:00Z', { isVoided: true }),
      createRecord('2027-01-11T08:00:00Z'),
    ];

    expect(buildTimesheet(records, OPTIONS).types).toEqual([null, 'entry']);
  });

  test('leaves a fixed exit alone when the open entry is more than 24 hours old', () => {
    const records = [
      createRecord('2027-01-11T08:00:00Z'),
      createRecord('2027-01-12T08:00:01Z', { fixedType: 'exit' }),
    ];

    const states = buildTimesheet(records, OPTIONS).shifts.map((shift) => shift.state);

    expect(states).toEqual(['missingExit', 'missingEntry']);
  });
});
