import {
  AttendeeStatus,
  Availability,
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';

import type { CalendarEvent } from '@/domain/calendarEvent';

import type { Calendar } from '../calendar';

// iOS reports `cancelled`, which the `EventStatus` enum lacks; Android reports `canceled`.
const CANCELLED_STATUSES: readonly string[] = ['cancelled', 'canceled'];

async function listEventCalendars(): Promise<ExpoCalendar[]> {
  // Without the entity type, iOS also requires access to Reminders.
  const calendars = await getCalendars(EntityTypes.EVENT);
  // Android returns no events for a calendar that is hidden in the calendar app.
  return calendars.filter((calendar) => calendar.isVisible !== false);
}

/** The native date properties can be null, which their types omit. */
function toTime(date: string | Date | null): number {
  return date ? new Date(date).getTime() : NaN;
}

/** iOS marks the user with `isCurrentUser`; on Android the email equals `ownerAccount`. */
async function isDeclinedByUser(event: ExpoCalendarEvent, ownerAccount?: string): Promise<boolean> {
  const ownerEmail = ownerAccount?.toLowerCase();
  const attendees = await event.getAttendees();
  return attendees.some(
    ({ status, isCurrentUser, email }) =>
      status === AttendeeStatus.DECLINED &&
      (isCurrentUser || (ownerEmail !== undefined && email?.toLowerCase() === ownerEmail)),
  );
}

/** `event` is a native shared object whose properties are getters, so each one is copied. */
async function toCalendarEvent(
  event: ExpoCalendarEvent,
  ownerAccount?: string,
): Promise<CalendarEvent> {
  return {
    id: event.id,
    title: event.title ?? '',
    startTime: toTime(event.startDate),
    endTime: toTime(event.endDate),
    isAllDay: event.allDay,
    isFree: event.availability === Availability.FREE,
    isCancelled: CANCELLED_STATUSES.includes(event.status),
    isDeclined: await isDeclinedByUser(event, ownerAccount),
  };
}

export function createExpoCalendar(): Calendar {
  return {
    async requestPermission() {
      const { status } = await requestCalendarPermissions();
      return status;
    },

    async listCalendars() {
      const calendars = await listEventCalendars();
      return calendars.map(({ id, title, color }) => ({
        id,
        title: title ?? '',
        color: color ?? null,
      }));
    },

    async listEvents(calendarIds, startTime, endTime) {
      const calendars = (await listEventCalendars()).filter(({ id }) => calendarIds.includes(id));
      // The native modules treat a list without an existing calendar as all calendars.
      if (calendars.length === 0) return [];

      const ownerAccounts = new Map(calendars.map(({ id, ownerAccount }) => [id, ownerAccount]));
      const events = await listEvents(calendars, new Date(startTime), new Date(endTime));
      return Promise.all(
        events.map((event) => toCalendarEvent(event, ownerAccounts.get(event.calendarId))),
      );
    },
  };
}
