import { createRequestStates, pressButton } from '../scenarioSteps.mjs';

const people = { name: 'people', as: 'admin', path: '/admin/people' };
const createPersonScenario = (name, personKey, buttonName) => ({
  name,
  as: 'admin',
  path: ({ demo }) => `/admin/person/${demo.people[personKey].id}`,
  run: buttonName && (({ page }) => pressButton(page, buttonName)),
});
const person = createPersonScenario('person', 'employee');

export default [
  people,
  { ...people, name: 'people-first-day', as: 'emptyAdmin' },
  { ...people, name: 'people-not-registered', path: '/admin/people?filter=not_registered' },
  { ...people, name: 'people-deletions', path: '/admin/people?filter=deletion_requested' },
  { ...people, name: 'people-menu', run: ({ page }) => pressButton(page, 'Manage staff') },
  {
    ...people,
    name: 'people-no-results',
    run: async ({ page }) => {
      await page.getByRole('searchbox').fill('Zebedee');
      await page.getByText('Nobody matches').waitFor();
    },
  },
  person,
  createPersonScenario('person-long-name', 'longName'),
  createPersonScenario('person-disabled', 'disabled'),
  createPersonScenario('person-delete-disabled', 'disabled', 'Delete account'),
  createPersonScenario('person-deletion-request', 'deletion'),
  createPersonScenario('person-delete', 'deletion', 'Delete'),
  createPersonScenario('person-edit', 'employee', 'Edit name and number'),
  {
    ...createPersonScenario('person-transfer-code', 'employee', 'Issue transfer code'),
    before: ({ api }) =>
      api.replace('POST /people/*/transfer-code', {
        code: 'K7MW4XQH',
        expiresAt: '2027-01-14T13:30:00Z',
      }),
  },
  ...createRequestStates(people, 'GET /people'),
  ...createRequestStates(person, 'GET /people/*'),
];
