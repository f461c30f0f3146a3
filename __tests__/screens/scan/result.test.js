import { act, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '../../../utils/duration';
import { feedCode, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let site;
let employee;
let phone;

beforeEach(async () => {
  const organisation = await world.createOrganisation();
  site = await organisation.createSite();
  employee = await organisation.createEmployee();
  phone = await world.createPhone({ owner: employee });
  phone.location.setPosition(site);
});

async function scanCode(code) {
  const app = await world.renderApp({ phone, path: '/home' });
  await pressButton('Scan');
  await feedCode(phone, code ?? (await site.getCode()));
  return app;
}

async function resumeAfter(durationMs) {
  act(() => phone.appState.setState('background'));
  await world.advanceTime(durationMs);
  act(() => phone.appState.setState('active'));
}

test('the vibration waits until the screen-lock prompt has left the app active', async () => {
  phone.screenLock.setResult('hold');
  await scanCode();
  await waitFor(() => expect(phone.screenLock.prompts).toHaveLength(1));
  act(() => phone.appState.setState('inactive'));
  act(() => phone.screenLock.answerPrompt('passed'));
  await screen.findByText('Sent');
  expect(phone.haptics.vibrations).toEqual([]);

  act(() => phone.appState.setState('active'));

  expect(phone.haptics.vibrations).toEqual(['success']);
});

test('a resume does not repeat the vibration', async () => {
  await scanCode();
  await screen.findByText('Sent');

  await resumeAfter(0);

  expect(phone.haptics.vibrations).toEqual(['success']);
});

test("a resume at the end of the shift shows Home, not the morning's result", async () => {
  const app = await scanCode();
  await screen.findByText('Sent');

  await resumeAfter(8 * HOUR_MS);

  await waitFor(() => expect(app.getPathname()).toBe('/home'));
});

test('a rejection is still shown after a resume', async () => {
  const code = await site.getCode();
  await world.advanceTime(HOUR_MS);
  await scanCode(code);
  await screen.findByText('Expired code');

  await resumeAfter(8 * HOUR_MS);

  expect(screen.getByText('Expired code')).toBeOnTheScreen();
});

describe('an exit on a phone that has not loaded the entry', () => {
  beforeEach(async () => {
    await employee.scan(site, '2027-01-13T05:00:00Z');
    phone.network.failRequests('GET /records');
    await scanCode();
    await screen.findByText('Sent');
  });

  test('has no total of zero in its result', () => {
    expect(screen.getByRole('heading', { name: 'Exit' })).toBeOnTheScreen();
    expect(screen.queryByText('0 h 00 min')).not.toBeOnTheScreen();
  });

  test('does not make Home say In', async () => {
    await pressButton('Done');

    expect(await screen.findByText('Your status shows once you are online')).toBeOnTheScreen();
    expect(screen.queryByText(/^In since/)).not.toBeOnTheScreen();
  });
});
