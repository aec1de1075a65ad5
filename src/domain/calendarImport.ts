import { isCalendarActivity, resolveActivity } from './activities';
import type { DataAndLog, UpdateContext } from './appData';
import type { CalendarEvent } from './calendarEvent';
import { type DateRange, isInRange, MS_PER_MINUTE } from './dates';
import { getEntryInterval } from './entries';
import {
  clipIntervals,
  getIntervalMinutes,
  isOverlapping,
  mergeIntervals,
  toInterval,
} from './intervals';
import { roundToStep } from './numbers';
import type { Activity, LogEntry } from './schemas';
import { type DatePart, splitAtMidnight } from './zonedTime';

/** Merged busy time on one date. */
export interface BusyPart extends DatePart {
  /** The ID of the first merged event. */
  calendarEventId: string;
  /** For the preview only: titles are never stored. */
  titles: string[];
}

export interface BusyTime {
  week: DateRange;
  parts: BusyPart[];
  skippedCount: number;
}

export interface CalendarChanges {
  addedParts: BusyPart[];
  removedEntries: LogEntry[];
}

function isBusy(event: CalendarEvent): boolean {
  const hasValidEnd = event.endTime > event.startTime;
  return hasValidEnd && !event.isAllDay && !event.isFree && !event.isCancelled && !event.isDeclined;
}

/** Skips the events that are not busy, clips to `week`, merges overlaps and splits at midnight. */
export function getBusyTime(events: readonly CalendarEvent[], week: DateRange): BusyTime {
  const busyEvents = events
    .filter(isBusy)
    .map((event) => ({
      ...event,
      startTime: roundToStep(event.startTime, MS_PER_MINUTE),
      endTime: roundToStep(event.endTime, MS_PER_MINUTE),
    }))
    .sort((a, b) => a.startTime - b.startTime);
  const parts = mergeIntervals(clipIntervals(busyEvents, toInterval(week))).flatMap((interval) =>
    splitAtMidnight(interval.startTime, getIntervalMinutes(interval)).map((part) => {
      const partInterval = getEntryInterval(part);
      const titles = busyEvents
        .filter((event) => event.title !== '' && isOverlapping(event, partInterval))
        .map((event) => event.title);
      return { ...part, calendarEventId: interval.id, titles: [...new Set(titles)] };
    }),
  );
  return { week, parts, skippedCount: events.length - busyEvents.length };
}

/** Returns what makes the week's calendar entries equal to `busyTime`. */
export function getCalendarChanges(
  entries: readonly LogEntry[],
  activities: readonly Activity[],
  { week, parts }: BusyTime,
): CalendarChanges {
  const calendarActivityId = activities.find(isCalendarActivity)?.id;
  const unmatchedEntries = new Set(
    entries.filter((entry) => entry.source === 'calendar' && isInRange(entry.date, week)),
  );
  const addedParts: BusyPart[] = [];
  for (const part of parts) {
    const match = [...unmatchedEntries].find(
      (entry) =>
        entry.activityId === calendarActivityId &&
        entry.minutes === part.minutes &&
        Date.parse(entry.start) === Date.parse(part.start),
    );
    if (match) unmatchedEntries.delete(match);
    else addedParts.push(part);
  }
  return { addedParts, removedEntries: [...unmatchedEntries] };
}

export function importCalendarEntries(
  { data, log }: DataAndLog,
  busyTime: BusyTime,
  context: UpdateContext,
): DataAndLog {
  const { addedParts, removedEntries } = getCalendarChanges(
    log.logEntries,
    data.activities,
    busyTime,
  );
  const keptEntries = log.logEntries.filter((entry) => !removedEntries.includes(entry));
  if (addedParts.length === 0) return { data, log: { ...log, logEntries: keptEntries } };

  const resolved = resolveActivity(data, { kind: 'builtIn', builtInKey: 'calendarBusy' }, context);
  const addedEntries = addedParts.map(({ date, start, minutes, calendarEventId }): LogEntry => ({
    id: context.createId(),
    activityId: resolved.activityId,
    date,
    start,
    minutes,
    source: 'calendar',
    calendarEventId,
  }));
  return { data: resolved.data, log: { ...log, logEntries: [...keptEntries, ...addedEntries] } };
}
