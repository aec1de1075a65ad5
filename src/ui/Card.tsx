import { StyleSheet, View, type ViewProps } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { OnSurfaceContext, RADII, SPACING, useColors } from './theme';

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <OnSurfaceContext value>
      <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />
    </OnSurfaceContext>
  );
}

/** The dark card that holds the one answer of a screen. */
export function HeroCard({ style, ...props }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.hero, { backgroundColor: colors.hero }, style]} {...props} />;
}

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row wrap justify="space-between" align="baseline" style={styles.sectionHeader}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  hero: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.hero },
  sectionHeader: { columnGap: SPACING.md, marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
