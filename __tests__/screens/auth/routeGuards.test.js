import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();

const USER_FACTORIES = {
  'signed-out': () => undefined,
  pending: (organisation) => organisation.registerPerson(),
  employee: (organisation) => organisation.createEmployee(),
};

test.each([
  ['signed-out', '/home', '/welcome'],
  ['signed-out', '/display', '/welcome'],
  ['pending', '/scan', '/pending'],
  ['pending', '/account/password', '/pending'],
  ['employee', '/admin/people', '/home'],
  ['employee', '/register?code=ABCDEF', '/home'],
])('the %s user who opens %s lands on %s', async (userKind, path, expectedPath) => {
  const user = await USER_FACTORIES[userKind](await world.createOrganisation());

  const app = await world.renderApp({ as: user, path });

  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});

test('an unknown link offers the way to the start', async () => {
  await world.renderApp({ path: '/no-such-screen' });

  await pressButton('Go to the start');

  expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
});

test('an administrator switches between the two tab bars', async () => {
  const { admin } = await world.createOrganisation();
  const app = await world.renderApp({ as: admin, path: '/settings' });

  await pressButton('Admin');
  await waitFor(() => expect(app.getPathname()).toBe('/admin/overview'));
  await pressButton('My time');

  await waitFor(() => expect(app.getPathname()).toBe('/home'));
});
