import { sumBy } from '@/domain/numbers';

import { HISTORY_COLLECTIONS, type HistoryCollection } from './collections';
import { mapInBatches, type ReportProgress, scaleProgress } from './progress';

/** The number of records that take a few milliseconds to validate without a JIT compiler. */
const BATCH_SIZES: Record<HistoryCollection, number> = {
  logEntries: 500,
  checkIns: 100,
  dayTypeOverrides: 500,
  planRevisions: 50,
};

/** Maps the records of each history collection, and reports the fraction of all records. */
export async function mapHistoryInBatches<Result>(
  getRecords: (name: HistoryCollection) => readonly unknown[],
  mapRecord: (name: HistoryCollection, record: unknown, index: number) => Result,
  reportProgress: ReportProgress,
): Promise<Record<HistoryCollection, Result[]>> {
  const totalCount = sumBy(HISTORY_COLLECTIONS, (name) => getRecords(name).length);
  const results = {} as Record<HistoryCollection, Result[]>;
  let doneCount = 0;
  for (const name of HISTORY_COLLECTIONS) {
    const records = getRecords(name);
    const start = doneCount / totalCount;
    doneCount += records.length;
    results[name] = await mapInBatches(
      records,
      BATCH_SIZES[name],
      (record, index) => mapRecord(name, record, index),
      scaleProgress(reportProgress, start, doneCount / totalCount),
    );
  }
  return results;
}
