import { findBuiltInActivity, resolveActivity } from './activities';
import type { AppData, UpdateContext } from './appData';
import { setDayBlocks } from './blocks';
import type { GetBuiltInName } from './builtInActivities';
import { getDayBlocks } from './plan';
import { updateById } from './records';
import { DAY_TYPES, type DayType, type PlanBlock } from './schemas';
import { applyTemplate, type TemplateId } from './templates';

export const DEFAULT_SLEEP_MINUTES: Record<DayType, number> = { weekday: 480, weekend: 540 };

/** Replaces the plan and the activities with those of a template, or with none. */
export function startPlan(
  data: AppData,
  templateId: TemplateId | null,
  context: UpdateContext,
): AppData {
  const blankData = { ...data, activities: [], planBlocks: [], scenarios: [], workDeductions: [] };
  if (templateId === null) return blankData;
  return applyTemplate(blankData, { templateId, schedule: 'current' }, context);
}

export function findSleepBlock(
  data: Pick<AppData, 'activities' | 'planBlocks'>,
  dayType: DayType,
  getBuiltInName: GetBuiltInName,
): PlanBlock | undefined {
  const sleepActivity = findBuiltInActivity(data.activities, 'sleep', getBuiltInName);
  return getDayBlocks(data.planBlocks, { schedule: 'current', dayType }).find(
    (block) => block.activityId === sleepActivity?.id,
  );
}

/** Creates or edits the one Sleep block of each Current day. */
export function setSleepMinutes(
  data: AppData,
  sleepMinutes: Record<DayType, number>,
  context: UpdateContext,
): AppData {
  const resolved = resolveActivity(data, { kind: 'builtIn', builtInKey: 'sleep' }, context);
  return DAY_TYPES.reduce((nextData, dayType) => {
    const day = { schedule: 'current', dayType } as const;
    const minutes = sleepMinutes[dayType];
    const dayBlocks = getDayBlocks(nextData.planBlocks, day);
    const sleepBlock = findSleepBlock(nextData, dayType, context.getBuiltInName);
    const draftBlocks = sleepBlock
      ? updateById(dayBlocks, sleepBlock.id, { minutes })
      : [{ activityId: resolved.activityId, minutes }, ...dayBlocks];
    return setDayBlocks(nextData, day, draftBlocks, context);
  }, resolved.data);
}
