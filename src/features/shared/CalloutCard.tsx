import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { Icon, IconTile } from '@/ui/Icon';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** A tinted card that leads to a way of winning time back. */
export function CalloutCard({
  title,
  subtitle,
  onPress,
}: {
  title: string;
  subtitle: string;
  onPress: () => void;
}) {
  const colors = useColors();
  return (
    <Touchable style={[styles.card, { backgroundColor: colors.accentMuted }]} onPress={onPress}>
      <IconTile icon={Sparkles} color="onAccent" backgroundColor={colors.accent} />
      <Column fill>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
});
