import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  fullyParallel: true,
  workers: '75%',
  timeout: 60_000,
  reporter: 'list',
  webServer: {
    command: `tsx test/e2e/servePreview.ts ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.spec.ts' },
    { name: 'response-times', testDir: 'test/benchmarks', testMatch: '*.spec.ts' },
  ],
});
