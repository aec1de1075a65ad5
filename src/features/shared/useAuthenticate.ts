import { useTranslation } from 'react-i18next';

import type { AuthenticationResult } from '@/device/authentication';

import { useServices } from './services';

export function useAuthenticate(): () => Promise<AuthenticationResult> {
  const { t } = useTranslation();
  const { lockStore } = useServices();
  return () =>
    lockStore.authenticate({ message: t('lock.prompt'), cancelLabel: t('common.cancel') });
}
