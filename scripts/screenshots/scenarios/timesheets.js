import { createRequestStates, pressButton } from '../scenarioSteps.mjs';

const timesheets = { name: 'timesheets', as: 'admin', path: '/admin/timesheets' };
const createTimesheetScenario = (name, personKey, suffix = '') => ({
  name,
  as: 'admin',
  path: ({ demo }) => `/admin/timesheet/${demo.people[personKey].id}${suffix}`,
});
const timesheet = createTimesheetScenario('timesheet', 'overtime');
const day = createTimesheetScenario('timesheet-day', 'employee', '/2027-01-12');

export default [
  timesheets,
  {
    ...timesheets,
    name: 'timesheets-search',
    run: async ({ page }) => {
      await page.getByRole('searchbox').fill('a');
      await page.getByText('Regular').waitFor({ state: 'detached' });
    },
  },
  {
    ...timesheets,
    name: 'timesheets-dates',
    path: '/admin/timesheets?from=2026-12-14&to=2027-01-10',
  },
  {
    ...timesheets,
    name: 'timesheets-choose-dates',
    run: ({ page }) => page.getByRole('tab', { name: 'Dates' }).click(),
  },
  { ...timesheets, name: 'timesheets-sites', run: ({ page }) => pressButton(page, 'All sites') },
  { ...timesheets, name: 'timesheets-first-day', as: 'emptyAdmin' },
  timesheet,
  createTimesheetScenario('timesheet-long-name', 'longName'),
  createTimesheetScenario('timesheet-problems', 'longShift'),
  createTimesheetScenario('timesheet-empty', 'newEmployee'),
  day,
  {
    ...createTimesheetScenario('timesheet-day-problem', 'missingExit'),
    run: ({ page }) => page.getByText(/^Start with/).click(),
  },
  createTimesheetScenario('timesheet-day-empty', 'newEmployee', '/2027-01-12'),
  ...createRequestStates(timesheets, 'GET /timesheets'),
  ...createRequestStates(timesheet, 'GET /timesheets/*'),
  ...createRequestStates(day, 'GET /timesheets/*'),
];
