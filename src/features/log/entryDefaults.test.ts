import { buildEntry, getLocalTime, getLocalTimestamp, TODAY } from '@test/factories/records';

import { getDefaultTimes, getEntryTimes, parseGapParams } from './entryDefaults';

const YESTERDAY = '2027-01-05';
const NOON = getLocalTime('12:00');

function buildYesterdayEntry(clockTime: string, minutes: number) {
  return buildEntry({ date: YESTERDAY, start: getLocalTimestamp(clockTime, YESTERDAY), minutes });
}

describe('getDefaultTimes', () => {
  test('today is the past hour, rounded to 5 minutes', () => {
    expect(getDefaultTimes(TODAY, [], getLocalTime('12:03'))).toEqual({
      startTime: getLocalTime('11:05'),
      zoneOffset: null,
      minutes: 60,
    });
  });

  test('today starts no earlier than midnight', () => {
    expect(getDefaultTimes(TODAY, [], getLocalTime('00:20')).startTime).toBe(getLocalTime('00:00'));
  });

  test('another date without entries starts at 9:00', () => {
    expect(getDefaultTimes(YESTERDAY, [], NOON).startTime).toBe(getLocalTime('09:00', YESTERDAY));
  });

  test('another date starts at the latest end of its entries', () => {
    const entries = [buildYesterdayEntry('10:00', 300), buildYesterdayEntry('11:00', 30)];

    const { startTime } = getDefaultTimes(YESTERDAY, entries, NOON);

    expect(startTime).toBe(getLocalTime('15:00', YESTERDAY));
  });

  test('an entry that ends at midnight does not move the start to the next date', () => {
    const entries = [buildYesterdayEntry('10:00', 60), buildYesterdayEntry('22:00', 120)];

    const { startTime } = getDefaultTimes(YESTERDAY, entries, NOON);

    expect(startTime).toBe(getLocalTime('11:00', YESTERDAY));
  });
});

describe('getEntryTimes', () => {
  test('keeps the UTC offset in which the entry was made', () => {
    const entry = buildEntry({ start: '2027-01-06T10:00:00+09:00', minutes: 45 });

    expect(getEntryTimes(entry)).toEqual({
      startTime: Date.UTC(2027, 0, 6, 1),
      zoneOffset: 540,
      minutes: 45,
    });
  });
});

describe('parseGapParams', () => {
  const VALID_PARAMS = { startTime: '1799226000000', minutes: '45', zoneOffset: '-480' };

  test('converts the parameters to numbers', () => {
    expect(parseGapParams(VALID_PARAMS)).toEqual({
      startTime: 1_799_226_000_000,
      zoneOffset: -480,
      minutes: 45,
    });
  });

  test('an empty zoneOffset selects the time zone of the device', () => {
    expect(parseGapParams({ ...VALID_PARAMS, zoneOffset: '' })?.zoneOffset).toBeNull();
  });

  test.each([
    { startTime: undefined },
    { startTime: 'noon' },
    { startTime: '1e20' },
    { minutes: '0' },
    { minutes: '1441' },
    { minutes: '1.5' },
  ])('returns null for %p', (invalidParams) => {
    expect(parseGapParams({ ...VALID_PARAMS, ...invalidParams })).toBeNull();
  });
});
