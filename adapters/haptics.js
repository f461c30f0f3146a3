import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** iOS plays none of these while the camera runs. */
export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
  notifyError: () => notificationAsync(NotificationFeedbackType.Error),
  notifySelection: () => selectionAsync(),
};
