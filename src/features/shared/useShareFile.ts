import type { TextFile } from '@/device/files';
import { useTranslate } from '@/i18n/useTranslate';

import { useServices } from './services';

/** Returns the function that opens the share sheet. It reports no success, which the system hides. */
export function useShareFile(): (pendingFile: Promise<TextFile>) => Promise<boolean> {
  const t = useTranslate();
  const { device, toastStore } = useServices();
  return (pendingFile) =>
    pendingFile
      .then((file) => device.files.shareFile(file))
      .then(
        () => true,
        () => {
          toastStore.showToast({ kind: 'error', message: t('errors.export') });
          return false;
        },
      );
}
