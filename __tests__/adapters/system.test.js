import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { lockAsync } from 'expo-screen-orientation';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState, Linking, Platform, Share } from 'react-native';

import { appState } from '../../adapters/appState';
import { readConfig } from '../../adapters/config';
import { haptics } from '../../adapters/haptics';
import { keepAwake } from '../../adapters/keepAwake';
import { locale } from '../../adapters/locale';
import { orientation } from '../../adapters/orientation';
import { sharing } from '../../adapters/sharing';
import { createSplash } from '../../adapters/splash';
import { systemSettings } from '../../adapters/systemSettings';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { PORTRAIT_UP: 3 },
  lockAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('config drops the trailing slash of the API address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://time.example.com/';

  expect(readConfig()).toEqual({
    apiUrl: 'https://time.example.com',
    platform: Platform.OS,
    appVersion: '1.2.3',
  });
});

test('config names the variable that a build lacks', () => {
  delete process.env.EXPO_PUBLIC_API_URL;

  expect(readConfig).toThrow('EXPO_PUBLIC_API_URL');
});

test('haptics tells success from error', () => {
  haptics.notifySuccess();
  haptics.notifyError();

  expect(notificationAsync.mock.calls).toEqual([['success'], ['error']]);
});

test('keepAwake releases the tag that it took', () => {
  keepAwake.activate();
  keepAwake.deactivate();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

test('orientation locks to upright portrait', () => {
  orientation.lockPortrait();

  expect(lockAsync).toHaveBeenCalledWith(3);
});

test('locale lists the language tags in order of preference', () => {
  getLocales.mockReturnValue([{ languageTag: 'tr-TR' }, { languageTag: 'en-GB' }]);

  expect(locale.getLanguageTags()).toEqual(['tr-TR', 'en-GB']);
});

test.each([
  [{ timeZone: 'America/Chicago', uses24hourClock: false }, ['America/Chicago', false]],
  [{ timeZone: null, uses24hourClock: null }, ['UTC', true]],
])('locale reads the calendar %j', (calendar, expected) => {
  getCalendars.mockReturnValue([calendar]);

  expect([locale.getTimeZone(), locale.uses24HourClock()]).toEqual(expected);
});

test('splash stays up until hide is called', () => {
  createSplash();

  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hideAsync).not.toHaveBeenCalled();
});

test('appState removes its subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValue({ remove });

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});

test('sharing opens the share sheet with the text', () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  sharing.shareText('Join us');

  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
});

test('sharing copies to the clipboard', () => {
  sharing.copyText('K7M2QX');

  expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
});

test('systemSettings opens the security page on Android and the page of the app on iOS', () => {
  systemSettings.openSecuritySettings();

  expect([Linking.sendIntent.mock.calls, Linking.openSettings.mock.calls]).toEqual(
    Platform.select({ android: [[['android.settings.SECURITY_SETTINGS']], []], ios: [[], [[]]] }),
  );
});
