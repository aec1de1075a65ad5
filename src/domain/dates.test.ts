import { getLocalTime } from '@test/factories/records';

import {
  getEnclosingRange,
  getIsoWeekday,
  getWeekRange,
  listDates,
  parseClockTime,
  shiftDate,
  toClockTime,
  toIsoDate,
} from './dates';

test.each([
  ['23:59:59', '2027-01-06'],
  ['00:00:00', '2027-01-07'],
])('returns the local date at %s on %s', (clockTime, date) => {
  expect(toIsoDate(getLocalTime(clockTime, date))).toBe(date);
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2024-03-01', -1, '2024-02-29'],
  ['2025-03-01', 60, '2025-04-30'],
  ['2025-11-10', -30, '2025-10-11'],
])('shifts %s by %d days to %s', (date, dayCount, expected) => {
  expect(shiftDate(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01-04', 1],
  ['2027-01-10', 7],
])('gives %s the ISO weekday %d', (date, expected) => {
  expect(getIsoWeekday(date)).toBe(expected);
});

test('ends the week on a Sunday if weeks start on Monday', () => {
  expect(getWeekRange('2027-01-10', 'monday')).toEqual({ from: '2027-01-04', to: '2027-01-10' });
});

test('starts the week on a Sunday if weeks start on Sunday', () => {
  expect(getWeekRange('2027-01-10', 'sunday')).toEqual({ from: '2027-01-10', to: '2027-01-16' });
});

test('lists the dates of a range with both ends', () => {
  expect(listDates({ from: '2025-10-25', to: '2025-10-27' })).toEqual([
    '2025-10-25',
    '2025-10-26',
    '2025-10-27',
  ]);
});

test('encloses unsorted dates', () => {
  expect(getEnclosingRange('2027-01-06', ['2027-01-08', '2027-01-05'])).toEqual({
    from: '2027-01-05',
    to: '2027-01-08',
  });
});

test('parses a clock time as minutes since midnight', () => {
  expect(parseClockTime('18:05')).toBe(1085);
});

test('pads both fields of a clock time', () => {
  expect(toClockTime(65)).toBe('01:05');
});
