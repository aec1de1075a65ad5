import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from './Button';
import { usePlayHaptic } from './haptics';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface StepButtonProps {
  direction: -1 | 1;
  label: string;
  size: number;
  isDisabled: boolean;
  onStep: () => void;
}

/** Steps once per tap, and repeatedly while held. */
export function StepButton({ direction, label, size, isDisabled, onStep }: StepButtonProps) {
  const playHaptic = usePlayHaptic();
  const [isHeld, setIsHeld] = useState(false);
  // A button that is disabled during a hold may never report the release.
  if (isHeld && isDisabled) setIsHeld(false);

  function handleStep() {
    playHaptic('tick');
    onStep();
  }
  const repeatStep = useEffectEvent(handleStep);

  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      icon={direction < 0 ? Minus : Plus}
      label={label}
      size={size}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={handleStep}
      onLongPress={() => {
        handleStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
