import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { LockableView } from '@/features/shared/LockableView';
import { useAppState, useServices } from '@/features/shared/services';
import { useHideSplashScreen } from '@/features/shared/useHideSplashScreen';
import { ColorSchemeContext, useColors } from '@/ui/theme';

const SCREEN_NAMES = [
  '(tabs)',
  'day-editor',
  'templates',
  'activities',
  'suggested-cuts',
  'calendar-import',
  'review',
  'settings/index',
  'settings/language',
  'settings/achievements',
  'settings/widgets',
];

const SHEET_NAMES = [
  'activity',
  'activity-form',
  'day-menu',
  'copy-day',
  'scenario',
  'entry',
  'log-menu',
  'check-in',
  'focus-setup',
  'focus-end',
  'goal',
  'reminder',
  'week-start',
];

function useNotificationLinks(isEnabled: boolean): void {
  const { notifications } = useServices().device;
  useEffect(() => {
    if (!isEnabled) return;
    return notifications.subscribeToTaps((path) => {
      // iOS would present the route as a modal above an open sheet.
      if (router.canDismiss()) router.dismissAll();
      router.navigate(path);
    });
  }, [notifications, isEnabled]);
}

export function RootStack() {
  const colors = useColors();
  const isDark = use(ColorSchemeContext) === 'dark';
  const { sheets } = useServices().device;
  const isReady = useAppState((state) => state.status === 'ready');
  const isOnboarded = useAppState((state) => state.data.settings.onboardingDone);
  useNotificationLinks(isReady && isOnboarded);
  useHideSplashScreen();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const sheetOptions = sheets.getScreenOptions(colors.surface);

  // When a guard closes, the router moves to the first screen that is available.
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LockableView style={styles.fill}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isReady && isOnboarded}>
            {SCREEN_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
            <Stack.Screen
              dangerouslySingular
              name="focus"
              options={{ animation: 'slide_from_bottom' }}
            />
            {SHEET_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} options={sheetOptions} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={isReady && !isOnboarded}>
            <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={!isReady}>
            <Stack.Screen name="recovery" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={isReady}>
            <Stack.Screen name="block" options={sheetOptions} />
            <Stack.Screen name="weekend-days" options={sheetOptions} />
          </Stack.Protected>
        </Stack>
      </LockableView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
