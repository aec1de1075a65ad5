import {
  type ActivityChoice,
  markActivityRecent,
  removeActivity,
  resolveActivity,
} from './activities';
import type { AppData, DataAndLog, UpdateContext } from './appData';
import { type DateRange, getEnclosingRange, toIsoDate } from './dates';
import { createEntries } from './entries';
import { getSessionParts, isPaused } from './focusTime';

export interface FocusInput {
  activity: ActivityChoice;
  targetMinutes: number | null;
}

/** Changes nothing while a session is active. */
export function startFocus(data: AppData, input: FocusInput, context: UpdateContext): AppData {
  if (data.focusSession) return data;
  const { data: nextData, activityId } = resolveActivity(data, input.activity, context);
  const focusSession = {
    id: context.createId(),
    activityId,
    startedAt: new Date(context.now).toISOString(),
    targetMinutes: input.targetMinutes,
    pauses: [],
  };
  return { ...nextData, focusSession };
}

export function setFocusPaused(
  data: AppData,
  shouldPause: boolean,
  context: UpdateContext,
): AppData {
  const session = data.focusSession;
  if (!session || isPaused(session) === shouldPause) return data;
  const timestamp = new Date(context.now).toISOString();
  const pauses = shouldPause
    ? [...session.pauses, { startedAt: timestamp, endedAt: null }]
    : session.pauses.map((pause) => ({ ...pause, endedAt: pause.endedAt ?? timestamp }));
  return { ...data, focusSession: { ...session, pauses } };
}

export function discardFocus(data: AppData): AppData {
  return { ...data, focusSession: null };
}

/** Returns the dates that stopping the active session can change. */
export function getFocusRange(data: AppData, now: number): DateRange {
  const parts = data.focusSession ? getSessionParts(data.focusSession, now) : [];
  return getEnclosingRange(
    toIsoDate(now),
    parts.map((part) => part.date),
  );
}

/** Logs the active session up to `endTime`, or to now. A session under a minute is discarded. */
export function stopFocus(
  { data, log }: DataAndLog,
  { endTime }: { endTime?: number },
  context: UpdateContext,
): DataAndLog {
  const session = data.focusSession;
  if (!session) return { data, log };
  const parts = getSessionParts(session, context.now, endTime);
  if (parts.length === 0) return { data: discardFocus(data), log };

  const { activityId } = session;
  const entries = createEntries(
    parts,
    { activityId, source: 'focus', calendarEventId: null },
    context,
  );
  const counters = { ...data.counters, finishedFocusCount: data.counters.finishedFocusCount + 1 };
  return {
    data: { ...markActivityRecent(data, activityId), counters, focusSession: null },
    log: { ...log, logEntries: [...log.logEntries, ...entries] },
  };
}

/** Deletes an activity, after stopping and logging its focus session if that is active. */
export function deleteActivity(
  state: DataAndLog,
  activityId: string,
  context: UpdateContext,
): DataAndLog {
  const isInSession = state.data.focusSession?.activityId === activityId;
  const { data, log } = isInSession ? stopFocus(state, {}, context) : state;
  return { data: removeActivity(data, activityId), log };
}
