import { router } from 'expo-router';

import type { TemplateId } from '@/domain/templates';
import { useCollection } from '@/features/shared/services';
import { TemplateGrid } from '@/features/shared/TemplateGrid';
import { useDialogs } from '@/features/shared/useDialogs';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { WeekendDaysCard } from '@/features/shared/WeekendDaysCard';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button, ButtonRow } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { useOnboardingDraft } from './draft';
import { StepHeader, StepTitle } from './StepHeader';

const openSleepStep = () => router.navigate('/onboarding/sleep');

export function TemplateStep() {
  const t = useTranslate();
  const [{ selectedTemplateId, startedTemplateId }, updateDraft] = useOnboardingDraft();
  const hasBlocks = useCollection('planBlocks').length > 0;
  const runAction = useRunExclusiveAction();
  const { requestConfirmation } = useDialogs();

  /** Keeps the plan if it started from the same choice. Resolves to whether the step is complete. */
  async function startPlan(templateId: TemplateId | null): Promise<boolean> {
    if (templateId === startedTemplateId) return true;
    const canReplace =
      !hasBlocks ||
      (await requestConfirmation({
        title: t('onboarding.restartTitle'),
        message: t('onboarding.restartMessage'),
        confirmLabel: t('common.replace'),
        isDestructive: true,
      }));
    if (!canReplace || !(await runAction(actions.startPlan(templateId)))) return false;
    updateDraft({
      startedTemplateId: templateId,
      selectedTemplateId: templateId ?? undefined,
      sleepMinutes: undefined,
    });
    return true;
  }

  async function adjustPlan(templateId: TemplateId | null) {
    if (await startPlan(templateId)) openSleepStep();
  }

  async function finishWithTemplate(templateId: TemplateId) {
    if (await startPlan(templateId))
      await runAction(actions.updateSettings({ onboardingDone: true }));
  }

  const footer = (
    <>
      {selectedTemplateId === 'shiftWork' && <WeekendDaysCard />}
      {hasBlocks && !selectedTemplateId ? (
        <Button label={t('common.continue')} onPress={openSleepStep} />
      ) : (
        <Button
          label={t('onboarding.seeMyWeek')}
          disabled={!selectedTemplateId}
          onPress={() => selectedTemplateId && finishWithTemplate(selectedTemplateId)}
        />
      )}
      <ButtonRow>
        {selectedTemplateId && (
          <Button
            variant="plain"
            label={t('onboarding.adjustFirst')}
            onPress={() => adjustPlan(selectedTemplateId)}
          />
        )}
        <Button
          variant="plain"
          label={t('onboarding.startBlank')}
          onPress={() => adjustPlan(null)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen header={<StepHeader step="template" />} footer={footer}>
      <StepTitle title={t('onboarding.templateTitle')} subtitle={t('templates.hint')} />
      <TemplateGrid
        selectedId={selectedTemplateId ?? null}
        onSelect={(templateId) => updateDraft({ selectedTemplateId: templateId })}
      />
    </Screen>
  );
}
