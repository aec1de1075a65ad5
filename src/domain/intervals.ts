import { type DateRange, MINUTES_PER_DAY, MS_PER_MINUTE, toLocalDate } from './dates';

/** Unix times in milliseconds. `endTime` is exclusive. */
export interface Interval {
  startTime: number;
  endTime: number;
}

export function getIntervalMs({ startTime, endTime }: Interval): number {
  return Math.max(0, endTime - startTime);
}

export function getIntervalMinutes(interval: Interval): number {
  return Math.round(getIntervalMs(interval) / MS_PER_MINUTE);
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startTime < second.endTime && second.startTime < first.endTime;
}

export function toInterval({ from, to }: DateRange): Interval {
  return {
    startTime: toLocalDate(from).getTime(),
    endTime: toLocalDate(to, MINUTES_PER_DAY).getTime(),
  };
}

/** Returns the non-empty parts of `intervals` that lie inside `bounds`. */
export function clipIntervals<T extends Interval>(intervals: readonly T[], bounds: Interval): T[] {
  return intervals
    .map((interval) => ({
      ...interval,
      startTime: Math.max(interval.startTime, bounds.startTime),
      endTime: Math.min(interval.endTime, bounds.endTime),
    }))
    .filter((interval) => getIntervalMs(interval) > 0);
}

/** Returns sorted, disjoint intervals. A merged interval keeps the other fields of its first member. */
export function mergeIntervals<T extends Interval>(intervals: readonly T[]): T[] {
  const merged: T[] = [];
  for (const interval of [...intervals].sort((a, b) => a.startTime - b.startTime)) {
    const previous = merged.at(-1);
    if (previous && interval.startTime < previous.endTime) {
      previous.endTime = Math.max(previous.endTime, interval.endTime);
    } else {
      merged.push({ ...interval });
    }
  }
  return merged;
}

export function getUnionMinutes(intervals: readonly Interval[]): number {
  return mergeIntervals(intervals).reduce((sum, interval) => sum + getIntervalMinutes(interval), 0);
}
