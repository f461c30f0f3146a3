import { execFileSync } from 'node:child_process';

const BACKGROUND_OR_MICROPHONE_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.RECORD_AUDIO',
];

let infoPlist;
let manifest;

// Introspection runs every config plugin, and needs no native SDK.
function readExpoConfig(variables) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables };
  return JSON.parse(execFileSync(process.execPath, args, { env, stdio: 'pipe' }));
}

beforeAll(() => {
  const { modResults } = readExpoConfig()._internal;
  ({ infoPlist } = modResults.ios);
  ({ manifest } = modResults.android.manifest);
});

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

describe('acceptance check 12, no background location', () => {
  // Removed, not just absent: the build merges the manifests of libraries into this one.
  test.each(BACKGROUND_OR_MICROPHONE_PERMISSIONS)('the Android manifest removes %s', (name) => {
    expect(listPermissions({ isRemoved: true })).toContain(name);
    expect(listPermissions({ isRemoved: false })).not.toContain(name);
  });

  test('Info.plist asks for location only while the app is in use', () => {
    const locationKeys = Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'));

    expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('Info.plist declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('Info.plist does not ask for the microphone', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });
});

test('the Android manifest asks for the camera and precise location', () => {
  expect(listPermissions({ isRemoved: false })).toEqual(
    expect.arrayContaining([
      'android.permission.CAMERA',
      'android.permission.ACCESS_FINE_LOCATION',
    ]),
  );
});

test('no Android backup carries the queue or the device key to another phone', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Info.plist keeps the motion text, without which the App Store rejects the build', () => {
  expect(infoPlist.NSMotionUsageDescription).toEqual(expect.any(String));
});

test('Info.plist allows plain HTTP only on the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the Android manifest does not allow plain HTTP', () => {
  expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

test.each(['', 'http://time.example.com'])(
  'a release build refuses the API address "%s"',
  (apiUrl) => {
    expect(() => readExpoConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'needs an https:// address',
    );
  },
);
