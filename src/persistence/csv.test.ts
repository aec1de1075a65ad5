import type { Activity, LogEntry } from '@/domain/schemas';
import { createCsvFile } from '@/store/backup';
import {
  buildActivity,
  buildEntry,
  getBuiltInName,
  getLocalTimestamp,
} from '@test/factories/records';
import { buildContent, ignoreProgress, launchAppWith } from '@test/factories/store';

const NAMES = { getBuiltInName, deletedActivityName: 'Deleted activity' };
const HEADER = '\uFEFFdate,start,minutes,activity,category,source';

async function exportCsv(logEntries: LogEntry[], activity: Partial<Activity> = {}) {
  const content = buildContent({ activities: [buildActivity(activity)] }, { logEntries });
  const { device, store } = await launchAppWith(content);
  return (await createCsvFile(store, device, NAMES, ignoreProgress)).content;
}

test('writes a byte order mark, the header and a row for each entry', async () => {
  expect(await exportCsv([buildEntry()], { name: 'Práca' })).toBe(
    `${HEADER}\r\n2027-01-06,2027-01-06T10:00:00+01:00,60,Práca,work,manual`,
  );
});

test('writes only the header for an empty log', async () => {
  expect(await exportCsv([])).toBe(HEADER);
});

test('orders the rows by date and start', async () => {
  const csv = await exportCsv([
    buildEntry({ id: 'late', start: getLocalTimestamp('15:00'), minutes: 3 }),
    buildEntry({ id: 'early', start: getLocalTimestamp('08:00'), minutes: 2 }),
    buildEntry({ id: 'december', date: '2026-12-31', minutes: 1 }),
  ]);

  expect(csv.split('\r\n').map((row) => row.split(',')[2])).toEqual(['minutes', '1', '2', '3']);
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-1', `"'-1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['=1+1\nx', `"'=1+1\nx"`],
  ['Eat, "rest"', '"Eat, ""rest"""'],
])('keeps the name %j as text in one cell', async (name, expectedCell) => {
  expect(await exportCsv([buildEntry()], { name })).toContain(`,60,${expectedCell},work,manual`);
});

test('writes a built-in activity with its translated name', async () => {
  const csv = await exportCsv([buildEntry()], { name: 'Arbeit', builtInKey: 'work' });

  expect(csv).toContain(',60,Work,work,manual');
});

test('writes an entry of a deleted activity without a category', async () => {
  const csv = await exportCsv([buildEntry({ activityId: 'deleted' })]);

  expect(csv).toContain(',60,Deleted activity,,manual');
});
