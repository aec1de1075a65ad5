import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Shows `children` above every screen and sheet, and lets other touches through. */
export function Overlay({ children }: { children: ReactNode }) {
  const content = <View style={styles.passThrough}>{children}</View>;
  // iOS presents sheets above the root view. Android presents them inside it.
  if (Platform.OS !== 'ios') return content;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

function ignoreBackPress(): void {}

interface BlockingOverlayProps {
  onBackPress?: () => void;
  children: ReactNode;
}

/** Shows `children` above everything, and blocks touches, screen readers and Android's Back. */
export function BlockingOverlay({ onBackPress = ignoreBackPress, children }: BlockingOverlayProps) {
  // iOS cannot present a `Modal` from the root view while a sheet is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onBackPress}>
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  passThrough: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
