import {
  buildSession,
  getLocalTime,
  getLocalTimestamp,
  summarizeEntries,
} from '@test/factories/records';

import {
  getElapsedMs,
  getPausedMs,
  getSessionParts,
  getTargetTime,
  getTimeAtElapsed,
  exceedsExpectedDuration,
} from './focusTime';

const TOMORROW = '2027-01-07';

function buildPause(startClockTime: string, endClockTime: string | null) {
  return {
    startedAt: getLocalTimestamp(startClockTime),
    endedAt: endClockTime && getLocalTimestamp(endClockTime),
  };
}

// Each session starts at 10:00.
const runningSession = buildSession();
const pausedSession = buildSession({ pauses: [buildPause('10:05', null)] });
const resumedSession = buildSession({
  pauses: [buildPause('10:05', '10:15'), buildPause('10:20', '10:25')],
});

describe('elapsed time', () => {
  test('is 6 minutes at 10:06', () => {
    expect(getElapsedMs(runningSession, getLocalTime('10:06'))).toBe(360_000);
  });

  test('is 5 minutes at 10:20 if the session is paused since 10:05', () => {
    expect(getElapsedMs(pausedSession, getLocalTime('10:20'))).toBe(300_000);
  });

  test('excludes each completed pause', () => {
    expect(getElapsedMs(resumedSession, getLocalTime('10:30'))).toBe(900_000);
  });

  test('is 0 if the clock is set to before the start', () => {
    expect(getElapsedMs(runningSession, getLocalTime('09:00'))).toBe(0);
  });

  test('keeps the time before a pause if the clock is set back after it', () => {
    expect(getElapsedMs(resumedSession, getLocalTime('09:00'))).toBe(600_000);
  });
});

describe('getPausedMs', () => {
  test('sums the completed pauses', () => {
    expect(getPausedMs(resumedSession)).toBe(900_000);
  });

  test('excludes the current pause', () => {
    const pauses = [buildPause('10:05', '10:15'), buildPause('10:20', null)];

    expect(getPausedMs(buildSession({ pauses }))).toBe(600_000);
  });
});

describe('getTargetTime', () => {
  test('is delayed by the pauses', () => {
    expect(getTargetTime({ ...resumedSession, targetMinutes: 25 })).toBe(getLocalTime('10:40'));
  });

  test('is null while the session is paused', () => {
    expect(getTargetTime({ ...pausedSession, targetMinutes: 25 })).toBeNull();
  });

  test('is null without a target', () => {
    expect(getTargetTime(runningSession)).toBeNull();
  });
});

test.each([
  [8, '10:18'],
  [500, '11:00'],
])('at 11:00, locates %d elapsed minutes of a resumed session at %s', (minutes, clockTime) => {
  expect(getTimeAtElapsed(resumedSession, minutes, getLocalTime('11:00'))).toBe(
    getLocalTime(clockTime),
  );
});

describe('exceedsExpectedDuration', () => {
  test.each([
    ['exactly 60 minutes past the target', false, 25, '11:25:00'],
    ['more than 60 minutes past the target', true, 25, '11:25:01'],
    ['of exactly 8 hours', false, null, '18:00:00'],
    ['of more than 8 hours', true, null, '18:00:01'],
    ['of more than 8 hours with a longer target', true, 600, '18:00:01'],
  ])('for a session %s is %s', (_description, expected, targetMinutes, clockTime) => {
    const session = buildSession({ targetMinutes });

    expect(exceedsExpectedDuration(session, getLocalTime(clockTime))).toBe(expected);
  });

  test('ignores paused time', () => {
    expect(exceedsExpectedDuration(pausedSession, getLocalTime('23:00'))).toBe(false);
  });
});

describe('getSessionParts', () => {
  function getOvernightParts(startClockTime: string, endClockTime: string) {
    const session = buildSession({ startedAt: getLocalTimestamp(startClockTime) });
    return summarizeEntries(getSessionParts(session, getLocalTime(endClockTime, TOMORROW)));
  }

  test('returns 10 and 20 minutes for 23:30 to 00:30 with a pause from 23:40 to 00:10', () => {
    const session = buildSession({
      startedAt: getLocalTimestamp('23:30'),
      pauses: [
        { startedAt: getLocalTimestamp('23:40'), endedAt: getLocalTimestamp('00:10', TOMORROW) },
      ],
    });

    expect(summarizeEntries(getSessionParts(session, getLocalTime('00:30', TOMORROW)))).toEqual([
      ['2027-01-06', '23:30', 10],
      ['2027-01-07', '00:10', 20],
    ]);
  });

  test('joins the running intervals of one date', () => {
    expect(summarizeEntries(getSessionParts(resumedSession, getLocalTime('10:30')))).toEqual([
      ['2027-01-06', '10:00', 15],
    ]);
  });

  test('rounds the total once, so that two parts of 10.5 minutes add up to 21', () => {
    expect(getOvernightParts('23:49:30', '00:10:30')).toEqual([
      ['2027-01-06', '23:49', 11],
      ['2027-01-07', '00:00', 10],
    ]);
  });

  test('omits a part of 0 minutes', () => {
    expect(getOvernightParts('23:59:50', '00:05:00')).toEqual([['2027-01-07', '00:00', 5]]);
  });

  test('returns no part for 59 seconds', () => {
    expect(getSessionParts(runningSession, getLocalTime('10:00:59'))).toEqual([]);
  });

  test('returns 1 minute for 60 seconds', () => {
    expect(getSessionParts(runningSession, getLocalTime('10:01'))).toMatchObject([{ minutes: 1 }]);
  });

  test('ends at a corrected end time', () => {
    const parts = getSessionParts(resumedSession, getLocalTime('23:00'), getLocalTime('10:22'));

    expect(parts).toMatchObject([{ minutes: 10 }]);
  });

  test('ignores a corrected end time in the future', () => {
    const parts = getSessionParts(runningSession, getLocalTime('10:30'), getLocalTime('12:00'));

    expect(parts).toMatchObject([{ minutes: 30 }]);
  });
});
