import { screen, waitFor } from '@testing-library/react-native';

import { TabBar } from '../../../adapters/TabBar';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();

/** The props that react-native-screens hands to the platform's tab bar, one set for each tab. */
function listNativeTabs() {
  const isNativeTab = ({ type }) => typeof type === 'string' && type.startsWith('RNSTabsScreen');
  return screen.UNSAFE_root.findAll(isNativeTab).map(({ props }) => props);
}

test('the native bar has the employee tabs', async () => {
  const organisation = await world.createOrganisation();

  await world.renderApp({ as: await organisation.createEmployee(), adapters: { TabBar } });

  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
  const titles = listNativeTabs().map(({ title }) => title);
  expect(titles).toEqual(['Home', 'History', 'Hours', 'Settings']);
});

test('the native bar has a badge only on the tabs that need attention', async () => {
  const organisation = await world.createOrganisation();
  await organisation.registerPerson();

  await world.renderApp({ as: organisation.admin, path: '/admin/approvals', adapters: { TabBar } });

  await waitFor(() => {
    const tabsWithBadge = listNativeTabs().filter(({ badgeValue }) => badgeValue !== undefined);
    expect(tabsWithBadge.map(({ title, badgeValue }) => [title, badgeValue])).toEqual([
      ['Approvals', '1'],
    ]);
  });
});
