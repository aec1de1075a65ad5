import type { AuthenticationResult } from '@/device/authentication';
import { useTranslate } from '@/i18n/useTranslate';

import { useServices } from './services';

/** Returns the function that shows the prompt. It reports "unavailable" on a device with no passcode. */
export function useAuthenticate(): () => Promise<AuthenticationResult | 'unavailable'> {
  const t = useTranslate();
  const { device, lockStore } = useServices();
  return async () => {
    const method = await device.authentication.getMethod().catch(() => null);
    if (method === 'none') return 'unavailable';
    return lockStore.authenticate({ message: t('lock.prompt'), cancelLabel: t('common.cancel') });
  };
}

/** Returns the function that resolves to whether the user may proceed with a protected operation. */
export function useAuthorize(): () => Promise<boolean> {
  const t = useTranslate();
  const { toastStore } = useServices();
  const authenticate = useAuthenticate();
  return async () => {
    const result = await authenticate();
    if (result === 'failed') toastStore.showToast({ kind: 'error', message: t('lock.failed') });
    return result === 'success' || result === 'unavailable';
  };
}

/** Like `useAuthorize`, for an operation that sets the lock. It prompts only if the value changes. */
export function useAuthorizeLockValue(): (biometricLock: boolean) => Promise<boolean> {
  const { store } = useServices();
  const authorize = useAuthorize();
  return async (biometricLock) =>
    biometricLock === store.getState().data.settings.biometricLock || authorize();
}
