import { createCamera } from './camera.js';
import { createManualClock } from './clock.js';
import { createFiles } from './files.js';
import { createLocation } from './location.js';
import { createNetwork } from './network.js';
import { createPush } from './push.js';
import {
  createAppearance,
  createHaptics,
  createKeepAwake,
  createNotifications,
  createOrientation,
  createSharing,
  createSplash,
  createSystemSettings,
} from './recorders.js';
import { createScreenLock } from './screenLock.js';
import { createStorage } from './storage.js';
import { createAppState, createConnectivity, createLocale } from './systemState.js';

export { createManualClock, createStorage };

export const DEFAULT_START_TIME = Date.parse('2027-01-13T08:00:00Z');

/**
 * A simulated phone: every adapter except the components, each with extra methods that control it.
 * It imports no React, so plain Node can run it; `addComponents` completes it for rendering.
 */
export function createStandIns({
  apiUrl = 'http://127.0.0.1:8080',
  platform = 'ios',
  clock = createManualClock(DEFAULT_START_TIME),
  storage = createStorage(),
  secureStorage = createStorage(),
  locale,
  createServerChannel,
} = {}) {
  const connectivity = createConnectivity();
  const network = createNetwork({ connectivity, clock });
  const push = createPush({ connectivity, createServerChannel });

  return {
    config: { apiUrl, platform, appVersion: '1.0.0' },
    clock,
    storage,
    secureStorage,
    random: {
      getBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
      createUuid: () => crypto.randomUUID(),
    },
    camera: createCamera(),
    location: createLocation(clock),
    screenLock: createScreenLock(),
    haptics: createHaptics(),
    connectivity,
    appState: createAppState(),
    appearance: createAppearance(),
    keepAwake: createKeepAwake(),
    orientation: createOrientation(),
    systemSettings: createSystemSettings(),
    locale: createLocale(locale),
    notifications: createNotifications(),
    createPushChannel: push.createPushChannel,
    httpAdapter: network.httpAdapter,
    files: createFiles(network.httpAdapter),
    sharing: createSharing(),
    splash: createSplash(),

    network,
    push,
  };
}
