import { getPlan, getWeeklyFreeMinutes, isPlanEmpty } from '@/domain/plan';

import { GoalField, useSuggestedGoalHours } from '@/features/shared/GoalField';
import { useData } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Card, HeroCard } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { useIsCompact } from '@/ui/layoutMode';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useOnboardingDraft } from './draft';
import { StepHeader, StepTitle } from './StepHeader';

export function GoalStep() {
  const t = useTranslate();
  const { formatWeeklyFree } = useFormatters();
  const plan = getPlan(useData());
  const isCompact = useIsCompact();
  const suggestedHours = useSuggestedGoalHours();
  const [draft, updateDraft] = useOnboardingDraft();
  const runAction = useRunExclusiveAction();
  const goalHours = draft.goalHours === undefined ? suggestedHours : draft.goalHours;

  async function finishOnboarding(weeklyFreeHours: number) {
    if (!(await runAction(actions.updateGoal({ weeklyFreeHours })))) return;
    await runAction(actions.updateSettings({ onboardingDone: true }));
  }

  const footer = (
    <>
      <Button
        label={t('onboarding.setGoal')}
        disabled={goalHours === null}
        onPress={() => finishOnboarding(goalHours ?? 0)}
      />
      <Button
        variant="plain"
        label={t('onboarding.skipGoal')}
        onPress={() => finishOnboarding(0)}
      />
    </>
  );
  return (
    <Screen header={<StepHeader step="goal" />} footer={footer}>
      <StepTitle title={t('onboarding.goalTitle')} subtitle={t('onboarding.goalMessage')} />
      {!isPlanEmpty(plan) && !isCompact && (
        <HeroCard accessible style={{ gap: 0 }}>
          <Text variant="bodyStrong" color="onHeroMuted">
            {t('overview.freePerWeek')}
          </Text>
          <Figure text={formatWeeklyFree(getWeeklyFreeMinutes(plan))} color="onHero" />
        </HeroCard>
      )}
      <Card>
        <GoalField hours={goalHours} onChange={(hours) => updateDraft({ goalHours: hours })} />
      </Card>
    </Screen>
  );
}
