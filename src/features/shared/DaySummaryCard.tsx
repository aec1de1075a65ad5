import { type DayKey, getDayBlocks, getFreeMinutes, sumMinutes } from '@/domain/plan';
import { useTranslate } from '@/i18n/useTranslate';
import { StackedBar } from '@/ui/Bars';
import { Card } from '@/ui/Card';

import { getDaySegments, useDayDescription } from './daySegments';
import { FreeTimeSummary } from './FreeTimeSummary';
import { useCollection } from './services';
import { useFormatters } from './useFormatters';

export function DaySummaryCard({ day }: { day: DayKey }) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const activities = useCollection('activities');
  const blocks = getDayBlocks(useCollection('planBlocks'), day);
  const description = useDayDescription(t(`dayName.${day.dayType}`), blocks);
  return (
    <Card>
      <FreeTimeSummary
        freeMinutes={getFreeMinutes(blocks)}
        detail={t('common.plannedDuration', { duration: formatDuration(sumMinutes(blocks)) })}
      />
      <StackedBar segments={getDaySegments(blocks, activities)} label={description} />
    </Card>
  );
}
