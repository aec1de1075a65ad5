import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTransitionStyle } from './motion';
import { RADII, useColors } from './theme';

interface BarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  trackColor?: string;
}

interface ProgressBarProps extends BarProps {
  /** Without a label the bar is decorative, and the text beside it gives its value. */
  label?: string;
  /** The position of a tick, from 0 to 1. */
  markerFraction?: number;
}

function toPercent(fraction: number): number {
  return Math.min(1, Math.max(0, fraction)) * 100;
}

export function ProgressBar({
  fraction,
  color,
  trackColor,
  label,
  markerFraction,
}: ProgressBarProps) {
  const colors = useColors();
  const transitionStyle = useTransitionStyle('width');
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(toPercent(fraction)),
      } as const)
    : { 'aria-hidden': true };
  return (
    <View
      {...accessibilityProps}
      style={[styles.track, { backgroundColor: trackColor ?? colors.surfaceMuted }]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: color, width: `${toPercent(fraction)}%` },
          transitionStyle,
        ]}
      />
      {markerFraction !== undefined && (
        <View
          style={[
            styles.marker,
            { left: `${toPercent(markerFraction)}%`, backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

/** A decorative bar that grows from the bottom of its parent and is never shorter than it is wide. */
export function VerticalBar({ fraction, color, trackColor, width }: BarProps & { width: number }) {
  const transitionStyle = useTransitionStyle('height');
  return (
    <View style={[styles.verticalTrack, { width, backgroundColor: trackColor }]}>
      <Animated.View
        style={[
          styles.verticalFill,
          {
            backgroundColor: color,
            height: `${toPercent(fraction)}%`,
            minHeight: fraction > 0 ? width : 0,
          },
          transitionStyle,
        ]}
      />
    </View>
  );
}

export interface ChartSegment {
  key: string;
  value: number;
  color: string;
}

export function StackedBar({
  segments,
  label,
}: {
  segments: readonly ChartSegment[];
  label: string;
}) {
  const transitionStyle = useTransitionStyle('flexGrow');
  return (
    <View accessible role="img" aria-label={label} style={styles.stack}>
      {segments.map(({ key, value, color }) => (
        <Animated.View
          key={key}
          style={[{ backgroundColor: color, flexGrow: value }, transitionStyle]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.full },
  fill: { height: 8, borderRadius: RADII.full },
  marker: {
    position: 'absolute',
    top: -3,
    width: 3,
    height: 14,
    marginLeft: -1.5,
    borderRadius: 2,
  },
  verticalTrack: { height: '100%', justifyContent: 'flex-end', borderRadius: RADII.full },
  verticalFill: { borderRadius: RADII.full },
  stack: { flexDirection: 'row', gap: 2, height: 26, borderRadius: 9, overflow: 'hidden' },
});
