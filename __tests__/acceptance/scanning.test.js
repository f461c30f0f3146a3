import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { feedCode, openTab, pressButton, scanCode } from '../support/actions';
import { setUpWorld } from '../support/world';
import { openWorkplace } from './workplace';

const TWO_KILOMETRES_IN_DEGREES = 0.018;

const world = setUpWorld();

async function recordScan({ phone, site }) {
  await scanCode(phone, site.getCode());
  await screen.findByText('Sent');
  await pressButton('Done');
}

test('check 2: the first scan is an entry', async () => {
  const { phone, site } = await openWorkplace(world);

  await scanCode(phone, site.getCode());

  expect(await screen.findByRole('heading', { name: 'Entry' })).toBeOnTheScreen();
  await waitFor(() => expect(phone.haptics.vibrations).toEqual(['success']));
  expect(phone.screenLock.prompts).toHaveLength(1);

  await pressButton('Done');
  await openTab('History');
  expect(await screen.findAllByText('Sent')).toHaveLength(1);
  await pressButton(/Entry/);
  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

test('check 3: the second scan is an exit', async () => {
  const workplace = await openWorkplace(world);
  await recordScan(workplace);
  await world.advanceTime(2 * MINUTE_MS);

  await scanCode(workplace.phone, workplace.site.getCode());

  expect(await screen.findByRole('heading', { name: 'Exit' })).toBeOnTheScreen();
  await screen.findByText('Sent');
  await pressButton('Done');
  expect(await screen.findByLabelText(/0 h 02 min/)).toBeOnTheScreen();
  await openTab('Hours');
  expect(await screen.findByText('0 h 02 min')).toBeOnTheScreen();
});

test('check 4: a duplicate is refused', async () => {
  const workplace = await openWorkplace(world);
  await recordScan(workplace);
  await world.advanceTime(59 * SECOND_MS);

  await scanCode(workplace.phone, workplace.site.getCode());

  expect(await screen.findByText('Already recorded')).toBeOnTheScreen();
  expect(await workplace.countSavedRecords()).toBe(1);
});

test('check 5: a scan outside the area saves no record', async () => {
  const { phone, site, countSavedRecords } = await openWorkplace(world);
  phone.location.setPosition({ lat: site.lat + TWO_KILOMETRES_IN_DEGREES, lng: site.lng });

  await scanCode(phone, site.getCode());

  expect(await screen.findByText('You are outside the work area')).toBeOnTheScreen();
  await waitFor(() => expect(phone.haptics.vibrations).toEqual(['error']));
  expect(await countSavedRecords()).toBe(0);
});

test('check 6: a record made offline is sent on reconnecting', async () => {
  const { phone, site, listServerRecords } = await openWorkplace(world);
  act(() => phone.connectivity.setOnline(false));

  await scanCode(phone, site.getCode());
  expect(await screen.findByText('Saved offline')).toBeOnTheScreen();
  await pressButton('Done');
  await world.advanceTime(20 * MINUTE_MS);
  expect(await listServerRecords()).toEqual([]);

  // The phone's clock stands still from here, so this is within the 30 seconds.
  act(() => phone.connectivity.setOnline(true));
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await listServerRecords()).toMatchObject([{ type: 'entry', serverStatus: 'accepted' }]);
});

test('check 7: a stale code is rejected', async () => {
  const { phone, site, listServerRecords } = await openWorkplace(world);
  const photographedCode = site.getCode();
  await world.advanceTime(3 * site.rotationSec * SECOND_MS);

  await scanCode(phone, photographedCode);

  expect(await screen.findByText('Expired code')).toBeOnTheScreen();
  expect(await listServerRecords()).toMatchObject([
    { serverStatus: 'rejected', reason: 'expired_code' },
  ]);
});

test('check 8: a cancelled screen lock saves nothing', async () => {
  const workplace = await openWorkplace(world);
  await recordScan(workplace);
  await world.advanceTime(2 * MINUTE_MS);
  workplace.phone.screenLock.setResult('cancelled');

  await scanCode(workplace.phone, workplace.site.getCode());

  expect(await screen.findByText('Nothing was recorded')).toBeOnTheScreen();
  expect(await workplace.countSavedRecords()).toBe(1);
  await pressButton('Close');
  expect(await screen.findByText('In since 08:00')).toBeOnTheScreen();
});

test('check 9: a phone with no screen lock cannot scan', async () => {
  const { phone } = await openWorkplace(world);
  phone.screenLock.setConfigured(false);

  await pressButton('Scan');

  expect(await screen.findByText('Set a screen lock first')).toBeOnTheScreen();
  const instructions = Platform.select({ ios: /Turn Passcode On/, android: /tap Screen lock/ });
  expect(screen.getByText(instructions)).toBeOnTheScreen();
  expect(phone.camera.isScanning()).toBe(false);
});

describe('check 12: no location watch is left', () => {
  async function openScan() {
    const workplace = await openWorkplace(world);
    await pressButton('Scan');
    await waitFor(() => expect(workplace.phone.location.getWatchCount()).toBe(1));
    return workplace;
  }

  test.each([
    ['in the background', ({ phone }) => act(() => phone.appState.setState('background'))],
    ['after leaving Scan', () => pressButton('Close')],
    ['after 30 s without a code', () => world.advanceTime(30 * SECOND_MS)],
    ['after a record', ({ phone, site }) => feedCode(phone, site.getCode())],
    ['after a malformed code', ({ phone }) => feedCode(phone, 'https://example.com')],
    ['after the app has ended', ({ app }) => app.close()],
    [
      'during the screen-lock prompt',
      ({ phone, site }) => {
        phone.screenLock.setResult('hold');
        return feedCode(phone, site.getCode());
      },
    ],
    [
      'after a scan that found no fix',
      async ({ phone, site }) => {
        phone.location.setPosition(null);
        await world.advanceTime(31 * SECOND_MS);
        await feedCode(phone, site.getCode());
        await world.advanceTime(10 * SECOND_MS);
        await screen.findByText('Couldn’t find your location');
      },
    ],
  ])('%s', async (_exitPath, takeExitPath) => {
    const workplace = await openScan();
    const { location } = workplace.phone;

    await takeExitPath(workplace);
    await waitFor(() => expect(location.getWatchCount()).toBe(0));
    const fixCount = location.getFixCount();
    await world.advanceTime(10 * MINUTE_MS);

    expect([location.getWatchCount(), location.getFixCount()]).toEqual([0, fixCount]);
  });
});
