import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePlayHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './List';
import { DURATIONS_MS, useTransitionStyle } from './motion';
import { RADII, useColors } from './theme';

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }) {
  const colors = useColors();
  const transitionStyle = useTransitionStyle('transform', DURATIONS_MS.short);
  const thumbStyle = { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] };
  const trackStyle = {
    backgroundColor: isOn ? colors.accent : colors.controlOff,
    opacity: isDisabled ? 0.4 : 1,
  };
  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onAccent : colors.onActivity },
          thumbStyle,
          transitionStyle,
        ]}
      />
    </View>
  );
}

export function CheckIndicator({ isChecked }: { isChecked: boolean }) {
  const colors = useColors();
  const style = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.controlOff };
  return (
    <View style={[styles.check, style]}>
      {isChecked && <Icon icon={Check} color="onAccent" size={15} />}
    </View>
  );
}

interface SelectionRowProps extends Omit<ListRowProps, 'role' | 'onPress' | 'trailing'> {
  role: 'switch' | 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

/** A row that is one control as a whole. It shows `isChecked` only, never an unsaved state. */
export function SelectionRow({ role, isChecked, onPress, ...props }: SelectionRowProps) {
  const playHaptic = usePlayHaptic();
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={
        role === 'switch' ? (
          <SwitchIndicator isOn={isChecked} isDisabled={Boolean(props.disabled)} />
        ) : (
          <CheckIndicator isChecked={isChecked} />
        )
      }
      onPress={() => {
        playHaptic('tick');
        onPress();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 3, borderRadius: RADII.full },
  thumb: { width: 25, height: 25, borderRadius: RADII.full },
  check: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
