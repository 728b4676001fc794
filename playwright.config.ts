import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/preview/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
});
