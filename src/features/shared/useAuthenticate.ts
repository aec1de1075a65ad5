import type { AuthenticationResult } from '@/device/authentication';
import { useTranslate } from '@/i18n/useTranslate';

import { useServices } from './services';

export function useAuthenticate(): () => Promise<AuthenticationResult> {
  const t = useTranslate();
  const { lockStore } = useServices();
  return () =>
    lockStore.authenticate({ message: t('lock.prompt'), cancelLabel: t('common.cancel') });
}
