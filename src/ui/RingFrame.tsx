import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

export const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function getRingGeometry(size: number, strokeWidth: number) {
  const radius = (size - strokeWidth) / 2;
  return {
    circumference: 2 * Math.PI * radius,
    circleProps: { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' },
  };
}

interface RingFrameProps {
  size: number;
  strokeWidth: number;
  /** SVG circles. Their strokes start at the top. */
  circles: ReactNode;
  children?: ReactNode;
}

/** Draws circles, with `children` centred inside them. */
export function RingFrame({ size, strokeWidth, circles, children }: RingFrameProps) {
  return (
    <View style={[styles.frame, { width: size, height: size, paddingHorizontal: strokeWidth }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          {circles}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
