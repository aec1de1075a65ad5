import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/ui/ProgressRing';
import { useColors } from '@/ui/theme';

/** The app icon: a donut with one mint arc. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors.hero },
      ]}
    >
      <ProgressRing
        fraction={0.3}
        size={size * 0.62}
        strokeWidth={size * 0.11}
        color={colors.freeTime}
        trackColor={colors.heroTrack}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
