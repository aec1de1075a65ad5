import type { ScenarioChange } from '@/domain/scenarios';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';

/** Returns the function that gives text such as "−20 min on weekdays". */
export function useDescribeChange(): (change: ScenarioChange) => string {
  const t = useTranslate();
  const { formatDailyDelta } = useFormatters();
  return ({ dayType, deltaMinutesPerDay }) =>
    t(`whatIf.change.${dayType}`, { delta: formatDailyDelta(deltaMinutesPerDay) });
}
