import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationChannel } from '../notifications';
import type { PermissionStatus } from '../permission';

/** Each value is the ID of an Android channel and of the one notification in that channel. */
export type ChannelId = NotificationChannel | 'focusSession';

// `LOW` has no sound and no banner.
const CHANNEL_IMPORTANCE: Record<ChannelId, AndroidImportance> = {
  reminder: AndroidImportance.LOW,
  focusSession: AndroidImportance.LOW,
  focusTarget: AndroidImportance.HIGH,
};

/** Creates the Android channel, or renames it after a language change. */
export async function setChannel(channelId: ChannelId, name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(channelId, {
    name,
    importance: CHANNEL_IMPORTANCE[channelId],
    showBadge: false,
  });
}

export async function getNotificationPermission(): Promise<PermissionStatus> {
  // `granted` ignores the Android setting that turns off all notifications; `status` does not.
  const { status, canAskAgain } = await getPermissionsAsync();
  const permission: PermissionStatus = status;
  // Android 13 and later report `denied` before the first prompt.
  return permission === 'denied' && canAskAgain ? 'undetermined' : permission;
}

export async function requestNotificationPermission(
  channelId: ChannelId,
  channelName: string,
): Promise<PermissionStatus> {
  // Android shows the prompt only to an app that has a channel.
  await setChannel(channelId, channelName);
  const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return status;
}
