import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticPattern, Haptics } from '../haptics';

const IOS_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  tick: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

const ANDROID_TYPES: Record<HapticPattern, AndroidHaptics> = {
  tick: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Confirm,
  warning: AndroidHaptics.Reject,
};

export function createExpoHaptics(): Haptics {
  return {
    play(pattern) {
      const playback =
        Platform.OS === 'android'
          ? performAndroidHapticsAsync(ANDROID_TYPES[pattern])
          : IOS_PLAYERS[pattern]();
      // Android 10 and earlier reject `Confirm` and `Reject`. The feedback is optional.
      playback.catch(() => undefined);
    },
  };
}
