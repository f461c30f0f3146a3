import { toChange } from '../../utils/correctionDraft';
import { findInitialOption, listCorrectionOptions } from '../../utils/correctionOptions';
import { buildTimesheet } from '../../utils/timesheet';

const NOW = Date.parse('2027-01-20T12:00:00+01:00');
const SITES = [{ id: 'office' }, { id: 'depot' }];

const createRecord = (wallClockTime, fields) => ({
  id: wallClockTime,
  type: 'entry',
  siteId: 'depot',
  scannedAt: `${wallClockTime}:00+01:00`,
  serverStatus: 'accepted',
  ...fields,
});

function listOptions(records, { record, date, sites = SITES } = {}) {
  const { shifts } = buildTimesheet(records, { now: NOW, maxShiftHours: 13 });
  return listCorrectionOptions({ record, date, shifts, sites, now: NOW });
}

const getKeys = (options) => options.map(({ key }) => key);
const getChanges = (option) => option.drafts.map(toChange);

describe('a week whose first entry was forgotten', () => {
  const records = ['11T17:00', '12T08:00', '12T17:00', '13T08:00', '13T17:00'].map((time) =>
    createRecord(`2027-01-${time}`),
  );

  test.each(['2027-01-11', '2027-01-12', '2027-01-13'])(
    'suggests the entry of the first morning from %s',
    (date) => {
      expect(getChanges(listOptions(records, { date })[0])).toEqual([
        { kind: 'add', type: 'entry', siteId: 'depot', localTime: '2027-01-11T08:00' },
      ]);
    },
  );

  test('also offers to accept the long shift by its exit', () => {
    const option = findInitialOption(listOptions(records, { record: records[0] }), {
      kind: 'accept',
    });

    expect(getChanges(option)).toEqual([{ kind: 'accept', recordId: records[1].id }]);
  });
});

test('suggests an exit that gives the shift its usual length', () => {
  const records = ['11T22:00', '12T05:30', '12T22:00'].map((time) =>
    createRecord(`2027-01-${time}`),
  );

  expect(getChanges(listOptions(records, { date: '2027-01-12' })[0])).toEqual([
    { kind: 'add', type: 'exit', siteId: 'depot', localTime: '2027-01-13T05:30' },
  ]);
});

test('suggests no exit in the future', () => {
  const record = createRecord('2027-01-20T08:00');

  expect(listOptions([record], { record })[0].drafts[0].localTime).toBe('2027-01-20T12:00');
});

test('offers to turn the next scan into the exit of a double shift', () => {
  const records = [createRecord('2027-01-11T06:00'), createRecord('2027-01-11T22:30')];

  const option = listOptions(records, { record: records[0] }).find(
    ({ key }) => key === 'doubleShift',
  );

  expect(getChanges(option)).toEqual([
    { kind: 'change_type', recordId: records[1].id, type: 'exit' },
  ]);
});

test('suggests an entry before an exit that stands alone', () => {
  const record = createRecord('2027-01-11T06:00', { type: 'exit', fixedType: 'exit' });

  expect(getChanges(listOptions([record], { record })[0])).toEqual([
    { kind: 'add', type: 'entry', siteId: 'depot', localTime: '2027-01-10T22:00' },
  ]);
});

test('copies the latest shift to a day with no records', () => {
  const records = [createRecord('2027-01-11T07:30'), createRecord('2027-01-11T16:00')];

  expect(getChanges(listOptions(records, { date: '2027-01-12' })[0])).toEqual([
    { kind: 'add', type: 'entry', siteId: 'depot', localTime: '2027-01-12T07:30' },
    { kind: 'add', type: 'exit', siteId: 'depot', localTime: '2027-01-12T16:00' },
  ]);
});

test('suggests an existing site in place of a deleted one', () => {
  const record = createRecord('2027-01-11T08:00', { siteId: 'deleted' });

  expect(listOptions([record], { record })[0].drafts[0].siteId).toBe('office');
});

test.each([
  ['expired_code', ['validScan', 'replacement']],
  ['invalid_signature', ['replacement']],
])('a record rejected as %s has the options %j', (reason, expected) => {
  const record = createRecord('2027-01-11T08:00', { serverStatus: 'rejected', reason });

  expect(getKeys(listOptions([record], { record }))).toEqual(expected);
});

test('a record of a complete shift can be moved, retyped or voided', () => {
  const records = [createRecord('2027-01-11T08:00'), createRecord('2027-01-11T16:00')];

  expect(getKeys(listOptions(records, { record: records[0] }))).toEqual([
    'wrongTime',
    'wrongType',
    'mistakenScan',
  ]);
});

test('takes a long shift that starts at the usual time for a real one', () => {
  const records = ['11T08:00', '11T16:00', '12T08:05', '12T22:30'].map((time) =>
    createRecord(`2027-01-${time}`),
  );

  expect(getKeys(listOptions(records, { date: '2027-01-12' })).slice(0, 3)).toEqual([
    'realLongShift',
    'forgottenExit',
    'forgottenEntry',
  ]);
});

test('suggests only an entry while the usual shift has not ended', () => {
  const now = new Date(2027, 0, 20, 10).getTime();

  const [option] = listCorrectionOptions({ date: '2027-01-20', shifts: [], sites: SITES, now });

  expect(getChanges(option)).toEqual([
    { kind: 'add', type: 'entry', siteId: 'office', localTime: '2027-01-20T09:00' },
  ]);
});
