import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';

import { MENU_TILE_SIZE, MenuRow } from '@/features/shared/MenuRow';
import { ProgressOverlay } from '@/features/shared/ProgressOverlay';
import { useServices } from '@/features/shared/services';
import { useAuthorizeLockValue } from '@/features/shared/useAuthenticate';
import { useBackupImport } from '@/features/shared/useBackupImport';
import { useDialogs } from '@/features/shared/useDialogs';
import { useProgressTask } from '@/features/shared/useProgressTask';
import { useShareFile } from '@/features/shared/useShareFile';
import { createBuiltInNameGetter } from '@/i18n/activityName';
import { useTranslate } from '@/i18n/useTranslate';
import { createBackupFile, createCsvFile } from '@/store/backup';
import { Field } from '@/ui/Field';
import { IconTile } from '@/ui/Icon';
import { ListCard, ListRow } from '@/ui/List';
import { useColors } from '@/ui/theme';

function DeleteAllRow({ exportBackup }: { exportBackup: () => Promise<boolean> }) {
  const t = useTranslate();
  const colors = useColors();
  const { device, store, toastStore } = useServices();
  const { showDialog } = useDialogs();
  const authorizeLockValue = useAuthorizeLockValue();
  const showError = (message: string) => toastStore.showToast({ kind: 'error', message });

  /** After an export it asks again, because the share sheet does not report whether the user saved. */
  async function confirmDeletion(): Promise<boolean> {
    const actionId = await showDialog({
      title: t('deleteAll.title'),
      message: t('deleteAll.message'),
      actions: [
        { id: 'export', label: t('deleteAll.exportFirst') },
        { id: 'delete', label: t('deleteAll.confirm'), isDestructive: true },
      ],
    });
    return actionId === 'export'
      ? (await exportBackup()) && confirmDeletion()
      : actionId === 'delete';
  }

  async function deleteAllData() {
    if (!(await confirmDeletion()) || !(await authorizeLockValue(false))) return;
    await store.deleteAllData().then(
      () => device.files.clearCache().catch(() => showError(t('errors.clearCache'))),
      () => showError(t('errors.write')),
    );
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={Trash}
          color="danger"
          backgroundColor={colors.dangerMuted}
          size={MENU_TILE_SIZE}
        />
      }
      title={t('deleteAll.row')}
      titleColor="danger"
      onPress={deleteAllData}
    />
  );
}

export function DataSection() {
  const t = useTranslate();
  const { device, store } = useServices();
  const [progress, runWithProgress] = useProgressTask();
  const importBackup = useBackupImport(runWithProgress);
  const shareFile = useShareFile();
  const csvNames = {
    getBuiltInName: createBuiltInNameGetter(t),
    deletedActivityName: t('activity.deleted'),
  };

  const exportBackup = () =>
    shareFile(
      runWithProgress(t('backup.exporting'), (onProgress) =>
        createBackupFile(store, device, onProgress),
      ),
    );
  const exportCsv = () =>
    shareFile(
      runWithProgress(t('backup.exporting'), (onProgress) =>
        createCsvFile(store, device, csvNames, onProgress),
      ),
    );

  return (
    <Field isInset label={t('settings.data')}>
      <ListCard>
        <MenuRow icon={Share} title={t('backup.export')} onPress={exportBackup} />
        <MenuRow icon={Download} title={t('backup.import')} onPress={importBackup} />
        <MenuRow icon={FileSpreadsheet} title={t('backup.exportCsv')} onPress={exportCsv} />
        <DeleteAllRow exportBackup={exportBackup} />
      </ListCard>
      <ProgressOverlay progress={progress} />
    </Field>
  );
}
