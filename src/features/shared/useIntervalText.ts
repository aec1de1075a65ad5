import type { Interval } from '@/domain/intervals';
import { getZonedMinuteOfDay, type ZoneOffset } from '@/domain/zonedTime';

import { useFormatters } from './useFormatters';

/** Returns the function that gives text such as "9:20 – 14:20". */
export function useIntervalText(): (interval: Interval, zoneOffset: ZoneOffset) => string {
  const { formatMinuteOfDay } = useFormatters();
  return ({ startTime, endTime }, zoneOffset) =>
    [startTime, endTime]
      .map((time) => formatMinuteOfDay(getZonedMinuteOfDay(time, zoneOffset)))
      .join(' – ');
}
