const FOREIGN_CODE = 'v1|otherorg0001|othersite001|1|0123456789abcdef';
const HOUR_MS = 3_600_000;

const openScan = ({ page }) => page.getByRole('button', { name: 'Scan', exact: true }).click();

/** Opens Scan from Home and shows the camera `code`, by default the warehouse's current one. */
export async function scanCode(context, code) {
  const { page, phone, demo, waitUntilSettled } = context;
  await openScan(context);
  await page.getByTestId('scanner').waitFor();
  await waitUntilSettled();
  await phone.camera.feedCode(code ?? (await demo.getCode(demo.sites.warehouse)));
}

/** Answers the upload without storing it, so that the demo data stays as it is. */
async function answerUpload({ page, api, demo }, verdict) {
  await page.route('**/records', (interception, request) => {
    const upload = request.postDataJSON();
    api.hold('GET /records');
    const record = {
      ...upload,
      siteName: demo.sites.warehouse.name,
      workDate: upload.scannedAt.slice(0, 10),
      serverStatus: 'accepted',
      ...verdict,
    };
    const headers = {
      'X-Server-Time': String(Date.parse(upload.scannedAt)),
      'Access-Control-Expose-Headers': '*',
    };
    return interception.fulfill({ headers, json: record });
  });
}

function createScenario(name, { as = 'employee', before, prepare, run = scanCode }) {
  return {
    name: `scan-${name}`,
    as,
    path: '/home',
    before,
    async run(context) {
      await prepare?.(context);
      await run(context);
    },
  };
}

const beforeCode = (name, prepare) => createScenario(name, { prepare, run: openScan });
const afterCode = (name, prepare) => createScenario(name, { prepare });
const withVerdict = (name, verdict, options) =>
  createScenario(name, { prepare: (context) => answerUpload(context, verdict), ...options });

/** Leaves only the entry of the running shift, moved back by `hours`. */
function moveOpenEntry(hours) {
  return ({ api }) =>
    api.replace('GET /records', ({ items }) => {
      const entry = items.at(-1);
      const scannedAt = new Date(Date.parse(entry.scannedAt) - hours * HOUR_MS).toISOString();
      return { items: [{ ...entry, scannedAt, workDate: scannedAt.slice(0, 10) }] };
    });
}

export default [
  beforeCode('camera'),
  beforeCode('permissions', ({ phone }) => phone.camera.setPermission('undetermined')),
  beforeCode('camera-denied', ({ phone }) => phone.camera.setPermission('blocked')),
  beforeCode('location-denied', ({ phone }) => phone.location.setPermission('denied')),
  beforeCode('approximate-location', ({ phone }) => phone.location.setPrecise(false)),
  beforeCode('location-off', ({ phone }) => phone.location.setServicesEnabled(false)),
  beforeCode('no-screen-lock', ({ phone }) => phone.screenLock.setConfigured(false)),

  afterCode('locating', ({ phone }) => phone.location.setPosition(null)),
  afterCode('confirming', ({ phone }) => phone.screenLock.setResult('hold')),
  afterCode('sending', ({ phone }) => phone.network.holdRequests('POST /records')),
  afterCode('saved-offline', ({ phone }) => phone.connectivity.setOnline(false)),
  withVerdict('exit'),
  withVerdict('entry', {}, { as: 'newEmployee' }),
  withVerdict('under-review', { serverStatus: 'flagged', reason: 'low_accuracy' }),
  withVerdict('rejected', { serverStatus: 'rejected', reason: 'expired_code' }),
  withVerdict('long-shift', {}, { before: moveOpenEntry(9) }),
  withVerdict('after-missing-exit', {}, { before: moveOpenEntry(24) }),

  afterCode('outside-area', ({ phone, demo }) => phone.location.setPosition(demo.sites.office)),
  afterCode('lock-cancelled', ({ phone }) => phone.screenLock.setResult('cancelled')),
  afterCode('locked-out', ({ phone }) => phone.screenLock.setResult('locked_out')),
  afterCode('storage-full', ({ phone }) => phone.storage.setFull(true)),
  createScenario('malformed-code', { run: (context) => scanCode(context, 'https://example.com') }),
  createScenario('foreign-code', { run: (context) => scanCode(context, FOREIGN_CODE) }),
  createScenario('no-fix', {
    prepare: ({ phone }) => phone.location.setPosition(null),
    async run(context) {
      await scanCode(context);
      await context.phone.location.failWatches('no provider');
    },
  }),
  createScenario('duplicate', {
    prepare: ({ phone }) => phone.connectivity.setOnline(false),
    async run(context) {
      await scanCode(context);
      await context.page.getByRole('button', { name: 'Done' }).click();
      await scanCode(context);
    },
  }),
  createScenario('attempt-expired', {
    before: ({ page }) => page.clock.install(),
    prepare: ({ phone }) => phone.screenLock.setResult('hold'),
    async run(context) {
      await scanCode(context);
      await context.page.clock.fastForward(90_000);
    },
  }),
];
