import {
  buildActivity,
  buildData,
  buildDay,
  createContext,
  summarizeDay,
} from '@test/factories/records';

import {
  type BlockInput,
  copyCurrentToIdeal,
  copyDay,
  deleteBlock,
  getFreeMinutesAfterSave,
  moveBlock,
  saveBlock,
} from './blocks';
import { DayOverflowError } from './errors';

const WEEKDAY = { schedule: 'current', dayType: 'weekday' } as const;
const WEEKEND = { schedule: 'current', dayType: 'weekend' } as const;
const WORK_BLOCK_ID = 'current-weekday-work';

// The weekday's total is 1400 minutes.
const weekdayBlocks = buildDay('weekday', { work: 60, sleep: 1340 });
const data = buildData({
  activities: [buildActivity({ id: 'work' }), buildActivity({ id: 'sleep' })],
  planBlocks: [...weekdayBlocks, ...buildDay('weekend', { sleep: 540 })],
});

function saveWorkBlock(overrides: Partial<BlockInput>) {
  const activity = { kind: 'existing', activityId: 'work' } as const;
  const input = { ...WEEKDAY, blockId: null, activity, minutes: 60, ...overrides };
  return saveBlock(data, input, createContext());
}

describe('saveBlock', () => {
  test('rejects 60 more minutes at 1400 with an excess of 20', () => {
    expect(() => saveWorkBlock({ minutes: 60 })).toThrow(new DayOverflowError(20));
  });

  test('appends a block that fills the day to exactly 1440 minutes', () => {
    expect(summarizeDay(saveWorkBlock({ minutes: 40 }), 'weekday')).toEqual([
      ['work', 60],
      ['sleep', 1340],
      ['work', 40],
    ]);
  });

  test('changes a block from 60 to 90 minutes at 1400', () => {
    const result = saveWorkBlock({ blockId: WORK_BLOCK_ID, minutes: 90 });

    expect(summarizeDay(result, 'weekday')).toEqual([
      ['work', 90],
      ['sleep', 1340],
    ]);
  });

  test('keeps the ID of an edited block', () => {
    const result = saveWorkBlock({ blockId: WORK_BLOCK_ID, minutes: 90 });

    expect(result.planBlocks.find((block) => block.minutes === 90)?.id).toBe(WORK_BLOCK_ID);
  });

  test('totals the Ideal day separately from the Current day', () => {
    const result = saveWorkBlock({ schedule: 'ideal', minutes: 600 });

    expect(summarizeDay(result, 'weekday', 'ideal')).toEqual([['work', 600]]);
  });

  test('creates the activity of a new block', () => {
    const activity = { kind: 'new', name: 'Guitar', category: 'leisure' } as const;

    const result = saveWorkBlock({ ...WEEKEND, activity });

    expect(result.activities.map(({ name }) => name)).toEqual(['work', 'sleep', 'Guitar']);
  });
});

describe('getFreeMinutesAfterSave', () => {
  test('returns the excess of a new block as a negative value', () => {
    expect(getFreeMinutesAfterSave(weekdayBlocks, { blockId: null, minutes: 60 })).toBe(-20);
  });

  test('excludes the previous value of an edited block', () => {
    expect(getFreeMinutesAfterSave(weekdayBlocks, { blockId: WORK_BLOCK_ID, minutes: 90 })).toBe(
      10,
    );
  });
});

test('deletes one block', () => {
  expect(summarizeDay(deleteBlock(data, WORK_BLOCK_ID), 'weekday')).toEqual([['sleep', 1340]]);
});

test.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
])('moves a block from index %d to index %d', (fromIndex, toIndex, expectedIds) => {
  const planBlocks = buildDay('weekday', { a: 10, b: 10, c: 10 });
  const input = { ...WEEKDAY, fromIndex, toIndex };

  const result = moveBlock(buildData({ planBlocks }), input, createContext());

  expect(summarizeDay(result, 'weekday').map(([activityId]) => activityId)).toEqual(expectedIds);
});

describe('copying', () => {
  test('replaces the blocks of the target day', () => {
    const result = copyDay(data, { source: WEEKEND, target: WEEKDAY }, createContext());

    expect(summarizeDay(result, 'weekday')).toEqual([['sleep', 540]]);
  });

  test('from Current fills both Ideal days with blocks that have new IDs', () => {
    const { planBlocks } = copyCurrentToIdeal(data, createContext());

    expect(planBlocks.filter((block) => block.schedule === 'ideal')).toMatchObject([
      { id: 'id-1', dayType: 'weekday', activityId: 'work', minutes: 60 },
      { id: 'id-2', dayType: 'weekday', activityId: 'sleep', minutes: 1340 },
      { id: 'id-3', dayType: 'weekend', activityId: 'sleep', minutes: 540 },
    ]);
  });
});
