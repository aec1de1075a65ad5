import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useIsCompact } from './layoutMode';
import { Text } from './Text';
import { type ColorName, RADII, SIZES, SPACING, useColors, useControlColor } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentMuted', foreground: 'accent' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
  plainMuted: { background: null, foreground: 'textMuted' },
  plainDanger: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof VARIANTS;
  isSmall?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const isCompact = useIsCompact();
  const { background, foreground } = VARIANTS[variant];
  const color = props.disabled ? 'textMuted' : foreground;
  const backgroundColor = background
    ? colors[props.disabled ? 'surfaceMuted' : background]
    : undefined;
  const isRegular = background !== null && !isSmall;
  return (
    <Touchable
      style={[
        styles.button,
        background === null && styles.plainButton,
        { backgroundColor, minHeight: isRegular ? SIZES.button : SIZES.target },
        style,
      ]}
      {...props}
    >
      {icon && !isCompact && <Icon icon={icon} color={color} size={18} />}
      <Text variant={isRegular ? 'heading' : 'bodyStrong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  label: string;
  size?: number;
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  size = SIZES.target,
  isActive,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  const controlColor = useControlColor();
  const backgroundColor = isActive ? colors.accentMuted : controlColor;
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.iconButton,
        { width: size, height: size, backgroundColor },
        props.disabled && styles.disabled,
      ]}
      {...props}
    >
      <Icon icon={icon} color={isActive ? 'accent' : 'text'} />
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them if their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  plainButton: { paddingHorizontal: SPACING.xs },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  disabled: { opacity: 0.4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  rowItem: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
});
