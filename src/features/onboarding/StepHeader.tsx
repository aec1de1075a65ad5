import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/features/shared/StackHeader';
import { useTranslate } from '@/i18n/useTranslate';
import { BarHeader } from '@/ui/Header';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SPACING, useColors } from '@/ui/theme';

const STEPS = ['language', 'template', 'sleep', 'weekday', 'weekend', 'goal'] as const;

export function StepHeader({ step }: { step: (typeof STEPS)[number] }) {
  const t = useTranslate();
  const colors = useColors();
  const stepIndex = STEPS.indexOf(step);
  return (
    <BarHeader leading={<BackButton />}>
      <Row
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { step: stepIndex + 1, total: STEPS.length })}
        style={styles.steps}
      >
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.step,
              { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
            ]}
          />
        ))}
      </Row>
    </BarHeader>
  );
}

export function StepTitle({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Column style={styles.title}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{subtitle}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6 },
  step: { flex: 1, height: 6, borderRadius: RADII.full },
  title: { gap: 6, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
