import type { Category } from './categories';

/** The state of a focus session for the live activity. All text is translated and formatted. */
export interface LiveActivityContent {
  /** "Study", or "Focus" while the app lock is enabled */
  activityName: string;
  /** Selects the icon. It is `null` while the app lock is enabled, which selects a timer icon. */
  category: Category | null;
  color: string;
  state: 'running' | 'paused';
  /** Unix time in milliseconds. */
  startedAt: number;
  /** The total of the completed pauses. */
  pausedMs: number;
  /** Unix time in milliseconds at which the current pause began, or `null` while running. */
  pausedAt: number | null;
  targetMinutes: number | null;
  /** "Focus · 50 min", "Focus" or "Paused" */
  subtitle: string;
  /** For Android, which has no self-updating timer: "Started at 9:09" or "Paused at 32:07" */
  notificationBody: string;
  /** The name of the Android notification channel. */
  channelName: string;
}
