import { DAY_TYPES, type DayType } from '@/domain/schemas';
import { useTranslate } from '@/i18n/useTranslate';

/** Returns the function that gives text such as "8 h weekday · 9 h weekend". It omits a value of 0. */
export function useDayMinutesText(formatValue: (minutes: number) => string) {
  const t = useTranslate();
  return (getMinutes: (dayType: DayType) => number): string =>
    DAY_TYPES.filter((dayType) => getMinutes(dayType) !== 0)
      .map((dayType) => t(`durationOn.${dayType}`, { duration: formatValue(getMinutes(dayType)) }))
      // A line may break between the two parts only.
      .map((text) => text.replaceAll(' ', '\u00A0'))
      .join(' · ');
}
