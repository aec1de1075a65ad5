import type { ReactNode } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { useEasedValue } from './motion';
import { AnimatedCircle, getRingGeometry, RingFrame } from './RingFrame';
import { useColors } from './theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  children?: ReactNode;
}

export function ProgressRing({ fraction, size, strokeWidth, color, children }: ProgressRingProps) {
  const colors = useColors();
  const { circumference, circleProps } = getRingGeometry(size, strokeWidth);
  const progress = useEasedValue(Math.min(1, fraction), { initialValue: 0 });
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  const circles = (
    <>
      <Circle {...circleProps} stroke={colors.surfaceMuted} />
      {fraction > 0 && (
        <AnimatedCircle
          {...circleProps}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      )}
    </>
  );
  return (
    <RingFrame size={size} strokeWidth={strokeWidth} circles={circles}>
      {children}
    </RingFrame>
  );
}
