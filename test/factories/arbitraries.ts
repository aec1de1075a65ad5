import * as fc from 'fast-check';

import { createAchievements } from '@/domain/achievements';
import type { AppData, History } from '@/domain/appData';
import { BUILT_IN_KEYS } from '@/domain/builtInActivities';
import type { CalendarEvent } from '@/domain/calendarEvent';
import { ACTIVITY_COLORS, CATEGORIES } from '@/domain/categories';
import {
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  shiftDate,
  toClockTime,
  WEEK_STARTS,
} from '@/domain/dates';
import { LANGUAGES } from '@/domain/languages';
import { sumMinutes } from '@/domain/plan';
import * as schemas from '@/domain/schemas';
import { getZonedTime, toTimestamp } from '@/domain/zonedTime';
import { assertIntegrity } from '@/persistence/integrity';

import { buildCalendarEvent } from './records';

/** The second argument of `fc.assert`. The fixed seed makes every run reproducible. */
export const PROPERTY_OPTIONS = { seed: 1440, numRuns: 200 };

/** Throws for an invalid block, a duplicate ID, a missing activity or a day over 1440 minutes. */
export function assertValidPlan(data: AppData): void {
  data.planBlocks.forEach((block) => schemas.planBlockSchema.validateSync(block, { strict: true }));
  assertIntegrity(data);
}

type Ids = readonly string[];

function createInteger(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min, max });
}

/** Generates plain objects: `toStrictEqual` distinguishes those without a prototype. */
function createRecord<T>(model: { [Key in keyof T]: fc.Arbitrary<T[Key]> }): fc.Arbitrary<T> {
  return fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<T>;
}

function addIds<T>(prefix: string, records: readonly T[]): (T & { id: string })[] {
  return records.map((record, index) => ({ id: `${prefix}-${index}`, ...record }));
}

/** Unix times in 2024 to 2026. */
export const timeArbitrary = createInteger(Date.UTC(2024, 0, 1), Date.UTC(2026, 11, 31));
export const dateArbitrary = createInteger(0, 1095).map((index) => shiftDate('2024-01-01', index));
export const zoneOffsetArbitrary = fc.constantFrom(null, -480, -210, 0, 60, 330, 540, 765);

const timestampArbitrary = timeArbitrary.map((time) => new Date(time).toISOString());
const dayTypeArbitrary = fc.constantFrom(...schemas.DAY_TYPES);
const goalHoursArbitrary = createInteger(0, 2 * schemas.MAX_GOAL_HOURS).map((count) => count / 2);
const weekendDaysArbitrary = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 6 });

const nameArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: schemas.MAX_ACTIVITY_NAME_LENGTH })
  .map((name) => name.trim() || 'Name');

const activitiesArbitrary: fc.Arbitrary<schemas.Activity[]> = fc
  .uniqueArray(
    createRecord({
      name: nameArbitrary,
      color: fc.constantFrom(...ACTIVITY_COLORS),
      category: fc.constantFrom(...CATEGORIES),
      createdAt: timestampArbitrary,
      builtInKey: fc.option(fc.constantFrom(...BUILT_IN_KEYS), { freq: 2 }),
      isRenamed: fc.boolean(),
    }),
    { minLength: 1, maxLength: 8, selector: (activity) => activity.builtInKey ?? activity.name },
  )
  .map((activities) => addIds('activity', activities));

/** Shortens the items that exceed 1440 minutes in total, so that full days are frequent. */
function fitToDay(items: readonly schemas.ActivityMinutes[]): schemas.ActivityMinutes[] {
  const fittedItems: schemas.ActivityMinutes[] = [];
  for (const item of items) {
    const minutes = Math.min(item.minutes, MINUTES_PER_DAY - sumMinutes(fittedItems));
    if (minutes >= schemas.MIN_BLOCK_MINUTES) fittedItems.push({ ...item, minutes });
  }
  return fittedItems;
}

function createDayItemArbitrary(activityIds: Ids) {
  return createRecord({
    activityId: fc.constantFrom(...activityIds),
    minutes: fc.oneof(createInteger(schemas.MIN_BLOCK_MINUTES, 60), createInteger(60, 720)),
  });
}

/** Generates a day in which each activity occurs at most once. */
function createDayTotalsArbitrary(activityIds: Ids) {
  return fc
    .uniqueArray(createDayItemArbitrary(activityIds), { selector: (item) => item.activityId })
    .map(fitToDay);
}

function createBlocksArbitrary(activityIds: Ids): fc.Arbitrary<schemas.PlanBlock[]> {
  const dayArbitraries = schemas.SCHEDULES.flatMap((schedule) =>
    schemas.DAY_TYPES.map((dayType) =>
      fc
        .array(createDayItemArbitrary(activityIds), { maxLength: 8 })
        .map((items) =>
          fitToDay(items).map((item, order) => ({ ...item, schedule, dayType, order })),
        ),
    ),
  );
  return fc.tuple(...dayArbitraries).map((days) => addIds('block', days.flat()));
}

function createScenariosArbitrary(activityIds: Ids): fc.Arbitrary<schemas.Scenario[]> {
  const scenarioArbitrary = createRecord({
    name: nameArbitrary,
    activityId: fc.constantFrom(...activityIds),
    dayType: fc.constantFrom(...schemas.SCENARIO_DAY_TYPES),
    deltaMinutesPerDay: createInteger(-schemas.MAX_DELTA_MINUTES, schemas.MAX_DELTA_MINUTES),
    createdAt: timestampArbitrary,
    appliedAt: fc.option(timestampArbitrary),
  });
  return fc.array(scenarioArbitrary, { maxLength: 3 }).map((items) => addIds('scenario', items));
}

