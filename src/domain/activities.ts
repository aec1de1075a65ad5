import { type StringSchema, ValidationError } from 'yup';

import type { AppData, UpdateContext } from './appData';
import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_KEYS,
  type BuiltInKey,
  type GetBuiltInName,
} from './builtInActivities';
import { type Category, getDefaultColor } from './categories';
import { getById, removeById, updateById } from './records';
import { type Activity, activityNameSchema } from './schemas';

const MAX_RECENT_ACTIVITY_COUNT = 6;

/** A selection in the activity picker. Only saving the form creates an activity. */
export type ActivityChoice =
  | { kind: 'existing'; activityId: string }
  | { kind: 'builtIn'; builtInKey: BuiltInKey }
  | { kind: 'new'; name: string; category: Category };

export type ActivityFields = Pick<Activity, 'name' | 'category' | 'color'>;

export type NameError = 'blank' | 'length' | 'duplicate';

export function getActivityName(activity: Activity, getBuiltInName: GetBuiltInName): string {
  return activity.builtInKey && !activity.isRenamed
    ? getBuiltInName(activity.builtInKey)
    : activity.name;
}

export function isCalendarActivity(activity: Activity): boolean {
  return activity.builtInKey === 'calendarBusy';
}

/** Returns every activity except the reserved "Calendar busy". */
export function listUserActivities(activities: readonly Activity[]): Activity[] {
  return activities.filter((activity) => !isCalendarActivity(activity));
}

function isSameName(firstName: string, secondName: string): boolean {
  const normalizeName = (name: string) => name.trim().normalize().toLowerCase();
  return normalizeName(firstName) === normalizeName(secondName);
}

/** Validates the trimmed `name`. It must differ from each of `otherNames`, ignoring case. */
export function getNameError(
  name: string,
  otherNames: readonly string[],
  schema: StringSchema<string> = activityNameSchema,
): NameError | null {
  try {
    schema.validateSync(name.trim());
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.type === 'length' ? 'length' : 'blank';
  }
  return otherNames.some((otherName) => isSameName(otherName, name)) ? 'duplicate' : null;
}

/** Returns the activity that was created from `builtInKey`, else one with its name. */
export function findBuiltInActivity(
  activities: readonly Activity[],
  builtInKey: BuiltInKey,
  getBuiltInName: GetBuiltInName,
): Activity | undefined {
  const activityWithKey = activities.find((activity) => activity.builtInKey === builtInKey);
  if (activityWithKey || builtInKey === 'calendarBusy') return activityWithKey;
  return listUserActivities(activities).find((activity) =>
    isSameName(getActivityName(activity, getBuiltInName), getBuiltInName(builtInKey)),
  );
}

/** Returns the built-in activities that the user does not have yet. */
export function listSuggestedKeys(
  activities: readonly Activity[],
  getBuiltInName: GetBuiltInName,
): BuiltInKey[] {
  return BUILT_IN_KEYS.filter(
    (key) => key !== 'calendarBusy' && !findBuiltInActivity(activities, key, getBuiltInName),
  );
}

export function getNextColor(activities: readonly Activity[], category: Category): string {
  return getDefaultColor(
    category,
    activities.map((activity) => activity.color),
  );
}

function buildActivity(
  fields: ActivityFields,
  builtInKey: BuiltInKey | null,
  context: UpdateContext,
): Activity {
  return {
    id: context.createId(),
    name: fields.name.trim(),
    color: fields.color,
    category: fields.category,
    createdAt: new Date(context.now).toISOString(),
    builtInKey,
    isRenamed: false,
  };
}

export function createActivity(
  data: AppData,
  fields: ActivityFields,
  context: UpdateContext,
): AppData {
  return { ...data, activities: [...data.activities, buildActivity(fields, null, context)] };
}

/** Returns the ID of the chosen activity, and `data` with that activity added if it is missing. */
export function resolveActivity(
  data: AppData,
  choice: ActivityChoice,
  context: UpdateContext,
): { data: AppData; activityId: string } {
  const addActivity = (name: string, category: Category, builtInKey: BuiltInKey | null) => {
    const color = getNextColor(data.activities, category);
    const activity = buildActivity({ name, category, color }, builtInKey, context);
    return {
      data: { ...data, activities: [...data.activities, activity] },
      activityId: activity.id,
    };
  };

  switch (choice.kind) {
    case 'existing':
      return { data, activityId: getById(data.activities, choice.activityId).id };
    case 'new':
      return addActivity(choice.name, choice.category, null);
    case 'builtIn': {
      const { builtInKey } = choice;
      const activity = findBuiltInActivity(data.activities, builtInKey, context.getBuiltInName);
      if (activity) return { data, activityId: activity.id };
      const name = context.getBuiltInName(builtInKey);
      return addActivity(name, BUILT_IN_CATEGORIES[builtInKey], builtInKey);
    }
  }
}

export function updateActivity(
  data: AppData,
  { activityId, ...fields }: ActivityFields & { activityId: string },
  context: UpdateContext,
): AppData {
  const activity = getById(data.activities, activityId);
  const name = fields.name.trim();
  const isRenamed =
    activity.isRenamed || name !== getActivityName(activity, context.getBuiltInName);
  return {
    ...data,
    activities: updateById(data.activities, activityId, { ...fields, name, isRenamed }),
  };
}

/** Removes an activity with its blocks and scenarios. Its log entries stay. */
export function removeActivity(data: AppData, activityId: string): AppData {
  const isOfOtherActivity = (record: { activityId: string }) => record.activityId !== activityId;
  return {
    ...data,
    activities: removeById(data.activities, activityId),
    planBlocks: data.planBlocks.filter(isOfOtherActivity),
    scenarios: data.scenarios.filter(isOfOtherActivity),
    workDeductions: data.workDeductions.filter(isOfOtherActivity),
    recentActivityIds: data.recentActivityIds.filter((id) => id !== activityId),
  };
}

export function markActivityRecent(data: AppData, activityId: string): AppData {
  if (data.recentActivityIds[0] === activityId) return data;
  const recentActivityIds = [...new Set([activityId, ...data.recentActivityIds])];
  return { ...data, recentActivityIds: recentActivityIds.slice(0, MAX_RECENT_ACTIVITY_COUNT) };
}

const FOCUS_CATEGORY_ORDER: readonly Category[] = [
  'work',
  'study',
  'leisure',
  'chores',
  'care',
  'other',
  'commute',
  'social_media',
  'sleep',
];

/** Returns the user's activities: the recently logged ones, then those most likely to be timed. */
export function sortByRecency(data: Pick<AppData, 'activities' | 'recentActivityIds'>): Activity[] {
  const getRank = (activity: Activity) => {
    const recentIndex = data.recentActivityIds.indexOf(activity.id);
    if (recentIndex >= 0) return recentIndex;
    return data.recentActivityIds.length + FOCUS_CATEGORY_ORDER.indexOf(activity.category);
  };
  return listUserActivities(data.activities).sort((a, b) => getRank(a) - getRank(b));
}
