import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, timeArbitrary, zoneOffsetArbitrary } from '@test/factories/arbitraries';
import { getLocalTime, getLocalTimestamp, summarizeEntries } from '@test/factories/records';

import { getEntryInterval } from './entries';
import { sumMinutes } from './plan';
import {
  getZonedDate,
  getZonedMinuteOfDay,
  getZonedTime,
  getZoneOffset,
  splitAtMidnight,
  toTimestamp,
} from './zonedTime';

describe('the zone of a timestamp', () => {
  test.each([
    ['Berlin', '2027-01-06T10:00:00+01:00'],
    ['Tokyo', '2027-01-06T10:00:00+09:00'],
    ["St. John's", '2027-01-06T10:00:00-03:30'],
  ])('shows an entry made at 10:00 in %s at 10:00 on the same date', (_city, start) => {
    const time = Date.parse(start);
    const zoneOffset = getZoneOffset(start);

    expect([getZonedDate(time, zoneOffset), getZonedMinuteOfDay(time, zoneOffset)]).toEqual([
      '2027-01-06',
      600,
    ]);
  });

  test("is the device's zone if the timestamp is in UTC", () => {
    expect(getZoneOffset('2027-01-06T10:00:00Z')).toBeNull();
  });

  test("is the device's zone if the timestamp has the device's offset", () => {
    expect(getZoneOffset(getLocalTimestamp('10:00'))).toBeNull();
  });
});

test.each([
  [0, '2027-01-06T02:00:00+00:00'],
  [345, '2027-01-06T07:45:00+05:45'],
  [-210, '2027-01-05T22:30:00-03:30'],
])('formats a timestamp with the offset %d', (zoneOffset, expected) => {
  expect(toTimestamp(Date.parse('2027-01-06T02:00:00Z'), zoneOffset)).toBe(expected);
});

test('converts a clock time in another zone to Unix time', () => {
  expect(getZonedTime('2027-01-06', 600, 540)).toBe(Date.parse('2027-01-06T01:00:00Z'));
});

describe('splitAtMidnight', () => {
  test('splits 480 minutes from 22:00 into 120 and 360', () => {
    expect(summarizeEntries(splitAtMidnight(getLocalTime('22:00'), 480))).toEqual([
      ['2027-01-06', '22:00', 120],
      ['2027-01-07', '00:00', 360],
    ]);
  });

  test('does not split a duration that ends at midnight', () => {
    expect(summarizeEntries(splitAtMidnight(getLocalTime('22:00'), 120))).toEqual([
      ['2027-01-06', '22:00', 120],
    ]);
  });

  test('splits a duration of over a day at each midnight', () => {
    expect(summarizeEntries(splitAtMidnight(getLocalTime('23:00'), 1560))).toEqual([
      ['2027-01-06', '23:00', 60],
      ['2027-01-07', '00:00', 1440],
      ['2027-01-08', '00:00', 60],
    ]);
  });

  test('splits at the midnight of the given zone', () => {
    expect(splitAtMidnight(Date.parse('2027-01-06T23:00:00+09:00'), 90, 540)).toEqual([
      { date: '2027-01-06', start: '2027-01-06T23:00:00+09:00', minutes: 60 },
      { date: '2027-01-07', start: '2027-01-07T00:00:00+09:00', minutes: 30 },
    ]);
  });

  const durationArbitrary = fc.tuple(
    timeArbitrary,
    fc.integer({ min: 1, max: 5000 }),
    zoneOffsetArbitrary,
  );

  test('preserves the total of any duration', () => {
    const property = fc.property(durationArbitrary, ([startTime, minutes, zoneOffset]) => {
      expect(sumMinutes(splitAtMidnight(startTime, minutes, zoneOffset))).toBe(minutes);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('ends each part of any duration on its own date', () => {
    const property = fc.property(durationArbitrary, ([startTime, minutes, zoneOffset]) => {
      for (const part of splitAtMidnight(startTime, minutes, zoneOffset)) {
        expect(getZonedDate(getEntryInterval(part).endTime - 1, zoneOffset)).toBe(part.date);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
