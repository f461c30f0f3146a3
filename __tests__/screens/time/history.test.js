import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../../utils/duration';
import { openTab, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';
import {
  createWorkplace,
  pressRole,
  requestMissingExit,
  requestMissingShift,
  workDays,
} from './fixtures';

const world = setUpWorld();
let workplace;

beforeEach(async () => {
  workplace = await createWorkplace(world);
});

const renderHistory = (options) =>
  world.renderApp({ as: workplace.employee, path: '/history', ...options });

test('tells a new employee how to get a first record', async () => {
  await renderHistory();

  expect(
    await screen.findByText('No records yet — scan the code at your workplace'),
  ).toBeOnTheScreen();
});

test('lists the days newest first', async () => {
  await workDays(workplace, ['2027-01-11', '2027-01-12'], '08:00', '16:04');
  await renderHistory();

  const headings = await screen.findAllByRole('heading', { name: /day \d+$/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['Tuesday 12', 'Monday 11']);
});

test('shows earlier weeks in the month view', async () => {
  await workDays(workplace, ['2027-01-05'], '08:00', '16:04');
  await renderHistory();

  await pressRole('tab', 'Month');

  expect(await screen.findByText('8 h 04 min')).toBeOnTheScreen();
});

test('marks a missing exit', async () => {
  await workplace.employee.scan(workplace.site, '2027-01-11T08:00:00Z');
  await renderHistory();

  expect(await screen.findByText('Missing exit')).toBeOnTheScreen();
});

test('offers a correction for a missing exit', async () => {
  await workplace.employee.scan(workplace.site, '2027-01-11T08:00:00Z');
  const app = await renderHistory();

  await pressButton('Ask for a correction');

  await screen.findByText('What happened?');
  expect(app.getPathname()).toBe('/corrections/new');
});

test('shows an open request in place of the offer to ask again', async () => {
  await requestMissingExit(workplace);
  await renderHistory();

  expect(await screen.findByText('Correction requested')).toBeOnTheScreen();
  expect(screen.queryByText('Ask for a correction')).not.toBeOnTheScreen();
});

test('shows an open request on a day that has no records', async () => {
  await requestMissingShift(workplace);
  await renderHistory();

  expect(await screen.findByText('Correction requested')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tuesday 12' })).toBeOnTheScreen();
});

test("the correction form points to the day's open request", async () => {
  await requestMissingShift(workplace);

  await renderHistory({ path: '/corrections/new?date=2027-01-12' });

  expect(await screen.findByText('Correction requested')).toBeOnTheScreen();
});

test('does not call an employee new on the first day of a week', async () => {
  await workDays(workplace, ['2027-01-08'], '08:00', '16:00');
  await renderHistory({ path: '/home' });
  await screen.findByText('Last record');

  await openTab('History');

  expect(await screen.findByText('No records this week')).toBeOnTheScreen();
});

test('an outdated record of the week before does not pair into the week shown', async () => {
  const { admin, employee, site } = workplace;
  await employee.scan(site, '2027-01-10T20:00:00Z');
  await employee.workShift(site, '2027-01-11T08:00:00Z', '2027-01-11T16:00:00Z');
  const { runtime, phone } = await renderHistory();
  await act(() => runtime.history.fetchRange({ from: '2027-01-10', to: '2027-01-11' }));
  await admin.api.post(`/people/${employee.id}/corrections`, {
    id: randomUUID(),
    changes: [{ kind: 'add', type: 'exit', siteId: site.id, localTime: '2027-01-10T22:00' }],
    reason: 'Forgot to scan',
  });

  act(() => phone.push.emit({ type: 'records_changed' }));

  expect(await screen.findByText('8 h 00 min')).toBeOnTheScreen();
});

test('after stepping back to the current week, a resume next week shows that week', async () => {
  const { phone } = await renderHistory();
  await pressButton('Previous week');
  await pressButton('Next week');

  act(() => phone.appState.setState('background'));
  await world.advanceTime(7 * 24 * HOUR_MS);
  act(() => phone.appState.setState('active'));

  expect(await screen.findByText('18 – 24 January')).toBeOnTheScreen();
});

test('marks a record that a correction added', async () => {
  const request = await requestMissingExit(workplace);
  await workplace.admin.api.post(`/corrections/${request.id}/decision`, { decision: 'accept' });
  await renderHistory();

  expect(await screen.findByText(/Manual/)).toBeOnTheScreen();
});

test('shows loaded days after a restart without a network', async () => {
  await workDays(workplace, ['2027-01-11'], '08:00', '16:04');
  const { phone } = await renderHistory();
  await screen.findByText('8 h 04 min');

  act(() => phone.connectivity.setOnline(false));
  await renderHistory({ phone });

  expect(await screen.findByText('8 h 04 min')).toBeOnTheScreen();
});

describe.each(['/history', '/hours'])('%s offline', (path) => {
  test('presents a period that was never loaded as an error, not as empty', async () => {
    await workDays(workplace, ['2026-11-16'], '08:00', '16:00');
    const { phone } = await renderHistory({ path });
    await screen.findByText(/^No (records|hours)/);

    act(() => phone.connectivity.setOnline(false));
    await pressRole('tab', 'Month');
    await pressButton('Previous month');
    await pressButton('Previous month');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText(/^No (records|hours)/)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('0 h 00 min')).not.toBeOnTheScreen();
  });
});

test('Hours keeps the worked time and says so when overtime cannot be loaded', async () => {
  await workDays(workplace, ['2027-01-11'], '08:00', '16:04');
  const phone = await world.createPhone({ owner: workplace.employee });
  phone.network.failRequests('GET /timesheets');

  await world.renderApp({ phone, path: '/hours' });

  expect(await screen.findByText(/^Overtime shows when/)).toBeOnTheScreen();
  expect(screen.getByLabelText('8 h 04 min')).toBeOnTheScreen();
});

test('a day in Hours opens its week in History', async () => {
  await workDays(workplace, ['2027-01-05'], '08:00', '16:04');
  const app = await renderHistory({ path: '/hours' });
  await pressButton('Previous week');

  await pressButton(/Tuesday 5/);

  expect(await screen.findByRole('heading', { name: 'Tuesday 5' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/history');
});
