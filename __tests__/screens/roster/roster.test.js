import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const HEADER = 'Name,E-mail,Employee number';
const ADA_ROW = 'Ada Lovelace,ada@example.com,0042';

const world = setUpWorld();
let organisation;

beforeEach(async () => {
  organisation = await world.createOrganisation();
});

const listRoster = async () => (await organisation.admin.api.get('/roster')).items;

async function chooseFile(lines) {
  const app = await world.renderApp({ as: organisation.admin, path: '/admin/roster' });
  app.phone.files.setPickedDocument({ name: 'staff.csv', content: lines.join('\n') });
  await pressButton('Choose file');
  return app;
}

async function importFile(lines) {
  await chooseFile(lines);
  await pressButton('Import');
  await screen.findByText('Roster imported');
}

test('previews a file without saving it', async () => {
  await chooseFile([HEADER, ADA_ROW]);

  expect(await screen.findByText('Ada Lovelace')).toBeOnTheScreen();
  expect(await listRoster()).toEqual([]);
});

test('lists a row with a problem first, with its cause', async () => {
  await chooseFile([HEADER, ADA_ROW, 'Alan Turing,not an address,0043']);

  const [firstRow] = await screen.findAllByText(/^Row \d/);
  expect(firstRow).toHaveTextContent(/Row 3/);
  expect(screen.getByText('This isn’t a valid e-mail address.')).toBeOnTheScreen();
});

test('renders only the first rows of a file of 20,000', async () => {
  const rows = Array.from({ length: 20_000 }, (_, n) => `Person ${n},p${n}@example.com,N${n}`);
  await chooseFile([HEADER, ...rows]);

  expect(await screen.findByText('20,000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Row \d/).length).toBeLessThan(100);
});

test('imports a file and then shows who has not registered', async () => {
  await importFile([HEADER, ADA_ROW]);
  await pressButton('See who hasn’t registered');

  expect(await screen.findByText(/on your roster but haven’t registered/)).toBeOnTheScreen();
  expect(screen.getByText('Ada Lovelace')).toBeOnTheScreen();
});

test('offers no import of a file that changes nothing', async () => {
  await importFile([HEADER, ADA_ROW]);
  await chooseFile([HEADER, ADA_ROW]);

  expect(await screen.findByRole('button', { name: 'Nothing new' })).toBeDisabled();
});

test('marks a registration that matches the roster', async () => {
  const grace = await organisation.registerPerson({ fullName: 'Grace Hopper' });
  await importFile([HEADER, `Grace Hopper,${grace.email},${grace.employeeNo}`]);
  await world.renderApp({ as: organisation.admin, path: '/admin/approvals' });

  expect(await screen.findByText('Matches the roster')).toBeOnTheScreen();
});

test('removes a roster entry after confirmation', async () => {
  await importFile([HEADER, ADA_ROW]);
  await pressButton('See who hasn’t registered');
  await pressButton('Remove Ada Lovelace from the roster');
  await pressButton('Remove');

  expect(await screen.findByText('Nobody is missing')).toBeOnTheScreen();
});

test('names a missing column', async () => {
  await chooseFile(['Name,Employee number', 'Ada Lovelace,0042']);

  expect(await screen.findByText(/The “E-mail” column is missing/)).toBeOnTheScreen();
});

test('refuses a file over 5 MB without uploading it', async () => {
  const { phone } = await chooseFile([HEADER, 'x'.repeat(5 * 1024 * 1024)]);

  expect(await screen.findByText(/the limit is 5 MB/)).toBeOnTheScreen();
  expect(phone.network.requests.map(({ path }) => path)).not.toContain('/roster/preview');
});

test('keeps the preview when the import fails', async () => {
  const { phone } = await chooseFile([HEADER, ADA_ROW]);
  phone.network.failRequests('POST /roster/import');
  await pressButton('Import');

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('Ada Lovelace')).toBeOnTheScreen();
});
