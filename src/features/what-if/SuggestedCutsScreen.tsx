import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { previewDayDeltas } from '@/domain/delta';
import {
  getGoalProgress,
  getPlan,
  getWeeklyFreeMinutes,
  isGoalMet,
  type Plan,
} from '@/domain/plan';
import { toggleValue } from '@/domain/records';
import type { DayType } from '@/domain/schemas';
import { listCutDeltas, suggestCuts, type SuggestedCut } from '@/domain/suggestedCuts';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { ActivityTile } from '@/features/shared/ActivityRow';
import { ChangeHero } from './ChangeHero';
import { openTab } from '@/features/shared/navigation';
import { useData } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useDayMinutesTexts } from '@/features/shared/useDayMinutesTexts';
import { useFormatters } from '@/features/shared/useFormatters';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListCard } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SelectionRow } from '@/ui/SelectionRows';
import { Text } from '@/ui/Text';

function GoalNotice({ planBefore, planAfter }: { planBefore: Plan; planAfter: Plan }) {
  const t = useTranslate();
  const { formatHours } = useFormatters();
  const progress = getGoalProgress(planAfter);
  if (!progress) return null;
  const goal = formatHours(progress.goalHours);
  if (progress.remainingHours > 0) {
    return (
      <Notice
        tone="warning"
        message={t('cuts.goalMissed', { goal, remaining: formatHours(progress.remainingHours) })}
      />
    );
  }
  return (
    <Notice
      tone="accent"
      message={t(isGoalMet(planBefore) ? 'cuts.goalAlreadyMet' : 'cuts.goalReached', { goal })}
    />
  );
}

function CutRow({
  cut,
  isOn,
  onToggle,
}: {
  cut: SuggestedCut;
  isOn: boolean;
  onToggle: () => void;
}) {
  const t = useTranslate();
  const { formatDailyDelta, formatWeeklyDelta } = useFormatters();
  const { name } = useGetAppearance()(cut.activityId);
  const getDayMinutesTexts = useDayMinutesTexts(formatDailyDelta);
  const getDelta = (dayType: DayType) =>
    cut.deltas.find((delta) => delta.dayType === dayType)?.deltaMinutes ?? 0;
  const dailyText =
    getDelta('weekday') === getDelta('weekend')
      ? t('common.perDay', { duration: formatDailyDelta(getDelta('weekday')) })
      : getDayMinutesTexts(getDelta).join('\n');
  return (
    <SelectionRow
      role="switch"
      leading={<ActivityTile activityId={cut.activityId} />}
      title={name}
      subtitle={`${dailyText}\n${t('common.freePerWeek', { hours: formatWeeklyDelta(cut.freedMinutes) })}`}
      isChecked={isOn}
      onPress={onToggle}
    />
  );
}

export function SuggestedCutsScreen() {
  const t = useTranslate();
  // The data at opening: after applying, the closing screen must not show a second round of cuts.
  const [data] = useState(useData());
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const submitAction = useSubmitAction();
  const header = <StackHeader title={t('cuts.title')} />;
  const cuts = suggestCuts(data);
  if (cuts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={Sparkles} title={t('cuts.emptyTitle')} message={t('cuts.emptyMessage')}>
          <Button
            variant="secondary"
            label={t('cuts.tryOwn')}
            onPress={() => openTab('/what-if')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const deltas = listCutDeltas(cuts.filter((cut) => !skippedIds.includes(cut.activityId)));
  const planBefore = getPlan(data);
  const planAfter = previewDayDeltas(data, deltas);
  const applyCuts = () =>
    submitAction(actions.applyDayDeltas(deltas), {
      message: t('whatIf.appliedToast'),
      canUndo: true,
    });
  return (
    <Screen
      header={header}
      footer={<Button label={t('cuts.apply')} disabled={deltas.length === 0} onPress={applyCuts} />}
    >
      <ChangeHero
        weeklyFreeMinutesBefore={getWeeklyFreeMinutes(planBefore)}
        weeklyFreeMinutesAfter={getWeeklyFreeMinutes(planAfter)}
      />
      <GoalNotice planBefore={planBefore} planAfter={planAfter} />
      <ListCard>
        {cuts.map((cut) => (
          <CutRow
            key={cut.activityId}
            cut={cut}
            isOn={!skippedIds.includes(cut.activityId)}
            onToggle={() => setSkippedIds(toggleValue(skippedIds, cut.activityId))}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('cuts.method')}
      </Text>
    </Screen>
  );
}
