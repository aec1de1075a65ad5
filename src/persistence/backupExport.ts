import type { AppData, History } from '@/domain/appData';
import { SCHEMA_VERSION } from '@/domain/schemas';

import { DATA_COLLECTIONS, HISTORY_COLLECTIONS, parseCollection, parseRecord } from './collections';
import { mapHistoryInBatches } from './historyBatches';
import type { ReportProgress } from './progress';

export const BACKUP_FORMAT = 'free-time-backup';

export interface Backup {
  exportedAt: string;
  data: AppData;
  history: History;
}

function formatMember(name: string, value: unknown): string {
  return `"${name}":${JSON.stringify(value)}`;
}

/**
 * Writes everything except the active focus session. The parsers order the fields, so equal data
 * gives equal text. The file is joined from parts, because one `JSON.stringify` blocks the UI.
 */
export async function serializeBackup(
  { exportedAt, data, history }: Backup,
  reportProgress: ReportProgress,
): Promise<string> {
  const members = [
    formatMember('format', BACKUP_FORMAT),
    formatMember('schemaVersion', SCHEMA_VERSION),
    formatMember('exportedAt', exportedAt),
    ...DATA_COLLECTIONS.filter((name) => name !== 'focusSession').map((name) =>
      formatMember(name, parseCollection(name, data[name])),
    ),
  ];
  const recordTexts = await mapHistoryInBatches(
    (name) => history[name],
    (name, record, index) => JSON.stringify(parseRecord(name, record, index)),
    reportProgress,
  );
  for (const name of HISTORY_COLLECTIONS) members.push(`"${name}":[${recordTexts[name].join()}]`);
  return `{${members.join()}}`;
}
