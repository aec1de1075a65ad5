import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { usePlayHaptic } from './haptics';
import { Dot, Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, SIZES, SPACING, useColors, useControlColor } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  dotColor?: string;
  isDotHollow?: boolean;
  /** Marks the chip as an action in the accent colour. */
  icon?: IconComponent;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Shares the width of its row with its siblings. */
  isStretched?: boolean;
  /** Aligns the chips of a group in columns. */
  width?: `${number}%`;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  dotColor,
  isDotHollow,
  icon,
  role = 'button',
  isSelected = false,
  isStretched,
  width,
  onPress,
}: ChipProps) {
  const colors = useColors();
  const controlColor = useControlColor();
  const playHaptic = usePlayHaptic();
  const restingColor = icon ? 'accent' : 'text';
  const color = isSelected ? 'background' : restingColor;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        styles.chip,
        isStretched && styles.stretched,
        width && { minWidth: width },
        { backgroundColor: isSelected ? colors.text : controlColor },
      ]}
      onPress={() => {
        playHaptic('tick');
        onPress();
      }}
    >
      {dotColor && <Dot color={dotColor} isHollow={isDotHollow} />}
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="bodyStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="sm">
      {children}
    </Row>
  );
}

/** One row of chips that scrolls horizontally, up to the edges of the screen. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: SIZES.target,
    maxWidth: '100%',
    minHeight: SIZES.target,
    paddingHorizontal: 15,
    borderRadius: RADII.full,
  },
  stretched: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
