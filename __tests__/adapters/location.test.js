import * as Location from 'expo-location';

import { location } from '../../adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const COORDS = { latitude: 41.008235, longitude: 28.978359, accuracy: 12 };

function startWatch() {
  const watch = { remove: jest.fn(), onFix: jest.fn(), onError: jest.fn() };
  Location.watchPositionAsync.mockImplementation((options, sendLocation, sendError) => {
    Object.assign(watch, { options, sendLocation, sendError });
    return new Promise((resolve, reject) => {
      Object.assign(watch, { resolve: () => resolve({ remove: watch.remove }), reject });
    });
  });
  watch.stop = location.watchPosition(watch.onFix, watch.onError);
  return watch;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted', true],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'granted', false],
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted', true],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'granted', false],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined', false],
  [{ status: 'denied', canAskAgain: true }, 'denied', false],
  [{ status: 'denied', canAskAgain: false }, 'blocked', false],
])('maps the permission response %j', async (response, status, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toEqual({ status, isPrecise });
});

test('watches with high accuracy and no distance filter', () => {
  expect(startWatch().options).toMatchObject({ accuracy: 4, distanceInterval: 0 });
});

test.each([
  [true, true],
  [undefined, false],
])('reports a fix whose mocked flag is %s', (mocked, expectedMocked) => {
  const watch = startWatch();

  watch.sendLocation({ coords: COORDS, timestamp: 1000, mocked });

  expect(watch.onFix).toHaveBeenCalledWith({
    lat: 41.008235,
    lng: 28.978359,
    accuracyM: 12,
    timestamp: 1000,
    mocked: expectedMocked,
  });
});

test.each([0, -1, null])('reports an accuracy of %s as unknown', (accuracy) => {
  const watch = startWatch();

  watch.sendLocation({ coords: { ...COORDS, accuracy }, timestamp: 1000 });

  expect(watch.onFix.mock.calls[0][0].accuracyM).toBeNull();
});

test('removes a running watch at once, and only once', async () => {
  const watch = startWatch();
  watch.resolve();
  await jest.runAllTimersAsync();

  watch.stop();
  watch.stop();

  expect(watch.remove).toHaveBeenCalledTimes(1);
});

test('removes a watch that resolves after the stop, but not in the tick of its start', async () => {
  const watch = startWatch();
  watch.stop();

  watch.resolve();
  await jest.advanceTimersByTimeAsync(0);
  expect(watch.remove).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(watch.remove).toHaveBeenCalledTimes(1);
});

test('reports no fix after the stop', () => {
  const watch = startWatch();
  watch.stop();

  watch.sendLocation({ coords: COORDS, timestamp: 1000 });

  expect(watch.onFix).not.toHaveBeenCalled();
});

test('reports a watch that fails to start', async () => {
  const watch = startWatch();

  watch.reject(new Error('Location services are disabled'));
  await jest.runAllTimersAsync();

  expect(watch.onError).toHaveBeenCalledWith(new Error('Location services are disabled'));
});

test('reports the reason of a running watch that fails', () => {
  const watch = startWatch();

  watch.sendError('Location permission was revoked');

  expect(watch.onError).toHaveBeenCalledWith(new Error('Location permission was revoked'));
});
