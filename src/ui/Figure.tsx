import { useEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from './motion';
import { Text } from './Text';
import type { ColorName } from './theme';
import { useTypography } from './typography';

const UNIT_SCALE = 0.43;
const MAX_SHORT_LENGTH = 8;
const LONG_TEXT_SCALE = 0.75;

interface FigureProps {
  /** Numbers with their units, such as "31.5 h" or "+1 h 40 min". */
  text: string;
  variant?: 'display' | 'title';
  color?: ColorName;
  scale?: number;
}

/** A large figure that settles into place when it changes. The display variant has smaller units. */
export function Figure({ text, variant = 'display', color, scale = 1 }: FigureProps) {
  const typography = useTypography();
  const progress = useSharedValue(1);
  const previousText = useRef(text);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.5 + progress.get() / 2,
    transform: [{ translateY: (1 - progress.get()) * 6 }],
  }));

  useEffect(() => {
    if (previousText.current === text) return;
    previousText.current = text;
    progress.set(0);
    progress.set(withTiming(1, { duration: DURATIONS_MS.short }));
  }, [progress, text]);

  // The capture group puts each unit at an odd index.
  const parts = variant === 'display' ? text.split(/(\s[^\d\s]+\s?)/) : [text];
  const isLong = variant === 'display' && text.length > MAX_SHORT_LENGTH;
  // The line height stays the same, so that the controls below never move with the value.
  const fontSize = typography[variant].fontSize * scale * (isLong ? LONG_TEXT_SCALE : 1);
  const unitStyle = { fontSize: fontSize * UNIT_SCALE, letterSpacing: 0 };
  return (
    <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize }}
      >
        {parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} variant="display" color={color} style={unitStyle}>
              {part}
            </Text>
          ),
        )}
      </Text>
    </Animated.View>
  );
}
