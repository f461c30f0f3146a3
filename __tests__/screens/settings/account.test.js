import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;
let employee;

beforeEach(async () => {
  organisation = await world.createOrganisation();
  employee = await organisation.createEmployee({ fullName: 'Ada Lovelace', employeeNo: '0042' });
});

test('the profile shows the account', async () => {
  await world.renderApp({ as: employee, path: '/settings' });

  await pressButton(/Ada Lovelace/);

  expect(await screen.findByText(employee.email)).toBeOnTheScreen();
  expect(screen.getByText('0042')).toBeOnTheScreen();
});

test("the privacy page states the organisation's retention period", async () => {
  await world.renderApp({ as: employee, path: '/account/privacy' });

  expect(await screen.findByText(/are kept for 48 months/)).toBeOnTheScreen();
});

test('signing out offline asks first', async () => {
  const app = await world.renderApp({ as: employee, path: '/settings' });
  await screen.findByText('Sign out');
  app.phone.connectivity.setOnline(false);
  await world.advanceTime(0);

  await pressButton('Sign out');
  await pressButton('Stay signed in');

  expect(app.runtime.stores.session.getState().phase).toBe('active');
});

describe('password change', () => {
  async function submitPasswordChange(currentPassword) {
    const app = await world.renderApp({ as: employee, path: '/settings' });
    await pressButton('Change password');
    await fillFields({ 'Current password': currentPassword, 'New password': 'a new password' });
    await pressButton('Save password');
    return app;
  }

  test('a success returns to Settings', async () => {
    const app = await submitPasswordChange(employee.password);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    await waitFor(() => expect(app.getPathname()).toBe('/settings'));
  });

  test('a wrong current password is marked', async () => {
    await submitPasswordChange('not the password');

    expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
  });
});

describe('deletion request', () => {
  test('it can be filed', async () => {
    await world.renderApp({ as: employee, path: '/account/deletion' });

    await pressButton('Request deletion');
    await screen.findByText(/Requested on/);
    expect(await employee.api.get('/me')).toHaveProperty('deletionRequestedAt');
  });

  test('it can be withdrawn', async () => {
    await world.renderApp({ as: employee, path: '/account/deletion' });
    await pressButton('Request deletion');

    await pressButton('Withdraw request');

    await screen.findByRole('button', { name: 'Request deletion' });
    expect(await employee.api.get('/me')).not.toHaveProperty('deletionRequestedAt');
  });

  test('the last administrator is told why it is refused', async () => {
    await world.renderApp({ as: organisation.admin, path: '/account/deletion' });

    await pressButton('Request deletion');

    expect(await screen.findByText(/needs at least one administrator/)).toBeOnTheScreen();
  });
});
