import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';
import { createSecondAdmin, createWorkplace, fetchTotals, requestMissingExit } from './fixtures';

const MONDAY_MORNING = '2027-01-11T08:00:00Z';

const world = setUpWorld();
let workplace;

beforeEach(async () => {
  workplace = await createWorkplace(world);
});

const scan = (options, time = MONDAY_MORNING) =>
  workplace.employee.scan(workplace.site, time, options);
const openFlagged = () => world.renderApp({ as: workplace.admin, path: '/admin/flagged' });
const fetchRecord = ({ id }) => workplace.admin.api.get(`/records/${id}`);

test('counts the records and the requests that wait', async () => {
  await requestMissingExit(workplace);
  await scan({ mocked: true }, '2027-01-12T08:00:00Z');
  await scan({ isStale: true }, '2027-01-12T09:00:00Z');
  await openFlagged();

  expect(await screen.findByRole('tab', { name: 'Records · 2' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Corrections · 1' })).toBeOnTheScreen();
});

test.each([
  [{ accuracyM: 210 }, 'The phone placed this scan within 210 m. The limit is 150 m.'],
  [{ lat: 52.538 }, /^The phone was 2(\.0)? km from .* reaches 100 m\.$/],
  [{ receivedAt: '2027-01-15T08:00:00Z' }, /^It arrived 4 days after the scan/],
  [{ isStale: true, mocked: true }, /simulating its location/],
])('explains a scan with %j', async (options, expected) => {
  await scan(options);
  await openFlagged();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Accept', 'accepted'],
  ['Reject', 'rejected'],
])('%s stores the answer with its note and empties the list', async (answer, serverStatus) => {
  const record = await scan({ accuracyM: 210 });
  await openFlagged();

  await fillFields({ Note: 'Asked the shift lead.' });
  await pressButton(answer);

  await screen.findByText('Nothing to review');
  expect(await fetchRecord(record)).toMatchObject({ serverStatus, note: 'Asked the shift lead.' });
});

test('a record with an invalid signature can only be dismissed', async () => {
  await scan({ signature: `${'A'.repeat(86)}==` });
  await openFlagged();
  await screen.findByText('Could not be verified');

  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
  await pressButton('Reject');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('accepting does not overrule an administrator who rejected first', async () => {
  const secondAdmin = await createSecondAdmin(workplace);
  const record = await scan({ accuracyM: 210 });
  await openFlagged();
  await screen.findByText('Weak location');
  await secondAdmin.api.post(`/records/${record.id}/review`, { decision: 'reject' });

  await pressButton('Accept');

  expect(await screen.findByText(/^Another administrator answered first/)).toBeOnTheScreen();
  expect(await fetchRecord(record)).toMatchObject({ serverStatus: 'rejected' });
});

test('warns before accepting a rejected scan that the person repeated', async () => {
  const record = await scan({ isStale: true });
  await workplace.employee.workShift(
    workplace.site,
    '2027-01-11T08:02:00Z',
    '2027-01-11T16:02:00Z',
  );
  await openFlagged();

  await pressButton('Accept');

  expect(await screen.findByText(/8 h 00 min would become 0 h 02 min/)).toBeOnTheScreen();
  expect(await fetchRecord(record)).toMatchObject({ serverStatus: 'rejected' });
});

describe('a long shift', () => {
  let exit;

  beforeEach(async () => {
    await scan();
    exit = await scan({}, '2027-01-11T22:30:00Z');
    await openFlagged();
    await screen.findByText(/^The shift lasts 14 h 30 min/);
  });

  test('counts in full once accepted', async () => {
    await pressButton('Accept');

    await screen.findByText('Nothing to review');
    expect(await fetchTotals(workplace.employee, '2027-01-11')).toMatchObject({
      workedMinutes: 870,
    });
  });

  test('is rejected only after a warning about the missing exit', async () => {
    await pressButton('Reject');

    await screen.findByText(/^The shift will have no exit/);
    expect(await fetchRecord(exit)).toMatchObject({ serverStatus: 'accepted' });
    await pressButton('Reject exit');
    await screen.findByText('Nothing to review');
    expect(await fetchRecord(exit)).toMatchObject({ serverStatus: 'rejected' });
  });

  test('leads to a correction that offers both usual causes', async () => {
    await pressButton('Correct instead');

    expect(await screen.findByText('An earlier entry is missing')).toBeOnTheScreen();
    expect(screen.getByText('It really was a long shift')).toBeOnTheScreen();
  });
});
