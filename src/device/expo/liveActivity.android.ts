import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';

import { FOCUS_PATH } from '@/widgets/constants';

import type { LiveActivity } from '../liveActivity';
import {
  type ChannelId,
  getNotificationPermission,
  requestNotificationPermission,
  setChannel,
} from './notificationChannels';
import { serializeCalls } from './serializeCalls';

const CHANNEL_ID: ChannelId = 'focusSession';

export function createExpoLiveActivity(): LiveActivity {
  // Android allows a second prompt after a denial; pausing the timer must not trigger it.
  let hasPrompted = false;

  async function ensurePermission(channelName: string): Promise<void> {
    let permission = await getNotificationPermission();
    if (permission === 'undetermined' && !hasPrompted) {
      hasPrompted = true;
      permission = await requestNotificationPermission(CHANNEL_ID, channelName);
    }
    if (permission !== 'granted') {
      throw new Error(`The notification permission must be granted, received ${permission}`);
    }
  }

  return serializeCalls({
    async show({ activityName, subtitle, notificationBody, color, channelName }) {
      await ensurePermission(channelName);
      await setChannel(CHANNEL_ID, channelName);
      // A trigger with only `channelId` presents immediately and replaces the same identifier.
      await scheduleNotificationAsync({
        identifier: CHANNEL_ID,
        content: {
          title: activityName,
          subtitle,
          body: notificationBody,
          color,
          data: { path: FOCUS_PATH },
          sticky: true,
          autoDismiss: false,
          sound: false,
        },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    end: () => dismissNotificationAsync(CHANNEL_ID),
  });
}
