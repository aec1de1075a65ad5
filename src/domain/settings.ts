import { createAchievements } from './achievements';
import type { AppData } from './appData';
import { DEFAULT_WEEKEND_DAYS, type Goal, SCHEMA_VERSION, type Settings } from './schemas';

export function createInitialData(defaults: Pick<Settings, 'language' | 'weekStart'>): AppData {
  return {
    activities: [],
    planBlocks: [],
    scenarios: [],
    goal: { weeklyFreeHours: 0, reminderEnabled: false, reminderWeekday: 7, reminderTime: '18:00' },
    achievements: createAchievements([]),
    settings: {
      ...defaults,
      biometricLock: false,
      privacyCover: false,
      onboardingDone: false,
      schemaVersion: SCHEMA_VERSION,
      weekendDays: DEFAULT_WEEKEND_DAYS,
      keepAwake: false,
      calendarIds: null,
    },
    counters: { finishedFocusCount: 0, completedWeeksMet: 0, lastCountedWeek: null },
    workDeductions: [],
    recentActivityIds: [],
    focusSession: null,
  };
}

export function updateSettings(data: AppData, changes: Partial<Settings>): AppData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function updateGoal(data: AppData, changes: Partial<Goal>): AppData {
  return { ...data, goal: { ...data.goal, ...changes } };
}
