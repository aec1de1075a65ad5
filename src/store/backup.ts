import type { Device } from '@/device/device';
import type { PickedFile } from '@/device/files';
import { toIsoDate } from '@/domain/dates';
import { type Backup, serializeBackup } from '@/persistence/backupExport';
import { readBackup } from '@/persistence/backupImport';
import { type CsvNames, serializeLogCsv } from '@/persistence/csv';
import { exportRawValues } from '@/persistence/manifest';
import { scaleProgress } from '@/persistence/progress';

import type { AppStore } from './appStore';
import { createYieldingReporter } from './progress';

export type { Backup } from '@/persistence/backupExport';
export { InvalidDataError } from '@/persistence/errors';

type OnProgress = (fraction: number) => void;

function getFileName({ clock }: Pick<Device, 'clock'>, baseName: string, extension: string) {
  return `free-time-${baseName}-${toIsoDate(clock.getTime())}.${extension}`;
}

/** An export reads in the first half of its progress, and serializes in the second. */
function createExportReporters(onProgress: OnProgress) {
  const reportProgress = createYieldingReporter(onProgress);
  return {
    reportReading: scaleProgress(reportProgress, 0, 0.5),
    reportSerializing: scaleProgress(reportProgress, 0.5, 1),
  };
}

export async function createBackupFile(
  store: AppStore,
  device: Pick<Device, 'clock'>,
  onProgress: OnProgress,
) {
  const { reportReading, reportSerializing } = createExportReporters(onProgress);
  const content = await store.readAllData(reportReading);
  const exportedAt = new Date(device.clock.getTime()).toISOString();
  return {
    name: getFileName(device, 'backup', 'json'),
    mimeType: 'application/json',
    content: await serializeBackup({ exportedAt, ...content }, reportSerializing),
  } as const;
}

export async function createCsvFile(
  store: AppStore,
  device: Pick<Device, 'clock'>,
  names: CsvNames,
  onProgress: OnProgress,
) {
  const { reportReading, reportSerializing } = createExportReporters(onProgress);
  const { data, history } = await store.readAllData(reportReading);
  return {
    name: getFileName(device, 'log', 'csv'),
    mimeType: 'text/csv',
    content: await serializeLogCsv(history.logEntries, data.activities, names, reportSerializing),
  } as const;
}

export async function createRawDataFile(device: Pick<Device, 'clock' | 'storage'>) {
  return {
    name: getFileName(device, 'raw-data', 'json'),
    mimeType: 'application/json',
    content: await exportRawValues(device.storage),
  } as const;
}

/** Validates a picked file and releases it. Rejects with an `InvalidDataError` that names the cause. */
export function readBackupFile(file: PickedFile, onProgress: OnProgress): Promise<Backup> {
  return readBackup(file, createYieldingReporter(onProgress)).finally(() => file.release());
}

export function importBackup(store: AppStore, backup: Backup, onProgress: OnProgress) {
  return store.replaceAllData(backup, createYieldingReporter(onProgress));
}
