import type { NotificationContent } from '@/device/notifications';
import { getTargetTime } from '@/domain/focusTime';

import type { Effect } from './effect';
import { getPublicActivity } from './publicActivity';

export const syncFocusTarget: Effect<{ time: number; content: NotificationContent } | null> = {
  select(data, { t, formatters }) {
    const session = data.focusSession;
    const time = session && getTargetTime(session);
    if (!session?.targetMinutes || time === null) return null;
    return {
      time,
      content: {
        title: getPublicActivity(data, session.activityId, t).activityName,
        body: t('focus.targetNotification', {
          duration: formatters.formatDuration(session.targetMinutes),
        }),
        channelName: t('focus.targetChannel'),
        path: '/focus',
      },
    };
  },
  async apply(target, { notifications, clock }) {
    const isPending = target !== null && target.time > clock.getTime();
    if (isPending && (await notifications.getPermission()) === 'granted') {
      await notifications.scheduleFocusTarget(target.time, target.content);
    } else {
      await notifications.cancel('focusTarget');
    }
  },
};
