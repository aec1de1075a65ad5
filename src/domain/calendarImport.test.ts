import * as fc from 'fast-check';

import { createEventsArbitrary, PROPERTY_OPTIONS } from '@test/factories/arbitraries';
import {
  buildCalendarEvent,
  buildData,
  buildEntry,
  buildState,
  createContext,
  getLocalTime,
  summarizeEntries,
  TODAY,
} from '@test/factories/records';

import type { DataAndLog } from './appData';
import type { CalendarEvent } from './calendarEvent';
import { getBusyTime, getCalendarChanges, importCalendarEntries } from './calendarImport';
import { listDates } from './dates';
import { toInterval } from './intervals';
import { sumMinutes } from './plan';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };

function buildEvent(id: string, startClockTime: string, endClockTime: string, date = TODAY) {
  return buildCalendarEvent({
    id,
    title: id,
    startTime: getLocalTime(startClockTime, date),
    endTime: getLocalTime(endClockTime, date),
  });
}

/** Imports each list of events in turn. */
function importInTurn(eventLists: CalendarEvent[][], state = buildState()): DataAndLog {
  const context = createContext();
  return eventLists.reduce(
    (nextState, events) => importCalendarEntries(nextState, getBusyTime(events, WEEK), context),
    state,
  );
}

const firstEvent = buildEvent('first', '10:00', '11:00');
const overlappingEvents = [buildEvent('second', '10:30', '11:30'), firstEvent];
const movedEvent = buildEvent('first', '14:00', '15:00');

describe('getBusyTime', () => {
  test.each([
    ['is free', { isFree: true }],
    ['is all-day', { isAllDay: true }],
    ['is cancelled', { isCancelled: true }],
    ['is declined', { isDeclined: true }],
    ['has no end', { endTime: NaN }],
    ['has no start', { startTime: NaN }],
    ['ends at its start', { endTime: getLocalTime('10:00') }],
    ['ends before its start', { endTime: getLocalTime('09:00') }],
  ])('skips and counts an event that %s', (_description, overrides) => {
    expect(getBusyTime([buildCalendarEvent(overrides)], WEEK)).toMatchObject({
      parts: [],
      skippedCount: 1,
    });
  });

  test('merges overlapping events under the ID of the first', () => {
    expect(getBusyTime(overlappingEvents, WEEK).parts).toMatchObject([
      { minutes: 90, calendarEventId: 'first' },
    ]);
  });

  test('lists the titles of merged events in chronological order', () => {
    expect(getBusyTime(overlappingEvents, WEEK).parts[0]?.titles).toEqual(['first', 'second']);
  });

  test('uses the ID of the earliest event if several start before the week', () => {
    const endTime = getLocalTime('02:00', '2027-01-04');
    const events = [
      buildCalendarEvent({ id: 'later', startTime: getLocalTime('23:00', '2027-01-03'), endTime }),
      buildCalendarEvent({ id: 'first', startTime: getLocalTime('22:00', '2027-01-03'), endTime }),
    ];

    expect(getBusyTime(events, WEEK).parts).toMatchObject([{ calendarEventId: 'first' }]);
  });

  test('splits an event at midnight', () => {
    const event = buildCalendarEvent({
      startTime: getLocalTime('22:00'),
      endTime: getLocalTime('06:00', '2027-01-07'),
    });

    expect(summarizeEntries(getBusyTime([event], WEEK).parts)).toEqual([
      ['2027-01-06', '22:00', 120],
      ['2027-01-07', '00:00', 360],
    ]);
  });

  test('clips events to both ends of the week', () => {
    const events = [
      ['2027-01-03', '2027-01-04'],
      ['2027-01-10', '2027-01-11'],
    ].map(([startDate, endDate]) =>
      buildCalendarEvent({
        startTime: getLocalTime('23:00', startDate),
        endTime: getLocalTime('02:00', endDate),
      }),
    );

    expect(summarizeEntries(getBusyTime(events, WEEK).parts)).toEqual([
      ['2027-01-04', '00:00', 120],
      ['2027-01-10', '23:00', 60],
    ]);
  });
});

