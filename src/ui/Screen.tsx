import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasPainted } from './deferredRendering';

import { SPACING, useColors } from './theme';

/** Receives the window coordinate below which the focused screen has its controls. */
export const FooterTopContext = createContext<(y: number) => void>(() => {});

/** True inside the tab navigator, whose bar already covers the bottom inset. */
export const InTabContext = createContext(false);

function Footer({ children }: { children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isInTab = use(InTabContext);
  const reportFooterTop = use(FooterTopContext);
  const isFocused = useIsFocused();
  const footerRef = useRef<View>(null);

  function measureFooter() {
    if (isFocused) footerRef.current?.measureInWindow((_x, y) => reportFooterTop(y));
  }
  const measureOnFocus = useEffectEvent(measureFooter);
  useEffect(() => measureOnFocus(), [isFocused]);

  const paddingBottom = isInTab ? SPACING.md : Math.max(insets.bottom, SPACING.lg);
  return (
    <View
      ref={footerRef}
      collapsable={false}
      style={
        children
          ? [styles.footer, { paddingBottom }]
          : [styles.marker, { bottom: isInTab ? 0 : insets.bottom }]
      }
      onLayout={measureFooter}
    >
      {children}
    </View>
  );
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays in thumb reach, above the keyboard. */
  footer?: ReactNode;
  /** For content that is a virtualized list and scrolls by itself. */
  hasOwnScroll?: boolean;
  /** A change scrolls the content to the top. */
  scrollResetKey?: string;
  /** Renders the content together with the header, because the splash screen hides next. */
  isLaunchScreen?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  hasOwnScroll,
  scrollResetKey,
  isLaunchScreen,
  children,
}: ScreenProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const previousResetKey = useRef(scrollResetKey);
  useEffect(() => {
    if (previousResetKey.current === scrollResetKey) return;
    previousResetKey.current = scrollResetKey;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);
  // The header paints first, so that a tab switch or a transition starts without waiting.
  const content = useHasPainted() || isLaunchScreen ? children : null;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = use(InTabContext) || footer ? 0 : insets.bottom;
  const screenStyle = { backgroundColor: colors.background, paddingTop: insets.top };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, screenStyle]}>
      {header ?? <View style={styles.headerSpacer} />}
      {hasOwnScroll ? (
        <View style={styles.fill}>{content}</View>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + bottomInset }]}
        >
          {content}
        </ScrollView>
      )}
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerSpacer: { height: SPACING.lg },
  marker: { position: 'absolute' },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
