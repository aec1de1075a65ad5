import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import type { ReportSource } from '@/domain/dayReport';
import { isPlanEmpty } from '@/domain/plan';
import { buildReview, getReviewRange, listActivityTotals, type WeekReport } from '@/domain/review';
import { openLog } from '@/features/shared/navigation';
import { PlanActualBars } from '@/features/shared/PlanActualBars';
import { PlanEmptyState } from '@/features/shared/PlanEmptyState';
import { useCollection, useToday } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useReportSource } from '@/features/shared/useReportSource';
import { useTranslate } from '@/i18n/useTranslate';
import { Button } from '@/ui/Button';
import { Card, SectionHeader } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { Corrections } from './Corrections';
import { ReviewHero } from './ReviewHero';
import { WeekChart } from './WeekChart';

function WeekActivities({ week, isCurrentWeek }: { week: WeekReport; isCurrentWeek: boolean }) {
  const t = useTranslate();
  if (week.confirmedDayCount === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      >
        <Button
          variant="secondary"
          label={t('review.confirmDay')}
          onPress={() => openLog(isCurrentWeek ? undefined : week.range.from)}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('log.planAndActual')}
        detail={t('review.confirmedDays', { count: week.confirmedDayCount })}
      />
      <Card>
        <PlanActualBars totals={listActivityTotals(week)} />
      </Card>
    </>
  );
}

function Review({ source, weeks }: { source: ReportSource; weeks: readonly WeekReport[] }) {
  const t = useTranslate();
  const [chosenIndex, setChosenIndex] = useState(-1);
  const indexes = weeks.flatMap((week, index) => (week.hasData ? [index] : []));
  const selectedIndex = indexes.includes(chosenIndex) ? chosenIndex : (indexes.at(-1) ?? -1);
  const week = weeks[selectedIndex];
  const hasConfirmedDay = weeks.some(({ confirmedDayCount }) => confirmedDayCount > 0);
  if (!week || (isPlanEmpty(source.currentPlan) && !hasConfirmedDay))
    return <PlanEmptyState icon={ChartColumn} message={t('planEmpty.review')} />;

  const isCurrentWeek = selectedIndex === weeks.length - 1;
  function getNeighborSelector(direction: -1 | 1) {
    const index = indexes[indexes.indexOf(selectedIndex) + direction];
    return index === undefined ? null : () => setChosenIndex(index);
  }

  return (
    <>
      <ReviewHero
        week={week}
        isCurrentWeek={isCurrentWeek}
        onPrevious={getNeighborSelector(-1)}
        onNext={getNeighborSelector(1)}
      />
      {(hasConfirmedDay || indexes.length > 1) && (
        <WeekChart weeks={weeks} selectedIndex={selectedIndex} onSelect={setChosenIndex} />
      )}
      <WeekActivities week={week} isCurrentWeek={isCurrentWeek} />
      <Corrections source={source} />
    </>
  );
}

export function ReviewScreen() {
  const t = useTranslate();
  const { weekStart } = useCollection('settings');
  const source = useReportSource(getReviewRange(useToday(), weekStart));
  return (
    <Screen header={<StackHeader title={t('review.title')} />}>
      {source ? (
        <Review source={source} weeks={buildReview(source, weekStart)} />
      ) : (
        <Skeleton label={t('common.loading')} />
      )}
    </Screen>
  );
}
