import AsyncStorage from '@react-native-async-storage/async-storage';

import { appearance } from './appearance';
import { appState } from './appState';
import { camera } from './camera';
import { clock } from './clock';
import { readConfig } from './config';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { locale } from './locale';
import { location } from './location';
import { createNotifications } from './notifications';
import { orientation } from './orientation';
import { createSocketChannel } from './pushChannel';
import { random } from './random';
import { screenLock } from './screenLock';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSplash } from './splash';
import { systemSettings } from './systemSettings';
import { TabBar } from './TabBar';

/** Builds the phone's real adapters. Call it once, before the first render. */
export function createAdapters() {
  const config = readConfig();
  const connectivity = createConnectivity();

  return {
    config,
    clock,
    storage: AsyncStorage,
    secureStorage,
    random,
    camera,
    location,
    screenLock,
    haptics,
    connectivity,
    appState,
    appearance,
    keepAwake,
    orientation,
    systemSettings,
    locale,
    notifications: createNotifications(),
    createPushChannel: ({ getToken }) =>
      createSocketChannel({ apiUrl: config.apiUrl, getToken, clock, WebSocket }),
    files,
    sharing,
    splash: createSplash(),
    TabBar,
    DateTimePicker,
  };
}
