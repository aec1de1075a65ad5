import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { SIZES } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface StepperValueProps {
  value: string;
  caption: string;
  /** The accessible name of the value if it can be tapped. */
  label?: string;
  onPress?: () => void;
}

/** The large value between the buttons of a stepper. */
export function StepperValue({ value, caption, label, onPress }: StepperValueProps) {
  const content = (
    <>
      <Text variant="title" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.value}>{content}</View>;
  return (
    <Touchable aria-label={`${label}: ${value}. ${caption}`} style={styles.value} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center', minHeight: SIZES.target },
});
