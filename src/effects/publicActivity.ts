import type { TFunction } from 'i18next';

import type { AppData } from '@/domain/appData';
import { CATEGORY_COLORS } from '@/domain/categories';
import { findById } from '@/domain/records';
import { formatActivityName } from '@/i18n/activityName';

/** Returns what may be shown of an activity outside the app: nothing while the lock is enabled. */
export function getPublicActivity(data: AppData, activityId: string, t: TFunction) {
  const activity = data.settings.biometricLock ? undefined : findById(data.activities, activityId);
  return {
    activityName: activity ? formatActivityName(activity, t) : t('focus.title'),
    category: activity?.category ?? null,
    color: activity?.color ?? CATEGORY_COLORS.other,
  };
}
