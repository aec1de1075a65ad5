import { array, boolean, type InferType, number, object, string } from 'yup';

import { BUILT_IN_KEYS } from './builtInActivities';
import { CATEGORIES } from './categories';
import { MINUTES_PER_DAY, WEEK_STARTS } from './dates';
import {
  createEnumSchema,
  createIntegerSchema,
  createNameSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from './fieldSchemas';
import { LANGUAGES } from './languages';

// A field with a default is optional in a backup file.

export const SCHEMA_VERSION = 1;
export const MAX_ACTIVITY_NAME_LENGTH = 30;
export const MAX_SCENARIO_NAME_LENGTH = 80;
export const MIN_BLOCK_MINUTES = 5;
export const MAX_DELTA_MINUTES = 240;
export const MAX_GOAL_HOURS = 112;
export const GOAL_STEP_HOURS = 0.5;
export const MAX_WEEKEND_DAY_COUNT = 6;
export const DEFAULT_WEEKEND_DAYS = [6, 7];

export const SCHEDULES = ['current', 'ideal'] as const;
export const DAY_TYPES = ['weekday', 'weekend'] as const;
export const SCENARIO_DAY_TYPES = ['weekday', 'weekend', 'both'] as const;
export const ACHIEVEMENT_KINDS = ['activities', 'focus', 'weekly_goal'] as const;

export type Schedule = (typeof SCHEDULES)[number];
export type DayType = (typeof DAY_TYPES)[number];
export type ScenarioDayType = (typeof SCENARIO_DAY_TYPES)[number];
export type AchievementKind = (typeof ACHIEVEMENT_KINDS)[number];

const dayTypeSchema = createEnumSchema(DAY_TYPES);
const isoWeekdaySchema = createIntegerSchema(1, 7);

const weekendDaysSchema = array(isoWeekdaySchema)
  .defined()
  .min(1)
  .max(MAX_WEEKEND_DAY_COUNT)
  .test({ name: 'unique', skipAbsent: true, test: (days) => new Set(days).size === days.length });

export const goalHoursSchema = number()
  .defined()
  .min(0)
  .max(MAX_GOAL_HOURS)
  .test({ name: 'step', skipAbsent: true, test: (hours) => hours % GOAL_STEP_HOURS === 0 });

export const activityNameSchema = createNameSchema(MAX_ACTIVITY_NAME_LENGTH);
export const scenarioNameSchema = createNameSchema(MAX_SCENARIO_NAME_LENGTH);

export const activitySchema = object({
  id: idSchema,
  name: activityNameSchema,
  color: string()
    .defined()
    .matches(/^#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$/i),
  category: createEnumSchema(CATEGORIES),
  createdAt: timestampSchema,
  builtInKey: createEnumSchema(BUILT_IN_KEYS).nullable().default(null),
  /** While false, a built-in activity shows its translated name in place of `name`. */
  isRenamed: boolean().defined().default(false),
});

export const planBlockSchema = object({
  id: idSchema,
  activityId: idSchema,
  minutes: createIntegerSchema(MIN_BLOCK_MINUTES, MINUTES_PER_DAY),
  schedule: createEnumSchema(SCHEDULES),
  dayType: dayTypeSchema,
  order: createIntegerSchema(Number.MIN_SAFE_INTEGER),
});

export const scenarioSchema = object({
  id: idSchema,
  name: scenarioNameSchema,
  activityId: idSchema,
  dayType: createEnumSchema(SCENARIO_DAY_TYPES),
  deltaMinutesPerDay: createIntegerSchema(-MAX_DELTA_MINUTES, MAX_DELTA_MINUTES),
  createdAt: timestampSchema,
  appliedAt: timestampSchema.nullable().default(null),
});

export const goalSchema = object({
  weeklyFreeHours: goalHoursSchema,
  reminderEnabled: boolean().defined(),
  reminderWeekday: isoWeekdaySchema,
  reminderTime: string()
    .defined()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/),
});

export const achievementSchema = object({
  id: idSchema,
  kind: createEnumSchema(ACHIEVEMENT_KINDS),
  threshold: createIntegerSchema(1),
  unlockedAt: timestampSchema.nullable(),
});

export const settingsSchema = object({
  language: createEnumSchema(LANGUAGES),
  weekStart: createEnumSchema(WEEK_STARTS),
  biometricLock: boolean().defined(),
  privacyCover: boolean().defined(),
  onboardingDone: boolean().defined(),
  schemaVersion: createIntegerSchema(1, SCHEMA_VERSION),
  weekendDays: weekendDaysSchema.default(DEFAULT_WEEKEND_DAYS),
  keepAwake: boolean().defined().default(false),
  /** `null` selects every calendar. */
  calendarIds: array(idSchema).defined().nullable().default(null),
});

export const countersSchema = object({
  finishedFocusCount: createIntegerSchema(0),
  completedWeeksMet: createIntegerSchema(0),
  /** The first date of the last week that `completedWeeksMet` covers. */
  lastCountedWeek: dateSchema.nullable(),
});

/** The minutes that the calendar block of a day type took from a work activity. */
export const workDeductionSchema = object({
  dayType: dayTypeSchema,
  activityId: idSchema,
  minutes: createIntegerSchema(1, MINUTES_PER_DAY),
});

/** The active session. A finished one becomes log entries, and a cancelled one is deleted. */
export const focusSessionSchema = object({
  id: idSchema,
  activityId: idSchema,
  startedAt: timestampSchema,
  targetMinutes: createIntegerSchema(1, MINUTES_PER_DAY).nullable(),
  pauses: array(
    object({ startedAt: timestampSchema, endedAt: timestampSchema.nullable() }),
  ).defined(),
});

export const logEntrySchema = object({
  id: idSchema,
  activityId: idSchema,
  date: dateSchema,
  start: timestampSchema,
  minutes: createIntegerSchema(1, MINUTES_PER_DAY),
  source: createEnumSchema(['manual', 'focus', 'calendar'] as const),
  calendarEventId: string().defined().nullable(),
});

const activityMinutesSchema = object({ activityId: idSchema, minutes: createIntegerSchema(1) });

export const checkInSchema = object({
  date: dateSchema,
  activities: array(activityMinutesSchema).defined(),
});

export const dayTypeOverrideSchema = object({ date: dateSchema, dayType: dayTypeSchema });

export const planRevisionSchema = object({
  date: dateSchema,
  weekday: array(activityMinutesSchema).defined(),
  weekend: array(activityMinutesSchema).defined(),
  weekendDays: weekendDaysSchema,
  goalHours: goalHoursSchema,
});

export type Activity = InferType<typeof activitySchema>;
export type PlanBlock = InferType<typeof planBlockSchema>;
export type Scenario = InferType<typeof scenarioSchema>;
export type Goal = InferType<typeof goalSchema>;
export type Achievement = InferType<typeof achievementSchema>;
export type Settings = InferType<typeof settingsSchema>;
export type Counters = InferType<typeof countersSchema>;
export type WorkDeduction = InferType<typeof workDeductionSchema>;
export type FocusSession = InferType<typeof focusSessionSchema>;
export type LogEntry = InferType<typeof logEntrySchema>;
export type ActivityMinutes = InferType<typeof activityMinutesSchema>;
export type CheckIn = InferType<typeof checkInSchema>;
export type DayTypeOverride = InferType<typeof dayTypeOverrideSchema>;
export type PlanRevision = InferType<typeof planRevisionSchema>;
