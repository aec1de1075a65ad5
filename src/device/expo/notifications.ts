import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse,
  type SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { NotificationChannel, NotificationContent, Notifications } from '../notifications';
import {
  getNotificationPermission,
  requestNotificationPermission,
  setChannel,
} from './notificationChannels';
import { toExpoWeekday } from './weekday';

async function scheduleNotification(
  channel: NotificationChannel,
  { title, body, channelName, path }: NotificationContent,
  trigger: SchedulableNotificationTriggerInput,
): Promise<void> {
  await setChannel(channel, channelName);
  // A request replaces the scheduled request that has the same identifier.
  await scheduleNotificationAsync({
    identifier: channel,
    content: { title, body, data: { path }, sound: channel === 'focusTarget' },
    trigger: { ...trigger, channelId: channel },
  });
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function reportTap(response: NotificationResponse) {
    // The module keeps the last response, which the next subscriber would report again.
    clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string') listener(path);
  }

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createExpoNotifications(): Notifications {
  // Without a handler, no notification is shown in the foreground, including the ongoing one.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: getNotificationPermission,
    requestPermission: requestNotificationPermission,
    scheduleReminder: ({ isoWeekday, hour, minute }, content) =>
      scheduleNotification('reminder', content, {
        type: SchedulableTriggerInputTypes.WEEKLY,
        weekday: toExpoWeekday(isoWeekday),
        hour,
        minute,
      }),
    scheduleFocusTarget: (time, content) =>
      scheduleNotification('focusTarget', content, {
        type: SchedulableTriggerInputTypes.DATE,
        date: time,
      }),
    async cancel(channel) {
      await cancelScheduledNotificationAsync(channel);
      await dismissNotificationAsync(channel);
    },
    subscribeToTaps,
  };
}
