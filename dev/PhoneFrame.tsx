import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { ColorSchemeContext, COLORS } from '@/ui/theme';

const MAX_PHONE_WIDTH = 430;

/** Shows the app at phone width in a wide window. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = COLORS[colorScheme];
  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={[styles.window, { backgroundColor: colors.border }]}>
        <View style={[styles.phone, { backgroundColor: colors.background }]}>{children}</View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
