import type { AppData, UpdateContext } from './appData';
import { applyDayDeltas, type DayDelta, previewDayDeltas } from './delta';
import { getActivityMinutes, getPlan, getWeeklyFreeMinutes, type PlanData } from './plan';
import { getById, removeById, updateById } from './records';
import { DAY_TYPES, type DayType, type Scenario } from './schemas';

export type ScenarioChange = Pick<Scenario, 'activityId' | 'dayType' | 'deltaMinutesPerDay'>;

export type ScenarioInput = ScenarioChange & Pick<Scenario, 'name'>;

/** Why the applied change of a day differs from the requested one. */
export type ClampReason = 'notPlanned' | 'blockExhausted' | 'remainderRemoved' | 'dayFull';

export interface DayPreview {
  dayType: DayType;
  minutesBefore: number;
  minutesAfter: number;
  clampReason: ClampReason | null;
}

export interface ScenarioPreview {
  days: DayPreview[];
  weeklyFreeMinutesBefore: number;
  weeklyFreeMinutesAfter: number;
  /** Per week. It is negative if the change costs free time. */
  freedMinutes: number;
}

function toDayDeltas(change: ScenarioChange): DayDelta[] {
  const dayTypes = change.dayType === 'both' ? DAY_TYPES : [change.dayType];
  return dayTypes.map((dayType) => ({
    dayType,
    activityId: change.activityId,
    deltaMinutes: change.deltaMinutesPerDay,
  }));
}

function getClampReason(
  deltaMinutes: number,
  minutesBefore: number,
  minutesAfter: number,
): ClampReason | null {
  const appliedMinutes = minutesAfter - minutesBefore;
  if (appliedMinutes === deltaMinutes) return null;
  if (deltaMinutes > 0) return 'dayFull';
  if (minutesBefore === 0) return 'notPlanned';
  return appliedMinutes > deltaMinutes ? 'blockExhausted' : 'remainderRemoved';
}

export function previewScenario(data: PlanData, change: ScenarioChange): ScenarioPreview {
  const deltas = toDayDeltas(change);
  const planBefore = getPlan(data);
  const planAfter = previewDayDeltas(data, deltas);
  const weeklyFreeMinutesBefore = getWeeklyFreeMinutes(planBefore);
  const weeklyFreeMinutesAfter = getWeeklyFreeMinutes(planAfter);
  const days = deltas.map(({ dayType, activityId, deltaMinutes }) => {
    const minutesBefore = getActivityMinutes(planBefore[dayType], activityId);
    const minutesAfter = getActivityMinutes(planAfter[dayType], activityId);
    const clampReason = getClampReason(deltaMinutes, minutesBefore, minutesAfter);
    return { dayType, minutesBefore, minutesAfter, clampReason };
  });
  return {
    days,
    weeklyFreeMinutesBefore,
    weeklyFreeMinutesAfter,
    freedMinutes: weeklyFreeMinutesAfter - weeklyFreeMinutesBefore,
  };
}

/** Returns the saved, unapplied scenario that makes the same change. */
export function findPendingScenario(
  scenarios: readonly Scenario[],
  change: ScenarioChange,
): Scenario | undefined {
  return scenarios.find(
    (scenario) =>
      scenario.appliedAt === null &&
      scenario.activityId === change.activityId &&
      scenario.dayType === change.dayType &&
      scenario.deltaMinutesPerDay === change.deltaMinutesPerDay,
  );
}

function resolveScenario(data: AppData, input: ScenarioInput, context: UpdateContext) {
  const pendingScenario = findPendingScenario(data.scenarios, input);
  if (pendingScenario) return { data, scenarioId: pendingScenario.id };
  const scenario: Scenario = {
    id: context.createId(),
    name: input.name.trim(),
    activityId: getById(data.activities, input.activityId).id,
    dayType: input.dayType,
    deltaMinutesPerDay: input.deltaMinutesPerDay,
    createdAt: new Date(context.now).toISOString(),
    appliedAt: null,
  };
  return { data: { ...data, scenarios: [...data.scenarios, scenario] }, scenarioId: scenario.id };
}

export function saveScenario(data: AppData, input: ScenarioInput, context: UpdateContext): AppData {
  return resolveScenario(data, input, context).data;
}

/** Edits the Current plan and marks the scenario as applied. An applied scenario changes nothing. */
export function applyScenario(data: AppData, scenarioId: string, context: UpdateContext): AppData {
  const scenario = getById(data.scenarios, scenarioId);
  if (scenario.appliedAt !== null) return data;
  const appliedAt = new Date(context.now).toISOString();
  return {
    ...applyDayDeltas(data, toDayDeltas(scenario), context),
    scenarios: updateById(data.scenarios, scenarioId, { appliedAt }),
  };
}

export function saveAndApplyScenario(
  data: AppData,
  input: ScenarioInput,
  context: UpdateContext,
): AppData {
  const resolved = resolveScenario(data, input, context);
  return applyScenario(resolved.data, resolved.scenarioId, context);
}

export function renameScenario(
  data: AppData,
  { scenarioId, name }: { scenarioId: string; name: string },
): AppData {
  return { ...data, scenarios: updateById(data.scenarios, scenarioId, { name: name.trim() }) };
}

export function deleteScenario(data: AppData, scenarioId: string): AppData {
  return { ...data, scenarios: removeById(data.scenarios, scenarioId) };
}
