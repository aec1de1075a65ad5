import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLockState } from './services';

/** While the app is locked, hides its children from sight, touch and screen readers, and keeps their state. */
export function LockableView({ style, ...props }: ViewProps) {
  const isLocked = useLockState((state) => state.isLocked);
  return (
    <View
      collapsable={false}
      aria-hidden={isLocked}
      style={[style, isLocked && styles.hidden]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
