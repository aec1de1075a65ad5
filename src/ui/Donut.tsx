import { type ReactNode, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import type { ChartSegment } from './Bars';
import { findArcAt, getArcs } from './donutGeometry';
import { DURATIONS_MS, useEasedValue } from './motion';
import { AnimatedCircle, getRingGeometry, RingFrame } from './RingFrame';
import { useColors } from './theme';

const GAP_LENGTH = 2;
const STROKE_RATIO = 0.11;

interface DonutProps {
  segments: readonly ChartSegment[];
  size: number;
  /** Without a label the donut is decorative. */
  label?: string;
  onPressSegment?: (key: string) => void;
  children?: ReactNode;
}

/** A donut chart for a card. It sweeps in as a ring in the card's colour recedes. */
export function Donut({ segments, size, label, onPressSegment, children }: DonutProps) {
  const colors = useColors();
  const pressPoint = useRef({ x: 0, y: 0 });
  const strokeWidth = Math.round(size * STROKE_RATIO);
  const { circumference, circleProps } = getRingGeometry(size, strokeWidth);
  const sweep = useEasedValue(1, { initialValue: 0, durationMs: DURATIONS_MS.long });
  const coverProps = useAnimatedProps(() => ({
    strokeDashoffset: -circumference * sweep.get(),
    strokeOpacity: sweep.get() < 1 ? 1 : 0,
  }));
  const arcs = getArcs(segments);

  const slices = arcs.map(({ key, color, start, end }) => {
    const arcLength = (end - start) * circumference;
    const gapLength = arcs.length > 1 ? Math.min(GAP_LENGTH, arcLength / 2) : 0;
    return (
      <Circle
        key={key}
        {...circleProps}
        stroke={color}
        strokeDasharray={[arcLength - gapLength, circumference]}
        strokeDashoffset={-(start * circumference + gapLength / 2)}
      />
    );
  });
  const cover = (
    <AnimatedCircle
      key="cover"
      {...circleProps}
      stroke={colors.surface}
      strokeWidth={strokeWidth + 2}
      strokeDasharray={[circumference, circumference]}
      animatedProps={coverProps}
    />
  );
  const ring = (
    <RingFrame size={size} strokeWidth={strokeWidth} circles={[...slices, cover]}>
      {children}
    </RingFrame>
  );

  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : {};
  if (!onPressSegment) return <View {...accessibilityProps}>{ring}</View>;
  return (
    <Pressable
      {...accessibilityProps}
      onPressIn={({ nativeEvent }) => {
        pressPoint.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
      onPress={() => {
        const arc = findArcAt(arcs, pressPoint.current, size);
        if (arc) onPressSegment(arc.key);
      }}
    >
      {ring}
    </Pressable>
  );
}
