import {
  buildActivity,
  buildData,
  buildDay,
  createContext,
  summarizeDay,
} from '@test/factories/records';

import type { AppData } from './appData';
import { getPlan, getWeeklyFreeHours } from './plan';
import { getById } from './records';
import type { DayType } from './schemas';
import { applyTemplate, TEMPLATE_IDS } from './templates';

const STUDENT_INPUT = { templateId: 'student', schedule: 'current' } as const;

const data = buildData({
  activities: [buildActivity({ id: 'guitar', name: 'Guitar' })],
  planBlocks: [...buildDay('weekday', { guitar: 60 }), ...buildDay('weekend', { guitar: 120 })],
});

function getMinutesByName(result: AppData, dayType: DayType) {
  return Object.fromEntries(
    summarizeDay(result, dayType).map(([id, minutes]) => [
      getById(result.activities, id).name,
      minutes,
    ]),
  );
}

test('offers five templates', () => {
  expect(TEMPLATE_IDS).toEqual(['student', 'remoteWork', 'newParents', 'officeJob', 'shiftWork']);
});

test('replaces the weekday blocks', () => {
  expect(getMinutesByName(applyTemplate(data, STUDENT_INPUT, createContext()), 'weekday')).toEqual({
    Sleep: 510,
    Study: 185,
    Work: 160,
    Commute: 90,
    Meals: 60,
    'Personal care': 40,
    'Social media': 90,
  });
});

test('replaces the weekend blocks', () => {
  expect(getMinutesByName(applyTemplate(data, STUDENT_INPUT, createContext()), 'weekend')).toEqual({
    Sleep: 570,
    Study: 120,
    Meals: 90,
    'Personal care': 45,
    Chores: 75,
    'Social media': 150,
  });
});

test('leaves the other schedule unchanged', () => {
  const result = applyTemplate(data, { ...STUDENT_INPUT, schedule: 'ideal' }, createContext());

  expect(summarizeDay(result, 'weekday')).toEqual([['guitar', 60]]);
});

test.each([
  ['the same language', {}],
  ['another language', { getBuiltInName: (key: string) => `de:${key}` }],
])('adds no activity when applied again in %s', (_description, overrides) => {
  const firstResult = applyTemplate(buildData(), STUDENT_INPUT, createContext());

  const secondResult = applyTemplate(firstResult, STUDENT_INPUT, createContext(overrides));

  expect(secondResult.activities).toHaveLength(8);
});

test("reuses the user's activity with a matching name", () => {
  const activities = [buildActivity({ id: 'own', name: 'sleep' })];

  const result = applyTemplate(buildData({ activities }), STUDENT_INPUT, createContext());

  expect(summarizeDay(result, 'weekday')[0]).toEqual(['own', 510]);
});

describe.each([
  ['student', 38.5],
  ['remoteWork', 34],
  ['newParents', 12],
  ['officeJob', 29],
  ['shiftWork', 27],
] as const)('the %s template', (templateId, expectedHours) => {
  const result = applyTemplate(buildData(), { templateId, schedule: 'current' }, createContext());

  test(`leaves ${expectedHours} free hours a week`, () => {
    expect(getWeeklyFreeHours(getPlan(result))).toBe(expectedHours);
  });

  test('assigns no leisure', () => {
    expect(result.activities.filter(({ category }) => category === 'leisure')).toEqual([]);
  });
});
