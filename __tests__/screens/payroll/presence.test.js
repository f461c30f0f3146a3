import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '../../../utils/duration';
import { fillFields, pressButton } from '../../support/actions';
import { expectText, pressText, setUpWorkplace } from './workplace';

const workplace = setUpWorkplace();
const renderPresence = (options) => workplace.renderAsAdmin('/admin/presence', options);
let clinic;

beforeEach(async () => {
  clinic = await workplace.organisation.createSite({ name: 'Clinic' });
  await workplace.employee.scan(workplace.site, '2027-01-12T22:00:00Z');
  await workplace.admin.scan(clinic, '2027-01-13T07:00:00Z');
});

async function startRollCallAndCheckEmployee() {
  const app = await renderPresence();
  await pressButton('Start roll call');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Zoe Quinn/ }));
  return app;
}

test('lists a night worker with the site and the entry time', async () => {
  await renderPresence();

  await expectText('Depot · Since yesterday 22:00');
});

test('lists only the people of the site chosen on Overview', async () => {
  await workplace.renderAsAdmin('/admin/overview');
  await pressText('Clinic');

  await expectText('Alex Morgan');
  expect(screen.queryByText('Zoe Quinn')).not.toBeOnTheScreen();
});

test('finds a person by employee number', async () => {
  await renderPresence();
  await expectText('Alex Morgan');
  await fillFields({ Search: '0042' });

  expect(screen.queryByText('Alex Morgan')).not.toBeOnTheScreen();
  expect(screen.getByText('Zoe Quinn')).toBeOnTheScreen();
});

test('loads every page of the list', async () => {
  const phone = await workplace.world.createPhone({ owner: workplace.admin });
  const firstPage = await workplace.admin.api.get('/presence', { params: { limit: 1 } });
  const sendRequest = phone.httpAdapter;
  // The server pages by one person, as it does by 500 in a large organisation.
  phone.httpAdapter = (config) =>
    sendRequest(
      config.url === '/presence' ? { ...config, params: { ...config.params, limit: 1 } } : config,
    );
  await renderPresence({ phone });

  await expectText('2 people');
  expect(phone.network.requests.map(({ params }) => params?.cursor)).toContain(
    firstPage.nextCursor,
  );
});

test('counts who remains in a roll call', async () => {
  await startRollCallAndCheckEmployee();

  await expectText('1 to find');
});

test('says when everyone has been checked', async () => {
  await startRollCallAndCheckEmployee();
  fireEvent.press(screen.getByRole('checkbox', { name: /Alex Morgan/ }));

  await expectText('Everyone is here');
});

test('hides the people who have been checked', async () => {
  await startRollCallAndCheckEmployee();
  await pressButton('Hide ticked');

  expect(screen.queryByText('Zoe Quinn')).not.toBeOnTheScreen();
});

test('keeps the checks when a new arrival reloads the list', async () => {
  const newcomer = await workplace.organisation.createEmployee();
  const { phone } = await startRollCallAndCheckEmployee();
  await newcomer.scan(clinic);
  await act(async () => phone.push.emit({ type: 'time_changed' }));

  await expectText('1 of 3 ticked off');
});

test('keeps the list and its load time while offline', async () => {
  const { phone } = await startRollCallAndCheckEmployee();
  const loadTimeText = screen.getByText(/^Loaded today/).props.children;
  await act(async () => phone.connectivity.setOnline(false));
  await workplace.world.advanceTime(5 * 60_000);

  await waitFor(() => expect(screen.getByText(/You’re offline/)).toBeOnTheScreen());
  expect(screen.getByText(loadTimeText)).toBeOnTheScreen();
  expect(screen.getByText('1 to find')).toBeOnTheScreen();
});

test('asks before ending an unfinished roll call', async () => {
  await startRollCallAndCheckEmployee();
  await pressButton('End roll call');

  await expectText(/1 person has not been ticked off/);
});

describe('when the connection is lost before the list is opened', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await workplace.renderAsAdmin('/admin/overview'));
    await screen.findByText('Clinic');
    await waitFor(() =>
      expect(Object.keys(phone.storage.getEntries())).toEqual(
        expect.arrayContaining(['presence', 'sites']),
      ),
    );
    act(() => phone.connectivity.setOnline(false));
  });

  test('a site shows its own people', async () => {
    await pressText('Clinic');

    await expectText('1 person');
    expect(screen.getByText('Alex Morgan')).toBeOnTheScreen();
  });

  test('the list is reachable after a restart', async () => {
    await workplace.renderAsAdmin('/admin/overview', { phone });

    await pressButton('At work now');

    await expectText('2 people');
  });

  test('a list from the day before is not offered', async () => {
    await workplace.world.advanceTime(24 * HOUR_MS);

    await renderPresence({ phone });

    await expectText('No connection');
  });
});
