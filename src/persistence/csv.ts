import { unparse } from 'papaparse';

import { getActivityName } from '@/domain/activities';
import type { GetBuiltInName } from '@/domain/builtInActivities';
import { groupBy } from '@/domain/records';
import type { Activity, LogEntry } from '@/domain/schemas';

import { mapInBatches, type ReportProgress } from './progress';

const COLUMNS = ['date', 'start', 'minutes', 'activity', 'category', 'source'];
const NEWLINE = '\r\n';
const DATES_PER_BATCH = 50;

/** Without it, Excel reads UTF-8 as the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet evaluates a cell with such a prefix. Papa Parse's default pattern stops at a newline. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

export interface CsvNames {
  getBuiltInName: GetBuiltInName;
  deletedActivityName: string;
}

function formatRows(rows: unknown[][]): string {
  return unparse(rows, { escapeFormulae: FORMULA_PATTERN, newline: NEWLINE });
}

function sortByStart(entries: readonly LogEntry[]): LogEntry[] {
  return [...entries].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

/** Returns the log as CSV. `entries` are in date order, and the rows of a date in start order. */
export async function serializeLogCsv(
  entries: readonly LogEntry[],
  activities: readonly Activity[],
  { getBuiltInName, deletedActivityName }: CsvNames,
  reportProgress: ReportProgress,
): Promise<string> {
  const cellsByActivityId = new Map(
    activities.map((activity) => [
      activity.id,
      [getActivityName(activity, getBuiltInName), activity.category],
    ]),
  );
  const createRow = (entry: LogEntry) => [
    entry.date,
    entry.start,
    entry.minutes,
    ...(cellsByActivityId.get(entry.activityId) ?? [deletedActivityName, '']),
    entry.source,
  ];
  const dateTexts = await mapInBatches(
    [...groupBy(entries, (entry) => entry.date).values()],
    DATES_PER_BATCH,
    (dateEntries) => formatRows(sortByStart(dateEntries).map(createRow)),
    reportProgress,
  );
  return BYTE_ORDER_MARK + [formatRows([COLUMNS]), ...dateTexts].join(NEWLINE);
}
