import Award from 'lucide-react-native/icons/award';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppState, useLockState, useServices } from '@/features/shared/services';
import type { ToastItem } from '@/features/shared/toastStore';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { useTranslate } from '@/i18n/useTranslate';
import { Overlay } from '@/ui/Overlay';
import { SPACING } from '@/ui/theme';
import { Toast } from '@/ui/Toast';

const ICONS = { success: CircleCheck, info: Info, error: CircleAlert, badge: Award };
const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 7000;

function TimedToast({ toast }: { toast: ToastItem }) {
  const { id, kind, message, undoableCommit } = toast;
  const t = useTranslate();
  const { toastStore } = useServices();
  const runAction = useRunExclusiveAction();
  const isSuperseded = useAppState(
    (state) => undoableCommit !== undefined && undoableCommit.commitCount !== state.commitCount,
  );
  const needsAttention = undoableCommit !== undefined || kind === 'error' || kind === 'info';

  useEffect(() => {
    const timeoutId = setTimeout(
      () => toastStore.dismissToast(id),
      needsAttention ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toastStore, id, needsAttention]);

  if (isSuperseded) return null;
  const action = undoableCommit && {
    label: t('common.undo'),
    onPress: () => runAction(undoableCommit.undoAction),
  };
  return <Toast message={message} icon={ICONS[kind]} action={action} />;
}

/** Shows the toasts above the controls of the focused screen. They wait while the app is locked. */
export function ToastHost() {
  const { toasts, footerTop } = useStore(useServices().toastStore);
  const isLocked = useLockState((state) => state.isLocked);
  const insets = useSafeAreaInsets();
  if (toasts.length === 0 || isLocked) return null;
  return (
    <Overlay>
      <View style={[styles.stack, { minHeight: footerTop ?? '85%', paddingTop: insets.top }]}>
        {toasts.map((toast) => (
          <TimedToast key={toast.id} toast={toast} />
        ))}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stack: {
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
