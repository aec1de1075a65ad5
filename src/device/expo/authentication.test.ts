import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { createExpoAuthentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };
const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;

beforeEach(() => jest.clearAllMocks());

test.each([
  ['none', 'ios', SecurityLevel.NONE, FACIAL_RECOGNITION],
  ['passcode', 'ios', SecurityLevel.SECRET, FACIAL_RECOGNITION],
  ['faceId', 'ios', SecurityLevel.BIOMETRIC_STRONG, FACIAL_RECOGNITION],
  ['touchId', 'ios', SecurityLevel.BIOMETRIC_STRONG, FINGERPRINT],
  ['biometrics', 'android', SecurityLevel.BIOMETRIC_WEAK, FACIAL_RECOGNITION],
])('reports the method %s on %s at level %d', async (expectedMethod, platform, level, type) => {
  jest.replaceProperty(Platform, 'OS', platform);
  getEnrolledLevelAsync.mockResolvedValue(level);
  supportedAuthenticationTypesAsync.mockResolvedValue([type]);

  expect(await createExpoAuthentication().getMethod()).toBe(expectedMethod);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'unknown: -1004, User interaction is required.' }, 'failed'],
])('maps %j to %s', async (nativeResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  expect(await createExpoAuthentication().authenticate(PROMPT)).toBe(expectedResult);
});

test('maps a rejection to failed', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await createExpoAuthentication().authenticate(PROMPT)).toBe('failed');
});

test('leaves the passcode fallback enabled', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await createExpoAuthentication().authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    cancelLabel: 'Cancel',
  });
});

test('shares one prompt between concurrent calls', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  const { authenticate } = createExpoAuthentication();

  const results = await Promise.all([authenticate(PROMPT), authenticate(PROMPT)]);

  expect(results).toEqual(['success', 'success']);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('does not reuse the result of a closed prompt', async () => {
  const { authenticate } = createExpoAuthentication();
  authenticateAsync.mockResolvedValue({ success: true });
  await authenticate(PROMPT);

  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await authenticate(PROMPT)).toBe('cancelled');
});
