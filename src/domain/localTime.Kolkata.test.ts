import { buildEntry } from '@test/factories/records';

import { toTimelineItem } from './timeline';
import { getZonedMinuteOfDay, splitAtMidnight } from './zonedTime';

function getShownMinuteOfDay(start: string): number {
  const { startTime, zoneOffset } = toTimelineItem(buildEntry({ start }));
  return getZonedMinuteOfDay(startTime, zoneOffset);
}

test('shows a start of 09:00 in UTC as 14:30', () => {
  expect(getShownMinuteOfDay('2027-01-06T09:00:00Z')).toBe(870);
});

test('shows the same instant as 10:00 if it was logged in Berlin', () => {
  expect(getShownMinuteOfDay('2027-01-06T10:00:00+01:00')).toBe(600);
});

test('splits at a midnight that is half an hour off the UTC hour', () => {
  expect(splitAtMidnight(Date.parse('2027-01-06T18:00:00Z'), 60)).toEqual([
    { date: '2027-01-06', start: '2027-01-06T23:30:00+05:30', minutes: 30 },
    { date: '2027-01-07', start: '2027-01-07T00:00:00+05:30', minutes: 30 },
  ]);
});
