import { expect, test } from '@playwright/test';

import { createAppDriver } from './appDriver';
import { openScene, SCENES } from './scenes';

const SETTLE_MS = 100;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} makes no request to another origin and logs no error`, async ({
    page,
    baseURL,
  }) => {
    const problems: string[] = [];
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`request to ${request.url()}`);
    });
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));

    await openScene(createAppDriver(page), scene);
    await page.waitForTimeout(SETTLE_MS);

    expect(problems).toEqual([]);
    await expect(page.getByText('Something went wrong')).toHaveCount(0);
  });
}
