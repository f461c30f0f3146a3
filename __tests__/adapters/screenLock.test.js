import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { screenLock } from '../../adapters/screenLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { promptMessage: 'Confirm', cancelLabel: 'Cancel' };

test.each([
  ['no lock', 0, false],
  ['only a PIN', 1, true],
  ['weak biometrics', 2, true],
  ['strong biometrics', 3, true],
])('tells whether a phone with %s can scan', async (_description, level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await screenLock.isConfigured()).toBe(expected);
});

test('always allows the PIN', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await screenLock.authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ ...PROMPT, disableDeviceFallback: false }),
  );
});

test.each([
  [{ success: true }, 'passed'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'app_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'locked_out'],
  [{ success: false, error: 'passcode_not_set' }, 'not_configured'],
  [{ success: false, error: 'not_enrolled' }, 'not_configured'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
  [{ success: false, error: 'unknown: -1004, User interaction required.' }, 'failed'],
  [{}, 'failed'],
])('maps the result %j to %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await screenLock.authenticate(PROMPT)).toBe(expected);
});
