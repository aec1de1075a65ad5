import { unparse } from 'papaparse';

import { getActivityName } from '@/domain/activities';
import type { GetBuiltInName } from '@/domain/builtInActivities';
import type { Activity, LogEntry } from '@/domain/schemas';

const COLUMNS = ['date', 'start', 'minutes', 'activity', 'category', 'source'];

/** Without it, Excel reads UTF-8 as the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet evaluates a cell with such a prefix. Papa Parse's default pattern stops at a newline. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

export interface CsvNames {
  getBuiltInName: GetBuiltInName;
  deletedActivityName: string;
}

/** Returns the log as CSV, in chronological order. */
export function serializeLogCsv(
  entries: readonly LogEntry[],
  activities: readonly Activity[],
  { getBuiltInName, deletedActivityName }: CsvNames,
): string {
  const cellsByActivityId = new Map(
    activities.map((activity) => [
      activity.id,
      [getActivityName(activity, getBuiltInName), activity.category],
    ]),
  );
  const rows = entries
    .map((entry) => ({ entry, startTime: Date.parse(entry.start) }))
    .sort((a, b) => a.startTime - b.startTime)
    .map(({ entry }) => [
      entry.date,
      entry.start,
      entry.minutes,
      ...(cellsByActivityId.get(entry.activityId) ?? [deletedActivityName, '']),
      entry.source,
    ]);
  return BYTE_ORDER_MARK + unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
