import type { PermissionStatus } from './permission';

export interface NotificationContent {
  title: string;
  body: string;
  /** The translated name of the Android notification channel. */
  channelName: string;
  /** The route that a tap opens, such as `/review`. */
  path: string;
}

export interface WeeklyTime {
  /** 1 is Monday. */
  isoWeekday: number;
  hour: number;
  minute: number;
}

export type NotificationChannel = 'reminder' | 'focusTarget';

/** Local notifications. Scheduling replaces the previous notification of the same channel. */
export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt only if the system still allows one. */
  requestPermission(channel: NotificationChannel, channelName: string): Promise<PermissionStatus>;
  /** Schedules the weekly reminder, which is silent. */
  scheduleReminder(weeklyTime: WeeklyTime, content: NotificationContent): Promise<void>;
  scheduleFocusTarget(time: number, content: NotificationContent): Promise<void>;
  /** Cancels the scheduled notification of `channel` and dismisses a delivered one. */
  cancel(channel: NotificationChannel): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
