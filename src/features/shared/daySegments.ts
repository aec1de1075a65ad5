import { CATEGORY_COLORS } from '@/domain/categories';
import { type DayKey, getFreeMinutes, sumByActivity } from '@/domain/plan';
import { findById } from '@/domain/records';
import type { Activity, ActivityMinutes } from '@/domain/schemas';
import { useTranslate } from '@/i18n/useTranslate';
import type { ChartSegment } from '@/ui/Bars';
import { COLORS } from '@/ui/theme';

import { useGetAppearance } from './activityAppearance';
import { openActivity, openDayEditor } from './navigation';
import { useFormatters } from './useFormatters';

/** No activity has this ID, because an ID is never empty. */
const FREE_SEGMENT_KEY = '';

/** Opens the activity of a segment, or the editor of `day` for its free time. */
export function openSegment(key: string, day: DayKey): void {
  if (key === FREE_SEGMENT_KEY) openDayEditor(day);
  else openActivity(key);
}

/** Returns one segment per activity of a day, and one for its free time. */
export function getDaySegments(
  items: readonly ActivityMinutes[],
  activities: readonly Activity[],
): ChartSegment[] {
  const activitySegments = sumByActivity(items).map(({ activityId, minutes }) => ({
    key: activityId,
    value: minutes,
    color: findById(activities, activityId)?.color ?? CATEGORY_COLORS.other,
  }));
  const freeSegment = {
    key: FREE_SEGMENT_KEY,
    value: getFreeMinutes(items),
    color: COLORS.light.freeTime,
  };
  return [...activitySegments, freeSegment].filter((segment) => segment.value > 0);
}

/** Returns the accessible name of a day's chart. */
export function useDayDescription(title: string, items: readonly ActivityMinutes[]): string {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const getAppearance = useGetAppearance();
  const parts = sumByActivity(items).map(
    ({ activityId, minutes }) => `${getAppearance(activityId).name} ${formatDuration(minutes)}`,
  );
  const freeText = t('common.freeDuration', { duration: formatDuration(getFreeMinutes(items)) });
  return `${title}: ${[freeText, ...parts].join(', ')}`;
}
