import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;

beforeEach(async () => {
  organisation = await world.createOrganisation();
});

const renderPeople = () => world.renderApp({ as: organisation.admin, path: '/admin/people' });

test('leads an administrator without staff to the invitation', async () => {
  await renderPeople();
  await pressButton('Invite staff');

  expect(await screen.findByText(organisation.code)).toBeOnTheScreen();
});

test('finds a person by employee number', async () => {
  await organisation.createEmployee({ fullName: 'Ada Lovelace', employeeNo: 'A-77' });
  await renderPeople();
  await screen.findByText('Alex Morgan');
  await fillFields({ 'Name, e-mail or number': 'a-77' });

  await waitFor(() => expect(screen.queryByText('Alex Morgan')).not.toBeOnTheScreen());
  expect(screen.getByText('Ada Lovelace')).toBeOnTheScreen();
});

test('says when nobody matches the search', async () => {
  await renderPeople();
  await fillFields({ 'Name, e-mail or number': 'Zebedee' });

  expect(await screen.findByText('Nobody matches')).toBeOnTheScreen();
});

test('filters by role', async () => {
  await organisation.createEmployee({ fullName: 'Ada Lovelace' });
  await renderPeople();
  await screen.findByText('Ada Lovelace');
  await pressButton('Admins');

  await waitFor(() => expect(screen.queryByText('Ada Lovelace')).not.toBeOnTheScreen());
  expect(await screen.findByText('Alex Morgan')).toBeOnTheScreen();
});

test('leads from a notice to the deletion requests', async () => {
  const ada = await organisation.createEmployee({ fullName: 'Ada Lovelace' });
  await ada.api.post('/me/deletion-request');
  await renderPeople();
  await pressButton(/1 person asked to delete/);

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
  expect(screen.queryByText('Alex Morgan')).toBeNull();
});
