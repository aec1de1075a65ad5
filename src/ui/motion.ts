import { useEffect } from 'react';
import {
  type CSSTransitionProperties,
  useReducedMotion,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export const DURATIONS_MS = { short: 180, medium: 320, long: 700 };

/** Returns a value that eases to `target`. With reduced motion, Reanimated skips the animation. */
export function useEasedValue(
  target: number,
  { initialValue = target, durationMs = DURATIONS_MS.medium } = {},
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [value, target, durationMs]);
  return value;
}

/** Returns a style that eases each change of `property`. It is cheaper than a shared value. */
export function useTransitionStyle(
  property: CSSTransitionProperties['transitionProperty'],
  durationMs = DURATIONS_MS.medium,
): CSSTransitionProperties {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: property,
    transitionDuration: isMotionReduced ? 0 : durationMs,
    transitionTimingFunction: 'ease-out',
  };
}
