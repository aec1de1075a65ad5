import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, type IconComponent } from './Icon';
import { DURATIONS_MS, useEasedValue } from './motion';
import { Text } from './Text';
import { SIZES, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  message: string;
  icon: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, icon, action }: ToastProps) {
  const colors = useColors();
  useAnnouncement(message);
  const progress = useEasedValue(1, { initialValue: 0, durationMs: DURATIONS_MS.short });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.md }],
  }));
  return (
    <Animated.View
      style={[
        styles.toast,
        action ? styles.interactive : styles.passive,
        { backgroundColor: colors.toast },
        animatedStyle,
      ]}
    >
      <Icon icon={icon} color="onHeroMuted" />
      <Text role="alert" variant="bodyStrong" color="onHero" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text variant="bodyStrong" color="freeTime">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: 18,
  },
  interactive: { pointerEvents: 'auto' },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', minWidth: SIZES.target, minHeight: SIZES.target },
});
