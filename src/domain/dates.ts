import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isExists } from 'date-fns/isExists';

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;
export const WEEKS_PER_YEAR = 52;

export const WEEK_STARTS = ['monday', 'sunday'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

/** A calendar date in the format `YYYY-MM-DD`. String order equals chronological order. */
export type IsoDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function getDateFields(date: IsoDate): [year: number, monthIndex: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

export function isIsoDate(value: string): boolean {
  return ISO_DATE_PATTERN.test(value) && isExists(...getDateFields(value));
}

/** Returns the date of `time` in the device's time zone. */
export function toIsoDate(time: number | Date): IsoDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns the instant at which the device's clock shows `minuteOfDay` on `date`. */
export function toLocalDate(date: IsoDate, minuteOfDay = 0): Date {
  return new Date(...getDateFields(date), 0, minuteOfDay);
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: IsoDate): number {
  return getISODay(toLocalDate(date));
}

export function getFirstIsoWeekday(weekStart: WeekStart): number {
  return weekStart === 'monday' ? 1 : 7;
}

export function listIsoWeekdays(weekStart: WeekStart): number[] {
  return weekStart === 'monday' ? [1, 2, 3, 4, 5, 6, 7] : [7, 1, 2, 3, 4, 5, 6];
}

export function getWeekRange(date: IsoDate, weekStart: WeekStart): DateRange {
  const from = shiftDate(date, -listIsoWeekdays(weekStart).indexOf(getIsoWeekday(date)));
  return { from, to: shiftDate(from, DAYS_PER_WEEK - 1) };
}

export function getDayRange(date: IsoDate): DateRange {
  return { from: date, to: date };
}

/** Returns the smallest range that contains `firstDate` and each of `otherDates`. */
export function getEnclosingRange(firstDate: IsoDate, otherDates: readonly IsoDate[]): DateRange {
  return otherDates.reduce(
    ({ from, to }, date) => ({ from: date < from ? date : from, to: date > to ? date : to }),
    getDayRange(firstDate),
  );
}

export function listDates({ from, to }: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let date = from; date <= to; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}

export function isInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** Returns the elapsed minutes of `date`, which differ from 1440 when the clocks change. */
export function getDayLengthMinutes(date: IsoDate): number {
  const endTime = toLocalDate(date, MINUTES_PER_DAY).getTime();
  return Math.round((endTime - toLocalDate(date).getTime()) / MS_PER_MINUTE);
}

export function getMinuteOfDay(value: Date): number {
  return value.getHours() * MINUTES_PER_HOUR + value.getMinutes();
}

/** Converts `HH:mm` to minutes since midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * MINUTES_PER_HOUR + Number(clockTime.slice(3, 5));
}

/** Converts minutes since midnight to `HH:mm`. */
export function toClockTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
