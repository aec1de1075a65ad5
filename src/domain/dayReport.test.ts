import {
  buildCheckIn,
  buildEntry,
  buildPlan,
  buildReportSource,
  buildRevision,
  getLocalTimestamp,
  TODAY,
} from '@test/factories/records';

import type { History } from './appData';
import { buildDayReport, buildDayReports, getUnloggedMinutes } from './dayReport';

const YESTERDAY = '2027-01-05';

const plan = buildPlan({ weekday: { work: 480 }, weekend: { sleep: 600 } });

function getReport(history: Partial<History>, date = TODAY) {
  return buildDayReport(buildReportSource(plan, history), date);
}

describe('the plan of a date', () => {
  const planRevisions = [
    buildRevision('2027-01-04', { weekday: { work: 540 } }),
    buildRevision(TODAY, { weekday: { work: 480 } }),
  ];

  test.each([
    ['2027-01-01', 540],
    [YESTERDAY, 540],
    [TODAY, 480],
    ['2027-01-07', 480],
  ])('on %s has %d minutes after a change from 540 to 480 today', (date, plannedMinutes) => {
    expect(getReport({ planRevisions }, date).activities).toMatchObject([{ plannedMinutes }]);
  });

  test('uses the weekend days that were in force', () => {
    const history = { planRevisions: [buildRevision('2027-01-04', { weekendDays: [2] })] };

    expect(getReport(history, YESTERDAY).dayType).toBe('weekend');
  });

  test('is that of the other day type on a switched date', () => {
    expect(getReport({ dayTypeOverrides: [{ date: TODAY, dayType: 'weekend' }] })).toMatchObject({
      dayType: 'weekend',
      regularDayType: 'weekday',
      plannedFreeMinutes: 840,
    });
  });

  test('is not affected by the switch of another date', () => {
    const report = getReport({ dayTypeOverrides: [{ date: YESTERDAY, dayType: 'weekend' }] });

    expect(report.dayType).toBe('weekday');
  });
});

describe('logged time', () => {
  const overlappingEntries = [buildEntry(), buildEntry({ start: getLocalTimestamp('10:30') })];

  test('sums the minutes of overlapping entries', () => {
    expect(getReport({ logEntries: overlappingEntries }).activities).toMatchObject([
      { activityId: 'work', plannedMinutes: 480, loggedMinutes: 120, actualMinutes: 120 },
    ]);
  });

  test('leaves the day minus the 90 minutes that the overlapping entries cover unlogged', () => {
    expect(getUnloggedMinutes(getReport({ logEntries: overlappingEntries }))).toBe(1350);
  });

  test('includes an activity that is not planned', () => {
    expect(
      getReport({ logEntries: [buildEntry({ activityId: 'deleted' })] }).activities,
    ).toMatchObject([
      { activityId: 'work', plannedMinutes: 480, loggedMinutes: 0 },
      { activityId: 'deleted', plannedMinutes: 0, loggedMinutes: 60 },
    ]);
  });

  test('excludes the entries of other dates', () => {
    expect(getReport({ logEntries: [buildEntry({ date: YESTERDAY })] }).entries).toEqual([]);
  });

  test('gives no free time to a date that is not confirmed', () => {
    expect(getReport({ logEntries: [buildEntry()] }).actualFreeMinutes).toBeNull();
  });
});

describe('a confirmed date', () => {
  const checkIns = [buildCheckIn(TODAY, { work: 480, sleep: 480 })];
  const calendarEntry = buildEntry({ activityId: 'calendar', source: 'calendar', minutes: 90 });

  test.each([
    [300, 480],
    [600, 360],
  ])('with 480 confirmed and %d logged minutes has %d free', (minutes, expectedFreeMinutes) => {
    const report = getReport({ checkIns, logEntries: [buildEntry({ minutes })] });

    expect(report.actualFreeMinutes).toBe(expectedFreeMinutes);
  });

  test('has no less than 0 free minutes', () => {
    const logEntries = [buildEntry({ activityId: 'study', minutes: 600 })];

    expect(getReport({ checkIns, logEntries }).actualFreeMinutes).toBe(0);
  });

  test('does not count calendar time that is not planned', () => {
    expect(getReport({ checkIns, logEntries: [calendarEntry] }).actualFreeMinutes).toBe(480);
  });

  test('counts calendar time that is a planned block', () => {
    const source = buildReportSource(buildPlan({ weekday: { work: 480, calendar: 60 } }), {
      checkIns,
      logEntries: [calendarEntry],
    });

    expect(buildDayReport(source, TODAY).actualFreeMinutes).toBe(390);
  });
});

test('reports each date of a range with its own entries', () => {
  const source = buildReportSource(plan, { logEntries: [buildEntry()] });

  expect(buildDayReports(source, { from: YESTERDAY, to: TODAY })).toMatchObject([
    { date: '2027-01-05', entries: [] },
    { date: '2027-01-06', entries: [{ id: 'entry' }] },
  ]);
});
