import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Authentication, AuthenticationMethod, AuthenticationResult } from '../authentication';

const CANCEL_ERRORS: readonly string[] = ['user_cancel', 'system_cancel', 'app_cancel'];

async function getMethod(): Promise<AuthenticationMethod> {
  // `isEnrolledAsync` is false after the user denies Face ID, although the passcode still works.
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';
  if (Platform.OS === 'android') return 'biometrics';

  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
}

async function showPrompt(
  promptMessage: string,
  cancelLabel: string,
): Promise<AuthenticationResult> {
  try {
    const result = await authenticateAsync({ promptMessage, cancelLabel });
    if (result.success) return 'success';
    return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  } catch {
    // The Android module rejects when the app has no activity.
    return 'failed';
  }
}

export function createExpoAuthentication(): Authentication {
  // Android answers a concurrent call with `app_cancel`, so concurrent callers share one prompt.
  let pendingResult: Promise<AuthenticationResult> | null = null;

  return {
    getMethod,
    authenticate({ message, cancelLabel }) {
      pendingResult ??= showPrompt(message, cancelLabel).finally(() => {
        pendingResult = null;
      });
      return pendingResult;
    },
  };
}
