import type { ImageProps } from '@expo/ui/swift-ui';

import type { Category } from '@/domain/categories';
import type { LiveActivityContent } from '@/domain/liveActivityContent';

type SymbolName = NonNullable<ImageProps['systemName']>;

/** All times are Unix time in milliseconds. */
export interface FocusActivityProps {
  title: string;
  subtitle: string;
  symbolName: SymbolName;
  color: string;
  /** The start of the session, shifted by the completed pauses. */
  timerStartTime: number;
  /** Absent while running. */
  pauseTime?: number;
  /** The time at which the timer reaches the target. Absent without a target. */
  targetTime?: number;
}

const MS_PER_MINUTE = 60_000;

const CATEGORY_SYMBOLS: Record<Category, SymbolName> = {
  sleep: 'moon.fill',
  work: 'briefcase.fill',
  study: 'graduationcap.fill',
  commute: 'tram.fill',
  chores: 'frying.pan.fill',
  care: 'heart.fill',
  social_media: 'iphone',
  leisure: 'bicycle',
  other: 'square.on.circle',
};

export function getFocusActivityProps(content: LiveActivityContent): FocusActivityProps {
  const { activityName, subtitle, category, color, pausedAt, targetMinutes } = content;
  const timerStartTime = content.startedAt + content.pausedMs;

  return {
    title: activityName,
    subtitle,
    symbolName: category === null ? 'timer' : CATEGORY_SYMBOLS[category],
    color,
    timerStartTime,
    // `pausedAt` precedes the start if the system clock was set back.
    pauseTime: pausedAt === null ? undefined : Math.max(pausedAt, timerStartTime),
    targetTime: targetMinutes === null ? undefined : timerStartTime + targetMinutes * MS_PER_MINUTE,
  };
}
