import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { MINUTE_MS } from '../../../utils/duration';
import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';
import { startDisplay } from './displayPhone';

const world = setUpWorld();
let organisation, site, app, phone;

beforeEach(async () => {
  ({ organisation, site, app, phone } = await startDisplay(world));
});

const listDisplays = async () =>
  (await organisation.admin.api.get(`/sites/${site.id}/displays`)).items;

async function unlockDisplay({ email, password }) {
  await pressButton('Unlock display');
  await fillFields({ 'Work e-mail': email, Password: password });
  await pressButton('Unlock');
}

test('keeps the screen awake and allows rotation', () => {
  expect(phone.keepAwake.isActive()).toBe(true);
  expect(phone.orientation.isRotationAllowed()).toBe(true);
});

test('has no screen to go back to', () => {
  expect(router.canGoBack()).toBe(false);
});

test("consumes Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await app.restart();
  await screen.findByTestId('display-code');

  const results = addEventListener.mock.calls.map(([, handleBackPress]) => handleBackPress());
  addEventListener.mockRestore();
  expect(results).toContain(true);
});

test('keeps running after a link to the start screen and a back gesture', async () => {
  await act(async () => router.navigate('/'));
  await act(async () => router.canGoBack() && router.back());
  const requestCount = phone.network.requests.length;
  await world.advanceTime(MINUTE_MS);

  expect(await screen.findByTestId('display-code')).toBeOnTheScreen();
  expect(phone.keepAwake.isActive()).toBe(true);
  expect(phone.network.requests.slice(requestCount)).toMatchObject([{ path: '/display/codes' }]);
});

test.each(['/admin/sites', '/sign-in', '/register?code=ABC234', '/no-such-page'])(
  'stays in display mode when a link opens %s',
  async (path) => {
    app = await world.renderApp({ phone, path });

    expect(await screen.findByTestId('display-code')).toBeOnTheScreen();
  },
);

test("is revoked and left by an administrator's sign-in", async () => {
  await unlockDisplay(organisation.admin);

  await waitFor(() => expect(app.getPathname()).not.toBe('/display'));
  expect(await listDisplays()).toEqual([]);
  expect(phone.storage.getEntries()).not.toHaveProperty('displayCodes');
});

test('releases the screen and the orientation once unlocked', async () => {
  await unlockDisplay(organisation.admin);

  await waitFor(() => expect(phone.keepAwake.isActive()).toBe(false));
  expect(phone.orientation.isRotationAllowed()).toBe(false);
});

test.each([
  ['an employee', () => organisation.createEmployee()],
  ["another organisation's administrator", async () => (await world.createOrganisation()).admin],
])('refuses %s and ends that session', async (_, createPerson) => {
  await unlockDisplay(await createPerson());

  expect(await screen.findByText(/Only an administrator of this organisation/)).toBeOnTheScreen();
  expect(phone.network.requests.at(-1).path).toBe('/auth/logout');
  expect(await listDisplays()).toHaveLength(1);
});

test('refuses a wrong password', async () => {
  await unlockDisplay({ email: organisation.admin.email, password: 'wrong password' });

  expect(await screen.findByText(/e-mail or password is not right/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/display');
});

test('can be unlocked after it was revoked', async () => {
  const [display] = await listDisplays();
  await organisation.admin.api.delete(`/displays/${display.id}`);
  await act(() => app.runtime.displayCodes.start());
  await screen.findByText('This display was switched off');
  await unlockDisplay(organisation.admin);

  await waitFor(() => expect(app.getPathname()).not.toBe('/display'));
});

test('closes an abandoned unlock sheet, which covers the code', async () => {
  await pressButton('Unlock display');
  await screen.findByLabelText('Password');
  await world.advanceTime(MINUTE_MS);

  await waitFor(() => expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen());
});
