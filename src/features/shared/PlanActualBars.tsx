import type { ActivityTotal } from '@/domain/review';
import { useTranslate } from '@/i18n/useTranslate';
import { ProgressBar } from '@/ui/Bars';
import { useDeferredItems } from '@/ui/deferredRendering';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useGetAppearance } from './activityAppearance';
import { useFormatters } from './useFormatters';

/** Leaves room at the end of the track for the plan's tick. */
const SCALE_HEADROOM = 1.04;

function PlanActualBar({ total, scaleMinutes }: { total: ActivityTotal; scaleMinutes: number }) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const { name, color } = useGetAppearance()(total.activityId);
  const { plannedMinutes, actualMinutes } = total;
  const isPlanned = plannedMinutes > 0;
  const planText = isPlanned
    ? t('common.ofDuration', { duration: formatDuration(plannedMinutes) })
    : `· ${t('log.unplanned')}`;
  return (
    <Column accessible gap="xs">
      <Row wrap justify="space-between" style={{ columnGap: 8 }}>
        <Text variant="captionStrong">{name}</Text>
        <Text variant="caption" color="textMuted">
          <Text
            variant="captionStrong"
            color={isPlanned && actualMinutes > plannedMinutes ? 'warning' : 'text'}
          >
            {formatDuration(actualMinutes)}
          </Text>
          {` ${planText}`}
        </Text>
      </Row>
      <ProgressBar
        fraction={actualMinutes / scaleMinutes}
        markerFraction={isPlanned ? plannedMinutes / scaleMinutes : undefined}
        color={color}
      />
    </Column>
  );
}

/** One bar per activity on a common scale: the fill is the actual time, and the tick the plan. */
export function PlanActualBars({ totals }: { totals: readonly ActivityTotal[] }) {
  const maxMinutes = Math.max(
    1,
    ...totals.flatMap((total) => [total.plannedMinutes, total.actualMinutes]),
  );
  return useDeferredItems(totals).map((total) => (
    <PlanActualBar
      key={total.activityId}
      total={total}
      scaleMinutes={maxMinutes * SCALE_HEADROOM}
    />
  ));
}
