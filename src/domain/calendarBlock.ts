import { isCalendarActivity, listUserActivities, resolveActivity } from './activities';
import type { AppData, UpdateContext } from './appData';
import { type DraftBlock, setDayBlocks } from './blocks';
import type { BusyTime } from './calendarImport';
import { getIsoWeekday } from './dates';
import { addMinutes, subtractMinutes } from './delta';
import { getActivityMinutes, getDayBlocks, getDayCount, getDayType, sumMinutes } from './plan';
import { DAY_TYPES, type DayType, MIN_BLOCK_MINUTES } from './schemas';

/** Returns the mean busy minutes per day of `dayType`, or 0 if that is under 5. */
export function getAverageBusyMinutes(
  { parts }: BusyTime,
  dayType: DayType,
  weekendDays: readonly number[],
): number {
  const totalMinutes = sumMinutes(
    parts.filter((part) => getDayType(getIsoWeekday(part.date), weekendDays) === dayType),
  );
  const averageMinutes = totalMinutes / getDayCount(dayType, weekendDays);
  return averageMinutes < MIN_BLOCK_MINUTES ? 0 : Math.round(averageMinutes);
}

/** Returns a Current day without its calendar block, and with the minutes that it took from work. */
function getRestoredBlocks(data: AppData, dayType: DayType): DraftBlock[] {
  const calendarActivityId = data.activities.find(isCalendarActivity)?.id;
  const blocks = getDayBlocks(data.planBlocks, { schedule: 'current', dayType }).filter(
    (block) => block.activityId !== calendarActivityId,
  );
  const deduction = data.workDeductions.find((item) => item.dayType === dayType);
  return deduction ? addMinutes(blocks, deduction.activityId, deduction.minutes) : blocks;
}

/** Returns the ID of the work activity with the most minutes in `blocks`. */
function findWorkActivityId(data: AppData, blocks: readonly DraftBlock[]): string | undefined {
  return listUserActivities(data.activities)
    .filter(({ id, category }) => category === 'work' && getActivityMinutes(blocks, id) > 0)
    .sort((a, b) => getActivityMinutes(blocks, b.id) - getActivityMinutes(blocks, a.id))[0]?.id;
}

/** Returns whether the busy time could be part of a planned work activity. */
export function canDeductFromWork(data: AppData, busyTime: BusyTime): boolean {
  return DAY_TYPES.some(
    (dayType) =>
      getAverageBusyMinutes(busyTime, dayType, data.settings.weekendDays) > 0 &&
      findWorkActivityId(data, getRestoredBlocks(data, dayType)) !== undefined,
  );
}

function replaceCalendarBlock(
  data: AppData,
  { dayType, minutes, isPartOfWork }: { dayType: DayType; minutes: number; isPartOfWork: boolean },
  context: UpdateContext,
): AppData {
  const day = { schedule: 'current', dayType } as const;
  const restoredBlocks = getRestoredBlocks(data, dayType);
  const workDeductions = data.workDeductions.filter((item) => item.dayType !== dayType);
  if (minutes === 0) return setDayBlocks({ ...data, workDeductions }, day, restoredBlocks, context);

  let blocks = restoredBlocks;
  const workActivityId = isPartOfWork ? findWorkActivityId(data, blocks) : undefined;
  if (workActivityId) {
    blocks = subtractMinutes(blocks, workActivityId, minutes);
    const deductedMinutes = sumMinutes(restoredBlocks) - sumMinutes(blocks);
    workDeductions.push({ dayType, activityId: workActivityId, minutes: deductedMinutes });
  }
  const resolved = resolveActivity(data, { kind: 'builtIn', builtInKey: 'calendarBusy' }, context);
  const calendarBlock = { activityId: resolved.activityId, minutes };
  return setDayBlocks(
    { ...resolved.data, workDeductions },
    day,
    [...blocks, calendarBlock],
    context,
  );
}

/** Replaces the calendar block of each Current day with the week's average busy time. */
export function importCalendarBlocks(
  data: AppData,
  { busyTime, isPartOfWork }: { busyTime: BusyTime; isPartOfWork: boolean },
  context: UpdateContext,
): AppData {
  return DAY_TYPES.reduce((nextData, dayType) => {
    const minutes = getAverageBusyMinutes(busyTime, dayType, data.settings.weekendDays);
    return replaceCalendarBlock(nextData, { dayType, minutes, isPartOfWork }, context);
  }, data);
}
