import { useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SheetContainerProps } from '../sheets';
import { useKeyboardHeight } from './useKeyboardHeight';

/** The space below the status bar. iOS reserves up to 30 points of it for stacked sheets. */
const TOP_MARGIN = 32;
const HEADER_HEIGHT = 20;
const FOCUSED_INPUT_MARGIN = 16;

/**
 * The native sheet takes the height of this view, and rises above the keyboard as far as the window
 * allows. The scroll view shrinks by the part that the keyboard still covers. The container keeps
 * its height meanwhile, because Android clips a sheet that is resized during a keyboard animation.
 */
export function SheetContainer({ backgroundColor, children }: SheetContainerProps) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const isAndroid = Platform.OS === 'android';
  // iOS adds the bottom inset to the height of the sheet itself.
  const paddingBottom = isAndroid ? insets.bottom : 0;
  // On Android, `keyboardHeight` excludes the bottom inset, and the sheet rises by one inset less.
  const keyboardInset = keyboardHeight + 2 * paddingBottom;
  const availableHeight = frame.height - insets.top - TOP_MARGIN - HEADER_HEIGHT;
  const maxScrollHeight = availableHeight - insets.bottom;

  const isKeyboardVisible = keyboardHeight > 0;
  const maxHeight = isKeyboardVisible
    ? Math.min(maxScrollHeight, availableHeight - keyboardInset)
    : maxScrollHeight;
  const minHeight = isKeyboardVisible
    ? HEADER_HEIGHT + Math.min(contentHeight, maxScrollHeight) + paddingBottom
    : undefined;

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + FOCUSED_INPUT_MARGIN - viewportHeight;
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
      },
    );
  }

  // On iOS, react-native-screens overwrites the frame of a scroll view that is a direct child of
  // the screen or on its path of first children. The two uncollapsed views prevent both cases.
  return (
    <View
      testID="sheetContainer"
      collapsable={false}
      style={{ backgroundColor, minHeight, paddingBottom }}
    >
      <View collapsable={false} style={styles.header}>
        {isAndroid && <View testID="sheetGrabber" style={styles.grabber} />}
      </View>
      <ScrollView
        testID="sheetScrollView"
        ref={scrollViewRef}
        style={[styles.scrollView, { maxHeight }]}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        // Without it, the Android sheet consumes vertical drags instead of scrolling.
        nestedScrollEnabled
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={scrollToFocusedInput}
      >
        <View ref={contentRef} collapsable={false}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: { width: 36, height: 4, borderRadius: 2, backgroundColor: '#80808073' },
  scrollView: { flexGrow: 0 },
});
