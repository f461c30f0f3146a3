import { scanCode } from './scan.js';

const UNAUTHENTICATED = { error: { code: 'unauthenticated', message: 'expired by the scenario' } };

const home = (name, as, options) => ({ name, as, path: '/home', ...options });

async function scanOffline(context) {
  await context.phone.connectivity.setOnline(false);
  await scanCode(context);
  await context.page.getByRole('button', { name: 'Done' }).click();
}

function changeRecords(fields) {
  return ({ api }) =>
    api.replace('GET /records', ({ items }) => ({
      items: items.map((record) => ({ ...record, ...fields })),
    }));
}

export default [
  home('home', 'employee'),
  home('home-empty', 'newEmployee'),
  home('home-out', 'nightWorker'),
  home('home-missing-exit', 'missingExit'),
  home('home-pending', 'employee', {
    before: changeRecords({ serverStatus: 'flagged', reason: 'low_accuracy' }),
  }),
  home('home-administrator', 'admin'),
  home('home-loading', 'employee', { before: ({ api }) => api.hold('GET /records') }),
  home('home-error', 'employee', { before: ({ api }) => api.fail('GET /records') }),
  home('home-offline', 'employee', { run: ({ phone }) => phone.connectivity.setOnline(false) }),
  home('home-long-text', 'longName', {
    before: changeRecords({
      siteName: 'Regional Distribution Centre Berlin-Brandenburg, Loading Dock 14',
    }),
  }),
  home('home-waiting', 'employee', { run: scanOffline }),
  home('record-queued', 'employee', {
    async run(context) {
      await scanOffline(context);
      await context.page.getByRole('button', { name: /Saved offline/ }).click();
    },
  }),
  home('home-session-expired', 'employee', {
    before: ({ api }) => api.replace('GET /sites', UNAUTHENTICATED, { status: 401 }),
    run: ({ page }) => page.getByRole('button', { name: 'Later' }).click(),
  }),
];
