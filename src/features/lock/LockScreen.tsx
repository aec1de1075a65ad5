import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/features/shared/Logo';
import { useLockState, useServices } from '@/features/shared/services';
import { useAuthenticate } from '@/features/shared/useAuthenticate';
import { useRunAction } from '@/features/shared/useRunAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { BlockingOverlay } from '@/ui/Overlay';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING, useColors } from '@/ui/theme';

function LockPrompt() {
  const t = useTranslate();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { lockStore, toastStore } = useServices();
  const isActive = useLockState((state) => state.appStatus === 'active');
  const authenticate = useAuthenticate();
  const runAction = useRunAction();
  const hasPrompted = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function requestUnlock() {
    const result = await authenticate();
    setHasFailed(result === 'failed');
    if (result === 'unavailable') {
      await runAction(actions.updateSettings({ biometricLock: false }));
      toastStore.showToast({ kind: 'info', message: t('lock.noPasscode') });
    }
    if (result === 'success' || result === 'unavailable') lockStore.unlock();
  }

  // Only the first prompt is automatic: closing a prompt makes the app active again.
  const promptOnce = useEffectEvent(() => {
    if (hasPrompted.current) return;
    hasPrompted.current = true;
    Keyboard.dismiss();
    void requestUnlock();
  });
  useEffect(() => {
    if (isActive) promptOnce();
  }, [isActive]);

  const screenStyle = {
    backgroundColor: colors.background,
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
  };
  return (
    <View style={[styles.screen, screenStyle]}>
      <Column fill gap="md" align="center" justify="center">
        <Logo size={96} />
        <Text variant="title" role="heading" align="center" style={styles.title}>
          {t('lock.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('lock.message')}
        </Text>
      </Column>
      <Column gap="md" style={styles.footer}>
        {hasFailed && <Notice tone="danger" message={t('lock.failed')} />}
        <Button icon={LockOpen} label={t('lock.unlock')} onPress={requestUnlock} />
      </Column>
    </View>
  );
}

export function LockScreen() {
  const isLocked = useLockState((state) => state.isLocked);
  if (!isLocked) return null;
  return (
    <BlockingOverlay onBackPress={() => BackHandler.exitApp()}>
      <LockPrompt />
    </BlockingOverlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SPACING.lg },
  title: { marginTop: SPACING.md },
  footer: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
