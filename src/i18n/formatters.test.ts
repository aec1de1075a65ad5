import type { Language } from '@/domain/languages';

import { createFormatters, type FormatPreferences, formatTimer } from './formatters';
import { createI18n, setLanguage } from './i18n';

function buildFormatters(language: Language = 'en', preferences: Partial<FormatPreferences> = {}) {
  const i18n = createI18n();
  setLanguage(i18n, language);
  return createFormatters(i18n.t, language, {
    languageTags: ['en-GB'],
    uses24HourClock: true,
    ...preferences,
  });
}

/** ICU versions differ in the space that they put before "PM". */
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}

describe('durations', () => {
  test.each([
    [360, '6 h'],
    [210, '3 h 30 min'],
    [45, '45 min'],
    [0, '0 min'],
    [61, '1 h 1 min'],
  ])('%i minutes read exactly as "%s"', (minutes, expected) => {
    expect(buildFormatters().formatDuration(minutes)).toBe(expected);
  });

  test.each([
    [3590, '60 h'],
    [2640, '44 h'],
    [1890, '31.5 h'],
    [1874, '31 h'],
    [1875, '31.5 h'],
  ])('%i free minutes a week round to "%s"', (minutes, expected) => {
    expect(buildFormatters().formatWeeklyFree(minutes)).toBe(expected);
  });

  test.each([
    [150, '+2.5 h'],
    [100, '+1 h 40 min'],
    [-300, '−5 h'],
    [-25, '−25 min'],
    [0, '0 h'],
  ])('a weekly difference of %i minutes reads "%s"', (minutes, expected) => {
    expect(buildFormatters().formatWeeklyDelta(minutes)).toBe(expected);
  });

  test.each([
    [-90, '−90 min'],
    [5, '+5 min'],
    [0, '0 min'],
  ])('a daily difference of %i minutes reads "%s"', (minutes, expected) => {
    expect(buildFormatters().formatDailyDelta(minutes)).toBe(expected);
  });

  test.each([
    [0, '0:00'],
    [59_999, '0:59'],
    [3_599_000, '59:59'],
    [3_605_000, '1:00:05'],
  ])('a timer at %i ms reads "%s"', (elapsedMs, expected) => {
    expect(formatTimer(elapsedMs)).toBe(expected);
  });
});

describe('the app language', () => {
  test('German has a decimal comma on an English device', () => {
    expect(buildFormatters('de').formatNumber(31.5)).toBe('31,5');
  });

  test('German names the weekday and the month on an English device', () => {
    expect(buildFormatters('de').formatDate('2027-01-13', 'long')).toBe('Mittwoch, 13. Januar');
  });

  test.each([
    ['en-GB', '13 Jan 2027'],
    ['en-US', 'Jan 13, 2027'],
    ['de-DE', '13 Jan 2027'],
  ])('English on a device with %s writes a date as "%s"', (languageTag, expected) => {
    const { formatDate } = buildFormatters('en', { languageTags: [languageTag] });

    expect(formatDate('2027-01-13', 'medium')).toBe(expected);
  });

  test.each([
    [1, 'Monday'],
    [7, 'Sunday'],
  ])('ISO weekday %i is %s', (isoWeekday, expected) => {
    expect(buildFormatters().formatWeekday(isoWeekday, 'long')).toBe(expected);
  });
});

describe('the time of day', () => {
  test.each([
    ['en-US', true, 18 * 60 + 5, '18:05'],
    ['en-US', false, 18 * 60 + 5, '6:05 PM'],
    ['en-US', false, 0, '12:00 AM'],
    ['en-GB', false, 12 * 60, '12:00 pm'],
    ['en-US', null, 18 * 60 + 5, '6:05 PM'],
    ['en-GB', null, 18 * 60 + 5, '18:05'],
  ])(
    'in %s with uses24HourClock %s, minute %i reads "%s"',
    (languageTag, uses24HourClock, minuteOfDay, expected) => {
      const formatters = buildFormatters('en', { languageTags: [languageTag], uses24HourClock });

      expect(normalizeSpaces(formatters.formatMinuteOfDay(minuteOfDay))).toBe(expected);
    },
  );

  test('an instant shows in the time zone of the device', () => {
    expect(buildFormatters().formatTime(Date.parse('2027-01-13T17:05:00Z'))).toBe('18:05');
  });
});
