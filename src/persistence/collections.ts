import { array } from 'yup';

import type { AppData, History } from '@/domain/appData';
import { idSchema } from '@/domain/fieldSchemas';
import {
  achievementSchema,
  activitySchema,
  checkInSchema,
  countersSchema,
  dayTypeOverrideSchema,
  focusSessionSchema,
  goalSchema,
  logEntrySchema,
  planBlockSchema,
  planRevisionSchema,
  scenarioSchema,
  settingsSchema,
  workDeductionSchema,
} from '@/domain/schemas';

import { createParser, type Parser } from './validation';

export type DataCollection = keyof AppData;
export type HistoryCollection = keyof History;
export type HistoryRecord<Name extends HistoryCollection = HistoryCollection> =
  History[Name][number];

/** The parser of each collection that is stored as one value. */
const DATA_PARSERS: { [Name in DataCollection]: Parser<AppData[Name]> } = {
  activities: createParser(array(activitySchema).defined()),
  planBlocks: createParser(array(planBlockSchema).defined()),
  scenarios: createParser(array(scenarioSchema).defined()),
  goal: createParser(goalSchema),
  achievements: createParser(array(achievementSchema).defined()),
  settings: createParser(settingsSchema),
  counters: createParser(countersSchema),
  workDeductions: createParser(array(workDeductionSchema).defined()),
  recentActivityIds: createParser(array(idSchema).defined()),
  focusSession: createParser(focusSessionSchema.nullable()),
};

/** The parser of one record of each collection that is sharded by month. */
const RECORD_PARSERS: { [Name in HistoryCollection]: Parser<HistoryRecord<Name>> } = {
  logEntries: createParser(logEntrySchema),
  checkIns: createParser(checkInSchema),
  dayTypeOverrides: createParser(dayTypeOverrideSchema),
  planRevisions: createParser(planRevisionSchema),
};

export const DATA_COLLECTIONS = Object.keys(DATA_PARSERS) as DataCollection[];
export const HISTORY_COLLECTIONS = Object.keys(RECORD_PARSERS) as HistoryCollection[];
export const LOG_COLLECTIONS = ['logEntries', 'checkIns', 'dayTypeOverrides'] as const;

export function parseCollection<Name extends DataCollection>(
  name: Name,
  value: unknown,
): AppData[Name] {
  return DATA_PARSERS[name](value, name);
}

export function parseRecord<Name extends HistoryCollection>(
  name: Name,
  value: unknown,
  index: number,
): HistoryRecord<Name> {
  return RECORD_PARSERS[name](value, `${name}[${index}]`);
}

/** Builds a `History` from the records of each collection. */
export function createHistory(
  getRecords: <Name extends HistoryCollection>(name: Name) => HistoryRecord<Name>[],
): History {
  return {
    logEntries: getRecords('logEntries'),
    checkIns: getRecords('checkIns'),
    dayTypeOverrides: getRecords('dayTypeOverrides'),
    planRevisions: getRecords('planRevisions'),
  };
}
