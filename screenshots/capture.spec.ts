import { listScreenStates } from '../e2e/support/screenStates';
import { test } from '../e2e/support/test';

const SETTLE_DELAY_MS = 400;

for (const { name, openState } of listScreenStates()) {
  test(name, async ({ app, page }, { project }) => {
    await openState(app);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: `build/screenshots/${project.name}/${name}.${colorScheme}.png`,
      });
    }
  });
}
