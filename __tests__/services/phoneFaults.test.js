import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { EMAIL, setUpStubPhone } from '../support/stubPhone';

const rig = setUpStubPhone();

describe('the app is stopped between decode and verdict', () => {
  /** Returns adapters that stop answering, as a killed process does, at the given side effect. */
  function createStoppingAdapters(shouldStop) {
    const { storage, screenLock, httpAdapter } = rig.phone;
    let hasStopped = false;
    async function passStopPoint(stopPoint) {
      hasStopped ||= shouldStop(stopPoint);
      if (hasStopped) await new Promise(() => {});
    }
    const intercept =
      (operation, getName) =>
      async (...parameters) => {
        await passStopPoint(`before ${getName(...parameters)}`);
        const result = await operation(...parameters);
        await passStopPoint(`after ${getName(...parameters)}`);
        return result;
      };
    const getKeyName = (key) => key.split('.')[0];
    return {
      httpAdapter: intercept(httpAdapter, ({ method, url }) => `${method} ${url}`),
      screenLock: { ...screenLock, authenticate: intercept(screenLock.authenticate, () => 'lock') },
      storage: {
        ...storage,
        setItem: intercept(storage.setItem, (key) => `write ${getKeyName(key)}`),
        removeItem: intercept(storage.removeItem, (key) => `remove ${getKeyName(key)}`),
      },
    };
  }

  test.each([
    ['before lock', 0],
    ['after lock', 0],
    ['before write queue', 0],
    ['after write queue', 1],
    ['before post /records', 1],
    ['after post /records', 1],
    ['before write history', 1],
    ['after write history', 1],
    ['before remove queue', 1],
    ['after remove queue', 1],
  ])('stopped %s: %i record after the restart', async (stopPoint, expectedCount) => {
    let hasReachedStopPoint = false;
    await rig.launch(createStoppingAdapters((name) => (hasReachedStopPoint = name === stopPoint)));
    await rig.openScan();
    rig.flow.handleCode(rig.getCode());
    await rig.waitUntilIdle();
    const shownCount = rig.getScanState().step === 'saved' ? 1 : 0;

    await rig.launch();

    expect(hasReachedStopPoint).toBe(true);
    expect(shownCount).toBeLessThanOrEqual(expectedCount);
    expect(rig.server.records.size).toBe(expectedCount);
    expect(rig.runtime.stores.history.getState().records.length).toBe(expectedCount);
    expect(rig.getQueueKeys()).toEqual([]);
  });
});

describe('a full disk', () => {
  test('fails the scan, and sends nothing', async () => {
    rig.phone.storage.setFull(true);

    const state = await rig.scan();

    expect(state).toMatchObject({ step: 'failed', failure: { code: 'storageFull' } });
    expect(rig.getUploads()).toEqual([]);
  });

  test('does not stop the records that are already queued', async () => {
    await rig.setOnline(false);
    await rig.scan();
    rig.phone.storage.setFull(true);

    await rig.setOnline(true);

    expect(rig.server.records.size).toBe(1);
    expect(rig.getUnsentCount()).toBe(0);
  });
});

describe('one corrupt stored value', () => {
  const CORRUPT_VALUES = ['{"version":1,"da', '{"version":1,"data":{}}', '{"version":9,"data":1}'];

  beforeEach(async () => {
    await rig.setOnline(false);
    await rig.scan();
    await rig.advanceTime(2 * MINUTE_MS);
    await rig.scan();
  });

  describe.each(CORRUPT_VALUES)('%s', (text) => {
    test.each(['clock', 'preferences', 'profile', 'history', 'sites'])(
      'under "%s" loses neither the session nor a record',
      async (key) => {
        await rig.phone.storage.setItem(key, text);

        await rig.launch();
        await rig.setOnline(true);

        expect(rig.getSession()).toMatchObject({ phase: 'active', canScan: true });
        expect(rig.server.records.size).toBe(2);
      },
    );

    test('in the queue is kept and reported, and the other record is sent', async () => {
      const [key] = rig.getQueueKeys();
      await rig.phone.storage.setItem(key, text);

      await rig.launch();
      await rig.setOnline(true);

      expect(rig.server.records.size).toBe(1);
      expect(rig.phone.storage.getEntries()[key]).toBe(text);
      expect(rig.runtime.stores.queue.getState().unreadableKeys).toEqual([key]);
    });
  });

  test('in the queue is still kept after its notice is dismissed', async () => {
    await rig.phone.storage.setItem(rig.getQueueKeys()[0], 'corrupt');
    await rig.launch();

    await rig.runtime.queue.archiveUnreadable();
    await rig.launch();

    expect(rig.runtime.stores.queue.getState().unreadableKeys).toEqual([]);
    expect(Object.values(rig.phone.storage.getEntries())).toContain('corrupt');
  });

  test('in place of the token asks for the password and keeps the records', async () => {
    await rig.phone.secureStorage.setItem('credentials', 'corrupt');

    await rig.launch();

    expect(rig.getSession()).toMatchObject({ phase: 'active', isExpired: true });
    expect(rig.getUnsentCount()).toBe(2);
  });
});

