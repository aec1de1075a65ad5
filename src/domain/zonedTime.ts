import {
  type IsoDate,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  parseClockTime,
  toClockTime,
  toLocalDate,
} from './dates';

/** Minutes east of UTC, or `null` for the device's time zone with its clock changes. */
export type ZoneOffset = number | null;

export interface DatePart {
  date: IsoDate;
  /** ISO 8601 with a numeric UTC offset. */
  start: string;
  minutes: number;
}

function getDeviceOffset(time: number): number {
  return -new Date(time).getTimezoneOffset();
}

/** Returns the zone in which `timestamp` is shown: its own, unless that is "Z" or the device's. */
export function getZoneOffset(timestamp: string): ZoneOffset {
  if (timestamp.endsWith('Z')) return null;
  const offset = (timestamp.at(-6) === '-' ? -1 : 1) * parseClockTime(timestamp.slice(-5));
  return offset === getDeviceOffset(Date.parse(timestamp)) ? null : offset;
}

/** Formats `time` with a numeric offset. UTC is "+00:00", because "Z" means that no zone is known. */
export function toTimestamp(time: number, zoneOffset: ZoneOffset): string {
  const offset = zoneOffset ?? getDeviceOffset(time);
  const wallClock = new Date(time + offset * MS_PER_MINUTE).toISOString().slice(0, 19);
  return `${wallClock}${offset < 0 ? '-' : '+'}${toClockTime(Math.abs(offset))}`;
}

export function getZonedDate(time: number, zoneOffset: ZoneOffset): IsoDate {
  return toTimestamp(time, zoneOffset).slice(0, 10);
}

export function getZonedMinuteOfDay(time: number, zoneOffset: ZoneOffset): number {
  return parseClockTime(toTimestamp(time, zoneOffset).slice(11, 16));
}

/** Returns the Unix time at which a clock in the zone shows `minuteOfDay` on `date`. */
export function getZonedTime(date: IsoDate, minuteOfDay: number, zoneOffset: ZoneOffset): number {
  if (zoneOffset === null) return toLocalDate(date, minuteOfDay).getTime();
  return Date.parse(date) + (minuteOfDay - zoneOffset) * MS_PER_MINUTE;
}

export function getNextMidnight(time: number, zoneOffset: ZoneOffset): number {
  return getZonedTime(getZonedDate(time, zoneOffset), MINUTES_PER_DAY, zoneOffset);
}

export function floorToMinute(time: number): number {
  return Math.floor(time / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Splits a duration at each midnight, and after 1440 minutes on a longer day. */
export function splitAtMidnight(
  startTime: number,
  totalMinutes: number,
  zoneOffset: ZoneOffset = null,
): DatePart[] {
  const parts: DatePart[] = [];
  let partStartTime = startTime;
  let remainingMinutes = totalMinutes;
  while (remainingMinutes > 0) {
    const minuteStartTime = floorToMinute(partStartTime);
    const minutesToMidnight = Math.ceil(
      (getNextMidnight(partStartTime, zoneOffset) - minuteStartTime) / MS_PER_MINUTE,
    );
    const minutes = Math.min(remainingMinutes, minutesToMidnight, MINUTES_PER_DAY);
    parts.push({
      date: getZonedDate(partStartTime, zoneOffset),
      start: toTimestamp(partStartTime, zoneOffset),
      minutes,
    });
    partStartTime = minuteStartTime + minutes * MS_PER_MINUTE;
    remainingMinutes -= minutes;
  }
  return parts;
}
