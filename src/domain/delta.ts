import type { AppData, UpdateContext } from './appData';
import { type DraftBlock, setDayBlocks } from './blocks';
import {
  getDayBlocks,
  getFreeMinutes,
  getPlan,
  type Plan,
  type PlanData,
  sumByActivity,
} from './plan';
import { type DayType, MIN_BLOCK_MINUTES } from './schemas';

/** The step of the What-if stepper, suggested cuts and plan corrections. */
export const DELTA_STEP_MINUTES = 5;

export interface Delta {
  activityId: string;
  deltaMinutes: number;
}

/** A change to one day type of the Current plan. */
export interface DayDelta extends Delta {
  dayType: DayType;
}

/** Cuts the activity's last block first, and removes a block whose remainder is under 5 minutes. */
export function subtractMinutes(
  blocks: readonly DraftBlock[],
  activityId: string,
  minutes: number,
): DraftBlock[] {
  let remainingMinutes = minutes;
  const keptBlocks: DraftBlock[] = [];
  for (const block of [...blocks].reverse()) {
    const cutMinutes =
      block.activityId === activityId ? Math.min(remainingMinutes, block.minutes) : 0;
    remainingMinutes -= cutMinutes;
    const keptMinutes = block.minutes - cutMinutes;
    if (keptMinutes >= MIN_BLOCK_MINUTES) keptBlocks.unshift({ ...block, minutes: keptMinutes });
  }
  return keptBlocks;
}

/** Extends the activity's last block, or appends one of at least 5 minutes. It does not clamp. */
export function addMinutes(
  blocks: readonly DraftBlock[],
  activityId: string,
  minutes: number,
): DraftBlock[] {
  const lastBlock = blocks.filter((block) => block.activityId === activityId).at(-1);
  if (!lastBlock) {
    return minutes >= MIN_BLOCK_MINUTES ? [...blocks, { activityId, minutes }] : [...blocks];
  }
  return blocks.map((block) =>
    block === lastBlock ? { ...block, minutes: block.minutes + minutes } : block,
  );
}

/** Applies a delta to the blocks of one day, so that neither a block nor free time falls below 0. */
export function applyDelta(
  blocks: readonly DraftBlock[],
  { activityId, deltaMinutes }: Delta,
): DraftBlock[] {
  return deltaMinutes < 0
    ? subtractMinutes(blocks, activityId, -deltaMinutes)
    : addMinutes(blocks, activityId, Math.min(deltaMinutes, getFreeMinutes(blocks)));
}

function getChangedDay(data: PlanData, dayType: DayType, deltas: readonly DayDelta[]) {
  return deltas
    .filter((delta) => delta.dayType === dayType)
    .reduce<DraftBlock[]>(
      applyDelta,
      getDayBlocks(data.planBlocks, { schedule: 'current', dayType }),
    );
}

/** Returns the Current plan that `applyDayDeltas` would produce. */
export function previewDayDeltas(data: PlanData, deltas: readonly DayDelta[]): Plan {
  return {
    ...getPlan(data),
    weekday: sumByActivity(getChangedDay(data, 'weekday', deltas)),
    weekend: sumByActivity(getChangedDay(data, 'weekend', deltas)),
  };
}

export function applyDayDeltas(
  data: AppData,
  deltas: readonly DayDelta[],
  context: UpdateContext,
): AppData {
  return [...new Set(deltas.map((delta) => delta.dayType))].reduce(
    (nextData, dayType) =>
      setDayBlocks(
        nextData,
        { schedule: 'current', dayType },
        getChangedDay(data, dayType, deltas),
        context,
      ),
    data,
  );
}
