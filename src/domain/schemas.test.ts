import type { Schema } from 'yup';

import {
  buildActivity,
  buildBlock,
  buildData,
  buildEntry,
  buildScenario,
} from '@test/factories/records';

import {
  activitySchema,
  goalSchema,
  logEntrySchema,
  planBlockSchema,
  scenarioSchema,
  settingsSchema,
} from './schemas';

interface FieldCase {
  schema: Schema;
  record: object;
  field: string;
  validValues: unknown[];
  invalidValues: unknown[];
}

const { goal, settings } = buildData();

const FIELD_CASES: FieldCase[] = [
  {
    schema: activitySchema,
    record: buildActivity(),
    field: 'color',
    validValues: ['#2b86e0', '#FFF'],
    invalidValues: ['blue', '#12345'],
  },
  {
    schema: activitySchema,
    record: buildActivity(),
    field: 'category',
    validValues: ['social_media'],
    invalidValues: ['sport', null],
  },
  {
    schema: planBlockSchema,
    record: buildBlock(),
    field: 'minutes',
    validValues: [5, 1440],
    invalidValues: [4, 1441, 7.5, '60', undefined],
  },
  {
    schema: scenarioSchema,
    record: buildScenario(),
    field: 'deltaMinutesPerDay',
    validValues: [-240, 240],
    invalidValues: [-241, 241],
  },
  {
    schema: logEntrySchema,
    record: buildEntry(),
    field: 'minutes',
    validValues: [1, 1440],
    invalidValues: [0, 1441],
  },
  {
    schema: logEntrySchema,
    record: buildEntry(),
    field: 'date',
    validValues: ['2024-02-29'],
    invalidValues: ['2025-02-29', '2025-13-01', '2025-1-1'],
  },
  {
    schema: logEntrySchema,
    record: buildEntry(),
    field: 'start',
    validValues: ['2027-01-06T10:00:00.000Z', '2027-01-06T10:00+05:30'],
    invalidValues: ['2027-01-06T10:00:00', '2027-02-30T10:00:00Z', '2027-01-06T24:00:00Z'],
  },
  {
    schema: goalSchema,
    record: goal,
    field: 'weeklyFreeHours',
    validValues: [0, 38.5, 112],
    invalidValues: [-0.5, 38.25, 112.5],
  },
  {
    schema: goalSchema,
    record: goal,
    field: 'reminderWeekday',
    validValues: [1, 7],
    invalidValues: [0, 8],
  },
  {
    schema: goalSchema,
    record: goal,
    field: 'reminderTime',
    validValues: ['00:00', '23:59'],
    invalidValues: ['24:00', '9:00'],
  },
  {
    schema: settingsSchema,
    record: settings,
    field: 'weekendDays',
    validValues: [[5], [2, 3, 4, 5, 6, 7]],
    invalidValues: [[], [1, 2, 3, 4, 5, 6, 7], [6, 6], [0]],
  },
  {
    schema: settingsSchema,
    record: settings,
    field: 'schemaVersion',
    validValues: [1],
    invalidValues: [0, 2],
  },
];

describe.each(FIELD_CASES)('$field', ({ schema, record, field, validValues, invalidValues }) => {
  const isValid = (value: unknown) =>
    schema.isValidSync({ ...record, [field]: value }, { strict: true });

  test.each(validValues.map((value) => [value]))('accepts %j', (value) => {
    expect(isValid(value)).toBe(true);
  });

  test.each(invalidValues.map((value) => [value]))('rejects %j', (value) => {
    expect(isValid(value)).toBe(false);
  });
});
