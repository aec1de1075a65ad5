import { type Href, router, useNavigation } from 'expo-router';

import { type IsoDate, isIsoDate } from '@/domain/dates';
import type { DayKey } from '@/domain/plan';

/** Returns the function that closes the calling route, unless the user has left it already. */
export function useCloseRoute(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}

/** Closes every screen and sheet above the tabs, and selects a tab. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Without `date`, the Log shows today and follows the clock. */
export function openLog(date?: IsoDate): void {
  openTab({ pathname: '/log', params: { date: date ?? '' } });
}

export function openActivity(activityId: string): void {
  router.push({ pathname: '/activity', params: { activityId } });
}

export function openDayEditor(day: DayKey): void {
  router.push({ pathname: '/day-editor', params: { ...day } });
}

// Route parameters can come from any deep link, so an invalid value selects the default.

export function parseDayKey(params: { schedule?: unknown; dayType?: unknown }): DayKey {
  return {
    schedule: params.schedule === 'ideal' ? 'ideal' : 'current',
    dayType: params.dayType === 'weekend' ? 'weekend' : 'weekday',
  };
}

export function parseDateParam(value: unknown, defaultDate: IsoDate): IsoDate {
  return typeof value === 'string' && isIsoDate(value) && value < '9999' && value > '1900'
    ? value
    : defaultDate;
}

export function parseIntegerParam(value: unknown, min: number, max: number): number | null {
  const number = typeof value === 'string' && value !== '' ? Number(value) : NaN;
  return Number.isInteger(number) && number >= min && number <= max ? number : null;
}
