import { buildEntry, getLocalTimestamp } from '@test/factories/records';

import { toClockTime } from './dates';
import { getIntervalMinutes } from './intervals';
import { buildTimeline } from './timeline';
import { getZonedMinuteOfDay } from './zonedTime';

/** Returns the rows for entries that are given as minutes by start time. */
function summarizeTimeline(minutesByStart: Record<string, number>) {
  const entries = Object.entries(minutesByStart).map(([clockTime, minutes]) =>
    buildEntry({ start: getLocalTimestamp(clockTime), minutes }),
  );
  return buildTimeline(entries).map((item) => [
    item.entry ? 'entry' : 'gap',
    toClockTime(getZonedMinuteOfDay(item.startTime, item.zoneOffset)),
    getIntervalMinutes(item),
  ]);
}

test('lists a gap of 15 minutes between its entries, latest first', () => {
  expect(summarizeTimeline({ '10:00': 60, '11:15': 30 })).toEqual([
    ['entry', '11:15', 30],
    ['gap', '11:00', 15],
    ['entry', '10:00', 60],
  ]);
});

test('omits a gap of 14 minutes', () => {
  expect(summarizeTimeline({ '10:00': 60, '11:14': 30 })).toEqual([
    ['entry', '11:14', 30],
    ['entry', '10:00', 60],
  ]);
});

test('starts a gap at the latest end of overlapping entries', () => {
  expect(summarizeTimeline({ '09:00': 180, '10:00': 30, '13:00': 30 })).toEqual([
    ['entry', '13:00', 30],
    ['gap', '12:00', 60],
    ['entry', '10:00', 30],
    ['entry', '09:00', 180],
  ]);
});

test('starts a gap on a whole minute after an entry whose start has seconds', () => {
  expect(summarizeTimeline({ '10:00:40': 60, '11:15': 30 })[1]).toEqual(['gap', '11:00', 15]);
});

test('has no row for a date without entries', () => {
  expect(summarizeTimeline({})).toEqual([]);
});
