import {
  buildActivity,
  buildData,
  buildEntry,
  buildState,
  createContext,
  getLocalTime,
  summarizeEntries,
  TODAY,
} from '@test/factories/records';

import {
  deleteEntry,
  type EntryInput,
  findOverlappingEntry,
  getEntryRange,
  saveEntry,
} from './entries';
import type { LogEntry } from './schemas';

function buildInput(overrides: Partial<EntryInput> = {}): EntryInput {
  return {
    entryId: null,
    date: TODAY,
    activity: { kind: 'existing', activityId: 'work' },
    startTime: getLocalTime('10:00'),
    zoneOffset: null,
    minutes: 60,
    ...overrides,
  };
}

function saveInput(overrides: Partial<EntryInput>, logEntries: LogEntry[] = []) {
  const state = buildState(buildData({ activities: [buildActivity()] }), { logEntries });
  return saveEntry(state, buildInput(overrides), createContext());
}

describe('adding an entry', () => {
  test('stores a manual entry with the UTC offset of its start', () => {
    const { log } = saveInput({ startTime: Date.parse('2027-01-06T01:00:00Z'), zoneOffset: 540 });

    expect(log.logEntries).toEqual([
      {
        id: 'id-1',
        activityId: 'work',
        date: '2027-01-06',
        start: '2027-01-06T10:00:00+09:00',
        minutes: 60,
        source: 'manual',
        calendarEventId: null,
      },
    ]);
  });

  test('splits 480 minutes from 22:00 into 120 and 360', () => {
    const { log } = saveInput({ startTime: getLocalTime('22:00'), minutes: 480 });

    expect(summarizeEntries(log.logEntries)).toEqual([
      ['2027-01-06', '22:00', 120],
      ['2027-01-07', '00:00', 360],
    ]);
  });

  test('allows an overlap, and both entries keep their minutes', () => {
    const { log } = saveInput({ startTime: getLocalTime('10:30') }, [buildEntry()]);

    expect(summarizeEntries(log.logEntries)).toEqual([
      ['2027-01-06', '10:00', 60],
      ['2027-01-06', '10:30', 60],
    ]);
  });

  test('marks the activity as recent', () => {
    expect(saveInput({}).data.recentActivityIds).toEqual(['work']);
  });

  test('requires an activity', () => {
    expect(() => saveInput({ activity: null })).toThrow('activity is required if entryId is null');
  });
});

describe('editing an entry', () => {
  test('keeps its ID and its source', () => {
    const { log } = saveInput({ entryId: 'entry', minutes: 45 }, [buildEntry({ source: 'focus' })]);

    expect(log.logEntries).toMatchObject([{ id: 'entry', source: 'focus', minutes: 45 }]);
  });

  test('keeps its date if its start is on another date in this time zone', () => {
    const startTime = getLocalTime('00:30', '2027-01-07');

    const { log } = saveInput({ entryId: 'entry', startTime }, [buildEntry()]);

    expect(log.logEntries).toMatchObject([{ date: '2027-01-06' }]);
  });

  test('adds an entry for the part after midnight', () => {
    const { log } = saveInput({ entryId: 'entry', minutes: 900 }, [buildEntry()]);

    expect(log.logEntries).toMatchObject([
      { id: 'entry', date: '2027-01-06', minutes: 840 },
      { id: 'id-2', date: '2027-01-07', minutes: 60 },
    ]);
  });

  test('can keep a deleted activity', () => {
    const entry = buildEntry({ activityId: 'deleted' });

    const { log } = saveInput({ entryId: 'entry', activity: null, minutes: 45 }, [entry]);

    expect(log.logEntries).toMatchObject([{ activityId: 'deleted', minutes: 45 }]);
  });

  test('rejects an imported entry', () => {
    expect(() => saveInput({ entryId: 'entry' }, [buildEntry({ source: 'calendar' })])).toThrow(
      'Entry entry has source "calendar" and cannot be edited',
    );
  });

  test.each([0, -5, NaN])('rejects %d minutes instead of removing the entry', (minutes) => {
    expect(() => saveInput({ entryId: 'entry', minutes }, [buildEntry()])).toThrow(
      `minutes must be a positive integer, received ${minutes}`,
    );
  });
});

test('deletes an imported entry and keeps the others', () => {
  const logEntries = [buildEntry({ id: 'imported', source: 'calendar' }), buildEntry()];

  const { log } = deleteEntry(buildState(buildData(), { logEntries }), { id: 'imported' });

  expect(log.logEntries).toMatchObject([{ id: 'entry' }]);
});

test('includes the next date in the range of an entry that crosses midnight', () => {
  expect(getEntryRange(buildInput({ startTime: getLocalTime('22:00'), minutes: 480 }))).toEqual({
    from: '2027-01-06',
    to: '2027-01-07',
  });
});

describe('findOverlappingEntry', () => {
  const entries = [buildEntry()];

  test('finds an entry that the input overlaps', () => {
    const input = buildInput({ startTime: getLocalTime('10:59') });

    expect(findOverlappingEntry(entries, input)?.id).toBe('entry');
  });

  test('ignores an entry that ends at the start of the input', () => {
    const input = buildInput({ startTime: getLocalTime('11:00') });

    expect(findOverlappingEntry(entries, input)).toBeUndefined();
  });

  test('ignores the edited entry', () => {
    expect(findOverlappingEntry(entries, buildInput({ entryId: 'entry' }))).toBeUndefined();
  });
});
