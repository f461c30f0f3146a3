import { buildRecordDays, mergeRecords } from '../../utils/recordDays';

const OPTIONS = { now: Date.parse('2027-01-20T00:00:00Z'), maxShiftHours: 13 };

function createServerRecord(scannedAt, fields) {
  const workDate = scannedAt.slice(0, 10);
  return { id: scannedAt, scannedAt, workDate, type: 'entry', serverStatus: 'accepted', ...fields };
}

const createQueuedRecord = (scannedAt) => ({
  id: scannedAt,
  scannedAt,
  type: 'entry',
  serverStatus: null,
});

describe('buildRecordDays', () => {
  test('lists a queued exit under the date of its entry', () => {
    const records = [
      createQueuedRecord('2027-01-12T06:00:00Z'),
      createServerRecord('2027-01-11T22:00:00Z'),
    ];

    expect(buildRecordDays(records, OPTIONS)).toMatchObject([
      { date: '2027-01-11', workedMinutes: 480, records: [{ type: 'entry' }, { type: 'exit' }] },
    ]);
  });

  test('keeps a day that has only a rejected record', () => {
    const records = [createServerRecord('2027-01-11T08:00:00Z', { serverStatus: 'rejected' })];

    expect(buildRecordDays(records, OPTIONS)).toMatchObject([
      { date: '2027-01-11', workedMinutes: 0, shifts: [], records },
    ]);
  });

  test('does not change the cached records', () => {
    const exit = createServerRecord('2027-01-11T17:00:00Z');

    buildRecordDays([createQueuedRecord('2027-01-11T08:00:00Z'), exit], OPTIONS);

    expect(exit.type).toBe('entry');
  });
});

describe('mergeRecords', () => {
  const oldRecord = createServerRecord('2027-01-04T22:00:00Z');
  const from = '2027-01-13';

  test('leaves out server records that cannot affect the range', () => {
    expect(mergeRecords({ serverRecords: [oldRecord], localRecords: [], from })).toEqual([]);
  });

  test('keeps the entry that an old queued record closes', () => {
    const localRecords = [createQueuedRecord('2027-01-05T06:00:00Z')];

    expect(mergeRecords({ serverRecords: [oldRecord], localRecords, from })).toContain(oldRecord);
  });

  test("prefers the server's copy of a record that is still in the queue", () => {
    const serverRecords = [createServerRecord('2027-01-13T08:00:00Z')];
    const localRecords = [createQueuedRecord('2027-01-13T08:00:00Z')];

    expect(mergeRecords({ serverRecords, localRecords, from })).toEqual(serverRecords);
  });
});
