import { createRequestStates, pressButton } from '../scenarioSteps.mjs';

const sites = { name: 'sites', as: 'admin', path: '/admin/sites' };
const site = {
  name: 'site',
  as: 'admin',
  path: ({ demo }) => `/admin/site/${demo.sites.warehouse.id}`,
};
const newSite = { name: 'site-new', as: 'admin', path: '/admin/site/new' };

export default [
  sites,
  { ...sites, name: 'sites-empty', as: 'emptyAdmin' },
  {
    ...sites,
    name: 'sites-first-day',
    before: ({ api, demo }) => {
      const { id, name } = demo.sites.office;
      api.replace('GET /sites', { items: [demo.sites.office] });
      api.replace('GET /overview', (overview) => ({
        ...overview,
        sites: [{ id, name, atWorkCount: 0, displayCount: 0 }],
      }));
    },
    as: 'emptyAdmin',
  },
  { ...sites, name: 'sites-start-display', run: ({ page }) => pressButton(page, 'Start display') },
  site,
  { ...site, name: 'site-delete', run: ({ page }) => pressButton(page, 'Delete site') },
  { ...site, name: 'site-edit', run: ({ page }) => pressButton(page, 'Edit site') },
  { ...newSite, run: ({ page }) => pressButton(page, 'Use my location') },
  {
    ...newSite,
    name: 'site-new-invalid',
    run: async ({ page, phone }) => {
      await phone.location.setPermission('blocked');
      await pressButton(page, 'Use my location');
      await page.getByLabel('Coordinates').fill('41,28,97');
      await pressButton(page, 'Save site');
    },
  },
  {
    ...newSite,
    name: 'site-time-zone',
    run: async ({ page }) => {
      await pressButton(page, 'Time zone');
      await page.getByLabel('Search by city or country').fill('spain');
    },
  },
  ...createRequestStates(sites, 'GET /sites'),
  ...createRequestStates(site, 'GET /sites/*'),
];
