import { BlurView } from 'expo-blur';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/features/shared/Logo';
import { useCollection, useLockState } from '@/features/shared/services';
import { Overlay } from '@/ui/Overlay';
import { ColorSchemeContext, useColors } from '@/ui/theme';

/** A blur alone leaves large figures legible, and Android's is merely translucent. */
const SCRIM_OPACITY = 0.94;

/**
 * Covers the app while it is not active. With only the lock enabled it covers the app in the
 * background, so that no frame with data precedes the lock screen on return.
 */
export function PrivacyCover() {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const { privacyCover, biometricLock } = useCollection('settings');
  const { appStatus, isAuthenticating, isLocked } = useLockState((state) => state);
  const isCovered =
    appStatus === 'background'
      ? privacyCover || biometricLock
      : appStatus === 'inactive' && privacyCover && !isAuthenticating;
  if (!isCovered || isLocked) return null;
  return (
    <Overlay>
      <View testID="privacy-cover" style={styles.cover}>
        <BlurView intensity={100} tint={colorScheme} style={StyleSheet.absoluteFill} />
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background, opacity: SCRIM_OPACITY },
          ]}
        />
        <Logo size={96} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
