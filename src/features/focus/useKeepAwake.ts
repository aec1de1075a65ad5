import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/features/shared/services';
import { useTranslate } from '@/i18n/useTranslate';

/** Keeps the screen on while `isEnabled` and the calling component is mounted. */
export function useKeepAwake(isEnabled: boolean): void {
  const t = useTranslate();
  const { device, toastStore } = useServices();
  const reportFailure = useEffectEvent(() =>
    toastStore.showToast({ kind: 'info', message: t('errors.keepAwake') }),
  );
  useEffect(() => {
    if (!isEnabled) return;
    const setKeepAwake = (value: boolean) =>
      void device.screen.setKeepAwake(value).catch(() => reportFailure());
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [device, isEnabled]);
}
