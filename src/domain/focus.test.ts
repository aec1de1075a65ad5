import {
  buildActivity,
  buildData,
  buildEntry,
  buildSession,
  buildState,
  createContext,
  getLocalTime,
  getLocalTimestamp,
  summarizeEntries,
} from '@test/factories/records';

import {
  deleteActivity,
  discardFocus,
  getFocusRange,
  setFocusPaused,
  startFocus,
  stopFocus,
} from './focus';

const activities = [buildActivity({ id: 'work' }), buildActivity({ id: 'study' })];

// The session is on "work" and runs since 10:00.
const runningData = buildData({ activities, focusSession: buildSession() });

function createContextAt(clockTime: string) {
  return createContext({ now: getLocalTime(clockTime) });
}

function createUtcContextAt(clockTime: string) {
  return createContext({ now: Date.parse(`2027-01-06T${clockTime}Z`) });
}

describe('startFocus', () => {
  const input = { activity: { kind: 'existing', activityId: 'study' }, targetMinutes: 25 } as const;

  test('starts a running session', () => {
    const data = startFocus(buildData({ activities }), input, createUtcContextAt('10:00'));

    expect(data.focusSession).toEqual({
      id: 'id-1',
      activityId: 'study',
      startedAt: '2027-01-06T10:00:00.000Z',
      targetMinutes: 25,
      pauses: [],
    });
  });

  test('keeps the active session instead of starting a second one', () => {
    expect(startFocus(runningData, input, createContext()).focusSession?.id).toBe('session');
  });
});

describe('setFocusPaused', () => {
  const pausedData = setFocusPaused(runningData, true, createUtcContextAt('10:05'));

  test('opens a pause interval', () => {
    expect(pausedData.focusSession?.pauses).toEqual([
      { startedAt: '2027-01-06T10:05:00.000Z', endedAt: null },
    ]);
  });

  test('closes the pause interval on resume', () => {
    const data = setFocusPaused(pausedData, false, createUtcContextAt('10:20'));

    expect(data.focusSession?.pauses).toEqual([
      { startedAt: '2027-01-06T10:05:00.000Z', endedAt: '2027-01-06T10:20:00.000Z' },
    ]);
  });

  test('opens no second interval while the session is paused', () => {
    const data = setFocusPaused(pausedData, true, createUtcContextAt('10:20'));

    expect(data.focusSession?.pauses).toHaveLength(1);
  });
});

describe('stopFocus', () => {
  const stoppedState = stopFocus(buildState(runningData), {}, createContextAt('10:02'));

  test('logs a focus entry of the elapsed minutes', () => {
    expect(stoppedState.log.logEntries).toMatchObject([
      { activityId: 'work', date: '2027-01-06', minutes: 2, source: 'focus' },
    ]);
  });

  test('ends the session', () => {
    expect(stoppedState.data.focusSession).toBeNull();
  });

  test('marks the activity as recent', () => {
    expect(stoppedState.data.recentActivityIds).toEqual(['work']);
  });

  test('logs nothing when it is called again', () => {
    expect(stopFocus(stoppedState, {}, createContextAt('10:05')).log.logEntries).toHaveLength(1);
  });

  test('counts a session that crosses midnight once', () => {
    const context = createContext({ now: getLocalTime('01:00', '2027-01-07') });

    expect(stopFocus(buildState(runningData), {}, context)).toMatchObject({
      data: { counters: { finishedFocusCount: 1 } },
      log: { logEntries: [{ minutes: 840 }, { minutes: 60 }] },
    });
  });

  test('discards a session of 59 seconds without counting it', () => {
    expect(stopFocus(buildState(runningData), {}, createContextAt('10:00:59'))).toMatchObject({
      data: { focusSession: null, counters: { finishedFocusCount: 0 } },
      log: { logEntries: [] },
    });
  });

  test('logs up to a corrected end time', () => {
    const endTime = getLocalTime('10:50');

    const { log } = stopFocus(buildState(runningData), { endTime }, createContextAt('22:00'));

    expect(summarizeEntries(log.logEntries)).toEqual([['2027-01-06', '10:00', 50]]);
  });
});

test('discards a session without counting it', () => {
  expect(discardFocus(runningData)).toMatchObject({
    focusSession: null,
    counters: { finishedFocusCount: 0 },
  });
});

test('includes each date of the session in its range', () => {
  const focusSession = buildSession({ startedAt: getLocalTimestamp('23:00', '2026-12-31') });

  expect(getFocusRange(buildData({ focusSession }), getLocalTime('01:00', '2027-01-02'))).toEqual({
    from: '2026-12-31',
    to: '2027-01-02',
  });
});

describe('deleteActivity', () => {
  test('first stops and logs the session of that activity', () => {
    expect(deleteActivity(buildState(runningData), 'work', createContextAt('10:30'))).toMatchObject(
      {
        data: { activities: [{ id: 'study' }], focusSession: null, recentActivityIds: [] },
        log: { logEntries: [{ activityId: 'work', minutes: 30, source: 'focus' }] },
      },
    );
  });

  test('keeps the session of another activity', () => {
    const { data } = deleteActivity(buildState(runningData), 'study', createContext());

    expect(data.focusSession?.id).toBe('session');
  });

  test('keeps the log entries of the activity', () => {
    const state = buildState(buildData({ activities }), { logEntries: [buildEntry()] });

    const { log } = deleteActivity(state, 'work', createContext());

    expect(log.logEntries).toMatchObject([{ activityId: 'work' }]);
  });
});
