export interface CalendarEvent {
  /** Occurrences of a recurring event share one ID. */
  id: string;
  title: string;
  /** Unix time in milliseconds, or `NaN` if the calendar provides no valid value. */
  startTime: number;
  /** Unix time in milliseconds, or `NaN` if the calendar provides no valid value. */
  endTime: number;
  isAllDay: boolean;
  isFree: boolean;
  isCancelled: boolean;
  isDeclined: boolean;
}
