import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;
let phone;

beforeEach(async () => {
  organisation = await world.createOrganisation();
  phone = await world.createPhone({ owner: organisation.admin });
  phone.locale.setTimeZone('Europe/Istanbul');
  await world.renderApp({ phone, path: '/admin/sites' });
  await pressButton('Add site');
  await fillFields({ 'Site name': 'Depot' });
});

async function saveSite() {
  await pressButton('Save site');
  await screen.findByText('Site saved');
  return (await organisation.admin.api.get('/sites')).items[0];
}

test('creates a site from pasted coordinates with decimal commas', async () => {
  await fillFields({ Coordinates: '41,0082 28,9784', Radius: '200', 'New code every': '20' });

  expect(await saveSite()).toMatchObject({
    name: 'Depot',
    lat: 41.0082,
    lng: 28.9784,
    radiusM: 200,
    rotationSec: 20,
  });
  expect(await screen.findByRole('button', { name: /Depot/ })).toBeOnTheScreen();
});

test("gives a new site the phone's time zone", async () => {
  await fillFields({ Coordinates: '41.0082, 28.9784' });

  expect((await saveSite()).timeZone).toBe('Europe/Istanbul');
});

test('changes the time zone by searching for a city', async () => {
  await fillFields({ Coordinates: '48.137, 11.575' });
  await pressButton('Time zone');
  await fillFields({ 'Search by city or country': 'munich' });
  fireEvent.press(await screen.findByRole('radio', { name: /Berlin/ }));

  expect((await saveSite()).timeZone).toBe('Europe/Berlin');
});

test('refuses ambiguous coordinates', async () => {
  await fillFields({ Coordinates: '41,28,97' });
  await pressButton('Save site');

  expect(await screen.findByText(/can be read in more than one way/)).toBeOnTheScreen();
  expect((await organisation.admin.api.get('/sites')).items).toEqual([]);
});

test('keeps the typed values when saving fails', async () => {
  await fillFields({ Coordinates: '41.0082, 28.9784' });
  phone.network.failRequests('POST /sites');
  await pressButton('Save site');

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Depot');
});

test('asks before it discards a half-filled form', async () => {
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('Use my location', () => {
  async function startWatchWithoutFix() {
    phone.location.setPosition(null);
    await pressButton('Use my location');
    await waitFor(() => expect(phone.location.getWatchCount()).toBe(1));
  }

  test('fills the coordinates and ends the location watch', async () => {
    phone.location.setPosition({ lat: 41.00823456, lng: 28.9784, accuracyM: 12 });
    await pressButton('Use my location');

    expect(await screen.findByText('Location found, accurate to 12 m.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('41.008235, 28.9784');
    expect(phone.location.getWatchCount()).toBe(0);
  });

  test('leads to system settings when the permission is blocked', async () => {
    phone.location.setPermission('blocked');
    await pressButton('Use my location');
    await pressButton(/Open settings/);

    expect(phone.systemSettings.openedPages).toEqual(['app']);
  });

  test('reports that no position arrived in 10 seconds', async () => {
    await startWatchWithoutFix();
    await world.advanceTime(10_000);

    expect(await screen.findByText(/location couldn’t be found/)).toBeOnTheScreen();
  });

  test('ends the location watch in the background', async () => {
    await startWatchWithoutFix();
    await act(async () => phone.appState.setState('background'));

    expect(phone.location.getWatchCount()).toBe(0);
  });

  test('ends the location watch when the form is left', async () => {
    await startWatchWithoutFix();
    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(phone.location.getWatchCount()).toBe(0));
  });
});
