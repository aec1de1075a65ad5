import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePlayHaptic } from './haptics';
import { Text } from './Text';
import { RADII, SIZES, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  values,
  value,
  getLabel,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const playHaptic = usePlayHaptic();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}>
      {values.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={styles.segment}
          onPress={() => {
            playHaptic('tick');
            onChange(option);
          }}
        >
          <View
            style={[styles.thumb, option === value && { backgroundColor: colors.surfaceSelected }]}
          >
            <Text
              variant="bodyStrong"
              color={option === value ? 'text' : 'textMuted'}
              align="center"
            >
              {getLabel(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: SIZES.target, paddingVertical: SPACING.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.card - SPACING.xs,
  },
});
