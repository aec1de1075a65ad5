import { toIsoDate } from '@/domain/dates';
import { useTranslate } from '@/i18n/useTranslate';
import { type Backup, importBackup, InvalidDataError, readBackupFile } from '@/store/backup';

import { useServices } from './services';
import { useAuthorizeLockValue } from './useAuthenticate';
import { useDialogs } from './useDialogs';
import { useFormatters } from './useFormatters';
import type { RunWithProgress } from './useProgressTask';

/** Returns the function that picks, validates, confirms and imports a backup. */
export function useBackupImport(runWithProgress: RunWithProgress): () => Promise<void> {
  const t = useTranslate();
  const { device, store, lockStore, toastStore } = useServices();
  const { showDialog, requestConfirmation } = useDialogs();
  const authorizeLockValue = useAuthorizeLockValue();
  const { formatDate, formatNumber } = useFormatters();

  /** The time in the file picker can exceed the lock's timeout. */
  function waitUntilUnlocked(): Promise<void> {
    return new Promise((resolve) => {
      if (!lockStore.getState().isLocked) return resolve();
      const unsubscribe = lockStore.subscribe(({ isLocked }) => {
        if (isLocked) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function pickBackup(): Promise<Backup | null> {
    const file = await device.files.pickFile();
    if (!file) return null;
    return runWithProgress(t('backup.checking'), (onProgress) => readBackupFile(file, onProgress));
  }

  async function reportReadFailure(error: unknown): Promise<null> {
    await waitUntilUnlocked();
    if (error instanceof InvalidDataError) {
      const message = t(`backup.cause.${error.reason}`, { path: error.path });
      await showDialog({
        title: t('backup.incompatible'),
        message,
        actions: [],
        cancelLabel: t('common.ok'),
      });
    } else {
      toastStore.showToast({ kind: 'error', message: t('errors.fileRead') });
    }
    return null;
  }

  function confirmImport({ exportedAt, data, history }: Backup): Promise<boolean> {
    const message = t('backup.summary', {
      date: formatDate(toIsoDate(Date.parse(exportedAt)), 'medium'),
      activities: formatNumber(data.activities.length),
      blocks: formatNumber(data.planBlocks.length),
      entries: formatNumber(history.logEntries.length),
      checkIns: formatNumber(history.checkIns.length),
      scenarios: formatNumber(data.scenarios.length),
    });
    return requestConfirmation({
      title: t('backup.confirmTitle'),
      message,
      confirmLabel: t('backup.confirm'),
      isDestructive: true,
    });
  }

  async function commitBackup(backup: Backup): Promise<void> {
    await runWithProgress(t('backup.importing'), (onProgress) =>
      importBackup(store, backup, onProgress),
    );
    // The backup can change the language, to which `t` of this render is still bound.
    const lng = backup.data.settings.language;
    toastStore.showToast({ kind: 'success', message: t('backup.imported', { lng }) });
  }

  return async () => {
    const backup = await pickBackup().catch(reportReadFailure);
    await waitUntilUnlocked();
    if (!backup || !(await confirmImport(backup))) return;
    if (!(await authorizeLockValue(backup.data.settings.biometricLock))) return;
    await commitBackup(backup).catch(() =>
      toastStore.showToast({ kind: 'error', message: t('errors.import') }),
    );
  };
}
