import {
  buildBlock,
  buildData,
  buildDay,
  buildPlan,
  summarizeBlocks,
} from '@test/factories/records';
import { loadSample } from '@test/factories/sample';

import {
  getDayBlocks,
  getDayType,
  getFreeMinutes,
  getGoalProgress,
  getPlan,
  getWeeklyFreeHours,
  getWeeklyFreeMinutes,
  isGoalMet,
  listWeeklyActivityMinutes,
  roundWeeklyHours,
} from './plan';

describe('free time', () => {
  const plan = buildPlan({
    weekday: { sleep: 480, work: 540, commute: 60 },
    weekend: { sleep: 540 },
  });

  test('is 360 minutes on a day with blocks of 480, 540 and 60', () => {
    expect(getFreeMinutes(plan.weekday)).toBe(360);
  });

  test('is 60 hours a week with five days of 6 hours and two of 15', () => {
    expect(getWeeklyFreeHours(plan)).toBe(60);
  });

  test('is 44 hours with four shifts of 2 free hours and three days off of 12', () => {
    const shiftPlan = buildPlan({
      weekday: { work: 1320 },
      weekend: { sleep: 720 },
      weekendDays: [5, 6, 7],
    });

    expect(getWeeklyFreeHours(shiftPlan)).toBe(44);
  });

  test.each([
    [[7], 3060],
    [[2, 3, 4, 5, 6, 7], 5760],
  ])('follows the weekend days %j', (weekendDays, expectedMinutes) => {
    expect(getWeeklyFreeMinutes({ ...plan, weekendDays })).toBe(expectedMinutes);
  });

  test('is 31.5 hours a week in the sample', async () => {
    const { data } = await loadSample();

    expect(getWeeklyFreeHours(getPlan(data))).toBe(31.5);
  });

  test.each([
    [3584, 59.5],
    [3585, 60],
    [3590, 60],
    [3614, 60],
    [3615, 60.5],
  ])('of %d minutes a week rounds to %d hours', (minutes, expectedHours) => {
    expect(roundWeeklyHours(minutes)).toBe(expectedHours);
  });
});

describe('the goal', () => {
  // 3590 free minutes a week.
  const days = { weekday: { work: 1082 }, weekend: { sleep: 540 } };

  test('of 60 hours is met by 3590 minutes, which show as 60 hours', () => {
    expect(isGoalMet(buildPlan({ ...days, goalHours: 60 }))).toBe(true);
  });

  test('of 60.5 hours is not met by 3590 minutes', () => {
    expect(isGoalMet(buildPlan({ ...days, goalHours: 60.5 }))).toBe(false);
  });

  test('of 0 is no goal and is never met', () => {
    expect(isGoalMet(buildPlan({ ...days, goalHours: 0 }))).toBe(false);
  });

  test('is not met by an empty plan', () => {
    expect(isGoalMet(buildPlan({ goalHours: 35 }))).toBe(false);
  });

  test('has a progress that follows the displayed figure', () => {
    expect(getGoalProgress(buildPlan({ ...days, goalHours: 80 }))).toEqual({
      goalHours: 80,
      fraction: 0.75,
      remainingHours: 20,
    });
  });

  test('has a progress of at most 1', () => {
    expect(getGoalProgress(buildPlan({ ...days, goalHours: 30 }))?.fraction).toBe(1);
  });
});

describe('getPlan', () => {
  const data = buildData({
    planBlocks: [
      ...buildDay('weekday', { work: 540 }),
      ...buildDay('weekend', { sleep: 600 }),
      ...buildDay('weekday', { work: 420 }, 'ideal'),
    ],
  });

  test('uses the blocks of an Ideal day', () => {
    expect(summarizeBlocks(getPlan(data, 'ideal').weekday)).toEqual([['work', 420]]);
  });

  test('falls back to the Current day for an Ideal day with no blocks', () => {
    expect(summarizeBlocks(getPlan(data, 'ideal').weekend)).toEqual([['sleep', 600]]);
  });

  test('sums the blocks of one activity', () => {
    const planBlocks = [buildBlock({ minutes: 60 }), buildBlock({ minutes: 20, order: 1 })];

    expect(summarizeBlocks(getPlan(buildData({ planBlocks })).weekday)).toEqual([['work', 80]]);
  });
});

test('sorts the blocks of a day by their order', () => {
  const blocks = [buildBlock({ id: 'last', order: 7 }), buildBlock({ id: 'first', order: 2 })];

  const dayBlocks = getDayBlocks(blocks, { schedule: 'current', dayType: 'weekday' });

  expect(dayBlocks.map((block) => block.id)).toEqual(['first', 'last']);
});

test.each([
  [5, 'weekend'],
  [7, 'weekday'],
])('treats ISO weekday %d as a %s with Friday and Saturday off', (isoWeekday, expected) => {
  expect(getDayType(isoWeekday, [5, 6])).toBe(expected);
});

test('lists the weekly minutes of each activity, largest first', () => {
  const plan = buildPlan({ weekday: { work: 540, sleep: 480 }, weekend: { sleep: 540 } });

  expect(summarizeBlocks(listWeeklyActivityMinutes(plan))).toEqual([
    ['sleep', 3480],
    ['work', 2700],
  ]);
});
