import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { MIN_TOUCH_SIZE } from '../src/styles/tokens';
import { listScreenStates } from './support/screenStates';
import { expect, test } from './support/test';

/** Contrast, labels, roles and states. Rules about web page structure do not apply to a phone app. */
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'image-alt',
  'role-img-alt',
  'aria-allowed-attr',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-prohibited-attr',
  'aria-required-attr',
  'aria-required-children',
  'aria-required-parent',
  'aria-roles',
  'aria-toggle-field-name',
  'aria-valid-attr-value',
  'nested-interactive',
];

const CONTROL_SELECTOR = [
  'button',
  'link',
  'radio',
  'switch',
  'checkbox',
  'tab',
  'slider',
]
  .map(role => `[role=${role}]`)
  .concat('button', 'input')
  .join();

const SETTLE_DELAY_MS = 400;

function listViolations(page: Page) {
  return page.evaluate(async runOnly => {
    const { violations } = await window.axe.run({
      runOnly,
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
      ),
    );
  }, AXE_RULES);
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              !control.closest('[aria-hidden=true]') &&
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

for (const { name, openState } of listScreenStates()) {
  test(`${name} has labelled, large and legible controls`, async ({
    app,
    page,
  }) => {
    await openState(app);
    await page.evaluate(axe.source);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      expect.soft(await listViolations(page), colorScheme).toEqual([]);
    }
    expect(await listSmallControls(page)).toEqual([]);
  });
}
