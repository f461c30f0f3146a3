import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../../adapters/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('turns the reachability check off before the first listener', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('maps the state %j to isOnline %s', (state, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.calls[0][0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
