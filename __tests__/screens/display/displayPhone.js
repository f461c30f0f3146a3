import { screen, waitFor } from '@testing-library/react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { pressButton } from '../../support/actions';

/** Waits until the display shows the code that the server expects for `site` at this moment. */
export async function expectCurrentCode(site) {
  const expectedCode = await site.getCode();
  await waitFor(() => expect(screen.UNSAFE_getByType(QrCodeSvg).props.value).toBe(expectedCode));
}

/** Turns the administrator's phone into a display of a new site, through the Sites screen. */
export async function startDisplay(world) {
  const organisation = await world.createOrganisation();
  const site = await organisation.createSite({ name: 'Depot', timeZone: 'Asia/Tokyo' });
  const app = await world.renderApp({ as: organisation.admin, path: '/admin/sites' });
  await pressButton('Start display');
  await screen.findByText('Make this a display');
  await pressButton('Start display');
  await expectCurrentCode(site);
  return { organisation, site, app, phone: app.phone };
}
