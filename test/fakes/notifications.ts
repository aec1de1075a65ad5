import type {
  NotificationChannel,
  NotificationContent,
  Notifications,
  WeeklyTime,
} from '@/device/notifications';
import type { PermissionStatus } from '@/device/permission';

export function createFakeNotifications() {
  let tapListener: ((path: string) => void) | null = null;
  let pendingPath: string | null = null;
  const notifications = {
    permission: 'undetermined' as PermissionStatus,
    /** The user's answer to the system prompt, which appears only while undetermined. */
    promptAnswer: 'granted' as PermissionStatus,
    reminder: null as (WeeklyTime & NotificationContent) | null,
    focusTarget: null as ({ time: number } & NotificationContent) | null,

    getPermission: async (): Promise<PermissionStatus> => notifications.permission,
    async requestPermission(): Promise<PermissionStatus> {
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.promptAnswer;
      }
      return notifications.permission;
    },
    async scheduleReminder(weeklyTime: WeeklyTime, content: NotificationContent) {
      notifications.reminder = { ...weeklyTime, ...content };
    },
    async scheduleFocusTarget(time: number, content: NotificationContent) {
      notifications.focusTarget = { time, ...content };
    },
    async cancel(channel: NotificationChannel) {
      notifications[channel] = null;
    },
    subscribeToTaps(listener: (path: string) => void) {
      tapListener = listener;
      if (pendingPath) listener(pendingPath);
      pendingPath = null;
      return () => {
        tapListener = null;
      };
    },
    /** Without a subscriber, the tap is reported to the next one, like a tap that launches the app. */
    simulateTap(path: string) {
      if (tapListener) tapListener(path);
      else pendingPath = path;
    },
  };
  return notifications satisfies Notifications;
}
