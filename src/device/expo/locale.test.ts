import { getCalendars } from 'expo-localization';

import { createExpoLocale } from './locale';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'sk-SK' }, { languageTag: 'en-GB' }],
}));

function getPreferences(calendar) {
  getCalendars.mockReturnValue([calendar]);
  return createExpoLocale().getPreferences();
}

test('returns the device preferences', () => {
  expect(
    getPreferences({ uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Bratislava' }),
  ).toEqual({
    languageTags: ['sk-SK', 'en-GB'],
    uses24HourClock: true,
    firstIsoWeekday: 1,
    timeZone: 'Europe/Bratislava',
  });
});

test.each([
  [1, 7],
  [7, 6],
])('converts the first weekday %d to the ISO weekday %d', (firstWeekday, expectedWeekday) => {
  expect(getPreferences({ firstWeekday }).firstIsoWeekday).toBe(expectedWeekday);
});

test('keeps unknown preferences null', () => {
  expect(getPreferences({ uses24hourClock: null, firstWeekday: null })).toMatchObject({
    uses24HourClock: null,
    firstIsoWeekday: null,
  });
});
