import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { compareDay } from '@/domain/comparison';
import { getDayBlocks, getPlan, getWeeklyFreeMinutes, hasSchedule, type Plan } from '@/domain/plan';
import { DAY_TYPES, type DayType, SCHEDULES } from '@/domain/schemas';
import { DayDonutCard } from '@/features/shared/DayDonutCard';
import { openDayEditor } from '@/features/shared/navigation';
import { PlanEmptyState } from '@/features/shared/PlanEmptyState';
import { useCollection, useData } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button, IconButton } from '@/ui/Button';
import { HeroCard } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Figure } from '@/ui/Figure';
import { TabHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { DifferenceList } from './DifferenceList';

function CompareHero({ current, ideal }: { current: Plan; ideal: Plan }) {
  const t = useTranslate();
  const { formatWeeklyDelta, formatWeeklyFree } = useFormatters();
  const currentMinutes = getWeeklyFreeMinutes(current);
  const idealMinutes = getWeeklyFreeMinutes(ideal);
  const freedMinutes = idealMinutes - currentMinutes;
  return (
    <HeroCard accessible style={{ paddingVertical: SPACING.lg }}>
      <Row wrap justify="space-between" style={{ columnGap: SPACING.md }}>
        <Column style={{ maxWidth: '100%' }}>
          <Text variant="bodyStrong" color="onHeroMuted">
            {t(freedMinutes < 0 ? 'compare.costs' : 'compare.frees')}
          </Text>
          <Figure
            variant="title"
            text={formatWeeklyDelta(freedMinutes)}
            color={freedMinutes > 0 ? 'freeTime' : 'onHero'}
          />
        </Column>
        <Text variant="bodyStrong" color="onHero">
          {`${formatWeeklyFree(currentMinutes)} → ${formatWeeklyFree(idealMinutes)}`}
        </Text>
      </Row>
    </HeroCard>
  );
}

function Comparison({
  dayType,
  onChangeDayType,
}: {
  dayType: DayType;
  onChangeDayType: (dayType: DayType) => void;
}) {
  const t = useTranslate();
  const data = useData();
  const plans = { current: getPlan(data, 'current'), ideal: getPlan(data, 'ideal') };
  const hasIdealDay = getDayBlocks(data.planBlocks, { schedule: 'ideal', dayType }).length > 0;
  return (
    <>
      <CompareHero {...plans} />
      <SegmentedControl
        values={DAY_TYPES}
        value={dayType}
        getLabel={(value) => t(`dayType.${value}`)}
        onChange={onChangeDayType}
      />
      <Row gap="md" align="stretch">
        {SCHEDULES.map((schedule) => (
          <DayDonutCard
            key={schedule}
            title={t(`schedule.${schedule}`)}
            items={plans[schedule][dayType]}
            day={{ schedule, dayType }}
          />
        ))}
      </Row>
      {!hasIdealDay && <Notice message={t('compare.fallback')} />}
      <DifferenceList differences={compareDay(plans.current, plans.ideal, dayType)} />
    </>
  );
}

function NoIdealPlan() {
  const t = useTranslate();
  const runAction = useRunExclusiveAction();

  async function startFromCurrent() {
    if (await runAction(actions.copyCurrentToIdeal()))
      openDayEditor({ schedule: 'ideal', dayType: 'weekday' });
  }

  return (
    <EmptyState icon={Columns2} title={t('compare.emptyTitle')} message={t('compare.emptyMessage')}>
      <Button icon={Copy} label={t('dayEditor.copyFromCurrent')} onPress={startFromCurrent} />
      <Button
        variant="plain"
        label={t('templates.start')}
        onPress={() => router.push({ pathname: '/templates', params: { schedule: 'ideal' } })}
      />
    </EmptyState>
  );
}

export function CompareScreen() {
  const t = useTranslate();
  const planBlocks = useCollection('planBlocks');
  const [dayType, setDayType] = useState<DayType>('weekday');
  const hasCurrent = hasSchedule(planBlocks, 'current');
  const hasIdeal = hasSchedule(planBlocks, 'ideal');
  const header = (
    <TabHeader title={t('tabs.compare')}>
      <IconButton
        icon={Pencil}
        label={t('compare.editIdeal')}
        onPress={() => openDayEditor({ schedule: 'ideal', dayType })}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      {!hasCurrent && <PlanEmptyState icon={Columns2} message={t('planEmpty.compare')} />}
      {hasCurrent && !hasIdeal && <NoIdealPlan />}
      {hasCurrent && hasIdeal && <Comparison dayType={dayType} onChangeDayType={setDayType} />}
    </Screen>
  );
}
