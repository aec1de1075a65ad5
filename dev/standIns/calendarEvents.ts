import type { FakeCalendarEvent } from '@test/fakes/calendar';

import { getWeekRange, parseClockTime, shiftDate, toIsoDate, toLocalDate } from '@/domain/dates';

/** Returns a working week with a recurring event, an overlap and two events that are skipped. */
export function createWeekEvents(now: number): FakeCalendarEvent[] {
  const monday = getWeekRange(toIsoDate(now), 'monday').from;
  const createEvent = (
    title: string,
    dayIndex: number,
    start: string,
    end: string,
  ): FakeCalendarEvent => ({
    id: title,
    calendarId: 'work',
    title,
    startTime: toLocalDate(shiftDate(monday, dayIndex), parseClockTime(start)).getTime(),
    endTime: toLocalDate(shiftDate(monday, dayIndex), parseClockTime(end)).getTime(),
    isAllDay: false,
    isFree: false,
    isCancelled: false,
    isDeclined: false,
  });
  return [
    ...[0, 2, 4].map((dayIndex) => createEvent('Stand-up', dayIndex, '09:30', '10:00')),
    createEvent('Planning', 1, '10:00', '11:00'),
    createEvent('Design review', 1, '10:30', '11:30'),
    { ...createEvent('Dentist', 3, '16:00', '17:00'), calendarId: 'home' },
    { ...createEvent('Lunch', 2, '12:00', '13:00'), isFree: true },
    { ...createEvent('Recycling day', 3, '00:00', '24:00'), calendarId: 'home', isAllDay: true },
  ];
}
