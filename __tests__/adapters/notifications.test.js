import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../../adapters/notifications';

jest.mock('expo-constants', () => ({ expoConfig: { name: 'Shiftmark' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  cancelScheduledNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Approved', body: 'You can scan now.' };

beforeEach(() => jest.clearAllMocks());

test('shows notifications while the app is in the foreground', async () => {
  createNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('on Android, has created a channel by the time of the permission prompt', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted', canAskAgain: true };
  });

  await createNotifications().requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('shows a notification at once with a trigger that names only the channel', async () => {
  await createNotifications().show(CONTENT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: CONTENT,
    trigger: { channelId: 'default' },
  });
});

test.each([
  [90_500, 91],
  [0, 1],
])('schedules a delay of %i ms as %i s', async (delayMs, seconds) => {
  await createNotifications().schedule({ id: 'reminder', ...CONTENT, delayMs });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: CONTENT,
    trigger: { type: 'timeInterval', seconds, channelId: 'default' },
  });
});

test('cancels by the identifier that it scheduled with', async () => {
  await createNotifications().cancel('reminder');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
});
