import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';
import { createWorkplace, pressRole, sendRequest, workDays } from './fixtures';

const world = setUpWorld();

async function createWorkplaceAt(time, options) {
  await world.setTime(time);
  return createWorkplace(world, options);
}

async function showPeriod({ employee }, path, { unit = 'week' } = {}) {
  await world.renderApp({ as: employee, path });
  if (unit === 'month') await pressRole('tab', 'Month');
}

async function expectHoursTotal(duration) {
  expect(await screen.findByLabelText(duration)).toBeOnTheScreen();
}

async function expectTextCount(text, count) {
  expect(await screen.findAllByText(text)).toHaveLength(count);
}

async function approveOpenRequest({ admin }) {
  const { items } = await admin.api.get('/corrections', { params: { status: 'open' } });
  await admin.api.post(`/corrections/${items[0].id}/decision`, { decision: 'accept' });
}

describe('five 9-hour days whose first entry was forgotten', () => {
  let workplace;

  beforeEach(async () => {
    workplace = await createWorkplaceAt('2027-01-16T12:00:00Z');
    await workplace.employee.scan(workplace.site, '2027-01-11T17:00:00Z');
    const dates = ['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];
    await workDays(workplace, dates, '08:00', '17:00');
  });

  test('show no worked time and four pending nights', async () => {
    await showPeriod(workplace, '/history');
    await expectTextCount('15 h 00 min pending', 4);
    await expectTextCount('0 h 00 min', 1);

    await showPeriod(workplace, '/hours');
    await expectHoursTotal('0 h 00 min');
    await expectTextCount('60 h 00 min pending', 1);
  });

  test('show 45 hours, 5 of them overtime, after the suggested correction', async () => {
    await showPeriod(workplace, '/corrections/new?date=2027-01-14');
    await sendRequest();
    await approveOpenRequest(workplace);

    await showPeriod(workplace, '/history');
    await expectTextCount('9 h 00 min', 5);

    await showPeriod(workplace, '/hours');
    await expectHoursTotal('45 h 00 min');
    await expectTextCount('5 h 00 min overtime', 2);
  });
});

test('a night from 30 November counts in November only', async () => {
  const workplace = await createWorkplaceAt('2026-12-02T12:00:00Z');
  const { employee, site } = workplace;
  await employee.workShift(site, '2026-11-30T22:00:00Z', '2026-12-01T06:00:00Z');

  await showPeriod(workplace, '/history', { unit: 'month' });
  await expectTextCount('No records this month', 1);
  await pressButton('Previous month');
  await expectTextCount('8 h 00 min', 1);

  await showPeriod(workplace, '/hours', { unit: 'month' });
  await expectTextCount('No hours this month', 1);
  await pressButton('Previous month');
  await expectHoursTotal('8 h 00 min');
});

test.each([
  ['2026-10-24T22:00:00+02:00', '2026-10-25T06:00:00+01:00', '9 h 00 min'],
  ['2027-03-27T22:00:00+01:00', '2027-03-28T06:00:00+02:00', '7 h 00 min'],
])('a Berlin night from %s to %s lasts %s', async (entryAt, exitAt, expected) => {
  const workplace = await createWorkplaceAt(exitAt, { timeZone: 'Europe/Berlin' });
  await workplace.employee.workShift(workplace.site, entryAt, exitAt);

  await showPeriod(workplace, '/history');
  await expectTextCount(expected, 1);

  await showPeriod(workplace, '/hours');
  await expectHoursTotal(expected);
});

test('three days of 20 minutes make one hour', async () => {
  const workplace = await createWorkplaceAt('2027-01-14T12:00:00Z');
  await workDays(workplace, ['2027-01-11', '2027-01-12', '2027-01-13'], '08:00', '08:20');

  await showPeriod(workplace, '/history');
  await expectTextCount('0 h 20 min', 3);

  await showPeriod(workplace, '/hours');
  await expectHoursTotal('1 h 00 min');
});

test('the overtime of a week across New Year falls in January', async () => {
  const workplace = await createWorkplaceAt('2027-01-02T12:00:00Z');
  const dates = ['2026-12-28', '2026-12-29', '2026-12-30', '2026-12-31', '2027-01-01'];
  await workDays(workplace, dates, '08:00', '17:00');

  await showPeriod(workplace, '/hours', { unit: 'month' });
  await expectHoursTotal('9 h 00 min');
  await expectTextCount('5 h 00 min overtime', 2);

  await pressButton('Previous month');
  await expectHoursTotal('36 h 00 min');
  expect(screen.queryByText(/overtime/)).not.toBeOnTheScreen();
});

test('daily overtime does not count again toward the week', async () => {
  const workplace = await createWorkplaceAt('2027-01-15T12:00:00Z', {
    settings: { dailyOvertimeMinutes: 480 },
  });
  const dates = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14'];
  await workDays(workplace, dates, '07:00', '18:00');

  await showPeriod(workplace, '/hours');

  await expectHoursTotal('44 h 00 min');
  await expectTextCount('12 h 00 min overtime', 1);
});

test.each([
  { weekStart: 'monday', dayCount: 1, expected: '8 h 00 min' },
  { weekStart: 'sunday', dayCount: 2, expected: '16 h 00 min' },
])(
  'a week from $weekStart holds $dayCount of a Sunday and the next Monday',
  async ({ weekStart, dayCount, expected }) => {
    const workplace = await createWorkplace(world, { settings: { weekStart } });
    await workDays(workplace, ['2027-01-10', '2027-01-11'], '08:00', '16:00');

    await showPeriod(workplace, '/history');
    await expectTextCount('8 h 00 min', dayCount);

    await showPeriod(workplace, '/hours');
    await expectHoursTotal(expected);
  },
);

test('a record that arrives for a locked day is shown as rejected and changes no total', async () => {
  const workplace = await createWorkplace(world);
  await workDays(workplace, ['2027-01-11'], '08:00', '16:00');
  await workplace.admin.api.post('/period-lock', { through: '2027-01-11' });
  await workplace.employee.scan(workplace.site, '2027-01-11T12:00:00Z', {
    receivedAt: world.getTime(),
  });

  await showPeriod(workplace, '/history');
  await expectTextCount(/Period is closed/, 1);
  await expectTextCount('8 h 00 min', 1);

  await showPeriod(workplace, '/hours');
  await expectHoursTotal('8 h 00 min');
});

test('a corrected double shift counts 16 h 30 min', async () => {
  const workplace = await createWorkplace(world);
  await workDays(workplace, ['2027-01-11'], '06:00', '22:30');
  await showPeriod(workplace, '/corrections/new?date=2027-01-11');
  await pressRole('radio', /It was a double shift/);
  await sendRequest('Worked these hours');
  await approveOpenRequest(workplace);

  await showPeriod(workplace, '/history');
  await expectTextCount('16 h 30 min', 1);

  await showPeriod(workplace, '/hours');
  await expectHoursTotal('16 h 30 min');
});
