import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const NEW_PASSWORD = 'a changed password';

const world = setUpWorld();
let app;

beforeEach(async () => {
  const { admin } = await world.createOrganisation();
  const phone = await world.createPhone({ owner: admin });
  // A password change ends every other session, the phone's included.
  await admin.api.post('/me/password', {
    currentPassword: admin.password,
    newPassword: NEW_PASSWORD,
  });
  app = await world.renderApp({ phone, path: '/account/deletion' });
  await screen.findByText('Sign in again');
});

test('the password resumes the session on the same screen', async () => {
  await fillFields({ Password: NEW_PASSWORD });
  await pressButton('Continue');

  await waitFor(() => expect(screen.queryByText('Sign in again')).not.toBeOnTheScreen());
  expect(app.getPathname()).toBe('/account/deletion');
});

test('a wrong password keeps the prompt open', async () => {
  await fillFields({ Password: 'not the password' });
  await pressButton('Continue');

  expect(await screen.findByText(/password is not right/)).toBeOnTheScreen();
});

test('after Later, a refused request offers the prompt again', async () => {
  await pressButton('Later');
  await pressButton('Request deletion');

  await pressButton(/Enter password/);

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
});

test('a forgotten password leads out of the session', async () => {
  await pressButton('Forgot password?');
  await pressButton('Sign out');

  await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
});
