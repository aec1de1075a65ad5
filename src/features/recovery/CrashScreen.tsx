import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useHideSplashScreen } from '@/features/shared/useHideSplashScreen';

import { useTranslate } from '@/i18n/useTranslate';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SPACING, useColors } from '@/ui/theme';

/** Replaces the navigator after a rendering error. It shows no user data, so it needs no lock. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useTranslate();
  const colors = useColors();
  useHideSplashScreen();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <View>
        <EmptyState
          isError
          icon={TriangleAlert}
          title={t('recovery.crashTitle')}
          message={t('recovery.crashMessage')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
