import { buildSession } from '@test/factories/records';
import { getSampleActivityId, loadSample } from '@test/factories/sample';

import {
  answerDialog,
  buildEmptyContent,
  buildPlanContent,
  device,
  getAlert,
  getButton,
  getDialog,
  getWeeklyFreeText,
  importBackup,
  launchWith,
  loadSamplePlan,
  pickFile,
  pressButton,
  readStoredContent,
  relaunchApp,
  SAMPLE_JSON,
} from './harness';

function openSettings() {
  return launchWith(loadSample(), '/settings');
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await answerDialog('Delete everything');
}

async function exportBackup(): Promise<string> {
  await pressButton('Export backup');
  return device.files.cachedFiles.at(-1)?.content ?? '';
}

describe('import', () => {
  test('an export restores all records identically after deleting all data', async () => {
    await openSettings();
    const originalContent = await readStoredContent();
    const exportedJson = await exportBackup();
    await deleteAllData();
    expect((await readStoredContent()).data.activities).toEqual([]);

    await pickFile('Restore a backup', exportedJson);
    await answerDialog('Import');

    expect(getWeeklyFreeText()).toBe('31.5 h');
    expect(await readStoredContent()).toEqual(originalContent);
  });

  test('the confirmation states the date and the counts of the file', async () => {
    await launchWith(buildEmptyContent(), '/settings');

    await pickFile('Import backup', SAMPLE_JSON);

    expect(getDialog().message?.split('\n')).toEqual([
      'Backup from 6 Jan 2027',
      'Activities: 8',
      'Plan blocks: 22',
      'Log entries: 3',
      'Confirmed days: 0',
      'Scenarios: 2',
    ]);
  });

  test('the sample with a byte order mark replaces the plan and shows 31.5 h', async () => {
    await launchWith(buildPlanContent({ Work: 540 }), '/settings');

    await importBackup(`\uFEFF${SAMPLE_JSON}`);
    await pressButton('Back');

    expect(getWeeklyFreeText()).toBe('31.5 h');
  });

  test.each([
    ['an unrelated JSON file', '{"name":"shopping list"}', 'It is not a Free Time Tracker backup.'],
    ['a truncated file', SAMPLE_JSON.slice(0, 500), 'It is incomplete or damaged.'],
    [
      'a file with an impossible date',
      SAMPLE_JSON.replace('"date":"2027-01-06"', '"date":"2027-02-30"'),
      'It contains an invalid date: logEntries[0].date',
    ],
  ])('%s is rejected with its cause and changes nothing', async (_name, content, message) => {
    await openSettings();
    const originalValues = new Map(device.storage.values);

    await pickFile('Import backup', content);

    expect(getDialog()).toMatchObject({ title: 'This file is not a compatible backup', message });
    await answerDialog('OK');
    expect(device.storage.values).toEqual(originalValues);
  });

  test('a cancelled confirmation writes nothing', async () => {
    await openSettings();

    await pickFile('Import backup', SAMPLE_JSON);
    await answerDialog('Cancel');

    expect(device.storage.writtenKeys).toEqual([]);
  });

  test('a write failure shows a toast and keeps the previous data', async () => {
    await launchWith(buildPlanContent({ Work: 540 }), '/settings');
    device.storage.remainingWriteCount = 2;

    await importBackup(SAMPLE_JSON);

    expect(getAlert('Could not import the backup. Nothing was changed.')).toBeOnTheScreen();
    await relaunchApp();
    expect(getWeeklyFreeText()).toBe('123 h');
  });
});

describe('export', () => {
  test('the log is shared as CSV', async () => {
    await openSettings();

    await pressButton('Export log as CSV');

    const [file] = device.files.cachedFiles;
    expect(file).toMatchObject({ name: 'free-time-log-2027-01-06.csv', mimeType: 'text/csv' });
    expect(file?.content.trim().split('\r\n').slice(0, 2)).toEqual([
      'date,start,minutes,activity,category,source',
      '2027-01-06,2027-01-06T00:00:00+01:00,435,Sleep,sleep,manual',
    ]);
  });

  test('a failed share shows a toast', async () => {
    device.files.isShareFailing = true;
    await openSettings();

    await pressButton('Export backup');

    expect(getAlert('Could not export the file')).toBeOnTheScreen();
  });
});

describe('deleting all data', () => {
  test('returns to onboarding, also after a restart', async () => {
    await openSettings();

    await deleteAllData();
    expect(getButton('Restore a backup')).toBeOnTheScreen();

    await relaunchApp();
    expect(getButton('Restore a backup')).toBeOnTheScreen();
  });

  test('clears the widgets, the reminder, the live activity and the exported files', async () => {
    const getOutputs = () => ({
      hasWidgetPlan: device.widgets.snapshot?.hasPlan,
      hasReminder: device.notifications.reminder !== null,
      hasLiveActivity: device.liveActivity.content !== null,
      hasCachedFile: device.files.cachedFiles.length > 0,
    });
    const focusSession = buildSession({ activityId: getSampleActivityId('Work') });
    await launchWith(
      loadSamplePlan({ focusSession, goal: { reminderEnabled: true } }),
      '/settings',
    );
    await exportBackup();
    expect(Object.values(getOutputs())).not.toContain(false);

    await deleteAllData();

    expect(getOutputs()).toEqual({
      hasWidgetPlan: false,
      hasReminder: false,
      hasLiveActivity: false,
      hasCachedFile: false,
    });
  });

  test('offers an export first and then asks again', async () => {
    await openSettings();

    await pressButton('Delete all data');
    await answerDialog('Export first');

    expect(device.files.cachedFiles).toMatchObject([{ name: 'free-time-backup-2027-01-06.json' }]);
    expect(getDialog().title).toBe('Delete all data?');
    expect(device.storage.writtenKeys).toEqual([]);
  });
});
