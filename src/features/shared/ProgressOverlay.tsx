import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/ui/Bars';
import { Card } from '@/ui/Card';
import { BlockingOverlay } from '@/ui/Overlay';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING, useColors } from '@/ui/theme';

import { useLockState } from './services';
import { useFormatters } from './useFormatters';

export interface TaskProgress {
  label: string;
  percent: number;
}

/** Blocks the app while a long task runs. */
export function ProgressOverlay({ progress }: { progress: TaskProgress | null }) {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const isLocked = useLockState((state) => state.isLocked);
  if (!progress || isLocked) return null;
  return (
    <BlockingOverlay>
      <View style={styles.scrim}>
        <Card style={styles.card}>
          <Row justify="space-between" gap="md">
            <Text variant="heading">{progress.label}</Text>
            <Text color="textMuted">{`${formatNumber(progress.percent)} %`}</Text>
          </Row>
          <ProgressBar
            label={progress.label}
            fraction={progress.percent / 100}
            color={colors.accent}
          />
        </Card>
      </View>
    </BlockingOverlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: '#06100CA0',
  },
  card: { width: '100%', maxWidth: 340, padding: SPACING.xxl },
});
