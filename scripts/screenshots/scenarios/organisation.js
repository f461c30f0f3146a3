import { createRequestStates, pressButton } from '../scenarioSteps.mjs';

const organisation = { name: 'organisation', as: 'admin', path: '/admin/organisation' };
const invite = { name: 'invite', as: 'admin', path: '/admin/invite' };

export default [
  organisation,
  {
    ...organisation,
    name: 'organisation-invalid',
    run: async ({ page }) => {
      await page.getByLabel('Daily overtime after').fill('25');
      await pressButton(page, 'Save');
      await page.getByLabel('Keep hours of deleted accounts for').scrollIntoViewIfNeeded();
    },
  },
  {
    ...organisation,
    name: 'organisation-replace-code',
    run: ({ page }) => pressButton(page, 'Replace code'),
  },
  invite,
  ...createRequestStates(organisation, 'GET /organisation'),
  ...createRequestStates(invite, 'GET /organisation'),
];
