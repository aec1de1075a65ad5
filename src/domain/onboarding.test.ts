import {
  buildActivity,
  buildData,
  buildDay,
  createContext,
  summarizeDay,
} from '@test/factories/records';

import { DayOverflowError } from './errors';
import { setSleepMinutes, startPlan } from './onboarding';

describe('setSleepMinutes', () => {
  const data = buildData({
    activities: [buildActivity(), buildActivity({ id: 'sleep', builtInKey: 'sleep' })],
    planBlocks: [
      ...buildDay('weekday', { work: 540, sleep: 480 }),
      ...buildDay('weekend', { work: 60 }),
    ],
  });

  test('creates one Sleep activity with a block per day type', () => {
    const result = setSleepMinutes(buildData(), { weekday: 480, weekend: 540 }, createContext());

    expect(result).toMatchObject({
      activities: [{ id: 'id-1', name: 'Sleep' }],
      planBlocks: [
        { activityId: 'id-1', schedule: 'current', dayType: 'weekday', minutes: 480 },
        { activityId: 'id-1', schedule: 'current', dayType: 'weekend', minutes: 540 },
      ],
    });
  });

  test('edits the existing Sleep block and keeps the other blocks', () => {
    const result = setSleepMinutes(data, { weekday: 420, weekend: 540 }, createContext());

    expect(summarizeDay(result, 'weekday')).toEqual([
      ['work', 540],
      ['sleep', 420],
    ]);
  });

  test('inserts a missing Sleep block at index 0', () => {
    const result = setSleepMinutes(data, { weekday: 420, weekend: 540 }, createContext());

    expect(summarizeDay(result, 'weekend')).toEqual([
      ['sleep', 540],
      ['work', 60],
    ]);
  });

  test('rejects sleep that exceeds the day', () => {
    expect(() => setSleepMinutes(data, { weekday: 930, weekend: 540 }, createContext())).toThrow(
      new DayOverflowError(30),
    );
  });
});

describe('startPlan', () => {
  const studentData = startPlan(buildData(), 'student', createContext());

  test('leaves no activity or block of an earlier template after a blank start', () => {
    expect(startPlan(studentData, null, createContext())).toMatchObject({
      activities: [],
      planBlocks: [],
    });
  });

  test('keeps only the activities of the last chosen template', () => {
    const { activities } = startPlan(studentData, 'remoteWork', createContext());

    expect(activities.map(({ name }) => name)).toEqual([
      'Sleep',
      'Work',
      'Meals',
      'Personal care',
      'Chores',
      'Social media',
      'Errands',
    ]);
  });
});
