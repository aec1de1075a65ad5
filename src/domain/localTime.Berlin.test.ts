import {
  buildCheckIn,
  buildEntry,
  buildPlan,
  buildReportSource,
  buildSession,
  getLocalTime,
} from '@test/factories/records';

import { getCheckInFreeMinutes } from './checkIns';
import { getDayLengthMinutes } from './dates';
import { buildDayReport, getUnloggedMinutes } from './dayReport';
import { getSessionParts } from './focusTime';
import { splitAtMidnight } from './zonedTime';

describe('2025-10-26, when the clocks go back', () => {
  const date = '2025-10-26';
  const plan = buildPlan({ weekend: { sleep: 540 } });

  test('has 1500 minutes', () => {
    expect(getDayLengthMinutes(date)).toBe(1500);
  });

  test('leaves 1470 minutes unlogged beside a 30-minute entry', () => {
    const source = buildReportSource(plan, { logEntries: [buildEntry({ date, minutes: 30 })] });

    expect(getUnloggedMinutes(buildDayReport(source, date))).toBe(1470);
  });

  test('has a plan of 1440 minutes', () => {
    expect(buildDayReport(buildReportSource(plan), date).plannedFreeMinutes).toBe(900);
  });

  test('counts the additional hour as free once it is confirmed', () => {
    const source = buildReportSource(plan, { checkIns: [buildCheckIn(date, { sleep: 540 })] });

    expect(buildDayReport(source, date).actualFreeMinutes).toBe(960);
  });

  test('offers 1500 minutes to a check-in', () => {
    expect(getCheckInFreeMinutes({ date, items: [] })).toBe(1500);
  });

  test('splits an entry of the whole date after 1440 minutes', () => {
    expect(splitAtMidnight(getLocalTime('00:00', date), 1500)).toEqual([
      { date, start: '2025-10-26T00:00:00+02:00', minutes: 1440 },
      { date, start: '2025-10-26T23:00:00+01:00', minutes: 60 },
    ]);
  });

  test('logs a focus session from 01:00 to 04:00 as 240 minutes', () => {
    const session = buildSession({ startedAt: '2025-10-25T23:00:00.000Z' });

    expect(getSessionParts(session, getLocalTime('04:00', date))).toEqual([
      { date, start: '2025-10-26T01:00:00+02:00', minutes: 240 },
    ]);
  });
});
