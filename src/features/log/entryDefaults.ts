import {
  type IsoDate,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toIsoDate,
  toLocalDate,
} from '@/domain/dates';
import { type EntryInput, getEntryInterval } from '@/domain/entries';
import { roundToStep } from '@/domain/numbers';
import type { LogEntry } from '@/domain/schemas';
import { getZonedDate, getZoneOffset } from '@/domain/zonedTime';
import { parseIntegerParam } from '@/features/shared/navigation';

const DEFAULT_MINUTES = 60;
const DEFAULT_START_MINUTE_OF_DAY = 9 * 60;
const START_STEP_MS = 5 * MS_PER_MINUTE;
const MAX_TIME = Date.UTC(9999, 0);

export type EntryTimes = Pick<EntryInput, 'startTime' | 'zoneOffset' | 'minutes'>;

export interface GapParams {
  startTime?: string;
  minutes?: string;
  zoneOffset?: string;
}

export function getEntryTimes({ start, minutes }: LogEntry): EntryTimes {
  return { startTime: Date.parse(start), zoneOffset: getZoneOffset(start), minutes };
}

/** Returns the times of the gap that the route names, or `null` unless they are valid. */
export function parseGapParams(params: GapParams): EntryTimes | null {
  const startTime = parseIntegerParam(params.startTime, 0, MAX_TIME);
  const minutes = parseIntegerParam(params.minutes, 1, MINUTES_PER_DAY);
  const zoneOffset = parseIntegerParam(params.zoneOffset, 1 - MINUTES_PER_DAY, MINUTES_PER_DAY - 1);
  return startTime === null || minutes === null ? null : { startTime, zoneOffset, minutes };
}

/** Returns the past hour for today. On another date, an hour after the last entry, or from 9:00. */
export function getDefaultTimes(
  date: IsoDate,
  entries: readonly LogEntry[],
  now: number,
): EntryTimes {
  const times = { zoneOffset: null, minutes: DEFAULT_MINUTES };
  if (date === toIsoDate(now)) {
    const hourAgo = roundToStep(now - DEFAULT_MINUTES * MS_PER_MINUTE, START_STEP_MS);
    return { ...times, startTime: Math.max(hourAgo, toLocalDate(date).getTime()) };
  }
  const endTimes = entries
    .map((entry) => getEntryInterval(entry).endTime)
    .filter((endTime) => getZonedDate(endTime, null) === date);
  const morningTime = toLocalDate(date, DEFAULT_START_MINUTE_OF_DAY).getTime();
  return { ...times, startTime: endTimes.length > 0 ? Math.max(...endTimes) : morningTime };
}
