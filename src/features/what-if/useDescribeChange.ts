import { useTranslation } from 'react-i18next';

import type { ScenarioChange } from '@/domain/scenarios';
import { useFormatters } from '@/features/shared/useFormatters';

/** Returns the function that gives text such as "−20 min on weekdays". */
export function useDescribeChange(): (change: ScenarioChange) => string {
  const { t } = useTranslation();
  const { formatDailyDelta } = useFormatters();
  return ({ dayType, deltaMinutesPerDay }) =>
    t(`whatIf.change.${dayType}`, { delta: formatDailyDelta(deltaMinutesPerDay) });
}
