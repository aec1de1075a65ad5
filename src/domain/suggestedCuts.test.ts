import * as fc from 'fast-check';

import { assertValidPlan, dataArbitrary, PROPERTY_OPTIONS } from '@test/factories/arbitraries';
import {
  buildActivity,
  buildData,
  buildDay,
  createContext,
  type MinutesById,
} from '@test/factories/records';
import { getSampleActivityId, loadSample } from '@test/factories/sample';

import type { AppData } from './appData';
import { CATEGORIES } from './categories';
import { applyDayDeltas, previewDayDeltas } from './delta';
import { sumBy } from './numbers';
import { getPlan, getWeeklyFreeHours, getWeeklyFreeMinutes, isGoalMet } from './plan';
import { updateGoal } from './settings';
import { listCutDeltas, listCutsAtLimit, suggestCuts } from './suggestedCuts';

/** Has one activity per category, whose ID is the category, and two more. */
function buildWeek(weekday: MinutesById, weekend: MinutesById = {}) {
  return buildData({
    activities: [
      ...CATEGORIES.map((category) => buildActivity({ id: category, category })),
      buildActivity({ id: 'meals', category: 'chores' }),
      buildActivity({ id: 'calendar', category: 'other', builtInKey: 'calendarBusy' }),
    ],
    planBlocks: [...buildDay('weekday', weekday), ...buildDay('weekend', weekend)],
  });
}

/** Reduces each cut to its activity ID and its delta per affected day type. */
function summarizeCuts(data: AppData, weeklyFreeHours = 0) {
  return suggestCuts(updateGoal(data, { weeklyFreeHours })).map(({ activityId, deltas }) => [
    activityId,
    ...deltas.map((delta) => delta.deltaMinutes),
  ]);
}

test('suggests one cut for the sample: 30 minutes less social media a day', async () => {
  const { data } = await loadSample();
  const activityId = getSampleActivityId('Social media');

  expect(suggestCuts(data)).toEqual([
    {
      activityId,
      deltas: [
        { activityId, dayType: 'weekday', deltaMinutes: -30 },
        { activityId, dayType: 'weekend', deltaMinutes: -30 },
      ],
      freedMinutes: 210,
    },
  ]);
});

describe('without a goal', () => {
  test('cuts half of social media, then a quarter of other, chores and commute', () => {
    const data = buildWeek({ commute: 200, chores: 160, other: 120, social_media: 80 });

    expect(summarizeCuts(data)).toEqual([
      ['social_media', -40],
      ['other', -30],
      ['chores', -40],
      ['commute', -50],
    ]);
  });

  test('cuts the activity with more weekly minutes first within a category', () => {
    expect(summarizeCuts(buildWeek({ meals: 60 }, { chores: 120 }))).toEqual([
      ['meals', -15],
      ['chores', -30],
    ]);
  });

  test('rounds the limit of each day type down to 5 minutes', () => {
    expect(summarizeCuts(buildWeek({ social_media: 105 }, { social_media: 150 }))).toEqual([
      ['social_media', -50, -75],
    ]);
  });

  test('omits a cut whose limit is under 5 minutes', () => {
    expect(summarizeCuts(buildWeek({ chores: 19 }))).toEqual([]);
  });

  test.each(['sleep', 'work', 'study', 'care', 'leisure', 'calendar'])('never cuts %s', (id) => {
    expect(summarizeCuts(buildWeek({ [id]: 480 }))).toEqual([]);
  });
});

describe('with a goal', () => {
  // 21 free hours a week. The limits free 5 × 20 + 2 × 100 and 7 × 60 minutes.
  const data = buildWeek(
    { sleep: 980, social_media: 40, chores: 240 },
    { sleep: 820, social_media: 200, chores: 240 },
  );
  const CUTS_AT_LIMIT = [
    ['social_media', -20, -100],
    ['chores', -60, -60],
  ];

  test('suggests the smallest cut that makes the displayed figure meet it', () => {
    expect(summarizeCuts(data, 22)).toEqual([['social_media', -10, -10]]);
  });

  test('continues on one day type after the other reaches its limit', () => {
    expect(summarizeCuts(data, 24.5)).toEqual([['social_media', -20, -50]]);
  });

  test('cuts the next activity only by the remaining gap', () => {
    expect(summarizeCuts(data, 28)).toEqual([
      ['social_media', -20, -100],
      ['chores', -15, -15],
    ]);
  });

  test('lists every cut at its limit if the goal is met', () => {
    expect(summarizeCuts(data, 21)).toEqual(CUTS_AT_LIMIT);
  });

  test('lists every cut at its limit if the goal is out of reach', () => {
    expect(summarizeCuts(data, 40)).toEqual(CUTS_AT_LIMIT);
  });

  test('previews how close the limits get to a goal that is out of reach', () => {
    const cuts = suggestCuts(updateGoal(data, { weeklyFreeHours: 40 }));

    expect(getWeeklyFreeHours(previewDayDeltas(data, listCutDeltas(cuts)))).toBe(33);
  });

  test('applies only the selected cuts', () => {
    const choreCuts = suggestCuts(data).filter((cut) => cut.activityId === 'chores');

    const result = applyDayDeltas(data, listCutDeltas(choreCuts), createContext());

    expect(getWeeklyFreeHours(getPlan(result))).toBe(28);
  });
});

describe('for any valid plan', () => {
  // A goal near the free hours makes a gap that the cuts can close frequent.
  const caseArbitrary = fc
    .tuple(dataArbitrary, fc.integer({ min: -1, max: 8 }))
    .map(([initialData, gapHours]) => {
      const weeklyFreeHours = Math.max(0, getWeeklyFreeHours(getPlan(initialData)) + gapHours);
      const data = updateGoal(initialData, { weeklyFreeHours });
      const cuts = suggestCuts(data);
      return { data, cuts, result: applyDayDeltas(data, listCutDeltas(cuts), createContext()) };
    });

  test('the preview equals the applied result', () => {
    const property = fc.property(caseArbitrary, ({ data, cuts, result }) => {
      expect(getPlan(result)).toEqual(previewDayDeltas(data, listCutDeltas(cuts)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the minutes that the cuts show add up to the applied result', () => {
    const property = fc.property(caseArbitrary, ({ data, cuts, result }) => {
      expect(getWeeklyFreeMinutes(getPlan(result)) - getWeeklyFreeMinutes(getPlan(data))).toBe(
        sumBy(cuts, (cut) => cut.freedMinutes),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the cuts meet the goal exactly if the limits can', () => {
    const property = fc.property(caseArbitrary, ({ data, result }) => {
      const planAtLimit = previewDayDeltas(data, listCutDeltas(listCutsAtLimit(data)));

      expect(isGoalMet(getPlan(result))).toBe(isGoalMet(planAtLimit));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the plan stays valid', () => {
    const property = fc.property(caseArbitrary, ({ result }) => {
      expect(() => assertValidPlan(result)).not.toThrow();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
