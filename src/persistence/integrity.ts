import type { AppData } from '@/domain/appData';
import { getFreeMinutes, isBlockOfDay } from '@/domain/plan';
import { DAY_TYPES, SCHEDULES } from '@/domain/schemas';

import { InvalidDataError } from './errors';

/** Throws if `seenKeys` contains `key`, else adds it. */
export function assertNewKey(seenKeys: Set<string>, key: string, path: string): void {
  if (seenKeys.has(key)) throw new InvalidDataError('duplicateId', path);
  seenKeys.add(key);
}

export function assertDayFits(blocks: readonly { minutes: number }[], path: string): void {
  if (getFreeMinutes(blocks) < 0) throw new InvalidDataError('dayOverflow', path);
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
