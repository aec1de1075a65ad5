import {
  buildCheckIn,
  buildEntry,
  buildPlan,
  buildReportSource,
  buildRevision,
  getLocalTime,
  getLocalTimestamp,
  TODAY,
} from '@test/factories/records';

import type { History } from './appData';
import {
  buildReview,
  buildWeekReport,
  getEstimatedFreeMinutes,
  getReviewRange,
  listActivityTotals,
} from './review';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };

// 5 × 360 + 2 × 900 = 3600 free minutes a week.
const days = { weekday: { sleep: 480, work: 600 }, weekend: { sleep: 540 } };

function getWeek(history: Partial<History>) {
  return buildWeekReport(buildReportSource(buildPlan(days), history), WEEK);
}

describe('buildWeekReport', () => {
  test('projects the planned free time if no date is confirmed', () => {
    expect(getWeek({ logEntries: [buildEntry({ minutes: 700 })] })).toMatchObject({
      confirmedDayCount: 0,
      plannedFreeMinutes: 3600,
      projectedFreeMinutes: 3600,
    });
  });

  test('projects the actual free time of confirmed dates and the planned of the others', () => {
    const checkIns = [
      buildCheckIn('2027-01-04', { sleep: 480, work: 660 }),
      buildCheckIn('2027-01-05', { sleep: 480, work: 630 }),
    ];

    expect(getWeek({ checkIns })).toMatchObject({
      confirmedDayCount: 2,
      plannedFreeMinutes: 3600,
      projectedFreeMinutes: 3510,
    });
  });

  test('plans a holiday as a weekend day', () => {
    const week = getWeek({ dayTypeOverrides: [{ date: TODAY, dayType: 'weekend' }] });

    expect(week.plannedFreeMinutes).toBe(4140);
  });

  test('has no data and no free time for an empty plan', () => {
    expect(buildWeekReport(buildReportSource(buildPlan()), WEEK)).toMatchObject({
      hasData: false,
      projectedFreeMinutes: 0,
    });
  });
});

describe('buildReview', () => {
  const changedPlan = { ...days, weekday: { sleep: 480, work: 540 }, goalHours: 65 };
  const planRevisions = [
    buildRevision('2026-12-23', { ...days, goalHours: 50 }),
    buildRevision(TODAY, changedPlan),
  ];

  function getReview(history: Partial<History> = {}) {
    const source = buildReportSource(buildPlan(changedPlan), { planRevisions, ...history });
    return buildReview(source, 'monday');
  }

  test('has 12 weeks', () => {
    expect(getReview()).toHaveLength(12);
  });

  test('has data from the week of the first revision on', () => {
    const weeks = getReview().filter((week) => week.hasData);

    expect(weeks.map((week) => week.range.from)).toEqual([
      '2026-12-21',
      '2026-12-28',
      '2027-01-04',
    ]);
  });

  test('has data for an earlier week with a confirmed date', () => {
    const [firstWeek] = getReview({ checkIns: [buildCheckIn('2026-10-25', { sleep: 600 })] });

    expect(firstWeek).toMatchObject({ hasData: true, confirmedDayCount: 1 });
  });

  test('keeps the previous week after a change of the plan and the goal today', () => {
    expect(getReview().at(-2)).toMatchObject({ plannedFreeMinutes: 3600, goalHours: 50 });
  });

  test('applies a change to the current week from today on', () => {
    expect(getReview().at(-1)).toMatchObject({ plannedFreeMinutes: 3780, goalHours: 65 });
  });
});

test.each([
  ['monday', { from: '2026-10-19', to: '2027-01-10' }],
  ['sunday', { from: '2026-10-18', to: '2027-01-09' }],
] as const)('reviews the last 12 weeks that start on %s', (weekStart, expectedRange) => {
  expect(getReviewRange(TODAY, weekStart)).toEqual(expectedRange);
});

describe('listActivityTotals', () => {
  test('sums the confirmed dates per activity, largest first', () => {
    const checkIns = [
      buildCheckIn('2027-01-04', { sleep: 450, work: 660 }),
      buildCheckIn('2027-01-05', { sleep: 480, work: 600, dentist: 45 }),
    ];

    expect(listActivityTotals(getWeek({ checkIns, logEntries: [buildEntry()] }))).toEqual([
      { activityId: 'work', plannedMinutes: 1200, actualMinutes: 1260 },
      { activityId: 'sleep', plannedMinutes: 960, actualMinutes: 930 },
      { activityId: 'dentist', plannedMinutes: 0, actualMinutes: 45 },
    ]);
  });

  test('omits calendar time that is not planned', () => {
    const week = getWeek({
      checkIns: [buildCheckIn(TODAY, days.weekday)],
      logEntries: [buildEntry({ activityId: 'calendar', source: 'calendar' })],
    });

    expect(listActivityTotals(week).map((total) => total.activityId)).toEqual(['work', 'sleep']);
  });
});

describe('getEstimatedFreeMinutes', () => {
  test('is 168 hours minus the union of the entries of this week', () => {
    const logEntries = [
      buildEntry({ date: '2027-01-03' }),
      buildEntry({ date: '2027-01-04' }),
      buildEntry(),
      buildEntry({ start: getLocalTimestamp('10:30') }),
    ];

    expect(getEstimatedFreeMinutes(getWeek({ logEntries }), getLocalTime('12:00'))).toBe(9930);
  });

  test('counts entries only up to now', () => {
    const logEntries = [buildEntry(), buildEntry({ date: '2027-01-07' })];

    expect(getEstimatedFreeMinutes(getWeek({ logEntries }), getLocalTime('10:20'))).toBe(10_060);
  });
});
