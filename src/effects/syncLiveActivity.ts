import { getElapsedMs, getPausedAt, getPausedMs } from '@/domain/focusTime';
import type { LiveActivityContent } from '@/domain/liveActivityContent';
import { formatTimer } from '@/i18n/formatters';

import type { Effect } from './effect';
import { getPublicActivity } from './publicActivity';

export const syncLiveActivity: Effect<LiveActivityContent | null> = {
  select(data, { t, formatters: { formatDuration, formatTime } }) {
    const session = data.focusSession;
    if (!session) return null;
    const { targetMinutes } = session;
    const startedAt = Date.parse(session.startedAt);
    const pausedAt = getPausedAt(session);
    const content = {
      ...getPublicActivity(data, session.activityId, t),
      startedAt,
      pausedMs: getPausedMs(session),
      pausedAt,
      targetMinutes,
      channelName: t('focus.timerChannel'),
    };
    if (pausedAt !== null) {
      const elapsed = formatTimer(getElapsedMs(session, pausedAt));
      const notificationBody = t('focus.pausedAt', { elapsed });
      return { ...content, state: 'paused', subtitle: t('focus.paused'), notificationBody };
    }
    return {
      ...content,
      state: 'running',
      subtitle: targetMinutes
        ? `${t('focus.title')} · ${formatDuration(targetMinutes)}`
        : t('focus.title'),
      notificationBody: t('focus.startedAt', { time: formatTime(startedAt) }),
    };
  },
  apply: (content, { liveActivity }) => (content ? liveActivity.show(content) : liveActivity.end()),
};
