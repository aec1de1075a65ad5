import type { NotificationContent, WeeklyTime } from '@/device/notifications';
import { MINUTES_PER_HOUR, parseClockTime } from '@/domain/dates';

import type { Effect } from './effect';

type Reminder = { weeklyTime: WeeklyTime; content: NotificationContent } | null;

export const syncReminder: Effect<Reminder> = {
  select({ goal }, { t }) {
    if (!goal.reminderEnabled) return null;
    const minuteOfDay = parseClockTime(goal.reminderTime);
    return {
      weeklyTime: {
        isoWeekday: goal.reminderWeekday,
        hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
        minute: minuteOfDay % MINUTES_PER_HOUR,
      },
      content: {
        title: t('reminder.notificationTitle'),
        body: t('reminder.notificationBody'),
        channelName: t('reminder.channel'),
        path: '/review',
      },
    };
  },
  apply: (reminder, { notifications }) =>
    reminder
      ? notifications.scheduleReminder(reminder.weeklyTime, reminder.content)
      : notifications.cancel('reminder'),
};
