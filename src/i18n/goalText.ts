import type { TFunction } from 'i18next';

import type { GoalProgress } from '@/domain/plan';

import type { Formatters } from './formatters';

/** Returns the two texts below a goal progress bar, in the app and in the widgets. */
export function describeGoal(
  progress: GoalProgress | null,
  t: TFunction,
  { formatHours }: Formatters,
) {
  if (!progress) return { goalLabel: t('goal.none'), goalStatus: '' };
  return {
    goalLabel: t('goal.label', { hours: formatHours(progress.goalHours) }),
    goalStatus:
      progress.remainingHours > 0
        ? t('goal.remaining', { hours: formatHours(progress.remainingHours) })
        : t('goal.met'),
  };
}
