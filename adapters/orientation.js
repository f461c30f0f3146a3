import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

export const orientation = {
  allowRotation: () => unlockAsync(),
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
