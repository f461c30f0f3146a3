import { MutationObserver } from '@tanstack/query-core';

import { getStoredSecretKey } from '../../services/deviceKeys';
import { EMAIL, PASSWORD, setUpStubPhone } from '../support/stubPhone';

const rig = setUpStubPhone();

const changeUser = (fields) => Object.assign(rig.server.users.get(EMAIL), fields);
const getBodies = (path) =>
  rig.server.requests.filter((request) => request.path === path).map(({ body }) => body);

async function emitEvent(type) {
  rig.phone.push.emit({ type });
  await rig.waitUntilIdle();
}

describe('the phase', () => {
  test('the first sign-in binds the phone', () => {
    expect(getBodies('/devices')).toHaveLength(1);
    expect(rig.getSession()).toMatchObject({ phase: 'active', canScan: true });
  });

  test('is restored offline after a restart', async () => {
    await rig.setOnline(false);

    await rig.launch();

    expect(rig.getSession()).toMatchObject({ phase: 'active', canScan: true, isExpired: false });
  });

  test.each([
    [{ status: 'pending' }, 'pending'],
    [{ status: 'rejected' }, 'blocked'],
    [{ status: 'disabled' }, 'blocked'],
    [{ deviceState: 'other' }, 'needsTransfer'],
    [{ deviceState: 'revoked' }, 'deviceRevoked'],
  ])('follows an account change to %j', async (fields, phase) => {
    changeUser(fields);

    await emitEvent('account_changed');

    expect(rig.getSession()).toMatchObject({ phase, canScan: false });
  });

  test('follows a 403 without any event', async () => {
    changeUser({ status: 'disabled' });
    rig.server.addFault({ route: 'GET /sites', kind: 'refuse', status: 403, code: 'forbidden' });

    await rig.runtime.sites.refresh();
    await rig.waitUntilIdle();

    expect(rig.getSession().phase).toBe('blocked');
  });

  test('a refresh while secure storage is locked does not take scanning away', async () => {
    jest.spyOn(rig.phone.secureStorage, 'getItem').mockRejectedValue(new Error('phone is locked'));

    await rig.runtime.session.refresh();

    expect(rig.getSession()).toMatchObject({ phase: 'active', canScan: true });
  });

  test('a bound phone that has lost its key needs a transfer', async () => {
    const { activePublicKey } = rig.getSession().me;
    await getStoredSecretKey(rig.phone.secureStorage, activePublicKey).remove();

    await rig.launch();

    expect(rig.getSession().phase).toBe('needsTransfer');
  });

  test.each([
    ['admin', 'active'],
    ['employee', 'needsTransfer'],
  ])('continuing as administrator with the role %s restarts as %s', async (role, phase) => {
    changeUser({ role, deviceState: 'other' });
    await rig.runtime.session.refresh();

    await rig.runtime.session.continueAsAdministrator();
    await rig.launch();

    expect(rig.getSession()).toMatchObject({ phase, canScan: false });
  });
});

describe('sign-out', () => {
  test('is refused while a record is unsent', async () => {
    await rig.setOnline(false);
    await rig.scan();

    await expect(rig.runtime.session.signOut({ keepUnsentRecords: true })).rejects.toMatchObject({
      code: 'unsent_records',
      unsentCount: 1,
    });
    expect(rig.getSession().phase).toBe('active');
  });

  test('leaves no profile, history or token on the phone', async () => {
    await rig.scan();

    await rig.runtime.session.signOut();

    expect(Object.keys(rig.phone.storage.getEntries())).toEqual(['clock']);
    expect(rig.phone.secureStorage.getEntries().credentials).toBeUndefined();
  });

  test('is not undone by a response that was already on its way', async () => {
    const releaseRequest = rig.phone.network.holdRequests('GET /me');
    const refresh = rig.runtime.session.refresh();
    await rig.runtime.session.signOut();

    releaseRequest();
    await refresh;

    expect(rig.getSession().phase).toBe('signedOut');
  });
});

test('Start display is refused while a record is unsent', async () => {
  await rig.setOnline(false);
  await rig.scan();

  const request = rig.runtime.session.enterDisplay({ siteId: rig.server.site.id, name: 'Door' });

  await expect(request).rejects.toMatchObject({ code: 'unsent_records' });
});

test('a transfer whose response is lost is retried with the same key, after a restart too', async () => {
  rig.server.addFault({ route: 'POST /devices/transfer', kind: 'dropResponse', count: 1 });
  await expect(rig.runtime.session.transferDevice({ code: 'ABCD2345' })).rejects.toThrow();
  await rig.launch();

  await rig.runtime.session.transferDevice({ code: 'ABCD2345' });

  const [firstBody, secondBody] = getBodies('/devices/transfer');
  expect(secondBody).toEqual(firstBody);
});

test('no account is registered with a key that could not be stored', async () => {
  await rig.runtime.session.signOut();
  rig.phone.secureStorage.setFull(true);

  const request = rig.runtime.session.register({ email: 'grace@example.com', password: PASSWORD });

  await expect(request).rejects.toMatchObject({ code: 'storage_failed' });
  expect(getBodies('/auth/register')).toEqual([]);
});

test('a renewed token is used after a restart', async () => {
  const headers = { 'x-server-time': String(rig.getServerTime()), 'x-session-token': 'renewed' };
  rig.phone.network.replaceResponses('GET /me', { data: rig.getSession().me, headers });
  await rig.runtime.session.refresh();
  await rig.setOnline(false);

  await rig.launch();

  expect(rig.runtime.api.describeRequest('getMe').headers.Authorization).toBe('Bearer renewed');
});

describe('live updates', () => {
  const isQueryStale = () => rig.runtime.queryClient.getQueryState(['people']).isInvalidated;

  beforeEach(() => {
    rig.runtime.queryClient.setQueryData(['people'], []);
  });

  test('approval shows a notification and activates the account', async () => {
    changeUser({ status: 'pending' });
    await rig.runtime.session.refresh();
    changeUser({ status: 'active' });

    await emitEvent('approved');

    expect(rig.getSession().phase).toBe('active');
    expect(rig.phone.notifications.shown).toMatchObject([
      { title: 'notifications:event.approved.title' },
    ]);
  });

  test('an event invalidates the queries', async () => {
    await emitEvent('people_changed');

    expect(isQueryStale()).toBe(true);
  });

  test('a successful mutation invalidates the queries', async () => {
    await new MutationObserver(rig.runtime.queryClient, { mutationFn: async () => {} }).mutate();

    expect(isQueryStale()).toBe(true);
  });
});
