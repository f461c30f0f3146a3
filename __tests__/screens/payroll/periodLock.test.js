import { screen } from '@testing-library/react-native';

import { fillFields, pickDateTime, pressButton } from '../../support/actions';
import { expectText, pressText, setUpWorkplace } from './workplace';

const workplace = setUpWorkplace();
const renderPeriodLock = () => workplace.renderAsAdmin('/admin/period-lock');
const getPeriodLock = () => workplace.admin.api.get('/period-lock');

test('locks the month that Timesheets shows', async () => {
  await workplace.workDay('2026-12-07');
  await workplace.renderAsAdmin('/admin/timesheets?from=2026-12-01&to=2026-12-31');
  await pressText('Open for changes');
  await pressButton('Lock through 31 Dec 2026');
  await pressButton('Lock');

  await expectText('These days are locked');
  expect(await getPeriodLock()).toEqual({ lockedThrough: '2026-12-31' });
});

test('offers no lock while an exit is missing', async () => {
  await workplace.employee.scan(workplace.site, '2026-12-07T08:00:00Z');
  await renderPeriodLock();

  await expectText('Mon 7 Dec · Missing exit');
  expect(screen.queryByText('Lock through 31 Dec 2026')).not.toBeOnTheScreen();
});

test('leads to Flagged while a rejected record awaits a decision', async () => {
  await workplace.employee.scan(workplace.site, '2026-12-07T08:00:00Z', { isStale: true });
  const app = await renderPeriodLock();

  await expectText('1 record awaits a decision');
  expect(screen.queryByText('Ready to lock')).not.toBeOnTheScreen();
  await pressButton('Open Flagged');
  expect(app.getPathname()).toBe('/admin/flagged');
});

test('leads from pending time to its day', async () => {
  const { employee, site } = workplace;
  await employee.workShift(site, '2026-12-07T06:00:00Z', '2026-12-07T21:00:00Z');
  await renderPeriodLock();
  await pressText('Mon 7 Dec · Time to review');

  expect(await screen.findByLabelText('Pending: 15 h 00 min')).toBeOnTheScreen();
});

test('leads from an open request to its decision', async () => {
  const request = await workplace.requestRecord('entry', '2026-12-07T08:00');
  const app = await renderPeriodLock();
  await pressText('Mon 7 Dec · Correction request');

  expect(app.getPathname()).toBe(`/corrections/${request.id}`);
});

test('lists a blocker that appeared while the confirmation was open', async () => {
  await renderPeriodLock();
  await pressButton('Lock through 31 Dec 2026');
  await workplace.requestRecord('entry', '2026-12-07T08:00');
  await pressButton('Lock');
  await expectText(/Some days still need attention/);
  await pressButton('Close');

  await expectText('Mon 7 Dec · Correction request');
});

test('refuses a day that has not ended', async () => {
  await renderPeriodLock();
  await pressButton('Lock every day through');
  await pickDateTime('2027-01-13');

  await expectText('That day is not over yet. Choose an earlier date.');
});

describe('with December locked', () => {
  beforeEach(async () => {
    await workplace.lockThrough('2026-12-31');
    await renderPeriodLock();
    await pressButton('Reopen days');
  });

  test('does not reopen without a note', async () => {
    await pressButton('Reopen');

    await expectText('Fill this in.');
    expect(await getPeriodLock()).toEqual({ lockedThrough: '2026-12-31' });
  });

  test('reopens from the chosen date', async () => {
    await pressButton('Reopen from');
    await pickDateTime('2026-12-21');
    await fillFields({ Reason: 'A late scan' });
    await pressButton('Reopen');

    await expectText('Locked through 20 Dec 2026');
  });
});
