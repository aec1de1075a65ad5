import { array, type Schema } from 'yup';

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

import { parseValue } from './validation';

export type DataCollection = keyof AppData;
export type HistoryCollection = keyof History;
export type HistoryRecord<Name extends HistoryCollection = HistoryCollection> =
  History[Name][number];

/** The schema of each collection that is stored as one value. */
export const DATA_SCHEMAS: { [Name in DataCollection]: Schema<AppData[Name]> } = {
  activities: array(activitySchema).defined(),
  planBlocks: array(planBlockSchema).defined(),
  scenarios: array(scenarioSchema).defined(),
  goal: goalSchema,
  achievements: array(achievementSchema).defined(),
  settings: settingsSchema,
  counters: countersSchema,
  workDeductions: array(workDeductionSchema).defined(),
  recentActivityIds: array(idSchema).defined(),
  focusSession: focusSessionSchema.nullable(),
};

/** The schema of one record of each collection that is sharded by month. */
export const RECORD_SCHEMAS: { [Name in HistoryCollection]: Schema<HistoryRecord<Name>> } = {
  logEntries: logEntrySchema,
  checkIns: checkInSchema,
  dayTypeOverrides: dayTypeOverrideSchema,
  planRevisions: planRevisionSchema,
};

export const DATA_COLLECTIONS = Object.keys(DATA_SCHEMAS) as DataCollection[];
export const HISTORY_COLLECTIONS = Object.keys(RECORD_SCHEMAS) as HistoryCollection[];
export const LOG_COLLECTIONS = ['logEntries', 'checkIns', 'dayTypeOverrides'] as const;

export function parseCollection<Name extends DataCollection>(
  name: Name,
  value: unknown,
): AppData[Name] {
  return parseValue(DATA_SCHEMAS[name], value, name);
}

export function parseRecord<Name extends HistoryCollection>(
  name: Name,
  value: unknown,
  index: number,
): HistoryRecord<Name> {
  return parseValue(RECORD_SCHEMAS[name], value, `${name}[${index}]`);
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
