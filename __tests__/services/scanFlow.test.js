import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { setUpStubPhone, UPLOAD_ROUTE } from '../support/stubPhone';

const rig = setUpStubPhone();

const standAtSite = (fields) => rig.phone.location.setPosition({ ...rig.server.site, ...fields });

async function startAttempt() {
  await rig.openScan();
  rig.flow.handleCode(rig.getCode());
  await rig.waitUntilIdle();
}

function expectFailure(code) {
  expect(rig.getScanState()).toMatchObject({
    failure: { code },
    feedback: 'error',
  });
  expect([...rig.getQueueKeys(), ...rig.getUploads()]).toEqual([]);
}

describe('entry or exit', () => {
  test.each([
    ['2 minutes', 2 * MINUTE_MS, 'exit'],
    ['16 hours', 16 * HOUR_MS, 'exit'],
    ['more than 16 hours', 16 * HOUR_MS + 1, 'entry'],
  ])('an offline scan %s after an entry, across a restart', async (_, delayMs, expected) => {
    await rig.scan();
    await rig.setOnline(false);
    await rig.advanceTime(delayMs);
    await rig.launch();

    expect((await rig.scan()).record.type).toBe(expected);
  });

  test('a second scan within 60 s is refused', async () => {
    await rig.scan();
    await rig.advanceTime(MINUTE_MS);

    expect((await rig.scan()).failure.code).toBe('duplicate');
    expect(rig.getUploads()).toHaveLength(1);
  });

  test('a scan right after a rejected one is an entry', async () => {
    rig.server.addFault({ route: UPLOAD_ROUTE, kind: 'refuse', status: 400, count: 1 });
    await rig.scan();

    expect((await rig.scan()).record).toMatchObject({ type: 'entry', serverStatus: 'accepted' });
  });

  test('repeated camera events make one record', async () => {
    await rig.openScan();

    await Promise.all([1, 2, 3].map(() => rig.flow.handleCode(rig.getCode())));
    await rig.waitUntilIdle();

    expect(rig.phone.screenLock.prompts).toHaveLength(1);
    expect(rig.getUploads()).toHaveLength(1);
  });
});

describe('the code', () => {
  test('must have the right form', async () => {
    await rig.scan('https://example.com');

    expectFailure('malformedCode');
  });

  test('must be of this organisation', async () => {
    await rig.scan(rig.getCode({ orgId: 'otherorg0001' }));

    expectFailure('foreignCode');
  });

  test('of a site that is not cached is saved offline, with no distance check', async () => {
    await rig.setOnline(false);
    standAtSite({ lat: 0 });

    expect((await rig.scan(rig.getCode({ siteId: 'othersite001' }))).step).toBe('saved');
  });

  test('of a site that is not cached is checked against the fetched site', async () => {
    await rig.openScan();
    rig.runtime.stores.sites.setState({ sites: [] });
    standAtSite({ lat: 0 });

    await rig.flow.handleCode(rig.getCode());

    expectFailure('outsideArea');
  });
});

describe('the location', () => {
  test('outside the area says by how far', async () => {
    standAtSite({ lat: rig.server.site.lat + 0.018 });

    expect((await rig.scan()).failure.excessM).toBeCloseTo(1901.5, 0);
    expectFailure('outsideArea');
  });

  test('a coarse fix is used only after 10 s', async () => {
    standAtSite({ accuracyM: 200 });
    await startAttempt();

    await rig.advanceTime(10 * SECOND_MS - 1);
    expect(rig.getScanState().step).toBe('locating');
    await rig.advanceTime(1);
    expect(rig.getUploads()).toMatchObject([{ accuracyM: 200 }]);
  });

  test('the most accurate of the coarse fixes is used', async () => {
    standAtSite({ accuracyM: 80 });
    await startAttempt();
    standAtSite({ accuracyM: 300 });

    await rig.advanceTime(10 * SECOND_MS);

    expect(rig.getUploads()).toMatchObject([{ accuracyM: 80 }]);
  });

  test('a settled fix ends the wait, and the record keeps the time of the decode', async () => {
    const decodeTime = rig.getServerTime();
    standAtSite({ accuracyM: 200 });
    await startAttempt();
    await rig.advanceTime(4 * SECOND_MS);

    standAtSite({ accuracyM: 50 });
    await rig.waitUntilIdle();

    expect(Date.parse(rig.getScanState().record.scannedAt)).toBe(decodeTime);
  });

  test.each([
    ['older than 30 s', { ageMs: 30 * SECOND_MS + 1 }],
    ['of unknown accuracy', { accuracyM: null }],
  ])('a fix %s is not used', async (_, fields) => {
    standAtSite(fields);
    await startAttempt();

    await rig.advanceTime(10 * SECOND_MS);

    expectFailure('noFix');
  });

  test('services that are switched off during the wait are named as the cause', async () => {
    rig.phone.location.setPosition(null);
    await startAttempt();
    rig.phone.location.setServicesEnabled(false);

    await rig.advanceTime(10 * SECOND_MS);

    expectFailure('locationServicesOff');
  });

  test('a simulated fix is reported to the server', async () => {
    standAtSite({ mocked: true });

    await rig.scan();

    expect(rig.getUploads()).toMatchObject([{ mocked: true }]);
  });
});

describe('the screen lock', () => {
  test.each([
    ['cancelled', 'lockCancelled'],
    ['locked_out', 'lockedOut'],
    ['failed', 'lockFailed'],
    ['not_configured', 'noScreenLock'],
  ])('%s saves nothing', async (result, code) => {
    rig.phone.screenLock.setResult(result);

    await rig.scan();

    expectFailure(code);
  });

  describe('while its prompt is open', () => {
    beforeEach(async () => {
      rig.phone.screenLock.setResult('hold');
      await startAttempt();
    });

    async function passPrompt() {
      rig.phone.screenLock.answerPrompt('passed');
      await rig.waitUntilIdle();
    }

    test('a move to the background does not end the attempt', async () => {
      rig.phone.appState.setState('background');
      rig.phone.appState.setState('active');

      await passPrompt();

      expect(rig.getScanState().step).toBe('saved');
    });

    test('the attempt expires after 90 s, and a later pass saves nothing', async () => {
      await rig.advanceTime(90 * SECOND_MS);

      await passPrompt();

      expectFailure('attemptExpired');
    });

    test('the attempt also expires when timers were suspended', async () => {
      rig.phone.clock.setTime(rig.phone.clock.now() + 91 * SECOND_MS);

      await passPrompt();

      expectFailure('attemptExpired');
    });
  });
});

describe('the result', () => {
  test('appears before the server answers, and gives feedback after 2 s', async () => {
    await rig.openScan();
    const releaseUpload = rig.phone.network.holdRequests(UPLOAD_ROUTE);

    await rig.flow.handleCode(rig.getCode());
    expect(rig.getScanState()).toMatchObject({ step: 'saved', isSending: true, feedback: null });
    await rig.phone.clock.advance(2 * SECOND_MS);
    expect(rig.getScanState()).toMatchObject({ isSending: true, feedback: 'success' });

    releaseUpload();
  });

  test('gives feedback at once when the verdict arrives', async () => {
    expect(await rig.scan()).toMatchObject({ isSending: false, feedback: 'success' });
  });

  test('turns to an error when a rejection arrives later', async () => {
    await rig.setOnline(false);
    await rig.scan();
    await rig.advanceTime(2 * SECOND_MS);
    rig.server.addFault({ route: UPLOAD_ROUTE, kind: 'refuse', status: 400 });

    await rig.setOnline(true);

    expect(rig.getScanState().feedback).toBe('error');
  });
});
