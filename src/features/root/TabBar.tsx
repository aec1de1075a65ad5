import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Clock from 'lucide-react-native/icons/clock';
import Columns2 from 'lucide-react-native/icons/columns-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Platform, StyleSheet, View } from 'react-native';

import { useTranslate } from '@/i18n/useTranslate';

import { usePlayHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADII, SIZES, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export const TABS = [
  { name: 'index', labelKey: 'tabs.overview', icon: ChartPie },
  { name: 'compare', labelKey: 'tabs.compare', icon: Columns2 },
  { name: 'what-if', labelKey: 'tabs.whatIf', icon: SlidersHorizontal },
  { name: 'log', labelKey: 'tabs.log', icon: Clock },
] as const;

// iOS has no trait for a tab. VoiceOver reads a button inside a tab bar as one.
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useTranslate();
  const colors = useColors();
  const playHaptic = usePlayHaptic();
  const selectedName = state.routes[state.index]?.name;
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: Math.max(insets.bottom, SPACING.xs),
  };
  return (
    <View accessibilityRole={ROLES.bar} style={[styles.bar, barStyle]}>
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            role={ROLES.tab}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              playHaptic('tick');
              navigation.navigate(name);
            }}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.accentMuted : colors.surface },
              ]}
            >
              <Icon icon={icon} color={color} size={21} />
            </View>
            <Text variant="label" color={color} numberOfLines={1}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: SIZES.target, paddingTop: SPACING.sm },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
