import type { AppData, DataAndLog, History, Log, UpdateContext } from '@/domain/appData';
import { EMPTY_HISTORY, EMPTY_LOG } from '@/domain/appData';
import type { BuiltInKey } from '@/domain/builtInActivities';
import type { CalendarEvent } from '@/domain/calendarEvent';
import type { IsoDate } from '@/domain/dates';
import type { ReportSource } from '@/domain/dayReport';
import { getDayBlocks, type Plan } from '@/domain/plan';
import type {
  Activity,
  ActivityMinutes,
  CheckIn,
  DayType,
  FocusSession,
  Goal,
  LogEntry,
  PlanBlock,
  PlanRevision,
  Scenario,
  Schedule,
  Settings,
} from '@/domain/schemas';
import { createInitialData } from '@/domain/settings';
import { type DatePart, toTimestamp } from '@/domain/zonedTime';

/** A Wednesday. Its week, from Monday, is 2027-01-04 to 2027-01-10. */
export const TODAY = '2027-01-06';

const CREATED_AT = '2027-01-04T08:00:00.000Z';

/** Minutes by activity ID, in block order. */
export type MinutesById = Record<string, number>;

export type DataOverrides = Partial<Omit<AppData, 'goal' | 'settings'>> & {
  goal?: Partial<Goal>;
  settings?: Partial<Settings>;
};

/** Returns the Unix time at which the device's clock shows `HH:mm` or `HH:mm:ss` on `date`. */
export function getLocalTime(clockTime: string, date: IsoDate = TODAY): number {
  return new Date(`${date}T${clockTime}`).getTime();
}

/** Returns `getLocalTime` as a timestamp with the device's UTC offset. */
export function getLocalTimestamp(clockTime: string, date: IsoDate = TODAY): string {
  return toTimestamp(getLocalTime(clockTime, date), null);
}

/** Converts "socialMedia" to "Social media". */
export function getBuiltInName(key: BuiltInKey): string {
  const words = key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** The default time is noon of `TODAY`, and the IDs are "id-1", "id-2" and so on. */
export function createContext(overrides: Partial<UpdateContext> = {}): UpdateContext {
  let idCount = 0;
  return {
    now: getLocalTime('12:00'),
    createId: () => `id-${++idCount}`,
    getBuiltInName,
    ...overrides,
  };
}

/** The default name equals the ID. */
export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  const id = overrides.id ?? 'work';
  return {
    id,
    name: id,
    color: '#2B86E0',
    category: 'work',
    createdAt: CREATED_AT,
    builtInKey: null,
    isRenamed: false,
    ...overrides,
  };
}

export function buildBlock(overrides: Partial<PlanBlock> = {}): PlanBlock {
  return {
    id: 'block',
    activityId: 'work',
    minutes: 60,
    schedule: 'current',
    dayType: 'weekday',
    order: 0,
    ...overrides,
  };
}

export function buildActivityMinutes(minutesById: MinutesById): ActivityMinutes[] {
  return Object.entries(minutesById).map(([activityId, minutes]) => ({ activityId, minutes }));
}

/** Returns the blocks of one day, with IDs such as "current-weekday-work". */
export function buildDay(
  dayType: DayType,
  minutesById: MinutesById,
  schedule: Schedule = 'current',
): PlanBlock[] {
  return buildActivityMinutes(minutesById).map((item, order) => ({
    id: `${schedule}-${dayType}-${item.activityId}`,
    ...item,
    schedule,
    dayType,
    order,
  }));
}

/** The default entry starts at 10:00 on its date, in the device's time zone. */
export function buildEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  const date = overrides.date ?? TODAY;
  return {
    id: 'entry',
    activityId: 'work',
    date,
    start: getLocalTimestamp('10:00', date),
    minutes: 60,
    source: 'manual',
    calendarEventId: null,
    ...overrides,
  };
}

export function buildScenario(overrides: Partial<Scenario> = {}): Scenario {
  return {
    id: 'scenario',
    name: 'Less work',
    activityId: 'work',
    dayType: 'weekday',
    deltaMinutesPerDay: -30,
    createdAt: CREATED_AT,
    appliedAt: null,
    ...overrides,
  };
}

/** The default session runs since 10:00 on `TODAY`. */
export function buildSession(overrides: Partial<FocusSession> = {}): FocusSession {
  return {
    id: 'session',
    activityId: 'work',
    startedAt: getLocalTimestamp('10:00'),
    targetMinutes: null,
    pauses: [],
    ...overrides,
  };
}

export function buildCheckIn(date: IsoDate, minutesById: MinutesById): CheckIn {
  return { date, activities: buildActivityMinutes(minutesById) };
}

export interface PlanOverrides extends Partial<Omit<Plan, DayType>> {
  weekday?: MinutesById;
  weekend?: MinutesById;
}

export function buildPlan({ weekday = {}, weekend = {}, ...overrides }: PlanOverrides = {}): Plan {
  return {
    weekday: buildActivityMinutes(weekday),
    weekend: buildActivityMinutes(weekend),
    weekendDays: [6, 7],
    goalHours: 0,
    ...overrides,
  };
}

export function buildRevision(date: IsoDate, overrides: PlanOverrides = {}): PlanRevision {
  return { date, ...buildPlan(overrides) };
}

/** The default event is busy from 10:00 to 11:00 on `TODAY`. */
export function buildCalendarEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    id: 'event',
    title: 'Meeting',
    startTime: getLocalTime('10:00'),
    endTime: getLocalTime('11:00'),
    isAllDay: false,
    isFree: false,
    isCancelled: false,
    isDeclined: false,
    ...overrides,
  };
}

/** The default data is that of a user who finished onboarding with no activity and no goal. */
export function buildData({ goal, settings, ...overrides }: DataOverrides = {}): AppData {
  const data = createInitialData({ language: 'en', weekStart: 'monday' });
  return {
    ...data,
    goal: { ...data.goal, ...goal },
    settings: { ...data.settings, onboardingDone: true, ...settings },
    ...overrides,
  };
}

export function buildState(data: AppData = buildData(), log: Partial<Log> = {}): DataAndLog {
  return { data, log: { ...EMPTY_LOG, ...log } };
}

export function buildHistory(overrides: Partial<History> = {}): History {
  return { ...EMPTY_HISTORY, ...overrides };
}

export function buildReportSource(
  currentPlan: Plan,
  history: Partial<History> = {},
  today: IsoDate = TODAY,
): ReportSource {
  return { currentPlan, history: buildHistory(history), today };
}

/** Reduces blocks to `[activityId, minutes]`, for comparison with a literal. */
export function summarizeBlocks(blocks: readonly ActivityMinutes[]): [string, number][] {
  return blocks.map(({ activityId, minutes }) => [activityId, minutes]);
}

export function summarizeDay(data: AppData, dayType: DayType, schedule: Schedule = 'current') {
  return summarizeBlocks(getDayBlocks(data.planBlocks, { schedule, dayType }));
}

/** Reduces entries to `[date, 'HH:mm', minutes]`, which is the same in every time zone. */
export function summarizeEntries(entries: readonly DatePart[]): [IsoDate, string, number][] {
  return entries.map(({ date, start, minutes }) => [date, start.slice(11, 16), minutes]);
}
