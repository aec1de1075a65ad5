import type { Calendar, CalendarSummary } from '@/device/calendar';
import type { PermissionStatus } from '@/device/permission';
import type { CalendarEvent } from '@/domain/calendarEvent';

export type FakeCalendarEvent = CalendarEvent & { calendarId: string };

export function createFakeCalendar() {
  const calendar = {
    permission: 'granted' as PermissionStatus,
    calendars: [
      { id: 'work', title: 'Work', color: '#2B86E0' },
      { id: 'home', title: 'Home', color: '#E5692F' },
    ] as CalendarSummary[],
    events: [] as FakeCalendarEvent[],
    isReadFailing: false,

    requestPermission: async (): Promise<PermissionStatus> => calendar.permission,
    async listCalendars(): Promise<CalendarSummary[]> {
      assertReadable();
      return calendar.calendars;
    },
    async listEvents(
      calendarIds: readonly string[],
      startTime: number,
      endTime: number,
    ): Promise<CalendarEvent[]> {
      assertReadable();
      return calendar.events.filter(
        (event) =>
          calendarIds.includes(event.calendarId) &&
          event.startTime < endTime &&
          (event.endTime > startTime || Number.isNaN(event.endTime)),
      );
    },
  };

  function assertReadable(): void {
    if (calendar.permission !== 'granted') throw new Error('Calendar permission is not granted');
    if (calendar.isReadFailing) throw new Error('Failed to read the calendar');
  }

  return calendar satisfies Calendar;
}
