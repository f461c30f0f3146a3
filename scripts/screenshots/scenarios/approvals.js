import { createRequestStates, pressButton } from '../scenarioSteps.mjs';

const approvals = { name: 'approvals', as: 'admin', path: '/admin/approvals' };

export default [
  approvals,
  {
    ...approvals,
    name: 'approvals-selection',
    run: async ({ page }) => {
      await pressButton(page, 'Select');
      await page.getByRole('checkbox').first().click();
    },
  },
  {
    ...approvals,
    name: 'approvals-warnings',
    before: ({ api, demo }) => {
      const { fullName, email } = demo.people.longName;
      api.replace('GET /approvals', ({ items: [{ person }] }) => ({
        items: [
          {
            person: { ...person, fullName, email },
            rosterMatch: 'partial',
            sharesPhoneWith: demo.people.employee.fullName,
            sharesEmployeeNoWith: demo.people.overtime.fullName,
          },
        ],
      }));
    },
  },
  {
    ...approvals,
    name: 'approvals-reject',
    run: ({ page, demo }) => pressButton(page, `Reject ${demo.people.pending.fullName}`),
  },
  { ...approvals, name: 'approvals-empty', as: 'emptyAdmin' },
  ...createRequestStates(approvals, 'GET /approvals'),
];
