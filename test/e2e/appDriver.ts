import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

/** Wednesday, 13 January 2027, in the time zone of the Playwright configuration. */
export const START_TIME = new Date('2027-01-13T15:41:00+01:00');

type Role = Parameters<Page['getByRole']>[0];

function createTranslator(language: string) {
  const bundlePath = path.resolve(__dirname, `../../src/i18n/locales/${language}.json`);
  const i18n = createInstance();
  const resources = { [language]: { translation: JSON.parse(readFileSync(bundlePath, 'utf8')) } };
  void i18n.init({
    lng: language,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t as (key: string, options?: object) => string;
}

/** Operates the app as a user does: by role and by the label in the app's language. */
export function createAppDriver(page: Page, language = 'en') {
  const t = createTranslator(language);

  /** A dialog, or else a sheet, covers the screens below it, which stay in the document. */
  async function getTopLayer() {
    for (const role of ['alertdialog', 'dialog'] as const) {
      if ((await page.getByRole(role).count()) > 0) return page.getByRole(role).last();
    }
    return page;
  }

  async function findControl(role: Role, name: string | RegExp) {
    await page.getByRole(role, { name }).first().waitFor();
    const layer = await getTopLayer();
    const exactMatches = layer.getByRole(role, { name, exact: true });
    return (
      (await exactMatches.count()) > 0 ? exactMatches : layer.getByRole(role, { name })
    ).first();
  }

  const pressControl = async (role: Role, name: string | RegExp) =>
    (await findControl(role, name)).click();

  return {
    page,
    t,
    findControl,
    pressControl,
    pressButton: (name: string | RegExp) => pressControl('button', name),
    selectOption: (name: string | RegExp) => pressControl('radio', name),
    fillField: async (label: string, text: string) =>
      (await findControl('textbox', label)).fill(text),

    async openApp(route: string, fixture: string) {
      await page.clock.setFixedTime(START_TIME);
      await page.goto(
        `${route}${route.includes('?') ? '&' : '?'}fixture=${fixture}&language=${language}`,
      );
      await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible({
        timeout: 30_000,
      });
      if (!fixture.includes('stalled-log'))
        await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
    },

    /** Enters a duration in the first duration field that is not being typed in yet. */
    async typeDuration(minutes: number) {
      await pressControl('button', t('common.tapToType'));
      const layer = await getTopLayer();
      await layer
        .getByRole('textbox', { name: t('duration.hours') })
        .last()
        .fill(String(Math.floor(minutes / 60)));
      await layer
        .getByRole('textbox', { name: t('duration.minutes') })
        .last()
        .fill(String(minutes % 60));
    },

    async chooseFile(buttonName: string, content: string) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressControl('button', buttonName);
      await (
        await fileChooser
      ).setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(content),
      });
    },

    async setAppVisible(isVisible: boolean) {
      await page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isVisible ? 'visible' : 'hidden',
      );
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
