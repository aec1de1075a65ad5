import { resolveActivity } from './activities';
import type { AppData, UpdateContext } from './appData';
import { replaceDay } from './blocks';
import type { BuiltInKey } from './builtInActivities';
import { DAY_TYPES, type DayType, type Schedule } from './schemas';

type TemplateDay = readonly (readonly [builtInKey: BuiltInKey, minutes: number])[];

// Leisure stays unassigned, because it is the free time. The weekdays of `student` and `officeJob`
// follow the American Time Use Survey, rounded; the other days are estimates.
const TEMPLATES = {
  student: {
    weekday: [
      ['sleep', 510],
      ['study', 185],
      ['work', 160],
      ['commute', 90],
      ['meals', 60],
      ['personalCare', 40],
      ['socialMedia', 90],
    ],
    weekend: [
      ['sleep', 570],
      ['study', 120],
      ['meals', 90],
      ['personalCare', 45],
      ['chores', 75],
      ['socialMedia', 150],
    ],
  },
  remoteWork: {
    weekday: [
      ['sleep', 480],
      ['work', 495],
      ['meals', 90],
      ['personalCare', 30],
      ['chores', 45],
      ['socialMedia', 75],
    ],
    weekend: [
      ['sleep', 540],
      ['meals', 120],
      ['personalCare', 45],
      ['chores', 105],
      ['errands', 60],
      ['socialMedia', 120],
    ],
  },
  newParents: {
    weekday: [
      ['sleep', 390],
      ['work', 420],
      ['childcare', 330],
      ['meals', 75],
      ['personalCare', 30],
      ['chores', 75],
      ['socialMedia', 45],
    ],
    weekend: [
      ['sleep', 420],
      ['childcare', 540],
      ['meals', 105],
      ['personalCare', 30],
      ['chores', 120],
      ['socialMedia', 60],
    ],
  },
  officeJob: {
    weekday: [
      ['sleep', 455],
      ['work', 500],
      ['commute', 60],
      ['meals', 75],
      ['personalCare', 40],
      ['chores', 55],
      ['socialMedia', 75],
    ],
    weekend: [
      ['sleep', 540],
      ['meals', 120],
      ['personalCare', 45],
      ['chores', 120],
      ['errands', 75],
      ['socialMedia', 120],
    ],
  },
  shiftWork: {
    weekday: [
      ['sleep', 435],
      ['work', 570],
      ['commute', 60],
      ['meals', 75],
      ['personalCare', 40],
      ['chores', 30],
      ['socialMedia', 60],
    ],
    weekend: [
      ['sleep', 570],
      ['meals', 105],
      ['personalCare', 45],
      ['chores', 135],
      ['errands', 75],
      ['socialMedia', 120],
    ],
  },
} as const satisfies Record<string, Record<DayType, TemplateDay>>;

export type TemplateId = keyof typeof TEMPLATES;

export const TEMPLATE_IDS = Object.keys(TEMPLATES) as TemplateId[];

/** Replaces both day types of `schedule`, and reuses matching activities. */
export function applyTemplate(
  data: AppData,
  { templateId, schedule }: { templateId: TemplateId; schedule: Schedule },
  context: UpdateContext,
): AppData {
  let nextData = data;
  for (const dayType of DAY_TYPES) {
    const items = [];
    for (const [builtInKey, minutes] of TEMPLATES[templateId][dayType]) {
      const resolved = resolveActivity(nextData, { kind: 'builtIn', builtInKey }, context);
      nextData = resolved.data;
      items.push({ activityId: resolved.activityId, minutes });
    }
    nextData = replaceDay(nextData, { schedule, dayType }, items, context);
  }
  return nextData;
}
