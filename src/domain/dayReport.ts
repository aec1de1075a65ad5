import type { History } from './appData';
import {
  type DateRange,
  getDayLengthMinutes,
  getIsoWeekday,
  type IsoDate,
  listDates,
} from './dates';
import { getEntryInterval } from './entries';
import { getUnionMinutes } from './intervals';
import { sumBy } from './numbers';
import { getActivityMinutes, getDayType, getFreeMinutes, listActivityIds, type Plan } from './plan';
import { groupBy } from './records';
import { findRevision } from './revisions';
import type { DayType, LogEntry } from './schemas';

export interface ReportSource {
  history: History;
  currentPlan: Plan;
  today: IsoDate;
}

export interface ActivityReport {
  activityId: string;
  plannedMinutes: number;
  loggedMinutes: number;
  /** The larger of the confirmed and the logged minutes. */
  actualMinutes: number;
  /** False for calendar time without a planned block, which usually lies inside another activity. */
  isCounted: boolean;
}

/** One date compared with the Current plan as it was on that date. */
export interface DayReport {
  date: IsoDate;
  plan: Plan;
  dayType: DayType;
  /** The day type of this weekday if the date is not switched. */
  regularDayType: DayType;
  dayLengthMinutes: number;
  entries: LogEntry[];
  activities: ActivityReport[];
  plannedFreeMinutes: number;
  /** `null` unless the date is confirmed by a check-in. */
  actualFreeMinutes: number | null;
}

function getPlanOnDate({ history, currentPlan, today }: ReportSource, date: IsoDate): Plan {
  return date >= today ? currentPlan : (findRevision(history.planRevisions, date) ?? currentPlan);
}

function buildReport(source: ReportSource, date: IsoDate, entries: LogEntry[]): DayReport {
  const { checkIns, dayTypeOverrides } = source.history;
  const plan = getPlanOnDate(source, date);
  const regularDayType = getDayType(getIsoWeekday(date), plan.weekendDays);
  const dayType = dayTypeOverrides.find((item) => item.date === date)?.dayType ?? regularDayType;
  const checkIn = checkIns.find((item) => item.date === date);
  const planned = plan[dayType];
  const confirmed = checkIn?.activities ?? [];
  const calendarActivityIds = listActivityIds(
    entries.filter((entry) => entry.source === 'calendar'),
  );

  const activities = listActivityIds([...planned, ...confirmed, ...entries]).map((activityId) => {
    const plannedMinutes = getActivityMinutes(planned, activityId);
    const loggedMinutes = getActivityMinutes(entries, activityId);
    return {
      activityId,
      plannedMinutes,
      loggedMinutes,
      actualMinutes: Math.max(getActivityMinutes(confirmed, activityId), loggedMinutes),
      isCounted: plannedMinutes > 0 || !calendarActivityIds.includes(activityId),
    };
  });
  const dayLengthMinutes = getDayLengthMinutes(date);
  const usedMinutes = sumBy(activities, (item) => (item.isCounted ? item.actualMinutes : 0));
  return {
    date,
    plan,
    dayType,
    regularDayType,
    dayLengthMinutes,
    entries,
    activities,
    plannedFreeMinutes: getFreeMinutes(planned),
    actualFreeMinutes: checkIn ? Math.max(0, dayLengthMinutes - usedMinutes) : null,
  };
}

export function buildDayReport(source: ReportSource, date: IsoDate): DayReport {
  const entries = source.history.logEntries.filter((entry) => entry.date === date);
  return buildReport(source, date, entries);
}

export function buildDayReports(source: ReportSource, range: DateRange): DayReport[] {
  const entriesByDate = groupBy(source.history.logEntries, (entry) => entry.date);
  return listDates(range).map((date) => buildReport(source, date, entriesByDate.get(date) ?? []));
}

export function isConfirmed(report: DayReport): boolean {
  return report.actualFreeMinutes !== null;
}

/** Returns the length of the day minus the union of its entries. */
export function getUnloggedMinutes(report: DayReport): number {
  const coveredMinutes = getUnionMinutes(report.entries.map(getEntryInterval));
  return Math.max(0, report.dayLengthMinutes - coveredMinutes);
}
