import { create } from 'axios';

import { startStubServer } from '../../dev/stubServer';

const EMAIL = 'ada@example.com';
const UPLOAD = { id: 'record-1', type: 'entry', scannedAt: '2027-01-13T08:00:00Z' };

let stub;
let client;

beforeEach(async () => {
  stub = await startStubServer();
  client = create({
    baseURL: stub.apiUrl,
    headers: { Authorization: `Bearer ${EMAIL}` },
    proxy: false,
    validateStatus: null,
  });
  await client.post('/auth/login', { email: EMAIL, password: 'any' });
});

afterEach(() => stub.stop());

test('stores a repeated upload once', async () => {
  await client.post('/records', UPLOAD);
  const { data } = await client.post('/records', UPLOAD);

  expect(data.serverStatus).toBe('accepted');
  expect(stub.records.size).toBe(1);
});

test('refuses only as many requests as the fault counts', async () => {
  stub.addFault({ kind: 'refuse', route: 'GET /me', status: 503, code: 'unavailable', count: 1 });

  expect((await client.get('/me')).data.error.code).toBe('unavailable');
  expect((await client.get('/me')).status).toBe(200);
});

test.each([
  ['dropRequest', 0],
  ['dropResponse', 1],
])('%s closes the connection with %i records stored', async (kind, expectedCount) => {
  stub.addFault({ kind });

  await expect(client.post('/records', UPLOAD)).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(stub.records.size).toBe(expectedCount);
});

test('a delay outlasts the timeout of the client', async () => {
  stub.addFault({ kind: 'delay', delayMs: 60_000 });

  await expect(client.get('/me', { timeout: 10 })).rejects.toMatchObject({ code: 'ECONNABORTED' });
});

test('a Wi-Fi login page, set over HTTP, answers 200 with HTML', async () => {
  await client.post('/stub/faults', { kind: 'wifiLoginPage' });

  const { status, headers } = await client.post('/records', UPLOAD);

  expect([status, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
});
