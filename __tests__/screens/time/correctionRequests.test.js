import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';
import {
  createSecondAdmin,
  createWorkplace,
  fetchTotals,
  pickValue,
  requestMissingExit,
} from './fixtures';

const world = setUpWorld();
let workplace;
let request;

beforeEach(async () => {
  workplace = await createWorkplace(world);
  request = await requestMissingExit(workplace);
});

const openRequest = (person) => world.renderApp({ as: person, path: `/corrections/${request.id}` });
const fetchRequest = () => workplace.employee.api.get(`/corrections/${request.id}`);
const decideRequest = (admin, body) => admin.api.post(`/corrections/${request.id}/decision`, body);

test('an administrator reaches a request from Flagged and sees the day before and after', async () => {
  await world.renderApp({ as: workplace.admin, path: '/admin/flagged?section=corrections' });

  await pressButton(/Add an exit at/);

  expect(await screen.findByText('8 h 00 min')).toBeOnTheScreen();
  expect(screen.getByText('Missing exit')).toBeOnTheScreen();
});

test('approving counts the time', async () => {
  await openRequest(workplace.admin);

  await pressButton('Approve');

  expect(await screen.findByText('Approved by Alex Morgan')).toBeOnTheScreen();
  expect(await fetchTotals(workplace.employee, '2027-01-11')).toMatchObject({ workedMinutes: 480 });
});

test('declining needs a note', async () => {
  await openRequest(workplace.admin);

  await pressButton('Decline');

  expect(await screen.findByText('Add a note that says why you decline.')).toBeOnTheScreen();
  expect(await fetchRequest()).toMatchObject({ status: 'open' });
});

test('the employee reads the note of a declined request', async () => {
  await openRequest(workplace.admin);
  await fillFields({ Note: 'You left at noon.' });
  await pressButton('Decline');
  await screen.findByText('Request declined');

  await world.renderApp({ as: workplace.employee, path: '/corrections' });

  expect(await screen.findByText('Alex Morgan: You left at noon.')).toBeOnTheScreen();
});

test('the second administrator to answer is told who was first', async () => {
  const secondAdmin = await createSecondAdmin(workplace);
  await openRequest(workplace.admin);
  await screen.findByText('After');
  await decideRequest(secondAdmin, { decision: 'reject', note: 'You left at noon.' });

  await pressButton('Approve');

  expect(await screen.findByText(/^Another administrator answered first/)).toBeOnTheScreen();
  expect(await screen.findByText('Declined by Grace Hopper')).toBeOnTheScreen();
});

test('a direct edit replaces the request', async () => {
  await openRequest(workplace.admin);

  await pressButton('Edit directly instead');
  await pickValue('Exit time', '15:00');
  await pressButton('Save correction');

  await screen.findByText('Correction saved');
  expect(await fetchTotals(workplace.employee, '2027-01-11')).toMatchObject({ workedMinutes: 420 });
  expect(await fetchRequest()).toMatchObject({ status: 'approved' });
});

test('a request that was approved with another time still shows what was asked for', async () => {
  await workplace.admin.api.post(`/people/${workplace.employee.id}/corrections`, {
    id: randomUUID(),
    replacesId: request.id,
    changes: [{ ...request.changes[0].change, localTime: '2027-01-11T15:00' }],
    reason: 'You left at three.',
  });

  await openRequest(workplace.employee);

  expect(await screen.findByText('Add an exit at 15:00')).toBeOnTheScreen();
  expect(screen.getByText('Add an exit at 16:00')).toBeOnTheScreen();
});

test('a direct edit is refused once another administrator has approved the request', async () => {
  const secondAdmin = await createSecondAdmin(workplace);
  await openRequest(workplace.admin);
  await pressButton('Edit directly instead');
  await pickValue('Exit time', '15:00');
  await decideRequest(secondAdmin, { decision: 'accept' });

  await pressButton('Save correction');

  expect(await screen.findByText(/already decided/)).toBeOnTheScreen();
  expect(await fetchTotals(workplace.employee, '2027-01-11')).toMatchObject({ workedMinutes: 480 });
});

test('the employee withdraws an open request', async () => {
  await openRequest(workplace.employee);

  await pressButton('Withdraw request');
  await pressButton('Withdraw');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});
