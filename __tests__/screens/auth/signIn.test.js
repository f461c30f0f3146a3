import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;
let employee;

beforeEach(async () => {
  organisation = await world.createOrganisation();
  employee = await organisation.createEmployee();
});

async function submitSignIn({ email, password }) {
  await fillFields({ 'Work e-mail': email, Password: password });
  await pressButton('Sign in');
}

test('the same phone signs in to Home after a sign-out', async () => {
  const app = await world.renderApp({ as: employee, path: '/settings' });
  await pressButton('Sign out');
  await pressButton('Sign in');

  await submitSignIn(employee);

  await waitFor(() => expect(app.getPathname()).toBe('/home'));
});

test('another phone leads to Transfer device', async () => {
  await world.renderApp({ path: '/sign-in' });

  await submitSignIn(employee);

  expect(await screen.findByLabelText('Transfer code')).toBeOnTheScreen();
});

test('a wrong password is explained and the address stays', async () => {
  await world.renderApp({ path: '/sign-in' });

  await submitSignIn({ ...employee, password: 'not the password' });

  expect(await screen.findByText(/e-mail or password is not right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(employee.email);
});

test('signing in offline says that the server cannot be reached', async () => {
  const { phone } = await world.renderApp({ path: '/sign-in' });
  phone.connectivity.setOnline(false);

  await submitSignIn(employee);

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
});

test('a disabled account leads to the blocked screen', async () => {
  await organisation.admin.api.patch(`/people/${employee.id}`, { status: 'disabled' });
  await world.renderApp({ path: '/sign-in' });

  await submitSignIn(employee);

  expect(await screen.findByText('Your account is disabled')).toBeOnTheScreen();
});

describe('password reset', () => {
  async function submitReset(code) {
    await world.renderApp({ path: '/sign-in' });
    await fillFields({ 'Work e-mail': employee.email });
    await pressButton('Forgot password?');
    await pressButton('I already have a code');
    await fillFields({ 'Reset code': code, 'New password': 'a new password' });
    await pressButton('Save and sign in');
  }

  test("an administrator's code sets the password and signs in", async () => {
    const { code } = await organisation.admin.api.post(`/people/${employee.id}/reset-code`);

    await submitReset(code);

    expect(await screen.findByLabelText('Transfer code')).toBeOnTheScreen();
  });

  test('a wrong code is marked', async () => {
    await submitReset('AAAAAAAA');

    expect(await screen.findByText(/This code is wrong, used or expired/)).toBeOnTheScreen();
  });

  test.each([
    [true, /a code is on its way/],
    [false, /Ask your administrator for a reset code/],
  ])('isMailEnabled %s names the source of the code', async (isMailEnabled, expectedText) => {
    const { phone } = await world.renderApp({ path: `/reset-password?email=${employee.email}` });
    phone.network.replaceResponses('POST /auth/password-reset', { data: { isMailEnabled } });

    await pressButton('Get a code');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
