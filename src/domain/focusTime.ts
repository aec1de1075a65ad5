import { MS_PER_MINUTE } from './dates';
import { clipIntervals, getIntervalMs, type Interval } from './intervals';
import { sumBy } from './numbers';
import { groupBy } from './records';
import type { FocusSession } from './schemas';
import { type DatePart, getNextMidnight, getZonedDate, splitAtMidnight } from './zonedTime';

const MAX_OVERRUN_MS = 60 * MS_PER_MINUTE;
const MAX_PLAUSIBLE_DURATION_MS = 8 * 60 * MS_PER_MINUTE;

/** Returns the Unix time at which the current pause began, or `null` while the session runs. */
export function getPausedAt(session: FocusSession): number | null {
  const lastPause = session.pauses.at(-1);
  return lastPause?.endedAt === null ? Date.parse(lastPause.startedAt) : null;
}

export function isPaused(session: FocusSession): boolean {
  return getPausedAt(session) !== null;
}

/** Returns the intervals between the pauses. One in which the clock went backwards is omitted. */
function getRunningIntervals(session: FocusSession, now: number): Interval[] {
  const startTimestamps = [session.startedAt, ...session.pauses.map((pause) => pause.endedAt)];
  return startTimestamps
    .flatMap((startedAt, index) => {
      if (startedAt === null) return [];
      const nextPause = session.pauses[index];
      const endTime = nextPause ? Date.parse(nextPause.startedAt) : now;
      return [{ startTime: Date.parse(startedAt), endTime }];
    })
    .filter((interval) => getIntervalMs(interval) > 0);
}

export function getElapsedMs(session: FocusSession, now: number): number {
  return sumBy(getRunningIntervals(session, now), getIntervalMs);
}

/** Returns the total of the completed pauses, such that elapsed = now − startedAt − pausedMs. */
export function getPausedMs(session: FocusSession): number {
  const completedPauses = session.pauses.filter((pause) => pause.endedAt !== null);
  const lastResumedAt = completedPauses.at(-1)?.endedAt;
  if (!lastResumedAt) return 0;
  const resumeTime = Date.parse(lastResumedAt);
  const elapsedMs = getElapsedMs({ ...session, pauses: completedPauses }, resumeTime);
  return resumeTime - Date.parse(session.startedAt) - elapsedMs;
}

/** Returns the Unix time at which a running session reaches its target, else `null`. */
export function getTargetTime(session: FocusSession): number | null {
  if (session.targetMinutes === null || isPaused(session)) return null;
  return (
    Date.parse(session.startedAt) + getPausedMs(session) + session.targetMinutes * MS_PER_MINUTE
  );
}

/** Returns the Unix time at which the session had run for `minutes`, at the latest its last instant. */
export function getTimeAtElapsed(session: FocusSession, minutes: number, now: number): number {
  let remainingMs = minutes * MS_PER_MINUTE;
  let time = Date.parse(session.startedAt);
  for (const interval of getRunningIntervals(session, now)) {
    if (remainingMs <= getIntervalMs(interval)) return interval.startTime + remainingMs;
    remainingMs -= getIntervalMs(interval);
    time = interval.endTime;
  }
  return time;
}

/** Returns whether the session is so long that the user probably forgot to stop it. */
export function exceedsExpectedDuration(session: FocusSession, now: number): boolean {
  const elapsedMs = getElapsedMs(session, now);
  const targetMs = (session.targetMinutes ?? Infinity) * MS_PER_MINUTE;
  return elapsedMs > MAX_PLAUSIBLE_DURATION_MS || elapsedMs - targetMs > MAX_OVERRUN_MS;
}

function splitIntervalByDate(interval: Interval): Interval[] {
  const intervals: Interval[] = [];
  let { startTime } = interval;
  while (startTime < interval.endTime) {
    const endTime = Math.min(interval.endTime, getNextMidnight(startTime, null));
    intervals.push({ startTime, endTime });
    startTime = endTime;
  }
  return intervals;
}

/**
 * Returns the running time per date up to `endTime`, or nothing if it is under a minute. Rounding
 * the cumulative time makes the parts add up to the rounded total.
 */
export function getSessionParts(
  session: FocusSession,
  now: number,
  endTime = Infinity,
): DatePart[] {
  const intervals = clipIntervals(getRunningIntervals(session, now), {
    startTime: -Infinity,
    endTime,
  });
  if (sumBy(intervals, getIntervalMs) < MS_PER_MINUTE) return [];

  const intervalsByDate = groupBy(intervals.flatMap(splitIntervalByDate), (interval) =>
    getZonedDate(interval.startTime, null),
  );
  const parts: DatePart[] = [];
  let cumulativeMs = 0;
  for (const dateIntervals of intervalsByDate.values()) {
    const previousMinutes = Math.round(cumulativeMs / MS_PER_MINUTE);
    cumulativeMs += sumBy(dateIntervals, getIntervalMs);
    const minutes = Math.round(cumulativeMs / MS_PER_MINUTE) - previousMinutes;
    const startTime = Math.min(...dateIntervals.map((interval) => interval.startTime));
    parts.push(...splitAtMidnight(startTime, minutes));
  }
  return parts;
}
