import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { SIZES, SPACING } from './theme';

/** The header of a tab: a large title, and icon buttons as `children`. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row gap="sm" style={styles.header}>
      <Text
        variant="title"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.largeTitle}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

interface BarHeaderProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A header with centred `children` between two slots for icon buttons. */
export function BarHeader({ leading, trailing, children }: BarHeaderProps) {
  return (
    <Row gap="md" style={styles.header}>
      <View style={styles.slot}>{leading}</View>
      <Column fill>{children}</Column>
      <View style={styles.slot}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.target + SPACING.sm + SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  largeTitle: { flex: 1, paddingLeft: SPACING.xs },
  slot: { minWidth: SIZES.target },
});
