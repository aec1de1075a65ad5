import {
  buildCheckIn,
  buildData,
  buildEntry,
  buildPlan,
  buildReportSource,
  buildState,
  createContext,
  type MinutesById,
  TODAY,
} from '@test/factories/records';
import { getSampleActivityId, loadSample } from '@test/factories/sample';

import type { Log } from './appData';
import {
  type CheckInItem,
  clearCheckIn,
  createCheckInDraft,
  saveCheckIn,
  setDayTypeOverride,
} from './checkIns';
import { buildDayReport } from './dayReport';
import { DayOverflowError } from './errors';
import { getPlan } from './plan';
import { buildWeekReport } from './review';

function buildItems(minutesById: MinutesById): CheckInItem[] {
  return Object.entries(minutesById).map(([activityId, minutes]) => ({
    activity: { kind: 'existing', activityId },
    minutes,
  }));
}

describe('a weekday of the sample', () => {
  /** Confirms today with the draft, in which `changes` replace the minutes of some activities. */
  async function confirmToday(changes: MinutesById = {}) {
    const { data } = await loadSample();
    const plan = getPlan(data);
    const items = createCheckInDraft(buildDayReport(buildReportSource(plan), TODAY)).map((item) => {
      const minutes = item.activity.kind === 'existing' ? changes[item.activity.activityId] : null;
      return { ...item, minutes: minutes ?? item.minutes };
    });
    const { log } = saveCheckIn(buildState(data), { date: TODAY, items }, createContext());
    return buildReportSource(plan, log);
  }

  const longCommute = { [getSampleActivityId('Commute')]: 120 };

  test('has 210 free minutes if it went as planned', async () => {
    expect(buildDayReport(await confirmToday(), TODAY).actualFreeMinutes).toBe(210);
  });

  test('gets no log entry from a check-in', async () => {
    expect((await confirmToday()).history.logEntries).toEqual([]);
  });

  test('has 150 free minutes if Commute took 120 instead of 60', async () => {
    expect(buildDayReport(await confirmToday(longCommute), TODAY).actualFreeMinutes).toBe(150);
  });

  test('puts the week on track for 30.5 hours if Commute took 120 instead of 60', async () => {
    const week = { from: '2027-01-04', to: '2027-01-10' };

    expect(buildWeekReport(await confirmToday(longCommute), week).projectedFreeMinutes).toBe(1830);
  });
});

describe('createCheckInDraft', () => {
  function createDraft(log: Partial<Log>) {
    const source = buildReportSource(buildPlan({ weekday: { work: 480 } }), log);
    return createCheckInDraft(buildDayReport(source, TODAY));
  }

  test.each([
    [300, 480],
    [540, 540],
  ])('lists 480 planned and %d logged minutes at %d', (loggedMinutes, minutes) => {
    expect(createDraft({ logEntries: [buildEntry({ minutes: loggedMinutes })] })).toEqual([
      {
        activity: { kind: 'existing', activityId: 'work' },
        minutes,
        plannedMinutes: 480,
        loggedMinutes,
      },
    ]);
  });

  test('lists the confirmed minutes of a confirmed date', () => {
    const draft = createDraft({ checkIns: [buildCheckIn(TODAY, { work: 420 })] });

    expect(draft).toMatchObject([{ minutes: 420 }]);
  });

  test('lists a planned activity at 0 if the check-in omits it', () => {
    expect(createDraft({ checkIns: [buildCheckIn(TODAY, {})] })).toMatchObject([{ minutes: 0 }]);
  });

  test('omits calendar time that is not planned', () => {
    const logEntries = [buildEntry({ activityId: 'calendar', source: 'calendar' })];

    expect(createDraft({ logEntries })).toMatchObject([{ activity: { activityId: 'work' } }]);
  });
});

describe('saveCheckIn', () => {
  function saveItems(items: CheckInItem[], date = TODAY, log: Partial<Log> = {}) {
    return saveCheckIn(buildState(buildData(), log), { date, items }, createContext());
  }

  test('stores the minutes per activity of a past date and omits those of 0', () => {
    expect(saveItems(buildItems({ work: 480, commute: 0 }), '2027-01-05').log.checkIns).toEqual([
      { date: '2027-01-05', activities: [{ activityId: 'work', minutes: 480 }] },
    ]);
  });

  test('replaces the previous check-in of the date', () => {
    const checkIns = [buildCheckIn(TODAY, { work: 480 })];

    expect(saveItems(buildItems({ work: 300 }), TODAY, { checkIns }).log.checkIns).toEqual([
      { date: '2027-01-06', activities: [{ activityId: 'work', minutes: 300 }] },
    ]);
  });

  test('creates an unplanned activity', () => {
    const activity = { kind: 'new', name: 'Dentist', category: 'other' } as const;

    expect(saveItems([{ activity, minutes: 45 }])).toMatchObject({
      data: { activities: [{ id: 'id-1', name: 'Dentist' }] },
      log: { checkIns: [{ activities: [{ activityId: 'id-1', minutes: 45 }] }] },
    });
  });

  test('accepts a total of exactly the length of the day', () => {
    expect(saveItems(buildItems({ work: 1440 })).log.checkIns).toHaveLength(1);
  });

  test('rejects a total over the length of the day', () => {
    expect(() => saveItems(buildItems({ work: 960, sleep: 485 }))).toThrow(new DayOverflowError(5));
  });

  test('rejects a future date', () => {
    expect(() => saveItems([], '2027-01-07')).toThrow(
      'date must not be after 2027-01-06, received 2027-01-07',
    );
  });
});

test('clears the check-in of one date', () => {
  const checkIns = [buildCheckIn('2027-01-05', {}), buildCheckIn(TODAY, {})];

  const { log } = clearCheckIn(buildState(buildData(), { checkIns }), { date: TODAY });

  expect(log.checkIns).toEqual([{ date: '2027-01-05', activities: [] }]);
});

describe('setDayTypeOverride', () => {
  const state = buildState(buildData(), {
    dayTypeOverrides: [{ date: TODAY, dayType: 'weekday' }],
  });

  test('keeps one override per date', () => {
    const { log } = setDayTypeOverride(state, { date: TODAY, dayType: 'weekend' });

    expect(log.dayTypeOverrides).toEqual([{ date: '2027-01-06', dayType: 'weekend' }]);
  });

  test('removes the override for a day type of null', () => {
    const { log } = setDayTypeOverride(state, { date: TODAY, dayType: null });

    expect(log.dayTypeOverrides).toEqual([]);
  });
});
