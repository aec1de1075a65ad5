import DatabaseBackup from 'lucide-react-native/icons/database-backup';

import { ProgressOverlay } from '@/features/shared/ProgressOverlay';
import { useAppState, useServices } from '@/features/shared/services';
import { useAuthorize } from '@/features/shared/useAuthenticate';
import { useBackupImport } from '@/features/shared/useBackupImport';
import { useProgressTask } from '@/features/shared/useProgressTask';
import { useShareFile } from '@/features/shared/useShareFile';
import { useTranslate } from '@/i18n/useTranslate';
import { createRawDataFile } from '@/store/backup';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Column } from '@/ui/Stack';

export function RecoveryScreen() {
  const t = useTranslate();
  const { device, store, toastStore } = useServices();
  const isNewerVersion = useAppState((state) => state.status === 'newerVersion');
  const [progress, runWithProgress] = useProgressTask();
  const importBackup = useBackupImport(runWithProgress);
  const shareFile = useShareFile();
  const authorize = useAuthorize();

  async function retryLaunch() {
    await store.launch();
    if (store.getState().status === 'ready') return;
    toastStore.showToast({ kind: 'error', message: t('recovery.retryFailed') });
  }

  // The unreadable settings may have the lock enabled, so the export must not bypass it.
  async function exportRawData() {
    if (await authorize()) await shareFile(createRawDataFile(device));
  }

  return (
    <Screen
      footer={
        <Column gap="sm">
          <Button label={t('common.retry')} onPress={retryLaunch} />
          <Button variant="secondary" label={t('recovery.exportRaw')} onPress={exportRawData} />
          <Button variant="plain" label={t('backup.restore')} onPress={importBackup} />
        </Column>
      }
    >
      <EmptyState
        isError
        icon={DatabaseBackup}
        title={t('recovery.title')}
        message={t(isNewerVersion ? 'recovery.newerMessage' : 'recovery.message')}
      />
      <ProgressOverlay progress={progress} />
    </Screen>
  );
}
