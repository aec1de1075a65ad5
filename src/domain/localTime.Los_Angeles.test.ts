import { buildCalendarEvent, getLocalTime } from '@test/factories/records';

import { getBusyTime } from './calendarImport';
import { toIsoDate } from './dates';
import { sumMinutes } from './plan';
import { toTimestamp } from './zonedTime';

const time = Date.parse('2027-01-07T02:00:00Z');

test('returns the local date while UTC is on the next date', () => {
  expect(toIsoDate(time)).toBe('2027-01-06');
});

test('stores a start with a negative offset', () => {
  expect(toTimestamp(time, null)).toBe('2027-01-06T18:00:00-08:00');
});

test('clips an event to the 167 hours of the week in which the clocks go forward', () => {
  const event = buildCalendarEvent({
    startTime: getLocalTime('12:00', '2025-03-01'),
    endTime: getLocalTime('12:00', '2025-03-12'),
  });

  const { parts } = getBusyTime([event], { from: '2025-03-03', to: '2025-03-09' });

  expect(sumMinutes(parts)).toBe(10_020);
});
