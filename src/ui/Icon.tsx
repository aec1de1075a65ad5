import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SIZES, useColors } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}

interface IconTileProps extends IconProps {
  /** The default is the muted accent. */
  backgroundColor?: string;
}

export function IconTile({
  icon,
  color = 'accent',
  backgroundColor,
  size = SIZES.tile,
}: IconTileProps) {
  const colors = useColors();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: (RADII.tile * size) / SIZES.tile,
    backgroundColor: backgroundColor ?? colors.accentMuted,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.53)} />
    </View>
  );
}

export function Dot({ color, isHollow }: { color: string; isHollow?: boolean }) {
  const fill = isHollow ? { borderWidth: 2, borderColor: color } : { backgroundColor: color };
  return <View style={[styles.dot, fill]} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: 10, height: 10, borderRadius: RADII.full },
});
