import type { TFunction } from 'i18next';

import {
  type DateRange,
  getMinuteOfDay,
  type IsoDate,
  MINUTES_PER_HOUR,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '@/domain/dates';
import { findLanguage, type Language } from '@/domain/languages';
import { roundWeeklyHours } from '@/domain/plan';

import { LANGUAGE_INFO } from './languageInfo';

const MINUS_SIGN = '−';

const REFERENCE_MONDAY_TIME = Date.UTC(2001, 0, 1);

const DATE_STYLES = {
  /** 13 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 13 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wednesday 13 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface FormatPreferences {
  languageTags: readonly string[];
  uses24HourClock: boolean | null;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** A date or a weekday always stands alone, as a label or a title. */
function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getSign(value: number): string {
  if (value === 0) return '';
  return value < 0 ? MINUS_SIGN : '+';
}

/** Joins `parts` so that a line can break at a separator only. */
export function joinUnbreakable(parts: readonly string[], separator = ''): string {
  return parts.map((part) => part.replaceAll(' ', '\u00A0')).join(separator);
}

export function formatTimer(elapsedMs: number): string {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function createFormatters(t: TFunction, language: Language, preferences: FormatPreferences) {
  const languageTag =
    preferences.languageTags.find((tag) => findLanguage(tag) === language) ??
    LANGUAGE_INFO[language].defaultTag;
  const uses24HourClock = preferences.uses24HourClock ?? !/^en-(US|CA|AU|IN)/.test(languageTag);
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });

  // Constructing a `DateTimeFormat` is slow, so each is created on first use and kept. It
  // formats in UTC, because Hermes's `Date` and `Intl` disagree about the past offsets of some zones.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  function formatUtcTime(time: number, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const dateFormat =
      dateFormats.get(key) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    dateFormats.set(key, dateFormat);
    return capitalizeText(dateFormat.format(time));
  }

  const formatNumber = (value: number) => numberFormat.format(value);
  const formatHours = (hours: number) => t('units.hours', { value: formatNumber(hours) });
  const formatMinutes = (minutes: number) => t('units.minutes', { value: formatNumber(minutes) });

  /** "6 h", "3 h 30 min" or "45 min" */
  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return formatMinutes(minutes);
    return minutes === 0 ? formatHours(hours) : `${formatHours(hours)} ${formatMinutes(minutes)}`;
  }

  /** "2.5 h" for a multiple of 30 minutes, else "1 h 40 min" */
  function formatWeeklyAmount(minutes: number): string {
    return minutes % 30 === 0 ? formatHours(minutes / MINUTES_PER_HOUR) : formatDuration(minutes);
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    return formatUtcTime(REFERENCE_MONDAY_TIME + minuteOfDay * MS_PER_MINUTE, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
  }

  function formatDate(date: IsoDate, style: keyof typeof DATE_STYLES): string {
    return formatUtcTime(Date.parse(date), DATE_STYLES[style]);
  }

  return {
    languageTag,
    uses24HourClock,
    formatNumber,
    formatHours,
    formatMinutes,
    formatDuration,
    formatWeeklyAmount,
    formatMinuteOfDay,
    /** The weekly free figure, the only rounded duration: "31.5 h" */
    formatWeeklyFree: (minutes: number) => formatHours(roundWeeklyHours(minutes)),
    /** "+2.5 h" or "−1 h 40 min" */
    formatWeeklyDelta: (minutes: number) =>
      getSign(minutes) + formatWeeklyAmount(Math.abs(minutes)),
    /** "−60 min" */
    formatDailyDelta: (minutes: number) => getSign(minutes) + formatMinutes(Math.abs(minutes)),
    formatTime: (time: number) => formatMinuteOfDay(getMinuteOfDay(new Date(time))),
    formatDate,
    formatDateRange: ({ from, to }: DateRange) =>
      `${formatDate(from, 'dayMonth')} – ${formatDate(to, 'dayMonth')}`,
    formatWeekday: (isoWeekday: number, width: 'narrow' | 'short' | 'long') => {
      return formatUtcTime(
        REFERENCE_MONDAY_TIME + (isoWeekday - 1) * MINUTES_PER_DAY * MS_PER_MINUTE,
        {
          weekday: width,
        },
      );
    },
  };
}
