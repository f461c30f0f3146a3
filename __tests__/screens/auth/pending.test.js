import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;
let applicant;

beforeEach(async () => {
  organisation = await world.createOrganisation();
  applicant = await organisation.registerPerson();
});

test('Check again says when nothing has changed', async () => {
  await world.renderApp({ as: applicant });

  await pressButton('Check again');

  expect(await screen.findByText('Not approved yet')).toBeOnTheScreen();
});

test('Check again shows a rejection', async () => {
  await world.renderApp({ as: applicant });
  await pressButton('Check again');
  await screen.findByText('Not approved yet');
  await organisation.admin.api.post('/approvals', { userIds: [applicant.id], decision: 'reject' });

  await pressButton('Check again');

  expect(await screen.findByText('Your registration was declined')).toBeOnTheScreen();
});

test('the approval message leads to Home', async () => {
  const app = await world.renderApp({ as: applicant });
  await organisation.approve(applicant);

  app.phone.push.emitApproved();

  await waitFor(() => expect(app.getPathname()).toBe('/home'));
});

test('the notification permission is requested only on a press', async () => {
  const phone = await world.createPhone({ owner: applicant });
  phone.notifications.setPermission('undetermined');
  await world.renderApp({ phone });
  await screen.findByText(/Notify me/);
  expect(await phone.notifications.getPermission()).toBe('undetermined');

  await pressButton(/Notify me/);

  await waitFor(() => expect(screen.queryByText(/Notify me/)).not.toBeOnTheScreen());
  expect(await phone.notifications.getPermission()).toBe('granted');
});
