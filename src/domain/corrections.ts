import { listUserActivities } from './activities';
import type { AppData, UpdateContext } from './appData';
import { setDayBlocks } from './blocks';
import { shiftDate } from './dates';
import { buildDayReports, isConfirmed, type ReportSource } from './dayReport';
import { addMinutes, DELTA_STEP_MINUTES, subtractMinutes } from './delta';
import { roundToStep, sumBy } from './numbers';
import { getActivityMinutes, getDayBlocks } from './plan';
import { type Activity, DAY_TYPES, type DayType } from './schemas';

const WINDOW_DAY_COUNT = 28;
const MIN_CONFIRMED_DAY_COUNT = 3;
const MIN_DIFFERENCE_MINUTES = 15;

export interface PlanCorrection {
  activityId: string;
  dayType: DayType;
  confirmedDayCount: number;
  plannedMinutes: number;
  /** The mean over the confirmed dates, rounded to 5 minutes. */
  suggestedMinutes: number;
}

/** Returns where the last 28 days differ from the Current plan, largest difference first. */
export function listCorrections(
  source: ReportSource,
  activities: readonly Activity[],
): PlanCorrection[] {
  const range = { from: shiftDate(source.today, 1 - WINDOW_DAY_COUNT), to: source.today };
  const confirmedDays = buildDayReports(source, range).filter(isConfirmed);
  const corrections = DAY_TYPES.flatMap((dayType) => {
    const days = confirmedDays.filter((day) => day.dayType === dayType);
    if (days.length < MIN_CONFIRMED_DAY_COUNT) return [];
    const items = days.flatMap((day) => day.activities);
    return listUserActivities(activities).flatMap(({ id: activityId }) => {
      const meanMinutes =
        sumBy(items, (item) => (item.activityId === activityId ? item.actualMinutes : 0)) /
        days.length;
      const plannedMinutes = getActivityMinutes(source.currentPlan[dayType], activityId);
      if (Math.abs(meanMinutes - plannedMinutes) < MIN_DIFFERENCE_MINUTES) return [];
      const suggestedMinutes = roundToStep(meanMinutes, DELTA_STEP_MINUTES);
      return [
        { activityId, dayType, confirmedDayCount: days.length, plannedMinutes, suggestedMinutes },
      ];
    });
  });
  const getDifference = (item: PlanCorrection) =>
    Math.abs(item.suggestedMinutes - item.plannedMinutes);
  return corrections.sort((a, b) => getDifference(b) - getDifference(a));
}

/** Sets the activity's minutes on one Current day. Throws `DayOverflowError` if they do not fit. */
export function applyCorrection(
  data: AppData,
  { activityId, dayType, suggestedMinutes }: PlanCorrection,
  context: UpdateContext,
): AppData {
  const day = { schedule: 'current', dayType } as const;
  const blocks = getDayBlocks(data.planBlocks, day);
  const excessMinutes = Math.max(0, getActivityMinutes(blocks, activityId) - suggestedMinutes);
  const keptBlocks = subtractMinutes(blocks, activityId, excessMinutes);
  // A subtraction also leaves minutes missing if it removes a remainder under 5 minutes.
  const missingMinutes = suggestedMinutes - getActivityMinutes(keptBlocks, activityId);
  return setDayBlocks(data, day, addMinutes(keptBlocks, activityId, missingMinutes), context);
}
