import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { type AppDriver, createAppDriver, START_TIME } from './appDriver';

const MS_PER_MINUTE = 60_000;

async function addBlock(app: AppDriver, activityName: string, minutes: number) {
  await app.pressButton('Add activity');
  await app.selectOption(activityName);
  await app.typeDuration(minutes);
  await app.pressButton('Save');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

async function continueFrom(app: AppDriver, heading: string) {
  await expect(app.page.getByRole('heading', { name: heading })).toBeVisible();
  await app.pressButton('Continue');
}

async function exportBackup(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.pressButton('Export backup');
  return readFile(await (await download).path(), 'utf8');
}

async function getCenter(page: Page, testId: string, index: number) {
  const box = await page.getByTestId(testId).nth(index).boundingBox();
  if (!box) throw new Error(`Element ${index} with testId "${testId}" is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test('a blank start shows 6 h, 15 h and 60 h, also after a reload', async ({ page }) => {
  const app = createAppDriver(page);
  await page.goto('/');
  await app.pressButton('Continue');
  await app.pressButton('Start from blank');
  await continueFrom(app, 'How long do you sleep?');
  await addBlock(app, 'Work', 540);
  await addBlock(app, 'Commute', 60);
  await continueFrom(app, 'What fills a weekday?');
  await continueFrom(app, 'And a weekend day?');
  await app.pressButton('Skip for now');
  const expectTotals = async () => {
    await expect(page.getByRole('img', { name: /^Weekday: 6 h free/ })).toBeVisible();
    await expect(page.getByRole('img', { name: /^Weekend day: 15 h free/ })).toBeVisible();
    await expect(page.getByText('Free per week').locator('..')).toHaveText('Free per week60 h');
  };

  await expectTotals();
  await page.reload();
  await expectTotals();
});

test('a donut slice opens its activity', async ({ page }) => {
  await createAppDriver(page).openApp('/', 'sample');

  // The bottom of the weekday ring lies in the slice from hour 8 to hour 16.
  await page.getByRole('img', { name: /^Weekday:/ }).click({ position: { x: 71, y: 134 } });

  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText('Work');
});

test('a dragged block keeps its position after a reload', async ({ page }) => {
  await createAppDriver(page).openApp('/day-editor', 'sample');
  await page.clock.setSystemTime(START_TIME);
  const source = await getCenter(page, 'drag-handle', 0);
  const target = await getCenter(page, 'drag-handle', 2);
  const rows = page.getByRole('button', { name: /^(Sleep|Work|Commute)/ });

  await page.mouse.move(source.x, source.y);
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(target.x, target.y + 10, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(rows).toHaveText([/Work/, /Commute/, /Sleep/]);
  await page.waitForTimeout(300);
  await page.reload();

  await expect(rows).toHaveText([/Work/, /Commute/, /Sleep/]);
});

test('holding the stepper repeats until its limit', async ({ page }) => {
  await createAppDriver(page).openApp('/what-if', 'sample');

  await page.getByRole('button', { name: 'Decrease change per day' }).hover();
  await page.mouse.down();

  await expect(page.getByText('−240 min', { exact: true })).toBeVisible({ timeout: 30_000 });
});

test('a swipe on the week strip shows the previous week', async ({ page }) => {
  await createAppDriver(page).openApp('/log', 'sample');

  await page.getByRole('radio', { name: /11 January/ }).hover();
  await page.mouse.down();
  await page.mouse.move(300, 100, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: /\b6 January/ })).toBeChecked();
});

test('a focus session survives a reload and ends in the Log', async ({ page }) => {
  const app = createAppDriver(page);
  await app.openApp('/log', 'sample');
  await app.pressButton('Start focus on Study');
  await expect(page.getByRole('timer')).toContainText('0:00');

  await page.clock.setFixedTime(START_TIME.getTime() + 6 * MS_PER_MINUTE);
  await page.reload();
  await expect(page.getByRole('timer')).toContainText('6:00');
  await app.pressButton('Stop');

  await expect(
    page.getByRole('button', { name: /^Study 15:41 – 15:47 · Focus 6 min/ }),
  ).toBeVisible();
});

test('an exported file restores the data after everything is deleted', async ({ page }) => {
  const app = createAppDriver(page);
  await app.openApp('/settings', 'typical');
  const exportedText = await exportBackup(app);

  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.chooseFile('Restore a backup', exportedText);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Import' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();

  expect(await exportBackup(app)).toBe(exportedText);
});

test('a deep link continues after unlocking', async ({ page }) => {
  const app = createAppDriver(page);
  await app.openApp('/compare', 'locked');
  const heading = page.getByRole('heading', { name: 'Compare' });
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await expect(heading).toHaveCount(0);

  await app.pressButton('Simulate a match');

  await expect(heading).toBeVisible();
});
