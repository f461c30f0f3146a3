import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;
let grace;

beforeEach(async () => {
  organisation = await world.createOrganisation();
  grace = await organisation.registerPerson({ fullName: 'Grace Hopper', employeeNo: '0042' });
});

const renderApprovals = (options) =>
  world.renderApp({ as: organisation.admin, path: '/admin/approvals', ...options });
const getStatus = async (person) => (await person.api.get('/me')).status;

test('approves a registration', async () => {
  await renderApprovals();
  await pressButton('Approve Grace Hopper');

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  expect(await getStatus(grace)).toBe('active');
});

test('rejects a registration after confirmation', async () => {
  await renderApprovals();
  await pressButton('Reject Grace Hopper');
  await pressButton('Reject registration');

  expect(await screen.findByText('Grace Hopper rejected')).toBeOnTheScreen();
  expect(await getStatus(grace)).toBe('rejected');
});

test('approves only the selected registrations', async () => {
  const ada = await organisation.registerPerson({ fullName: 'Ada Lovelace' });
  const alan = await organisation.registerPerson({ fullName: 'Alan Turing' });
  await renderApprovals();
  await pressButton('Select');
  await pressButton('Select all');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Alan Turing/, checked: true }));
  await pressButton('Approve (2)');

  await screen.findByText('2 people approved');
  expect(await Promise.all([grace, ada, alan].map(getStatus))).toEqual([
    'active',
    'active',
    'pending',
  ]);
});

test('leaves registrations with a warning out of a bulk selection', async () => {
  const sharesPhoneWith = organisation.admin;
  await organisation.registerPerson({ fullName: 'Ada Lovelace', sharesPhoneWith });
  await renderApprovals();
  await pressButton('Select');
  await pressButton('All without warnings');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Grace Hopper/);
});

test('warns of a shared phone', async () => {
  await organisation.createEmployee({ fullName: 'Ada Lovelace', sharesPhoneWith: grace });
  await renderApprovals();

  expect(await screen.findByText('Same phone as Ada Lovelace')).toBeOnTheScreen();
});

test('warns of a repeated employee number', async () => {
  await organisation.createEmployee({ fullName: 'Ada Lovelace', employeeNo: '0042' });
  await renderApprovals();

  expect(await screen.findByText('Same employee number as Ada Lovelace')).toBeOnTheScreen();
});

test('says so when another administrator decided first', async () => {
  await renderApprovals();
  await screen.findByText('Grace Hopper');
  await organisation.approve(grace);
  await pressButton('Approve Grace Hopper');

  expect(await screen.findByText(/already decided this/)).toBeOnTheScreen();
});

test('keeps the registration when the request fails', async () => {
  const { phone } = await renderApprovals();
  phone.network.failRequests('POST /approvals');
  await pressButton('Approve Grace Hopper');

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('Grace Hopper')).toBeOnTheScreen();
});
