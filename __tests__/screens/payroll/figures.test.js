import { randomUUID } from 'node:crypto';

import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { expectText, setUpWorkplace } from './workplace';

const workplace = setUpWorkplace();
const ZERO = '0 h 00 min';
const FIRST_WEEK = { from: '2027-01-04', to: '2027-01-10' };
const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

const renderTimesheets = ({ from, to }) =>
  workplace.renderAsAdmin(`/admin/timesheets?from=${from}&to=${to}`);

/** Checks the organisation's totals, and the worked time in the employee's row. */
async function expectFigures({ regular, overtime = ZERO, pending = ZERO, worked = regular }) {
  expect(await screen.findByLabelText(`Regular: ${regular}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Overtime: ${overtime}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Pending: ${pending}`)).toBeOnTheScreen();
  const row = await screen.findByRole('button', { name: /Zoe Quinn/ });
  expect(within(row).getByText(worked)).toBeOnTheScreen();
}

describe('a week whose first entry was forgotten', () => {
  beforeEach(async () => {
    await workplace.employee.scan(workplace.site, '2027-01-04T17:00:00Z');
    await workplace.workDays({ from: '2027-01-05', to: '2027-01-08' }, '08:00', '17:00');
  });

  test('has no worked time, and its nights are pending', async () => {
    await renderTimesheets(FIRST_WEEK);

    await expectFigures({ regular: ZERO, pending: '60 h 00 min' });
  });

  test('has 2,700 minutes, 300 of them overtime, after one approved correction', async () => {
    await workplace.approveRequest(await workplace.requestRecord('entry', '2027-01-04T08:00'));
    await renderTimesheets(FIRST_WEEK);

    await expectFigures({ regular: '40 h 00 min', overtime: '5 h 00 min', worked: '45 h 00 min' });
  });
});

test('a night from 30 November counts in November alone', async () => {
  await workplace.employee.workShift(
    workplace.site,
    '2026-11-30T22:00:00Z',
    '2026-12-01T06:00:00Z',
  );
  await renderTimesheets({ from: '2026-11-01', to: '2026-11-30' });
  await expectFigures({ regular: '8 h 00 min' });
  await pressButton('Next month');

  await expectFigures({ regular: ZERO });
});

test.each([
  ['2026-10-24T22:00:00+02:00', '2026-10-25T06:00:00+01:00', '9 h 00 min'],
  ['2027-03-27T22:00:00+01:00', '2027-03-28T06:00:00+02:00', '7 h 00 min'],
])('a Berlin night from %s to %s lasts %s', async (entryAt, exitAt, expected) => {
  const site = await workplace.organisation.createSite({ timeZone: 'Europe/Berlin' });
  await workplace.world.setTime('2027-03-29T08:00:00Z');
  await workplace.employee.workShift(site, entryAt, exitAt);
  await renderTimesheets({ from: entryAt.slice(0, 10), to: entryAt.slice(0, 10) });

  await expectFigures({ regular: expected });
});

test('three days of 20 minutes make one hour', async () => {
  await workplace.workDays({ from: '2027-01-04', to: '2027-01-06' }, '08:00', '08:20');
  await renderTimesheets(FIRST_WEEK);

  await expectFigures({ regular: '1 h 00 min' });
});

test('overtime of a week across the new year falls in January', async () => {
  await workplace.workDays({ from: '2026-12-28', to: '2027-01-01' }, '08:00', '17:00');
  await renderTimesheets(DECEMBER);
  await expectFigures({ regular: '36 h 00 min' });
  await pressButton('Next month');

  await expectFigures({ regular: '4 h 00 min', overtime: '5 h 00 min', worked: '9 h 00 min' });
});

test('daily overtime does not count again toward the weekly threshold', async () => {
  await workplace.updateSettings({ dailyOvertimeMinutes: 480 });
  await workplace.workDays({ from: '2027-01-04', to: '2027-01-07' }, '07:00', '18:00');
  await renderTimesheets(FIRST_WEEK);

  await expectFigures({ regular: '32 h 00 min', overtime: '12 h 00 min', worked: '44 h 00 min' });
});

test.each([
  ['monday', '8 h 00 min'],
  ['sunday', '16 h 00 min'],
])(
  'with weekStart %s, a Sunday and the next Monday give this week %s',
  async (weekStart, expected) => {
    await workplace.updateSettings({ weekStart });
    await workplace.workDays({ from: '2027-01-10', to: '2027-01-11' }, '08:00', '16:00');
    await workplace.renderAsAdmin('/admin/timesheets');
    fireEvent.press(await screen.findByRole('tab', { name: 'Week' }));

    await expectFigures({ regular: expected });
  },
);

describe('a queued shift that arrives for a locked day', () => {
  let lateRecords;

  beforeEach(async () => {
    const { employee, site, world } = workplace;
    await workplace.workDay('2027-01-11');
    await workplace.lockThrough('2027-01-12');
    const options = { receivedAt: world.getTime() };
    lateRecords = [
      await employee.scan(site, '2027-01-12T08:00:00Z', options),
      await employee.scan(site, '2027-01-12T12:00:00Z', options),
    ];
  });

  test('leaves the totals unchanged', async () => {
    await renderTimesheets({ from: '2027-01-11', to: '2027-01-12' });

    await expectText('Locked');
    await expectFigures({ regular: '8 h 00 min' });
  });

  test('counts once the day is reopened and its records are accepted', async () => {
    const { api } = workplace.admin;
    await api.post('/period-lock/reopen', { from: '2027-01-12', note: 'Late upload' });
    for (const { id } of lateRecords)
      await api.post(`/records/${id}/review`, { decision: 'accept' });
    await renderTimesheets({ from: '2027-01-11', to: '2027-01-12' });

    await expectFigures({ regular: '12 h 00 min' });
  });
});

test('a request that is approved twice at once counts once', async () => {
  await workplace.employee.scan(workplace.site, '2027-01-04T08:00:00Z');
  const request = await workplace.requestRecord('exit', '2027-01-04T16:00');
  const results = await Promise.allSettled([
    workplace.approveRequest(request),
    workplace.approveRequest(request),
  ]);
  await renderTimesheets(FIRST_WEEK);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expectFigures({ regular: '8 h 00 min' });
});

test('a corrected double shift of 16.5 hours has 990 minutes', async () => {
  const { admin, employee, site } = workplace;
  const { exit } = await employee.workShift(site, '2027-01-04T06:00:00Z', '2027-01-04T22:30:00Z');
  await admin.api.post(`/people/${employee.id}/corrections`, {
    id: randomUUID(),
    changes: [{ kind: 'change_type', recordId: exit.id, type: 'exit' }],
    reason: 'Double shift',
  });
  await renderTimesheets(FIRST_WEEK);

  await expectFigures({ regular: '16 h 30 min' });
});
