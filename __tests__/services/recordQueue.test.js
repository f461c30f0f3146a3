import { selectLocalRecords } from '../../stores/queue';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { PASSWORD, setUpStubPhone, UPLOAD_ROUTE } from '../support/stubPhone';

const rig = setUpStubPhone();

const failUploads = (fault) => rig.server.addFault({ route: UPLOAD_ROUTE, ...fault });
const getLocalRecords = () => selectLocalRecords(rig.runtime.stores.queue.getState());

async function scanOffline(count) {
  await rig.setOnline(false);
  const ids = [];
  while (ids.length < count) {
    ids.push((await rig.scan()).record.id);
    await rig.advanceTime(2 * MINUTE_MS);
  }
  return ids;
}

describe('uploading', () => {
  test('a record leaves the disk once it has a verdict', async () => {
    await rig.scan();

    expect(rig.server.records.size).toBe(1);
    expect(rig.getQueueKeys()).toEqual([]);
  });

  test('records are sent oldest first after a restart', async () => {
    const ids = await scanOffline(5);

    await rig.launch();
    await rig.setOnline(true);

    expect(rig.getUploads().map(({ id }) => id)).toEqual(ids);
  });

  test('a record that cannot be sent holds back the later ones', async () => {
    const [oldestId] = await scanOffline(2);
    failUploads({ kind: 'refuse', status: 500 });

    await rig.setOnline(true);

    expect(new Set(rig.getUploads().map(({ id }) => id))).toEqual(new Set([oldestId]));
  });
});

describe.each([
  ['a dropped request', { kind: 'dropRequest' }],
  ['a response lost after the commit', { kind: 'dropResponse' }],
  ['a Wi-Fi login page that answers 200', { kind: 'wifiLoginPage' }],
  ["a proxy's 502 page", { kind: 'proxyErrorPage', status: 502 }],
  ["a proxy's 403 page", { kind: 'proxyErrorPage', status: 403 }],
  ["a proxy's 401 page", { kind: 'proxyErrorPage', status: 401 }],
  ['408', { kind: 'refuse', status: 408 }],
  ['429', { kind: 'refuse', status: 429, code: 'too_many_attempts' }],
  ['500', { kind: 'refuse', status: 500 }],
  ['503', { kind: 'refuse', status: 503, code: 'unavailable' }],
])('after %s', (_, fault) => {
  beforeEach(async () => {
    failUploads({ ...fault, count: 1 });
    await rig.scan();
  });

  test('the record stays queued', () => {
    expect(getLocalRecords()).toMatchObject([{ localState: 'queued', serverStatus: null }]);
  });

  test('the retry stores it once', async () => {
    await rig.advanceTime(5 * SECOND_MS);

    expect(rig.server.records.size).toBe(1);
    expect(rig.getQueueKeys()).toEqual([]);
  });
});

describe('backoff', () => {
  beforeEach(async () => {
    failUploads({ kind: 'refuse', status: 500 });
    await rig.scan();
  });

  async function expectRetryAfter(delayMs) {
    const uploadCount = rig.getUploads().length;
    await rig.advanceTime(delayMs - 1);
    expect(rig.getUploads()).toHaveLength(uploadCount);
    await rig.advanceTime(1);
    expect(rig.getUploads()).toHaveLength(uploadCount + 1);
  }

  test('waits 5 s, 30 s, 2 min and then 10 min each time', async () => {
    for (const seconds of [5, 30, 120, 600, 600]) await expectRetryAfter(seconds * SECOND_MS);
  });

  test('starts again at 5 s after reconnecting', async () => {
    await rig.advanceTime(5 * SECOND_MS);
    await rig.setOnline(false);
    await rig.setOnline(true);

    await expectRetryAfter(5 * SECOND_MS);
  });

  test('starts again at 5 s after the app is opened', async () => {
    await rig.advanceTime(5 * SECOND_MS);
    rig.phone.appState.setState('background');
    rig.phone.appState.setState('active');
    await rig.waitUntilIdle();

    await expectRetryAfter(5 * SECOND_MS);
  });
});

describe('a final refusal', () => {
  beforeEach(async () => {
    await scanOffline(2);
    failUploads({ kind: 'refuse', status: 409, code: 'record_conflict', count: 1 });
    await rig.setOnline(true);
  });

  test('does not hold back the next record', () => {
    expect(rig.server.records.size).toBe(1);
    expect(rig.getUnsentCount()).toBe(0);
  });

  test('stays on the phone as rejected, and is not sent again', async () => {
    await rig.launch();

    expect(getLocalRecords()).toMatchObject([{ serverStatus: 'rejected', reason: 'refused' }]);
    expect(rig.getUploads()).toHaveLength(2);
  });
});

describe('an expired token with records queued', () => {
  beforeEach(async () => {
    await scanOffline(2);
    rig.server.addFault({ kind: 'refuse', status: 401, code: 'unauthenticated' });
    await rig.setOnline(true);
    rig.server.clearFaults();
  });

  test('asks for the password without signing out', () => {
    expect(rig.getSession()).toMatchObject({ phase: 'active', isExpired: true, canScan: true });
  });

  test('pauses the queue, and still saves new scans', async () => {
    await rig.scan();
    await rig.advanceTime(20 * MINUTE_MS);

    expect(rig.getUnsentCount()).toBe(3);
  });

  test('uploads everything once the password is given', async () => {
    await rig.runtime.session.reauthenticate({ password: PASSWORD });
    await rig.waitUntilIdle();

    expect(rig.getSession().isExpired).toBe(false);
    expect(rig.server.records.size).toBe(2);
  });
});
