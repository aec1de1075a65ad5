import { listUserActivities } from './activities';
import type { AppData } from './appData';
import type { Category } from './categories';
import { type DayDelta, DELTA_STEP_MINUTES, previewDayDeltas } from './delta';
import {
  getActivityMinutes,
  getPlan,
  getWeeklyActivityMinutes,
  getWeeklyFreeMinutes,
  isGoalMet,
  type Plan,
  type PlanData,
} from './plan';
import { type Activity, DAY_TYPES } from './schemas';

export type CutData = PlanData & Pick<AppData, 'activities'>;

export interface SuggestedCut {
  activityId: string;
  /** One negative delta for each day type that the cut affects. */
  deltas: DayDelta[];
  /** Per week. */
  freedMinutes: number;
}

/** The categories that may be cut, in order, each with the largest fraction that a cut takes. */
const CUT_LIMITS: ReadonlyMap<Category, number> = new Map([
  ['social_media', 1 / 2],
  ['other', 1 / 4],
  ['chores', 1 / 4],
  ['commute', 1 / 4],
]);

/** Returns `activities` in the order of cutting: by category, then the larger activity first. */
export function sortByCutPriority(activities: readonly Activity[], plan: Plan): Activity[] {
  const categories = [...CUT_LIMITS.keys()];
  return activities
    .map((activity) => {
      const minutes = getWeeklyActivityMinutes(plan, activity.id);
      const isCuttable = minutes > 0 && CUT_LIMITS.has(activity.category);
      const rank = isCuttable ? categories.indexOf(activity.category) : categories.length;
      return { activity, minutes, rank };
    })
    .sort((a, b) => a.rank - b.rank || b.minutes - a.minutes)
    .map(({ activity }) => activity);
}

function buildCut(data: CutData, plan: Plan, activityId: string, deltas: DayDelta[]): SuggestedCut {
  const freedMinutes =
    getWeeklyFreeMinutes(previewDayDeltas(data, deltas)) - getWeeklyFreeMinutes(plan);
  return { activityId, deltas, freedMinutes };
}

export function listCutsAtLimit(data: CutData): SuggestedCut[] {
  const plan = getPlan(data);
  return sortByCutPriority(listUserActivities(data.activities), plan).flatMap((activity) => {
    const fraction = CUT_LIMITS.get(activity.category) ?? 0;
    const deltas = DAY_TYPES.map((dayType) => {
      const limitMinutes = getActivityMinutes(plan[dayType], activity.id) * fraction;
      const stepCount = Math.floor(limitMinutes / DELTA_STEP_MINUTES);
      return { dayType, activityId: activity.id, deltaMinutes: -stepCount * DELTA_STEP_MINUTES };
    }).filter((delta) => delta.deltaMinutes < 0);
    return deltas.length > 0 ? [buildCut(data, plan, activity.id, deltas)] : [];
  });
}

export function listCutDeltas(cuts: readonly SuggestedCut[]): DayDelta[] {
  return cuts.flatMap((cut) => cut.deltas);
}

/** Returns the smallest part of `limitDeltas` that meets the goal after `earlierDeltas`, or `null`. */
function findSmallestDeltas(
  data: CutData,
  earlierDeltas: readonly DayDelta[],
  limitDeltas: readonly DayDelta[],
): DayDelta[] | null {
  const maxMinutes = Math.max(...limitDeltas.map((delta) => -delta.deltaMinutes));
  for (let minutes = DELTA_STEP_MINUTES; minutes <= maxMinutes; minutes += DELTA_STEP_MINUTES) {
    const deltas = limitDeltas.map((delta) => ({
      ...delta,
      deltaMinutes: Math.max(delta.deltaMinutes, -minutes),
    }));
    if (isGoalMet(previewDayDeltas(data, [...earlierDeltas, ...deltas]))) return deltas;
  }
  return null;
}

/** Returns the cuts that close the gap to the goal. Without a reachable gap, each is at its limit. */
export function suggestCuts(data: CutData): SuggestedCut[] {
  const plan = getPlan(data);
  const cutsAtLimit = listCutsAtLimit(data);
  if (isGoalMet(plan) || !isGoalMet(previewDayDeltas(data, listCutDeltas(cutsAtLimit)))) {
    return cutsAtLimit;
  }
  const cuts: SuggestedCut[] = [];
  for (const cut of cutsAtLimit) {
    const deltas = findSmallestDeltas(data, listCutDeltas(cuts), cut.deltas);
    if (deltas) return [...cuts, buildCut(data, plan, cut.activityId, deltas)];
    cuts.push(cut);
  }
  return cuts;
}
