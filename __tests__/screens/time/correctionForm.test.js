import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';
import { createWorkplace, fetchTotals, pickValue, pressRole, sendRequest } from './fixtures';

const world = setUpWorld();

const openForm = (person, query) =>
  world.renderApp({ as: person, path: `/corrections/new?${new URLSearchParams(query)}` });

async function fetchRequestedChanges({ employee }) {
  const { items } = await employee.api.get('/corrections');
  return items.flatMap(({ changes }) => changes);
}

describe('at a site without daylight saving', () => {
  let workplace;
  let employee;
  let site;

  beforeEach(async () => {
    workplace = await createWorkplace(world);
    ({ employee, site } = workplace);
  });

  test('requests a missing exit in two taps', async () => {
    await employee.scan(site, '2027-01-11T08:00:00Z');
    await openForm(employee, { date: '2027-01-11' });

    await sendRequest();

    expect(await fetchRequestedChanges(workplace)).toMatchObject([
      { change: { kind: 'add', type: 'exit', localTime: '2027-01-11T16:00' } },
    ]);
  });

  test('previews the day with the chosen time', async () => {
    await employee.scan(site, '2027-01-11T08:00:00Z');
    await openForm(employee, { date: '2027-01-11' });

    await pickValue('Exit time', '17:15');

    expect(await screen.findByText('9 h 15 min')).toBeOnTheScreen();
  });

  test('ends a night shift on the next day without a second date', async () => {
    await openForm(employee, { date: '2027-01-11' });

    await pickValue('Entry time', '22:00');
    await pickValue('Exit time', '06:00');
    await sendRequest('Phone left at home');

    expect(await fetchRequestedChanges(workplace)).toMatchObject([
      { change: { type: 'entry', localTime: '2027-01-11T22:00' } },
      { change: { type: 'exit', localTime: '2027-01-12T06:00' } },
    ]);
  });

  test('asks to count a real long shift', async () => {
    const { exit } = await employee.workShift(site, '2027-01-11T06:00:00Z', '2027-01-11T20:30:00Z');
    await openForm(employee, { recordId: exit.id });

    await pressRole('radio', /It really was a long shift/);
    await sendRequest('Worked these hours');

    expect(await fetchRequestedChanges(workplace)).toMatchObject([
      { change: { kind: 'accept', recordId: exit.id } },
    ]);
  });

  test('asks to count a rejected record', async () => {
    const record = await employee.scan(site, '2027-01-11T08:00:00Z', { isStale: true });
    await openForm(employee, { recordId: record.id });

    await sendRequest('Worked these hours');

    expect(await fetchRequestedChanges(workplace)).toMatchObject([
      { change: { kind: 'accept', recordId: record.id } },
    ]);
  });

  test('sends nothing without a reason', async () => {
    await openForm(employee, { date: '2027-01-11' });

    await pressButton('Send request');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(await fetchRequestedChanges(workplace)).toEqual([]);
  });

  test('keeps the form after a failed send, and sends it on the next try', async () => {
    const { phone } = await openForm(employee, { date: '2027-01-11' });
    await pressButton('Forgot to scan');
    await screen.findByText('After');
    act(() => phone.connectivity.setOnline(false));
    await pressButton('Send request');
    await screen.findByRole('alert');

    act(() => phone.connectivity.setOnline(true));
    await pressButton('Send request');

    await screen.findByText('Request sent');
    expect(await fetchRequestedChanges(workplace)).toHaveLength(2);
  });

  test("applies an administrator's edit at once", async () => {
    const { exit } = await employee.workShift(site, '2027-01-11T08:00:00Z', '2027-01-11T16:00:00Z');
    await openForm(workplace.admin, { recordId: exit.id });

    await pickValue('Exit time', '15:00');
    await pressButton('Scanned late');
    await pressButton('Save correction');

    await screen.findByText('Correction saved');
    expect(await fetchTotals(employee, '2027-01-11')).toMatchObject({ workedMinutes: 420 });
  });
});

describe('on the nights that Berlin changes its clocks', () => {
  async function openExitForm(entryAt) {
    await world.setTime(Date.parse(entryAt) + 48 * 3_600_000);
    const { employee, site } = await createWorkplace(world, { timeZone: 'Europe/Berlin' });
    const entry = await employee.scan(site, entryAt);
    await openForm(employee, { recordId: entry.id });
  }

  test.each([
    [/The first/, '4 h 30 min'],
    [/The second/, '5 h 30 min'],
  ])('the repeated hour, answered %s, gives %s', async (answer, expected) => {
    await openExitForm('2026-10-24T22:00:00+02:00');

    await pickValue('Exit time', '02:30');
    await pressRole('radio', answer);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('the skipped hour is explained', async () => {
    await openExitForm('2027-03-27T22:00:00+01:00');

    await pickValue('Exit time', '02:30');

    expect(await screen.findByText(/skipped when the clocks went forward/)).toBeOnTheScreen();
  });
});

describe('leaving the form during a slow save', () => {
  let workplace;
  let app;
  let releaseRequest;

  beforeEach(async () => {
    workplace = await createWorkplace(world);
    await workplace.employee.scan(workplace.site, '2027-01-11T08:00:00Z');
    app = await world.renderApp({ as: workplace.employee, path: '/history' });
    await pressButton(/08:00/);
    await pressButton('Ask for a correction');
    await pressButton('Forgot to scan');
    releaseRequest = app.phone.network.holdRequests('POST /corrections');
    await pressButton('Send request');
    await screen.findByRole('button', { name: 'Send request', busy: true });
    await pressButton('Back');
    await waitFor(() => expect(app.getPathname()).toMatch('/records/'));
  });

  test('does not close the screen that the user went back to', async () => {
    releaseRequest();

    await screen.findByText('Request sent');
    expect(app.getPathname()).toMatch('/records/');
  });

  test('still reports a failure', async () => {
    await workplace.employee.scan(workplace.site, '2027-01-11T16:00:00Z');

    releaseRequest();

    expect(await screen.findByText(/already a record within a minute/)).toBeOnTheScreen();
  });
});
