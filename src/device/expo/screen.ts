import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Screen } from '../screen';

const KEEP_AWAKE_TAG = 'focus';
const MAX_BLUR_INTENSITY = 1;

async function setAndroidProtection(isEnabled: boolean): Promise<void> {
  // expo-screen-capture skips a repeated `prevent` call, but a recreated activity has a new window
  // without the secure flag. The preceding `allow` call resets that state.
  await Promise.all([allowScreenCaptureAsync(), isEnabled && preventScreenCaptureAsync()]);
}

/** The native blur covers the root view only, not a presented sheet or modal. */
function setIosProtection(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export function createExpoScreen(): Screen {
  return {
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    setProtection: Platform.OS === 'android' ? setAndroidProtection : setIosProtection,
  };
}
