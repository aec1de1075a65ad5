import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../locale';
import { toIsoWeekday } from './weekday';

export function createExpoLocale(): Locale {
  return {
    getPreferences() {
      const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
      return {
        languageTags: getLocales().map((locale) => locale.languageTag),
        uses24HourClock: uses24hourClock,
        firstIsoWeekday: firstWeekday === null ? null : toIsoWeekday(firstWeekday),
        timeZone,
      };
    },
  };
}
