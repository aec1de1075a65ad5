import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, SPACING, useColors } from './theme';
import { type Tone, TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

const ICONS = { neutral: Info, accent: CircleCheck, warning: Info, danger: CircleAlert };

export function Notice({ message, tone = 'neutral' }: { message: string; tone?: Tone }) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);

  return (
    <Row
      accessible
      role={isError ? 'alert' : undefined}
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={ICONS[tone]} color={foreground} />
      <Text variant={isError ? 'bodyStrong' : 'caption'} color={foreground}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADII.field },
});
