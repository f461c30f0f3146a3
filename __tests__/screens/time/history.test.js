import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';
import { createWorkplace, pressRole, requestMissingExit, workDays } from './fixtures';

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

test('marks a missing exit and offers a correction', async () => {
  await workplace.employee.scan(workplace.site, '2027-01-11T08:00:00Z');
  const app = await renderHistory();

  expect(await screen.findByText('Missing exit')).toBeOnTheScreen();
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
