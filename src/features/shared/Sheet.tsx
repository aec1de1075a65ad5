import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/i18n/useTranslate';

import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { OnSurfaceContext, SPACING, useColors } from '@/ui/theme';

import { LockableView } from './LockableView';
import { useCloseRoute } from './navigation';
import { useServices } from './services';

const TOAST_AREA_HEIGHT = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  children: ReactNode;
}

/** The frame of every sheet route. */
export function Sheet({ title, subtitle, leading, children }: SheetProps) {
  const t = useTranslate();
  const colors = useColors();
  const { device, toastStore } = useServices();
  const { sheets } = device;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // Toasts move to the top of the window, where they cover none of the sheet's controls.
  useEffect(() => {
    if (isFocused) toastStore.setFooterTop(insets.top + TOAST_AREA_HEIGHT);
  }, [toastStore, insets.top, isFocused]);
  const closeRoute = useCloseRoute();
  return (
    <sheets.Container backgroundColor={colors.surface}>
      <OnSurfaceContext value>
        {/* iOS presents a sheet outside the root view, whose lock therefore does not hide it. */}
        <LockableView style={styles.content} onAccessibilityEscape={closeRoute}>
          <Row gap="md">
            {leading}
            <Column fill>
              <Text variant="figure" role="heading">
                {title}
              </Text>
              {subtitle && (
                <Text variant="caption" color="textMuted">
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton icon={X} label={t('common.close')} onPress={closeRoute} />
          </Row>
          {children}
        </LockableView>
      </OnSurfaceContext>
    </sheets.Container>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
});
