/** Translated, formatted text: widget layouts run without i18n. */
export interface WidgetText {
  /** "Free per week" */
  title: string;
  /** "31.5" */
  weekNumber: string;
  /** "h" */
  hourUnit: string;
  /** "Weekday" */
  weekdayLabel: string;
  /** "3 h 30 min" */
  weekdayValue: string;
  /** "Weekend day" */
  weekendLabel: string;
  /** "7 h" */
  weekendValue: string;
  /** "Week" */
  weekLabel: string;
  /** "31.5 h" */
  weekValue: string;
  /** "Goal 35 h", or "No weekly goal" */
  goalLabel: string;
  /** "3.5 h to go", "Goal met", or an empty string without a goal */
  goalStatus: string;
  /** "Describe a typical day to see your free time" */
  emptyMessage: string;
}

/** The data that the Home Screen widgets read. It holds totals only, never an activity name. */
export interface WidgetSnapshot {
  /** If false, the hour fields are 0 and the widgets show `text.emptyMessage`. */
  hasPlan: boolean;
  weekdayFreeH: number;
  weekendFreeH: number;
  weekFreeH: number;
  /** 0 means no goal. */
  goalH: number;
  /** From 0 to 1. */
  goalProgress: number;
  updatedAt: string;
  text: WidgetText;
}
