import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // The default reachability check polls a Google address, and the app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state counts as online: the request itself is the better test.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
