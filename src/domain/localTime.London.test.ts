import { getDayLengthMinutes } from './dates';
import { getEntryInterval } from './entries';
import { getIntervalMinutes } from './intervals';
import { getZonedMinuteOfDay, getZonedTime, getZoneOffset, splitAtMidnight } from './zonedTime';

describe('2024-03-31, when the clocks go forward', () => {
  const date = '2024-03-31';

  test('has 1380 minutes', () => {
    expect(getDayLengthMinutes(date)).toBe(1380);
  });

  test('has 60 minutes from 00:30 to 02:30', () => {
    const startTime = getZonedTime(date, 30, null);
    const endTime = getZonedTime(date, 150, null);

    expect(getIntervalMinutes({ startTime, endTime })).toBe(60);
  });

  test('shows the end of a 60-minute entry from 00:30 as 02:30', () => {
    const entry = { start: '2024-03-31T00:30:00+00:00', minutes: 60 };
    const { endTime } = getEntryInterval(entry);

    expect(getZonedMinuteOfDay(endTime, getZoneOffset(entry.start))).toBe(150);
  });

  test('splits 1440 minutes from its start into 1380 and 60', () => {
    expect(splitAtMidnight(getZonedTime(date, 0, null), 1440)).toEqual([
      { date, start: '2024-03-31T00:00:00+00:00', minutes: 1380 },
      { date: '2024-04-01', start: '2024-04-01T00:00:00+01:00', minutes: 60 },
    ]);
  });
});
