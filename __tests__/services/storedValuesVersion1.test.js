// The fixture is the storage of a signed-in phone with one unsent record, in format version 1. Phones
// keep such values across an update, so when this test fails, add a migration and keep the fixture.
import storedValues from '../../dev/fixtures/storedValuesVersion1.json';
import { createStandIns, createStorage } from '../../dev/standIns';
import { createRuntime } from '../../services/runtime';
import { buildSignedMessage } from '../../utils/signedMessage';

const [, queuedValue] = Object.entries(storedValues.storage).find(([key]) =>
  key.startsWith('queue.'),
);
const { upload } = JSON.parse(queuedValue).data;

let httpAdapter;
let runtime;

beforeEach(async () => {
  const phone = createStandIns({
    storage: createStorage({ entries: storedValues.storage }),
    secureStorage: createStorage({ entries: storedValues.secureStorage }),
  });
  httpAdapter = jest.fn().mockRejectedValue(new Error('Network Error'));
  runtime = createRuntime({ ...phone, httpAdapter });
  await runtime.start();
});

afterEach(() => runtime.stop());

test('the session is restored without a password', () => {
  expect(runtime.stores.session.getState()).toMatchObject({
    phase: 'active',
    canScan: true,
    isExpired: false,
    me: { id: upload.userId },
  });
  expect(runtime.api.describeRequest('getMe').headers).toEqual({
    Authorization: 'Bearer ada@example.com',
  });
});

test('the queued record is sent unchanged', async () => {
  await runtime.queue.flush();

  const { data } = httpAdapter.mock.calls.flat().findLast(({ url }) => url === '/records');
  expect(JSON.parse(data)).toEqual(upload);
});

test('the device key reproduces the signature of the queued record', async () => {
  const { activePublicKey } = runtime.stores.session.getState().me;

  const signature = await runtime.deviceKeys.sign(buildSignedMessage(upload), activePublicKey);

  expect(signature).toBe(upload.signature);
});

test('the installation id stays the same', async () => {
  expect(await runtime.deviceKeys.getInstallationId()).toBe('339e0158-6b65-42d2-b609-037b6e5edfb6');
});
