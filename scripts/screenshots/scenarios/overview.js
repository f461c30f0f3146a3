import { createRequestStates, pressButton } from '../scenarioSteps.mjs';

const overview = { name: 'overview', as: 'admin', path: '/admin/overview' };
const presence = { name: 'presence', as: 'admin', path: '/admin/presence' };

export default [
  overview,
  { ...overview, name: 'overview-first-day', as: 'emptyAdmin' },
  presence,
  {
    ...presence,
    name: 'presence-site',
    path: ({ demo }) => `/admin/presence?siteId=${demo.sites.office.id}`,
  },
  {
    ...presence,
    name: 'presence-roll-call',
    run: async ({ page }) => {
      await pressButton(page, 'Start roll call');
      for (const index of [0, 1, 3]) await page.getByRole('checkbox').nth(index).click();
    },
  },
  { ...presence, name: 'presence-empty', as: 'emptyAdmin' },
  ...createRequestStates(overview, 'GET /overview'),
  ...createRequestStates(presence, 'GET /presence'),
];
