import { createManualClock, createStorage, DEFAULT_START_TIME } from '../../dev/standIns';
import { startStubServer } from '../../dev/stubServer';
import { createApiClient } from '../../services/apiClient';
import { createServerClock } from '../../services/serverClock';

const API_HEADERS = { 'x-server-time': String(DEFAULT_START_TIME) };

function createClient(options) {
  const phoneClock = createManualClock(DEFAULT_START_TIME);
  const clock = createServerClock({ clock: phoneClock, storage: createStorage() });
  return createApiClient({ baseUrl: 'https://api.test', clock, getToken: () => 'abc', ...options });
}

/** Returns a client whose requests get `responses` in turn, and the axios adapter that gives them. */
function createScriptedClient(...responses) {
  const httpAdapter = jest.fn(async (config) => {
    return { status: 200, headers: API_HEADERS, data: {}, config, ...responses.shift() };
  });
  return { api: createClient({ httpAdapter }), getRequest: () => httpAdapter.mock.lastCall[0] };
}

test('sends the token, with a timeout of 15 s', async () => {
  const { api, getRequest } = createScriptedClient();

  await api.call('getMe');

  expect(getRequest()).toMatchObject({ timeout: 15_000, headers: { Authorization: 'Bearer abc' } });
});

test('sends no token to a public operation', async () => {
  const { api, getRequest } = createScriptedClient();

  await api.call('login', { body: {} });

  expect(getRequest().headers.Authorization).toBeUndefined();
});

test('escapes path parameters and leaves out empty query values', () => {
  const request = { params: { id: '../me' }, query: { cursor: '', limit: 5, other: null } };

  const { url } = createClient().describeRequest('listDisplays', request);

  expect(url).toBe('https://api.test/sites/..%2Fme/displays?limit=5');
});

test('refuses an operation that the contract does not have', async () => {
  await expect(createClient().call('getNothing')).rejects.toThrow('"getNothing"');
});

test("rejects with the fields of the API's error", async () => {
  const error = { code: 'too_many_attempts', message: 'locked', field: 'code', retryAfterSec: 900 };
  const { api } = createScriptedClient({ status: 429, data: { error } });

  await expect(api.call('getMe')).rejects.toMatchObject({
    ...error,
    status: 429,
    isOffline: false,
  });
});

test.each([
  ['JSON without the server time', { headers: {}, data: { id: 'a' } }],
  ['an empty answer without the server time', { status: 204, headers: {}, data: '' }],
  ['a truncated body', { data: '{"id":' }],
  ['an error in another format', { status: 403, data: { error: 'forbidden' } }],
])('treats %s as offline', async (_, response) => {
  const { api } = createScriptedClient(response);

  await expect(api.call('getMe')).rejects.toMatchObject({ isOffline: true, status: null });
});

test('treats a timeout as offline', async () => {
  const server = await startStubServer();
  server.addFault({ kind: 'delay', delayMs: 60_000 });

  const error = await createClient({ baseUrl: server.apiUrl })
    .call('getMe', { timeoutMs: 20 })
    .catch((reason) => reason);
  await server.stop();

  expect(error.isOffline).toBe(true);
});

test('does not treat a cancelled request as offline', async () => {
  const onUnreachable = jest.fn();
  const controller = new AbortController();
  controller.abort();

  const request = createClient({ onUnreachable }).call('getMe', { signal: controller.signal });

  await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  expect(onUnreachable).not.toHaveBeenCalled();
});

test('listAll follows the cursor to the last page', async () => {
  const { api, getRequest } = createScriptedClient(
    { data: { items: [1], nextCursor: 'next' } },
    { data: { items: [2] } },
  );

  expect(await api.listAll('listSites')).toEqual([1, 2]);
  expect(getRequest().params.cursor).toBe('next');
});
