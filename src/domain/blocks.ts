import { type ActivityChoice, isCalendarActivity, resolveActivity } from './activities';
import type { AppData, UpdateContext } from './appData';
import { DayOverflowError } from './errors';
import {
  type DayKey,
  getActivityMinutes,
  getDayBlocks,
  getFreeMinutes,
  isBlockOfDay,
} from './plan';
import { removeById, updateById } from './records';
import { type ActivityMinutes, DAY_TYPES, type PlanBlock, type WorkDeduction } from './schemas';

/** A block that need not have an ID or a position yet. */
export type DraftBlock = ActivityMinutes & { id?: string };

export interface BlockInput extends DayKey {
  /** `null` adds a block. */
  blockId: string | null;
  activity: ActivityChoice;
  minutes: number;
}

/** Returns the free minutes of a day after saving a block. A negative result is the excess. */
export function getFreeMinutesAfterSave(
  dayBlocks: readonly PlanBlock[],
  { blockId, minutes }: Pick<BlockInput, 'blockId' | 'minutes'>,
): number {
  return getFreeMinutes(dayBlocks.filter((block) => block.id !== blockId)) - minutes;
}

function findWorkDeduction(data: AppData, day: DayKey): WorkDeduction | undefined {
  if (day.schedule !== 'current') return undefined;
  return data.workDeductions.find((deduction) => deduction.dayType === day.dayType);
}

function removeWorkDeduction(data: AppData, day: DayKey): AppData {
  const deduction = findWorkDeduction(data, day);
  if (!deduction) return data;
  return { ...data, workDeductions: data.workDeductions.filter((item) => item !== deduction) };
}

/**
 * Returns whether `draftBlocks` change the deducted work activity after the calendar block was
 * deleted. The new value is then the whole working time, and an import must not restore minutes.
 */
function isWorkDeductionObsolete(
  data: AppData,
  day: DayKey,
  draftBlocks: readonly DraftBlock[],
): boolean {
  const deduction = findWorkDeduction(data, day);
  if (!deduction) return false;
  const calendarActivityId = data.activities.find(isCalendarActivity)?.id;
  if (draftBlocks.some((block) => block.activityId === calendarActivityId)) return false;
  const previousMinutes = getActivityMinutes(
    getDayBlocks(data.planBlocks, day),
    deduction.activityId,
  );
  return getActivityMinutes(draftBlocks, deduction.activityId) !== previousMinutes;
}

/** Sets the blocks of one day, in the given order. Throws `DayOverflowError` above 1440 minutes. */
export function setDayBlocks(
  data: AppData,
  day: DayKey,
  draftBlocks: readonly DraftBlock[],
  context: UpdateContext,
): AppData {
  const freeMinutes = getFreeMinutes(draftBlocks);
  if (freeMinutes < 0) throw new DayOverflowError(-freeMinutes);
  const dayBlocks = draftBlocks.map(({ id, activityId, minutes }, order) => ({
    id: id ?? context.createId(),
    activityId,
    minutes,
    schedule: day.schedule,
    dayType: day.dayType,
    order,
  }));
  const otherBlocks = data.planBlocks.filter((block) => !isBlockOfDay(block, day));
  const nextData = isWorkDeductionObsolete(data, day, draftBlocks)
    ? removeWorkDeduction(data, day)
    : data;
  return { ...nextData, planBlocks: [...otherBlocks, ...dayBlocks] };
}

/** Replaces a day with new blocks, which ends the work deduction of its calendar block. */
export function replaceDay(
  data: AppData,
  day: DayKey,
  items: readonly ActivityMinutes[],
  context: UpdateContext,
): AppData {
  const draftBlocks = items.map(({ activityId, minutes }) => ({ activityId, minutes }));
  return setDayBlocks(removeWorkDeduction(data, day), day, draftBlocks, context);
}

export function saveBlock(data: AppData, input: BlockInput, context: UpdateContext): AppData {
  const { data: nextData, activityId } = resolveActivity(data, input.activity, context);
  const dayBlocks = getDayBlocks(data.planBlocks, input);
  const fields = { activityId, minutes: input.minutes };
  const draftBlocks =
    input.blockId === null ? [...dayBlocks, fields] : updateById(dayBlocks, input.blockId, fields);
  return setDayBlocks(nextData, input, draftBlocks, context);
}

export function deleteBlock(data: AppData, blockId: string): AppData {
  return { ...data, planBlocks: removeById(data.planBlocks, blockId) };
}

export function moveBlock(
  data: AppData,
  input: DayKey & { fromIndex: number; toIndex: number },
  context: UpdateContext,
): AppData {
  const dayBlocks = getDayBlocks(data.planBlocks, input);
  dayBlocks.splice(input.toIndex, 0, ...dayBlocks.splice(input.fromIndex, 1));
  return setDayBlocks(data, input, dayBlocks, context);
}

export function copyDay(
  data: AppData,
  { source, target }: { source: DayKey; target: DayKey },
  context: UpdateContext,
): AppData {
  return replaceDay(data, target, getDayBlocks(data.planBlocks, source), context);
}

export function copyCurrentToIdeal(data: AppData, context: UpdateContext): AppData {
  return DAY_TYPES.reduce(
    (nextData, dayType) =>
      copyDay(
        nextData,
        { source: { schedule: 'current', dayType }, target: { schedule: 'ideal', dayType } },
        context,
      ),
    data,
  );
}
