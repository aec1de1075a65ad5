import { listUserActivities } from './activities';
import type { AppData } from './appData';
import {
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
  type IsoDate,
  shiftDate,
  toIsoDate,
  type WeekStart,
} from './dates';
import { getPlan, isGoalMet } from './plan';
import { createRevision, findRevision } from './revisions';
import {
  type Achievement,
  ACHIEVEMENT_KINDS,
  type AchievementKind,
  type Counters,
  type PlanRevision,
} from './schemas';

const THRESHOLDS: Record<AchievementKind, readonly number[]> = {
  activities: [3, 5, 10],
  focus: [1, 10, 50],
  weekly_goal: [1, 4],
};

/** From the first date of a week to the middle of the next, which both week starts share. */
const DAYS_TO_NEXT_MIDWEEK = 10;

/** Returns the eight badges, with the unlock dates of `saved`, matched by kind and threshold. */
export function createAchievements(saved: readonly Achievement[]): Achievement[] {
  return ACHIEVEMENT_KINDS.flatMap((kind) =>
    THRESHOLDS[kind].map((threshold) => {
      const match = saved.find((badge) => badge.kind === kind && badge.threshold === threshold);
      return { id: `${kind}-${threshold}`, kind, threshold, unlockedAt: match?.unlockedAt ?? null };
    }),
  );
}

/** Returns the week after the one that starts on `firstDate`, even if the week start has changed. */
function getNextWeek(firstDate: IsoDate, weekStart: WeekStart): DateRange {
  return getWeekRange(shiftDate(firstDate, DAYS_TO_NEXT_MIDWEEK), weekStart);
}

/** Adds the weeks that ended before `today` and are not counted yet. */
export function countCompletedWeeks(
  counters: Counters,
  sortedRevisions: readonly PlanRevision[],
  today: IsoDate,
  weekStart: WeekStart,
): Counters {
  const { lastCountedWeek } = counters;
  const [firstRevision] = sortedRevisions;
  if (!firstRevision) return counters;

  let week = lastCountedWeek
    ? getNextWeek(lastCountedWeek, weekStart)
    : getWeekRange(firstRevision.date, weekStart);
  if (lastCountedWeek && week.to >= today) return counters;
  let { completedWeeksMet } = counters;
  while (week.to < today) {
    const revision = findRevision(sortedRevisions, week.to);
    if (revision && isGoalMet(revision)) completedWeeksMet += 1;
    week = getNextWeek(week.from, weekStart);
  }
  return { ...counters, completedWeeksMet, lastCountedWeek: shiftDate(week.from, -DAYS_PER_WEEK) };
}

/**
 * Counts the weeks that ended since the last save. Every save does so, therefore the plan of
 * `savedData` was in force at the end of each of them, and no stored revision needs to be read.
 */
function countWeeksSinceSave(counters: Counters, savedData: AppData, today: IsoDate): Counters {
  const revisions = [createRevision(savedData, today)];
  return countCompletedWeeks(counters, revisions, today, savedData.settings.weekStart);
}

/** A westward flight or a change of the week start can move `today` into a counted week. */
function isWeekCounted(
  { lastCountedWeek }: Counters,
  today: IsoDate,
  weekStart: WeekStart,
): boolean {
  return lastCountedWeek !== null && today < getNextWeek(lastCountedWeek, weekStart).from;
}

export function getAchievementProgress(
  data: AppData,
  today: IsoDate,
): Record<AchievementKind, number> {
  const counters = countWeeksSinceSave(data.counters, data, today);
  const shouldAddCurrentWeek =
    isGoalMet(getPlan(data)) && !isWeekCounted(counters, today, data.settings.weekStart);
  return {
    activities: listUserActivities(data.activities).length,
    focus: counters.finishedFocusCount,
    weekly_goal: counters.completedWeeksMet + (shouldAddCurrentWeek ? 1 : 0),
  };
}

/** Returns `nextData` with its week counters updated and each earned badge unlocked. */
export function evaluateAchievements(
  previousData: AppData,
  nextData: AppData,
  now: number,
): AppData {
  const today = toIsoDate(now);
  const counters = nextData.settings.onboardingDone
    ? countWeeksSinceSave(nextData.counters, previousData, today)
    : nextData.counters;
  const countedData = { ...nextData, counters };
  const progress = getAchievementProgress(countedData, today);
  const isEarned = (badge: Achievement) =>
    badge.unlockedAt === null && progress[badge.kind] >= badge.threshold;
  if (!nextData.achievements.some(isEarned)) return countedData;

  const unlockedAt = new Date(now).toISOString();
  const achievements = nextData.achievements.map((badge) =>
    isEarned(badge) ? { ...badge, unlockedAt } : badge,
  );
  return { ...countedData, achievements };
}

export function listNewlyUnlocked(previousData: AppData, nextData: AppData): Achievement[] {
  return nextData.achievements.filter(
    (badge, index) => badge.unlockedAt && !previousData.achievements[index]?.unlockedAt,
  );
}
