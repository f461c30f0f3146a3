import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const RESULT_BY_ERROR = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  lockout: 'locked_out',
  not_enrolled: 'not_configured',
  passcode_not_set: 'not_configured',
};

export const screenLock = {
  // Not `isEnrolledAsync`: it is false on a phone that has only a PIN.
  isConfigured: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate({ promptMessage, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: false,
      // Saves the extra tap that Android asks for after face recognition.
      requireConfirmation: false,
    });
    if (result.success === true) return 'passed';
    return RESULT_BY_ERROR[result.error] ?? 'failed';
  },
};