describe('importCalendarEntries', () => {
  test('creates one 90-minute entry from two overlapping events imported twice', () => {
    expect(importInTurn([overlappingEvents, overlappingEvents]).log.logEntries).toMatchObject([
      { date: '2027-01-06', minutes: 90, source: 'calendar', calendarEventId: 'first' },
    ]);
  });

  test('creates 5 entries of 150 minutes in total from a recurring event imported twice', () => {
    const events = listDates({ from: '2027-01-04', to: '2027-01-08' }).map((date) =>
      buildEvent('recurring', '14:00', '14:30', date),
    );

    const { logEntries } = importInTurn([events, events]).log;

    expect([logEntries.length, sumMinutes(logEntries)]).toEqual([5, 150]);
  });

  test('extends the entry to 120 minutes when a new event overlaps it', () => {
    const laterEvents = [...overlappingEvents, buildEvent('third', '11:15', '12:00')];

    const { log } = importInTurn([overlappingEvents, laterEvents]);

    expect(summarizeEntries(log.logEntries)).toEqual([['2027-01-06', '10:00', 120]]);
  });

  test('moves the entry of an event that moved from 10:00 to 14:00', () => {
    const { log } = importInTurn([[firstEvent], [movedEvent]]);

    expect(summarizeEntries(log.logEntries)).toEqual([['2027-01-06', '14:00', 60]]);
  });

  test('removes the entry of a deleted event', () => {
    expect(importInTurn([[firstEvent], []]).log.logEntries).toEqual([]);
  });

  test('keeps the ID of an unchanged entry', () => {
    const { log } = importInTurn([[firstEvent], [firstEvent, movedEvent]]);

    expect(log.logEntries.map(({ id }) => id)).toEqual(['id-2', 'id-3']);
  });

  test('keeps manual entries and the calendar entries of other weeks', () => {
    const logEntries = [
      buildEntry({ id: 'manual' }),
      buildEntry({ id: 'earlier', source: 'calendar', date: '2027-01-03' }),
    ];

    const { log } = importInTurn([[]], buildState(buildData(), { logEntries }));

    expect(log.logEntries.map(({ id }) => id)).toEqual(['manual', 'earlier']);
  });

  test('uses one reserved activity for every import', () => {
    expect(importInTurn([[firstEvent], [movedEvent]]).data.activities).toMatchObject([
      { name: 'Calendar busy', builtInKey: 'calendarBusy' },
    ]);
  });

  test('creates no activity if nothing is busy', () => {
    expect(importInTurn([[]]).data.activities).toEqual([]);
  });

  test('stores no event title', () => {
    expect(importInTurn([[firstEvent]]).log.logEntries[0]).not.toHaveProperty('titles');
  });

  test.each([
    ['an ordinary week', WEEK],
    ['the week of a European clock change', { from: '2025-10-20', to: '2025-10-26' }],
    ['the week of an American clock change', { from: '2025-03-03', to: '2025-03-09' }],
  ])('changes nothing when any events of %s are imported again', (_description, week) => {
    const eventsArbitrary = createEventsArbitrary(toInterval(week).startTime);
    const property = fc.property(eventsArbitrary, (events) => {
      const context = createContext();
      const state = importCalendarEntries(buildState(), getBusyTime(events, week), context);
      const reversedBusyTime = getBusyTime([...events].reverse(), week);

      expect(importCalendarEntries(state, reversedBusyTime, context)).toEqual(state);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('previews the added and the removed entries', () => {
  const { data, log } = importInTurn([[firstEvent]]);

  const busyTime = getBusyTime([movedEvent], WEEK);
  const changes = getCalendarChanges(log.logEntries, data.activities, busyTime);

  expect([changes.addedParts, changes.removedEntries].map(summarizeEntries)).toEqual([
    [['2027-01-06', '14:00', 60]],
    [['2027-01-06', '10:00', 60]],
  ]);
});
