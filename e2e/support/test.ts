import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

/** Adds the `app` fixture. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provideFixture(new AppDriver(page, process.env.PREVIEW_URL ?? ''));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
