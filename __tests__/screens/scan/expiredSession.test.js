import { screen } from '@testing-library/react-native';

import { pressButton, scanCode } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();

test('with an expired session, a scan is saved and Home leads back to the password', async () => {
  const organisation = await world.createOrganisation();
  const site = await organisation.createSite();
  const phone = await world.createPhone({ owner: await organisation.createEmployee() });
  phone.location.setPosition(site);
  const error = { code: 'unauthenticated', message: 'the token has expired' };
  phone.network.replaceResponses('GET /me', { status: 401, data: { error } });
  await world.renderApp({ phone, path: '/home' });
  await pressButton('Later');

  await scanCode(phone, await site.getCode());
  expect(await screen.findByText(/will be sent once you enter your password/)).toBeOnTheScreen();
  await pressButton('Done');
  await pressButton(/Your session has expired/);

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
