import { type ActivityChoice, resolveActivity } from './activities';
import type { DataAndLog, UpdateContext } from './appData';
import { getDayLengthMinutes, type IsoDate, toIsoDate } from './dates';
import { type DayReport, isConfirmed } from './dayReport';
import { DayOverflowError } from './errors';
import { sumByActivity, sumMinutes } from './plan';
import type { DayType } from './schemas';

export interface CheckInItem {
  activity: ActivityChoice;
  minutes: number;
}

export interface CheckInDraftItem extends CheckInItem {
  plannedMinutes: number;
  /** The lower limit of `minutes`. */
  loggedMinutes: number;
}

export interface CheckInInput {
  date: IsoDate;
  items: readonly CheckInItem[];
}

/** Lists each activity at its confirmed minutes, else at the larger of planned and logged. */
export function createCheckInDraft(report: DayReport): CheckInDraftItem[] {
  return report.activities
    .filter((item) => item.isCounted)
    .map(({ activityId, plannedMinutes, loggedMinutes, actualMinutes }) => ({
      activity: { kind: 'existing', activityId },
      minutes: isConfirmed(report) ? actualMinutes : Math.max(plannedMinutes, loggedMinutes),
      plannedMinutes,
      loggedMinutes,
    }));
}

/** Returns the rest of the day. A negative result is the excess. */
export function getCheckInFreeMinutes({ date, items }: CheckInInput): number {
  return getDayLengthMinutes(date) - sumMinutes(items);
}

export function clearCheckIn({ data, log }: DataAndLog, { date }: { date: IsoDate }): DataAndLog {
  return { data, log: { ...log, checkIns: log.checkIns.filter((item) => item.date !== date) } };
}

export function saveCheckIn(
  state: DataAndLog,
  input: CheckInInput,
  context: UpdateContext,
): DataAndLog {
  const { date } = input;
  const today = toIsoDate(context.now);
  if (date > today) throw new RangeError(`date must not be after ${today}, received ${date}`);
  const freeMinutes = getCheckInFreeMinutes(input);
  if (freeMinutes < 0) throw new DayOverflowError(-freeMinutes);

  let { data } = state;
  const items = [];
  for (const { activity, minutes } of input.items.filter((item) => item.minutes > 0)) {
    // The plan of a past date can name an activity that was deleted since.
    const resolved =
      activity.kind === 'existing'
        ? { data, activityId: activity.activityId }
        : resolveActivity(data, activity, context);
    data = resolved.data;
    items.push({ activityId: resolved.activityId, minutes });
  }
  const { log } = clearCheckIn(state, input);
  const checkIn = { date, activities: sumByActivity(items) };
  return { data, log: { ...log, checkIns: [...log.checkIns, checkIn] } };
}

/** Switches one date to `dayType`. `null` returns it to the day type of its weekday. */
export function setDayTypeOverride(
  { data, log }: DataAndLog,
  { date, dayType }: { date: IsoDate; dayType: DayType | null },
): DataAndLog {
  const otherOverrides = log.dayTypeOverrides.filter((item) => item.date !== date);
  const dayTypeOverrides = dayType ? [...otherOverrides, { date, dayType }] : otherOverrides;
  return { data, log: { ...log, dayTypeOverrides } };
}
