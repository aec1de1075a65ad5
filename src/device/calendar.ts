import type { CalendarEvent } from '@/domain/calendarEvent';

import type { PermissionStatus } from './permission';

export interface CalendarSummary {
  id: string;
  title: string;
  color: string | null;
}

export interface Calendar {
  /** Shows the system prompt only if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
  listCalendars(): Promise<CalendarSummary[]>;
  /** Returns unclipped events that overlap the range, and none if `calendarIds` is empty. */
  listEvents(
    calendarIds: readonly string[],
    startTime: number,
    endTime: number,
  ): Promise<CalendarEvent[]>;
}
