import {
  buildActivity,
  buildBlock,
  buildCheckIn,
  buildData,
  buildEntry,
  buildPlan,
  buildReportSource,
  createContext,
  summarizeDay,
  TODAY,
} from '@test/factories/records';

import type { History } from './appData';
import { applyCorrection, listCorrections } from './corrections';
import { shiftDate } from './dates';
import { DayOverflowError } from './errors';

describe('listCorrections', () => {
  const plan = buildPlan({ weekday: { commute: 60 } });
  const activities = [buildActivity({ id: 'commute' }), buildActivity({ id: 'study' })];

  function getCorrections(history: Partial<History>) {
    return listCorrections(buildReportSource(plan, history), activities);
  }

  /** Returns a check-in for today, a Wednesday, and for each day before it. */
  function buildCheckIns(commuteMinutes: number[], otherMinutes = {}) {
    return commuteMinutes.map((commute, index) =>
      buildCheckIn(shiftDate(TODAY, -index), { commute, ...otherMinutes }),
    );
  }

  test('offers 80 minutes after three weekdays of 75, 80 and 85', () => {
    expect(getCorrections({ checkIns: buildCheckIns([75, 80, 85]) })).toEqual([
      {
        activityId: 'commute',
        dayType: 'weekday',
        confirmedDayCount: 3,
        plannedMinutes: 60,
        suggestedMinutes: 80,
      },
    ]);
  });

  test('offers nothing after two weekdays', () => {
    expect(getCorrections({ checkIns: buildCheckIns([75, 80]) })).toEqual([]);
  });

  test.each([
    ['15 minutes more', [75, 75, 75], [75]],
    ['15 minutes less', [45, 45, 45], [45]],
    ['just under 15 minutes more', [75, 75, 74], []],
    ['82 minutes', [80, 80, 86], [80]],
    ['83 minutes', [80, 80, 89], [85]],
  ])('for a mean of %s, from %j, offers %j', (_description, commuteMinutes, expected) => {
    const corrections = getCorrections({ checkIns: buildCheckIns(commuteMinutes) });

    expect(corrections.map((correction) => correction.suggestedMinutes)).toEqual(expected);
  });

  test.each([
    ['counts the 28th last day', '2026-12-10', 1],
    ['ignores the 29th last day', '2026-12-09', 0],
    ['does not count a weekend day as a weekday', '2027-01-03', 0],
  ])('%s', (_description, date, expectedCount) => {
    const checkIns = [...buildCheckIns([90, 90]), buildCheckIn(date, { commute: 90 })];

    expect(getCorrections({ checkIns })).toHaveLength(expectedCount);
  });

  test('uses the logged minutes where they exceed the confirmed', () => {
    const logEntries = [buildEntry({ activityId: 'commute', minutes: 150 })];

    expect(getCorrections({ checkIns: buildCheckIns([60, 60, 60]), logEntries })).toMatchObject([
      { suggestedMinutes: 90 },
    ]);
  });

  test('includes an unplanned activity, largest difference first', () => {
    expect(getCorrections({ checkIns: buildCheckIns([80, 80, 80], { study: 45 }) })).toMatchObject([
      { activityId: 'study', plannedMinutes: 0, suggestedMinutes: 45 },
      { activityId: 'commute', plannedMinutes: 60, suggestedMinutes: 80 },
    ]);
  });

  test('offers nothing for a deleted activity', () => {
    expect(getCorrections({ checkIns: buildCheckIns([60, 60, 60], { deleted: 45 }) })).toEqual([]);
  });
});

describe('applyCorrection', () => {
  function correctBlocks(blockMinutes: number[], suggestedMinutes: number): number[] {
    const planBlocks = blockMinutes.map((minutes, order) =>
      buildBlock({ id: `block-${order}`, minutes, order }),
    );
    const correction = {
      activityId: 'work',
      dayType: 'weekday',
      confirmedDayCount: 3,
      plannedMinutes: 60,
      suggestedMinutes,
    } as const;
    const data = applyCorrection(buildData({ planBlocks }), correction, createContext());
    return summarizeDay(data, 'weekday').map(([, minutes]) => minutes);
  }

  test.each([
    ['extends a block', [60], 80, [80]],
    ['shortens a block', [60], 40, [40]],
    ['creates a missing block', [], 45, [45]],
    ['removes a block for a mean of 0', [60], 0, []],
    ['reaches the exact total if a remainder under 5 minutes is removed', [62, 20], 65, [65]],
  ])('%s', (_description, blockMinutes, suggestedMinutes, expectedMinutes) => {
    expect(correctBlocks(blockMinutes, suggestedMinutes)).toEqual(expectedMinutes);
  });

  test('rejects a correction that exceeds the day', () => {
    expect(() => correctBlocks([60], 1450)).toThrow(new DayOverflowError(10));
  });
});
