import { screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '../../../utils/duration';
import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;

beforeEach(async () => {
  organisation = await world.createOrganisation();
});

const renderSites = () => world.renderApp({ as: organisation.admin, path: '/admin/sites' });

async function openSite(site) {
  const app = await renderSites();
  await pressButton(new RegExp(site.name));
  return app;
}

test('asks a new administrator to add the first site', async () => {
  await renderSites();

  expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
});

test('leads from the first site to a display', async () => {
  await organisation.createSite();
  await renderSites();
  await pressButton(/Set up a display/);

  expect(await screen.findByText('Make this a display')).toBeOnTheScreen();
});

test('leads from the first display to the invitation', async () => {
  await organisation.startDisplay(await organisation.createSite());
  await renderSites();
  await screen.findByText('2 of 3');
  await pressButton(/Invite your staff/);

  expect(await screen.findByText(organisation.code)).toBeOnTheScreen();
});

test('shows how long a display has been silent', async () => {
  await organisation.startDisplay(await organisation.createSite());
  await world.setTime(world.getTime() + 2 * HOUR_MS);
  await renderSites();

  expect(await screen.findByText('Display last seen 2 h ago')).toBeOnTheScreen();
});

test('edits one value of a site and keeps the others', async () => {
  const site = await organisation.createSite();
  await openSite(site);
  await pressButton('Edit site');
  await fillFields({ Radius: '250' });
  await pressButton('Save site');

  expect(await screen.findByText('250 m')).toBeOnTheScreen();
  expect(await organisation.admin.api.get(`/sites/${site.id}`)).toEqual({ ...site, radiusM: 250 });
});

test('deletes a site after confirmation', async () => {
  await openSite(await organisation.createSite());
  await pressButton('Delete site');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
});

test('revokes a display after confirmation', async () => {
  const site = await organisation.createSite();
  await organisation.startDisplay(site, 'Loading bay');
  await openSite(site);
  await pressButton('Revoke Loading bay');
  await pressButton('Revoke display');

  await waitFor(() => expect(screen.queryByText('Loading bay')).not.toBeOnTheScreen());
  await screen.findByText('Display revoked');
  expect((await organisation.admin.api.get(`/sites/${site.id}/displays`)).items).toEqual([]);
});

test('loads the sites again after a failure', async () => {
  await organisation.createSite({ name: 'Depot' });
  const phone = await world.createPhone({ owner: organisation.admin });
  const restoreNetwork = phone.network.failRequests('GET /sites');
  await world.renderApp({ phone, path: '/admin/sites' });
  await screen.findByText('No connection');
  restoreNetwork();
  await pressButton('Try again');

  expect(await screen.findByText('Depot')).toBeOnTheScreen();
});
