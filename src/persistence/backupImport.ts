import type { PickedFile } from '@/device/files';
import { countCompletedWeeks, createAchievements } from '@/domain/achievements';
import type { AppData, History } from '@/domain/appData';
import { toIsoDate } from '@/domain/dates';
import { timestampSchema } from '@/domain/fieldSchemas';
import { createRevision } from '@/domain/revisions';
import type { Counters } from '@/domain/schemas';

import { type Backup, BACKUP_FORMAT } from './backupExport';
import { type HistoryCollection, parseCollection, parseRecord } from './collections';
import { InvalidDataError } from './errors';
import { mapHistoryInBatches } from './historyBatches';
import { assertIntegrity, assertNewKey, assertRecordFits } from './integrity';
import type { ReportProgress } from './progress';
import { isJsonObject } from './schemaCompiler';
import { sortByDate } from './shards';
import { assertArray, assertSupportedVersion, createParser } from './validation';

const MAX_BACKUP_BYTES = 50_000_000;

const parseTimestamp = createParser(timestampSchema);

const INITIAL_COUNTERS: Counters = {
  finishedFocusCount: 0,
  completedWeeksMet: 0,
  lastCountedWeek: null,
};

type BackupFile = Record<string, unknown>;

function decodeFile(bytes: Uint8Array): string {
  try {
    // Without `fatal`, a file in another encoding imports with its accented letters replaced.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new InvalidDataError('wrongFormat', '', { cause: error });
  }
}

function parseFile(text: string): BackupFile {
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch (error) {
    const isTruncated = /^\s*(\{|$)/.test(text);
    throw new InvalidDataError(isTruncated ? 'truncated' : 'wrongFormat', '', { cause: error });
  }
  if (!isJsonObject(file) || file.format !== BACKUP_FORMAT) {
    throw new InvalidDataError('wrongFormat');
  }
  assertSupportedVersion(file.schemaVersion);
  return file;
}

function parseData(file: BackupFile): AppData {
  const data: AppData = {
    activities: parseCollection('activities', file.activities),
    planBlocks: parseCollection('planBlocks', file.planBlocks),
    scenarios: parseCollection('scenarios', file.scenarios),
    goal: parseCollection('goal', file.goal),
    achievements: parseCollection('achievements', file.achievements),
    settings: parseCollection('settings', file.settings),
    counters: parseCollection('counters', file.counters ?? INITIAL_COUNTERS),
    workDeductions: parseCollection('workDeductions', file.workDeductions ?? []),
    recentActivityIds: parseCollection('recentActivityIds', file.recentActivityIds ?? []),
    focusSession: null,
  };
  assertIntegrity(data);
  return { ...data, achievements: createAchievements(data.achievements) };
}

function getRawRecords(file: BackupFile, name: HistoryCollection): unknown[] {
  const records = name === 'logEntries' ? file[name] : (file[name] ?? []);
  assertArray(records, name);
  return records;
}

async function parseHistory(file: BackupFile, reportProgress: ReportProgress): Promise<History> {
  const seenKeys = new Set<string>();
  const records = await mapHistoryInBatches(
    (name) => getRawRecords(file, name),
    (name, rawRecord, index) => {
      const record = parseRecord(name, rawRecord, index);
      const path = `${name}[${index}]`;
      assertNewKey(seenKeys, `${name}/${'id' in record ? record.id : record.date}`, path);
      assertRecordFits(record, path);
      return record;
    },
    reportProgress,
  );
  const history = records as History;
  return { ...history, planRevisions: sortByDate(history.planRevisions) };
}

/** Derives the counters of a file that has none from its entries and revisions. */
function deriveCounters({ exportedAt, data, history }: Backup): Counters {
  const finishedFocusCount = history.logEntries.filter((entry) => entry.source === 'focus').length;
  return countCompletedWeeks(
    { ...INITIAL_COUNTERS, finishedFocusCount },
    history.planRevisions,
    toIsoDate(Date.parse(exportedAt)),
    data.settings.weekStart,
  );
}

/** Returns the validated content of a backup file, or throws an `InvalidDataError`. */
export async function readBackup(
  pickedFile: Pick<PickedFile, 'byteCount' | 'readBytes'>,
  reportProgress: ReportProgress,
): Promise<Backup> {
  if (pickedFile.byteCount > MAX_BACKUP_BYTES) throw new InvalidDataError('tooLarge');
  const file = parseFile(decodeFile(await pickedFile.readBytes()));
  await reportProgress(0);

  const exportedAt = parseTimestamp(file.exportedAt, 'exportedAt');
  const data = parseData(file);
  const history = await parseHistory(file, reportProgress);
  if (history.planRevisions.length === 0 && data.settings.onboardingDone) {
    history.planRevisions = [createRevision(data, toIsoDate(Date.parse(exportedAt)))];
  }
  const counters = file.counters ? data.counters : deriveCounters({ exportedAt, data, history });
  return { exportedAt, data: { ...data, counters }, history };
}
