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

async function signInOnNewPhone({ email, password }) {
  const app = await world.renderApp();
  await pressButton('Move my account to this phone');
  await fillFields({ 'Work e-mail': email, Password: password });
  await pressButton('Sign in');
  await screen.findByLabelText('Transfer code');
  return app;
}

async function submitCode(code) {
  await fillFields({ 'Transfer code': code });
  await pressButton('Move to this phone');
}

async function submitIssuedCode() {
  const { code } = await organisation.admin.api.post(`/people/${employee.id}/transfer-code`);
  await submitCode(code.toLowerCase());
}

test('a code typed in lower case leads to Home', async () => {
  const app = await signInOnNewPhone(employee);

  await submitIssuedCode();

  await waitFor(() => expect(app.getPathname()).toBe('/home'));
});

test('the old phone explains the move, and its password leads back to Transfer device', async () => {
  const oldPhone = await world.createPhone({ owner: employee });
  const app = await signInOnNewPhone(employee);
  await submitIssuedCode();
  await waitFor(() => expect(app.getPathname()).toBe('/home'));

  await world.renderApp({ phone: oldPhone });
  await screen.findByText('This phone was replaced');
  await pressButton('Use this phone again');
  await fillFields({ Password: employee.password });
  await pressButton('Continue');

  expect(await screen.findByLabelText('Transfer code')).toBeOnTheScreen();
});

describe('after five wrong codes', () => {
  let app;

  beforeEach(async () => {
    app = await signInOnNewPhone(employee);
    for (const character of 'ABCD') {
      await submitCode(character.repeat(8));
      await waitFor(() => expect(screen.getByRole('button', { busy: true })).toBeOnTheScreen());
      await screen.findByText(/This code is wrong/);
    }
    await submitCode('EEEEEEEE');
    await screen.findByText('You can try again in 15:00 min.');
  });

  test('the lockout counts down with the button disabled', async () => {
    await world.advanceTime(61_000);

    expect(await screen.findByText('You can try again in 13:59 min.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move to this phone' })).toBeDisabled();
  });

  test('a restart still shows the lockout', async () => {
    await app.restart();

    expect(await screen.findByText('Too many wrong codes')).toBeOnTheScreen();
  });

  test('a right code works once the lockout has ended', async () => {
    await world.advanceTime(15 * 60_000 + 1000);

    await submitIssuedCode();

    await waitFor(() => expect(app.getPathname()).toBe('/home'));
  });
});

test('an employee is not offered the administrator shortcut', async () => {
  await signInOnNewPhone(employee);

  expect(screen.queryByText('Continue as administrator')).not.toBeOnTheScreen();
});

test('an administrator continues without scanning, and can return to the transfer', async () => {
  const app = await signInOnNewPhone(organisation.admin);

  await pressButton(/Continue as administrator/);
  await waitFor(() => expect(app.getPathname()).toBe('/admin/overview'));
  await pressButton('Account');
  await pressButton('Use this phone to scan');

  expect(await screen.findByLabelText('Transfer code')).toBeOnTheScreen();
});
