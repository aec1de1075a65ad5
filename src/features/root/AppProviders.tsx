import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Device } from '@/device/device';
import { startEffects } from '@/effects/startEffects';
import { ServicesContext, useAppState, useServices } from '@/features/shared/services';
import { createToastStore } from '@/features/shared/toastStore';
import { FormattersContext } from '@/features/shared/useFormatters';
import { useOnForeground } from '@/features/shared/useOnForeground';
import { createBuiltInNameGetter } from '@/i18n/activityName';
import { createFormatters } from '@/i18n/formatters';
import { createI18n } from '@/i18n/i18n';
import { TranslateContext } from '@/i18n/useTranslate';
import { createAppStore } from '@/store/appStore';
import { createLockStore } from '@/store/lockStore';
import { HapticsContext } from '@/ui/haptics';
import { LayoutModeContext, useWindowLayoutMode } from '@/ui/layoutMode';
import { FooterTopContext } from '@/ui/Screen';
import { ColorSchemeContext } from '@/ui/theme';
import { FONT_ASSETS } from '@/ui/typography';

function createServices(device: Device) {
  const i18n = createI18n();
  const store = createAppStore(device, createBuiltInNameGetter(i18n.t));
  return {
    device,
    i18n,
    store,
    lockStore: createLockStore(device, store),
    toastStore: createToastStore(),
  };
}

function startServices({
  device,
  i18n,
  store,
  lockStore,
  toastStore,
}: ReturnType<typeof createServices>) {
  const stopLock = lockStore.start();
  const stopEffects = startEffects({
    store,
    device,
    i18n,
    onError: (name) =>
      toastStore.showToast({ kind: 'info', message: i18n.t(`errors.effect.${name}`) }),
  });
  void store.launch();
  return () => {
    stopEffects();
    stopLock();
  };
}

function LanguageProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { locale } = useServices().device;
  const language = useAppState((state) => state.data.settings.language);
  const [preferences, setPreferences] = useState(() => locale.getPreferences());
  useOnForeground(() => {
    const latestPreferences = locale.getPreferences();
    if (JSON.stringify(latestPreferences) !== JSON.stringify(preferences))
      setPreferences(latestPreferences);
  });
  const formatters = useMemo(
    () => createFormatters(t, language, preferences),
    [t, language, preferences],
  );
  return (
    <TranslateContext value={t}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </TranslateContext>
  );
}

/** Renders nothing, behind the splash screen, until the data and the fonts are loaded. */
function LaunchGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDataLoading = useAppState((state) => state.status === 'loading');
  const isLaunched = !isDataLoading && (areFontsLoaded || fontError !== null);
  return isLaunched && <LanguageProvider>{children}</LanguageProvider>;
}

export function AppProviders({ device, children }: { device: Device; children: ReactNode }) {
  const [services] = useState(() => createServices(device));
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const layoutMode = useWindowLayoutMode();
  useEffect(() => startServices(services), [services]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={services.i18n}>
          <ColorSchemeContext value={colorScheme}>
            <HapticsContext value={device.haptics.play}>
              <FooterTopContext value={services.toastStore.setFooterTop}>
                <LayoutModeContext value={layoutMode}>
                  <LaunchGate>{children}</LaunchGate>
                </LayoutModeContext>
              </FooterTopContext>
            </HapticsContext>
          </ColorSchemeContext>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
