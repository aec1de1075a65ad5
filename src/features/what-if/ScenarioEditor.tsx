import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';

import { DELTA_STEP_MINUTES } from '@/domain/delta';
import { type DayPreview, findPendingScenario, previewScenario } from '@/domain/scenarios';
import { MAX_DELTA_MINUTES, SCENARIO_DAY_TYPES, type ScenarioDayType } from '@/domain/schemas';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { ChangeHero } from './ChangeHero';
import { useData } from '@/features/shared/services';
import { StepperValue } from '@/features/shared/StepperValue';
import { useFormatters } from '@/features/shared/useFormatters';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { useStepperLabels } from '@/features/shared/useStepperLabels';
import { joinUnbreakable } from '@/i18n/formatters';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button, ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Stepper } from '@/ui/Stepper';

import { ClampNotice } from './ClampNotice';

const INITIAL_DELTA_MINUTES = -30;

interface ScenarioEditorProps {
  activityId: string;
  /** Passed as an element, so that a step does not render it again. */
  activityChips: ReactNode;
}

/** The controls and the result. The draft is local state, so a step writes nothing. */
export function ScenarioEditor({ activityId, activityChips }: ScenarioEditorProps) {
  const t = useTranslate();
  const { formatDailyDelta, formatDuration } = useFormatters();
  const data = useData();
  const activityName = useGetAppearance()(activityId).name;
  const stepperLabels = useStepperLabels(t('whatIf.changePerDay'));
  const runAction = useRunExclusiveAction();
  const [dayType, setDayType] = useState<ScenarioDayType>('weekday');
  const [deltaMinutesPerDay, setDeltaMinutesPerDay] = useState(INITIAL_DELTA_MINUTES);

  const change = { activityId, dayType, deltaMinutesPerDay };
  const input = { ...change, name: `${activityName} ${formatDailyDelta(deltaMinutesPerDay)}` };
  const preview = previewScenario(data, change);
  const isSaved = findPendingScenario(data.scenarios, change) !== undefined;

  function describeDay(day: DayPreview): string {
    const values = joinUnbreakable(
      [day.minutesBefore, day.minutesAfter].map(formatDuration),
      '\u00A0→\u00A0',
    );
    return dayType === 'both'
      ? `${t(`dayType.${day.dayType}`)}: ${values}`
      : t('whatIf.dayChange', { values });
  }

  async function applyChange() {
    const options = { message: t('whatIf.appliedToast'), canUndo: true };
    if (await runAction(actions.saveAndApplyScenario(input), options)) setDeltaMinutesPerDay(0);
  }

  return (
    <>
      <ChangeHero {...preview} />
      {activityChips}
      <Card>
        <SegmentedControl
          values={SCENARIO_DAY_TYPES}
          value={dayType}
          getLabel={(value) => t(`scenarioDayType.${value}`)}
          onChange={setDayType}
        />
        <Stepper
          {...stepperLabels}
          value={deltaMinutesPerDay}
          min={-MAX_DELTA_MINUTES}
          max={MAX_DELTA_MINUTES}
          step={DELTA_STEP_MINUTES}
          formatValue={formatDailyDelta}
          onChange={setDeltaMinutesPerDay}
        >
          <StepperValue
            value={formatDailyDelta(deltaMinutesPerDay)}
            caption={preview.days.map(describeDay).join('\n')}
          />
        </Stepper>
        <ClampNotice days={preview.days} />
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isSaved ? Check : undefined}
            label={t(isSaved ? 'whatIf.isSaved' : 'common.save')}
            disabled={isSaved || deltaMinutesPerDay === 0}
            onPress={() => runAction(actions.saveScenario(input))}
          />
          <Button
            label={t('common.apply')}
            disabled={preview.freedMinutes === 0}
            onPress={applyChange}
          />
        </ButtonRow>
      </Card>
    </>
  );
}
