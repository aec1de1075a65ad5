import { useState } from 'react';

import { parseDecimal } from '@/domain/numbers';
import { getGoalProgress, getPlan, getWeeklyFreeHours, isPlanEmpty } from '@/domain/plan';
import { GOAL_STEP_HOURS, goalHoursSchema, MAX_GOAL_HOURS } from '@/domain/schemas';
import { ProgressBar } from '@/ui/Bars';
import { Notice } from '@/ui/Notice';
import { Column, Row } from '@/ui/Stack';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useColors } from '@/ui/theme';
import { describeGoal } from '@/i18n/goalText';
import { useTranslate } from '@/i18n/useTranslate';

import { useData } from './services';
import { StepperValue } from './StepperValue';
import { useFormatters } from './useFormatters';
import { useStepperLabels } from './useStepperLabels';

const SUGGESTION_STEP_HOURS = 5;
const SUGGESTION_WITHOUT_PLAN_HOURS = 35;

/** Returns the next multiple of 5 hours above the planned free time. */
export function useSuggestedGoalHours(): number {
  const plan = getPlan(useData());
  if (isPlanEmpty(plan)) return SUGGESTION_WITHOUT_PLAN_HOURS;
  const stepCount = Math.floor(getWeeklyFreeHours(plan) / SUGGESTION_STEP_HOURS) + 1;
  return Math.min(MAX_GOAL_HOURS, stepCount * SUGGESTION_STEP_HOURS);
}

interface GoalFieldProps {
  /** `null` while the typed text is not a valid goal. */
  hours: number | null;
  onChange: (hours: number | null) => void;
}

export function GoalField({ hours, onChange }: GoalFieldProps) {
  const t = useTranslate();
  const colors = useColors();
  const formatters = useFormatters();
  const stepperLabels = useStepperLabels(t('goal.title'));
  const [typedText, setTypedText] = useState<string | null>(null);
  const { formatHours, formatNumber } = formatters;
  const value = hours ?? 0;
  const plan = { ...getPlan(useData()), goalHours: value };
  const progress = getGoalProgress(plan);
  const formatGoal = (goalHours: number) =>
    goalHours > 0 ? formatHours(goalHours) : t('goal.off');

  function handleTyping(text: string) {
    const parsedHours = parseDecimal(text);
    setTypedText(text);
    onChange(goalHoursSchema.isValidSync(parsedHours) ? parsedHours : null);
  }

  return (
    <Column gap="lg">
      <Stepper
        {...stepperLabels}
        value={value}
        min={0}
        max={MAX_GOAL_HOURS}
        step={GOAL_STEP_HOURS}
        formatValue={formatGoal}
        onChange={(nextHours) => {
          setTypedText(null);
          onChange(nextHours);
        }}
      >
        {typedText === null ? (
          <StepperValue
            label={t('goal.title')}
            value={formatGoal(value)}
            caption={t('common.tapToType')}
            onPress={() => setTypedText(formatNumber(value))}
          />
        ) : (
          <TextField
            isNumeric
            inputAccessoryViewButtonLabel={t('common.ok')}
            autoFocus
            label={t('duration.hours')}
            value={typedText}
            onChangeText={handleTyping}
          />
        )}
      </Stepper>
      {hours === null && (
        <Notice tone="danger" message={t('goal.invalid', { max: MAX_GOAL_HOURS })} />
      )}
      {!isPlanEmpty(plan) && (
        <Column gap="sm">
          <ProgressBar fraction={progress?.fraction ?? 0} color={colors.freeTime} />
          <Row wrap justify="space-between" gap="sm">
            <Text variant="caption" color="textMuted">
              {t('goal.planGives', { hours: formatHours(getWeeklyFreeHours(plan)) })}
            </Text>
            <Text variant="captionStrong">{describeGoal(progress, t, formatters).goalStatus}</Text>
          </Row>
        </Column>
      )}
    </Column>
  );
}
