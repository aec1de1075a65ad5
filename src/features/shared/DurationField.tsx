import { useState } from 'react';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/dates';
import { parseDuration } from '@/domain/numbers';
import { useTranslate } from '@/i18n/useTranslate';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Notice } from '@/ui/Notice';
import { Column, Row } from '@/ui/Stack';
import { Stepper } from '@/ui/Stepper';
import { TextField } from '@/ui/TextField';

import { StepperValue } from './StepperValue';
import { useFormatters } from './useFormatters';
import { useStepperLabels } from './useStepperLabels';

export const DURATION_PRESETS = [15, 30, 60, 120, 480];

interface TypedDuration {
  hourText: string;
  minuteText: string;
}

function toTypedDuration(minutes: number): TypedDuration {
  return {
    hourText: String(Math.floor(minutes / MINUTES_PER_HOUR)),
    minuteText: String(minutes % MINUTES_PER_HOUR),
  };
}

interface DurationFieldProps {
  label: string;
  /** `null` while the typed text is not a duration from `min` to `max`. */
  minutes: number | null;
  min: number;
  max?: number;
  step?: number;
  presets?: readonly number[];
  isInitiallyTyping?: boolean;
  onChange: (minutes: number | null) => void;
}

/** A stepper for a duration. Tapping the value opens fields for hours and minutes. */
export function DurationField({
  label,
  minutes,
  min,
  max = MINUTES_PER_DAY,
  step = 5,
  presets,
  isInitiallyTyping,
  onChange,
}: DurationFieldProps) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const stepperLabels = useStepperLabels(label);
  const value = minutes ?? min;
  const [typed, setTyped] = useState(isInitiallyTyping ? toTypedDuration(value) : null);

  function selectMinutes(nextMinutes: number) {
    setTyped(null);
    onChange(nextMinutes);
  }

  function handleTyping(nextTyped: TypedDuration) {
    const parsedMinutes = parseDuration(nextTyped.hourText, nextTyped.minuteText);
    setTyped(nextTyped);
    onChange(
      parsedMinutes !== null && parsedMinutes >= min && parsedMinutes <= max ? parsedMinutes : null,
    );
  }

  return (
    <Column gap="md">
      <Stepper
        {...stepperLabels}
        value={value}
        min={min}
        max={max}
        step={step}
        formatValue={formatDuration}
        onChange={selectMinutes}
      >
        {typed ? (
          <Row fill gap="sm">
            <TextField
              isNumeric
              inputAccessoryViewButtonLabel={t('common.ok')}
              autoFocus
              label={t('duration.hours')}
              value={typed.hourText}
              onChangeText={(hourText) => handleTyping({ ...typed, hourText })}
            />
            <TextField
              isNumeric
              inputAccessoryViewButtonLabel={t('common.ok')}
              label={t('duration.minutes')}
              value={typed.minuteText}
              onChangeText={(minuteText) => handleTyping({ ...typed, minuteText })}
            />
          </Row>
        ) : (
          <StepperValue
            label={label}
            value={formatDuration(value)}
            caption={t('common.tapToType')}
            onPress={() => setTyped(toTypedDuration(value))}
          />
        )}
      </Stepper>
      {minutes === null && (
        <Notice
          tone="danger"
          message={t('duration.invalid', { min: formatDuration(min), max: formatDuration(max) })}
        />
      )}
      {presets && (
        <ChipGroup>
          {presets.map((preset) => (
            <Chip
              key={preset}
              isStretched
              label={formatDuration(preset)}
              onPress={() => selectMinutes(preset)}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