test('a queue that cannot be read at launch is sent once it can', async () => {
  await rig.setOnline(false);
  await rig.scan();
  const getAllKeys = jest.fn().mockRejectedValue(new Error('database is locked'));
  await rig.launch({ storage: { ...rig.phone.storage, getAllKeys } });
  await rig.setOnline(true);

  getAllKeys.mockImplementation(rig.phone.storage.getAllKeys);
  await rig.advanceTime(5 * SECOND_MS);

  expect(rig.server.records.size).toBe(1);
});

test('a launch while the phone is locked restores the session once the app is active', async () => {
  await rig.setOnline(false);
  await rig.scan();
  rig.phone.appState.setState('background');
  const getItem = jest.fn().mockRejectedValue(new Error('user interaction is not allowed'));
  await rig.launch({ secureStorage: { ...rig.phone.secureStorage, getItem } });
  await rig.setOnline(true);

  getItem.mockImplementation(rig.phone.secureStorage.getItem);
  rig.phone.appState.setState('active');
  await rig.waitUntilIdle();

  expect(rig.getSession()).toMatchObject({ phase: 'active', canScan: true, isExpired: false });
  expect(rig.server.records.size).toBe(1);
});

describe('a second user on the same phone', () => {
  beforeEach(async () => {
    await rig.scan();
    await rig.advanceTime(2 * MINUTE_MS);
    rig.server.addFault({ kind: 'refuse', status: 401, code: 'unauthenticated' });
    await rig.scan();
    await rig.runtime.session.signOut({ keepUnsentRecords: true });
    rig.server.clearFaults();
    await rig.signIn('grace@example.com');
  });

  test("neither sees nor sends the first user's records", () => {
    expect(rig.runtime.stores.history.getState().records).toEqual([]);
    expect(rig.getUnsentCount()).toBe(0);
    expect(rig.server.records.size).toBe(1);
  });

  test('gets a key of their own', () => {
    const publicKeys = [...rig.server.users.values()].map((user) => user.activePublicKey);

    expect(new Set(publicKeys).size).toBe(2);
  });

  test("leaves the first user's key and unsent record for their next sign-in", async () => {
    await rig.runtime.session.signOut();

    await rig.signIn(EMAIL);

    expect(rig.getSession().canScan).toBe(true);
    expect(rig.server.records.size).toBe(2);
  });
});

describe.each([10, -10])('a phone whose clock is off by %i minutes', (minutes) => {
  beforeEach(async () => {
    rig.phone.clock.setTime(rig.getServerTime() + minutes * MINUTE_MS);
    await rig.launch();
  });

  test("stamps a record with the server's time, and reports no rollback", async () => {
    const { record } = await rig.scan();

    expect(Date.parse(record.scannedAt)).toBe(rig.getServerTime());
    expect(rig.getUploads()).toMatchObject([{ clockRollback: false }]);
  });

  test('keeps the correction through an offline restart', async () => {
    await rig.setOnline(false);
    await rig.launch();

    const { record } = await rig.scan();

    expect(Date.parse(record.scannedAt)).toBe(rig.getServerTime());
  });
});

test.each([
  [5, false],
  [6, true],
])('a clock set back %i minutes while offline: clockRollback is %s', async (minutes, expected) => {
  await rig.setOnline(false);
  rig.phone.clock.setTime(rig.getServerTime() - minutes * MINUTE_MS);
  await rig.launch();

  const { record } = await rig.scan();

  expect(record.clockRollback).toBe(expected);
});
