import type { TFunction } from 'i18next';

import { MINUTES_PER_HOUR } from '@/domain/dates';
import {
  getFreeMinutes,
  getGoalProgress,
  getPlan,
  getWeeklyFreeHours,
  isPlanEmpty,
  type Plan,
} from '@/domain/plan';
import type { WidgetSnapshot } from '@/domain/widgetSnapshot';
import type { Formatters } from '@/i18n/formatters';
import { describeGoal } from '@/i18n/goalText';

import type { Effect } from './effect';

export type WidgetContent = Omit<WidgetSnapshot, 'updatedAt'>;

export function buildWidgetContent(
  plan: Plan,
  t: TFunction,
  formatters: Formatters,
): WidgetContent {
  const { formatDuration, formatHours, formatNumber } = formatters;
  const hasPlan = !isPlanEmpty(plan);
  const weekdayFreeMinutes = hasPlan ? getFreeMinutes(plan.weekday) : 0;
  const weekendFreeMinutes = hasPlan ? getFreeMinutes(plan.weekend) : 0;
  const weekFreeH = hasPlan ? getWeeklyFreeHours(plan) : 0;
  const progress = getGoalProgress(plan);
  return {
    hasPlan,
    weekdayFreeH: weekdayFreeMinutes / MINUTES_PER_HOUR,
    weekendFreeH: weekendFreeMinutes / MINUTES_PER_HOUR,
    weekFreeH,
    goalH: plan.goalHours,
    goalProgress: progress?.fraction ?? 0,
    text: {
      title: t('overview.freePerWeek'),
      weekNumber: formatNumber(weekFreeH),
      hourUnit: t('units.hours', { value: '' }).trim(),
      weekdayLabel: t('dayName.weekday'),
      weekdayValue: formatDuration(weekdayFreeMinutes),
      weekendLabel: t('dayName.weekend'),
      weekendValue: formatDuration(weekendFreeMinutes),
      weekLabel: t('widgets.week'),
      weekValue: formatHours(weekFreeH),
      ...describeGoal(progress, t, formatters),
      emptyMessage: t('widgets.empty'),
    },
  };
}

export const syncWidgets: Effect<WidgetContent> = {
  select: (data, { t, formatters }) => buildWidgetContent(getPlan(data), t, formatters),
  apply: (content, { widgets, clock }) =>
    widgets.update({ ...content, updatedAt: new Date(clock.getTime()).toISOString() }),
};
