import { act, screen, waitFor } from '@testing-library/react-native';

import { computeQrText } from '../../../dev/fixtures/qrCode';
import { getCodesEndMs } from '../../../utils/displayCodes';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../utils/duration';
import { setUpWorld } from '../../support/world';
import { expectCurrentCode, startDisplay } from './displayPhone';

const world = setUpWorld();
let organisation, site, app, phone;

beforeEach(async () => {
  ({ organisation, site, app, phone } = await startDisplay(world));
});

const setOnline = (isOnline) => act(async () => phone.connectivity.setOnline(isOnline));
const getStoredEndMs = () => getCodesEndMs(app.runtime.displayCodes.store.getState().codes);

async function restartOfflineAfter(durationMs) {
  await setOnline(false);
  app.close();
  await world.setTime(world.getTime() + durationMs);
  app = await world.renderApp({ phone });
}

async function revokeDisplay() {
  const { items } = await organisation.admin.api.get(`/sites/${site.id}/displays`);
  await organisation.admin.api.delete(`/displays/${items[0].id}`);
  await world.advanceTime(MINUTE_MS);
}

test("shows the time in the site's time zone", () => {
  expect(screen.getByText('17:00')).toBeOnTheScreen();
});

test('counts down to the next code', async () => {
  await world.advanceTime(20 * SECOND_MS);

  expect(screen.getByText('New code in 10 s')).toBeOnTheScreen();
});

test('shows a new code after each rotation period', async () => {
  await world.advanceTime(site.rotationSec * SECOND_MS);

  await expectCurrentCode(site);
});

test('requests only the missing codes after a minute', async () => {
  const endMs = getStoredEndMs();
  await world.advanceTime(MINUTE_MS);

  await waitFor(() => expect(getStoredEndMs()).toBe(endMs + MINUTE_MS));
  expect(phone.network.requests.at(-1)).toMatchObject({
    path: '/display/codes',
    params: { fromWindow: endMs / (site.rotationSec * SECOND_MS) },
  });
});

test('follows a changed rotation period', async () => {
  const { name, lat, lng, radiusM, timeZone } = site;
  const body = { name, lat, lng, radiusM, timeZone, rotationSec: 10 };
  const changedSite = await organisation.admin.api.put(`/sites/${site.id}`, body);
  await world.advanceTime(MINUTE_MS);

  const { qrSecret } = organisation;
  await expectCurrentCode({
    getCode: () => computeQrText({ qrSecret, site: changedSite, time: world.getTime() }),
  });
});

test("follows the server's clock when the device's is 10 minutes behind", async () => {
  app.close();
  phone.clock.setTime(world.getTime() - 10 * MINUTE_MS);
  await world.renderApp({ phone });

  await expectCurrentCode(site);
});

test('keeps rotating after a restart 23 hours into an outage', async () => {
  await restartOfflineAfter(23 * HOUR_MS);

  await expectCurrentCode(site);
  expect(await screen.findByText('Offline. Codes last another 1 h.')).toBeOnTheScreen();
});

test('says that it has run out after more than 24 hours offline', async () => {
  await restartOfflineAfter(25 * HOUR_MS);

  expect(await screen.findByText('This display has run out of codes')).toBeOnTheScreen();
  expect(screen.queryByTestId('display-code')).toBeNull();
});

test('shows codes again by itself once the connection returns', async () => {
  await restartOfflineAfter(25 * HOUR_MS);
  await screen.findByText('This display has run out of codes');
  await setOnline(true);
  await world.advanceTime(MINUTE_MS);

  await expectCurrentCode(site);
});

test('fetches the codes again when the stored ones are corrupt', async () => {
  app.close();
  await phone.storage.setItem('displayCodes', '{"version":1,"data":{"codes":7}}');
  await world.renderApp({ phone });

  await expectCurrentCode(site);
});

test('stops showing codes within a minute of being revoked', async () => {
  await revokeDisplay();

  expect(await screen.findByText('This display was switched off')).toBeOnTheScreen();
  expect(screen.queryByTestId('display-code')).toBeNull();
});

test('stays revoked after an offline restart', async () => {
  await revokeDisplay();
  await screen.findByText('This display was switched off');
  await restartOfflineAfter(0);

  expect(await screen.findByText('This display was switched off')).toBeOnTheScreen();
});
