import { screen } from '@testing-library/react-native';

import { feedCode, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';
import { createWorkplace } from './fixtures';

const world = setUpWorld();
let admin;
let employee;
let site;

beforeEach(async () => {
  ({ admin, employee, site } = await createWorkplace(world));
});

const scan = (options) => employee.scan(site, '2027-01-11T08:00:00Z', options);
const openRecord = (person, { id }) => world.renderApp({ as: person, path: `/records/${id}` });
const rejectRecord = ({ id }, note) =>
  admin.api.post(`/records/${id}/review`, { decision: 'reject', note });

test('shows where a scan was made and how late it arrived', async () => {
  const record = await scan({ lat: site.lat + 0.00036, receivedAt: '2027-01-11T11:00:00Z' });

  await openRecord(employee, record);

  expect(await screen.findByText('Depot')).toBeOnTheScreen();
  expect(screen.getByText('40 m')).toBeOnTheScreen();
  expect(screen.getByText('3 h after the scan')).toBeOnTheScreen();
});

test('shows an employee the reason and the note, but no way to decide', async () => {
  const record = await scan({ isStale: true });
  await rejectRecord(record, 'Not on site that day.');

  await openRecord(employee, record);

  expect(await screen.findByText('Expired code')).toBeOnTheScreen();
  expect(screen.getByText('Not on site that day.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});

test('shows a record that waits on the phone', async () => {
  const phone = await world.createPhone({ owner: employee });
  phone.location.setPosition(site);
  phone.network.failRequests('POST /records');
  await world.renderApp({ phone, path: '/scan' });
  await feedCode(phone, site.getCode());
  await screen.findByText('Saved offline');

  await world.renderApp({ phone, path: '/history' });
  await pressButton(/Entry/);

  expect(await screen.findByText(/^This record is safe on your phone/)).toBeOnTheScreen();
});

test('an administrator accepts a record after an earlier rejection', async () => {
  const record = await scan({ isStale: true });
  await rejectRecord(record);
  await openRecord(admin, record);

  await pressButton('Accept');

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

test('a record of a locked day can be accepted only after reopening', async () => {
  await admin.api.post('/period-lock', { through: '2027-01-11' });
  await openRecord(admin, await scan({ receivedAt: world.getTime() }));
  await pressButton('Accept');
  await screen.findByText(/An administrator has to reopen it first/);

  await admin.api.post('/period-lock/reopen', { from: '2027-01-11', note: 'A late record.' });
  await pressButton('Accept');

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});
