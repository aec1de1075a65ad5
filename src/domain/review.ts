import {
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
  type IsoDate,
  MINUTES_PER_WEEK,
  shiftDate,
  type WeekStart,
} from './dates';
import { buildDayReports, type DayReport, isConfirmed, type ReportSource } from './dayReport';
import { getEntryInterval } from './entries';
import { clipIntervals, getUnionMinutes } from './intervals';
import { sumBy } from './numbers';
import { isPlanEmpty } from './plan';
import { groupBy } from './records';
import { floorToMinute } from './zonedTime';

const REVIEW_WEEK_COUNT = 12;

export interface WeekReport {
  range: DateRange;
  days: DayReport[];
  /** False for a week before the first plan revision that has no check-in, or with an empty plan. */
  hasData: boolean;
  confirmedDayCount: number;
  plannedFreeMinutes: number;
  /** Actual free time on confirmed dates plus planned free time on the others. */
  projectedFreeMinutes: number;
  /** The goal in force at the end of the week. 0 means no goal. */
  goalHours: number;
}

export interface ActivityTotal {
  activityId: string;
  plannedMinutes: number;
  actualMinutes: number;
}

function summarizeWeek(source: ReportSource, range: DateRange, days: DayReport[]): WeekReport {
  const confirmedDayCount = days.filter(isConfirmed).length;
  const firstPlanDate = source.history.planRevisions[0]?.date ?? source.today;
  const hasPlan = range.to >= firstPlanDate && days.some((day) => !isPlanEmpty(day.plan));
  return {
    range,
    days,
    hasData: hasPlan || confirmedDayCount > 0,
    confirmedDayCount,
    plannedFreeMinutes: sumBy(days, getPlannedFreeMinutes),
    projectedFreeMinutes: sumBy(days, (day) => day.actualFreeMinutes ?? getPlannedFreeMinutes(day)),
    goalHours: days.at(-1)?.plan.goalHours ?? 0,
  };
}

/** A date on which no plan existed contributes nothing, never 24 free hours. */
function getPlannedFreeMinutes(day: DayReport): number {
  return isPlanEmpty(day.plan) ? 0 : day.plannedFreeMinutes;
}

export function buildWeekReport(source: ReportSource, range: DateRange): WeekReport {
  return summarizeWeek(source, range, buildDayReports(source, range));
}

/** Returns the current week and the 11 weeks before it. */
export function getReviewRange(today: IsoDate, weekStart: WeekStart): DateRange {
  const { from, to } = getWeekRange(today, weekStart);
  return { from: shiftDate(from, -(REVIEW_WEEK_COUNT - 1) * DAYS_PER_WEEK), to };
}

/** Returns a report for each week of the review range, oldest first. */
export function buildReview(source: ReportSource, weekStart: WeekStart): WeekReport[] {
  const reviewRange = getReviewRange(source.today, weekStart);
  const days = buildDayReports(source, reviewRange);
  return Array.from({ length: REVIEW_WEEK_COUNT }, (_, weekIndex) => {
    const dayIndex = weekIndex * DAYS_PER_WEEK;
    const range = getWeekRange(shiftDate(reviewRange.from, dayIndex), weekStart);
    return summarizeWeek(source, range, days.slice(dayIndex, dayIndex + DAYS_PER_WEEK));
  });
}

/** Returns planned and actual minutes per activity over the confirmed dates, largest first. */
export function listActivityTotals(week: WeekReport): ActivityTotal[] {
  const items = week.days
    .filter(isConfirmed)
    .flatMap((day) => day.activities.filter((item) => item.isCounted));
  const getSize = (total: ActivityTotal) => Math.max(total.plannedMinutes, total.actualMinutes);
  return [...groupBy(items, (item) => item.activityId)]
    .map(([activityId, group]) => ({
      activityId,
      plannedMinutes: sumBy(group, (item) => item.plannedMinutes),
      actualMinutes: sumBy(group, (item) => item.actualMinutes),
    }))
    .sort((a, b) => getSize(b) - getSize(a));
}

/** Returns 168 hours minus the union of the week's entries up to `now`. */
export function getEstimatedFreeMinutes(week: WeekReport, now: number): number {
  const intervals = week.days.flatMap((day) => day.entries.map(getEntryInterval));
  const pastIntervals = clipIntervals(intervals, {
    startTime: -Infinity,
    endTime: floorToMinute(now),
  });
  return Math.max(0, MINUTES_PER_WEEK - getUnionMinutes(pastIntervals));
}