const goalArbitrary = createRecord<schemas.Goal>({
  weeklyFreeHours: goalHoursArbitrary,
  reminderEnabled: fc.boolean(),
  reminderWeekday: createInteger(1, 7),
  reminderTime: createInteger(0, MINUTES_PER_DAY - 1).map(toClockTime),
});

const settingsArbitrary = createRecord<schemas.Settings>({
  language: fc.constantFrom(...LANGUAGES),
  weekStart: fc.constantFrom(...WEEK_STARTS),
  biometricLock: fc.boolean(),
  privacyCover: fc.boolean(),
  onboardingDone: fc.constant(true),
  schemaVersion: fc.constant(schemas.SCHEMA_VERSION),
  weekendDays: weekendDaysArbitrary,
  keepAwake: fc.boolean(),
  calendarIds: fc.option(fc.subarray(['home', 'office'])),
});

const achievementsArbitrary = fc.tuple(
  ...createAchievements([]).map((badge) =>
    fc.option(timestampArbitrary, { freq: 2 }).map((unlockedAt) => ({ ...badge, unlockedAt })),
  ),
);

/** Valid data after onboarding, with at least one activity and no active focus session. */
export const dataArbitrary: fc.Arbitrary<AppData> = activitiesArbitrary.chain((activities) => {
  const activityIds = activities.map((activity) => activity.id);
  return createRecord<AppData>({
    activities: fc.constant(activities),
    planBlocks: createBlocksArbitrary(activityIds),
    scenarios: createScenariosArbitrary(activityIds),
    goal: goalArbitrary,
    achievements: achievementsArbitrary,
    settings: settingsArbitrary,
    counters: createRecord({
      finishedFocusCount: createInteger(0, 100),
      completedWeeksMet: createInteger(0, 100),
      lastCountedWeek: fc.option(dateArbitrary),
    }),
    workDeductions: fc.constant([]),
    recentActivityIds: fc.shuffledSubarray(activityIds).map((ids) => ids.slice(0, 6)),
    focusSession: fc.constant(null),
  });
});

/** Generates a change to one of `data`'s activities, in any whole number of minutes. */
export function createScenarioChangeArbitrary(data: AppData) {
  return createRecord({
    activityId: fc.constantFrom(...data.activities.map((activity) => activity.id)),
    dayType: fc.constantFrom(...schemas.SCENARIO_DAY_TYPES),
    deltaMinutesPerDay: createInteger(-schemas.MAX_DELTA_MINUTES, schemas.MAX_DELTA_MINUTES),
  });
}

function createEntryArbitrary(activityIds: Ids) {
  return createRecord({
    activityId: fc.constantFrom(...activityIds),
    date: dateArbitrary,
    minuteOfDay: createInteger(0, 1199),
    zoneOffset: zoneOffsetArbitrary,
    minutes: createInteger(1, 180),
    source: fc.constantFrom('manual', 'focus', 'calendar'),
  }).map(({ minuteOfDay, zoneOffset, ...fields }) => ({
    ...fields,
    start: toTimestamp(getZonedTime(fields.date, minuteOfDay, zoneOffset), zoneOffset),
    calendarEventId: fields.source === 'calendar' ? 'event' : null,
  }));
}

function sortByDate<T extends { date: string }>(records: readonly T[]): T[] {
  return [...records].sort((a, b) => a.date.localeCompare(b.date));
}

function createUniqueByDateArbitrary<T extends { date: string }>(
  recordArbitrary: fc.Arbitrary<T>,
  minLength = 0,
): fc.Arbitrary<T[]> {
  return fc
    .uniqueArray(recordArbitrary, { minLength, maxLength: 5, selector: (record) => record.date })
    .map(sortByDate);
}

/** Generates a history in date order, with at least one revision. It can name a deleted activity. */
export function createHistoryArbitrary(data: AppData): fc.Arbitrary<History> {
  const activityIds = [...data.activities.map((activity) => activity.id), 'deleted'];
  const dayArbitrary = createDayTotalsArbitrary(activityIds);
  const revisionArbitrary = createRecord<schemas.PlanRevision>({
    date: dateArbitrary,
    weekday: dayArbitrary,
    weekend: dayArbitrary,
    weekendDays: weekendDaysArbitrary,
    goalHours: goalHoursArbitrary,
  });
  return createRecord<History>({
    logEntries: fc
      .array(createEntryArbitrary(activityIds))
      .map((entries) => addIds('entry', sortByDate(entries))),
    checkIns: createUniqueByDateArbitrary(
      createRecord({ date: dateArbitrary, activities: dayArbitrary }),
    ),
    dayTypeOverrides: createUniqueByDateArbitrary(
      createRecord({ date: dateArbitrary, dayType: dayTypeArbitrary }),
    ),
    planRevisions: createUniqueByDateArbitrary(revisionArbitrary, 1),
  });
}

/** Generates events that start from 1 day before to 8 days after `weekStartTime`. IDs repeat. */
export function createEventsArbitrary(weekStartTime: number): fc.Arbitrary<CalendarEvent[]> {
  const dayMs = MINUTES_PER_DAY * MS_PER_MINUTE;
  const eventArbitrary = createRecord({
    id: fc.constantFrom('standup', 'review', 'trip'),
    startTime: createInteger(weekStartTime - dayMs, weekStartTime + 8 * dayMs),
    durationMs: fc.oneof(createInteger(0, dayMs / 8), createInteger(0, 2 * dayMs)),
    isFree: fc.constantFrom(false, false, false, true),
  }).map(({ durationMs, ...fields }) =>
    buildCalendarEvent({ ...fields, endTime: fields.startTime + durationMs }),
  );
  return fc.array(eventArbitrary, { maxLength: 12 });
}
