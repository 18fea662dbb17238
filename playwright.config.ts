import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // WebGL runs in software here, which is slow on a busy machine.
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 1,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
  },
});
