import type { AppData } from '@/domain/appData';
import { MINUTES_PER_DAY } from '@/domain/dates';
import { isBlockOfDay, sumMinutes } from '@/domain/plan';
import { DAY_TYPES, SCHEDULES } from '@/domain/schemas';

import type { HistoryRecord } from './collections';
import { InvalidDataError } from './errors';

/** A check-in covers elapsed time, and clocks go back by up to 2 hours. */
const LONGEST_DAY_MINUTES = MINUTES_PER_DAY + 120;

/** Throws if `seenKeys` contains `key`, else adds it. */
export function assertNewKey(seenKeys: Set<string>, key: string, path: string): void {
  if (seenKeys.has(key)) throw new InvalidDataError('duplicateId', path);
  seenKeys.add(key);
}

function assertDayFits(
  items: readonly { minutes: number }[],
  path: string,
  maxMinutes = MINUTES_PER_DAY,
): void {
  if (sumMinutes(items) > maxMinutes) throw new InvalidDataError('dayOverflow', path);
}

/** Checks the day totals of a plan revision or a check-in. */
export function assertRecordFits(record: HistoryRecord, path: string): void {
  if ('activities' in record) assertDayFits(record.activities, path, LONGEST_DAY_MINUTES);
  if ('weekday' in record) DAY_TYPES.forEach((dayType) => assertDayFits(record[dayType], path));
}

/** Checks the rules that span several records, which the schemas cannot express. */
export function assertIntegrity(data: AppData): void {
  for (const name of ['activities', 'planBlocks', 'scenarios', 'achievements'] as const) {
    const seenIds = new Set<string>();
    data[name].forEach(({ id }, index) => assertNewKey(seenIds, id, `${name}[${index}]`));
  }
  const activityIds = new Set(data.activities.map((activity) => activity.id));
  for (const name of ['planBlocks', 'scenarios', 'workDeductions'] as const) {
    const index = data[name].findIndex((record) => !activityIds.has(record.activityId));
    if (index >= 0) throw new InvalidDataError('missingActivity', `${name}[${index}]`);
  }
  for (const schedule of SCHEDULES) {
    for (const dayType of DAY_TYPES) {
      const blocks = data.planBlocks.filter((block) => isBlockOfDay(block, { schedule, dayType }));
      assertDayFits(blocks, `planBlocks (${schedule}, ${dayType})`);
    }
  }
}
