import { screen, waitFor } from '@testing-library/react-native';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

test("the server's WebSocket takes a pending person to Home at their approval", async () => {
  const organisation = await world.createOrganisation();
  const person = await organisation.registerPerson();
  const { phone, runtime } = await world.renderApp({ as: person, hasLivePush: true });
  await screen.findByText('Waiting for approval');
  await waitFor(() => expect(runtime.stores.connectivity.getState().isLive).toBe(true));

  await organisation.approve(person);

  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
  expect(phone.notifications.shown).toHaveLength(1);
});
