import type { AppData, History } from '@/domain/appData';
import { SCHEMA_VERSION } from '@/domain/schemas';

import { DATA_COLLECTIONS, DATA_SCHEMAS, HISTORY_COLLECTIONS, RECORD_SCHEMAS } from './collections';
import { pickFields } from './validation';

export const BACKUP_FORMAT = 'free-time-backup';

export interface Backup {
  exportedAt: string;
  data: AppData;
  history: History;
}

/** Writes everything except the active focus session. Equal data gives equal text. */
export function serializeBackup({ exportedAt, data, history }: Backup): string {
  const file: Record<string, unknown> = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
  };
  for (const name of DATA_COLLECTIONS) {
    if (name !== 'focusSession') file[name] = pickFields(DATA_SCHEMAS[name], data[name]);
  }
  for (const name of HISTORY_COLLECTIONS) {
    file[name] = history[name].map((record) => pickFields(RECORD_SCHEMAS[name], record));
  }
  return JSON.stringify(file);
}
