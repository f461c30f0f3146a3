import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();

test('refuses to start a display while the phone has an unsent record', async () => {
  const organisation = await world.createOrganisation();
  const site = await organisation.createSite();
  const phone = await world.createPhone({ owner: organisation.admin });
  phone.location.setPosition(site);
  phone.network.failRequests('POST /records');
  await world.renderApp({ phone, path: '/scan' });
  await waitFor(() => expect(phone.camera.isScanning()).toBe(true));
  await act(async () => phone.camera.feedCode(await site.getCode()));
  await screen.findByText('Saved offline');

  await act(async () => router.replace('/admin/sites'));
  await pressButton('Start display');

  expect(await screen.findByText(/1 of your records hasn’t been sent yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start display' })).toBeNull();
});
