import { useLocalSearchParams } from 'expo-router';

import { getDayRange, type IsoDate } from '@/domain/dates';
import { buildDayReport, type DayReport } from '@/domain/dayReport';

import { parseDateParam } from '@/features/shared/navigation';
import { useToday } from '@/features/shared/services';
import { useReportSource } from '@/features/shared/useReportSource';

/** Returns the `date` parameter of the route. Without one, it is today and follows the clock. */
export function useDateParam(): IsoDate {
  return parseDateParam(useLocalSearchParams<{ date?: string }>().date, useToday());
}

/** Returns `null` until the date is loaded. */
export function useDayReport(date: IsoDate): DayReport | null {
  const source = useReportSource(getDayRange(date));
  return source && buildDayReport(source, date);
}
