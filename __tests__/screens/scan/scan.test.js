import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { SECOND_MS } from '../../../utils/duration';
import { feedCode, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let site;
let employee;
let phone;
let app;

beforeEach(async () => {
  const organisation = await world.createOrganisation();
  site = await organisation.createSite({ name: 'Depot' });
  employee = await organisation.createEmployee();
  phone = await world.createPhone({ owner: employee });
  phone.location.setPosition(site);
});

async function openScan() {
  app = await world.renderApp({ phone, path: '/home' });
  await screen.findByText(/No records yet|worked/);
  await waitFor(() => expect(app.runtime.stores.sites.getState().sites).toHaveLength(1));
  await pressButton('Scan');
}

async function showCode(code) {
  await feedCode(phone, code ?? (await site.getCode()));
}

async function scanCode(code) {
  await openScan();
  await showCode(code);
}

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

describe('before the camera starts', () => {
  test('permissions are explained before the system asks', async () => {
    phone.camera.setPermission('undetermined');
    phone.location.setPermission('undetermined');
    await openScan();
    await expectText('Before your first scan');
    expect(await phone.camera.getPermission()).toBe('undetermined');

    await pressButton('Continue');

    await expectText('Location ready');
  });

  test.each([
    ['Camera access is off', 'app', () => phone.camera.setPermission('blocked')],
    ['Location access is off', 'app', () => phone.location.setPermission('blocked')],
    ['Precise location is off', 'app', () => phone.location.setPrecise(false)],
    ['Location is turned off', 'location', () => phone.location.setServicesEnabled(false)],
    ['Set a screen lock first', 'security', () => phone.screenLock.setConfigured(false)],
  ])('"%s" leads to the %s settings', async (title, settingsPage, changePhone) => {
    changePhone();
    await openScan();
    await expectText(title);

    await pressButton('Open settings');

    expect(phone.systemSettings.openedPages).toEqual([settingsPage]);
    expect(phone.camera.isScanning()).toBe(false);
  });

  test("the screen lock instructions are the platform's own", async () => {
    phone.screenLock.setConfigured(false);

    await openScan();

    await expectText(Platform.select({ ios: /Turn Passcode On/, android: /tap Screen lock/ }));
  });

  test('returning from settings starts the camera', async () => {
    phone.camera.setPermission('blocked');
    await openScan();
    await expectText('Camera access is off');

    act(() => {
      phone.appState.setState('background');
      phone.camera.setPermission('granted');
      phone.appState.setState('active');
    });

    expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
  });
});

test('the torch switches on', async () => {
  await openScan();

  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));

  expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
});

test('Close stops the camera and the location watch', async () => {
  await openScan();
  await expectText('Location ready');

  await pressButton('Close');

  await waitFor(() => expect(app.getPathname()).toBe('/home'));
  expect([phone.camera.isScanning(), phone.location.getWatchCount()]).toEqual([false, 0]);
});

describe('a failed attempt', () => {
  test.each([
    ['This isn’t a Shiftmark code', 'https://example.com'],
    ['This code is from another organisation', 'v1|otherorg0001|othersite001|1|0123456789abcdef'],
  ])('says "%s", and can be repeated', async (title, code) => {
    await scanCode(code);
    await expectText(title);

    await pressButton('Scan again');
    await showCode();

    await expectText('Sent');
    expect(phone.haptics.vibrations).toEqual(['error', 'success']);
  });

  test('vibrates only after the camera has stopped', async () => {
    const notifyError = jest.spyOn(phone.haptics, 'notifyError');
    notifyError.mockImplementation(phone.camera.isScanning);

    await scanCode('text');

    await waitFor(() => expect(notifyError).toHaveReturnedWith(false));
  });

  test('says how far away the work area is', async () => {
    phone.location.setPosition({ ...site, lat: site.lat + (site.radiusM + 1900) / 111_195 });

    await scanCode();

    await expectText(/about 1\.9 km outside Depot/);
  });

  test('without a fix offers a correction', async () => {
    phone.location.setPosition(null);
    await scanCode();
    await expectText('Checking your location');
    await world.advanceTime(10 * SECOND_MS);
    await expectText('Couldn’t find your location');

    await pressButton('Ask for a correction');

    await waitFor(() => expect(app.getPathname()).toBe('/corrections/new'));
  });

  test('that is not confirmed in 90 s says so', async () => {
    phone.screenLock.setResult('hold');
    await scanCode();
    await expectText('Confirm that it’s you');

    await world.advanceTime(90 * SECOND_MS);

    await expectText('This scan timed out');
  });

  test('on a full disk says so', async () => {
    phone.storage.setFull(true);

    await scanCode();

    await expectText('Your phone’s storage is full');
  });
});

describe('the result sheet', () => {
  test('shows Sending, then Sent, and announces the result', async () => {
    const releaseUpload = phone.network.holdRequests('POST /records');
    await scanCode();
    await expectText('Sending');

    releaseUpload();

    await expectText('Sent');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Entry at 08:00. Sent.',
    );
  });

  test("of an exit shows the day's hours", async () => {
    await employee.scan(site, '2027-01-13T05:30:00Z');

    await scanCode();

    await expectText('Exit');
    await expectText('2 h 30 min');
  });

  test('of a flagged record says why it is under review', async () => {
    phone.location.setPosition({ ...site, mocked: true });

    await scanCode();

    await expectText('Under review');
    await expectText('Simulated location');
  });

  test('of a long shift says that its time is pending, and offers a correction', async () => {
    await employee.scan(site, '2027-01-12T17:00:00Z');
    await scanCode();
    await expectText('Sent');
    await expectText('This shift lasted 15 h 00 min');

    await pressButton('Ask for a correction');

    await waitFor(() => expect(app.getPathname()).toBe('/corrections/new'));
  });

  test('of an entry points out an earlier missing exit', async () => {
    await employee.scan(site, '2027-01-12T08:00:00Z');

    await scanCode();

    await expectText('Sent');
    await expectText('That shift is not counted until it is corrected.');
  });

  test('of an offline record leads to Home, which counts it as waiting', async () => {
    await openScan();
    act(() => phone.connectivity.setOnline(false));
    await showCode();

    await pressButton('Done');

    await expectText('1 record waiting to upload');
    await expectText('In since 08:00');
  });
});
