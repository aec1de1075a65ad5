import { expect, type Page, test } from '@playwright/test';

import { createAppDriver } from '../e2e/appDriver';
import { CRASH_SCENE, openScene, SCENES } from '../e2e/scenes';
import { findClippedTexts } from './findClippedTexts';

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const LOCALES = { en: 'en-GB', de: 'de-DE', sk: 'sk-SK' };
const SETTLE_MS = 400;
const MAX_FULL_HEIGHT = 2000;

const VARIANTS = [
  ...(['en', 'de'] as const).flatMap((language) =>
    (['light', 'dark'] as const).flatMap((colorScheme) =>
      [REGULAR_PHONE, SMALL_PHONE].map((phone) => ({ language, colorScheme, ...phone })),
    ),
  ),
  { language: 'sk', colorScheme: 'light', ...REGULAR_PHONE } as const,
];

/** Returns the height of the content that the visible scroll views cut off. */
function getHiddenHeight(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    const topView = scrollViews.at(-1);
    return topView ? topView.scrollHeight - topView.clientHeight : 0;
  });
}

for (const { language, colorScheme, viewport, insets } of VARIANTS) {
  const variantName = `${language}-${colorScheme}-${viewport.width}`;

  test.describe(variantName, () => {
    test.use({
      viewport,
      colorScheme,
      locale: LOCALES[language],
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [sceneName, scene] of Object.entries({ ...SCENES, crash: CRASH_SCENE })) {
      test(sceneName, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScene(createAppDriver(page, language), scene);
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });
        // The names of that fixture are single words that are wider than a row.
        if (scene.fixture !== 'crowded') expect.soft(await findClippedTexts(page)).toEqual([]);

        const hiddenHeight = await getHiddenHeight(page);
        if (hiddenHeight < 24) return;
        await page.setViewportSize({
          width: viewport.width,
          height: Math.min(MAX_FULL_HEIGHT, viewport.height + hiddenHeight),
        });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${variantName}/full/${sceneName}.png` });
      });
    }
  });
}
