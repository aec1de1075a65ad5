import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsCompact } from './layoutMode';

import { Row } from './Stack';
import { StepButton } from './StepButton';
import { SIZES } from './theme';

const LARGE_BUTTON_SIZE = 52;

export interface StepperProps {
  value: number;
  min: number;
  max: number;
  step: number;
  decreaseLabel: string;
  increaseLabel: string;
  /** Returns the text that a screen reader announces after a step. */
  formatValue: (value: number) => string;
  isSmall?: boolean;
  onChange: (value: number) => void;
  /** The display of `value`, between the buttons. */
  children: ReactNode;
}

export function Stepper({
  value,
  min,
  max,
  step,
  decreaseLabel,
  increaseLabel,
  formatValue,
  isSmall,
  onChange,
  children,
}: StepperProps) {
  const size = useIsCompact() || isSmall ? SIZES.target : LARGE_BUTTON_SIZE;

  /** Moves to the next multiple of `step` in `direction`. */
  function changeValue(direction: -1 | 1) {
    const stepIndex = direction > 0 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
    const nextValue = Math.min(max, Math.max(min, stepIndex * step));
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <Row gap={isSmall ? 'xs' : 'sm'}>
      <StepButton
        direction={-1}
        label={decreaseLabel}
        size={size}
        isDisabled={value <= min}
        onStep={() => changeValue(-1)}
      />
      {children}
      <StepButton
        direction={1}
        label={increaseLabel}
        size={size}
        isDisabled={value >= max}
        onStep={() => changeValue(1)}
      />
    </Row>
  );
}
