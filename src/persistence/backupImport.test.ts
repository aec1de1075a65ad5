import { getPlan, getWeeklyFreeHours } from '@/domain/plan';
import { buildCheckIn, buildRevision } from '@test/factories/records';
import { loadSample, parseBackup } from '@test/factories/sample';
import {
  buildContent,
  importFile,
  launchApp,
  launchAppWith,
  readContent,
} from '@test/factories/store';
import sample from '@test/fixtures/sample-backup.json';

const SAMPLE_TEXT = JSON.stringify(sample, null, 2);

type ListName = 'activities' | 'planBlocks' | 'scenarios' | 'logEntries';

function editFile(changes: object): string {
  return JSON.stringify({ ...sample, ...changes });
}

/** Changes the record at index 1 of a list. */
function editRecord(name: ListName, changes: object): string {
  return editFile({
    [name]: sample[name].map((record, index) => (index === 1 ? { ...record, ...changes } : record)),
  });
}

function editEachObject(editObject: (value: object) => object): string {
  return JSON.stringify(sample, (_key, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value) ? editObject(value) : value,
  );
}

test('the sample file gives 31.5 free hours', async () => {
  const { store } = await launchApp();

  await importFile(store, SAMPLE_TEXT);

  expect(getWeeklyFreeHours(getPlan(store.getState().data))).toBe(31.5);
});

test.each([
  ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['CRLF line endings', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(sample, null, '\t')],
  [
    'reordered keys',
    editEachObject((value) => Object.fromEntries(Object.entries(value).reverse())),
  ],
  ['unknown fields', editEachObject((value) => ({ ...value, note: 'unknown' }))],
  ['a focus session', editFile({ focusSession: { id: 'session' } })],
])('the sample with %s gives the same data', async (_name, text) => {
  const { store } = await launchApp();

  await importFile(store, text);

  const { data, history } = await loadSample();
  expect(await readContent(store)).toStrictEqual({ data, history });
});

describe('optional fields', () => {
  test('have defaults', async () => {
    const { data, history } = await loadSample();

    expect({ ...data, ...history, activity: data.activities[0] }).toMatchObject({
      activity: { builtInKey: null, isRenamed: false },
      scenarios: [{ appliedAt: null }, { appliedAt: null }],
      settings: { weekendDays: [6, 7], keepAwake: false, calendarIds: null },
      workDeductions: [],
      recentActivityIds: [],
      checkIns: [],
      dayTypeOverrides: [],
    });
  });

  test('a file without plan revisions gets one, dated exportedAt', async () => {
    const { history } = await loadSample();

    expect(history.planRevisions).toMatchObject([{ date: '2027-01-06', goalHours: 35 }]);
  });

  test('a file without counters counts its focus entries', async () => {
    expect((await loadSample()).data.counters.finishedFocusCount).toBe(1);
  });

  test('a file without counters counts the weeks that its revisions met, in any order', async () => {
    const planRevisions = [
      buildRevision('2026-12-23', { weekday: { work: 540 }, goalHours: 0 }),
      buildRevision('2026-12-09', { weekday: { work: 540 }, goalHours: 40 }),
    ];

    const { data } = await parseBackup({ ...sample, planRevisions });

    expect(data.counters.completedWeeksMet).toBe(2);
  });
});

test('matches badges by kind and threshold, and locks the omitted ones', async () => {
  const unlockedAt = '2026-05-01T10:00:00.000Z';
  const achievements = [{ id: 'other-id', kind: 'focus', threshold: 10, unlockedAt }];

  const { data } = await parseBackup({ ...sample, achievements });

  expect(data.achievements.filter((badge) => badge.unlockedAt !== null)).toEqual([
    { id: 'focus-10', kind: 'focus', threshold: 10, unlockedAt },
  ]);
});

test('accepts an entry of a deleted activity', async () => {
  const file = JSON.parse(editRecord('logEntries', { activityId: 'deleted' }));

  expect((await parseBackup(file)).history.logEntries[1]?.activityId).toBe('deleted');
});

test('accepts a check-in of 1500 minutes, the length of a day on which clocks go back', async () => {
  const checkIns = [buildCheckIn('2025-10-26', { work: 1500 })];

  expect((await parseBackup({ ...sample, checkIns })).history.checkIns).toEqual(checkIns);
});

