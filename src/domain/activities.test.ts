import {
  buildActivity,
  buildData,
  buildDay,
  buildScenario,
  createContext,
  getBuiltInName,
  summarizeBlocks,
} from '@test/factories/records';

import {
  createActivity,
  getActivityName,
  getNameError,
  listSuggestedKeys,
  markActivityRecent,
  removeActivity,
  resolveActivity,
  sortByRecency,
  updateActivity,
} from './activities';
import { getById } from './records';

const sleep = buildActivity({ id: 'sleep', name: 'Sleep', category: 'sleep', builtInKey: 'sleep' });
const getGermanName = () => 'Schlaf';

describe('getNameError', () => {
  test.each([
    ['1 character', 'a'],
    ['30 characters', 'a'.repeat(30)],
    ['30 characters with surrounding spaces', ` ${'a'.repeat(30)} `],
    ['30 code points of two UTF-16 units each', '🎸'.repeat(30)],
  ])('accepts %s', (_description, name) => {
    expect(getNameError(name, [])).toBeNull();
  });

  test.each(['', '   '])('rejects %j as blank', (name) => {
    expect(getNameError(name, [])).toBe('blank');
  });

  test('rejects 31 characters', () => {
    expect(getNameError('a'.repeat(31), [])).toBe('length');
  });

  test.each([
    ['case', 'ŠKOLA'],
    ['surrounding spaces', ' Škola '],
    ['Unicode normalization', 'S\u030Ckola'],
  ])('rejects a name that differs from another only in %s', (_description, name) => {
    expect(getNameError(name, ['Work', 'Škola'])).toBe('duplicate');
  });
});

describe('the name of a built-in activity', () => {
  function getGermanNameAfterSave(name: string): string {
    const input = { activityId: 'sleep', name, category: 'sleep', color: '#000000' } as const;
    const data = updateActivity(buildData({ activities: [sleep] }), input, createContext());
    return getActivityName(getById(data.activities, 'sleep'), getGermanName);
  }

  test('follows the app language', () => {
    expect(getActivityName(sleep, getGermanName)).toBe('Schlaf');
  });

  test('still follows the app language after a change of colour', () => {
    expect(getGermanNameAfterSave('Sleep')).toBe('Schlaf');
  });

  test('no longer follows the app language after a rename', () => {
    expect(getGermanNameAfterSave(' Rest ')).toBe('Rest');
  });
});

test('creates an activity with a trimmed name', () => {
  const context = createContext({ now: Date.parse('2027-01-06T12:00:00Z') });
  const fields = { name: ' Guitar ', category: 'leisure', color: '#112233' } as const;

  expect(createActivity(buildData(), fields, context).activities).toEqual([
    {
      id: 'id-1',
      name: 'Guitar',
      category: 'leisure',
      color: '#112233',
      createdAt: '2027-01-06T12:00:00.000Z',
      builtInKey: null,
      isRenamed: false,
    },
  ]);
});

describe('resolveActivity', () => {
  const sleepChoice = { kind: 'builtIn', builtInKey: 'sleep' } as const;

  test('creates a missing built-in activity with the colour of its category', () => {
    const { data } = resolveActivity(buildData(), sleepChoice, createContext());

    expect(data.activities).toMatchObject([{ name: 'Sleep', category: 'sleep', color: '#5B5FD6' }]);
  });

  test('reuses a built-in activity that was renamed', () => {
    const data = buildData({ activities: [{ ...sleep, name: 'Rest', isRenamed: true }] });

    expect(resolveActivity(data, sleepChoice, createContext()).activityId).toBe('sleep');
  });

  test("reuses the user's activity that has the built-in name", () => {
    const data = buildData({ activities: [buildActivity({ id: 'own', name: 'SLEEP' })] });

    expect(resolveActivity(data, sleepChoice, createContext()).activityId).toBe('own');
  });

  test('does not use an activity of the user as the reserved calendar activity', () => {
    const data = buildData({ activities: [buildActivity({ name: 'Calendar busy' })] });
    const choice = { kind: 'builtIn', builtInKey: 'calendarBusy' } as const;

    expect(resolveActivity(data, choice, createContext()).activityId).toBe('id-1');
  });

  test('gives a second activity in a category a different colour', () => {
    const data = buildData({ activities: [buildActivity({ color: '#2B86E0' })] });
    const choice = { kind: 'new', name: 'Side job', category: 'work' } as const;

    expect(resolveActivity(data, choice, createContext()).data.activities[1]?.color).toBe(
      '#A8694A',
    );
  });

  test('rejects an activity that does not exist', () => {
    const choice = { kind: 'existing', activityId: 'deleted' } as const;

    expect(() => resolveActivity(buildData(), choice, createContext())).toThrow(RangeError);
  });
});

test('suggests the common activities that the user lacks, with meals and personal care', () => {
  expect(listSuggestedKeys([sleep, buildActivity({ name: 'Work' })], getBuiltInName)).toEqual([
    'commute',
    'meals',
    'personalCare',
    'study',
    'socialMedia',
    'chores',
    'family',
    'exercise',
    'childcare',
    'errands',
  ]);
});

describe('removeActivity', () => {
  const data = buildData({
    activities: [sleep, buildActivity()],
    planBlocks: [
      ...buildDay('weekday', { sleep: 480, work: 540 }),
      ...buildDay('weekend', { work: 60 }, 'ideal'),
    ],
    scenarios: [buildScenario(), buildScenario({ id: 'kept', activityId: 'sleep' })],
    workDeductions: [{ dayType: 'weekday', activityId: 'work', minutes: 60 }],
    recentActivityIds: ['work', 'sleep'],
  });

  test('removes its blocks from both schedules', () => {
    expect(summarizeBlocks(removeActivity(data, 'work').planBlocks)).toEqual([['sleep', 480]]);
  });

  test('removes its scenarios', () => {
    expect(removeActivity(data, 'work').scenarios).toMatchObject([{ id: 'kept' }]);
  });

  test('leaves no other reference to it', () => {
    expect(removeActivity(data, 'work')).toMatchObject({
      activities: [{ id: 'sleep' }],
      workDeductions: [],
      recentActivityIds: ['sleep'],
    });
  });
});

describe('recent activities', () => {
  test('move a logged activity to index 0', () => {
    const data = buildData({ recentActivityIds: ['a', 'b'] });

    expect(markActivityRecent(data, 'b').recentActivityIds).toEqual(['b', 'a']);
  });

  test('are limited to six', () => {
    const data = buildData({ recentActivityIds: ['a', 'b', 'c', 'd', 'e', 'f'] });

    expect(markActivityRecent(data, 'g').recentActivityIds).toEqual(['g', 'a', 'b', 'c', 'd', 'e']);
  });

  test('precede the others, and never include the calendar activity', () => {
    const activities = [
      sleep,
      buildActivity({ id: 'calendar', builtInKey: 'calendarBusy' }),
      buildActivity({ id: 'work' }),
      buildActivity({ id: 'commute', category: 'commute' }),
    ];

    const sortedActivities = sortByRecency({ activities, recentActivityIds: ['commute'] });

    expect(sortedActivities.map(({ id }) => id)).toEqual(['commute', 'work', 'sleep']);
  });
});
