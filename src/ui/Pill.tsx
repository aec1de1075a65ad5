import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, SPACING, useColors } from './theme';
import { type Tone, TONES } from './tones';

export function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs - 1,
    borderRadius: RADII.full,
  },
});
