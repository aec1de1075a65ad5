export interface LocalePreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  uses24HourClock: boolean | null;
  /** ISO weekday: 1 is Monday. */
  firstIsoWeekday: number | null;
  timeZone: string | null;
}

export interface Locale {
  getPreferences(): LocalePreferences;
}
