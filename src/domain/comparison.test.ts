import { buildActivity, buildData, buildDay, buildPlan } from '@test/factories/records';
import { getSampleActivityId, loadSample } from '@test/factories/sample';

import { compareDay, getRecoverableTime } from './comparison';

describe('compareDay', () => {
  test('returns the difference per day and per week', () => {
    const current = buildPlan({ weekday: { social: 105 } });
    const ideal = buildPlan({ weekday: { social: 45 } });

    expect(compareDay(current, ideal, 'weekday')).toEqual([
      {
        activityId: 'social',
        currentMinutes: 105,
        idealMinutes: 45,
        dailyDeltaMinutes: -60,
        weeklyDeltaMinutes: -300,
      },
    ]);
  });

  test('lists the activities of either side, largest difference first', () => {
    const current = buildPlan({ weekday: { sleep: 480, commute: 60, chores: 75 } });
    const ideal = buildPlan({ weekday: { sleep: 480, chores: 60, exercise: 45 } });

    expect(compareDay(current, ideal, 'weekday')).toMatchObject([
      { activityId: 'commute', dailyDeltaMinutes: -60 },
      { activityId: 'exercise', dailyDeltaMinutes: 45 },
      { activityId: 'chores', dailyDeltaMinutes: -15 },
      { activityId: 'sleep', dailyDeltaMinutes: 0 },
    ]);
  });

  test('follows the number of weekend days', () => {
    const current = buildPlan({ weekend: { chores: 60 }, weekendDays: [5, 6, 7] });
    const ideal = buildPlan({ weekend: { chores: 40 }, weekendDays: [5, 6, 7] });

    expect(compareDay(current, ideal, 'weekend')[0]?.weeklyDeltaMinutes).toBe(-60);
  });
});

describe('getRecoverableTime', () => {
  const activities = [
    buildActivity({ id: 'social', category: 'social_media' }),
    buildActivity({ id: 'chores', category: 'chores' }),
  ];
  const currentBlocks = [
    ...buildDay('weekday', { social: 105, chores: 60 }),
    ...buildDay('weekend', { chores: 120 }),
  ];

  test('is 9 hours in the sample', async () => {
    const { data } = await loadSample();

    expect(getRecoverableTime(data)).toEqual({
      source: 'ideal',
      minutes: 540,
      largestActivityId: getSampleActivityId('Social media'),
    });
  });

  test('counts an Ideal day with no blocks as the Current day', () => {
    const planBlocks = [...currentBlocks, ...buildDay('weekend', { chores: 90 }, 'ideal')];

    expect(getRecoverableTime(buildData({ activities, planBlocks })).minutes).toBe(60);
  });

  test('is 0 if the Ideal plan has less free time', () => {
    const planBlocks = [...currentBlocks, ...buildDay('weekend', { chores: 300 }, 'ideal')];

    expect(getRecoverableTime(buildData({ activities, planBlocks }))).toEqual({
      source: 'ideal',
      minutes: 0,
      largestActivityId: null,
    });
  });

  test('is the sum of the cuts at their limits without an Ideal plan', () => {
    expect(getRecoverableTime(buildData({ activities, planBlocks: currentBlocks }))).toEqual({
      source: 'cuts',
      minutes: 385,
      largestActivityId: 'social',
    });
  });
});
