import { router } from 'expo-router';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SheetContainerProps, Sheets } from '@/device/sheets';
import { useEasedValue } from '@/ui/motion';

const SLIDE_DISTANCE = 48;
const TOP_MARGIN = 32;

/** Draws what a phone's form sheet looks like. */
function Container({ backgroundColor, children }: SheetContainerProps) {
  const insets = useSafeAreaInsets();
  const progress = useEasedValue(1, { initialValue: 0 });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return (
    <View style={[styles.window, { paddingTop: insets.top + TOP_MARGIN }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.window} onPress={() => router.back()} />
      </Animated.View>
      <Animated.View
        role="dialog"
        style={[
          styles.sheet,
          { backgroundColor, paddingBottom: Math.max(insets.bottom, 8) },
          sheetStyle,
        ]}
      >
        <View style={styles.grabber} />
        <ScrollView>{children}</ScrollView>
      </Animated.View>
    </View>
  );
}

export const browserSheets: Sheets = {
  getScreenOptions: () => ({
    presentation: 'transparentModal',
    contentStyle: { backgroundColor: 'transparent' },
  }),
  Container,
};

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: '#06100C8C' },
  sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 8,
    borderRadius: 2,
    backgroundColor: '#80808055',
  },
});
