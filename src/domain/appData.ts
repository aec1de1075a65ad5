import type { GetBuiltInName } from './builtInActivities';
import type {
  Achievement,
  Activity,
  CheckIn,
  Counters,
  DayTypeOverride,
  FocusSession,
  Goal,
  LogEntry,
  PlanBlock,
  PlanRevision,
  Scenario,
  Settings,
  WorkDeduction,
} from './schemas';

/** The collections whose size does not depend on the length of the history. */
export interface AppData {
  activities: Activity[];
  planBlocks: PlanBlock[];
  scenarios: Scenario[];
  goal: Goal;
  achievements: Achievement[];
  settings: Settings;
  counters: Counters;
  workDeductions: WorkDeduction[];
  /** Most recently logged first. */
  recentActivityIds: string[];
  focusSession: FocusSession | null;
}

/** What the user recorded for the dates of one range. */
export interface Log {
  logEntries: LogEntry[];
  checkIns: CheckIn[];
  dayTypeOverrides: DayTypeOverride[];
}

/** The log of a range, and the plan revisions that apply to its dates, in chronological order. */
export interface History extends Log {
  planRevisions: PlanRevision[];
}

export interface DataAndLog {
  data: AppData;
  log: Log;
}

/** The inputs of an update that come from outside the domain. */
export interface UpdateContext {
  /** Unix time in milliseconds. */
  now: number;
  createId: () => string;
  getBuiltInName: GetBuiltInName;
}

export const EMPTY_LOG: Log = { logEntries: [], checkIns: [], dayTypeOverrides: [] };
export const EMPTY_HISTORY: History = { ...EMPTY_LOG, planRevisions: [] };
