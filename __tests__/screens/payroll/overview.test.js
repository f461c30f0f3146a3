import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { expectText, pressText, setUpWorkplace } from './workplace';

const workplace = setUpWorkplace();
const renderOverview = (options) => workplace.renderAsAdmin('/admin/overview', options);

test('leads a new administrator to the first site', async () => {
  const { admin } = await workplace.world.createOrganisation();
  const app = await renderOverview({ as: admin });
  await pressText('Add your first site');

  expect(app.getPathname()).toBe('/admin/site/new');
});

test('counts a scan as soon as the WebSocket reports it', async () => {
  await renderOverview({ hasLivePush: true });
  await screen.findByLabelText('0 of 2');
  await expectText('Live');
  await workplace.employee.scan(workplace.site);

  expect(await screen.findByLabelText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('1 in')).toBeOnTheScreen();
});

test('keeps the counts offline and stops calling them live', async () => {
  const { phone } = await renderOverview();
  await expectText('Live');
  await act(async () => phone.connectivity.setOnline(false));

  await expectText('Not live');
  expect(screen.getByLabelText('0 of 2')).toBeOnTheScreen();
});

test('says when a display was last seen', async () => {
  const display = await workplace.organisation.startDisplay(workplace.site);
  await display.api.get('/display/codes');
  await workplace.world.setTime('2027-01-13T10:00:00Z');
  await renderOverview();

  await expectText('Display last seen 2 h ago');
});

test('opens the requests that need attention', async () => {
  await workplace.requestRecord('entry', '2027-01-11T08:00');
  await renderOverview();
  await pressText('Correction requests');

  await expectText(/I forgot to scan/);
});

test('says when nothing needs attention', async () => {
  await renderOverview();

  await expectText('Nothing is waiting for you');
});

test('shows the sites beyond the first five on request', async () => {
  for (const name of ['E', 'F', 'G', 'H', 'Yard'])
    await workplace.organisation.createSite({ name });
  await renderOverview();
  await pressButton('Show more sites');

  await expectText('Yard');
});
