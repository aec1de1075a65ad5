import type { TFunction } from 'i18next';

import { getActivityName } from '@/domain/activities';
import type { GetBuiltInName } from '@/domain/builtInActivities';
import type { Activity } from '@/domain/schemas';

export function createBuiltInNameGetter(t: TFunction): GetBuiltInName {
  return (key) => t(`builtIn.${key}`);
}

/** `undefined` stands for a deleted activity. */
export function formatActivityName(activity: Activity | undefined, t: TFunction): string {
  return activity ? getActivityName(activity, createBuiltInNameGetter(t)) : t('activity.deleted');
}
