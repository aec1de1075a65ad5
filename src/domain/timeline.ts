import { getEntryInterval } from './entries';
import { getIntervalMinutes, type Interval, mergeIntervals } from './intervals';
import type { LogEntry } from './schemas';
import { getZoneOffset, type ZoneOffset } from './zonedTime';

const MIN_GAP_MINUTES = 15;

/** A row of the Log: an entry, or a gap if `entry` is `null`. */
export interface TimelineItem extends Interval {
  zoneOffset: ZoneOffset;
  entry: LogEntry | null;
}

export function toTimelineItem(entry: LogEntry): TimelineItem {
  return { ...getEntryInterval(entry), zoneOffset: getZoneOffset(entry.start), entry };
}

/** Returns the entries of one date and each gap of 15 minutes or more between them, latest first. */
export function buildTimeline(entries: readonly LogEntry[]): TimelineItem[] {
  const entryItems = entries.map(toTimelineItem);
  const coveredItems = mergeIntervals(entryItems);
  const gapItems = coveredItems.flatMap((item, index) => {
    const nextItem = coveredItems[index + 1];
    if (!nextItem) return [];
    const gap = { ...item, startTime: item.endTime, endTime: nextItem.startTime, entry: null };
    return getIntervalMinutes(gap) >= MIN_GAP_MINUTES ? [gap] : [];
  });
  return [...entryItems, ...gapItems].sort((a, b) => b.startTime - a.startTime);
}
