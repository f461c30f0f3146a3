import { HOUR_MS } from '../../../utils/duration.js';
import { pressButton } from '../scenarioSteps.mjs';

// The fixed time lies halfway through a window of this period, so the ring is half full.
const ROTATION_SEC = 48;

/** A real display would stay in the demo database and change the pictures of other scenarios. */
function createDisplayScenario({ name, sizes, siteName, hasCodes = true, respond, run }) {
  return {
    name,
    sizes,
    as: 'admin',
    path: '/admin/sites',
    before: ({ api, demo }) => {
      const site = demo.sites.warehouse;
      const now = new Date(demo.now).toISOString();
      const codes = {
        orgId: site.orgId,
        siteId: site.id,
        siteName: siteName ?? site.name,
        rotationSec: ROTATION_SEC,
        firstWindow: Math.floor(demo.now / 1000 / ROTATION_SEC),
        macs: Array(hasCodes ? (23 * HOUR_MS) / 1000 / ROTATION_SEC : 0).fill('5f1c0a9be3d74c28'),
        utcOffsets: [{ from: now, minutes: 60 }],
      };
      const display = { id: 'display00001', siteId: site.id, name: 'Main entrance' };
      api.replace('POST /sites/*/displays', { token: 'token', display, codes }, { status: 201 });
      api.replace('GET /display/codes', codes);
      respond?.(api);
    },
    run: async ({ page }) => {
      await pressButton(page, 'Start display');
      await page.getByLabel('Display name').waitFor();
      await page.getByRole('button', { name: 'Start display' }).last().click();
      await page.getByRole('button', { name: 'Unlock display' }).waitFor();
      await run?.(page);
    },
  };
}

const failTopUp = (api) => api.fail('GET /display/codes');

export default [
  { name: 'display', sizes: ['phone', 'small', 'landscape', 'tablet', 'tablet-landscape'] },
  {
    name: 'display-offline-long-name',
    sizes: ['small', 'landscape'],
    siteName: 'Berlin-Brandenburg regional distribution centre, loading bay 12',
    respond: failTopUp,
  },
  { name: 'display-out-of-codes', hasCodes: false, respond: failTopUp },
  {
    name: 'display-revoked',
    sizes: ['phone', 'landscape'],
    respond: (api) =>
      api.replace('GET /display/codes', { error: { code: 'unauthenticated' } }, { status: 401 }),
  },
  { name: 'display-unlock', run: (page) => pressButton(page, 'Unlock display') },
].map(createDisplayScenario);
