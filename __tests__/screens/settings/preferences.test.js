import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { COLORS } from '../../../constants/colors';
import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let employee;
let phone;

beforeEach(async () => {
  const organisation = await world.createOrganisation();
  employee = await organisation.createEmployee();
  phone = await world.createPhone({ owner: employee });
});

async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

function returnFromSystemSettings() {
  phone.appState.setState('background');
  phone.appState.setState('active');
}

test('the dark theme applies at once and after a restart', async () => {
  await world.renderApp({ phone, path: '/settings' });
  await pressButton(/Appearance/);
  await selectOption('Dark');
  expect(await screen.findByText('Appearance')).toHaveStyle({ color: COLORS.dark.text });

  await world.renderApp({ phone, path: '/settings' });

  expect(await screen.findByText('Appearance')).toHaveStyle({ color: COLORS.dark.text });
});

test('the chosen language reaches the account', async () => {
  await world.renderApp({ phone, path: '/settings' });

  await pressButton(/Language/);
  await selectOption('Türkçe');

  await waitFor(async () => expect((await employee.api.get('/me')).language).toBe('tr'));
});

describe('permissions', () => {
  test('Settings points out a permission that stops scanning', async () => {
    phone.location.setPrecise(false);

    await world.renderApp({ phone, path: '/settings' });

    expect(await screen.findByText('Action needed')).toBeOnTheScreen();
  });

  test.each([
    ['Off in system settings', 'app', () => phone.camera.setPermission('blocked')],
    ['Precise location is off', 'app', () => phone.location.setPrecise(false)],
    ['Location is turned off', 'location', () => phone.location.setServicesEnabled(false)],
    ['Not set', 'security', () => phone.screenLock.setConfigured(false)],
  ])('"%s" opens the %s settings', async (status, expectedPage, preparePhone) => {
    preparePhone();
    await world.renderApp({ phone, path: '/account/permissions' });

    await pressButton(new RegExp(status));

    expect(phone.systemSettings.openedPages).toEqual([expectedPage]);
  });

  test('a change in the system settings shows on return', async () => {
    await world.renderApp({ phone, path: '/account/permissions' });
    await screen.findByText('Camera');

    phone.camera.setPermission('blocked');
    returnFromSystemSettings();

    expect(await screen.findByText('Off in system settings')).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  test('the chosen hours are stored', async () => {
    const app = await world.renderApp({ phone, path: '/account/reminder' });

    fireEvent.press(await screen.findByRole('switch'));
    await selectOption('10 hours');

    expect(app.runtime.stores.preferences.getState().reminderHours).toBe(10);
  });

  test('blocked notifications are pointed out', async () => {
    phone.notifications.setPermission('blocked');
    await world.renderApp({ phone, path: '/account/reminder' });

    fireEvent.press(await screen.findByRole('switch'));

    expect(await screen.findByText(/the reminder can’t reach you/)).toBeOnTheScreen();
  });
});