const CHECK_IN = buildCheckIn('2027-01-05', { work: 60 });
const LONG_CHECK_IN = buildCheckIn('2027-01-05', { work: 1000, sleep: 600 });
const LONG_REVISION = buildRevision('2027-01-05', { weekend: { work: 1000, sleep: 441 } });
const LATIN_1_BYTES = Buffer.from(editRecord('activities', { name: 'Café' }), 'latin1');

// prettier-ignore
test.each<[string, string | Uint8Array, string, string]>([
  ['unrelated JSON', '{"name":"package"}', 'wrongFormat', ''],
  ['a JSON list', '[]', 'wrongFormat', ''],
  ['JSON null', 'null', 'wrongFormat', ''],
  ['CSV', 'date,start\n', 'wrongFormat', ''],
  ['an image', new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), 'wrongFormat', ''],
  ['Latin-1 text', LATIN_1_BYTES, 'wrongFormat', ''],
  ['another format', editFile({ format: 'other' }), 'wrongFormat', ''],
  ['a newer version', editFile({ schemaVersion: 2, goal: 'new' }), 'newerVersion', 'schemaVersion'],
  ['a truncated file', SAMPLE_TEXT.slice(0, 5000), 'truncated', ''],
  ['an empty file', '', 'truncated', ''],
  ['no version', editFile({ schemaVersion: undefined }), 'missingField', 'schemaVersion'],
  ['no export time', editFile({ exportedAt: undefined }), 'missingField', 'exportedAt'],
  ['no goal', editFile({ goal: undefined }), 'missingField', 'goal'],
  ['no entries', editFile({ logEntries: undefined }), 'missingField', 'logEntries'],
  ['no name', editRecord('activities', { name: undefined }), 'missingField', 'activities[1].name'],
  ['version 0', editFile({ schemaVersion: 0 }), 'invalidField', 'schemaVersion'],
  ['an object for a list', editFile({ logEntries: {} }), 'invalidField', 'logEntries'],
  ['a null entry', editFile({ logEntries: [null] }), 'invalidField', 'logEntries[0]'],
  ['text for a number', editRecord('logEntries', { minutes: '60' }), 'invalidField', 'logEntries[1].minutes'],
  ['a 1441-minute entry', editRecord('logEntries', { minutes: 1441 }), 'invalidField', 'logEntries[1].minutes'],
  ['a 4-minute block', editRecord('planBlocks', { minutes: 4 }), 'invalidField', 'planBlocks[1].minutes'],
  ['an unknown category', editRecord('activities', { category: 'fun' }), 'invalidField', 'activities[1].category'],
  ['a duplicate activity ID', editRecord('activities', { id: sample.activities[0]?.id }), 'duplicateId', 'activities[1]'],
  ['a duplicate entry ID', editRecord('logEntries', { id: sample.logEntries[0]?.id }), 'duplicateId', 'logEntries[1]'],
  ['two check-ins on one date', editFile({ checkIns: [CHECK_IN, CHECK_IN] }), 'duplicateId', 'checkIns[1]'],
  ['a block without its activity', editRecord('planBlocks', { activityId: 'x' }), 'missingActivity', 'planBlocks[1]'],
  ['a scenario without its activity', editRecord('scenarios', { activityId: 'x' }), 'missingActivity', 'scenarios[1]'],
  ['a day of 1441 minutes', editRecord('planBlocks', { minutes: 691 }), 'dayOverflow', 'planBlocks (current, weekday)'],
  ['a revision of 1441 minutes', editFile({ planRevisions: [LONG_REVISION] }), 'dayOverflow', 'planRevisions[0]'],
  ['a check-in longer than any day', editFile({ checkIns: [LONG_CHECK_IN] }), 'dayOverflow', 'checkIns[0]'],
  ['an impossible date', editRecord('logEntries', { date: '2027-02-29' }), 'impossibleDate', 'logEntries[1].date'],
  ['an impossible start', editRecord('logEntries', { start: '2027-04-31T10:00:00Z' }), 'impossibleDate', 'logEntries[1].start'],
])('rejects %s with its cause and changes nothing', async (_name, content, reason, path) => {
  const { store } = await launchAppWith(buildContent());

  await expect(importFile(store, content)).rejects.toMatchObject({ reason, path });

  expect(await readContent(store)).toEqual(buildContent());
});
