import { useTranslation } from 'react-i18next';

import { useServices } from './services';

export function useOpenSystemSettings(): () => Promise<void> {
  const { t } = useTranslation();
  const { device, toastStore } = useServices();
  return () =>
    device.application
      .openSystemSettings()
      .catch(() => toastStore.showToast({ kind: 'error', message: t('errors.systemSettings') }));
}
