import { act, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../../utils/duration';
import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';
import { requestMissingExit } from '../time/fixtures';

const world = setUpWorld();
let organisation;
let site;
let employee;

beforeEach(async () => {
  organisation = await world.createOrganisation();
  site = await organisation.createSite({ name: 'Depot' });
  employee = await organisation.createEmployee();
});

const renderHome = (options) => world.renderApp({ as: employee, path: '/home', ...options });

test('a new employee is told to scan', async () => {
  await renderHome();

  expect(
    await screen.findByText('No records yet — scan the code at your workplace'),
  ).toBeOnTheScreen();
});

test('a failed first load offers a retry, and Scan stays available', async () => {
  const phone = await world.createPhone({ owner: employee });
  const restoreRequests = phone.network.failRequests('GET /records');
  await renderHome({ phone });
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByRole('button', { name: 'Scan' })).toBeEnabled();

  restoreRequests();
  await pressButton('Try again');

  expect(await screen.findByText(/No records yet/)).toBeOnTheScreen();
});

describe('during a second shift of the day', () => {
  let app;

  beforeEach(async () => {
    await employee.workShift(site, '2027-01-13T04:00:00Z', '2027-01-13T06:00:00Z');
    await employee.scan(site, '2027-01-13T06:30:00Z');
    app = await renderHome();
    await screen.findByText('In since 06:30');
  });

  test('the hours include the running shift', () => {
    expect(screen.getByLabelText('3 h 30 min')).toBeOnTheScreen();
  });

  test('the clock runs without rendering the rest of the screen again', async () => {
    const getOtherProps = () =>
      ['In since 06:30', 'Exit', 'Scan'].map((text) => screen.getByText(text).props);
    await act(() => app.runtime.queryClient.refetchQueries());
    const propsBefore = getOtherProps();

    await world.advanceTime(5 * MINUTE_MS);

    expect(screen.getByLabelText('3 h 35 min')).toBeOnTheScreen();
    getOtherProps().forEach((props, index) => expect(props).toBe(propsBefore[index]));
  });

  test('a restart shows the same from the cache while no request is answered', async () => {
    app.phone.network.holdRequests('GET /*');

    await app.restart();

    expect(await screen.findByLabelText('3 h 30 min')).toBeOnTheScreen();
  });

  test('resuming offline the next day starts from zero and points out the missing exit', async () => {
    act(() => {
      app.phone.connectivity.setOnline(false);
      app.phone.appState.setState('background');
      app.phone.clock.setTime(world.getTime() + 24 * HOUR_MS);
      app.phone.appState.setState('active');
    });

    expect(await screen.findByText('Thursday 14 January')).toBeOnTheScreen();
    expect(screen.getByText('Out')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 h 00 min')).toBeOnTheScreen();
    expect(screen.getByText('Missing exit on Wednesday 13 January')).toBeOnTheScreen();
  });
});

test('a night shift keeps running after midnight', async () => {
  await employee.scan(site, '2027-01-12T23:00:00Z');

  await renderHome();

  expect(await screen.findByText('In since yesterday 23:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('9 h 00 min')).toBeOnTheScreen();
});

test('a night shift that ended this morning keeps its hours in view', async () => {
  await employee.workShift(site, '2027-01-12T22:00:00Z', '2027-01-13T06:00:00Z');

  await renderHome();

  expect(await screen.findByText('Out since 06:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('8 h 00 min')).toBeOnTheScreen();
  expect(screen.getByText('worked since yesterday')).toBeOnTheScreen();
});

test('time after a flagged entry is pending, not worked', async () => {
  await employee.scan(site, '2027-01-13T06:00:00Z', { accuracyM: 200 });

  await renderHome();

  expect(await screen.findByText('2 h 00 min pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 h 00 min')).toBeOnTheScreen();
});

test('a day without records shows the last record and its sync state', async () => {
  await employee.workShift(site, '2027-01-11T08:00:00Z', '2027-01-11T16:00:00Z');

  await renderHome();

  expect(await screen.findByText('Last record')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /16:00/ })).toHaveTextContent(/Exit.*Depot.*Sent/);
});

test("today is the site's date when the phone is set to another time zone", async () => {
  const honolulu = await organisation.createSite({ name: 'Pier', timeZone: 'Pacific/Honolulu' });
  await employee.workShift(honolulu, '2027-01-13T01:00:00Z', '2027-01-13T07:00:00Z');

  await renderHome();

  expect(await screen.findByText('Out since 21:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('6 h 00 min')).toBeOnTheScreen();
  expect(screen.getByText('worked today')).toBeOnTheScreen();
});

test('a day whose scans arrived too late is pointed out', async () => {
  await employee.scan(site, '2027-01-08T08:00:00Z', { receivedAt: '2027-01-12T08:00:00Z' });

  await renderHome();

  expect(await screen.findByText('Scan rejected on Friday 8 January')).toBeOnTheScreen();
});

test('a missing exit is no longer pointed out once a correction is requested', async () => {
  await requestMissingExit({ employee, site });
  const phone = await world.createPhone({ owner: employee });
  const releaseRequests = phone.network.holdRequests('GET /corrections');
  await renderHome({ phone });
  await screen.findByText(/^Missing exit on/);

  releaseRequests();

  await waitFor(() => expect(screen.queryByText(/^Missing exit on/)).not.toBeOnTheScreen());
});

test('the app is locked to portrait from its launch', async () => {
  const phone = await world.createPhone({ owner: employee });
  phone.orientation.allowRotation();

  await renderHome({ phone });

  expect(phone.orientation.isRotationAllowed()).toBe(false);
});
