import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Donut } from './Donut';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { SPACING, useColors } from './theme';
import { useIsCompact } from './layoutMode';

const HOUR_MARK_COUNT = 12;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  isError?: boolean;
  /** The actions that fill the state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isError, children }: EmptyStateProps) {
  const colors = useColors();
  const isCompact = useIsCompact();
  const segments = Array.from({ length: HOUR_MARK_COUNT }, (_, index) => ({
    key: String(index),
    value: 1,
    color: isError ? colors.dangerMuted : colors.surfaceMuted,
  }));
  return (
    <Card style={styles.card}>
      <Donut segments={segments} size={isCompact ? 88 : 106}>
        <Icon icon={icon} color={isError ? 'danger' : 'accent'} size={isCompact ? 30 : 40} />
      </Donut>
      <Column gap="sm">
        <Text variant="figure" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="xs" style={styles.actions}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',

    paddingHorizontal: SPACING.xl,
  },
  actions: { alignSelf: 'stretch', marginTop: SPACING.xs },
});
