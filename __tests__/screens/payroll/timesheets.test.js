import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, pickDateTime, pressButton } from '../../support/actions';
import { expectText, pressText, setUpWorkplace } from './workplace';

const workplace = setUpWorkplace();
const renderTimesheets = (options) => workplace.renderAsAdmin('/admin/timesheets', options);
const renderTimesheet = () => workplace.renderAsAdmin(`/admin/timesheet/${workplace.employee.id}`);

async function chooseRange(from, to) {
  await pressText('Dates');
  await pressButton('First day');
  await pickDateTime(from);
  await pressButton('Last day');
  await pickDateTime(to);
  await pressButton('Done');
}

test('lists people with problems first', async () => {
  await workplace.employee.scan(workplace.site, '2027-01-04T08:00:00Z');
  await renderTimesheets();
  await expectText('1 day to check');

  const names = screen.getAllByText(/^(Alex Morgan|Zoe Quinn)$/).map(({ props }) => props.children);
  expect(names).toEqual(['Zoe Quinn', 'Alex Morgan']);
});

test('finds a person by name', async () => {
  await renderTimesheets();
  await expectText('Alex Morgan');
  await fillFields({ Search: 'quinn' });

  await waitFor(() => expect(screen.queryByText('Alex Morgan')).not.toBeOnTheScreen());
  expect(screen.getByText('Zoe Quinn')).toBeOnTheScreen();
});

test('counts only the shifts of the chosen site', async () => {
  const clinic = await workplace.organisation.createSite({ name: 'Clinic' });
  await workplace.workDay('2027-01-04');
  await workplace.employee.workShift(clinic, '2027-01-05T08:00:00Z', '2027-01-05T11:00:00Z');
  await renderTimesheets();
  await pressButton('All sites');
  await pressText('Clinic');

  expect(await screen.findByLabelText('Regular: 3 h 00 min')).toBeOnTheScreen();
});

test('sums a range of dates', async () => {
  await workplace.workDays({ from: '2026-12-30', to: '2027-01-02' }, '08:00', '10:00');
  await renderTimesheets();
  await chooseRange('2026-12-31', '2027-01-02');

  expect(await screen.findByLabelText('Regular: 6 h 00 min')).toBeOnTheScreen();
});

test('refuses a range that ends before it starts', async () => {
  await renderTimesheets();
  await chooseRange('2027-01-05', '2027-01-04');

  await expectText('The last day can’t be before the first day.');
});

test('shows no figures of the previous month while the next one loads', async () => {
  await workplace.workDay('2027-01-04');
  const { phone } = await renderTimesheets();
  await screen.findByLabelText('Regular: 8 h 00 min');
  const releaseRequests = phone.network.holdRequests('GET /timesheets');
  await pressButton('Previous month');

  expect(screen.queryByText('8 h 00 min')).not.toBeOnTheScreen();
  releaseRequests();
});

test('loads the totals again after a failure', async () => {
  const phone = await workplace.world.createPhone({ owner: workplace.admin });
  const restoreResponses = phone.network.replaceResponses('GET /timesheet-totals', {
    status: 500,
    data: { error: { code: 'internal', message: 'injected failure' } },
  });
  await renderTimesheets({ phone });
  await expectText('Try again');
  restoreResponses();
  await pressText('Try again');

  expect(await screen.findByLabelText('Regular: 0 h 00 min')).toBeOnTheScreen();
});

test('drills down from a person through a day to a record', async () => {
  const { employee, site } = workplace;
  const { exit } = await employee.workShift(site, '2026-12-07T08:00:00Z', '2026-12-07T16:00:00Z');
  const app = await renderTimesheets();
  await pressButton('Previous month');
  await pressText('Zoe Quinn');
  await pressText('Mon 7 Dec');
  await pressText('Exit');

  expect(app.getPathname()).toBe(`/records/${exit.id}`);
});

test('leads from the first problem day to its correction', async () => {
  await workplace.employee.scan(workplace.site, '2027-01-04T08:00:00Z');
  const app = await renderTimesheet();
  await pressText('Start with Monday 4 January.');
  await pressText('Correct this day');

  expect(app.getPathname()).toBe('/corrections/new');
});

test('offers to add the records of a day that has none', async () => {
  await renderTimesheet();
  await pressText('Add or correct a day');
  await pickDateTime('2027-01-05');

  await expectText('No records on 5 Jan 2027');
  expect(screen.getByText('Add missing records')).toBeOnTheScreen();
});

test('offers no change to a locked day', async () => {
  await workplace.workDay('2027-01-04');
  await workplace.lockThrough('2027-01-10');
  await workplace.renderAsAdmin(`/admin/timesheet/${workplace.employee.id}/2027-01-04`);

  await expectText('Locked through 10 Jan 2027');
  expect(screen.queryByText('Add missing records')).not.toBeOnTheScreen();
});

test('shows a day with only an open shift as in progress', async () => {
  await workplace.employee.scan(workplace.site, '2027-01-13T07:00:00Z');
  await workplace.renderAsAdmin(`/admin/timesheet/${workplace.employee.id}`);

  await expectText('In progress');
});

test('shows no upload status on the records of another person', async () => {
  await workplace.workDay('2027-01-04');
  await workplace.renderAsAdmin(`/admin/timesheet/${workplace.employee.id}/2027-01-04`);

  await expectText('Entry');
  expect(screen.queryByText('Sent')).not.toBeOnTheScreen();
});

test('gives haptic feedback when the period changes', async () => {
  const { phone } = await workplace.renderAsAdmin('/admin/timesheets');
  await pressButton('Previous month');

  await expectText('December 2026');
  expect(phone.haptics.vibrations).toEqual(['selection']);
});
