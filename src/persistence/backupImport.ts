import type { PickedFile } from '@/device/files';
import { countCompletedWeeks, createAchievements } from '@/domain/achievements';
import type { AppData, History } from '@/domain/appData';
import { toIsoDate } from '@/domain/dates';
import { timestampSchema } from '@/domain/fieldSchemas';
import { sumBy } from '@/domain/numbers';
import { createRevision } from '@/domain/revisions';
import { type Counters, DAY_TYPES } from '@/domain/schemas';

import { type Backup, BACKUP_FORMAT } from './backupExport';
import {
  HISTORY_COLLECTIONS,
  type HistoryCollection,
  type HistoryRecord,
  parseCollection,
  parseRecord,
} from './collections';
import { InvalidDataError } from './errors';
import { assertDayFits, assertIntegrity, assertNewKey } from './integrity';
import type { ReportProgress } from './manifest';
import { sortByDate } from './shards';
import { assertArray, assertSupportedVersion, isJsonObject, parseValue } from './validation';

export const MAX_BACKUP_BYTES = 50_000_000;

/** The number of records that are validated between two progress reports. */
const BATCH_SIZES: Record<HistoryCollection, number> = {
  logEntries: 200,
  checkIns: 20,
  dayTypeOverrides: 200,
  planRevisions: 10,
};

const INITIAL_COUNTERS: Counters = {
  finishedFocusCount: 0,
  completedWeeksMet: 0,
  lastCountedWeek: null,
};

type BackupFile = Record<string, unknown>;

function parseFile(text: string): BackupFile {
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch (error) {
    const isCutOff = /^\s*(\{|$)/.test(text);
    throw new InvalidDataError(isCutOff ? 'truncated' : 'wrongFormat', '', { cause: error });
  }
  if (!isJsonObject(file) || file.format !== BACKUP_FORMAT)
    throw new InvalidDataError('wrongFormat');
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
  const totalBatchCount = sumBy(HISTORY_COLLECTIONS, (name) =>
    Math.floor(getRawRecords(file, name).length / BATCH_SIZES[name]),
  );
  let batchCount = 0;

  async function parseRecords<Name extends HistoryCollection>(name: Name) {
    const records: HistoryRecord<Name>[] = [];
    const seenKeys = new Set<string>();
    for (const [index, rawRecord] of getRawRecords(file, name).entries()) {
      const record = parseRecord(name, rawRecord, index);
      const keyedRecord: { id?: string; date: string } = record;
      assertNewKey(seenKeys, keyedRecord.id ?? keyedRecord.date, `${name}[${index}]`);
      records.push(record);
      if (records.length % BATCH_SIZES[name] === 0) {
        batchCount += 1;
        await reportProgress(batchCount / totalBatchCount);
      }
    }
    return records;
  }

  const planRevisions = await parseRecords('planRevisions');
  planRevisions.forEach((revision, index) => {
    for (const dayType of DAY_TYPES) assertDayFits(revision[dayType], `planRevisions[${index}]`);
  });
  return {
    logEntries: await parseRecords('logEntries'),
    checkIns: await parseRecords('checkIns'),
    dayTypeOverrides: await parseRecords('dayTypeOverrides'),
    planRevisions: sortByDate(planRevisions),
  };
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
  const file = parseFile(new TextDecoder().decode(await pickedFile.readBytes()));
  await reportProgress(0);

  const exportedAt = parseValue(timestampSchema, file.exportedAt, 'exportedAt');
  const data = parseData(file);
  const history = await parseHistory(file, reportProgress);
  if (history.planRevisions.length === 0 && data.settings.onboardingDone) {
    history.planRevisions = [createRevision(data, toIsoDate(Date.parse(exportedAt)))];
  }
  const counters = file.counters ? data.counters : deriveCounters({ exportedAt, data, history });
  return { exportedAt, data: { ...data, counters }, history };
}
