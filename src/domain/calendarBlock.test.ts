import {
  buildActivity,
  buildData,
  buildDay,
  createContext,
  getLocalTimestamp,
  type MinutesById,
  summarizeDay,
  TODAY,
} from '@test/factories/records';

import type { AppData } from './appData';
import { copyDay, deleteBlock, saveBlock } from './blocks';
import { canDeductFromWork, getAverageBusyMinutes, importCalendarBlocks } from './calendarBlock';
import type { BusyTime } from './calendarImport';
import { DayOverflowError } from './errors';

const SATURDAY = '2027-01-09';
const WEEKDAY = { schedule: 'current', dayType: 'weekday' } as const;

function buildBusyTime(minutes: number, date = TODAY): BusyTime {
  const start = getLocalTimestamp('00:00', date);
  return {
    week: { from: '2027-01-04', to: '2027-01-10' },
    parts: [{ date, start, minutes, calendarEventId: 'event', titles: [] }],
    skippedCount: 0,
  };
}

function buildWeek(weekday: MinutesById, weekend: MinutesById = {}): AppData {
  return buildData({
    activities: [
      buildActivity({ id: 'sideJob', category: 'work' }),
      buildActivity({ id: 'work', category: 'work' }),
      buildActivity({ id: 'sleep', category: 'sleep' }),
      buildActivity({ id: 'calendar', category: 'other', builtInKey: 'calendarBusy' }),
    ],
    planBlocks: [...buildDay('weekday', weekday), ...buildDay('weekend', weekend)],
  });
}

/** Imports busy time that averages `minutes` per weekday. The first new block has the ID "id-1". */
function importAverage(data: AppData, minutes: number, isPartOfWork: boolean): AppData {
  const busyTime = buildBusyTime(5 * minutes);
  return importCalendarBlocks(data, { busyTime, isPartOfWork }, createContext());
}

function expectWeekday(data: AppData, expected: MinutesById): void {
  expect(summarizeDay(data, 'weekday')).toEqual(Object.entries(expected));
}

describe('getAverageBusyMinutes', () => {
  test.each([
    [600, 120],
    [603, 121],
    [25, 5],
    [24, 0],
  ])('averages %d minutes over five weekdays as %d', (minutes, expected) => {
    expect(getAverageBusyMinutes(buildBusyTime(minutes), 'weekday', [6, 7])).toBe(expected);
  });

  test('follows the weekend days', () => {
    expect(getAverageBusyMinutes(buildBusyTime(600), 'weekend', [3, 6, 7])).toBe(200);
  });
});

describe('a calendar block', () => {
  const data = buildWeek({ work: 480 });

  test('is appended to the day', () => {
    expectWeekday(importAverage(data, 120, false), { work: 480, calendar: 120 });
  });

  test('is added only to the day type that has busy time', () => {
    const input = { busyTime: buildBusyTime(180, SATURDAY), isPartOfWork: false };

    expect(importCalendarBlocks(data, input, createContext()).planBlocks).toMatchObject([
      { dayType: 'weekday', activityId: 'work', minutes: 480 },
      { dayType: 'weekend', activityId: 'calendar', minutes: 90 },
    ]);
  });

  test('replaces the previous calendar block', () => {
    const result = importAverage(importAverage(data, 120, false), 60, false);

    expectWeekday(result, { work: 480, calendar: 60 });
  });

  test('is rejected if the day would exceed 1440 minutes', () => {
    expect(() => importAverage(buildWeek({ work: 1400 }), 120, false)).toThrow(
      new DayOverflowError(80),
    );
  });
});

describe('a calendar block that is part of Work', () => {
  const importedData = importAverage(buildWeek({ work: 480 }), 120, true);

  function setWorkMinutes(data: AppData, minutes: number): AppData {
    const activity = { kind: 'existing', activityId: 'work' } as const;
    const input = { ...WEEKDAY, blockId: 'current-weekday-work', activity, minutes };
    return saveBlock(data, input, createContext());
  }

  test('is taken out of Work', () => {
    expectWeekday(importedData, { work: 360, calendar: 120 });
  });

  test('leaves Work at 360 when it is imported twice', () => {
    expectWeekday(importAverage(importedData, 120, true), { work: 360, calendar: 120 });
  });

  test('is taken out of the largest work activity', () => {
    const result = importAverage(buildWeek({ sideJob: 150, work: 480 }), 120, true);

    expectWeekday(result, { sideJob: 150, work: 360, calendar: 120 });
  });

  test('takes no more than Work has', () => {
    const result = importAverage(buildWeek({ sleep: 480, work: 90 }), 120, true);

    expectWeekday(result, { sleep: 480, calendar: 120 });
  });

  test('restores only the minutes that it took', () => {
    const result = importAverage(importAverage(buildWeek({ work: 90 }), 120, true), 0, true);

    expectWeekday(result, { work: 90 });
  });

  test('restores Work if the next import is not part of Work', () => {
    expectWeekday(importAverage(importedData, 60, false), { work: 480, calendar: 60 });
  });

  test('keeps an edit of Work through the next import', () => {
    const result = importAverage(setWorkMinutes(importedData, 300), 120, true);

    expectWeekday(result, { work: 300, calendar: 120 });
  });

  test('is not taken out twice after the user deleted it', () => {
    const result = importAverage(deleteBlock(importedData, 'id-1'), 120, true);

    expectWeekday(result, { work: 360, calendar: 120 });
  });

  test('is not restored twice after the user deleted it and reset Work', () => {
    const resetData = setWorkMinutes(deleteBlock(importedData, 'id-1'), 480);

    expectWeekday(importAverage(resetData, 120, true), { work: 360, calendar: 120 });
  });

  test('restores nothing after the day was replaced', () => {
    const data = importAverage(buildWeek({ work: 480 }, { sleep: 540 }), 120, true);
    const source = { schedule: 'current', dayType: 'weekend' } as const;
    const replacedData = copyDay(data, { source, target: WEEKDAY }, createContext());

    expectWeekday(importAverage(replacedData, 0, true), { sleep: 540 });
  });
});

describe('canDeductFromWork', () => {
  test('is true if a day type has both busy time and Work', () => {
    expect(canDeductFromWork(buildWeek({ work: 480 }), buildBusyTime(600))).toBe(true);
  });

  test('is false if the busy time is on a day type without Work', () => {
    expect(canDeductFromWork(buildWeek({ work: 480 }), buildBusyTime(600, SATURDAY))).toBe(false);
  });

  test('is true if the previous import took all of Work', () => {
    const data = importAverage(buildWeek({ work: 90 }), 120, true);

    expect(canDeductFromWork(data, buildBusyTime(600))).toBe(true);
  });
});
