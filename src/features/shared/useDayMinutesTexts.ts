import { DAY_TYPES, type DayType } from '@/domain/schemas';
import { useTranslate } from '@/i18n/useTranslate';

/** Returns the function that gives texts such as "8 h weekday" and "9 h weekend". It omits a value of 0. */
export function useDayMinutesTexts(formatValue: (minutes: number) => string) {
  const t = useTranslate();
  return (getMinutes: (dayType: DayType) => number): string[] =>
    DAY_TYPES.filter((dayType) => getMinutes(dayType) !== 0).map((dayType) =>
      t(`durationOn.${dayType}`, { duration: formatValue(getMinutes(dayType)) }),
    );
}
