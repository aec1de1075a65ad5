import {
  buildActivity,
  buildData,
  buildDay,
  buildRevision,
  getLocalTime,
  TODAY,
} from '@test/factories/records';

import {
  countCompletedWeeks,
  createAchievements,
  evaluateAchievements,
  getAchievementProgress,
  listNewlyUnlocked,
} from './achievements';
import type { AppData } from './appData';
import type { IsoDate } from './dates';
import { updateGoal, updateSettings } from './settings';

const { counters } = buildData();

// 60 free hours a week.
const days = { weekday: { work: 1080 }, weekend: { sleep: 540 } };

function buildActivities(count: number) {
  return Array.from({ length: count }, (_, index) => buildActivity({ id: `activity-${index}` }));
}

function saveData(previousData: AppData, nextData: AppData, date: IsoDate = TODAY): AppData {
  return evaluateAchievements(previousData, nextData, getLocalTime('12:00', date));
}

function listUnlockedIds(data: AppData): string[] {
  return data.achievements.filter((badge) => badge.unlockedAt !== null).map((badge) => badge.id);
}

describe('activity badges', () => {
  test.each([
    [2, []],
    [3, ['activities-3']],
    [5, ['activities-3', 'activities-5']],
    [9, ['activities-3', 'activities-5']],
    [10, ['activities-3', 'activities-5', 'activities-10']],
  ])('for %d activities are %j', (count, expectedIds) => {
    const data = buildData({ activities: buildActivities(count) });

    expect(listUnlockedIds(saveData(buildData(), data))).toEqual(expectedIds);
  });

  test('do not count the calendar activity', () => {
    const activities = [...buildActivities(2), buildActivity({ builtInKey: 'calendarBusy' })];

    expect(listUnlockedIds(saveData(buildData(), buildData({ activities })))).toEqual([]);
  });
});

test.each([
  [0, []],
  [1, ['focus-1']],
  [10, ['focus-1', 'focus-10']],
  [49, ['focus-1', 'focus-10']],
  [50, ['focus-1', 'focus-10', 'focus-50']],
])('the focus badges for %d finished sessions are %j', (finishedFocusCount, expectedIds) => {
  const data = buildData({ counters: { ...counters, finishedFocusCount } });

  expect(listUnlockedIds(saveData(buildData(), data))).toEqual(expectedIds);
});

describe('an unlocked badge', () => {
  const data = evaluateAchievements(
    buildData(),
    buildData({ activities: buildActivities(3) }),
    Date.parse('2027-01-06T12:00:00Z'),
  );

  test('keeps the time of the save that earned it', () => {
    const [badge] = saveData(data, data, '2027-02-01').achievements;

    expect(badge?.unlockedAt).toBe('2027-01-06T12:00:00.000Z');
  });

  test('never locks again', () => {
    expect(listUnlockedIds(saveData(data, { ...data, activities: [] }))).toEqual(['activities-3']);
  });

  test('is not reported as new by a later save', () => {
    const nextData = saveData(data, { ...data, activities: buildActivities(5) });

    expect(listNewlyUnlocked(data, nextData)).toMatchObject([{ id: 'activities-5' }]);
  });
});

describe('weeks met', () => {
  const planBlocks = [...buildDay('weekday', days.weekday), ...buildDay('weekend', days.weekend)];
  const metData = saveData(buildData(), buildData({ planBlocks, goal: { weeklyFreeHours: 60 } }));

  function saveGoal(data: AppData, weeklyFreeHours: number, date: IsoDate): AppData {
    return saveData(data, updateGoal(data, { weeklyFreeHours }), date);
  }

  function getWeeksMet(data: AppData, date: IsoDate): number {
    return getAchievementProgress(data, date).weekly_goal;
  }

  test('include the current week, which unlocks the first badge', () => {
    expect(listUnlockedIds(metData)).toEqual(['weekly_goal-1']);
  });

  test('count four saves in one week once', () => {
    const dates = ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10'];

    const data = dates.reduce((previousData, date) => saveGoal(previousData, 60, date), metData);

    expect(getWeeksMet(data, '2027-01-10')).toBe(1);
  });

  test('include the weeks in which the app was not opened', () => {
    expect(saveData(metData, metData, '2027-01-25').counters).toMatchObject({
      completedWeeksMet: 3,
      lastCountedWeek: '2027-01-18',
    });
  });

  test.each([
    ['2027-01-24', ['weekly_goal-1']],
    ['2027-01-25', ['weekly_goal-1', 'weekly_goal-4']],
  ])('unlock the second badge in the fourth week: on %s, %j', (date, expectedIds) => {
    expect(listUnlockedIds(saveData(metData, metData, date))).toEqual(expectedIds);
  });

  test('exclude a week whose goal is no longer met at its end', () => {
    expect(getWeeksMet(saveGoal(metData, 70, '2027-01-10'), '2027-01-11')).toBe(0);
  });

  test('judge completed weeks by the plan before the save', () => {
    expect(getWeeksMet(saveGoal(metData, 70, '2027-01-11'), '2027-01-11')).toBe(1);
  });

  test('need not be consecutive', () => {
    const data = saveGoal(saveGoal(metData, 70, '2027-01-11'), 60, '2027-02-01');

    expect(getWeeksMet(data, '2027-02-01')).toBe(2);
  });

  test('start with the end of onboarding', () => {
    const onboardingData = { ...updateSettings(metData, { onboardingDone: false }), counters };
    const savedData = saveData(onboardingData, onboardingData);
    const finishedData = updateSettings(savedData, { onboardingDone: true });

    expect(getWeeksMet(saveData(savedData, finishedData, '2027-02-01'), '2027-02-01')).toBe(1);
  });

  test('do not count a week again after the week start changes', () => {
    const countedData = saveData(metData, metData, '2027-01-13');

    expect(getWeeksMet(updateSettings(countedData, { weekStart: 'sunday' }), '2027-01-13')).toBe(2);
  });

  test('do not count a week again when a westward flight returns to its last date', () => {
    const countedData = saveData(metData, metData, '2027-01-11');

    expect(getWeeksMet(countedData, '2027-01-10')).toBe(1);
  });
});

test('counts completed weeks from the first revision, each by the revision at its end', () => {
  const revisions = [
    buildRevision('2026-12-09', { ...days, goalHours: 60 }),
    buildRevision('2026-12-20', { ...days, goalHours: 70 }),
    buildRevision('2026-12-28', { ...days, goalHours: 50 }),
  ];

  expect(countCompletedWeeks(counters, revisions, TODAY, 'monday')).toMatchObject({
    completedWeeksMet: 2,
    lastCountedWeek: '2026-12-28',
  });
});

test('restores unlock dates by kind and threshold, and locks the omitted badges', () => {
  const unlockedAt = '2026-05-01T08:00:00.000Z';

  const badges = createAchievements([{ id: 'other', kind: 'focus', threshold: 10, unlockedAt }]);

  expect(badges.map((badge) => [badge.id, badge.unlockedAt])).toEqual([
    ['activities-3', null],
    ['activities-5', null],
    ['activities-10', null],
    ['focus-1', null],
    ['focus-10', '2026-05-01T08:00:00.000Z'],
    ['focus-50', null],
    ['weekly_goal-1', null],
    ['weekly_goal-4', null],
  ]);
});
