import { type ActivityChoice, markActivityRecent, resolveActivity } from './activities';
import type { DataAndLog, UpdateContext } from './appData';
import { type DateRange, getEnclosingRange, type IsoDate, MS_PER_MINUTE } from './dates';
import { type Interval, isOverlapping } from './intervals';
import { getById, removeById } from './records';
import type { LogEntry } from './schemas';
import { type DatePart, floorToMinute, splitAtMidnight, type ZoneOffset } from './zonedTime';

export interface EntryInput {
  /** `null` adds an entry. */
  entryId: string | null;
  date: IsoDate;
  /** `null` keeps the activity of the edited entry, which may be deleted. */
  activity: ActivityChoice | null;
  startTime: number;
  zoneOffset: ZoneOffset;
  minutes: number;
}

export function createInterval(startTime: number, minutes: number): Interval {
  const minuteStartTime = floorToMinute(startTime);
  return { startTime: minuteStartTime, endTime: minuteStartTime + minutes * MS_PER_MINUTE };
}

export function getEntryInterval(entry: Pick<LogEntry, 'start' | 'minutes'>): Interval {
  return createInterval(Date.parse(entry.start), entry.minutes);
}

export function findOverlappingEntry(
  entries: readonly LogEntry[],
  input: Pick<EntryInput, 'entryId' | 'startTime' | 'minutes'>,
): LogEntry | undefined {
  const interval = createInterval(input.startTime, input.minutes);
  return entries.find(
    (entry) => entry.id !== input.entryId && isOverlapping(getEntryInterval(entry), interval),
  );
}

export function createEntries(
  parts: readonly DatePart[],
  fields: Pick<LogEntry, 'activityId' | 'source' | 'calendarEventId'>,
  context: UpdateContext,
): LogEntry[] {
  return parts.map((part) => ({ id: context.createId(), ...fields, ...part }));
}

/** Returns the dates that saving `input` changes. */
export function getEntryRange(input: EntryInput): DateRange {
  const parts = splitAtMidnight(input.startTime, input.minutes, input.zoneOffset);
  return getEnclosingRange(
    input.date,
    parts.map((part) => part.date),
  );
}

export function saveEntry(
  { data, log }: DataAndLog,
  input: EntryInput,
  context: UpdateContext,
): DataAndLog {
  if (!Number.isInteger(input.minutes) || input.minutes < 1) {
    throw new RangeError(`minutes must be a positive integer, received ${input.minutes}`);
  }
  const editedEntry = input.entryId === null ? null : getById(log.logEntries, input.entryId);
  if (editedEntry?.source === 'calendar') {
    throw new RangeError(`Entry ${editedEntry.id} has source "calendar" and cannot be edited`);
  }
  const resolved = input.activity && resolveActivity(data, input.activity, context);
  const activityId = resolved?.activityId ?? editedEntry?.activityId;
  if (activityId === undefined) throw new RangeError('activity is required if entryId is null');

  const entries = createEntries(
    splitAtMidnight(input.startTime, input.minutes, input.zoneOffset),
    { activityId, source: editedEntry?.source ?? 'manual', calendarEventId: null },
    context,
  ).map((entry, index) =>
    editedEntry && index === 0 ? { ...entry, id: editedEntry.id, date: editedEntry.date } : entry,
  );
  const otherEntries = log.logEntries.filter((entry) => entry !== editedEntry);
  return {
    data: resolved ? markActivityRecent(resolved.data, activityId) : data,
    log: { ...log, logEntries: [...otherEntries, ...entries] },
  };
}

export function deleteEntry({ data, log }: DataAndLog, { id }: Pick<LogEntry, 'id'>): DataAndLog {
  return { data, log: { ...log, logEntries: removeById(log.logEntries, id) } };
}
