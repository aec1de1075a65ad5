import { useTranslate } from '@/i18n/useTranslate';

import { useServices } from './services';

export function useOpenSystemSettings(): () => Promise<void> {
  const t = useTranslate();
  const { device, toastStore } = useServices();
  return () =>
    device.application
      .openSystemSettings()
      .catch(() => toastStore.showToast({ kind: 'error', message: t('errors.systemSettings') }));
}
